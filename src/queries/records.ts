import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getData } from '../api/responses';
import type { VisitRecord } from '../api/schema.generated';
import type { QueryDefinition } from '../sync/cache/queries';
import { isCreation } from '../sync/outbox/ordering';
import { getResourceId } from '../sync/outbox/item';
import { overlayRecords } from '../sync/outbox/overlay';
import { useOutboxItems } from './outbox';
import {
  addPaging,
  useCachedQuery,
  useFallback,
  type PagedResource,
  type Resource,
} from './resource';
import { useAccount } from './session';

const PAGE_SIZE = 30;
const NO_RECORDS: VisitRecord[] = [];

/** Lays pending writes over `resource`, and keeps the records whose `field` is `value`. */
function useMatchingRecords(
  resource: Resource<VisitRecord[]>,
  field: 'id' | 'visitId' | 'patientId',
  value: string,
): Resource<VisitRecord[]> {
  const items = useOutboxItems();
  const data = useMemo(() => {
    const records = overlayRecords(resource.data ?? [], items).filter(
      record => record[field] === value,
    );
    return resource.data || records.length > 0 ? records : undefined;
  }, [resource.data, items, field, value]);
  return { ...resource, data, isPartial: resource.isPartial || !resource.data };
}

/** Fills `resource` from the patient's cached 90 days until the server answers. */
function useRecentFallback(
  resource: Resource<VisitRecord[]>,
  patientId: string,
): Resource<VisitRecord[]> {
  const { cache, queries } = useAccount();
  return useFallback(
    resource,
    useCallback(
      () => cache.readSnapshot(queries.getRecentRecordsQuery(patientId)),
      [cache, queries, patientId],
    ),
  );
}

/** Runs `query`, unless the server does not have `resourceId` yet. */
function useStoredRecords(
  query: QueryDefinition<VisitRecord[]>,
  patientId: string,
  resourceId: string,
): Resource<VisitRecord[]> {
  const isUnsaved = useOutboxItems().some(
    item => isCreation(item) && getResourceId(item) === resourceId,
  );
  const resource = useRecentFallback(
    useCachedQuery(query, !isUnsaved),
    patientId,
  );
  return isUnsaved && !resource.data
    ? { ...resource, data: NO_RECORDS }
    : resource;
}

/** Returns the last 90 days, newest first, with drafts and voided records. Cached for offline use. */
export function useRecentRecords(patientId: string): Resource<VisitRecord[]> {
  const query = useAccount().queries.getRecentRecordsQuery(patientId);
  return useMatchingRecords(useCachedQuery(query), 'patientId', patientId);
}

/** Returns all records, newest first. Offline, the cached 90 days stand in, with `isPartial`. */
export function usePatientRecords(
  patientId: string,
): PagedResource<VisitRecord> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['record', 'pages', { patientId }],
    queryFn: ({ pageParam: cursor }) =>
      getData(
        api.GET('/patients/{id}/records', {
          params: {
            path: { id: patientId },
            query: { cursor, limit: PAGE_SIZE },
          },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const data = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );
  const { error, dataUpdatedAt, refetch } = query;
  const stored = useRecentFallback(
    { data, error, dataUpdatedAt, refetch, isPartial: false },
    patientId,
  );
  return addPaging(useMatchingRecords(stored, 'patientId', patientId), query);
}

export function useRecord(
  patientId: string,
  recordId: string,
): Resource<VisitRecord> {
  const { api } = useAccount();
  const params = { path: { id: recordId } };
  const stored = useStoredRecords(
    {
      queryKey: ['record', 'list', { patientId, recordId }],
      queryFn: async () => [
        await getData(api.GET('/records/{id}', { params })),
      ],
    },
    patientId,
    recordId,
  );
  const records = useMatchingRecords(stored, 'id', recordId);
  return { ...records, data: records.data?.[0], isPartial: false };
}

/** Returns a visit's records, at most one per author. */
export function useVisitRecords(
  patientId: string,
  visitId: string,
): Resource<VisitRecord[]> {
  const { api } = useAccount();
  const params = { path: { id: visitId } };
  const stored = useStoredRecords(
    {
      queryKey: ['record', 'list', { patientId, visitId }],
      queryFn: async () =>
        (await getData(api.GET('/visits/{id}/records', { params }))).items,
    },
    patientId,
    visitId,
  );
  return useMatchingRecords(stored, 'visitId', visitId);
}
