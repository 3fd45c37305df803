import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getData } from '../api/responses';
import type { Patient, PatientInput } from '../api/schema.generated';
import { matchesPatient } from '../domain/search';
import { isBlank } from '../domain/text';
import { findCachedPatient, listCachedPatients } from '../sync/cache/scope';
import {
  addPaging,
  useCachedQuery,
  useFallback,
  useIdempotentWrite,
  type PagedResource,
  type Resource,
} from './resource';
import { useAccount } from './session';

const PAGE_SIZE = 50;

interface PatientSearch {
  query: string;
  assignedOnly: boolean;
}

interface PatientSearchResult extends PagedResource<Patient> {
  /** The number of patients under the filter; known only while `query` is blank. */
  totalCount: number | undefined;
}

/**
 * Assigned patients are searched on the phone, and all patients on the server. Until the server
 * answers, and offline, the result holds the cached matches and `isPartial` is true.
 */
export function usePatientSearch({
  query,
  assignedOnly,
}: PatientSearch): PatientSearchResult {
  const account = useAccount();
  const q = isBlank(query) ? undefined : query;
  const assigned = useCachedQuery(account.queries.assignedPatients);
  const search = useInfiniteQuery({
    queryKey: ['patient', 'search', { q, assignedOnly }],
    queryFn: ({ pageParam: cursor }) =>
      getData(
        account.api.GET('/patients', {
          params: { query: { q, cursor, limit: PAGE_SIZE } },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: !assignedOnly,
  });
  const data = useMemo(
    () =>
      assignedOnly
        ? assigned.data?.filter(patient => matchesPatient(patient, query))
        : search.data?.pages.flatMap(page => page.items),
    [assignedOnly, assigned.data, query, search.data],
  );
  const searchCache = useCallback(() => {
    const work = account.workStore.work.getValue();
    const cached = listCachedPatients(account, work);
    return (
      cached && {
        ...cached,
        data: cached.data.filter(patient => matchesPatient(patient, query)),
      }
    );
  }, [account, query]);
  const { error, dataUpdatedAt, refetch } = assignedOnly ? assigned : search;
  const resource = useFallback(
    { data, error, dataUpdatedAt, refetch, isPartial: false },
    searchCache,
  );
  const totalCount = assignedOnly
    ? assigned.data?.length
    : search.data?.pages[0]?.totalCount;
  return { ...addPaging(resource, search), totalCount };
}

/** Without `patientId`, requests nothing and has no data. */
export function usePatient(patientId: string | undefined): Resource<Patient> {
  const account = useAccount();
  const id = patientId ?? '';
  const resource = useFallback(
    useCachedQuery(account.queries.getPatientQuery(id), id !== ''),
    useCallback(() => findCachedPatient(account, id), [account, id]),
  );
  return { ...resource, isPartial: false };
}

/** Online only. Updates the patient when the input has `id` and `version`, and otherwise creates one. */
export function useSavePatient(): UseMutationResult<
  Patient,
  Error,
  PatientInput
> {
  const { api, cache, queries, refresher } = useAccount();
  const sendWrite = useIdempotentWrite();
  return useMutation({
    mutationFn: body =>
      sendWrite(body, header =>
        getData(
          body.id && body.version
            ? api.PUT('/patients/{id}', {
                params: { header, path: { id: body.id } },
                body,
              })
            : api.POST('/patients', { params: { header }, body }),
        ),
      ),
    onSuccess(patient) {
      const { queryKey } = queries.getPatientQuery(patient.id);
      cache.queryClient.setQueryData(queryKey, patient);
      refresher.reportChange({ type: 'patient', id: patient.id });
    },
  });
}
