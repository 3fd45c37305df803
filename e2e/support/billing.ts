import type { Page } from '@playwright/test';
import { getData } from '../../dev/client/apiClient';
import type {
  AgencyFlag,
  PatientInput,
  VisitInput,
} from '../../src/api/schema.generated';
import {
  addDays,
  addMonths,
  createInstant,
  getMonth,
} from '../../src/domain/calendar';
import {
  CODES,
  FIRST_DAY_CODES,
  LATER_DAY_CODES,
} from '../../src/domain/billing/testSupport/codes';
import { i18n } from '../../src/i18n';
import { getToday, type Station } from './station';

export { CODES, FIRST_DAY_CODES, LATER_DAY_CODES };

/** Every date of last month is in the past, whatever today is. */
export const getLastMonth = () => addMonths(getMonth(getToday()), -1);

/** Returns the instant at `hour` o'clock on a day of last month. */
export function createLastMonthInstant(day: number, hour = 10) {
  return createInstant(addDays(`${getLastMonth()}-01`, day - 1), hour * 60);
}

export function setAgencyFlags({ admin }: Station, billingFlags: AgencyFlag[]) {
  const body = { name: admin.profile.agency.name, billingFlags };
  return getData(admin.api.PUT('/agency', { body }));
}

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

/** Opens the oldest unconfirmed month from an admin's Home. */
export async function openReview(page: Page) {
  await page.getByRole('button', { name: /の算定 未確定/ }).click();
}

export function getRecord({ admin }: Station, { id }: { id: string }) {
  return getData(admin.api.GET('/records/{id}', { params: { path: { id } } }));
}

export function listSharedFiles(page: Page) {
  return page.evaluate(() => window.standIns.sharedFiles);
}

/** Changes the hour of the editor's start time. */
export async function setStartHour(
  page: Page,
  hour: number,
  t = i18n.getFixedT('ja'),
) {
  await page
    .getByRole('button', { name: t('editor.times.start') })
    .first()
    .click();
  await page
    .getByRole('radio', {
      name: t('common.calendar.hourOption', { value: hour }),
      exact: true,
    })
    .click();
  await page
    .getByRole('button', { name: t('common.done'), exact: true })
    .click();
}
