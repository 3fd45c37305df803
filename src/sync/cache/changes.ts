import type { QueryKey } from '@tanstack/react-query';
import type { ResourceKey, ResourceType } from './queries';
import type { CacheContext } from './scope';

/** A live event, or this phone's own write. */
export interface Change {
  type: ResourceType;
  id?: string;
  patientId?: string;
}

/** Other resource types that show part of a changed one, such as a visit's status or patient name. */
const DEPENDENT_TYPES: Record<ResourceType, ResourceType[]> = {
  agency: ['staff'],
  staff: [],
  patient: ['visit'],
  visit: ['patient', 'record'],
  record: ['visit', 'patient'],
  template: [],
};

/** Returns the patients in one of the two lists that every phone keeps current; undefined for other queries. */
function listShownPatientIds(
  { cache, queries }: CacheContext,
  name: string,
): string[] | undefined {
  switch (name) {
    case queries.assignedPatients.queryKey[1]:
      return cache.readData(queries.assignedPatients)?.map(({ id }) => id);
    case queries.ownDayVisits.queryKey[1]:
      return cache
        .readData(queries.ownDayVisits)
        ?.visits.map(({ patientId }) => patientId);
    default:
      return undefined;
  }
}

/** Returns whether `change` can alter the result of the query of `queryKey`. */
export function isAffected(
  context: CacheContext,
  queryKey: QueryKey,
  change: Change,
): boolean {
  const [type, name, parameters] = queryKey as ResourceKey;
  const patientId = change.type === 'patient' ? change.id : change.patientId;
  if (type !== change.type && !DEPENDENT_TYPES[change.type].includes(type)) {
    return false;
  }
  if (!patientId) {
    return true;
  }
  if (parameters?.patientId) {
    return parameters.patientId === patientId;
  }
  return (
    type === change.type ||
    (listShownPatientIds(context, name)?.includes(patientId) ?? true)
  );
}
