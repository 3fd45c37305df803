import { getData } from '../api/responses';
import type { Visit, VisitRecord } from '../api/schema.generated';
import { overlayRecords } from '../sync/outbox/overlay';
import { useAccount } from './session';

/** Returns a function that loads a recorded visit's records on demand: from the phone if it has any, otherwise from the server. */
export function useVisitRecordLookup(): (
  visit: Visit,
) => Promise<VisitRecord[]> {
  const { api, cache, queries, workStore } = useAccount();
  return async ({ id, patientId }) => {
    const localRecords = overlayRecords(
      cache.readData(queries.getRecentRecordsQuery(patientId)) ?? [],
      workStore.work.getValue().items,
    ).filter(record => record.visitId === id);
    if (localRecords.length > 0) {
      return localRecords;
    }
    const params = { path: { id } };
    return (await getData(api.GET('/visits/{id}/records', { params }))).items;
  };
}
