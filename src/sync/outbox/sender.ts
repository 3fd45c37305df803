import { StorageError } from '../../api/errors';
import type { Clock } from '../../services/types';
import { Observable } from '../observable';
import type { WorkStore } from '../workStore';
import { getResourceId, type OutboxItem } from './item';
import { listUnblockedItems } from './ordering';
import { getWriteResultVersion, type WriteResult } from './requests';
import { applyFailure, getRetryDelayMs } from './retryPolicy';

const MAX_REQUEST_COUNT = 6;
/** Parallel uploads would share a weak uplink and time out together. */
const MAX_UPLOAD_COUNT = 1;

export interface SenderOptions {
  clock: Clock;
  workStore: WorkStore;
  sendItem(item: OutboxItem): Promise<WriteResult>;
  /** Runs before the item is removed, so that no screen sees the write vanish. */
  storeWriteResult(result: WriteResult): Promise<void>;
  checkReachability(): Promise<boolean>;
  onStorageError(error: StorageError): void;
}

/** Sends the outbox's items and schedules their retries. */
export class Sender {
  /** Epoch milliseconds of the next attempt, by the id of each item that is backing off. */
  readonly retryTimes = new Observable<Record<string, number>>({});
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly inFlightItems = new Map<string, OutboxItem>();
  /** Items that were in flight at `retryNow`, possibly on a network that is gone. They skip one back-off. */
  private readonly expeditedIds = new Set<string>();
  private isRunning = false;

  constructor(private readonly options: SenderOptions) {
    options.workStore.work.subscribe(() => this.sendDueItems());
  }

  start(): void {
    this.isRunning = true;
    this.sendDueItems();
  }

  stop(): void {
    this.isRunning = false;
    this.retryNow();
  }

  /** Ends every back-off. */
  retryNow(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
    this.inFlightItems.forEach(({ id }) => this.expeditedIds.add(id));
    this.retryTimes.setValue({});
    this.sendDueItems();
  }

  private sendDueItems(): void {
    if (!this.isRunning) {
      return;
    }
    const { items } = this.options.workStore.work.getValue();
    for (const item of listUnblockedItems(items)) {
      if (this.isDue(item) && this.hasCapacityFor(item)) {
        void this.runAttempt(item);
      }
    }
  }

  private isDue(item: OutboxItem): boolean {
    return (
      !item.needsAttention &&
      !this.retryTimers.has(item.id) &&
      !this.inFlightItems.has(getResourceId(item))
    );
  }

  private hasCapacityFor(item: OutboxItem): boolean {
    const uploads = [...this.inFlightItems.values()].filter(
      ({ kind }) => kind === 'uploadPhoto',
    );
    return (
      this.inFlightItems.size < MAX_REQUEST_COUNT &&
      (item.kind !== 'uploadPhoto' || uploads.length < MAX_UPLOAD_COUNT)
    );
  }

  private async runAttempt(item: OutboxItem): Promise<void> {
    this.inFlightItems.set(getResourceId(item), item);
    try {
      await this.options.sendItem(item).then(
        result => this.completeItem(item, result),
        error => this.failItem(item, error),
      );
    } catch (cause) {
      // The item is still queued, and its idempotency key makes another attempt harmless.
      this.options.onStorageError(
        new StorageError(`store outcome of item id=${item.id}`, cause),
      );
      this.scheduleRetry(item);
    }
    this.inFlightItems.delete(getResourceId(item));
    this.expeditedIds.delete(item.id);
    this.sendDueItems();
  }

  private async completeItem(
    item: OutboxItem,
    result: WriteResult,
  ): Promise<void> {
    if (this.isRunning) {
      await this.options.storeWriteResult(result);
      await this.options.workStore.completeItem(
        item,
        getWriteResultVersion(result),
      );
    }
  }

  private async failItem(item: OutboxItem, error: unknown): Promise<void> {
    const countsAsUploadFailure =
      item.kind === 'uploadPhoto' && (await this.options.checkReachability());
    if (!this.isRunning) {
      return;
    }
    const failedItem = applyFailure(item, error, countsAsUploadFailure);
    if (!failedItem.needsAttention && !this.expeditedIds.has(item.id)) {
      this.scheduleRetry(item);
    }
    await this.options.workStore.updateItems(items =>
      items.map(other => (other.id === item.id ? failedItem : other)),
    );
  }

  /** `item` is as it was before the attempt that failed. */
  private scheduleRetry({ id, attempts }: OutboxItem): void {
    if (!this.isRunning || this.retryTimers.has(id)) {
      return;
    }
    const delayMs = getRetryDelayMs(attempts + 1);
    const timer = setTimeout(() => {
      const retryTimes = { ...this.retryTimes.getValue() };
      delete retryTimes[id];
      this.retryTimes.setValue(retryTimes);
      this.retryTimers.delete(id);
      this.sendDueItems();
    }, delayMs);
    this.retryTimers.set(id, timer);
    this.retryTimes.setValue({
      ...this.retryTimes.getValue(),
      [id]: this.options.clock.getTime() + delayMs,
    });
  }
}
