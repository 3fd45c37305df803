import { v4 as createUuid } from 'uuid';
import type {
  BillingEntryInput,
  BillingFacts,
  ErrorBody,
  Visit,
  VisitRecord,
  Vitals,
} from '../../api/schema.generated';
import { UNSAVED_VERSION } from '../outbox/item';

export interface RecordContent {
  startedAt: string;
  endedAt: string | null;
  vitals: Vitals;
  body: string;
  handoverNote: string;
  templateIds: string[];
  billingEntries: BillingEntryInput[];
  /** Set only by an admin who corrects them. */
  billingFacts?: BillingFacts;
}

export interface DraftPhoto {
  id: string;
  caption: string;
  takenAt: string;
  /** True until the photo's upload is queued. */
  isNew?: boolean;
}

/**
 * A record being edited on this phone; there is one per visit and author. An editor changes
 * `content`, `photos` and `templateSelections`, and passes the other fields through.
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
  content: RecordContent;
  /** Saving queues an upload, a caption change or a removal for each difference from `basePhotos`. */
  photos: DraftPhoto[];
  basePhotos: DraftPhoto[];
  templateSelections?: Record<string, string>;
  /** Why the server refused this content: `fieldErrors`, or a conflict (see `getConflictingRecord`). */
  refusal?: ErrorBody;
  /** Epoch milliseconds of the last autosave. */
  savedAt?: number;
}

export function getDraftKey({ visit, authorId }: Draft): string {
  return `${visit.id}/${authorId}`;
}

export function getRecordContent(record: VisitRecord): RecordContent {
  return {
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    vitals: record.vitals,
    body: record.body,
    handoverNote: record.handoverNote,
    templateIds: record.templateIds,
    billingEntries: record.billingEntries.map(({ code, quantity }) => ({
      code,
      quantity,
    })),
  };
}

function listDraftPhotos(record: VisitRecord): DraftPhoto[] {
  return record.photos.map(({ id, caption, takenAt }) => ({
    id,
    caption,
    takenAt,
  }));
}

export function createBlankDraft(visit: Visit, authorId: string): Draft {
  return {
    recordId: createUuid(),
    visit,
    authorId,
    baseVersion: UNSAVED_VERSION,
    submittedAt: null,
    content: {
      startedAt: visit.start,
      endedAt: null,
      vitals: {},
      body: '',
      handoverNote: '',
      templateIds: [],
      billingEntries: [],
    },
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
