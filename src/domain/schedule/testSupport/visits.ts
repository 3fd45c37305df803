import * as fc from 'fast-check';
import type { Visit } from '../../../api/schema.generated';
import { createInstant } from '../../calendar';

export const TEST_DATE = '2027-01-13';
export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 500 };

/** Returns the instant of `time` (H:MM) on `date` in Tokyo. */
export function parseTime(time: string, date = TEST_DATE): string {
  const [hour, minute] = time.split(':').map(Number);
  return createInstant(date, hour * 60 + minute);
}

export function createVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit',
    agencyId: 'agency',
    patientId: 'patient',
    patientName: '山田 花子',
    staffId: 'sato',
    start: parseTime('13:00'),
    durationMin: 60,
    visitType: 'regular',
    status: 'planned',
    seriesId: null,
    version: 1,
    updatedAt: parseTime('0:00'),
    ...overrides,
  };
}

/** Visits of two staff members that start from 2 hours before `TEST_DATE` to 2 hours after it. */
export const visitListArbitrary = fc
  .array(
    fc.record({
      staffId: fc.constantFrom('sato', 'nakamura'),
      start: fc
        .integer({ min: -24, max: 312 })
        .map(step => createInstant(TEST_DATE, step * 5)),
      durationMin: fc.integer({ min: 20, max: 90 }),
      status: fc.constantFrom('planned', 'recorded', 'cancelled'),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map(rows =>
    rows.map((row, index) => createVisit({ ...row, id: `visit-${index}` })),
  );
