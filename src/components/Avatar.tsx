import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, GRID_MAX_FONT_SCALE, radii, sizes } from '../theme';
import { Typography } from './Typography';

export function Avatar({ name }: { name: string }): ReactElement {
  // Iterating by code point keeps 𠮷 whole.
  const [initial] = Array.from(name.trim());
  return (
    <View aria-hidden style={styles.circle}>
      <Typography
        variant="button"
        color="primary"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {initial}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
