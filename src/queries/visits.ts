import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getData } from '../api/responses';
import type { Visit, VisitBatchItem } from '../api/schema.generated';
import { addDays, DAYS_PER_WEEK, getTokyoDate } from '../domain/calendar';
import { isVisitOpen } from '../domain/schedule/visit';
import { useToday } from '../hooks/useNow';
import type { Account } from '../sync/account';
import type { Snapshot } from '../sync/cache/cache';
import type { CachedQueries, QueryDefinition } from '../sync/cache/queries';
import { listCachedVisits } from '../sync/cache/scope';
import { overlayVisits } from '../sync/outbox/overlay';
import {
  findVisitRefusal,
  type VisitRefusal,
  type VisitWriter,
} from '../sync/visitWriter';
import { useOutboxItems } from './outbox';
import {
  useCachedQuery,
  useFallback,
  useIdempotentWrite,
  type Resource,
} from './resource';
import { useAccount, useObservable } from './session';

interface VisitFilter {
  /** Start dates, both inclusive. */
  from: string;
  to: string;
  staffId?: string;
}

function getRangeQuery(
  queries: CachedQueries,
  { from, to, staffId }: VisitFilter,
): QueryDefinition<Visit[]> {
  return {
    queryKey: ['visit', 'list', { from, to, staffId }],
    queryFn: () => queries.listVisits({ from, to, staff: staffId }),
  };
}

function matchesFilter(
  visit: Visit,
  { from, to, staffId }: VisitFilter,
): boolean {
  const date = getTokyoDate(visit.start);
  return date >= from && date <= to && (!staffId || visit.staffId === staffId);
}

/** Lays pending writes over `resource` and keeps the matches. An empty partial result says nothing, so it is no data. */
function useMatchingVisits(
  resource: Resource<Visit[]>,
  isMatch: (visit: Visit) => boolean,
): Resource<Visit[]> {
  const items = useOutboxItems();
  const isPartial = resource.isPartial || !resource.data;
  const data = useMemo(() => {
    const visits = overlayVisits(resource.data ?? [], items).filter(isMatch);
    return isPartial && visits.length === 0 ? undefined : visits;
  }, [resource.data, items, isMatch, isPartial]);
  return { ...resource, data, isPartial };
}

/**
 * Returns visits ordered by start, cancelled ones included. One's own visits of today are always
 * cached. For any other range the cached visits stand in, with `isPartial`, until the server answers.
 */
export function useVisits({
  from,
  to,
  staffId,
}: VisitFilter): Resource<Visit[]> {
  const account = useAccount();
  const { queries } = account;
  const today = useToday();
  const isOwnDay =
    from === today && to === today && staffId === queries.staffId;
  const ownDay = useCachedQuery(queries.ownDayVisits, isOwnDay);
  const hasOwnDay = isOwnDay && ownDay.data?.date === today;
  const isOwnDayOutdated = isOwnDay && ownDay.data !== undefined && !hasOwnDay;
  const range = useCachedQuery(
    getRangeQuery(queries, { from, to, staffId }),
    !isOwnDay || isOwnDayOutdated,
  );
  const resource =
    isOwnDay && !isOwnDayOutdated
      ? { ...ownDay, data: ownDay.data?.visits }
      : range;
  return useMatchingVisits(
    useFallback(
      resource,
      useCallback(() => listCachedVisits(account), [account]),
    ),
    useCallback(
      visit => matchesFilter(visit, { from, to, staffId }),
      [from, to, staffId],
    ),
  );
}

/** Returns one's own open visits of the 7 days before today, oldest first. They are not stored on the phone. */
export function useOverdueVisits(): Resource<Visit[]> {
  const { queries } = useAccount();
  const { staffId } = queries;
  const today = useToday();
  const from = addDays(today, -DAYS_PER_WEEK);
  const to = addDays(today, -1);
  return useMatchingVisits(
    useCachedQuery(getRangeQuery(queries, { from, to, staffId })),
    useCallback(
      visit =>
        isVisitOpen(visit) && matchesFilter(visit, { from, to, staffId }),
      [from, to, staffId],
    ),
  );
}

/** Returns a patient's visits from yesterday onward, ordered by start. */
export function usePatientVisits(patientId: string): Resource<Visit[]> {
  const account = useAccount();
  const from = addDays(useToday(), -1);
  return useMatchingVisits(
    useFallback(
      useCachedQuery(account.queries.getPatientVisitsQuery(patientId)),
      useCallback(() => listCachedVisits(account), [account]),
    ),
    useCallback(
      visit =>
        visit.patientId === patientId && getTokyoDate(visit.start) >= from,
      [patientId, from],
    ),
  );
}

/** Looks in the lists in memory, then on disk, then in local work. */
function findKnownVisit(
  account: Account,
  visitId: string | undefined,
): Snapshot<Visit[]> | undefined {
  const { cache, queries, workStore } = account;
  const hasVisit = ({ data }: Snapshot<Visit[]>): boolean =>
    data.some(({ id }) => id === visitId);
  const day = cache.readSnapshot(queries.ownDayVisits);
  const { items, drafts } = workStore.work.getValue();
  return (
    cache.queryClient
      .getQueryCache()
      .findAll({ queryKey: ['visit', 'list'] })
      .flatMap(query => cache.readSnapshot<Visit[]>(query) ?? [])
      .concat(day ? { ...day, data: day.data.visits } : [])
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .find(hasVisit) ??
    [
      listCachedVisits(account) ?? { data: [], updatedAt: 0 },
      { data: [...items, ...drafts].map(({ visit }) => visit), updatedAt: 0 },
    ].find(hasVisit)
  );
}

/** Without `visitId`, requests nothing and has no data. */
export function useVisit(visitId: string | undefined): Resource<Visit> {
  const account = useAccount();
  const isUnsaved = useOutboxItems().some(
    ({ kind, visit }) => kind === 'createVisit' && visit.id === visitId,
  );
  const params = { path: { id: visitId ?? '' } };
  const query = useCachedQuery<Visit[]>(
    {
      queryKey: ['visit', 'list', { visitId }],
      queryFn: async () => [
        await getData(account.api.GET('/visits/{id}', { params })),
      ],
    },
    visitId !== undefined && !isUnsaved,
  );
  const visits = useMatchingVisits(
    useFallback(
      query,
      useCallback(() => findKnownVisit(account, visitId), [account, visitId]),
    ),
    useCallback(({ id }) => id === visitId, [visitId]),
  );
  return { ...visits, data: visits.data?.[0], isPartial: false };
}

/** Creates and changes single visits through the outbox. Call its methods on the object. */
export function useVisitWriter(): VisitWriter {
  return useAccount().visitWriter;
}

/**
 * Returns the queued write of `visitId` that the server refused. Keep it with
 * `updateVisit(storedVisit ?? visit, changes)`, or take the stored visit with `discardRefusedWrite`.
 */
export function useVisitRefusal(
  visitId: string | undefined,
): VisitRefusal | undefined {
  const work = useObservable(useAccount().workStore.work);
  return useMemo(
    () => (visitId ? findVisitRefusal(work, visitId) : undefined),
    [work, visitId],
  );
}

/** Online only: stores every change or none. */
export function useBatchUpdateVisits(): UseMutationResult<
  Visit[],
  Error,
  VisitBatchItem[]
> {
  const account = useAccount();
  const sendWrite = useIdempotentWrite();
  return useMutation({
    async mutationFn(changes) {
      const items = changes.map(change => ({
        ...change,
        version: account.workStore.advanceVersion(change.id, change.version),
      }));
      const { items: visits } = await sendWrite(items, header =>
        getData(
          account.api.POST('/visits/batch-updates', {
            params: { header },
            body: { items },
          }),
        ),
      );
      await account.refresher.applyWriteResult({ type: 'visits', visits });
      return visits;
    },
  });
}
