import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getData } from '../api/responses';
import type { VisitRecord } from '../api/schema.generated';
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

/** Returns one record, or the records of one visit. Nothing is requested while its creation is queued. */
export function useRecordLookup(
  patientId: string,
  field: 'id' | 'visitId',
  id: string,
): Resource<VisitRecord[]> {
  const { api } = useAccount();
  const isUnsaved = useOutboxItems().some(
    item => isCreation(item) && getResourceId(item) === id,
  );
  const params = { path: { id } };
  const query = useCachedQuery<VisitRecord[]>(
    {
      queryKey: ['record', 'list', { patientId, [field]: id }],
      queryFn: async () =>
        field === 'id'
          ? [await getData(api.GET('/records/{id}', { params }))]
          : (await getData(api.GET('/visits/{id}/records', { params }))).items,
    },
    !isUnsaved,
  );
  const stored = useRecentFallback(query, patientId);
  const data = stored.data ?? (isUnsaved ? NO_RECORDS : undefined);
  return useMatchingRecords({ ...stored, data }, field, id);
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
  const records = useRecordLookup(patientId, 'id', recordId);
  return { ...records, data: records.data?.[0], isPartial: false };
}

/** Returns a visit's records, at most one per author. */
export function useVisitRecords(
  patientId: string,
  visitId: string,
): Resource<VisitRecord[]> {
  return useRecordLookup(patientId, 'visitId', visitId);
}
