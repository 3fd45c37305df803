import { v4 as createUuid } from 'uuid';
import { ApiError } from '../api/errors';
import type {
  Profile,
  Visit,
  VisitInput,
  VisitUpdate,
} from '../api/schema.generated';
import { toIsoString } from '../domain/calendar';
import type { Clock } from '../services/types';
import {
  appendWrite,
  findRefusal,
  listResourceItems,
  UNSAVED_VERSION,
  type OutboxItem,
  type Write,
} from './outbox/item';
import { removeWithDependents } from './outbox/ordering';
import { waitForOutcome } from './outbox/outcome';
import { discardWrite, isDiscardable } from './outbox/recovery';
import type { Work, WorkStore } from './workStore';

export type VisitChanges = Partial<Omit<VisitUpdate, 'version' | 'patientId'>>;

/** `visit` is the visit as written. After `conflict` it is not stored, and `storedVisit` is the newer one. */
export type VisitOutcome =
  | { type: 'sent' | 'queued'; visit: Visit }
  | { type: 'conflict'; visit: Visit; storedVisit: Visit };

/** A queued visit write that the server refused later. */
export interface VisitRefusal {
  /** The visit as the user changed it. */
  visit: Visit;
  error: ApiError;
  /** The newer visit, when the refusal is a conflict. */
  storedVisit: Visit | undefined;
  /** False for a new visit that already has a record or draft: it can only be corrected. */
  isDiscardable: boolean;
}

interface VisitWriterOptions {
  clock: Clock;
  workStore: WorkStore;
  getProfile(): Profile;
}

function getStoredVisit({ body }: ApiError): Visit | undefined {
  return body.code === 'stale_version'
    ? (body.currentResource as Visit | undefined)
    : undefined;
}

export function findVisitRefusal(
  work: Work,
  visitId: string,
): VisitRefusal | undefined {
  const refusal = findRefusal(work.items, visitId);
  const [refusedItem, ...laterItems] = listResourceItems(work.items, visitId);
  if (!refusal || !refusedItem) {
    return undefined;
  }
  const error = new ApiError(refusal.status, refusal.body);
  return {
    visit: (laterItems.at(-1) ?? refusedItem).visit,
    error,
    storedVisit: getStoredVisit(error),
    isDiscardable: isDiscardable(work, refusedItem),
  };
}

/**
 * The only write path for single visits. A write resolves within 2 s. When the server refuses it
 * in that time for a reason other than a conflict, it rejects with the `ApiError` and nothing is queued.
 */
export class VisitWriter {
  constructor(private readonly options: VisitWriterOptions) {}

  createVisit(input: VisitInput, patientName: string): Promise<VisitOutcome> {
    const { clock, getProfile } = this.options;
    const { patientId, staffId, start, durationMin, visitType } = input;
    const visit: Visit = {
      id: input.id ?? createUuid(),
      agencyId: getProfile().agencyId,
      patientId,
      patientName,
      staffId,
      start,
      durationMin,
      visitType,
      status: 'planned',
      seriesId: null,
      version: UNSAVED_VERSION,
      updatedAt: toIsoString(clock.getTime()),
    };
    return this.queueWrite(visit, () => ({
      kind: 'createVisit',
      visit,
      body: { ...input, id: visit.id },
    }));
  }

  /**
   * Applies `changes` to `baseVisit`, replacing any refused write of that visit. To keep one's own
   * change after a conflict, pass `storedVisit` as `baseVisit`.
   */
  updateVisit(baseVisit: Visit, changes: VisitChanges): Promise<VisitOutcome> {
    const visit = { ...baseVisit, ...changes };
    const { id, staffId, start, durationMin, visitType, status } = visit;
    const fields = { staffId, start, durationMin, visitType };
    return this.queueWrite(visit, refusedItem =>
      refusedItem?.kind === 'createVisit'
        ? {
            kind: 'createVisit',
            visit: { ...visit, status: 'planned' },
            body: { ...refusedItem.body, ...fields },
          }
        : {
            kind: 'updateVisit',
            visit,
            baseVersion: this.options.workStore.advanceVersion(
              id,
              baseVisit.version,
            ),
            body: { ...fields, status },
          },
    );
  }

  /** Drops the refused write of `visitId` and the writes behind it, if `isDiscardable`. */
  async discardRefusedWrite(visitId: string): Promise<void> {
    await this.options.workStore.updateWork(work =>
      discardWrite(work, visitId),
    );
  }

  private async queueWrite(
    visit: Visit,
    createWrite: (refusedItem?: OutboxItem) => Write,
  ): Promise<VisitOutcome> {
    const { clock, workStore } = this.options;
    let isOnlyWrite = false;
    const queuedWork = await workStore.updateItems(items => {
      const [firstItem] = listResourceItems(items, visit.id);
      const refusedItem = firstItem?.needsAttention ? firstItem : undefined;
      isOnlyWrite = !firstItem;
      return appendWrite(
        refusedItem ? removeWithDependents(items, refusedItem) : items,
        createWrite(refusedItem),
        clock.getTime(),
      );
    });
    const outcome = await waitForOutcome(workStore, queuedWork.items.at(-1)!);
    const refusal = findVisitRefusal(workStore.work.getValue(), visit.id);
    if (!refusal) {
      return { type: outcome === 'sent' ? 'sent' : 'queued', visit };
    }
    // The caller shows this refusal. Earlier offline work stays queued until the user resolves it.
    if (isOnlyWrite) {
      await this.discardRefusedWrite(visit.id);
    }
    if (!refusal.storedVisit) {
      throw refusal.error;
    }
    return { type: 'conflict', visit, storedVisit: refusal.storedVisit };
  }
}
