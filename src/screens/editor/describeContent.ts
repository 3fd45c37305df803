import { LIMITS } from '../../api/constraints.generated';
import type { FieldErrorCode } from '../../api/schema.generated';
import { getTokyoDate } from '../../domain/calendar';
import { formatVitalValue, type VitalName } from '../../domain/vitals';
import { i18n } from '../../i18n';
import { describeFieldError } from '../../i18n/errorMessages';
import { formatInteger, formatTime } from '../../i18n/formatters';

/** 体温 ℃ */
export function formatVitalLabel(name: VitalName): string {
  return `${i18n.t(`common.vital.${name}`)} ${i18n.t(`common.vitalUnit.${name}`)}`;
}

/** 36.5, or 測定なし */
export function formatReading(
  name: VitalName,
  value: number | null | undefined,
): string {
  return typeof value === 'number'
    ? formatVitalValue(name, value)
    : i18n.t('editor.vitals.notMeasured');
}

/** 14:00, 翌0:40, or 訪問中 */
export function formatEnd(startedAt: string, endedAt: string | null): string {
  if (endedAt === null) {
    return i18n.t('editor.times.open');
  }
  const time = formatTime(endedAt);
  return getTokyoDate(endedAt) > getTokyoDate(startedAt)
    ? i18n.t('editor.times.nextDay', { time })
    : time;
}

export function describeVitalError(
  name: VitalName,
  code: FieldErrorCode,
): string {
  const { minimum, maximum } = LIMITS.Vitals[name];
  return code === 'out_of_range'
    ? i18n.t('common.validation.range', {
        minimum: formatVitalValue(name, minimum),
        maximum: formatVitalValue(name, maximum),
      })
    : describeFieldError(code);
}

export function describeTextError(
  name: 'body' | 'handoverNote',
  code: FieldErrorCode,
): string {
  switch (code) {
    case 'required':
      return i18n.t('editor.body.required');
    case 'too_long':
      return i18n.t('common.validation.maxLength', {
        limit: formatInteger(LIMITS.RecordInput[name].maxLength),
      });
    default:
      return describeFieldError(code);
  }
}
