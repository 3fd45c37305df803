import type { Locator, Page } from '@playwright/test';
import type { Member } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import type { Visit, VisitUpdate } from '../../src/api/schema.generated';
import { createInstant } from '../../src/domain/calendar';
import { getEditableFields } from '../../src/domain/schedule/visit';
import { formatDateTime } from '../../src/i18n/formatters';
import { expect } from './fixtures';
import type { Station } from './station';

/** A Wednesday, in the week of 成人の日. */
export const SCHEDULE_DATE = '2026-01-14';

export const INSTRUCTION_PERIOD = {
  instructionStart: '2025-12-01',
  instructionEnd: '2026-05-31',
};

/** Returns the instant of `time` (H:MM) on `date` in Tokyo. */
export function parseTime(time: string, date = SCHEDULE_DATE) {
  const [hour, minute] = time.split(':').map(Number);
  return createInstant(date, hour! * 60 + minute!);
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

export async function listStoredVisits(station: Station) {
  return (await getData(station.admin.api.GET('/visits'))).items;
}

/** Returns each stored visit's start as `1/14（水）13:00`. */
export async function listStoredStarts(station: Station) {
  const visits = await listStoredVisits(station);
  return visits.map(visit => formatDateTime(visit.start));
}

export function updateStoredVisit(
  member: Member,
  visit: Visit,
  changes: Partial<VisitUpdate>,
) {
  return getData(
    member.api.PUT('/visits/{id}', {
      params: { path: { id: visit.id } },
      body: { ...getEditableFields(visit), version: visit.version, ...changes },
    }),
  );
}

/** Returns the schedule's tile of the visit to `patientName`. */
export function getVisitTile(page: Page, patientName: string) {
  return page
    .getByTestId('visit-tile')
    .and(page.getByRole('button', { name: patientName }));
}

/** Long-presses `tile` and moves it by `minutes` and `x` points, without releasing it. */
export async function startDrag(
  page: Page,
  tile: Locator,
  { minutes = 0, x = 0 },
) {
  await tile.hover();
  const box = (await tile.boundingBox())!;
  const column = (await page.getByTestId('empty-slots').first().boundingBox())!;
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await page.mouse.move(
    origin.x + x,
    origin.y + (minutes * column.height) / (24 * 60),
    { steps: 5 },
  );
}

export function deactivateStaff(station: Station, { profile }: Member) {
  const { id, displayName, role, profession } = profile;
  return getData(
    station.admin.api.PUT('/staff/{id}', {
      params: { path: { id } },
      body: { displayName, role, profession, active: false },
    }),
  );
}
