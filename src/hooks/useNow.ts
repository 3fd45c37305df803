import { useCallback, useSyncExternalStore } from 'react';
import { getTokyoDate, MINUTE_MS } from '../domain/calendar';
import { useServices } from '../services/ServicesContext';

const POLL_INTERVAL_MS = 1000;

/** Re-renders only when the result of `select` changes. */
export function useClockValue<Value>(select: (timeMs: number) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => select(clock.getTime()));
}

/** Returns epoch milliseconds, rounded down to the minute. */
export function useNow(): number {
  return useClockValue(timeMs => timeMs - (timeMs % MINUTE_MS));
}

/** Returns today's date in Tokyo. */
export function useToday(): string {
  return useClockValue(getTokyoDate);
}
