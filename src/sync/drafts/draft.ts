import { v4 as createUuid } from 'uuid';
import type {
  BillingFacts,
  ErrorBody,
  Visit,
  VisitRecord,
} from '../../api/schema.generated';
import {
  createEmptyContent,
  getRecordContent,
  type RecordContent,
} from '../../domain/recordContent';
import { getDefaultTimes } from '../../domain/visitTimes';
import { UNSAVED_VERSION } from '../outbox/item';

export interface DraftPhoto {
  id: string;
  caption: string;
  takenAt: string;
  /** True until the photo's upload is queued. */
  isNew?: boolean;
}

/**
 * A record being edited on this phone; there is one per visit and author. An editor changes
 * `content` and `photos`, and passes the other fields through.
 */
export interface Draft {
  recordId: string;
  /** Holds `patientId`, `patientName` and `start`, as of when the draft was opened. */
  visit: Visit;
  authorId: string;
  /** The version that the edit started from, or `UNSAVED_VERSION`. */
  baseVersion: number;
  /** Null while the record is unsubmitted. A submitted record cannot be saved as a draft again. */
  submittedAt: string | null;
  /** `billingFacts` is set only by an admin who corrects them. */
  content: RecordContent & { billingFacts?: BillingFacts };
  /** Saving queues an upload, a caption change or a removal for each difference from `basePhotos`. */
  photos: DraftPhoto[];
  basePhotos: DraftPhoto[];
  /** Why the server refused this content: `fieldErrors`, or a conflict (see `getConflictingRecord`). */
  refusal?: ErrorBody;
  /** Epoch milliseconds of the last autosave. */
  savedAt?: number;
}

export function getDraftKey({ visit, authorId }: Draft): string {
  return `${visit.id}/${authorId}`;
}

function listDraftPhotos(record: VisitRecord): DraftPhoto[] {
  return record.photos.map(({ id, caption, takenAt }) => ({
    id,
    caption,
    takenAt,
  }));
}

export function createBlankDraft(
  visit: Visit,
  authorId: string,
  timeMs: number,
): Draft {
  return {
    recordId: createUuid(),
    visit,
    authorId,
    baseVersion: UNSAVED_VERSION,
    submittedAt: null,
    content: createEmptyContent(getDefaultTimes(visit, timeMs)),
    photos: [],
    basePhotos: [],
  };
}

export function createRecordDraft(visit: Visit, record: VisitRecord): Draft {
  const photos = listDraftPhotos(record);
  return {
    recordId: record.id,
    visit,
    authorId: record.authorId,
    baseVersion: record.version,
    submittedAt: record.submittedAt,
    content: getRecordContent(record),
    photos,
    basePhotos: photos,
  };
}

/** Returns the stored record that `draft` conflicts with, if it does. */
export function getConflictingRecord({
  refusal,
}: Draft): VisitRecord | undefined {
  return refusal?.code === 'stale_version'
    ? (refusal.currentResource as VisitRecord | undefined)
    : undefined;
}

/**
 * Ends a conflict with `storedRecord`: the result has that record's id and version, the chosen
 * `content`, and the photos of both sides. Save it next.
 */
export function resolveConflict(
  draft: Draft,
  storedRecord: VisitRecord,
  content: RecordContent,
): Draft {
  const knownIds = new Set(draft.basePhotos.map(({ id }) => id));
  const addedPhotos = listDraftPhotos(storedRecord).filter(
    ({ id }) => !knownIds.has(id),
  );
  return {
    ...draft,
    recordId: storedRecord.id,
    baseVersion: storedRecord.version,
    submittedAt: storedRecord.submittedAt,
    content,
    photos: [...addedPhotos, ...draft.photos],
    basePhotos: [...addedPhotos, ...draft.basePhotos],
    refusal: undefined,
  };
}
