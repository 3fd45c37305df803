import type { BillingContext } from './context';
import type { BillingItem } from './feeTable';
import { STANDING_CONDITIONS } from './standingConditions';
import { VISIT_CONDITIONS } from './visitConditions';

/** An item with an `unknown` result can be selected, and is never suggested. */
export type ConditionResult = boolean | 'unknown';

export type Condition = (
  context: BillingContext,
  quantity: number,
) => ConditionResult;

export type ConditionName =
  keyof typeof STANDING_CONDITIONS | keyof typeof VISIT_CONDITIONS;

const CONDITIONS: Record<ConditionName, Condition> = {
  ...STANDING_CONDITIONS,
  ...VISIT_CONDITIONS,
};

export function isConditionName(name: string): name is ConditionName {
  return name in CONDITIONS;
}

export function isStandingCondition(name: string): boolean {
  return name in STANDING_CONDITIONS;
}

/** A condition that a newer server names and this app lacks is `unknown`. */
export function checkCondition(
  context: BillingContext,
  name: string,
  quantity: number,
): ConditionResult {
  return isConditionName(name)
    ? CONDITIONS[name](context, quantity)
    : 'unknown';
}

export function findUnmetCondition(
  context: BillingContext,
  { code, quantity }: BillingItem,
): ConditionName | undefined {
  return code.conditions
    .filter(isConditionName)
    .find(name => checkCondition(context, name, quantity) === false);
}

export function areConditionsKnownMet(
  context: BillingContext,
  { code, quantity }: BillingItem,
): boolean {
  return code.conditions.every(
    name => checkCondition(context, name, quantity) === true,
  );
}
