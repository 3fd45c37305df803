import { LIMITS } from '../api/constraints.generated';
import type { Vitals } from '../api/schema.generated';
import { VITAL_DECIMAL_COUNTS, VITAL_NAMES, type VitalName } from './vitals';

export const PICKER_COLUMN_COUNT = 5;
const PICKER_VALUE_COUNT = 25;

/** Where the stepper and the picker start on a first visit. */
export const TYPICAL_VITALS: Record<VitalName, number> = {
  tempC: 36.5,
  pulse: 72,
  bpSys: 125,
  bpDia: 75,
  spo2: 97,
  weightKg: 52,
};

/** Arithmetic is done in whole steps, so that repeated additions of 0.1 stay exact. */
function toStepCount(name: VitalName, value: number): number {
  return Math.round(value * 10 ** VITAL_DECIMAL_COUNTS[name]);
}

function fromStepCount(name: VitalName, stepCount: number): number {
  return stepCount / 10 ** VITAL_DECIMAL_COUNTS[name];
}

/** Clamps `stepCount` so that it and the `valueCount - 1` steps above it are valid. */
function clampStepCount(
  name: VitalName,
  stepCount: number,
  valueCount: number,
): number {
  const { minimum, maximum } = LIMITS.Vitals[name];
  return Math.min(
    Math.max(stepCount, toStepCount(name, minimum)),
    toStepCount(name, maximum) - valueCount + 1,
  );
}

/** Moves `value` by `stepCount` steps, staying inside the valid range. */
export function stepVital(
  name: VitalName,
  value: number,
  stepCount: number,
): number {
  const target = toStepCount(name, value) + stepCount;
  return fromStepCount(name, clampStepCount(name, target, 1));
}

function listValuesFrom(name: VitalName, firstStepCount: number): number[] {
  const first = clampStepCount(name, firstStepCount, PICKER_VALUE_COUNT);
  return Array.from({ length: PICKER_VALUE_COUNT }, (_, index) =>
    fromStepCount(name, first + index),
  );
}

/** Lists the picker's valid values in ascending order, with `center` in the middle row where the range allows. */
export function listPickerValues(name: VitalName, center: number): number[] {
  const rowIndex = Math.floor(toStepCount(name, center) / PICKER_COLUMN_COUNT);
  return listValuesFrom(name, (rowIndex - 2) * PICKER_COLUMN_COUNT);
}

/** Lists the page of valid values below (-1) or above (1) `values`. */
export function shiftPickerValues(
  name: VitalName,
  values: number[],
  direction: -1 | 1,
): number[] {
  const first = toStepCount(name, Math.min(...values));
  return listValuesFrom(name, first + direction * PICKER_VALUE_COUNT);
}

/**
 * Reads a typed number of either width, in or out of range. Returns null for no text, and
 * undefined for text that is not a number with the vital's decimal places.
 */
export function parseVitalText(
  name: VitalName,
  text: string,
): number | null | undefined {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.');
  if (digits === '') {
    return null;
  }
  if (!/^\d{1,6}(\.\d*)?$/.test(digits)) {
    return undefined;
  }
  const value = Number(digits);
  return fromStepCount(name, toStepCount(name, value)) === value
    ? value
    : undefined;
}

/** Returns the latest reading of each vital, given `records` newest first. */
export function getLatestVitals(records: { vitals: Vitals }[]): Vitals {
  const latest: Vitals = {};
  for (const { vitals } of records) {
    for (const name of VITAL_NAMES) {
      latest[name] ??= vitals[name];
    }
  }
  return latest;
}
