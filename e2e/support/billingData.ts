import type { PatientInput, VisitInput } from '../../src/api/schema.generated';
import {
  FIRST_DAY_CODES,
  LATER_DAY_CODES,
} from '../../src/domain/billing/testSupport/codes';
import { addDays } from '../../src/domain/calendar';
import type { Station } from './station';
import { createLastMonthInstant, getToday } from './time';

/** Creates a patient whose instruction covers last month and this one. */
export function createInstructedPatient(
  station: Station,
  overrides: Partial<PatientInput> = {},
) {
  return station.createPatient({
    instructionStart: addDays(getToday(), -90),
    instructionEnd: addDays(getToday(), 60),
    ...overrides,
  });
}

/** Creates a visit and submits its record with one of each of `codes`. */
export async function billVisit(
  station: Station,
  patient: { id: string },
  visit: Partial<VisitInput>,
  codes: string[],
) {
  return station.submitRecord(await station.createVisit(patient, visit), {
    billingEntries: codes.map(code => ({ code, quantity: 1 })),
  });
}

/** Bills 山田 花子's visits on the 10th and the 17th of last month. */
export async function billTwoVisits(
  station: Station,
  laterCodes = LATER_DAY_CODES,
) {
  const patient = await createInstructedPatient(station);
  return {
    patient,
    first: await billVisit(
      station,
      patient,
      { start: createLastMonthInstant(10) },
      FIRST_DAY_CODES,
    ),
    later: await billVisit(
      station,
      patient,
      { start: createLastMonthInstant(17) },
      laterCodes,
    ),
  };
}
