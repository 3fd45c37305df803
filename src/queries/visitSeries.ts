import { useMemo } from 'react';
import { listAllPages } from '../api/responses';
import type { Visit } from '../api/schema.generated';
import { listFollowingVisits } from '../domain/schedule/series';
import { useCachedQuery } from './resource';
import { useApi } from './session';

/** Returns the visits that "this and following" adds to `visit`; undefined while they are not downloaded. */
export function useFollowingVisits(visit: Visit): Visit[] | undefined {
  const api = useApi();
  const series = visit.seriesId ?? undefined;
  const { data } = useCachedQuery(
    {
      queryKey: ['visit', 'series', { series }],
      queryFn: () =>
        listAllPages(page =>
          api.GET('/visits', { params: { query: { series, ...page } } }),
        ),
    },
    series !== undefined,
  );
  return useMemo(
    () => (series ? data && listFollowingVisits(visit, data) : []),
    [series, data, visit],
  );
}
