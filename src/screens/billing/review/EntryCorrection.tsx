import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { toEntries } from '../../../domain/billing/feeTable';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { subtractItems } from '../../../domain/billing/suggestion';
import { BillingEntry } from '../BillingEntry';
import { useSaveCorrection } from './useSaveCorrection';

interface Props {
  reviewed: ReviewedRecord;
  onClose(): void;
}

/** Billing Entry for a submitted record, saved by the manager. */
export function EntryCorrection({ reviewed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { saveCorrection, isSaving } = useSaveCorrection(onClose);
  const [items, setItems] = useState(reviewed.items);
  const [isAskingToLeave, setIsAskingToLeave] = useState(false);
  const { record, patient, context } = reviewed;
  const isChanged =
    items.length !== reviewed.items.length ||
    subtractItems(items, reviewed.items).length > 0;
  const needsItem = items.length === 0 && record.visitStatus !== 'cancelled';

  return (
    <BillingEntry
      allowsOverride
      context={context}
      patientName={patient.name}
      items={items}
      onChange={setItems}
      onClose={isChanged ? () => setIsAskingToLeave(true) : onClose}
      action={
        <Button
          label={t(needsItem ? 'billing.entry.needsItem' : 'common.save')}
          disabled={needsItem}
          loading={isSaving}
          onPress={
            isChanged
              ? () =>
                  saveCorrection(record, { billingEntries: toEntries(items) })
              : onClose
          }
        />
      }
    >
      {isAskingToLeave && (
        <DiscardChangesSheet
          onConfirm={onClose}
          onCancel={() => setIsAskingToLeave(false)}
        />
      )}
    </BillingEntry>
  );
}
