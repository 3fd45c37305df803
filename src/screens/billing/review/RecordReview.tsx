import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowsCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Overlay } from '../../../components/Overlay';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionTitle } from '../../../components/SectionTitle';
import { showErrorToast, showToast } from '../../../components/toast';
import { toEntries } from '../../../domain/billing/feeTable';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { priceItems } from '../../../domain/billing/totals';
import { formatDateTime, joinParts } from '../../../i18n/formatters';
import { useConfirmBilling } from '../../../queries/billingReview';
import { useStaffName } from '../../../queries/staff';
import { BillingSummary } from '../BillingSummary';
import { formatTotal } from '../billingText';
import { SectionAction } from '../SectionAction';
import { describeChanges, SuggestionCard } from '../SuggestionCard';
import { BillingFactsCard } from './BillingFactsCard';
import { BillingFactsSheet } from './BillingFactsSheet';
import { EntryCorrection } from './EntryCorrection';
import { FlagBanners } from './reviewRows';
import { useSaveCorrection } from './useSaveCorrection';

interface Props {
  reviewed: ReviewedRecord;
  onClose(): void;
}

function ConfirmButton({
  reviewed: { record, flags },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: confirmBilling, isPending } = useConfirmBilling();

  async function confirmRecord(): Promise<void> {
    const { skippedIds } = await confirmBilling([record]);
    if (skippedIds.length > 0) {
      showToast(t('billing.record.changed'), 'warning');
    } else {
      onClose();
      showToast(t('billing.review.confirmed', { recordCount: 1 }));
    }
  }

  return (
    <Button
      icon={Lock}
      variant={flags.length > 0 ? 'secondary' : 'primary'}
      label={t(
        flags.length > 0
          ? 'billing.record.confirmFlagged'
          : 'billing.record.confirm',
      )}
      loading={isPending}
      onPress={() => confirmRecord().catch(showErrorToast)}
    />
  );
}

/** One record's flags, correction, items and facts, over the month's list. */
export function RecordReview({ reviewed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffName = useStaffName();
  const { saveCorrection, isSaving } = useSaveCorrection();
  // An editor keeps the version that it opened on, so it cannot overwrite a newer one.
  const [editor, setEditor] = useState<{
    part: 'items' | 'facts';
    reviewed: ReviewedRecord;
  }>();
  const { record, patient, items, flags, correction } = reviewed;
  const closeEditor = (): void => setEditor(undefined);

  function renderEditButton(
    part: 'items' | 'facts',
    label: string,
  ): ReactElement {
    return (
      <SectionAction
        label={label}
        onPress={() => setEditor({ part, reviewed })}
      />
    );
  }

  return (
    <Overlay label={patient.name} onClose={onClose}>
      <Screen>
        <ScreenHeader
          title={patient.name}
          subtitle={joinParts(
            formatDateTime(record.startedAt),
            getStaffName(record.authorId),
            t(`common.visitType.${record.visitType}`),
          )}
          onBack={onClose}
        />
        <ScreenBody>
          {record.status === 'locked' && (
            <Banner
              tone="neutral"
              icon={Lock}
              message={t('billing.record.locked')}
            />
          )}
          <FlagBanners flags={flags} />
          {correction && (
            <SuggestionCard
              title={t('billing.record.correction', {
                amount: formatTotal(priceItems(correction)),
              })}
              description={describeChanges(items, correction)}
              applyLabel={t('billing.record.applyCorrection')}
              loading={isSaving}
              onApply={() =>
                saveCorrection(record, {
                  billingEntries: toEntries(correction),
                })
              }
            />
          )}
          <SectionTitle
            title={t('billing.record.items')}
            trailing={renderEditButton('items', t('billing.section.change'))}
          />
          <BillingSummary entries={record.billingEntries} />
          <SectionTitle
            title={t('billing.facts.title')}
            trailing={renderEditButton('facts', t('billing.facts.edit'))}
          />
          <BillingFactsCard facts={record.billingFacts} />
          <RowsCard>
            <ListRow
              title={t('billing.record.openVisit')}
              subtitle={joinParts(
                t('billing.record.plannedMinutes', {
                  minutes: record.plannedMinutes,
                }),
                t(`common.visitType.${record.visitType}`),
              )}
              onPress={() =>
                navigation.navigate('VisitForm', { visitId: record.visitId })
              }
            />
            <ListRow
              title={t('billing.record.openRecord')}
              onPress={() =>
                navigation.navigate('RecordDetail', {
                  patientId: patient.id,
                  recordId: record.id,
                })
              }
            />
            <ListRow
              title={t('billing.record.openPatient')}
              onPress={() =>
                navigation.navigate('PatientDetail', { patientId: patient.id })
              }
            />
          </RowsCard>
        </ScreenBody>
        {record.status === 'submitted' && (
          <ScreenFooter>
            <ConfirmButton reviewed={reviewed} onClose={onClose} />
          </ScreenFooter>
        )}
      </Screen>
      {editor?.part === 'items' && (
        <EntryCorrection reviewed={editor.reviewed} onClose={closeEditor} />
      )}
      {editor?.part === 'facts' && (
        <BillingFactsSheet reviewed={editor.reviewed} onClose={closeEditor} />
      )}
    </Overlay>
  );
}
