/** The cache rule: which patients and queries may be stored on the phone. */
import type { Patient, Visit } from '../../api/schema.generated';
import { addDays, getMonth, getTokyoDate } from '../../domain/calendar';
import type { Work } from '../workStore';
import type { Cache, Snapshot } from './cache';
import type { CachedQueries, QueryDefinition } from './queries';

export interface CacheContext {
  cache: Cache;
  queries: CachedQueries;
}

export function listReferenceQueries(
  queries: CachedQueries,
): QueryDefinition[] {
  return [
    queries.ownDayVisits,
    queries.assignedPatients,
    queries.profile,
    queries.staff,
    queries.templates,
    queries.billingCodes,
  ];
}

function listAssignedIds({ cache, queries }: CacheContext): string[] {
  return (cache.readData(queries.assignedPatients) ?? []).map(({ id }) => id);
}

/** Returns the visits that bring their patients into the cache: today's own, and those with local work. */
function listCurrentVisits(
  { cache, queries }: CacheContext,
  { items, drafts }: Work,
): Visit[] {
  return [
    ...(cache.readData(queries.ownDayVisits)?.visits ?? []),
    ...[...items, ...drafts].map(({ visit }) => visit),
  ];
}

/** Returns the per-patient queries to keep on disk, today's patients first. */
export function listPatientQueries(
  context: CacheContext,
  work: Work,
): QueryDefinition[] {
  const { queries } = context;
  const today = queries.getToday();
  const assignedIds = new Set(listAssignedIds(context));
  const visits = listCurrentVisits(context, work);
  const patientIds = new Set([
    ...visits.map(({ patientId }) => patientId),
    ...assignedIds,
  ]);
  return [...patientIds].flatMap(patientId => {
    // Yesterday's visit can still be recorded, and tomorrow can begin offline.
    const dates = [
      addDays(today, -1),
      addDays(today, 1),
      ...visits
        .filter(visit => visit.patientId === patientId)
        .map(visit => getTokyoDate(visit.start)),
    ];
    return [
      assignedIds.has(patientId)
        ? queries.getPatientVisitsQuery(patientId)
        : queries.getPatientQuery(patientId),
      queries.getRecentRecordsQuery(patientId),
      ...[...new Set(dates.map(getMonth))].map(month =>
        queries.getBillingHistoryQuery(patientId, month),
      ),
    ];
  });
}

export function findCachedPatient(
  { cache, queries }: CacheContext,
  patientId: string,
): Snapshot<Patient> | undefined {
  const detail = cache.readSnapshot(queries.getPatientQuery(patientId));
  const assigned = cache.readSnapshot(queries.assignedPatients);
  const data = assigned?.data.find(({ id }) => id === patientId);
  return data && assigned && assigned.updatedAt > (detail?.updatedAt ?? 0)
    ? { data, updatedAt: assigned.updatedAt }
    : detail;
}

/** Returns the assigned patients in kana order, then the other cached ones. */
export function listCachedPatients(
  context: CacheContext,
  work: Work,
): Snapshot<Patient[]> | undefined {
  const assigned = context.cache.readSnapshot(context.queries.assignedPatients);
  const patientIds = new Set([
    ...listAssignedIds(context),
    ...listCurrentVisits(context, work).map(({ patientId }) => patientId),
  ]);
  return (
    assigned && {
      data: [...patientIds].flatMap(
        id => findCachedPatient(context, id)?.data ?? [],
      ),
      updatedAt: assigned.updatedAt,
    }
  );
}

/** Returns today's own visits and the assigned patients' visits. The newest copy of each wins. */
export function listCachedVisits(
  context: CacheContext,
): Snapshot<Visit[]> | undefined {
  const { cache, queries } = context;
  const day = cache.readSnapshot(queries.ownDayVisits);
  const snapshots = listAssignedIds(context)
    .flatMap(id => cache.readSnapshot(queries.getPatientVisitsQuery(id)) ?? [])
    .concat(day ? { ...day, data: day.data.visits } : [])
    .sort((first, second) => first.updatedAt - second.updatedAt);
  const visitsById = new Map(
    snapshots.flatMap(({ data }) => data).map(visit => [visit.id, visit]),
  );
  return (
    snapshots[0] && {
      data: [...visitsById.values()],
      updatedAt: snapshots[0].updatedAt,
    }
  );
}
