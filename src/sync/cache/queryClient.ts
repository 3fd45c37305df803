import { QueryClient, type DefaultOptions } from '@tanstack/react-query';

/** `networkMode` is `always`, since the operating system's opinion of the network never withholds a request. */
export function createQueryClient(
  queryOptions?: DefaultOptions['queries'],
): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        ...queryOptions,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
