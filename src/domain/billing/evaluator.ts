/** Decides whether a record may bill an item. Billing Entry, the suggestion and the review all call it. */
import type { BillingCode, InsuranceType } from '../../api/schema.generated';
import { findUnmetCondition, type ConditionName } from './conditions';
import type { BillingContext } from './context';
import { isCharged, toItems, type BillingItem } from './feeTable';
import { countUnits, type BilledItem, type Period } from './history';
import { getAllowedQuantity } from './quantities';

/** Why a record cannot bill an item. */
export type Reason =
  | { type: 'otherInsurance'; insuranceType: InsuranceType }
  | { type: 'visitCancelled' }
  | { type: 'visitAlreadyBilled' }
  | { type: 'limitReached'; period: Period; limit: number; billed: BilledItem }
  | { type: 'excludedByOtherVisit'; billed: BilledItem }
  | { type: 'replacedByLaterVisit'; billed: BilledItem }
  | { type: 'unmetCondition'; condition: ConditionName }
  | { type: 'excludedBySelection'; code: BillingCode }
  | { type: 'unmetRequirement'; code: BillingCode }
  | { type: 'wrongQuantity'; allowedQuantity: number };

type Rule = (
  context: BillingContext,
  item: BillingItem,
  items: readonly BillingItem[],
) => Reason | undefined;

/** Within a family and a day, the row for more visits replaces the row for fewer. */
function getDailyTier({ conditions }: BillingCode): number {
  if (conditions.includes('thirdOrLaterVisitOfDay')) {
    return 3;
  }
  return conditions.includes('secondOrLaterVisitOfDay') ? 2 : 1;
}

function replacesCode(code: BillingCode, other: BillingCode): boolean {
  return (
    code.family === other.family && getDailyTier(code) > getDailyTier(other)
  );
}

function listCompetingItems(
  context: BillingContext,
  code: BillingCode,
  period: Period,
): BilledItem[] {
  const items = context.history.earlierItems[period];
  return period === 'day'
    ? items.filter(item => !replacesCode(code, item.code))
    : items;
}

/** Returns the selected item that the server would refuse in one record with `code`. */
export function findConflictingItem(
  code: BillingCode,
  items: readonly BillingItem[],
): BillingItem | undefined {
  return items.find(
    ({ code: other }) =>
      other.code !== code.code &&
      (other.insuranceType !== code.insuranceType ||
        other.family === code.family ||
        code.excludes.includes(other.code)),
  );
}

const checkVisit: Rule = ({ insuranceType, record, history }, item) => {
  if (isCharged(item) && record.visitStatus === 'cancelled') {
    return { type: 'visitCancelled' };
  }
  if (isCharged(item) && history.isVisitBilled) {
    return { type: 'visitAlreadyBilled' };
  }
  return item.code.insuranceType === insuranceType
    ? undefined
    : { type: 'otherInsurance', insuranceType };
};

const checkFrequencyLimits: Rule = (context, { code, quantity }) => {
  for (const { count, period } of code.frequencyLimits) {
    const billedItems = listCompetingItems(context, code, period).filter(
      item => item.code.family === code.family,
    );
    const billed = billedItems.at(-1);
    if (billed && countUnits(billedItems, code.family) + quantity > count) {
      return { type: 'limitReached', period, limit: count, billed };
    }
  }
  return undefined;
};

const checkScopedExclusions: Rule = (context, { code }) => {
  for (const { scope, codes } of code.scopedExclusions) {
    // The items of one discharge are billed together, on the first day after it.
    const period = scope === 'event' ? 'day' : scope;
    const billed = listCompetingItems(context, code, period).find(item =>
      codes.includes(item.code.code),
    );
    if (billed) {
      return { type: 'excludedByOtherVisit', billed };
    }
  }
  return undefined;
};

const checkReplacement: Rule = ({ history }, { code }) => {
  const billed = history.laterItems.day.find(item =>
    replacesCode(item.code, code),
  );
  return billed && { type: 'replacedByLaterVisit', billed };
};

const checkConditions: Rule = (context, item) => {
  const condition = findUnmetCondition(context, item);
  return condition && { type: 'unmetCondition', condition };
};

const checkSelection: Rule = (_, { code }, items) => {
  const conflict = findConflictingItem(code, items);
  return conflict && { type: 'excludedBySelection', code: conflict.code };
};

const checkRequirement: Rule = (context, { code }, items) => {
  const { requires, requiresScope } = code;
  const isRequired = (item: BillingItem): boolean =>
    requires.includes(item.code.code);
  const mayBeMetEarlier =
    requiresScope !== 'record' &&
    (!context.isHistoryKnown ||
      context.history.earlierItems[requiresScope].some(isRequired));
  if (items.some(isRequired) || mayBeMetEarlier) {
    return undefined;
  }
  // The reason names the required item that fits this visit, if one does.
  const requiredItems = toItems(
    context.feeTable,
    requires.map(required => ({ code: required, quantity: 1 })),
  );
  const example =
    requiredItems.find(item => !findUnmetCondition(context, item)) ??
    requiredItems[0];
  return example && { type: 'unmetRequirement', code: example.code };
};

const checkQuantity: Rule = (context, item, items) => {
  const allowedQuantity = getAllowedQuantity(context, item, items);
  return item.quantity === allowedQuantity
    ? undefined
    : { type: 'wrongQuantity', allowedQuantity };
};

/** A reason that a change of selection cannot remove comes before one that it can. */
const RULES: Rule[] = [
  checkVisit,
  checkFrequencyLimits,
  checkScopedExclusions,
  checkReplacement,
  checkConditions,
  checkSelection,
  checkRequirement,
  checkQuantity,
];

/**
 * Returns why `item` cannot be billed together with `items`, or undefined when it can.
 * `items` may include `item`. Of two visits that compete for an item, the earlier one keeps it.
 */
export function evaluateItem(
  context: BillingContext,
  item: BillingItem,
  items: readonly BillingItem[],
): Reason | undefined {
  for (const checkRule of RULES) {
    const reason = checkRule(context, item, items);
    if (reason) {
      return reason;
    }
  }
  return undefined;
}
