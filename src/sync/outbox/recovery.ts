/** What the user can do with an item that needs attention, outside its editor. */
import type { Draft } from '../drafts/draft';
import type { Work } from '../workStore';
import { getResourceId, isPhotoItem, type OutboxItem } from './item';
import { removeWithDependents } from './ordering';
import { resetAttempts } from './retryPolicy';

/** Returns false for a new visit that already has a record or draft, which would be stranded without it. */
export function isDiscardable(
  { items, drafts }: Work,
  item: OutboxItem,
): boolean {
  return (
    item.kind !== 'createVisit' ||
    [...removeWithDependents(items, item), ...drafts].every(
      ({ visit }) => visit.id !== item.visit.id,
    )
  );
}

function removePhoto(draft: Draft, photoId: string): Draft {
  return {
    ...draft,
    photos: draft.photos.filter(({ id }) => id !== photoId),
    basePhotos: draft.basePhotos.filter(({ id }) => id !== photoId),
  };
}

/** Drops the write of `resourceId` that needs attention, with what depends on it. */
export function discardWrite(work: Work, resourceId: string): Work {
  const item = work.items.find(
    other => other.needsAttention && getResourceId(other) === resourceId,
  );
  if (!item || !isDiscardable(work, item)) {
    return work;
  }
  return {
    items: removeWithDependents(work.items, item),
    drafts: work.drafts
      .filter(draft => draft.recordId !== resourceId)
      .map(draft =>
        item.kind === 'uploadPhoto' ? removePhoto(draft, resourceId) : draft,
      ),
  };
}

/** Gives failed photos new attempts: `photoId`, or all of them. */
export function retryFailedPhotos(
  items: OutboxItem[],
  photoId?: string,
): OutboxItem[] {
  return items.map(item =>
    isPhotoItem(item) &&
    item.needsAttention &&
    (photoId === undefined || item.photo.id === photoId)
      ? resetAttempts(item)
      : item,
  );
}
