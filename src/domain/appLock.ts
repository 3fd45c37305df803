import { MINUTE_MS } from './calendar';

export const LOCK_TIMEOUT_MINUTES = 15;

/** A negative `elapsedMs` means that the clock was set back, and NaN that the duration is unknown. Both lock. */
export function requiresUnlock(elapsedMs: number): boolean {
  return !(elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MINUTES * MINUTE_MS);
}
