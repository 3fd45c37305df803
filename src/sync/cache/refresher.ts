import type { Query, QueryKey } from '@tanstack/react-query';
import { isTransientError } from '../../api/errors';
import type { Clock } from '../../services/types';
import type { WriteResult } from '../outbox/requests';
import type { WorkStore } from '../workStore';
import { isAffected, type Change } from './changes';
import type { QueryDefinition } from './queries';
import { listWriteResultChanges, storeWriteResult } from './writeResults';
import {
  listPatientQueries,
  listReferenceQueries,
  type CacheContext,
} from './scope';

/** The first change refetches at once. Later ones share a refetch, at an interval that doubles while they keep coming. */
const MIN_COALESCING_INTERVAL_MS = 50;
const MAX_COALESCING_INTERVAL_MS = 2000;
const MAINTENANCE_INTERVAL_MS = 30_000;
const MAX_AGE_MS = 30 * 60_000;
const MAX_DOWNLOAD_COUNT = 3;

interface RefresherOptions extends CacheContext {
  clock: Clock;
  workStore: WorkStore;
  isReachable(): boolean;
}

/** Keeps the cache current: refetches what changed, downloads ahead of need, and prunes. */
export class Refresher {
  private pendingChanges: Change[] = [];
  private isRefetching = false;
  /** Cached queries that are known to be out of date, by their key in JSON. */
  private readonly outdatedKeys = new Set<string>();
  private currentPrefetch: Promise<void> | undefined;
  private isPrefetchRequested = false;
  private maintenanceTimer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  constructor(private readonly options: RefresherOptions) {}

  start(): void {
    this.maintenanceTimer = setInterval(
      () => this.runMaintenance(),
      MAINTENANCE_INTERVAL_MS,
    );
    void this.prefetchQueries();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.maintenanceTimer);
  }

  /** Refetches what `change` affects: now if it is on screen or cached, otherwise on its next use. */
  reportChange(change: Change): void {
    this.pendingChanges.push(change);
    void this.refetchChanges();
  }

  /** Updates the cache from the server's answer to a write, then refetches what the write affects. */
  async applyWriteResult(result: WriteResult): Promise<void> {
    const { cache } = this.options;
    const changes = listWriteResultChanges(result);
    // A response that is already on its way would overwrite `result` with older data.
    await cache.queryClient.cancelQueries({
      predicate: this.matchChanges(changes),
    });
    storeWriteResult(this.options, result);
    changes.forEach(change => this.reportChange(change));
    await cache.waitUntilWritten();
  }

  /** Recovers from missed events, without downloading every cached patient again. */
  resynchronize(): void {
    const { cache, queries } = this.options;
    cache.markAllStale();
    this.markOutdated([queries.ownDayVisits, queries.assignedPatients]);
    this.markOutdated([queries.profile, queries.staff, queries.templates]);
    void this.refetchQueries(query => query.isActive()).then(() =>
      this.prefetchQueries(),
    );
  }

  /** Stores and prunes by the cache rule, without any request. */
  updateAllowlist(): QueryDefinition[] {
    const { cache, queries, workStore } = this.options;
    if (this.isStopped) {
      return [];
    }
    const allowedQueries = [
      ...listReferenceQueries(queries),
      ...listPatientQueries(this.options, workStore.work.getValue()),
    ];
    cache.setAllowlist(allowedQueries.map(({ queryKey }) => queryKey));
    return allowedQueries;
  }

  /** Downloads every allowed query that is missing or out of date. */
  prefetchQueries(): Promise<void> {
    this.isPrefetchRequested = true;
    this.currentPrefetch ??= this.runPrefetch();
    return this.currentPrefetch;
  }

  private async runPrefetch(): Promise<void> {
    while (this.isPrefetchRequested) {
      this.isPrefetchRequested = false;
      this.updateAllowlist();
      await this.downloadQueries(listReferenceQueries(this.options.queries));
      await this.downloadQueries(this.updateAllowlist());
    }
    this.currentPrefetch = undefined;
  }

  private async downloadQueries(queries: QueryDefinition[]): Promise<void> {
    const { cache, isReachable } = this.options;
    const remainingQueries = [...queries];
    const runWorker = async (): Promise<void> => {
      while (remainingQueries.length > 0 && !this.isStopped && isReachable()) {
        const query = remainingQueries.shift()!;
        if (this.needsDownload(query)) {
          this.outdatedKeys.delete(JSON.stringify(query.queryKey));
          await cache.queryClient
            .fetchQuery({ ...query, staleTime: 0 })
            .catch(() => this.markOutdated([query]));
        }
      }
    };
    await Promise.all(Array.from({ length: MAX_DOWNLOAD_COUNT }, runWorker));
  }

  private needsDownload(query: QueryDefinition): boolean {
    const { cache, clock, queries } = this.options;
    return (
      this.outdatedKeys.has(JSON.stringify(query.queryKey)) ||
      clock.getTime() - cache.getDownloadTime(query) > MAX_AGE_MS ||
      (query === queries.ownDayVisits &&
        cache.readData(queries.ownDayVisits)?.date !== queries.getToday())
    );
  }

  private markOutdated(queries: { queryKey: QueryKey }[]): void {
    queries.forEach(({ queryKey }) =>
      this.outdatedKeys.add(JSON.stringify(queryKey)),
    );
  }

  private matchChanges(
    changes: Change[],
  ): (query: { queryKey: QueryKey }) => boolean {
    return ({ queryKey }) =>
      changes.some(change => isAffected(this.options, queryKey, change));
  }

  private async refetchChanges(): Promise<void> {
    if (this.isRefetching) {
      return;
    }
    this.isRefetching = true;
    let intervalMs = MIN_COALESCING_INTERVAL_MS;
    while (this.pendingChanges.length > 0 && !this.isStopped) {
      const isChanged = this.matchChanges(this.pendingChanges);
      this.pendingChanges = [];
      this.markOutdated(this.updateAllowlist().filter(isChanged));
      await Promise.all([
        this.refetchQueries(isChanged).then(() => {
          void this.prefetchQueries();
        }),
        new Promise<void>(resolve => setTimeout(resolve, intervalMs)),
      ]);
      intervalMs = Math.min(intervalMs * 2, MAX_COALESCING_INTERVAL_MS);
    }
    this.isRefetching = false;
  }

  /** Invalidates the matching queries, and refetches those on screen. */
  private async refetchQueries(
    predicate: (query: Query) => boolean,
  ): Promise<void> {
    const { queryClient } = this.options.cache;
    // A response that is already on its way may predate the change.
    await queryClient.cancelQueries({ predicate });
    queryClient
      .getQueryCache()
      .findAll({ predicate, type: 'active' })
      .forEach(({ queryKey }) =>
        this.outdatedKeys.delete(JSON.stringify(queryKey)),
      );
    await queryClient.invalidateQueries({ predicate });
  }

  private runMaintenance(): void {
    if (this.options.isReachable()) {
      void this.options.cache.queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => isTransientError(state.error),
      });
      void this.prefetchQueries();
    }
  }
}
