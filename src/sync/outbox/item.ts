import { v4 as createUuid } from 'uuid';
import { ApiError, UnreachableError } from '../../api/errors';
import type {
  ErrorBody,
  RecordInput,
  Visit,
  VisitInput,
  VisitRecord,
  VisitUpdate,
} from '../../api/schema.generated';
import type { DraftPhoto } from '../drafts/draft';

/** The base version of a visit or record that the server does not have yet. */
export const UNSAVED_VERSION = 0;

export type Write = {
  /** The visit as the user sees it after this write. */
  visit: Visit;
} & (
  | { kind: 'createVisit'; body: VisitInput }
  | {
      kind: 'updateVisit';
      baseVersion: number;
      body: Omit<VisitUpdate, 'version'>;
    }
  | {
      /** A `POST` when `baseVersion` is `UNSAVED_VERSION`, otherwise a `PUT`. */
      kind: 'saveRecord';
      baseVersion: number;
      /** `submittedAt` before this write, which a refusal restores. */
      baseSubmittedAt: string | null;
      body: Omit<RecordInput, 'version'>;
      /** The record as the user sees it after this write, without photos. */
      record: VisitRecord;
    }
  | {
      kind: 'uploadPhoto' | 'captionPhoto' | 'removePhoto';
      recordId: string;
      photo: DraftPhoto;
    }
);

export type Failure =
  | { type: 'unreachable' }
  | { type: 'device' }
  | { type: 'response'; status: number; body: ErrorBody };

export type OutboxItem = Write & {
  /** Also the request's idempotency key. */
  id: string;
  /** Orders the queue; the device's clock can move backwards. */
  sequence: number;
  createdAt: number;
  attempts: number;
  /** The failed uploads of a photo while the server was reachable. */
  uploadFailureCount: number;
  lastError?: Failure;
  /** Set when the item is no longer retried automatically. */
  needsAttention: boolean;
};

export type VisitItem = OutboxItem & { kind: 'createVisit' | 'updateVisit' };
export type RecordItem = OutboxItem & { kind: 'saveRecord' };
export type PhotoItem = Extract<OutboxItem, { photo: DraftPhoto }>;

export function isVisitItem(item: OutboxItem): item is VisitItem {
  return item.kind === 'createVisit' || item.kind === 'updateVisit';
}

export function isRecordItem(item: OutboxItem): item is RecordItem {
  return item.kind === 'saveRecord';
}

export function isPhotoItem(item: OutboxItem): item is PhotoItem {
  return 'photo' in item;
}

/** Returns the id of the visit, record or photo that `write` changes. */
export function getResourceId(write: Write): string {
  if ('photo' in write) {
    return write.photo.id;
  }
  return write.kind === 'saveRecord' ? write.record.id : write.visit.id;
}

export function getBaseVersion(write: Write): number {
  return 'baseVersion' in write ? write.baseVersion : UNSAVED_VERSION;
}

export function listResourceItems(
  items: OutboxItem[],
  resourceId: string,
): OutboxItem[] {
  return items.filter(item => getResourceId(item) === resourceId);
}

export function appendWrite(
  items: OutboxItem[],
  write: Write,
  timeMs: number,
): OutboxItem[] {
  const item: OutboxItem = {
    ...write,
    id: createUuid(),
    sequence: (items.at(-1)?.sequence ?? 0) + 1,
    createdAt: timeMs,
    attempts: 0,
    uploadFailureCount: 0,
    needsAttention: false,
  };
  return [...items, item];
}

export function toFailure(error: unknown): Failure {
  if (error instanceof ApiError) {
    return { type: 'response', status: error.status, body: error.body };
  }
  return { type: error instanceof UnreachableError ? 'unreachable' : 'device' };
}

/** Returns the error with which the server refused a write to `resourceId`, if it did. */
export function findRefusal(
  items: OutboxItem[],
  resourceId: string,
): { status: number; body: ErrorBody } | undefined {
  const failure = listResourceItems(items, resourceId).find(
    item => item.needsAttention,
  )?.lastError;
  return failure?.type === 'response' ? failure : undefined;
}
