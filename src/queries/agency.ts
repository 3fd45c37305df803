import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getData } from '../api/responses';
import type { Agency, AgencyInput } from '../api/schema.generated';
import { useAccount } from './session';

export function useUpdateAgency(): UseMutationResult<
  Agency,
  Error,
  AgencyInput
> {
  const { api, cache, queries } = useAccount();
  return useMutation({
    mutationFn: body => getData(api.PUT('/agency', { body })),
    onSuccess: agency =>
      cache.updateData(queries.profile, profile => ({ ...profile, agency })),
  });
}
