import type { Staff, Visit } from '../../api/schema.generated';

/** Returns `ownId`, then the active staff, then anyone else who still has one of `visits`. */
export function listScheduledStaffIds(
  ownId: string,
  staff: Pick<Staff, 'id' | 'active'>[],
  visits: Visit[],
): string[] {
  return [
    ...new Set([
      ownId,
      ...staff.filter(({ active }) => active).map(({ id }) => id),
      ...visits.map(({ staffId }) => staffId),
    ]),
  ];
}
