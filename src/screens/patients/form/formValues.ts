import type { ValidationErrors } from 'final-form';
import { parseDateInput, toDateInput } from '../../../domain/dateInput';
import {
  pickPatientFields,
  type PatientFields,
} from '../../../domain/patientEdit';
import { parsePhoneNumber } from '../../../domain/phone';
import { removeInvisibleCharacters } from '../../../domain/text';
import { i18n } from '../../../i18n';

type DateFieldName = 'birthDate' | 'instructionStart' | 'instructionEnd';

/** Dates are held as typed, and the insurance type may be unchosen. */
export type PatientFormValues = Omit<
  PatientFields,
  DateFieldName | 'insuranceType'
> &
  Record<DateFieldName, string> &
  Partial<Pick<PatientFields, 'insuranceType'>>;

export const EMPTY_FORM_VALUES: PatientFormValues = {
  name: '',
  kana: '',
  birthDate: '',
  sex: null,
  careLevel: null,
  diagnosis: '',
  allergies: '',
  doctorName: '',
  doctorPhone: '',
  instructionStart: '',
  instructionEnd: '',
  specialInstructions: [],
  address: '',
  phone: '',
  emergencyContact: '',
  status: 'active',
  notes: '',
  patientNo: '',
  assignedStaffIds: [],
  billingFlags: [],
};

export function toFormValues(fields: PatientFields): PatientFormValues {
  const { birthDate, instructionStart, instructionEnd } = fields;
  return {
    ...pickPatientFields(fields),
    birthDate: toDateInput(birthDate),
    instructionStart: instructionStart ? toDateInput(instructionStart) : '',
    instructionEnd: instructionEnd ? toDateInput(instructionEnd) : '',
  };
}

function cleanText(text: string): string {
  return removeInvisibleCharacters(text).trim();
}

/** `values` must have passed the form's validation. */
export function toPatientFields(values: PatientFormValues): PatientFields {
  const { insuranceType } = values;
  const { date: birthDate } = parseDateInput(values.birthDate);
  if (!birthDate || !insuranceType) {
    throw new Error('toPatientFields requires birthDate and insuranceType');
  }
  return {
    ...values,
    birthDate,
    insuranceType,
    name: cleanText(values.name),
    kana: cleanText(values.kana),
    patientNo: cleanText(values.patientNo),
    diagnosis: cleanText(values.diagnosis),
    allergies: cleanText(values.allergies),
    doctorName: cleanText(values.doctorName),
    address: cleanText(values.address),
    emergencyContact: cleanText(values.emergencyContact),
    notes: cleanText(values.notes),
    phone: parsePhoneNumber(values.phone) ?? '',
    doctorPhone: parsePhoneNumber(values.doctorPhone) ?? '',
    instructionStart: parseDateInput(values.instructionStart).date ?? null,
    instructionEnd: parseDateInput(values.instructionEnd).date ?? null,
  };
}

export function validateInstructionPeriod(
  values: PatientFormValues,
): ValidationErrors {
  const { date: start } = parseDateInput(values.instructionStart);
  const { date: end } = parseDateInput(values.instructionEnd);
  return start && end && end < start
    ? { instructionEnd: i18n.t('patients.form.instructionEndBeforeStart') }
    : undefined;
}
