import { v4 as createUuid } from 'uuid';
import type {
  BillingFacts,
  ErrorBody,
  Visit,
  VisitRecord,
} from '../../api/schema.generated';
import {
  countMinutesBetween,
  getTokyoDate,
  toEpochMs,
} from '../../domain/calendar';
import {
  createEmptyContent,
  getRecordContent,
  type RecordContent,
} from '../../domain/recordContent';
import {
  getDefaultTimes,
  getRescheduledTimes,
  isRescheduled,
  matchesDefaultTimes,
} from '../../domain/visitTimes';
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
 * `content`, `photos` and `hasDefaultTimes`, and passes the other fields through.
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
  /** True until the user sets a time or the date. Default times follow a rescheduled visit. */
  hasDefaultTimes: boolean;
  /** Saving queues an upload, a caption change or a removal for each difference from `basePhotos`. */
  photos: DraftPhoto[];
  basePhotos: DraftPhoto[];
  /** Why the server refused this content: `fieldErrors`, or a conflict (see `getConflictingRecord`). */
  refusal?: ErrorBody;
  /** True once a refused write has left the outbox for this draft, which is then its only copy. Outlasts `refusal`. */
  holdsRefusedWrite?: boolean;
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
    hasDefaultTimes: true,
    photos: [],
    basePhotos: [],
  };
}

function rescheduleTimes(draft: Draft, timeMs: number): Draft {
  const { content, visit } = draft;
  const times = getRescheduledTimes(content, visit, timeMs);
  return { ...draft, content: { ...content, ...times }, hasDefaultTimes: true };
}

/** Returns `draft` with the current `visit`. Default times follow a rescheduled one. */
export function updateDraftVisit(
  draft: Draft,
  visit: Visit,
  timeMs: number,
): Draft {
  return draft.hasDefaultTimes && isRescheduled(draft.visit, visit)
    ? rescheduleTimes({ ...draft, visit }, timeMs)
    : { ...draft, visit };
}

/**
 * Whether `record` is a draft that was saved with default times before `visit` moved to another date.
 * The server does not store `hasDefaultTimes`, so an open end or the planned duration stands for it.
 */
function hasOutdatedTimes(record: VisitRecord, visit: Visit): boolean {
  const { status, startedAt, endedAt, updatedAt } = record;
  return (
    status === 'draft' &&
    toEpochMs(visit.updatedAt) > toEpochMs(updatedAt) &&
    getTokyoDate(startedAt) !== getTokyoDate(visit.start) &&
    (endedAt === null ||
      countMinutesBetween(startedAt, endedAt) === visit.durationMin)
  );
}

export function createRecordDraft(
  visit: Visit,
  record: VisitRecord,
  timeMs: number,
): Draft {
  const photos = listDraftPhotos(record);
  const draft = {
    recordId: record.id,
    visit,
    authorId: record.authorId,
    baseVersion: record.version,
    submittedAt: record.submittedAt,
    content: getRecordContent(record),
    hasDefaultTimes:
      record.status === 'draft' && matchesDefaultTimes(record, visit),
    photos,
    basePhotos: photos,
  };
  return hasOutdatedTimes(record, visit)
    ? rescheduleTimes(draft, timeMs)
    : draft;
}

/** Returns the stored record that `draft` conflicts with, if it does. */
export function getConflictingRecord({
  refusal,
}: Draft): VisitRecord | undefined {
  return refusal?.code === 'stale_version'
    ? (refusal.currentResource as VisitRecord | undefined)
    : undefined;
}

/** Ends a conflict with the author's other record of the visit once `records` show it voided: the server then accepts `draft`. */
export function clearVoidedConflict(
  draft: Draft,
  records: VisitRecord[],
): Draft {
  const conflictingId = getConflictingRecord(draft)?.id;
  const isVoided = records.some(
    ({ id, voiding }) => id === conflictingId && voiding !== null,
  );
  return isVoided && conflictingId !== draft.recordId
    ? { ...draft, refusal: undefined }
    : draft;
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
