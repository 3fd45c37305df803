import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePickerButton } from '../../components/DatePickerButton';
import { IconButton } from '../../components/IconButton';
import { PeriodStepper } from '../../components/PeriodStepper';
import { HeaderBar } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WeekStrip } from '../../components/WeekStrip';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/calendar';
import { useToday } from '../../hooks/useNow';
import { formatMonthDay, formatRange } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { useAddVisit } from './useAddVisit';

const PERIODS = ['day', 'week'] as const;
const SCOPES = ['me', 'all'] as const;

export interface ScheduleSelection {
  period: (typeof PERIODS)[number];
  scope: (typeof SCOPES)[number];
}

interface Props {
  selection: ScheduleSelection;
  date: string;
  onChangeSelection(selection: ScheduleSelection): void;
  onSelectDate(date: string): void;
  onReassign(): void;
}

export function ScheduleHeader({
  selection,
  date,
  onChangeSelection,
  onSelectDate,
  onReassign,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const addVisit = useAddVisit(date);
  const weekStart = getWeekStart(date);
  return (
    <HeaderBar>
      <View style={styles.row}>
        <SegmentedControl
          label={t('schedule.period.label')}
          options={PERIODS.map(value => ({
            value,
            label: t(`schedule.period.${value}`),
          }))}
          value={selection.period}
          onChange={period => onChangeSelection({ ...selection, period })}
          style={styles.fill}
        />
        <SegmentedControl
          label={t('schedule.scope.label')}
          options={SCOPES.map(value => ({
            value,
            label: t(`schedule.scope.${value}`),
          }))}
          value={selection.scope}
          onChange={scope => onChangeSelection({ ...selection, scope })}
          style={styles.fill}
        />
      </View>
      <View style={styles.row}>
        {selection.period === 'day' ? (
          <>
            <DatePickerButton date={date} onSelect={onSelectDate} />
            <IconButton
              icon={ArrowLeftRight}
              label={t('schedule.reassign.title')}
              onPress={onReassign}
            />
          </>
        ) : (
          <View style={styles.fill}>
            <PeriodStepper
              title={formatRange(
                formatMonthDay(weekStart),
                formatMonthDay(addDays(weekStart, DAYS_PER_WEEK - 1)),
              )}
              previousLabel={t('schedule.previousWeek')}
              nextLabel={t('schedule.nextWeek')}
              onStep={direction =>
                onSelectDate(addDays(date, direction * DAYS_PER_WEEK))
              }
            />
          </View>
        )}
        <IconButton
          icon={Plus}
          label={t('schedule.addVisit')}
          onPress={addVisit}
        />
      </View>
      {selection.period === 'day' && (
        <WeekStrip
          weekDate={date}
          selectedDate={date}
          today={today}
          onSelect={onSelectDate}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
