import type { Vitals } from '../../api/schema.generated';
import { MEASURES, type Measure } from '../../domain/trend';
import { formatVitalValue, isUnusualVital } from '../../domain/vitals';
import { i18n } from '../../i18n';

export interface MeasureValue {
  measure: Measure;
  /** 36.5, or 128/74 */
  text: string;
  unit: string;
  isUnusual: boolean;
}

export const MEASURE_NAMES = Object.keys(MEASURES) as Measure[];

/** Returns undefined when `measure` was not taken. */
export function getMeasureValue(
  vitals: Vitals,
  measure: Measure,
): MeasureValue | undefined {
  const { vitalNames } = MEASURES[measure];
  const readings = vitalNames.flatMap(name => {
    const value = vitals[name] ?? null;
    return value === null ? [] : { name, value };
  });
  if (readings.length === 0) {
    return undefined;
  }
  return {
    measure,
    text: readings
      .map(({ name, value }) => formatVitalValue(name, value))
      .join('/'),
    unit: i18n.t(`common.vitalUnit.${vitalNames[0]}`),
    isUnusual: readings.some(({ name, value }) => isUnusualVital(name, value)),
  };
}

export function listMeasureValues(vitals: Vitals): MeasureValue[] {
  return MEASURE_NAMES.flatMap(
    measure => getMeasureValue(vitals, measure) ?? [],
  );
}

/** 36.5 ℃ */
export function formatWithUnit({ text, unit }: MeasureValue): string {
  return `${text} ${unit}`;
}
