import type { BillingCode } from '../../api/schema.generated';
import { isCareLevelMissing, type BillingContext } from './context';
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

/** Returns the quantity closest to `quantity` that the visit and the record's `items` allow. */
export function getAllowedQuantity(
  context: BillingContext,
  { code, quantity }: BillingItem,
  items: readonly BillingItem[],
): number {
  if (isPerSession(code)) {
    return countSessions(items);
  }
  if (code.family === FAMILIES.specialManagementGuidance) {
    return Math.min(quantity, countUnits(items, FAMILIES.jointGuidance));
  }
  return Math.min(quantity, getMaxQuantity(context, code));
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

/** Raises therapy to the planned units that its limits leave, unless the history or the care level is unknown. */
export function addMissingUnits(
  context: BillingContext,
  item: BillingItem,
): BillingItem {
  if (
    item.code.family !== FAMILIES.therapy ||
    !context.isHistoryKnown ||
    isCareLevelMissing(context)
  ) {
    return item;
  }
  const defaultItem = createDefaultItem(context, item.code, []);
  return item.quantity < defaultItem.quantity ? defaultItem : item;
}
