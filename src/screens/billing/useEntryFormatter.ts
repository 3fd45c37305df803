import type { BillingEntryInput } from '../../api/schema.generated';
import { formatQuantity, getItemName } from './billingText';
import { useFeeTable } from './useFeeTable';

/** Returns a function that formats an entry's name and quantity. Without the fee table, its code is the name. */
export function useEntryFormatter(): (entry: BillingEntryInput) => string {
  const { feeTable } = useFeeTable();
  return entry => {
    const code = feeTable?.codes.get(entry.code);
    return formatQuantity(
      code ? getItemName(code) : entry.code,
      entry.quantity,
    );
  };
}
