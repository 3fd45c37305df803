import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getData } from '../api/responses';
import type { RecordRevision, VisitRecord } from '../api/schema.generated';
import {
  useCachedQuery,
  useIdempotentWrite,
  useReportChange,
  type Resource,
} from './resource';
import { useApi } from './session';

/** Online only. Returns every version since submission, newest first. */
export function useRecordRevisions(
  recordId: string,
): Resource<RecordRevision[]> {
  const api = useApi();
  const params = { path: { id: recordId } };
  return useCachedQuery({
    queryKey: ['record', 'revisions', { recordId }],
    queryFn: async () =>
      (await getData(api.GET('/records/{id}/revisions', { params }))).items,
  });
}

/** Online only, for admins. The mutation's variable is the reason. */
export function useVoidRecord({
  id,
  patientId,
}: VisitRecord): UseMutationResult<VisitRecord, Error, string> {
  const api = useApi();
  const sendWrite = useIdempotentWrite();
  const reportChange = useReportChange();
  return useMutation({
    mutationFn: reason =>
      sendWrite(reason, header =>
        getData(
          api.POST('/records/{id}/void', {
            params: { header, path: { id } },
            body: { reason },
          }),
        ),
      ),
    onSuccess() {
      reportChange({ type: 'record', id, patientId });
      reportChange({ type: 'visit', patientId });
    },
  });
}
