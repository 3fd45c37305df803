/** Puts fee items, reasons and flags into the user's words. */
import type { BillingCode } from '../../api/schema.generated';
import type { BillingContext } from '../../domain/billing/context';
import type { Reason } from '../../domain/billing/evaluator';
import { FAMILIES, type BillingItem } from '../../domain/billing/feeTable';
import type { BilledItem } from '../../domain/billing/history';
import type { Flag } from '../../domain/billing/review';
import { sumEntries, type PricedEntry } from '../../domain/billing/totals';
import { getTokyoDate } from '../../domain/calendar';
import { getLanguage, i18n } from '../../i18n';
import {
  formatAmount,
  formatMonthDay,
  formatTime,
  joinParts,
} from '../../i18n/formatters';

const VARIANT_SUFFIX_PATTERN = /\s?[（(].*$/;

export function getItemName(code: BillingCode): string {
  return code.shortName[getLanguage()];
}

/** 基本療養費Ⅰ, without （週3日目まで） */
export function getItemStem(code: BillingCode): string {
  return getItemName(code).replace(VARIANT_SUFFIX_PATTERN, '');
}

export function formatQuantity(name: string, quantity: number): string {
  return quantity > 1 ? i18n.t('billing.quantityOf', { name, quantity }) : name;
}

export function formatItemNames(
  items: readonly BillingItem[],
  getName = getItemName,
): string {
  return joinParts(
    ...items.map(item => formatQuantity(getName(item.code), item.quantity)),
  );
}

/** 基本療養費Ⅰ ほか1件 */
export function summarizeItems([first, ...others]: BillingItem[]): string {
  if (!first) {
    return i18n.t('billing.noItems');
  }
  const name = formatItemNames([first], getItemStem);
  return others.length > 0
    ? i18n.t('billing.andMore', { name, itemCount: others.length })
    : name;
}

/** A record's entries have one unit; `emptyUnit` applies when it has none. */
export function formatTotal(
  entries: readonly PricedEntry[],
  emptyUnit: PricedEntry['unit'] = 'yen',
): string {
  const unit = entries[0]?.unit ?? emptyUnit;
  return formatAmount(sumEntries(entries, unit), unit);
}

function getBilledParameters(
  billed: BilledItem,
): Record<'name' | 'date' | 'time', string> {
  return {
    name: getItemName(billed.code),
    date: formatMonthDay(getTokyoDate(billed.startedAt)),
    time: formatTime(billed.startedAt),
  };
}

export function describeReason(reason: Reason): string {
  switch (reason.type) {
    case 'visitCancelled':
    case 'visitAlreadyBilled':
      return i18n.t(`billing.reason.${reason.type}`);
    case 'otherInsurance':
      return i18n.t('billing.reason.otherInsurance', {
        insurance: i18n.t(`common.insuranceType.${reason.insuranceType}`),
      });
    case 'limitReached':
      return reason.limit === 1
        ? i18n.t(
            `billing.reason.billed.${reason.period}`,
            getBilledParameters(reason.billed),
          )
        : i18n.t(`billing.reason.limitReached.${reason.period}`, {
            limit: reason.limit,
          });
    case 'excludedByOtherVisit':
    case 'replacedByLaterVisit':
      return i18n.t(
        `billing.reason.${reason.type}`,
        getBilledParameters(reason.billed),
      );
    case 'unmetCondition':
      return i18n.t(`billing.condition.${reason.condition}`);
    case 'excludedBySelection':
      return i18n.t('billing.reason.excludedBySelection', {
        name: getItemName(reason.code),
      });
    case 'unmetRequirement':
      return i18n.t('billing.reason.unmetRequirement', {
        name: getItemStem(reason.code),
      });
    case 'wrongQuantity':
      return i18n.t('billing.reason.wrongQuantity', {
        quantity: reason.allowedQuantity,
      });
  }
}

export function describeFlag(flag: Flag): string {
  switch (flag.type) {
    case 'invalidRecord':
      return describeReason(flag.reason);
    case 'invalidItem':
      return i18n.t('billing.flag.invalidItem', {
        name: getItemName(flag.code),
        reason: describeReason(flag.reason),
      });
    case 'missingItem':
      return i18n.t('billing.flag.missingItem', {
        name: getItemName(flag.code),
      });
    case 'missingUnits':
      return i18n.t('billing.flag.missingUnits', {
        name: getItemStem(flag.code),
        unitCount: flag.unitCount,
      });
    case 'repeatedDischargeItem':
      return i18n.t(
        'billing.flag.repeatedDischargeItem',
        getBilledParameters(flag.billed),
      );
    case 'outsideInstruction':
    case 'careLevelMissing':
      return i18n.t(`billing.flag.${flag.type}`);
  }
}

/** Says why an available item applies, or what the nurse must judge before choosing it. */
export function describeAvailableItem(
  { history, isHistoryKnown }: BillingContext,
  code: BillingCode,
): string {
  if (isHistoryKnown && code.family === FAMILIES.dailyFee) {
    return i18n.t('billing.entry.dayInWeek', {
      dayNumber: history.dayNumberInWeek,
    });
  }
  if (isHistoryKnown && code.conditions.includes('laterBilledDay')) {
    return i18n.t('billing.entry.dayInMonth', {
      dayNumber: history.dayNumberInMonth,
    });
  }
  const monthlyLimit = code.frequencyLimits.find(
    limit => limit.period === 'month',
  );
  return joinParts(
    monthlyLimit &&
      i18n.t('billing.entry.monthlyLimit', { limit: monthlyLimit.count }),
    code.note?.[getLanguage()],
  );
}
