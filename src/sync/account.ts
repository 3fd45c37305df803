import { createApiClient, type ApiClient } from '../api/client';
import {
  isSessionRejection,
  UnreachableError,
  type ApiError,
  type StorageError,
} from '../api/errors';
import type { Event as LiveEvent, Profile } from '../api/schema.generated';
import type { Services, Unsubscribe } from '../services/types';
import { Cache, readStoredCache } from './cache/cache';
import { CachedQueries } from './cache/queries';
import { Refresher } from './cache/refresher';
import { Connectivity } from './connectivity';
import { createPendingRecord } from './drafts/pendingRecord';
import { RecordWriter } from './drafts/recordWriter';
import { LiveEvents } from './liveEvents';
import { Observable } from './observable';
import { sendItem } from './outbox/requests';
import { Sender } from './outbox/sender';
import { PhotoStore } from './photoStore';
import {
  openEncryptedStorage,
  type EncryptedStorage,
  type LazyValue,
} from './storage/encryptedStorage';
import { VisitWriter } from './visitWriter';
import { loadWorkStore, type WorkStore } from './workStore';

interface AccountOptions {
  services: Services;
  staffId: string;
  token: string;
  /** Called when the server no longer accepts `token`. */
  onRejected(error: ApiError): void;
}

/** One signed-in staff member's data: wires the cache, the outbox and live events together. */
export class Account {
  readonly api: ApiClient;
  readonly cache: Cache;
  readonly queries: CachedQueries;
  readonly connectivity: Connectivity;
  readonly refresher: Refresher;
  readonly sender: Sender;
  readonly photoStore: PhotoStore;
  readonly recordWriter: RecordWriter;
  readonly visitWriter: VisitWriter;
  /** The last failure of a storage write that no caller was waiting for. */
  readonly storageError = new Observable<StorageError | undefined>(undefined);
  private readonly liveEvents: LiveEvents;
  private subscriptions: Unsubscribe[] = [];
  private lastProfile: Profile | undefined;

  constructor(
    private readonly options: AccountOptions,
    readonly workStore: WorkStore,
    storage: EncryptedStorage,
    storedValues: Map<string, LazyValue>,
  ) {
    const { services, staffId, token } = options;
    const { apiBaseUrl, clock } = services;
    const onStorageError = (error: StorageError): void =>
      this.storageError.setValue(error);

    this.api = createApiClient({
      baseUrl: apiBaseUrl,
      token,
      onSettled: error => this.observeResponse(error),
    });
    this.connectivity = new Connectivity(apiBaseUrl);
    this.cache = new Cache({ clock, storage, storedValues, onStorageError });
    this.queries = new CachedQueries(this.api, clock, staffId);
    this.photoStore = new PhotoStore(services, staffId);
    this.refresher = new Refresher({
      cache: this.cache,
      queries: this.queries,
      clock,
      workStore,
      isReachable: this.connectivity.isReachable.getValue,
    });
    this.sender = new Sender({
      clock,
      workStore,
      sendItem: item => sendItem(this.api, this.photoStore, item),
      storeWriteResult: result => this.refresher.applyWriteResult(result),
      checkReachability: () => this.connectivity.checkReachability(),
      onStorageError,
    });
    this.recordWriter = new RecordWriter({
      staffId,
      clock,
      workStore,
      predictRecord: (draft, status) =>
        createPendingRecord(draft, status, {
          cache: this.cache,
          queries: this.queries,
          profile: this.getProfile(),
          timeMs: clock.getTime(),
        }),
    });
    this.visitWriter = new VisitWriter({
      clock,
      workStore,
      getProfile: this.getProfile,
    });
    this.liveEvents = new LiveEvents({
      apiBaseUrl,
      token,
      onEvent: event => this.handleEvent(event),
      // The answer to a request says whether the session expired or the account was deactivated.
      onTokenRefused: () => this.refresher.reportChange({ type: 'staff' }),
      onDisconnect: () => this.connectivity.checkReachability(),
    });
  }

  /** Keeps its last value after the cache is cleared, while the screens unmount. */
  readonly getProfile = (): Profile => {
    this.lastProfile =
      this.cache.readData(this.queries.profile) ?? this.lastProfile;
    if (!this.lastProfile) {
      throw new Error(`profile not loaded: staffId=${this.options.staffId}`);
    }
    return this.lastProfile;
  };

  start(): void {
    const { network, lifecycle } = this.options.services;
    this.subscriptions = [
      this.photoStore.watchWork(this.workStore, error =>
        this.storageError.setValue(error),
      ),
      this.workStore.work.subscribe(() => this.refresher.updateAllowlist()),
      this.connectivity.isReachable.subscribe(isReachable => {
        if (isReachable) {
          this.resume();
        }
      }),
      network.subscribe(isConnected => {
        void this.connectivity.restartCheck();
        if (isConnected) {
          this.sender.retryNow();
        }
      }),
      this.watchLifecycle(lifecycle),
    ];
    void this.connectivity.checkReachability();
    this.sender.start();
    this.refresher.start();
    this.liveEvents.connect();
  }

  /** Ends all background work. Drafts can still be autosaved. */
  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.connectivity.stop();
    this.sender.stop();
    this.refresher.stop();
    this.liveEvents.disconnect();
  }

  private resume(): void {
    this.sender.retryNow();
    this.liveEvents.connect();
    this.refresher.resynchronize();
  }

  private watchLifecycle(lifecycle: Services['lifecycle']): Unsubscribe {
    let isInBackground = false;
    return lifecycle.subscribe(state => {
      if (state === 'background') {
        isInBackground = true;
        this.liveEvents.disconnect();
      } else if (state === 'active' && isInBackground) {
        isInBackground = false;
        void this.connectivity.restartCheck();
        this.resume();
      }
    });
  }

  private handleEvent({ type, id, patientId }: LiveEvent): void {
    if (type === 'ready' || type === 'resync') {
      this.refresher.resynchronize();
    } else if (type !== 'ping') {
      this.refresher.reportChange({ type, id, patientId });
    }
  }

  private observeResponse(error: Error | undefined): void {
    if (isSessionRejection(error)) {
      this.options.onRejected(error);
      return;
    }
    const hasResponse = !(error instanceof UnreachableError);
    if (hasResponse !== this.connectivity.isReachable.getValue()) {
      void this.connectivity.checkReachability();
    }
  }
}

/** Loads the staff member's stored data. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const storage = await openEncryptedStorage(options.services, options.staffId);
  const workStore = await loadWorkStore(storage);
  const storedValues = await readStoredCache(storage);
  const account = new Account(options, workStore, storage, storedValues);
  account.refresher.updateAllowlist();
  return account;
}
