import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { parseDateInput } from '../../../domain/dateInput';
import type { Prompt } from '../../../hooks/usePrompt';
import { i18n } from '../../../i18n';
import { useSameIdentityPatients } from '../../../queries/duplicatePatients';
import { formatPatientNo, joinList } from '../patientText';

const VALUE_ONLY = { subscription: { value: true } };

function describeDuplicates(patients: Patient[]): string {
  return i18n.t('patients.duplicate.message', {
    patients: joinList(
      patients.map(patient => `${patient.name} ${formatPatientNo(patient)}`),
    ),
  });
}

/** Warns as soon as the name and birth date are typed, before the rest of the form is. */
export function DuplicateWarning({
  patientId,
}: {
  patientId: string;
}): ReactElement | null {
  const name = useField<string>('name', VALUE_ONLY).input.value;
  const birthDate = useField<string>('birthDate', VALUE_ONLY).input.value;
  const duplicates = useSameIdentityPatients(
    name,
    parseDateInput(birthDate).date,
  ).filter(({ id }) => id !== patientId);
  return duplicates.length > 0 ? (
    <Banner message={describeDuplicates(duplicates)} />
  ) : null;
}

/** Answered with whether to save anyway. */
export function DuplicateSheet({
  prompt: { question: duplicates, resolve },
}: {
  prompt: Prompt<Patient[], boolean>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('patients.duplicate.title')}
      message={describeDuplicates(duplicates)}
      confirmLabel={t('patients.duplicate.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={() => resolve(true)}
      onCancel={() => resolve(false)}
    />
  );
}
