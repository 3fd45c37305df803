import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ScreenFooter } from '../../../components/Screen';
import { showErrorToast, showToast } from '../../../components/toast';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { useConfirmBilling } from '../../../queries/billingReview';

interface Props {
  showsButton: boolean;
  selectedRecords: ReviewedRecord[];
  onConfirmed(skippedIds: string[]): void;
}

export function BulkConfirmation({
  showsButton,
  selectedRecords,
  onConfirmed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirmBilling = useConfirmBilling();
  // The versions that were on screen when the question was asked.
  const [askedRecords, setAskedRecords] = useState<ReviewedRecord[]>();

  function confirmRecords(records: ReviewedRecord[]): void {
    confirmBilling.mutate(
      records.map(({ record }) => record),
      {
        onError: showErrorToast,
        onSuccess({ confirmedIds, skippedIds }) {
          setAskedRecords(undefined);
          onConfirmed(skippedIds);
          if (skippedIds.length > 0) {
            showToast(
              t('billing.review.partlyConfirmed', {
                recordCount: skippedIds.length,
              }),
              'warning',
            );
          } else {
            showToast(
              t('billing.review.confirmed', {
                recordCount: confirmedIds.length,
              }),
            );
          }
        },
      },
    );
  }

  const recordCount = selectedRecords.length;
  return (
    <>
      {showsButton && (
        <ScreenFooter>
          <Button
            icon={Lock}
            label={
              recordCount > 0
                ? t('billing.review.confirmSelected', { recordCount })
                : t('billing.review.selectPrompt')
            }
            disabled={recordCount === 0}
            onPress={() => setAskedRecords(selectedRecords)}
          />
        </ScreenFooter>
      )}
      {askedRecords && (
        <ConfirmSheet
          title={t('billing.review.confirmTitle', {
            recordCount: askedRecords.length,
          })}
          message={t('billing.review.confirmMessage')}
          confirmLabel={t('billing.review.confirm')}
          loading={confirmBilling.isPending}
          onConfirm={() => confirmRecords(askedRecords)}
          onCancel={() => setAskedRecords(undefined)}
        />
      )}
    </>
  );
}
