/** What Billing Entry lists, and how a tap changes the selected items. */
import type { BillingCode } from '../../api/schema.generated';
import {
  areConditionsKnownMet,
  checkCondition,
  isStandingCondition,
} from './conditions';
import type { BillingContext } from './context';
import { evaluateItem, type Reason } from './evaluator';
import type { BillingItem } from './feeTable';
import { countSessions, createDefaultItem, isPerSession } from './quantities';

const UNMET_CONDITION_PENALTY = 10;
const UNKNOWN_CONDITION_PENALTY = 1;

/** Returns 0 when the visit meets every condition of `code`. */
function scoreMismatch(context: BillingContext, code: BillingCode): number {
  const { quantity } = createDefaultItem(context, code, []);
  return code.conditions
    .map(name => checkCondition(context, name, quantity))
    .filter(result => result !== true)
    .map(result =>
      result === 'unknown'
        ? UNKNOWN_CONDITION_PENALTY
        : UNMET_CONDITION_PENALTY,
    )
    .reduce((total, penalty) => total + penalty, 0);
}

function isRelevant(context: BillingContext, code: BillingCode): boolean {
  return (
    !code.rare &&
    code.conditions
      .filter(isStandingCondition)
      .every(name => checkCondition(context, name, 1) === true)
  );
}

/** Of each family that concerns this visitor, patient and agency, lists the variants that fit the visit best. */
export function listUsualCodes(context: BillingContext): BillingCode[] {
  return context.feeTable.families[context.insuranceType].flatMap(variants => {
    const codes = variants.filter(code => isRelevant(context, code));
    const scores = codes.map(code => scoreMismatch(context, code));
    const bestScore = Math.min(...scores);
    const bestCodes = codes.filter((_, index) => scores[index] === bestScore);
    // One row is enough to say why none of the variants fits.
    return bestScore < UNMET_CONDITION_PENALTY
      ? bestCodes
      : bestCodes.slice(0, 1);
  });
}

function evaluateAlone(
  context: BillingContext,
  code: BillingCode,
): Reason | undefined {
  return evaluateItem(context, createDefaultItem(context, code, []), []);
}

/** Returns why the visit's usual basic fee cannot be billed. */
export function findNoChargeReason(
  context: BillingContext,
): Reason | undefined {
  const [basicFee] = listUsualCodes(context);
  return basicFee && evaluateAlone(context, basicFee);
}

/** `other` and `inapplicable` are folded away. */
export type EntrySections = Record<
  BillingCode['group'] | 'other' | 'inapplicable',
  BillingCode[]
>;

/** Lists every item of the visit's insurance, and the `pinnedItems` of either, which are never folded. */
export function listEntrySections(
  context: BillingContext,
  pinnedItems: readonly BillingItem[],
): EntrySections {
  const unfoldedCodes = new Set([
    ...listUsualCodes(context),
    ...pinnedItems.map(item => item.code),
  ]);
  const sections: EntrySections = {
    basic: [],
    addition: [],
    noCharge: [],
    other: [],
    inapplicable: [],
  };
  for (const code of context.feeTable.codes.values()) {
    if (unfoldedCodes.has(code)) {
      sections[code.group].push(code);
    } else if (code.insuranceType === context.insuranceType) {
      const reason = evaluateAlone(context, code);
      const isApplicable = !reason || reason.type === 'unmetRequirement';
      sections[isApplicable ? 'other' : 'inapplicable'].push(code);
    }
  }
  return sections;
}

function alignSessionQuantities(items: BillingItem[]): BillingItem[] {
  const quantity = countSessions(items);
  return items.map(item =>
    isPerSession(item.code) ? { ...item, quantity } : item,
  );
}

export function toggleItem(
  context: BillingContext,
  items: readonly BillingItem[],
  code: BillingCode,
): BillingItem[] {
  const otherItems = items.filter(item => item.code !== code);
  return alignSessionQuantities(
    otherItems.length < items.length
      ? otherItems
      : [...items, createDefaultItem(context, code, items)],
  );
}

/** Switches to the variant that `quantity` calls for, such as therapy's reduced row from three units. */
export function changeQuantity(
  context: BillingContext,
  items: readonly BillingItem[],
  code: BillingCode,
  quantity: number,
): BillingItem[] {
  const variants = context.feeTable.families[code.insuranceType].find(family =>
    family.includes(code),
  );
  const variant = [code, ...(variants ?? [])].find(candidate =>
    areConditionsKnownMet(context, { code: candidate, quantity }),
  );
  return alignSessionQuantities(
    items.map(item =>
      item.code === code ? { code: variant ?? code, quantity } : item,
    ),
  );
}
