/** Downloads an export and opens the share sheet. File names hold no patient's name. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getBase64 } from '../api/responses';
import { useServices } from '../services/ServicesContext';
import { useApi } from './session';

/** The mutation's variable is the month. */
export function useShareBillingCsv(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn(month) {
      const base64Content = await getBase64(
        api.GET('/exports/billing.csv', {
          params: { query: { month } },
          parseAs: 'blob',
        }),
      );
      await sharing.shareFile({
        fileName: `billing-${month}.csv`,
        mimeType: 'text/csv',
        base64Content,
      });
    },
  });
}

interface RecordExport {
  patientId: string;
  from: string;
  to: string;
}

export function useShareRecordsPdf(): UseMutationResult<
  void,
  Error,
  RecordExport
> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn({ patientId, from, to }) {
      const base64Content = await getBase64(
        api.GET('/exports/records.pdf', {
          params: { query: { patient: patientId, from, to } },
          parseAs: 'blob',
        }),
      );
      await sharing.shareFile({
        fileName: `records-${from}-${to}.pdf`,
        mimeType: 'application/pdf',
        base64Content,
      });
    },
  });
}
