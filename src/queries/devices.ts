import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getData } from '../api/responses';
import type { Session } from '../api/schema.generated';
import { useIdempotentWrite } from './resource';
import { useApi } from './session';

const DEVICES_KEY = ['staff', 'devices'];

/** Lists the caller's sessions; an admin's list covers the agency. */
export function useDevices(): UseQueryResult<Session[]> {
  const api = useApi();
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: async () => (await getData(api.GET('/sessions'))).items,
    // No live event announces a sign-in.
    staleTime: 0,
  });
}

export function useRevokeDevice(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWrite = useIdempotentWrite();
  return useMutation({
    mutationFn: id =>
      sendWrite(id, header =>
        api.DELETE('/sessions/{id}', { params: { header, path: { id } } }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
