import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { UnreachableError } from '../../api/errors';
import type { Patient } from '../../api/schema.generated';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import type { PatientFieldName } from '../../domain/patientEdit';
import { usePrompt } from '../../hooks/usePrompt';
import type { MainScreenProps } from '../../navigation/routes';
import { usePatient } from '../../queries/patients';
import { CancelFutureVisitsSheet } from '../schedule/CancelFutureVisitsSheet';
import { DuplicateSheet } from './form/DuplicateWarning';
import {
  FieldConflictSheet,
  type FieldConflict,
} from './form/FieldConflictSheet';
import {
  EMPTY_FORM_VALUES,
  toFormValues,
  toPatientFields,
  validateInstructionPeriod,
  type PatientFormValues,
} from './form/formValues';
import { PatientFormSections } from './form/PatientFormSections';
import { usePatientSubmission } from './form/usePatientSubmission';

interface PatientFormProps extends Pick<
  MainScreenProps<'PatientForm'>,
  'navigation'
> {
  /** Undefined for a new patient. Read once, as the base of the edit. */
  patient: Patient | undefined;
}

function PatientForm({ navigation, patient }: PatientFormProps): ReactElement {
  const { t } = useTranslation();
  const [original] = useState(patient);
  const [patientId] = useState(() => original?.id ?? createUuid());
  const [savedPatient, setSavedPatient] = useState<Patient>();
  const [duplicatePrompt, confirmDuplicates] = usePrompt<Patient[], boolean>();
  const [conflictPrompt, resolveConflict] = usePrompt<
    FieldConflict,
    PatientFieldName[] | null
  >();
  const [cancellationPrompt, offerCancellation] = usePrompt<Patient, void>();
  const submitPatient = usePatientSubmission(patientId, original, {
    confirmDuplicates,
    resolveConflict,
  });

  async function submitValues(
    values: PatientFormValues,
  ): Promise<SubmissionErrors> {
    try {
      const result = await submitPatient(toPatientFields(values));
      if (!result) {
        return { [FORM_ERROR]: t('patients.form.notSaved') };
      }
      setSavedPatient(result);
      return undefined;
    } catch (error) {
      if (error instanceof UnreachableError) {
        return { [FORM_ERROR]: t('patients.form.offline') };
      }
      throw error;
    }
  }

  async function finishEditing(saved: Patient): Promise<void> {
    showToast(t('common.saved'));
    if (
      original &&
      saved.status !== 'active' &&
      saved.status !== original.status
    ) {
      await offerCancellation(saved);
    }
    navigation.popTo('PatientDetail', { patientId: saved.id });
  }

  return (
    <>
      <FormScreen
        header={
          <ScreenHeader
            title={t(
              original ? 'patients.form.editTitle' : 'patients.form.newTitle',
            )}
            subtitle={original?.name}
            onBack={navigation.goBack}
          />
        }
        initialValues={original ? toFormValues(original) : EMPTY_FORM_VALUES}
        validate={validateInstructionPeriod}
        submitLabel={t('common.save')}
        onSubmit={submitValues}
        onSubmitted={() => savedPatient && finishEditing(savedPatient)}
      >
        <PatientFormSections patientId={patientId} patient={original} />
      </FormScreen>
      {duplicatePrompt && <DuplicateSheet prompt={duplicatePrompt} />}
      {conflictPrompt && <FieldConflictSheet prompt={conflictPrompt} />}
      {cancellationPrompt && (
        <CancelFutureVisitsSheet
          patient={cancellationPrompt.question}
          onClose={cancellationPrompt.resolve}
        />
      )}
    </>
  );
}

export function PatientFormScreen({
  navigation,
  route,
}: MainScreenProps<'PatientForm'>): ReactElement {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const query = usePatient(patientId);
  return patientId && !query.data ? (
    <QueryScreen title={t('patients.form.editTitle')} query={query} />
  ) : (
    <PatientForm navigation={navigation} patient={query.data} />
  );
}
