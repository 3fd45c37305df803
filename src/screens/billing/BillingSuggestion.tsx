import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { BillingContext } from '../../domain/billing/context';
import { evaluateItem } from '../../domain/billing/evaluator';
import { isCharged, type BillingItem } from '../../domain/billing/feeTable';
import { findNoChargeReason } from '../../domain/billing/selection';
import { subtractItems, suggestItems } from '../../domain/billing/suggestion';
import { priceItems } from '../../domain/billing/totals';
import { joinParts } from '../../i18n/formatters';
import {
  describeReason,
  formatItemNames,
  formatTotal,
  getItemStem,
} from './billingText';
import { describeChanges, SuggestionCard } from './SuggestionCard';

function describeSuggestion(
  context: BillingContext,
  suggestedItems: BillingItem[],
): string {
  const reason = suggestedItems.some(isCharged)
    ? undefined
    : findNoChargeReason(context);
  return joinParts(
    formatItemNames(suggestedItems, getItemStem),
    reason && describeReason(reason),
  );
}

interface Props {
  context: BillingContext;
  items: BillingItem[];
  isHistoryLoading: boolean;
  onApply(items: BillingItem[]): void;
}

/** Offers the suggestion, and offers it again whenever the chosen items fall behind the visit's facts. */
export function BillingSuggestion({
  context,
  items,
  isHistoryLoading,
  onApply,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const suggestedItems = suggestItems(context, items);
  const amount = formatTotal(priceItems(suggestedItems));
  const action = {
    applyLabel: t('billing.section.apply'),
    onApply: () => onApply(suggestedItems),
  };

  if (items.length === 0) {
    return isHistoryLoading ? (
      <SuggestionCard
        {...action}
        loading
        title={t('billing.title')}
        description={t('billing.section.checkingHistory')}
      />
    ) : (
      <SuggestionCard
        {...action}
        title={t('billing.section.suggestion', { amount })}
        description={describeSuggestion(context, suggestedItems)}
      />
    );
  }
  const hasInvalidItem = items.some(item => evaluateItem(context, item, items));
  const hasMissingItem = subtractItems(suggestedItems, items).length > 0;
  if (isHistoryLoading || !(hasInvalidItem || hasMissingItem)) {
    return null;
  }
  return (
    <>
      {hasInvalidItem && <Banner message={t('billing.section.outdated')} />}
      <SuggestionCard
        {...action}
        title={t('billing.section.revisedSuggestion', { amount })}
        description={describeChanges(items, suggestedItems)}
      />
    </>
  );
}
