import { useMemo } from 'react';
import type { Visit } from '../../../api/schema.generated';
import {
  listUnrecordedVisits,
  reviewMonth,
  type ReviewedRecord,
} from '../../../domain/billing/review';
import { useNow } from '../../../hooks/useNow';
import { useBillingMonth } from '../../../queries/billingReview';
import { useFeeTable } from '../useFeeTable';

export interface RecordGroup {
  flagged: ReviewedRecord[];
  clean: ReviewedRecord[];
}

export interface Review {
  records: ReviewedRecord[];
  submitted: RecordGroup;
  locked: RecordGroup;
  unrecorded: Visit[];
}

export function countRecords({ flagged, clean }: RecordGroup): number {
  return flagged.length + clean.length;
}

function groupRecords(
  records: ReviewedRecord[],
  status: 'submitted' | 'locked',
): RecordGroup {
  const matches = records.filter(({ record }) => record.status === status);
  return {
    flagged: matches.filter(({ flags }) => flags.length > 0),
    clean: matches.filter(({ flags }) => flags.length === 0),
  };
}

interface ReviewQuery {
  review: Review | undefined;
  /** The fee table's query until it has data, then the month's. */
  query: { error: Error | null; dataUpdatedAt: number; refetch(): unknown };
}

export function useMonthReview(month: string): ReviewQuery {
  const nowMs = useNow();
  const { feeTable, query: feeTableQuery } = useFeeTable();
  const monthQuery = useBillingMonth(month);
  const { data } = monthQuery;
  const records = useMemo(
    () => feeTable && data && reviewMonth({ ...data, feeTable, month }),
    [feeTable, data, month],
  );
  return {
    review: records && {
      records,
      submitted: groupRecords(records, 'submitted'),
      locked: groupRecords(records, 'locked'),
      unrecorded: listUnrecordedVisits(data?.visits ?? [], nowMs),
    },
    query: feeTable ? monthQuery : feeTableQuery,
  };
}
