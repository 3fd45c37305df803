import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import type { Patient } from '../../../api/schema.generated';
import { Card } from '../../../components/Card';
import { FormChipField } from '../../../components/form/FormChipField';
import { SectionTitle } from '../../../components/SectionTitle';
import { isKana } from '../../../domain/kana';
import { useToday } from '../../../hooks/useNow';
import { describeFieldError } from '../../../i18n/errorMessages';
import { DateField } from './DateField';
import { DuplicateWarning } from './DuplicateWarning';
import { ManagementFields } from './ManagementFields';
import { PatientTextField, PhoneField } from './PatientTextField';
import { SpecialInstructionsField } from './SpecialInstructionsField';

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <Card>{children}</Card>
    </>
  );
}

/** `patient` is undefined for a new patient. */
export function PatientFormSections({
  patientId,
  patient,
}: {
  patientId: string;
  patient: Patient | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Section title={t('patients.detail.basicInfo')}>
        <PatientTextField name="name" required />
        <PatientTextField
          name="kana"
          required
          validate={text =>
            isKana(text) ? undefined : describeFieldError('invalid_kana')
          }
        />
        <DateField
          name="birthDate"
          required
          placeholder={t('patients.form.birthDateExample')}
          validateDate={date =>
            date > today ? describeFieldError('future_date') : undefined
          }
        />
        <DuplicateWarning patientId={patientId} />
        <FormChipField
          name="sex"
          label={t('patients.field.sex')}
          clearable
          options={ENUM_VALUES.Sex.map(value => ({
            value,
            label: t(`patients.sex.${value}`),
          }))}
        />
      </Section>

      <Section title={t('patients.form.insurance')}>
        <FormChipField
          name="insuranceType"
          label={t('patients.field.insuranceType')}
          required
          options={ENUM_VALUES.InsuranceType.map(value => ({
            value,
            label: t(`common.insuranceType.${value}`),
          }))}
        />
        <FormChipField
          name="careLevel"
          label={t('patients.field.careLevel')}
          clearable
          options={ENUM_VALUES.CareLevel.map(value => ({
            value,
            label: t(`common.careLevel.${value}`),
          }))}
        />
      </Section>

      <Section title={t('patients.form.medical')}>
        <PatientTextField name="diagnosis" />
        <PatientTextField
          name="allergies"
          hint={t('patients.form.allergiesHint')}
        />
        <PatientTextField name="doctorName" />
        <PhoneField name="doctorPhone" />
      </Section>

      <Section title={t('patients.form.instruction')}>
        <DateField
          name="instructionStart"
          placeholder={t('patients.form.dateExample')}
        />
        <DateField
          name="instructionEnd"
          placeholder={t('patients.form.dateExample')}
        />
        <SpecialInstructionsField />
      </Section>

      <Section title={t('patients.form.contact')}>
        <PatientTextField name="address" />
        <PhoneField name="phone" />
        <PatientTextField
          name="emergencyContact"
          multiline
          placeholder={t('patients.form.emergencyContactExample')}
        />
        <PatientTextField name="notes" multiline />
      </Section>

      <Section title={t('patients.form.management')}>
        <ManagementFields patient={patient} />
      </Section>
    </>
  );
}
