import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/Card';
import { StatTiles } from '../../components/StatTiles';
import { findNextVisit } from '../../domain/schedule/agenda';
import { countActiveVisits } from '../../domain/schedule/visit';
import { useNow } from '../../hooks/useNow';
import { NextVisitCard } from './NextVisitCard';
import type { AgendaEntry } from './useAgenda';
import { VisitRow } from './VisitRow';

interface Props {
  entries: AgendaEntry[];
  isToday: boolean;
  onOpen(entry: AgendaEntry): void;
}

interface SummaryTilesProps extends Omit<Props, 'onOpen'> {
  /** The drafts that Home lists below the visits. */
  otherDraftCount: number;
}

export function SummaryTiles({
  entries,
  isToday,
  otherDraftCount,
}: SummaryTilesProps): ReactElement {
  const { t } = useTranslation();
  const visits = entries.map(entry => entry.visit);
  const recordedCount = visits.filter(
    visit => visit.status === 'recorded',
  ).length;
  const draftCount = entries.filter(
    ({ visit, draft }) => draft || visit.status === 'inProgress',
  ).length;
  return (
    <StatTiles
      tiles={[
        {
          label: t(isToday ? 'home.tiles.todayVisits' : 'home.tiles.visits'),
          value: String(countActiveVisits(visits)),
        },
        { label: t('home.tiles.recorded'), value: String(recordedCount) },
        {
          label: t('home.tiles.drafts'),
          value: String(draftCount + otherDraftCount),
        },
      ]}
    />
  );
}

/** A date's visits in order. Today's next visit gets a card of its own. */
export function VisitList({ entries, isToday, onOpen }: Props): ReactElement {
  const nowMs = useNow();
  const visits = entries.map(entry => entry.visit);
  const nextVisit = isToday ? findNextVisit(visits, nowMs) : undefined;
  const nextIndex = nextVisit ? visits.indexOf(nextVisit) : visits.length;
  const nextEntry = entries[nextIndex];

  function renderRows(rowEntries: AgendaEntry[]): ReactElement | null {
    return rowEntries.length === 0 ? null : (
      <RowsCard>
        {rowEntries.map(entry => (
          <VisitRow
            key={entry.visit.id}
            entry={entry}
            onPress={() => onOpen(entry)}
          />
        ))}
      </RowsCard>
    );
  }

  return (
    <>
      {renderRows(entries.slice(0, nextIndex))}
      {nextEntry && (
        <NextVisitCard entry={nextEntry} onOpen={() => onOpen(nextEntry)} />
      )}
      {renderRows(entries.slice(nextIndex + 1))}
    </>
  );
}
