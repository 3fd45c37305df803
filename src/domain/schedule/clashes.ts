import type { Visit } from '../../api/schema.generated';
import { MINUTE_MS, toEpochMs } from '../calendar';
import type { VisitSlot } from './visit';

/** A slot to check. `id` is set when it is the new position of an existing visit. */
export type ProposedSlot = VisitSlot & { id?: string };

export interface Clash {
  slot: ProposedSlot;
  /** The existing visit that `slot` overlaps. */
  visit: Visit;
  overlapMin: number;
}

/** Returns 0 or less for slots that do not overlap. */
function countOverlapMinutes(first: VisitSlot, second: VisitSlot): number {
  const offsetMin =
    (toEpochMs(second.start) - toEpochMs(first.start)) / MINUTE_MS;
  return Math.ceil(
    Math.min(first.durationMin, offsetMin + second.durationMin) -
      Math.max(0, offsetMin),
  );
}

/**
 * Returns each overlap of one of `slots` with a visit of the same staff member.
 * Cancelled visits and the visits that `slots` replace are ignored.
 */
export function findClashes(slots: ProposedSlot[], visits: Visit[]): Clash[] {
  const replacedIds = new Set(slots.map(slot => slot.id));
  const otherVisits = visits.filter(
    visit => visit.status !== 'cancelled' && !replacedIds.has(visit.id),
  );
  return slots.flatMap(slot =>
    otherVisits
      .filter(visit => visit.staffId === slot.staffId)
      .map(visit => ({
        slot,
        visit,
        overlapMin: countOverlapMinutes(slot, visit),
      }))
      .filter(clash => clash.overlapMin > 0),
  );
}

/** Returns the ids of the `visits` that clash with another of them. */
export function findClashingIds(visits: Visit[]): Set<string> {
  return new Set(
    visits
      .filter(
        visit =>
          visit.status !== 'cancelled' &&
          findClashes([visit], visits).length > 0,
      )
      .map(visit => visit.id),
  );
}
