import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryState';
import { Screen, useBodyStyle } from '../../components/Screen';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useIsServerReachable } from '../../queries/outbox';
import { useProfile } from '../../queries/session';
import { useVisits } from '../../queries/visits';
import { AdminAlerts } from '../billing/AdminAlerts';
import { useAddVisit } from '../schedule/useAddVisit';
import { VisitNotices } from '../schedule/VisitNotices';
import { DraftList } from './DraftList';
import { HomeHeader } from './HomeHeader';
import { OverdueVisitsAlert } from './OverdueVisitsAlert';
import { SetupChecklist } from './SetupChecklist';
import { useAgenda } from './useAgenda';
import { SummaryTiles, VisitList } from './VisitList';

interface EmptyDayProps {
  isToday: boolean;
  onAddVisit(): void;
}

function EmptyDay({ isToday, onAddVisit }: EmptyDayProps): ReactElement {
  const { t } = useTranslation();
  const isReachable = useIsServerReachable();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t(isToday ? 'home.empty.today' : 'home.empty.otherDate')}
      message={t(
        isReachable ? 'home.empty.message' : 'home.empty.offlineMessage',
      )}
    >
      <Button label={t('schedule.addVisit')} icon={Plus} onPress={onAddVisit} />
    </EmptyState>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const bodyStyle = useBodyStyle();
  const { date, today, selectDate } = useSelectedDate();
  const visitsQuery = useVisits({ from: date, to: date, staffId: profile.id });
  const visits = visitsQuery.data;
  const { entries, otherDraftEntries, openEntry } = useAgenda(visits ?? []);
  const addVisit = useAddVisit(date);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isToday = date === today;
  const isAdmin = profile.role === 'admin';
  const isEmpty = visits?.length === 0;

  async function refreshVisits(): Promise<void> {
    setIsRefreshing(true);
    await visitsQuery.refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen>
      <HomeHeader date={date} today={today} onSelectDate={selectDate} />
      <ScrollView
        testID="home"
        contentContainerStyle={bodyStyle}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshVisits} />
        }
      >
        {visits && <VisitNotices query={visitsQuery} />}
        {isAdmin && <SetupChecklist onAddVisit={addVisit} />}
        {entries.length > 0 && (
          <SummaryTiles
            entries={entries}
            isToday={isToday}
            otherDraftCount={otherDraftEntries.length}
          />
        )}
        {isToday && <OverdueVisitsAlert onSelectDate={selectDate} />}
        {isAdmin && <AdminAlerts />}
        {!visits && <QueryPlaceholder query={visitsQuery} />}
        <VisitList entries={entries} isToday={isToday} onOpen={openEntry} />
        <DraftList entries={otherDraftEntries} onOpen={openEntry} />
        {isEmpty ? (
          <EmptyDay isToday={isToday} onAddVisit={addVisit} />
        ) : (
          <Button
            label={t('schedule.addVisit')}
            variant="secondary"
            icon={Plus}
            onPress={addVisit}
          />
        )}
        {!isToday && (
          <Button
            label={t('home.backToToday')}
            variant="link"
            onPress={() => selectDate(today)}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
