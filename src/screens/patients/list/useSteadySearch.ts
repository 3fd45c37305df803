import { useEffect, useState } from 'react';
import type { Patient } from '../../../api/schema.generated';
import { usePatientSearch } from '../../../queries/patients';
import type { PagedResource } from '../../../queries/resource';

/** How long the previous results stand in for a slow answer, before the cached matches do. */
const HOLD_DURATION_MS = 600;

/** Keeps the previous results while the server answers a new query, so that typing does not flash the list. */
export function useSteadySearch(
  query: string,
  assignedOnly: boolean,
): PagedResource<Patient> {
  const search = usePatientSearch({ query, assignedOnly });
  const isSearching = !search.error && (!search.data || search.isPartial);
  const [heldPatients, setHeldPatients] = useState<Patient[]>();

  useEffect(() => {
    if (!isSearching) {
      setHeldPatients(search.data);
      return undefined;
    }
    const timer = setTimeout(
      () => setHeldPatients(undefined),
      HOLD_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isSearching, search.data]);

  if (!isSearching) {
    return search;
  }
  // An empty cache says nothing about the server's answer, so it counts as loading.
  const cachedMatches = search.data?.length ? search.data : undefined;
  return { ...search, data: heldPatients ?? cachedMatches };
}
