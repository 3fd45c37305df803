import type { BillingEntry, BillingUnit } from '../../api/schema.generated';
import type { BillingItem } from './feeTable';

export type PricedEntry = Pick<
  BillingEntry,
  'code' | 'quantity' | 'amount' | 'unit'
>;

/** Yen and points never share a total. */
export function sumEntries(
  entries: readonly PricedEntry[],
  unit: BillingUnit,
): number {
  return entries
    .filter(entry => entry.unit === unit)
    .reduce((total, entry) => total + entry.amount * entry.quantity, 0);
}

/** Prices items from the fee table. A stored entry keeps its own amount. */
export function priceItems(items: readonly BillingItem[]): PricedEntry[] {
  return items.map(({ code: { code, amount, unit }, quantity }) => ({
    code,
    quantity,
    amount,
    unit,
  }));
}
