import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import type { BillingFacts } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import {
  FormChipField,
  FormMultiChipField,
} from '../../../components/form/FormChipField';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { createBillingFacts } from '../../../domain/billing/facts';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { useProfile } from '../../../queries/session';
import { useStaffList } from '../../../queries/staff';
import { useSaveCorrection } from './useSaveCorrection';

function BillingFactsFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormChipField
        name="profession"
        label={t('billing.facts.profession')}
        options={ENUM_VALUES.Profession.map(value => ({
          value,
          label: t(`common.profession.${value}`),
        }))}
      />
      <FormChipField
        name="insuranceType"
        label={t('billing.facts.insuranceType')}
        options={ENUM_VALUES.InsuranceType.map(value => ({
          value,
          label: t(`common.insuranceType.${value}`),
        }))}
      />
      <FormChipField
        clearable
        name="careLevel"
        label={t('billing.facts.careLevel')}
        options={ENUM_VALUES.CareLevel.map(value => ({
          value,
          label: t(`common.careLevel.${value}`),
        }))}
      />
      <FormMultiChipField
        name="patientFlags"
        label={t('billing.facts.patientFlags')}
        options={ENUM_VALUES.PatientFlag.map(value => ({
          value,
          label: t(`common.patientFlag.${value}`),
        }))}
      />
      <FormMultiChipField
        name="agencyFlags"
        label={t('billing.facts.agencyFlags')}
        options={ENUM_VALUES.AgencyFlag.map(value => ({
          value,
          label: t(`common.agencyFlag.${value}`),
        }))}
      />
    </>
  );
}

interface Props {
  reviewed: ReviewedRecord;
  onClose(): void;
}

/** Corrects the facts that one record was submitted with. */
export function BillingFactsSheet({
  reviewed: { record, patient },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { agency } = useProfile();
  const author = useStaffList().data?.find(
    staff => staff.id === record.authorId,
  );
  const { saveCorrection, isSaving } = useSaveCorrection(onClose);
  const currentFacts = createBillingFacts(
    patient,
    author ?? record.billingFacts,
    agency,
  );

  return (
    <Form<BillingFacts>
      initialValues={record.billingFacts}
      subscription={{}}
      onSubmit={billingFacts => saveCorrection(record, { billingFacts })}
      render={({ form }) => (
        <Sheet
          title={t('billing.facts.edit')}
          onClose={onClose}
          footer={
            <Button
              label={t('common.save')}
              loading={isSaving}
              onPress={form.submit}
            />
          }
        >
          <Typography color="textMuted">
            {t('billing.facts.message')}
          </Typography>
          <Button
            compact
            variant="secondary"
            icon={RefreshCw}
            label={t('billing.facts.useCurrent')}
            onPress={() => form.reset(currentFacts)}
          />
          <BillingFactsFields />
        </Sheet>
      )}
    />
  );
}
