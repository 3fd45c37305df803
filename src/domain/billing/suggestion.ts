import type {
  BillingCode,
  BillingEntryInput,
} from '../../api/schema.generated';
import { areConditionsKnownMet } from './conditions';
import {
  createBillingContext,
  type BillingContext,
  type BillingInput,
} from './context';
import { evaluateItem, findConflictingItem } from './evaluator';
import { isCharged, isMonthly, toEntries, type BillingItem } from './feeTable';
import { countUnits } from './history';
import { addMissingUnits, createDefaultItem } from './quantities';

/** A monthly addition stays on the later visit that billed it, so a back-dated record does not duplicate it. */
function isOpenThisMonth(context: BillingContext, code: BillingCode): boolean {
  const isBilledLater =
    code.group === 'addition' &&
    countUnits(context.history.laterItems.month, code.family) > 0;
  return context.isHistoryKnown && !isBilledLater;
}

function followsFromFacts(context: BillingContext, item: BillingItem): boolean {
  return (
    item.code.suggestible &&
    areConditionsKnownMet(context, item) &&
    (!isMonthly(item.code) || isOpenThisMonth(context, item.code))
  );
}

/** Returns the family's acceptable item that is closest to `current`. */
function chooseItem(
  context: BillingContext,
  variants: BillingCode[],
  current: BillingItem | undefined,
  items: BillingItem[],
  isAcceptable: (item: BillingItem) => boolean,
): BillingItem | undefined {
  const findVariant = (
    createItem: (code: BillingCode) => BillingItem,
  ): BillingItem | undefined =>
    variants
      .map(createItem)
      .find(item => followsFromFacts(context, item) && isAcceptable(item));
  const createDefault = (code: BillingCode): BillingItem =>
    createDefaultItem(context, code, items);
  if (!current) {
    return findVariant(createDefault);
  }
  if (isAcceptable(current)) {
    return current;
  }
  return (
    findVariant(code => ({ code, quantity: current.quantity })) ??
    findVariant(createDefault) ??
    [createDefault(current.code)].find(isAcceptable)
  );
}

/**
 * Keeps the valid items of `currentItems`, replaces or drops the others, and adds the items and
 * therapy units that follow from known facts. With nothing to bill, the result is the "No charge" item.
 */
export function suggestItems(
  context: BillingContext,
  currentItems: readonly BillingItem[],
): BillingItem[] {
  const families = context.feeTable.families[context.insuranceType];
  const chargedItems = currentItems
    .filter(isCharged)
    .map(item => addMissingUnits(context, item));
  const validItems = chargedItems.filter(
    item => !evaluateItem(context, item, chargedItems),
  );
  // The table lists an item after the ones that it requires, so one pass suffices.
  const items: BillingItem[] = [];
  const isAcceptable = (item: BillingItem): boolean =>
    !evaluateItem(context, item, items) &&
    !findConflictingItem(item.code, validItems);
  for (const variants of families) {
    const current = chargedItems.find(item => variants.includes(item.code));
    const choice = chooseItem(context, variants, current, items, isAcceptable);
    if (choice) {
      items.push(choice);
    }
  }
  return items.length > 0
    ? items
    : families
        .flat()
        .filter(code => code.group === 'noCharge')
        .map(code => ({ code, quantity: 1 }));
}

/** Returns the entries to submit for a record that has none yet. */
export function suggestEntries(input: BillingInput): BillingEntryInput[] {
  return toEntries(suggestItems(createBillingContext(input), []));
}

/** Returns the items of `items` that `otherItems` lacks or holds in another quantity. */
export function subtractItems(
  items: readonly BillingItem[],
  otherItems: readonly BillingItem[],
): BillingItem[] {
  return items.filter(
    item =>
      !otherItems.some(
        other => other.code === item.code && other.quantity === item.quantity,
      ),
  );
}
