import { useMemo } from 'react';
import type { BillingCode, BillingHistory } from '../api/schema.generated';
import { overlayBillingHistory } from '../sync/outbox/billingOverlay';
import { useOutboxItems } from './outbox';
import { useCachedQuery, type Resource } from './resource';
import { useAccount } from './session';

/** Returns the fee table of the agency's revision. */
export function useBillingCodes(): Resource<BillingCode[]> {
  return useCachedQuery(useAccount().queries.billingCodes);
}

/** Includes submitted records that are still in the outbox. `month` is `YYYY-MM`. */
export function useBillingHistory(
  patientId: string,
  month: string,
): Resource<BillingHistory> {
  const { queries } = useAccount();
  const items = useOutboxItems();
  const history = useCachedQuery(
    queries.getBillingHistoryQuery(patientId, month),
  );
  const data = useMemo(
    () =>
      history.data &&
      overlayBillingHistory(history.data, { patientId, month }, items),
    [history.data, patientId, month, items],
  );
  return { ...history, data };
}
