import { useEffect, useState } from 'react';
import type { Patient } from '../../../api/schema.generated';
import { usePatientSearch } from '../../../queries/patients';
import type { PagedResource } from '../../../queries/resource';

/** How long a pending request shows the previous results before the cached matches replace them. */
const PREVIOUS_RESULTS_TIMEOUT_MS = 600;

/** Keeps the previous results while the server answers a new query, so that typing does not flash the list. */
export function useSearchWithPreviousResults(
  query: string,
  assignedOnly: boolean,
): PagedResource<Patient> {
  const search = usePatientSearch({ query, assignedOnly });
  const isSearching = !search.error && (!search.data || search.isPartial);
  const [previousResults, setPreviousResults] = useState<Patient[]>();

  useEffect(() => {
    if (!isSearching) {
      setPreviousResults(search.data);
      return undefined;
    }
    const timer = setTimeout(
      () => setPreviousResults(undefined),
      PREVIOUS_RESULTS_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isSearching, search.data]);

  if (!isSearching) {
    return search;
  }
  // An empty cache says nothing about the server's answer, so it counts as loading.
  const cachedMatches = search.data?.length ? search.data : undefined;
  return { ...search, data: previousResults ?? cachedMatches };
}
