/** Writes the server's answers into the cache, so that sent work stays visible without a refetch. */
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type {
  RecordList,
  Visit,
  VisitRecord,
} from '../../api/schema.generated';
import { getMonth, getTokyoDate } from '../../domain/calendar';
import { addBilledRecord } from '../outbox/billingOverlay';
import { getVisitStatus, sortPhotos, upsertById } from '../outbox/overlay';
import type { WriteResult } from '../outbox/requests';
import type { Change } from './changes';
import type { ResourceKey } from './queries';
import type { CacheContext } from './scope';

/** A replayed request returns its original response, which can be older than the cache. */
function upsertNewer<Element extends { id: string; version: number }>(
  elements: Element[],
  element: Element,
): Element[] {
  const isOutdated = elements.some(
    ({ id, version }) => id === element.id && version > element.version,
  );
  return isOutdated ? elements : upsertById(elements, element);
}

function listKeys(
  { cache }: CacheContext,
  prefix: ResourceKey,
): { queryKey: QueryKey }[] {
  return cache.queryClient.getQueryCache().findAll({ queryKey: prefix });
}

/** Hooks filter what a `list` query holds, so a visit may be added to any of them. */
function updateVisits(
  context: CacheContext,
  visit: Visit,
  update: (visits: Visit[]) => Visit[],
): void {
  const { cache, queries } = context;
  const { patientId } = visit;
  const inMemoryQueries = listKeys(context, ['visit', 'list']).filter(
    ({ queryKey }) => !(queryKey as ResourceKey)[2]?.patientId,
  );
  for (const query of inMemoryQueries) {
    cache.updateData<Visit[]>(query, update);
  }
  cache.updateData(queries.getPatientVisitsQuery(patientId), update);
  cache.updateData(queries.ownDayVisits, ({ date, visits }) => ({
    date,
    visits: update(visits).filter(
      ({ start, staffId }) =>
        getTokyoDate(start) === date && staffId === queries.staffId,
    ),
  }));
}

function updateRecords(
  context: CacheContext,
  { id: visitId, patientId }: Visit,
  recordId: string,
  update: (records: VisitRecord[]) => VisitRecord[],
): void {
  const { cache, queries } = context;
  cache.updateData(queries.getRecentRecordsQuery(patientId), update);
  for (const parameters of [{ id: recordId }, { visitId }]) {
    for (const query of listKeys(context, ['record', 'list', parameters])) {
      cache.updateData<VisitRecord[]>(query, update);
    }
  }
  for (const query of listKeys(context, ['record', 'pages', { patientId }])) {
    cache.updateData<InfiniteData<RecordList>>(query, data => ({
      ...data,
      pages: data.pages.map(page => ({ ...page, items: update(page.items) })),
    }));
  }
}

function storeRecord(
  context: CacheContext,
  record: VisitRecord,
  visit: Visit,
): void {
  updateRecords(context, visit, record.id, records => {
    // Photos have their own write results, which may have arrived first.
    const { photos } = records.find(({ id }) => id === record.id) ?? record;
    return upsertNewer(records, { ...record, photos });
  });
  updateVisits(context, visit, visits =>
    visits.map(other =>
      other.id === visit.id
        ? { ...other, status: getVisitStatus(other, record) }
        : other,
    ),
  );
  const month = getMonth(getTokyoDate(record.startedAt));
  context.cache.updateData(
    context.queries.getBillingHistoryQuery(record.patientId, month),
    history => ({
      ...history,
      items: addBilledRecord(history.items, record, visit),
    }),
  );
}

export function storeWriteResult(
  context: CacheContext,
  result: WriteResult,
): void {
  switch (result.type) {
    case 'visits':
      result.visits.forEach(visit =>
        updateVisits(context, visit, visits => upsertNewer(visits, visit)),
      );
      break;
    case 'record':
      storeRecord(context, result.record, result.visit);
      break;
    case 'photo': {
      const { item, photo } = result;
      updateRecords(context, item.visit, item.recordId, records =>
        records.map(record =>
          record.id === item.recordId
            ? {
                ...record,
                photos: photo
                  ? sortPhotos(upsertById(record.photos, photo))
                  : record.photos.filter(({ id }) => id !== item.photo.id),
              }
            : record,
        ),
      );
    }
  }
}

export function listWriteResultChanges(result: WriteResult): Change[] {
  switch (result.type) {
    case 'visits':
      return result.visits.map(({ patientId }) => ({
        type: 'visit',
        patientId,
      }));
    case 'record':
      return [{ type: 'record', patientId: result.visit.patientId }];
    case 'photo':
      return [{ type: 'record', patientId: result.item.visit.patientId }];
  }
}
