import { useInfiniteQuery } from '@tanstack/react-query';
import { getData } from '../api/responses';
import type { AuditEvent } from '../api/schema.generated';
import { addPaging, type PagedResource } from './resource';
import { useApi } from './session';

/** `staff` and `patient` are ids; `from` and `to` are inclusive dates. */
export interface AuditFilter {
  changesOnly?: boolean;
  staff?: string;
  patient?: string;
  from?: string;
  to?: string;
}

export function useAuditEvents(filter: AuditFilter): PagedResource<AuditEvent> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: ['audit', filter],
    queryFn: ({ pageParam: cursor }) =>
      getData(
        api.GET('/audit-events', { params: { query: { ...filter, cursor } } }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // No live event announces an audit event, so each visit to the log starts afresh.
    gcTime: 0,
  });
  const { data, error, dataUpdatedAt, refetch } = query;
  const resource = { data, error, dataUpdatedAt, refetch, isPartial: false };
  return addPaging(resource, query);
}
