import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  spacing,
  tones,
  typeScale,
  type Tone,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconSource;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && (
        <Icon
          source={icon}
          color={foreground}
          size={typeScale.label.fontSize}
        />
      )}
      <Typography
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
