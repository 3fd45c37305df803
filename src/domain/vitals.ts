import { LIMITS } from '../api/constraints.generated';
import type { FieldErrorCode, Vitals } from '../api/schema.generated';

export type VitalName = keyof Vitals;

export const VITAL_NAMES = [
  'tempC',
  'pulse',
  'bpSys',
  'bpDia',
  'spo2',
  'weightKg',
] as const satisfies VitalName[];

export const VITAL_DECIMAL_COUNTS: Record<VitalName, number> = {
  tempC: 1,
  pulse: 0,
  bpSys: 0,
  bpDia: 0,
  spo2: 0,
  weightKg: 1,
};

/** Inclusive bounds for an adult at rest. They draw attention and never block a record. */
const USUAL_RANGES: Partial<Record<VitalName, [number, number]>> = {
  tempC: [35, 37.4],
  pulse: [50, 100],
  bpSys: [90, 159],
  bpDia: [50, 99],
  spo2: [93, 100],
};

export type VitalErrors = Partial<Record<VitalName, FieldErrorCode>>;

/** Formats the number without its unit: 36.0, 72. */
export function formatVitalValue(name: VitalName, value: number): string {
  return value.toFixed(VITAL_DECIMAL_COUNTS[name]);
}

export function isUnusualVital(name: VitalName, value: number): boolean {
  const [minimum, maximum] = USUAL_RANGES[name] ?? [-Infinity, Infinity];
  return value < minimum || value > maximum;
}

/** Returns an error code for each invalid vital, as the server does. */
export function validateVitals(vitals: Vitals): VitalErrors {
  const errors: VitalErrors = {};
  for (const name of VITAL_NAMES) {
    const value = vitals[name] ?? null;
    const { minimum, maximum } = LIMITS.Vitals[name];
    if (value !== null && (value < minimum || value > maximum)) {
      errors[name] = 'out_of_range';
    }
  }

  const { bpSys = null, bpDia = null } = vitals;
  if (bpDia !== null && !errors.bpDia && !errors.bpSys) {
    if (bpSys === null) {
      errors.bpDia = 'needs_systolic';
    } else if (bpDia >= bpSys) {
      errors.bpDia = 'not_below_systolic';
    }
  }
  return errors;
}
