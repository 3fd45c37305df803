import { parseTime as parseTimeOnDate } from '../../src/domain/schedule/testSupport/visits';
import type { Station } from './station';

/** A Wednesday, in the week of 成人の日. */
export const SCHEDULE_DATE = '2026-01-14';

export const INSTRUCTION_PERIOD = {
  instructionStart: '2025-12-01',
  instructionEnd: '2026-05-31',
};

/** Returns the instant of `time` (H:MM) on `date` in Tokyo. */
export function parseTime(time: string, date = SCHEDULE_DATE) {
  return parseTimeOnDate(time, date);
}

/** Creates a patient called `name`, and a visit to them at `time` on `SCHEDULE_DATE`. */
export async function scheduleVisit(
  station: Station,
  name: string,
  time: string,
  overrides: Parameters<Station['createVisit']>[1] = {},
) {
  const patient = await station.createPatient({ name, ...INSTRUCTION_PERIOD });
  return station.createVisit(patient, { start: parseTime(time), ...overrides });
}
