import type { Visit, VisitRecord } from '../../api/schema.generated';
import type { Clock } from '../../services/types';
import { findRefusal, listResourceItems } from '../outbox/item';
import { waitForOutcome } from '../outbox/outcome';
import { overlayRecords } from '../outbox/overlay';
import type { WorkStore } from '../workStore';
import {
  createBlankDraft,
  createRecordDraft,
  getConflictingRecord,
  updateDraftVisit,
  type Draft,
} from './draft';
import type { SaveStatus } from './pendingRecord';
import {
  markPhotosQueued,
  putDraft,
  queueDraft,
  removeDraft,
  withdrawRefusedItems,
} from './transitions';

/**
 * After `sent` or `queued` the draft is gone, and the editor must stop autosaving it. After
 * `refused` or `conflict` the content is a stored draft again: continue with the returned `draft`.
 */
export type SaveOutcome =
  | { type: 'sent' | 'queued' }
  | { type: 'refused'; draft: Draft }
  | { type: 'conflict'; draft: Draft; storedRecord: VisitRecord };

export interface OpenedDraft {
  draft: Draft;
  /** `draft`: recovered from this phone, with unsaved changes. `record`: equal to the stored or queued record. */
  origin: 'blank' | 'record' | 'draft';
}

export interface DraftTarget {
  visit: Visit;
  /** Without it, the target is the signed-in staff member's own record of the visit. */
  recordId?: string;
}

interface RecordWriterOptions {
  staffId: string;
  clock: Clock;
  workStore: WorkStore;
  predictRecord(draft: Draft, status: SaveStatus): VisitRecord;
}

/** The only write path for records. Each method rejects with a `StorageError` when nothing could be stored. */
export class RecordWriter {
  constructor(private readonly options: RecordWriterOptions) {}

  findDraft(visitId: string, recordId?: string): Draft | undefined {
    const { staffId, workStore } = this.options;
    return workStore.work
      .getValue()
      .drafts.find(draft =>
        recordId
          ? draft.recordId === recordId
          : draft.visit.id === visitId && draft.authorId === staffId,
      );
  }

  /**
   * Returns the local draft, else the queued or stored record, else a blank draft. A refused write
   * moves out of the outbox and into the draft.
   */
  async openDraft(
    { visit, recordId }: DraftTarget,
    storedRecords: VisitRecord[],
  ): Promise<OpenedDraft> {
    const { clock, staffId, workStore } = this.options;
    const { items, drafts } = workStore.work.getValue();
    const candidates = overlayRecords(storedRecords, items).filter(record =>
      recordId
        ? record.id === recordId
        : record.visitId === visit.id &&
          record.authorId === staffId &&
          !record.voiding,
    );
    // An unsent second record of one author goes first, since only the editor can reconcile the two.
    const record =
      candidates.find(({ id }) => listResourceItems(items, id).length > 0) ??
      candidates[0];
    const localDraft =
      this.findDraft(visit.id, recordId) ??
      drafts.find(
        draft =>
          draft.visit.id === visit.id && draft.authorId === record?.authorId,
      );
    const timeMs = clock.getTime();
    const draft = localDraft
      ? updateDraftVisit(localDraft, visit, timeMs)
      : record && createRecordDraft(visit, record, timeMs);
    if (!draft) {
      const blankDraft = createBlankDraft(visit, staffId, timeMs);
      return { draft: blankDraft, origin: 'blank' };
    }
    if (findRefusal(items, draft.recordId)) {
      return { draft: await this.restoreRefusedDraft(draft), origin: 'draft' };
    }
    return { draft, origin: localDraft ? 'draft' : 'record' };
  }

  /** Stores `draft` on this phone only. */
  async autosaveDraft(draft: Draft): Promise<void> {
    await this.options.workStore.updateWork(work =>
      putDraft(work, this.refreshDraft(draft)),
    );
  }

  /** Deletes the local draft and the files of its new photos. Queued writes stay. */
  async discardDraft(draft: Draft): Promise<void> {
    await this.options.workStore.updateWork(work => removeDraft(work, draft));
  }

  /** Moves `draft` into the outbox and waits at most 2 s for the server's answer. */
  async saveRecord(draft: Draft, status: SaveStatus): Promise<SaveOutcome> {
    const { clock, workStore, predictRecord } = this.options;
    const { items: queuedItems } = await workStore.updateWork(work => {
      // A write that was refused while the editor was open is superseded by this one.
      const next = withdrawRefusedItems(work.items, this.refreshDraft(draft));
      return queueDraft(
        { ...work, items: next.items },
        next.draft,
        predictRecord(next.draft, status),
        clock.getTime(),
      );
    });
    const item = listResourceItems(queuedItems, draft.recordId).at(-1)!;
    const outcome = await waitForOutcome(workStore, item);
    if (outcome !== 'refused') {
      return { type: outcome };
    }
    const refusedDraft = await this.restoreRefusedDraft(
      markPhotosQueued(draft),
    );
    const storedRecord = getConflictingRecord(refusedDraft);
    return storedRecord
      ? { type: 'conflict', draft: refusedDraft, storedRecord }
      : { type: 'refused', draft: refusedDraft };
  }

  private async restoreRefusedDraft(draft: Draft): Promise<Draft> {
    let restoredDraft = draft;
    await this.options.workStore.updateWork(work => {
      const next = withdrawRefusedItems(work.items, this.refreshDraft(draft));
      restoredDraft = next.draft;
      return putDraft({ ...work, items: next.items }, next.draft);
    });
    return restoredDraft;
  }

  private refreshDraft(draft: Draft): Draft {
    const { clock, workStore } = this.options;
    return {
      ...draft,
      baseVersion: workStore.advanceVersion(draft.recordId, draft.baseVersion),
      savedAt: clock.getTime(),
    };
  }
}
