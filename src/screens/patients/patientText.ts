/** Formats a patient's data in the current language. */
import type { Patient } from '../../api/schema.generated';
import { getAge } from '../../domain/calendar';
import { toEraDate } from '../../domain/era';
import type { PatientFieldName, PatientFields } from '../../domain/patientEdit';
import { i18n } from '../../i18n';
import { formatFullDate, formatRange } from '../../i18n/formatters';

/** 昭和17年4月2日 */
export function formatEraDate(date: string): string {
  const eraDate = toEraDate(date);
  if (!eraDate) {
    return formatFullDate(date);
  }
  return i18n.t('patients.date.eraDate', {
    ...eraDate,
    era: i18n.t(`patients.date.era.${eraDate.era}`),
    year: eraDate.year === 1 ? i18n.t('patients.date.firstYear') : eraDate.year,
  });
}

/** 昭和17年4月2日（1942/4/2） */
export function formatInBothCalendars(date: string): string {
  return i18n.t('patients.date.bothCalendars', {
    eraDate: formatEraDate(date),
    date: formatFullDate(date),
  });
}

/** 84歳 */
export function formatAge(birthDate: string, today: string): string {
  return i18n.t('patients.age', { age: getAge(birthDate, today) });
}

/** No. 0042 */
export function formatPatientNo({
  patientNo,
}: Pick<Patient, 'patientNo'>): string {
  return i18n.t('patients.number', { patientNo });
}

/** 2026/10/23〜2027/1/22, or '' when both dates are missing. */
export function formatPeriod(start: string | null, end: string | null): string {
  return start || end
    ? formatRange(
        start ? formatFullDate(start) : '',
        end ? formatFullDate(end) : '',
      )
    : '';
}

/** One period per line. */
export function formatPeriods(
  periods: { start: string | null; end: string | null }[],
): string {
  return periods.map(({ start, end }) => formatPeriod(start, end)).join('\n');
}

export function joinList(items: string[]): string {
  return items.join(i18n.t('patients.listSeparator'));
}

/** Returns '' for a field that is not set. */
export function formatPatientField(
  fields: PatientFields,
  name: PatientFieldName,
  getStaffName: (staffId: string) => string,
): string {
  switch (name) {
    case 'birthDate':
    case 'instructionStart':
    case 'instructionEnd':
      return fields[name] ? formatInBothCalendars(fields[name]) : '';
    case 'sex':
      return fields.sex ? i18n.t(`patients.sex.${fields.sex}`) : '';
    case 'careLevel':
      return fields.careLevel
        ? i18n.t(`common.careLevel.${fields.careLevel}`)
        : '';
    case 'insuranceType':
      return i18n.t(`common.insuranceType.${fields.insuranceType}`);
    case 'status':
      return i18n.t(`patients.status.${fields.status}`);
    case 'specialInstructions':
      return joinList(
        fields.specialInstructions.map(({ start, end }) =>
          formatPeriod(start, end),
        ),
      );
    case 'assignedStaffIds':
      return joinList(fields.assignedStaffIds.map(getStaffName));
    case 'billingFlags':
      return joinList(
        fields.billingFlags.map(flag => i18n.t(`common.patientFlag.${flag}`)),
      );
    default:
      return fields[name];
  }
}
