import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { StorageError } from '../../api/errors';
import type { Clock } from '../../services/types';
import { Observable } from '../observable';
import type { EncryptedStorage, LazyValue } from '../storage/encryptedStorage';
import { TaskQueue } from '../taskQueue';
import { createQueryClient } from './queryClient';

const CACHE_PREFIX = 'cache/';
/** Live events keep data current; this only bounds the harm of a lost one. */
const STALE_TIME_MS = 60_000;

export interface Snapshot<Data> {
  data: Data;
  updatedAt: number;
}

/** A `QueryDefinition`, of which the cache needs only the key and the type of the data. */
interface Keyed<Data> {
  queryKey: QueryKey;
  queryFn?(): Promise<Data>;
}

interface CacheOptions {
  clock: Clock;
  storage: EncryptedStorage;
  storedValues: Map<string, LazyValue>;
  onStorageError(error: StorageError): void;
}

const getName = (queryKey: QueryKey): string =>
  CACHE_PREFIX + hashKey(queryKey);

export function readStoredCache(
  storage: EncryptedStorage,
): Promise<Map<string, LazyValue>> {
  return storage.readValues(CACHE_PREFIX);
}

/** An account's query client, and the copy on disk of the queries in its allowlist. */
export class Cache {
  readonly queryClient: QueryClient;
  /** Increases whenever any query's data changes. */
  readonly revision = new Observable(0);
  /** What is on disk. A value is decrypted when it is first read. */
  private readonly snapshots: Map<string, LazyValue>;
  private readonly queue = new TaskQueue();
  private readonly unwrittenNames = new Set<string>();
  /** Survives the garbage collection of a query that no screen uses. */
  private readonly downloadTimes = new Map<string, number>();
  private allowedNames: Set<string>;
  private staleBeforeMs: number;

  constructor(private readonly options: CacheOptions) {
    this.snapshots = options.storedValues;
    this.allowedNames = new Set(this.snapshots.keys());
    this.staleBeforeMs = options.clock.getTime();
    this.queryClient = createQueryClient({
      staleTime: ({ state }) =>
        state.dataUpdatedAt < this.staleBeforeMs ? 0 : STALE_TIME_MS,
    });
    this.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.persistQuery(event.query);
        this.revision.setValue(this.revision.getValue() + 1);
      }
    });
  }

  /** Returns the data in memory, else on disk; undefined when it was never downloaded. */
  readSnapshot<Data>({ queryKey }: Keyed<Data>): Snapshot<Data> | undefined {
    const state = this.queryClient.getQueryState<Data>(queryKey);
    if (state?.data !== undefined) {
      return { data: state.data, updatedAt: state.dataUpdatedAt };
    }
    return this.decryptSnapshot(getName(queryKey)) as
      Snapshot<Data> | undefined;
  }

  readData<Data>(query: Keyed<Data>): Data | undefined {
    return this.readSnapshot(query)?.data;
  }

  /** Changes downloaded data and keeps its age. Does nothing to data that was never downloaded. */
  updateData<Data>(query: Keyed<Data>, update: (data: Data) => Data): void {
    const snapshot = this.readSnapshot(query);
    if (snapshot) {
      this.queryClient.setQueryData(query.queryKey, update(snapshot.data), {
        updatedAt: snapshot.updatedAt,
      });
    }
  }

  /** Returns when the query was last downloaded in this run; 0 if it was not. */
  getDownloadTime({ queryKey }: Keyed<unknown>): number {
    return (
      this.queryClient.getQueryState(queryKey)?.dataUpdatedAt ??
      this.downloadTimes.get(getName(queryKey)) ??
      0
    );
  }

  /** Makes every query refetch when a screen next uses it. */
  markAllStale(): void {
    this.staleBeforeMs = this.options.clock.getTime();
  }

  /** Makes the queries of `queryKeys` the only ones on disk. */
  setAllowlist(queryKeys: QueryKey[]): void {
    this.allowedNames = new Set(queryKeys.map(getName));
    for (const name of [...this.snapshots.keys()]) {
      if (!this.allowedNames.has(name)) {
        this.snapshots.delete(name);
        this.downloadTimes.delete(name);
        this.scheduleWrite(name);
      }
    }
    this.queryClient
      .getQueryCache()
      .getAll()
      .filter(query => !this.snapshots.has(getName(query.queryKey)))
      .forEach(query => this.persistQuery(query));
  }

  waitUntilWritten(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  /** Empties memory and disk. Nothing is written afterwards. */
  async clear(): Promise<void> {
    this.setAllowlist([]);
    this.queryClient.clear();
    await this.waitUntilWritten();
  }

  private persistQuery({ queryKey, state }: Query): void {
    const name = getName(queryKey);
    if (this.allowedNames.has(name) && state.data !== undefined) {
      const snapshot = { data: state.data, updatedAt: state.dataUpdatedAt };
      this.snapshots.set(name, () => snapshot);
      this.downloadTimes.set(name, state.dataUpdatedAt);
      this.scheduleWrite(name);
    }
  }

  /** Brings the disk in line with `snapshots`. Changes to one name in quick succession share a write. */
  private scheduleWrite(name: string): void {
    if (this.unwrittenNames.has(name)) {
      return;
    }
    const { storage, onStorageError } = this.options;
    this.unwrittenNames.add(name);
    this.queue
      .runTask(() => {
        this.unwrittenNames.delete(name);
        const snapshot = this.decryptSnapshot(name);
        return snapshot
          ? storage.writeValue(name, snapshot)
          : storage.removeValues([name]);
      })
      .catch(onStorageError);
  }

  private decryptSnapshot(name: string): unknown {
    try {
      const snapshot = this.snapshots.get(name)?.();
      if (snapshot) {
        this.snapshots.set(name, () => snapshot);
      }
      return snapshot;
    } catch {
      // The server has the original, so a damaged copy counts as never downloaded.
      this.snapshots.delete(name);
      this.scheduleWrite(name);
      return undefined;
    }
  }
}
