import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Snapshot } from '../sync/cache/cache';
import type { Change } from '../sync/cache/changes';
import type { QueryDefinition } from '../sync/cache/queries';
import { useAccount } from './session';

/** Fits `QueryPlaceholder` and `StaleDataBanner`. */
export interface Resource<Data> {
  /** Undefined while loading, and when the data was never downloaded (`error` is then set). */
  data: Data | undefined;
  /** The failure of the last request. `data` may still hold cached values. */
  error: Error | null;
  dataUpdatedAt: number;
  /** True when `data` holds only the part that this phone has cached or queued. */
  isPartial: boolean;
  refetch(): Promise<unknown>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing without a next page or during a request, so it fits `onEndReached`. */
  fetchNextPage(): void;
}

/** Runs `query`, starting from its copy on disk when there is one. */
export function useCachedQuery<Data>(
  query: QueryDefinition<Data>,
  enabled: boolean = true,
): Resource<Data> {
  const { cache } = useAccount();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...query,
    enabled,
    initialData: () => cache.readData(query),
    initialDataUpdatedAt: () => cache.readSnapshot(query)?.updatedAt,
  });
  return { data, error, dataUpdatedAt, refetch, isPartial: false };
}

/** Fills `resource` from `readSnapshot` until it has data of its own. Memoize `readSnapshot`. */
export function useFallback<Data>(
  resource: Resource<Data>,
  readSnapshot: () => Snapshot<Data> | undefined,
): Resource<Data> {
  const { revision } = useAccount().cache;
  const isMissing = resource.data === undefined;
  const cacheRevision = useSyncExternalStore(revision.subscribe, () =>
    isMissing ? revision.getValue() : undefined,
  );
  const snapshot = useMemo(
    () => (cacheRevision === undefined ? undefined : readSnapshot()),
    [cacheRevision, readSnapshot],
  );
  if (!snapshot) {
    return resource;
  }
  const { data, updatedAt } = snapshot;
  return { ...resource, data, dataUpdatedAt: updatedAt, isPartial: true };
}

/** Adds the paging controls of an infinite query to `resource`. */
export function addPaging<Item>(
  resource: Resource<Item[]>,
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): Promise<unknown>;
  },
): PagedResource<Item> {
  const { hasNextPage, isFetchingNextPage } = query;
  return {
    ...resource,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage() {
      if (hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}

/** Returns a function to call after an online write. It refetches what a live event of that type would. */
export function useReportChange(): (change: Change) => void {
  const { refresher } = useAccount();
  return change => refresher.reportChange(change);
}

/**
 * Returns a function that sends an online write with an `Idempotency-Key` header. Repeating a
 * failed write with the same `content` repeats its key, so a lost response never applies it twice.
 */
export function useIdempotentWrite(): <Result>(
  content: unknown,
  send: (header: { 'Idempotency-Key': string }) => Promise<Result>,
) => Promise<Result> {
  const lastAttempt = useRef<{ json: string; key: string }>(undefined);
  return async (content, send) => {
    const json = JSON.stringify(content);
    if (lastAttempt.current?.json !== json) {
      lastAttempt.current = { json, key: createUuid() };
    }
    const result = await send({ 'Idempotency-Key': lastAttempt.current.key });
    lastAttempt.current = undefined;
    return result;
  };
}
