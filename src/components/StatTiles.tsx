import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, spacing } from '../theme';
import { Card } from './Card';
import { Typography } from './Typography';

interface Props {
  tiles: { label: string; value: string }[];
}

export function StatTiles({ tiles }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Card key={label} style={styles.tile}>
          <Typography
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {label}
          </Typography>
          <Typography
            variant="title"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {value}
          </Typography>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 0,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
