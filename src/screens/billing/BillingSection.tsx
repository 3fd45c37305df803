import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { BillingEntryInput } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldFrame';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import {
  isCharged,
  toEntries,
  toItems,
  type BillingItem,
  type FeeTable,
} from '../../domain/billing/feeTable';
import { priceItems } from '../../domain/billing/totals';
import { isDateCoveredByInstruction } from '../../domain/instruction';
import { spacing } from '../../theme';
import { BillingEntry } from './BillingEntry';
import { BillingNotices } from './BillingNotices';
import { BillingSuggestion } from './BillingSuggestion';
import { BillingSummary } from './BillingSummary';
import { SectionAction } from './SectionAction';
import { useFeeTable } from './useFeeTable';
import { useRecordBilling, type EditedRecord } from './useRecordBilling';

interface Props extends EditedRecord {
  entries: readonly BillingEntryInput[];
  onChange(entries: BillingEntryInput[]): void;
  error?: string;
}

function BillingSectionContent({
  feeTable,
  entries,
  onChange,
  error,
  ...editedRecord
}: Props & { feeTable: FeeTable }): ReactElement {
  const { t } = useTranslation();
  const { patient } = editedRecord;
  const { context, isHistoryLoading } = useRecordBilling(
    feeTable,
    editedRecord,
  );
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const items = toItems(feeTable, entries);

  function changeItems(changedItems: BillingItem[]): void {
    onChange(toEntries(changedItems));
  }

  function openEntry(): void {
    Keyboard.dismiss();
    setIsEntryOpen(true);
  }

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('billing.title')}
        trailing={
          <SectionAction
            label={t(
              items.length > 0
                ? 'billing.section.change'
                : 'billing.section.choose',
            )}
            onPress={openEntry}
          />
        }
      />
      {items.length > 0 && <BillingSummary entries={priceItems(items)} />}
      <BillingSuggestion
        context={context}
        items={items}
        isHistoryLoading={isHistoryLoading}
        onApply={changeItems}
      />
      {error ? <FieldError message={error} /> : null}
      {!isHistoryLoading && <BillingNotices context={context} />}
      {items.some(isCharged) &&
        !isDateCoveredByInstruction(patient, context.date) && (
          <Banner message={t('billing.notice.outsideInstruction')} />
        )}
      {isEntryOpen && (
        <BillingEntry
          context={context}
          patientName={patient.name}
          items={items}
          onChange={changeItems}
          onClose={() => setIsEntryOpen(false)}
          action={
            <Button
              label={t('common.done')}
              onPress={() => setIsEntryOpen(false)}
            />
          }
        />
      )}
    </View>
  );
}

/** The record editor's billing: the suggestion, the chosen items and the way to Billing Entry. */
export function BillingSection(props: Props): ReactElement {
  const { t } = useTranslation();
  const { feeTable, query } = useFeeTable();
  if (feeTable) {
    return <BillingSectionContent {...props} feeTable={feeTable} />;
  }
  return query.error ? (
    <Banner
      icon={CloudOff}
      message={t('billing.notice.feeTableMissing')}
      onPress={() => query.refetch()}
    />
  ) : (
    <Skeleton cardCount={1} />
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
