import { ApiError } from '../../../api/errors';
import { getData } from '../../../api/responses';
import type { Patient } from '../../../api/schema.generated';
import {
  hasSameIdentity,
  listChangedFields,
  listConflictingFields,
  mergeFields,
  type PatientFieldName,
  type PatientFields,
} from '../../../domain/patientEdit';
import { fetchSameIdentityPatients } from '../../../queries/duplicatePatients';
import { useSavePatient } from '../../../queries/patients';
import { useApi } from '../../../queries/session';
import type { FieldConflict } from './FieldConflictSheet';

interface PromptCallbacks {
  confirmDuplicates(duplicates: Patient[]): Promise<boolean>;
  /** Resolves to the fields that keep their stored value, or to null to stop. */
  resolveConflict(conflict: FieldConflict): Promise<PatientFieldName[] | null>;
}

/**
 * Returns a function that saves the form, and resolves to null when the user cancels a prompt.
 * `original` is the patient that the form started from, or undefined for a new one.
 */
export function usePatientSubmission(
  id: string,
  original: Patient | undefined,
  { confirmDuplicates, resolveConflict }: PromptCallbacks,
): (edited: PatientFields) => Promise<Patient | null> {
  const api = useApi();
  const { mutateAsync: savePatient } = useSavePatient();

  /** On a stale version, applies only the user's own changes to the stored patient. */
  async function saveEdit(
    base: Patient,
    edited: PatientFields,
  ): Promise<Patient | null> {
    try {
      return await savePatient({ ...edited, id, version: base.version });
    } catch (error) {
      if (!(error instanceof ApiError && error.body.code === 'stale_version')) {
        throw error;
      }
      const stored = error.body.currentResource as Patient;
      const fieldNames = listConflictingFields(base, edited, stored);
      const storedNames =
        fieldNames.length > 0
          ? await resolveConflict({ edited, stored, fieldNames })
          : [];
      if (!storedNames) {
        return null;
      }
      const editedNames = listChangedFields(base, edited).filter(
        name => !storedNames.includes(name),
      );
      return saveEdit(stored, mergeFields(stored, edited, editedNames));
    }
  }

  /** `id` is a duplicate when an earlier save arrived and its response was lost; that patient is then updated. */
  async function createPatient(edited: PatientFields): Promise<Patient | null> {
    try {
      return await savePatient({ ...edited, id });
    } catch (error) {
      if (!(
        error instanceof ApiError && error.body.fieldErrors?.id === 'duplicate'
      )) {
        throw error;
      }
      const stored = await getData(
        api.GET('/patients/{id}', { params: { path: { id } } }),
      );
      const patientNo = edited.patientNo || stored.patientNo;
      return saveEdit(stored, { ...edited, patientNo });
    }
  }

  return async edited => {
    if (original && hasSameIdentity(original, edited)) {
      return saveEdit(original, edited);
    }
    const matches = await fetchSameIdentityPatients(api, edited);
    const duplicates = matches.filter(match => match.id !== id);
    if (duplicates.length > 0 && !(await confirmDuplicates(duplicates))) {
      return null;
    }
    return original ? saveEdit(original, edited) : createPatient(edited);
  };
}
