import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { WeekStrip } from '../../components/WeekStrip';
import { listWeekDates } from '../../domain/calendar';
import { getHolidayName } from '../../domain/holidays';
import { useToday } from '../../hooks/useNow';
import { getLanguage } from '../../i18n';
import { formatMonthDay, joinParts } from '../../i18n/formatters';
import { colors, GRID_MAX_FONT_SCALE, spacing } from '../../theme';

interface Props {
  /** Any date of the week. */
  date: string;
  /** The distance from the screen's edge to the first column. */
  inset: number;
  onSelectDate(date: string): void;
}

/** The dates above a week's columns, and the names of its holidays. */
export function WeekHeader({ date, inset, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const holidays = listWeekDates(date).flatMap(weekDate => {
    const name = getHolidayName(weekDate)?.[getLanguage()];
    return name
      ? [t('schedule.holiday', { date: formatMonthDay(weekDate), name })]
      : [];
  });
  return (
    <View style={[styles.header, { paddingLeft: inset }]}>
      <WeekStrip
        weekDate={date}
        selectedDate={today}
        today={today}
        onSelect={onSelectDate}
      />
      {holidays.length > 0 && (
        <Typography
          variant="badge"
          color="danger"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.holidays}
        >
          {joinParts(...holidays)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  holidays: { paddingHorizontal: spacing.md },
});
