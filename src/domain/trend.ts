/** Selects and places the readings of the trend chart. */
import type { VisitRecord } from '../api/schema.generated';
import { addDays, createInstant, DAY_MS, toEpochMs } from './calendar';
import { isEffectiveRecord } from './visitRecord';
import { isUnusualVital, type VitalName } from './vitals';

export const TREND_DAY_COUNTS = [30, 90] as const;
const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 4;

interface MeasureDefinition {
  vitalNames: readonly [VitalName, ...VitalName[]];
  /** Always on the axis, so that ordinary variation looks flat. */
  baseRange: readonly number[];
  /** The distances between axis labels, smallest first. The last spans the whole valid range. */
  steps: readonly number[];
}

export const MEASURES = {
  temperature: { vitalNames: ['tempC'], baseRange: [36, 38], steps: [1, 2] },
  pulse: { vitalNames: ['pulse'], baseRange: [60, 100], steps: [20, 50] },
  bloodPressure: {
    vitalNames: ['bpSys', 'bpDia'],
    baseRange: [60, 150],
    steps: [30, 50, 100],
  },
  spo2: { vitalNames: ['spo2'], baseRange: [90, 100], steps: [5, 10, 25] },
  weight: {
    vitalNames: ['weightKg'],
    baseRange: [],
    steps: [1, 2, 5, 10, 25, 100],
  },
} as const satisfies Record<string, MeasureDefinition>;

export type Measure = keyof typeof MEASURES;

/** `dayCount` whole dates in Tokyo, beginning with `startDate`. */
export interface TrendPeriod {
  startDate: string;
  dayCount: number;
}

export interface Reading {
  recordId: string;
  startedAt: string;
  /** Days since the period began, with the time of day as the fraction. */
  dayOffset: number;
  vitalName: VitalName;
  value: number;
  isUnusual: boolean;
}

export function getTrendPeriod(today: string, dayCount: number): TrendPeriod {
  return { startDate: addDays(today, 1 - dayCount), dayCount };
}

/** Returns the measured values of effective records in `period`, oldest first. */
export function listReadings(
  records: readonly VisitRecord[],
  measure: Measure,
  period: TrendPeriod,
): Reading[] {
  const startMs = toEpochMs(createInstant(period.startDate, 0));
  return records
    .filter(isEffectiveRecord)
    .flatMap(({ id: recordId, startedAt, vitals }) =>
      MEASURES[measure].vitalNames.flatMap(vitalName => {
        const value = vitals[vitalName] ?? null;
        if (value === null) {
          return [];
        }
        const dayOffset = (toEpochMs(startedAt) - startMs) / DAY_MS;
        const isUnusual = isUnusualVital(vitalName, value);
        return { recordId, startedAt, dayOffset, vitalName, value, isUnusual };
      }),
    )
    .filter(({ dayOffset }) => dayOffset >= 0 && dayOffset < period.dayCount)
    .sort((first, second) => first.dayOffset - second.dayOffset);
}

export interface ValueAxis {
  minimum: number;
  step: number;
  sectionCount: number;
}

/** Returns the finest axis that holds `values` in 2 to 4 sections. `values` is not empty. */
export function getValueAxis(measure: Measure, values: number[]): ValueAxis {
  const { baseRange, steps } = MEASURES[measure];
  const lowest = Math.min(...baseRange, ...values);
  const highest = Math.max(...baseRange, ...values);
  const axes = steps.map(step => {
    const minimum = Math.floor(lowest / step) * step;
    const sectionCount = Math.ceil((highest - minimum) / step);
    return {
      minimum,
      step,
      sectionCount: Math.max(sectionCount, MIN_SECTION_COUNT),
    };
  });
  return axes.reduce((chosen, coarser) =>
    chosen.sectionCount <= MAX_SECTION_COUNT ? chosen : coarser,
  );
}

export interface Point {
  x: number;
  y: number;
}

export function findNearestPoint<Candidate extends Point>(
  candidates: readonly Candidate[],
  target: Point,
): Candidate | undefined {
  const distances = candidates.map(({ x, y }) =>
    Math.hypot(x - target.x, y - target.y),
  );
  return candidates[distances.indexOf(Math.min(...distances))];
}

/** Returns the unusual points, newest first, that keep `minimumGap` from each other horizontally. */
export function selectLabeledPoints<Candidate extends Point & Reading>(
  points: readonly Candidate[],
  minimumGap: number,
): Candidate[] {
  const labeledPoints: Candidate[] = [];
  for (const point of points.filter(({ isUnusual }) => isUnusual).reverse()) {
    const overlapsLabel = labeledPoints.some(
      ({ x, vitalName }) =>
        vitalName === point.vitalName && x - point.x < minimumGap,
    );
    if (!overlapsLabel) {
      labeledPoints.push(point);
    }
  }
  return labeledPoints;
}
