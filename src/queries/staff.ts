import { useCallback } from 'react';
import type { Staff } from '../api/schema.generated';
import { useCachedQuery, type Resource } from './resource';
import { useAccount } from './session';

/** Includes inactive staff. */
export function useStaffList(): Resource<Staff[]> {
  return useCachedQuery(useAccount().queries.staff);
}

/** Returns a lookup of display names, which gives '' for an id that is not downloaded. */
export function useStaffName(): (staffId: string) => string {
  const { data } = useStaffList();
  return useCallback(
    staffId => data?.find(({ id }) => id === staffId)?.displayName ?? '',
    [data],
  );
}
