import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getData } from '../api/responses';
import type {
  Staff,
  StaffInvitationInput,
  StaffUpdate,
} from '../api/schema.generated';
import { upsertById } from '../sync/outbox/overlay';
import { useIdempotentWrite } from './resource';
import { useAccount, useApi } from './session';

/** Returns a function that shows a saved staff member at once, then refetches the list and the profile. */
function useStoreStaff(): (staff: Staff) => void {
  const { cache, queries, refresher } = useAccount();
  return staff => {
    cache.updateData(queries.staff, list => upsertById(list, staff));
    refresher.reportChange({ type: 'staff', id: staff.id });
  };
}

export function useInviteStaff(): UseMutationResult<
  Staff,
  Error,
  StaffInvitationInput
> {
  const api = useApi();
  const sendWrite = useIdempotentWrite();
  return useMutation({
    mutationFn: body =>
      sendWrite(body, header =>
        getData(api.POST('/staff', { params: { header }, body })),
      ),
    onSuccess: useStoreStaff(),
  });
}

/** Fields that the change omits keep their values on the server. */
export function useUpdateStaff(
  id: string,
): UseMutationResult<Staff, Error, StaffUpdate> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      getData(api.PUT('/staff/{id}', { params: { path: { id } }, body })),
    onSuccess: useStoreStaff(),
  });
}

export function useResendInvitation(): UseMutationResult<
  unknown,
  Error,
  string
> {
  const api = useApi();
  return useMutation({
    mutationFn: id =>
      api.POST('/staff/{id}/invitation', { params: { path: { id } } }),
  });
}
