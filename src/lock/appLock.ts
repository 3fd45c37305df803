import { requiresUnlock } from '../domain/appLock';
import type { LifecycleState, Services, Unsubscribe } from '../services/types';
import { Observable } from '../sync/observable';

/** React Native provides this global but no type for it. */
declare const performance: { now(): number };

export type LockServices = Pick<
  Services,
  'clock' | 'storage' | 'deviceLock' | 'lifecycle'
>;

/** Epoch milliseconds of the last unlocked use. It is absent while locked, so that no clock change unlocks a restarted app. */
const LAST_USE_KEY = 'lastUnlockedUse';

/** A failed write leaves an older time or none, which only locks sooner. */
function saveLastUse({ storage, clock }: LockServices): Promise<void> {
  return storage
    .setItem(LAST_USE_KEY, String(clock.getTime()))
    .catch(() => undefined);
}

/**
 * Starts the app unlocked for a user who has just proved their identity with a mailed code.
 * A failed enrollment makes `unlock` unavailable, which falls back to signing in.
 */
export async function enrollAppLock(services: LockServices): Promise<void> {
  await services.deviceLock.enroll().catch(() => undefined);
  await saveLastUse(services);
}

export interface AppLockState {
  /** `unavailable` is locked, with signing in as the only way out. */
  status: 'loading' | 'unlocked' | 'locked' | 'unavailable';
  isActive: boolean;
}

/** Locks the app after it was away for too long, whether or not its process survived. */
export class AppLock {
  readonly state = new Observable<AppLockState>({
    status: 'loading',
    isActive: true,
  });
  private lastUse?: { wallTimeMs: number; monotonicTimeMs: number };
  private isPrompting = false;

  constructor(
    private readonly services: LockServices,
    private readonly getPromptTitle: () => string,
  ) {}

  start(): Unsubscribe {
    void this.restoreStatus();
    return this.services.lifecycle.subscribe(lifecycleState =>
      this.handleLifecycle(lifecycleState),
    );
  }

  /** Prompts for the phone's biometrics or passcode. */
  async unlock(): Promise<void> {
    if (this.isPrompting) {
      return;
    }
    this.isPrompting = true;
    const result = await this.services.deviceLock
      .unlock(this.getPromptTitle())
      .catch(() => 'refused' as const);
    this.isPrompting = false;
    if (result === 'unlocked') {
      this.markUnlocked();
    } else {
      this.setState({ status: result === 'refused' ? 'locked' : result });
    }
  }

  private async restoreStatus(): Promise<void> {
    const { storage, clock } = this.services;
    const lastUse = await storage.getItem(LAST_USE_KEY).catch(() => null);
    if (requiresUnlock(clock.getTime() - Number(lastUse ?? NaN))) {
      this.lock();
    } else {
      this.markUnlocked();
    }
  }

  private handleLifecycle(lifecycleState: LifecycleState): void {
    const isActive = lifecycleState === 'active';
    const previous = this.state.getValue();
    if (isActive === previous.isActive) {
      return;
    }
    if (previous.status === 'unlocked') {
      if (isActive && this.hasTimedOut()) {
        this.lock();
      } else {
        this.recordUse();
      }
    }
    this.setState({ isActive });
  }

  /** The wall clock can be set back, and Android's monotonic clock stops in deep sleep, so either one locks. */
  private hasTimedOut(): boolean {
    const { wallTimeMs = NaN, monotonicTimeMs = NaN } = this.lastUse ?? {};
    return (
      requiresUnlock(this.services.clock.getTime() - wallTimeMs) ||
      requiresUnlock(performance.now() - monotonicTimeMs)
    );
  }

  private recordUse(): void {
    this.lastUse = {
      wallTimeMs: this.services.clock.getTime(),
      monotonicTimeMs: performance.now(),
    };
    void saveLastUse(this.services);
  }

  private markUnlocked(): void {
    this.recordUse();
    this.setState({ status: 'unlocked' });
  }

  private lock(): void {
    this.setState({ status: 'locked' });
    // A failed removal leaves a time that has already expired.
    this.services.storage.removeMany([LAST_USE_KEY]).catch(() => undefined);
    void this.unlock();
  }

  private setState(change: Partial<AppLockState>): void {
    this.state.setValue({ ...this.state.getValue(), ...change });
  }
}
