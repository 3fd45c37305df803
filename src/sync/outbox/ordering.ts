import {
  getResourceId,
  isPhotoItem,
  isRecordItem,
  UNSAVED_VERSION,
  type OutboxItem,
} from './item';

/**
 * Returns the items that wait for no other. An item waits for earlier items of its own resource
 * and for the creation of its parent. A record also lets its visit's earlier changes go first,
 * unless they were refused, since a recorded visit can no longer be cancelled.
 */
export function listUnblockedItems(items: OutboxItem[]): OutboxItem[] {
  const uncreatedIds = new Set(items.filter(isCreation).map(getResourceId));
  const firstItems = new Map<string, OutboxItem>();

  function isWaitingForParent(item: OutboxItem): boolean {
    if (isPhotoItem(item)) {
      return uncreatedIds.has(item.recordId);
    }
    return (
      isRecordItem(item) &&
      (uncreatedIds.has(item.visit.id) ||
        firstItems.get(item.visit.id)?.needsAttention === false)
    );
  }

  return items.filter(item => {
    if (firstItems.has(getResourceId(item))) {
      return false;
    }
    firstItems.set(getResourceId(item), item);
    return !isWaitingForParent(item);
  });
}

export function isCreation(item: OutboxItem): boolean {
  return isRecordItem(item)
    ? item.baseVersion === UNSAVED_VERSION
    : item.kind === 'createVisit';
}

/** Removes the items of `item`'s resource and, when `item` would have created a record, that record's photos. */
export function removeWithDependents(
  items: OutboxItem[],
  item: OutboxItem,
): OutboxItem[] {
  const resourceId = getResourceId(item);
  return items.filter(
    other =>
      getResourceId(other) !== resourceId &&
      !(
        isCreation(item) &&
        isPhotoItem(other) &&
        other.recordId === resourceId
      ),
  );
}
