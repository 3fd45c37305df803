import { useMemo, useSyncExternalStore } from 'react';
import type { StorageError } from '../api/errors';
import { isRecordItem, type OutboxItem } from '../sync/outbox/item';
import { discardWrite, retryFailedPhotos } from '../sync/outbox/recovery';
import {
  countUnsentWork,
  getVisitSyncStates,
  listOutboxEntries,
  type OutboxEntry,
  type UnsentWork,
  type VisitSyncState,
} from '../sync/outbox/summary';
import { useAccount, useObservable } from './session';
import { useWorkSelection } from './work';

/** Does not re-render on an autosave. */
export function useOutboxItems(): OutboxItem[] {
  const { work } = useAccount().workStore;
  return useSyncExternalStore(work.subscribe, () => work.getValue().items);
}

/** Returns the state of each visit with an unsent visit, record or photo write, by visit id. */
export function useVisitSyncStates(): Map<string, VisitSyncState> {
  const items = useOutboxItems();
  return useMemo(() => getVisitSyncStates(items), [items]);
}

export function useIsServerReachable(): boolean {
  return useObservable(useAccount().connectivity.isReachable);
}

/** Returns the ids of the records whose latest content has not reached the server. */
export function useUnsentRecordIds(): Set<string> {
  const items = useOutboxItems();
  return useMemo(
    () => new Set(items.filter(isRecordItem).map(({ record }) => record.id)),
    [items],
  );
}

export function useUnsentWork(): UnsentWork {
  return useWorkSelection(countUnsentWork);
}

export function useOutboxEntries(): OutboxEntry[] {
  const retryTimes = useObservable(useAccount().sender.retryTimes);
  return useWorkSelection(work => listOutboxEntries(work, retryTimes));
}

/** Returns the last failure of a storage write that ran in the background. */
export function useStorageError(): StorageError | undefined {
  return useObservable(useAccount().storageError);
}

interface OutboxActions {
  /** Ends every back-off, gives failed photos new attempts, and resolves once the server was asked. */
  retryNow(): Promise<void>;
  discardWrite(resourceId: string): Promise<void>;
}

export function useOutboxActions(): OutboxActions {
  const { workStore, sender, connectivity } = useAccount();
  return {
    async retryNow() {
      sender.retryNow();
      await workStore.updateItems(items => retryFailedPhotos(items));
      await connectivity.restartCheck();
    },
    async discardWrite(resourceId) {
      await workStore.updateWork(work => discardWrite(work, resourceId));
    },
  };
}
