import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/errors';
import type { BilledRecord } from '../../../api/schema.generated';
import { showErrorToast, showToast } from '../../../components/toast';
import {
  useCorrectBilling,
  type BillingCorrection,
} from '../../../queries/billingReview';

interface CorrectionSaver {
  isSaving: boolean;
  saveCorrection(
    record: BilledRecord,
    changes: Omit<BillingCorrection, 'record'>,
  ): void;
}

/** Saves and reports the outcome. `onFinished` follows a success or a stale version; other failures can be retried. */
export function useSaveCorrection(onFinished?: () => void): CorrectionSaver {
  const { t } = useTranslation();
  const { mutate, isPending } = useCorrectBilling();
  return {
    isSaving: isPending,
    saveCorrection: (record, changes) =>
      mutate(
        { record, ...changes },
        {
          onSuccess(saved) {
            onFinished?.();
            const isReopened =
              record.status === 'locked' && saved.status !== 'locked';
            showToast(
              t(
                isReopened
                  ? 'billing.record.correctedLocked'
                  : 'billing.record.corrected',
              ),
            );
          },
          onError(error) {
            if (
              error instanceof ApiError &&
              error.body.code === 'stale_version'
            ) {
              onFinished?.();
              showToast(t('billing.record.changed'), 'warning');
            } else {
              showErrorToast(error);
            }
          },
        },
      ),
  };
}
