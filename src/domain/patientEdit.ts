/** The editable part of a patient, and how two concurrent edits of it combine. */
import type { Patient } from '../api/schema.generated';
import { toSearchKey } from './search';

const PATIENT_FIELD_NAMES = [
  'name',
  'kana',
  'birthDate',
  'sex',
  'insuranceType',
  'careLevel',
  'diagnosis',
  'allergies',
  'doctorName',
  'doctorPhone',
  'instructionStart',
  'instructionEnd',
  'specialInstructions',
  'address',
  'phone',
  'emergencyContact',
  'status',
  'notes',
  'patientNo',
  'assignedStaffIds',
  'billingFlags',
] as const satisfies (keyof Patient)[];

export type PatientFieldName = (typeof PATIENT_FIELD_NAMES)[number];
export type PatientFields = Pick<Patient, PatientFieldName>;

/** The order of a list carries no meaning, and neither does white space around a text. */
function toComparableText(value: PatientFields[PatientFieldName]): string {
  if (!Array.isArray(value)) {
    return value?.trim() ?? '';
  }
  return value
    .map(item => (typeof item === 'string' ? item : item.start + item.end))
    .sort()
    .join();
}

export function listChangedFields(
  before: PatientFields,
  after: PatientFields,
): PatientFieldName[] {
  return PATIENT_FIELD_NAMES.filter(
    name => toComparableText(before[name]) !== toComparableText(after[name]),
  );
}

/** Returns the fields that `edited` and `stored` both changed from `original`, to different values. */
export function listConflictingFields(
  original: PatientFields,
  edited: PatientFields,
  stored: PatientFields,
): PatientFieldName[] {
  const storedChanges = listChangedFields(original, stored);
  const differences = listChangedFields(edited, stored);
  return listChangedFields(original, edited).filter(
    name => storedChanges.includes(name) && differences.includes(name),
  );
}

function pickFields(
  source: PatientFields,
  fieldNames: readonly PatientFieldName[],
): Partial<PatientFields> {
  return Object.fromEntries(fieldNames.map(name => [name, source[name]]));
}

/** Drops what only the server sets, such as the id and the version. */
export function pickPatientFields(patient: PatientFields): PatientFields {
  return pickFields(patient, PATIENT_FIELD_NAMES) as PatientFields;
}

/** Returns `fieldNames` from `edited` and every other field from `stored`. */
export function mergeFields(
  stored: PatientFields,
  edited: PatientFields,
  fieldNames: readonly PatientFieldName[],
): PatientFields {
  return { ...pickPatientFields(stored), ...pickFields(edited, fieldNames) };
}

export type PatientIdentity = Pick<Patient, 'name' | 'birthDate'>;

/** Ignores spacing and kanji variants in the name. */
export function hasSameIdentity(
  first: PatientIdentity,
  second: PatientIdentity,
): boolean {
  return (
    first.birthDate === second.birthDate &&
    toSearchKey(first.name) === toSearchKey(second.name)
  );
}
