import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatDateTime } from '../../i18n/formatters';
import type { AgendaEntry } from './useAgenda';
import { LocalStateBadge } from './VisitRow';

interface Props {
  entries: AgendaEntry[];
  onOpen(entry: AgendaEntry): void;
}

export function DraftList({ entries, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('home.otherDrafts')} />
      <RowsCard>
        {entries.map(entry => (
          <ListRow
            key={entry.draft?.recordId}
            title={entry.visit.patientName}
            subtitle={formatDateTime(entry.visit.start)}
            trailing={<LocalStateBadge state={entry.localState ?? 'draft'} />}
            onPress={() => onOpen(entry)}
          />
        ))}
      </RowsCard>
    </>
  );
}
