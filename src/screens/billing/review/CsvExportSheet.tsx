import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { describeError } from '../../../i18n/errorMessages';
import { formatMonth } from '../../../i18n/formatters';
import { useShareBillingCsv } from '../../../queries/exports';

interface Props {
  month: string;
  unconfirmedCount: number;
  onClose(): void;
}

export function CsvExportSheet({
  month,
  unconfirmedCount,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const shareCsv = useShareBillingCsv();
  return (
    <ConfirmSheet
      title={t('billing.review.exportCsv')}
      message={t('billing.review.exportMessage', { month: formatMonth(month) })}
      confirmLabel={t('billing.review.shareCsv')}
      loading={shareCsv.isPending}
      onConfirm={() => shareCsv.mutate(month, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {unconfirmedCount > 0 && (
        <Banner
          message={t('billing.review.exportUnconfirmed', {
            recordCount: unconfirmedCount,
          })}
        />
      )}
      {shareCsv.error && (
        <Banner tone="danger" message={describeError(shareCsv.error)} />
      )}
    </ConfirmSheet>
  );
}
