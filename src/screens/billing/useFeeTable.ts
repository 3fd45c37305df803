import { useMemo } from 'react';
import { createFeeTable, type FeeTable } from '../../domain/billing/feeTable';
import { useBillingCodes } from '../../queries/billing';

interface FeeTableQuery {
  feeTable: FeeTable | undefined;
  query: ReturnType<typeof useBillingCodes>;
}

export function useFeeTable(): FeeTableQuery {
  const query = useBillingCodes();
  const codes = query.data;
  const feeTable = useMemo(() => codes && createFeeTable(codes), [codes]);
  return { feeTable, query };
}
