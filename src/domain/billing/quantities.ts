import type { BillingCode } from '../../api/schema.generated';
import type { BillingContext } from './context';
import { FAMILIES, type BillingItem } from './feeTable';
import { countUnits } from './history';

const THERAPY_UNIT_MINUTES = 20;

/** Whether the item is billed once per therapy unit of its record, or once on a nurse's visit. */
export function isPerSession(code: BillingCode): boolean {
  return (
    code.family === FAMILIES.serviceSystem ||
    code.family === FAMILIES.prolongedTherapy
  );
}

export function countSessions(items: readonly BillingItem[]): number {
  return Math.max(1, countUnits(items, FAMILIES.therapy));
}

/** For therapy, the units that fit in the planned duration. */
export function getMaxQuantity(
  context: BillingContext,
  code: BillingCode,
): number {
  return code.family === FAMILIES.therapy
    ? Math.min(
        code.maxQuantity,
        Math.floor(context.record.plannedMinutes / THERAPY_UNIT_MINUTES),
      )
    : code.maxQuantity;
}

/** Returns the item as it would join `items`. Therapy takes the planned units that its limits leave. */
export function createDefaultItem(
  context: BillingContext,
  code: BillingCode,
  items: readonly BillingItem[],
): BillingItem {
  if (isPerSession(code)) {
    return { code, quantity: countSessions(items) };
  }
  if (code.family !== FAMILIES.therapy) {
    return { code, quantity: 1 };
  }
  const remainingCounts = code.frequencyLimits.map(
    ({ count, period }) =>
      count - countUnits(context.history.earlierItems[period], code.family),
  );
  const quantity = Math.min(getMaxQuantity(context, code), ...remainingCounts);
  return { code, quantity: Math.max(1, quantity) };
}
