import type { Visit } from '../../api/schema.generated';
import { toEpochMs } from '../calendar';
import { getVisitEnd, isVisitOpen } from './visit';

export function hasVisitEnded(visit: Visit, nowMs: number): boolean {
  return toEpochMs(getVisitEnd(visit)) <= nowMs;
}

/**
 * Returns the first open visit that has not ended or, when all have, the first that still needs its
 * record. `visits` is ordered by start.
 */
export function findNextVisit(
  visits: Visit[],
  nowMs: number,
): Visit | undefined {
  const openVisits = visits.filter(isVisitOpen);
  return (
    openVisits.find(visit => !hasVisitEnded(visit, nowMs)) ?? openVisits[0]
  );
}
