import { useNavigation } from '@react-navigation/native';
import type { Visit } from '../../api/schema.generated';
import { useDraftSummaries, type DraftSummary } from '../../queries/drafts';
import { useVisitSyncStates } from '../../queries/outbox';
import { useProfile } from '../../queries/session';
import type { VisitSyncState } from '../../sync/outbox/summary';
import { useOpenRecord } from '../schedule/useOpenRecord';

/** What this phone holds for a visit that the server does not. */
export type LocalState = VisitSyncState | 'draft';

export interface AgendaEntry {
  visit: Visit;
  draft: DraftSummary | undefined;
  localState: LocalState | undefined;
}

interface Agenda {
  entries: AgendaEntry[];
  /** The drafts that no entry opens: those of other dates and of other staff members' visits. */
  otherDraftEntries: AgendaEntry[];
  openEntry(entry: AgendaEntry): void;
}

/** Joins `visits` with this phone's drafts and unsent work. */
export function useAgenda(visits: Visit[]): Agenda {
  const navigation = useNavigation();
  const profile = useProfile();
  const drafts = useDraftSummaries();
  const syncStates = useVisitSyncStates();
  const openRecord = useOpenRecord();

  function createEntry(
    visit: Visit,
    draft: DraftSummary | undefined,
  ): AgendaEntry {
    const syncState = syncStates.get(visit.id);
    if (draft?.refusal || syncState === 'needsAttention') {
      return { visit, draft, localState: 'needsAttention' };
    }
    return { visit, draft, localState: draft ? 'draft' : syncState };
  }

  function openEntry({ visit, draft }: AgendaEntry): void {
    if (!draft) {
      openRecord(visit);
      return;
    }
    navigation.navigate('RecordEditor', {
      patientId: visit.patientId,
      visitId: visit.id,
      recordId: draft.authorId === profile.id ? undefined : draft.recordId,
    });
  }

  const entries = visits.map(visit =>
    createEntry(
      visit,
      drafts.find(draft => draft.visit.id === visit.id),
    ),
  );
  const otherDraftEntries = drafts
    .filter(draft => !entries.some(entry => entry.draft === draft))
    .map(draft => createEntry(draft.visit, draft));
  return { entries, otherDraftEntries, openEntry };
}
