import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { formatMinuteOfDay } from '../../../i18n/formatters';
import { colors, spacing, typeScale } from '../../../theme';
import { HOUR_LABEL_WIDTH } from './layout';

const HOUR_START_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * 60);

/** The hour labels and rules behind a timeline's columns. */
export function HourGrid({
  minuteHeight,
}: {
  minuteHeight: number;
}): ReactElement {
  return (
    <View aria-hidden style={styles.grid}>
      {HOUR_START_MINUTES.map(minute => (
        <View key={minute} style={styles.hour}>
          <Typography
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            style={styles.label}
          >
            {formatMinuteOfDay(minute)}
          </Typography>
          <View style={[styles.rule, { height: 60 * minuteHeight }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hour: { flexDirection: 'row', alignItems: 'flex-start' },
  label: {
    width: HOUR_LABEL_WIDTH,
    marginTop: -typeScale.caption.lineHeight / 2,
    paddingRight: spacing.sm,
    textAlign: 'right',
  },
  rule: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
});
