import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  listWeekDates,
} from '../domain/calendar';
import { useToday } from '../hooks/useNow';
import { formatMonth, formatWeekday } from '../i18n/formatters';
import { GRID_MAX_FONT_SCALE } from '../theme';
import { Button } from './Button';
import { PeriodStepper } from './PeriodStepper';
import { Sheet } from './Sheet';
import { Typography } from './Typography';
import { WeekStrip } from './WeekStrip';

/** Every month gets the most rows that one can need, so the buttons stay under the thumb. */
const WEEK_ROW_COUNT = 6;

interface Props {
  title?: string;
  selectedDate: string | undefined;
  /** Followed by `onClose`. */
  onSelect(date: string): void;
  onClose(): void;
}

export function CalendarSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));

  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={title ?? t('common.calendar.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.today')}
          variant="secondary"
          onPress={() => selectDate(today)}
        />
      }
    >
      <PeriodStepper
        title={formatMonth(month)}
        previousLabel={t('common.calendar.previousMonth')}
        nextLabel={t('common.calendar.nextMonth')}
        onStep={direction => setMonth(addMonths(month, direction))}
      />
      <View>
        <View aria-hidden style={styles.weekdays}>
          {listWeekDates(today).map(date => (
            <Typography
              key={date}
              variant="caption"
              color="textMuted"
              centered
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(date)}
            </Typography>
          ))}
        </View>
        {Array.from({ length: WEEK_ROW_COUNT }, (_, rowIndex) => (
          <WeekStrip
            key={rowIndex}
            month={month}
            weekDate={addDays(`${month}-01`, rowIndex * DAYS_PER_WEEK)}
            selectedDate={selectedDate}
            today={today}
            onSelect={selectDate}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
