/** The manager's month end. Online only: none of it is cached on disk or queued. */
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getData, listAllPages } from '../api/responses';
import type {
  BilledRecord,
  BillingEntryInput,
  BillingFacts,
  ConfirmationResult,
  Patient,
  RecordVersion,
  UnconfirmedCount,
  Visit,
  VisitRecord,
} from '../api/schema.generated';
import { addDays, getMonthEnd } from '../domain/calendar';
import { INSTRUCTION_WARNING_DAY_COUNT } from '../domain/instruction';
import { getRecordContent } from '../domain/recordContent';
import { useToday } from '../hooks/useNow';
import { useIdempotentWrite, useReportChange } from './resource';
import { useApi } from './session';

/** Visit keys are invalidated by changes to visits, records and patients alike. */
const BILLING_MONTH_KEY = ['visit', 'billingMonth'] as const;

export interface BillingMonth {
  /** From the Sunday on or before the 1st. */
  records: BilledRecord[];
  visits: Visit[];
  patients: Patient[];
}

export function useBillingMonth(month: string): UseQueryResult<BillingMonth> {
  const api = useApi();
  return useQuery({
    queryKey: [...BILLING_MONTH_KEY, { month }],
    async queryFn() {
      const period = { from: `${month}-01`, to: getMonthEnd(month) };
      const [records, visits] = await Promise.all([
        listAllPages(page =>
          api.GET('/records', { params: { query: { month, ...page } } }),
        ),
        listAllPages(page =>
          api.GET('/visits', { params: { query: { ...period, ...page } } }),
        ),
      ]);
      // Requested after the records, so that it includes the patient of each.
      const patients = await listAllPages(page =>
        api.GET('/patients', { params: { query: page } }),
      );
      return { records, visits, patients };
    },
  });
}

/** Returns the months that have unconfirmed records, oldest first. */
export function useUnconfirmedCounts(): UseQueryResult<UnconfirmedCount[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['record', 'unconfirmedCounts'],
    queryFn: async () =>
      (await getData(api.GET('/billing/unconfirmed-counts'))).items,
  });
}

/** Returns the number of unconfirmed records of all months; undefined until it is known. */
export function usePendingReviewCount(): number | undefined {
  return useUnconfirmedCounts().data?.reduce(
    (total, { recordCount }) => total + recordCount,
    0,
  );
}

/** Returns the active patients whose instruction has expired or is about to. */
export function useExpiringPatients(): UseQueryResult<Patient[]> {
  const api = useApi();
  const instructionEndsBy = addDays(useToday(), INSTRUCTION_WARNING_DAY_COUNT);
  return useQuery({
    queryKey: ['patient', 'expiring', { instructionEndsBy }],
    queryFn: () =>
      listAllPages(page =>
        api.GET('/patients', {
          params: { query: { instructionEndsBy, ...page } },
        }),
      ),
  });
}

/** Returns a function that shows a write's result at once, ahead of the month's refetch. */
function useUpdateMonthRecords(): (
  updateRecord: (record: BilledRecord) => BilledRecord,
) => void {
  const queryClient = useQueryClient();
  return updateRecord =>
    queryClient.setQueriesData<BillingMonth>(
      { queryKey: BILLING_MONTH_KEY },
      data => data && { ...data, records: data.records.map(updateRecord) },
    );
}

/** The server skips a record whose version has changed. */
export function useConfirmBilling(): UseMutationResult<
  ConfirmationResult,
  Error,
  RecordVersion[]
> {
  const api = useApi();
  const sendWrite = useIdempotentWrite();
  const updateRecords = useUpdateMonthRecords();
  const reportChange = useReportChange();
  return useMutation({
    mutationFn(versions) {
      const records = versions.map(({ id, version }) => ({ id, version }));
      return sendWrite(records, header =>
        getData(
          api.POST('/billing/confirmations', {
            params: { header },
            body: { records },
          }),
        ),
      );
    },
    onSuccess(result) {
      const confirmedIds = new Set(result.confirmedIds);
      updateRecords(record =>
        confirmedIds.has(record.id) ? { ...record, status: 'locked' } : record,
      );
      reportChange({ type: 'record' });
    },
  });
}

export interface BillingCorrection {
  /** The version that the manager was shown. */
  record: RecordVersion;
  billingEntries?: BillingEntryInput[];
  billingFacts?: BillingFacts;
}

/** Changes a record's billing and keeps its clinical content. Fails with `stale_version` if it has changed. */
export function useCorrectBilling(): UseMutationResult<
  VisitRecord,
  Error,
  BillingCorrection
> {
  const api = useApi();
  const sendWrite = useIdempotentWrite();
  const updateRecords = useUpdateMonthRecords();
  const reportChange = useReportChange();
  return useMutation({
    async mutationFn({ record: { id, version }, ...changes }) {
      const path = { id };
      const stored = await getData(
        api.GET('/records/{id}', { params: { path } }),
      );
      const body = {
        visitId: stored.visitId,
        status: 'submitted' as const,
        ...getRecordContent(stored),
        ...changes,
        version,
      };
      return sendWrite(body, header =>
        getData(api.PUT('/records/{id}', { params: { header, path }, body })),
      );
    },
    onSuccess({ id, status, version, billingEntries, billingFacts }) {
      updateRecords(record =>
        record.id === id
          ? {
              ...record,
              status,
              version,
              billingEntries,
              billingFacts: billingFacts ?? record.billingFacts,
            }
          : record,
      );
    },
    onSettled: () => reportChange({ type: 'record' }),
  });
}
