import type { Visit } from '../../api/schema.generated';
import type { Work } from '../workStore';
import {
  getResourceId,
  isPhotoItem,
  isRecordItem,
  isVisitItem,
  type Failure,
  type OutboxItem,
} from './item';
import { isDiscardable } from './recovery';

export interface UnsentWork {
  /** Visits with at least one outbox item. */
  visitCount: number;
  draftCount: number;
}

export type VisitSyncState = 'waiting' | 'needsAttention';

/** Returns the state of each visit that has unsent work, by visit id. */
export function getVisitSyncStates(
  items: OutboxItem[],
): Map<string, VisitSyncState> {
  const states = new Map<string, VisitSyncState>();
  for (const { visit, needsAttention } of items) {
    if (needsAttention || !states.has(visit.id)) {
      states.set(visit.id, needsAttention ? 'needsAttention' : 'waiting');
    }
  }
  return states;
}

export function countUnsentWork({ items, drafts }: Work): UnsentWork {
  return {
    visitCount: getVisitSyncStates(items).size,
    draftCount: drafts.length,
  };
}

/** The unsent work of one visit. */
export interface OutboxEntry {
  visit: Visit;
  hasVisitWrite: boolean;
  hasRecordWrite: boolean;
  photoCount: number;
  lastError: Failure | undefined;
  /** Epoch milliseconds; undefined while sending or when nothing is retried. */
  retryTime: number | undefined;
  /** The first item that needs attention. */
  attentionItem: OutboxItem | undefined;
  isDiscardable: boolean;
}

/** Returns the entries that need attention first, then the oldest. */
export function listOutboxEntries(
  work: Work,
  retryTimes: Record<string, number>,
): OutboxEntry[] {
  const visits = new Map(work.items.map(({ visit }) => [visit.id, visit]));
  const entries = [...visits.values()].map(visit => {
    const items = work.items.filter(item => item.visit.id === visit.id);
    const attentionItem = items.find(item => item.needsAttention);
    const failedItem = attentionItem ?? items.find(item => item.lastError);
    return {
      visit,
      hasVisitWrite: items.some(isVisitItem),
      hasRecordWrite: items.some(isRecordItem),
      photoCount: new Set(items.filter(isPhotoItem).map(getResourceId)).size,
      lastError: failedItem?.lastError,
      retryTime: failedItem && retryTimes[failedItem.id],
      attentionItem,
      isDiscardable:
        attentionItem !== undefined && isDiscardable(work, attentionItem),
    };
  });
  return entries.sort(
    (first, second) =>
      Number(!first.attentionItem) - Number(!second.attentionItem),
  );
}
