import { startTransition, useEffect, useRef, useState } from 'react';
import { getTokyoDate, addDays } from '../domain/calendar';
import { RECENT_RECORD_DAY_COUNT } from '../sync/cache/queries';
import type { Draft } from '../sync/drafts/draft';
import type { OpenedDraft, RecordWriter } from '../sync/drafts/recordWriter';
import { useRecordLookup } from './records';
import type { Resource } from './resource';
import { useAccount } from './session';
import { useVisit } from './visits';
import { useWorkSelection } from './work';

interface DraftRoute {
  patientId: string;
  visitId: string;
  recordId?: string;
}

/** The fields of a draft that typing does not change. */
export type DraftSummary = Pick<
  Draft,
  'recordId' | 'visit' | 'authorId' | 'refusal'
>;

/** Returns this phone's drafts of any date. */
export function useDraftSummaries(): DraftSummary[] {
  return useWorkSelection(({ drafts }) =>
    drafts.map(({ recordId, visit, authorId, refusal }) => ({
      recordId,
      visit,
      authorId,
      refusal,
    })),
  );
}

/** Autosaves, discards, saves and submits drafts. Call its methods on the object. */
export function useRecordWriter(): RecordWriter {
  return useAccount().recordWriter;
}

/**
 * Opens the draft for an editor, once: later changes to the record never alter `data`. It waits
 * for the network only when neither a draft nor the patient's records are on the phone.
 */
export function useOpenedDraft({
  patientId,
  visitId,
  recordId,
}: DraftRoute): Resource<OpenedDraft> {
  const { recordWriter, queries } = useAccount();
  const visit = useVisit(visitId);
  const records = useRecordLookup(
    patientId,
    recordId ? 'id' : 'visitId',
    recordId ?? visitId,
  );
  const [data, setData] = useState<OpenedDraft>();
  const [openError, setOpenError] = useState<Error | null>(null);
  const isOpening = useRef(false);

  const isCachedPeriod =
    visit.data !== undefined &&
    getTokyoDate(visit.data.start) >
      addDays(queries.getToday(), -RECENT_RECORD_DAY_COUNT);
  // An own record that could not be looked up starts blank; the server reconciles it through a conflict.
  const isRecordKnown = recordId
    ? records.data?.some(({ id }) => id === recordId)
    : records.error !== null ||
      (records.data !== undefined && (isCachedPeriod || !records.isPartial));
  const canOpen =
    !openError &&
    (isRecordKnown || recordWriter.findDraft(visitId, recordId) !== undefined);

  useEffect(() => {
    if (canOpen && visit.data && !isOpening.current) {
      isOpening.current = true;
      recordWriter
        .openDraft({ visit: visit.data, recordId }, records.data ?? [])
        .then(
          // Rendering the form is interruptible, so the screen's transition starts first.
          opened => startTransition(() => setData(opened)),
          error => {
            isOpening.current = false;
            setOpenError(error);
          },
        );
    }
  }, [canOpen, visit.data, records.data, recordId, recordWriter]);

  const loadError = visit.data ? !canOpen && records.error : visit.error;
  return {
    data,
    error: data ? null : (openError ?? (loadError || null)),
    dataUpdatedAt: 0,
    isPartial: false,
    refetch() {
      setOpenError(null);
      return Promise.all([visit.refetch(), records.refetch()]);
    },
  };
}
