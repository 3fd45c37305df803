import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnreachableError } from '../../api/errors';
import type { Visit } from '../../api/schema.generated';
import { Deferred } from '../../components/Deferred';
import { QueryPlaceholder } from '../../components/QueryState';
import { Screen, ScreenBody } from '../../components/Screen';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/calendar';
import { listScheduledStaffIds } from '../../domain/schedule/roster';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useProfile } from '../../queries/session';
import { useStaffList } from '../../queries/staff';
import { useVisits } from '../../queries/visits';
import { colors, spacing } from '../../theme';
import { DayView } from './DayView';
import { ReassignDaySheet } from './ReassignDaySheet';
import { ScheduleHeader, type ScheduleSelection } from './ScheduleHeader';
import { HOUR_LABEL_WIDTH } from './timeline/layout';
import { VisitNotices } from './VisitNotices';
import { WeekHeader } from './WeekHeader';
import { WeekRoster } from './WeekRoster';
import { WeekView } from './WeekView';

const NO_VISITS: Visit[] = [];

interface ViewProps {
  selection: ScheduleSelection;
  date: string;
  visits: Visit[];
}

function SelectedView({ selection, date, visits }: ViewProps): ReactElement {
  const { id: ownId } = useProfile();
  const { data: staff } = useStaffList();
  const isAllStaff = selection.scope === 'all';
  const staffIds = useMemo(
    () =>
      isAllStaff ? listScheduledStaffIds(ownId, staff ?? [], visits) : [ownId],
    [isAllStaff, ownId, staff, visits],
  );
  if (selection.period === 'day') {
    return (
      <DayView
        date={date}
        staffIds={staffIds}
        showsStaffNames={isAllStaff}
        visits={visits}
      />
    );
  }
  return isAllStaff ? (
    <WeekRoster date={date} staffIds={staffIds} visits={visits} />
  ) : (
    <WeekView date={date} staffId={ownId} visits={visits} />
  );
}

export function ScheduleScreen(): ReactElement {
  const profile = useProfile();
  const { date, selectDate } = useSelectedDate();
  const [selection, setSelection] = useState<ScheduleSelection>({
    period: 'day',
    scope: 'me',
  });
  const [isReassigning, setIsReassigning] = useState(false);
  const weekStart = getWeekStart(date);
  // A date either side of the week holds the visits and clashes that cross midnight.
  const visitsQuery = useVisits({
    from: addDays(weekStart, -1),
    to: addDays(weekStart, DAYS_PER_WEEK),
    staffId: selection.scope === 'me' ? profile.id : undefined,
  });
  // Offline, an empty timeline still lets the user add a visit; the notice says that it is incomplete.
  const visits =
    visitsQuery.data ??
    (visitsQuery.error instanceof UnreachableError ? NO_VISITS : undefined);

  function openDay(dayDate: string): void {
    selectDate(dayDate);
    setSelection({ ...selection, period: 'day' });
  }

  return (
    <Screen>
      <ScheduleHeader
        selection={selection}
        date={date}
        onChangeSelection={setSelection}
        onSelectDate={selectDate}
        onReassign={() => setIsReassigning(true)}
      />
      {selection.period === 'week' && (
        <WeekHeader
          date={date}
          inset={selection.scope === 'me' ? HOUR_LABEL_WIDTH : 0}
          onSelectDate={openDay}
        />
      )}
      {visits ? (
        <>
          <VisitNotices query={visitsQuery} style={styles.notices} />
          <Deferred key={`${selection.period}/${selection.scope}/${date}`}>
            <SelectedView selection={selection} date={date} visits={visits} />
          </Deferred>
        </>
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={visitsQuery} />
        </ScreenBody>
      )}
      {isReassigning && (
        <ReassignDaySheet date={date} onClose={() => setIsReassigning(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { padding: spacing.sm, backgroundColor: colors.surface },
});
