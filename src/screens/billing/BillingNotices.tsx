import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import {
  isCareLevelMissing,
  type BillingContext,
} from '../../domain/billing/context';

/** Names the missing facts that limit the suggestion. */
export function BillingNotices({
  context,
}: {
  context: BillingContext;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!context.isHistoryKnown && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          message={t('billing.notice.historyUnknown')}
        />
      )}
      {isCareLevelMissing(context) && (
        <Banner message={t('billing.notice.careLevelMissing')} />
      )}
    </>
  );
}
