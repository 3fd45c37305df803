import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekdayIndex, listWeekDates, splitDate } from '../domain/calendar';
import { getHolidayName } from '../domain/holidays';
import { getLanguage } from '../i18n';
import { formatLongDate, formatWeekday, joinParts } from '../i18n/formatters';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Follows Japanese calendars: Sundays and holidays are red, Saturdays blue. */
function getDateColor(date: string): ColorName {
  const weekdayIndex = getWeekdayIndex(date);
  if (weekdayIndex === 0 || getHolidayName(date)) {
    return 'danger';
  }
  return weekdayIndex === 6 ? 'info' : 'text';
}

interface Props {
  /** Any date of the week to show. */
  weekDate: string;
  selectedDate: string | undefined;
  today: string;
  onSelect(date: string): void;
  /** Makes this a row of the month's grid: no weekday names, and no dates of other months. */
  month?: string;
}

export function WeekStrip({
  weekDate,
  selectedDate,
  today,
  onSelect,
  month,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      {listWeekDates(weekDate).map(date => {
        if (month && !date.startsWith(month)) {
          return <View key={date} style={styles.day} />;
        }
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinParts(
              formatLongDate(date),
              getHolidayName(date)?.[getLanguage()],
              date === today && t('common.today'),
            )}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              date === today && styles.today,
              isSelected && styles.selected,
            ]}
          >
            {!month && (
              <Typography
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {formatWeekday(date)}
              </Typography>
            )}
            <Typography
              variant="heading"
              color={isSelected ? 'onPrimary' : getDateColor(date)}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {splitDate(date).day}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
