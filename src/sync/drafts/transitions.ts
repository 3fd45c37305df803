/** Moves content between a draft and the outbox. Each function is pure, and its result is stored atomically. */
import type { VisitRecord } from '../../api/schema.generated';
import {
  appendWrite,
  findRefusal,
  getResourceId,
  isRecordItem,
  listResourceItems,
  type OutboxItem,
  type Write,
} from '../outbox/item';
import { isCreation, removeWithDependents } from '../outbox/ordering';
import type { Work } from '../workStore';
import { getDraftKey, type Draft } from './draft';

export function removeDraft(work: Work, draft: Draft): Work {
  const key = getDraftKey(draft);
  const drafts = work.drafts.filter(other => getDraftKey(other) !== key);
  return { ...work, drafts };
}

export function putDraft(work: Work, draft: Draft): Work {
  return { ...work, drafts: [...removeDraft(work, draft).drafts, draft] };
}

/**
 * Takes a refused write of the draft's record, and the later writes behind it, out of `items`.
 * `draft` already holds the content of the last one. The photos of a record that was never
 * created return too, so that they follow the draft if it adopts another id.
 */
export function withdrawRefusedItems(
  items: OutboxItem[],
  draft: Draft,
): { items: OutboxItem[]; draft: Draft } {
  const refusal = findRefusal(items, draft.recordId);
  const [refusedItem] = listResourceItems(items, draft.recordId);
  if (!refusal || !refusedItem || !isRecordItem(refusedItem)) {
    return { items, draft };
  }
  const photoFields = isCreation(refusedItem) && {
    photos: draft.photos.map(photo => ({ ...photo, isNew: true })),
    basePhotos: [],
  };
  return {
    items: removeWithDependents(items, refusedItem),
    draft: {
      ...draft,
      ...photoFields,
      baseVersion: refusedItem.baseVersion,
      submittedAt: refusedItem.baseSubmittedAt,
      hasDefaultTimes: false,
      refusal: refusal.body,
      holdsRefusedWrite: true,
    },
  };
}

function listPhotoWrites(draft: Draft): Write[] {
  const { visit, recordId, photos, basePhotos } = draft;
  const writes: Write[] = [];
  for (const photo of photos) {
    const basePhoto = basePhotos.find(({ id }) => id === photo.id);
    if (basePhoto?.caption !== photo.caption) {
      const kind = basePhoto ? 'captionPhoto' : 'uploadPhoto';
      writes.push({ kind, visit, recordId, photo });
    }
  }
  for (const photo of basePhotos) {
    if (!photos.some(({ id }) => id === photo.id)) {
      writes.push({ kind: 'removePhoto', visit, recordId, photo });
    }
  }
  return writes;
}

/** Returns `draft` as it stands once its photo changes are queued. */
export function markPhotosQueued(draft: Draft): Draft {
  const photos = draft.photos.map(photo => ({ ...photo, isNew: false }));
  return { ...draft, photos, basePhotos: photos };
}

/** Replaces `draft` with its writes. `record` is what screens show until they are sent. */
export function queueDraft(
  work: Work,
  draft: Draft,
  record: VisitRecord,
  timeMs: number,
): Work {
  let items = appendWrite(
    work.items,
    {
      kind: 'saveRecord',
      visit: draft.visit,
      baseVersion: draft.baseVersion,
      baseSubmittedAt: draft.submittedAt,
      body: {
        ...draft.content,
        id: draft.recordId,
        visitId: draft.visit.id,
        status: record.status === 'draft' ? 'draft' : 'submitted',
      },
      record,
    },
    timeMs,
  );
  for (const write of listPhotoWrites(draft)) {
    if (write.kind === 'removePhoto') {
      // A removed photo is not uploaded. The removal is still sent, since an attempt may have been stored.
      items = items.filter(item => getResourceId(item) !== write.photo.id);
    }
    items = appendWrite(items, write, timeMs);
  }
  return { ...removeDraft(work, draft), items };
}
