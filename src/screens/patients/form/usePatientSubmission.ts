import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../../api/errors';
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

interface Questions {
  confirmDuplicates(duplicates: Patient[]): Promise<boolean>;
  /** Resolves to the fields that keep their stored value, or to null to stop. */
  resolveConflict(conflict: FieldConflict): Promise<PatientFieldName[] | null>;
}

/**
 * Returns a function that saves the form, and resolves to null when the user stops at a question.
 * `original` is the patient that the form started from, or undefined for a new one.
 */
export function usePatientSubmission(
  original: Patient | undefined,
  { confirmDuplicates, resolveConflict }: Questions,
): (edited: PatientFields) => Promise<Patient | null> {
  const api = useApi();
  const { mutateAsync: savePatient } = useSavePatient();
  const [id] = useState(() => original?.id ?? createUuid());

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

  return async edited => {
    if (original && hasSameIdentity(original, edited)) {
      return saveEdit(original, edited);
    }
    const matches = await fetchSameIdentityPatients(api, edited);
    const duplicates = matches.filter(match => match.id !== id);
    if (duplicates.length > 0 && !(await confirmDuplicates(duplicates))) {
      return null;
    }
    // A new patient matches itself when an earlier save arrived and its response was lost.
    const base = original ?? matches.find(match => match.id === id);
    return base
      ? saveEdit(base, {
          ...edited,
          patientNo: edited.patientNo || base.patientNo,
        })
      : savePatient({ ...edited, id });
  };
}
