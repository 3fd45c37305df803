import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Typography } from '../../../components/Typography';
import { countActiveVisits } from '../../../domain/schedule/visit';
import { useStaffName } from '../../../queries/staff';
import { colors, GRID_MAX_FONT_SCALE, spacing } from '../../../theme';
import { HOUR_LABEL_WIDTH, type TimelineColumn } from './layout';

interface Props {
  columns: TimelineColumn[];
  columnWidth: number;
  /** The horizontal offset of the columns, which the header follows. */
  scrollOffset: SharedValue<number>;
}

export function StaffColumnHeader({
  columns,
  columnWidth,
  scrollOffset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View style={styles.header}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, scrollStyle]}>
          {columns.map(({ staffId, blocks }) => (
            <View key={staffId} style={[styles.cell, { width: columnWidth }]}>
              <Typography
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                style={styles.name}
              >
                {getStaffName(staffId)}
              </Typography>
              <Typography
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {t('schedule.visitCount', {
                  value: countActiveVisits(
                    blocks
                      .filter(block => !block.isContinuation)
                      .map(block => block.visit),
                  ),
                })}
              </Typography>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.field,
  },
  viewport: { marginLeft: HOUR_LABEL_WIDTH, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
  name: { flexShrink: 1 },
});
