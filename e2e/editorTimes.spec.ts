import type { Page } from '@playwright/test';
import type { Visit } from '../src/api/schema.generated';
import { toIsoString } from '../src/domain/calendar';
import {
  fillRecord,
  getBodyInput,
  openVisit,
  selectRecordDate,
  setStartHour,
  submitRecord,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton, pressButton } from './support/locators';
import { getVisitRecord } from './support/serverReads';
import { updateVisit } from './support/serverWrites';
import type { Station } from './support/station';
import { getInstant, startClockAt } from './support/time';

const BODY = '状態に変化なし。';
const DATE_WARNING = 'と異なる日付で記録されます';

let page: Page;

test.beforeEach(async ({ station, openDevice }) => {
  ({ page } = await openDevice(station.nurse, startClockAt(getInstant(9, 0))));
  await fillRecord(page, BODY);
});

function postponeVisit(station: Station, visit: Visit) {
  return updateVisit(station.admin, visit, { start: getInstant(10, 0, 4) });
}

async function keepDraft() {
  await pressButton(page, '戻る');
  await pressButton(page, '下書きに残す');
  await expect(getBodyInput(page)).toBeHidden();
}

/** Restarts the app at `instant`, and opens that day's visit. */
async function openVisitAt(instant: string) {
  await page.clock.setSystemTime(instant);
  await page.reload();
  await expect(getButton(page, /10:00.*山田 花子/).first()).toBeVisible();
  await openVisit(page);
}

async function submitAndGetTimes(station: Station, visit: Visit) {
  await submitRecord(page);
  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ status: 'submitted' });
  const { startedAt, endedAt } = await getVisitRecord(station, visit);
  return [startedAt, endedAt!].map(toIsoString);
}

test('the default times of a local draft follow its postponed visit', async ({
  station,
  visit,
}) => {
  await keepDraft();
  await postponeVisit(station, visit);

  await openVisitAt(getInstant(12, 0, 4));

  expect(await submitAndGetTimes(station, visit)).toEqual([
    getInstant(10, 0, 4),
    getInstant(11, 0, 4),
  ]);
});

test('the default times of a draft on the server follow its postponed visit', async ({
  station,
  visit,
}) => {
  await pressButton(page, '下書き保存');
  await expect.poll(() => getVisitRecord(station, visit)).toBeDefined();
  await postponeVisit(station, visit);

  await openVisitAt(getInstant(12, 0, 4));

  expect(await submitAndGetTimes(station, visit)).toEqual([
    getInstant(10, 0, 4),
    getInstant(11, 0, 4),
  ]);
});

test('the default times of an open editor follow its postponed visit', async ({
  station,
  visit,
}) => {
  await postponeVisit(station, visit);
  await expect(page.getByText('まだ訪問日になっていません')).toBeVisible();

  expect(await submitAndGetTimes(station, visit)).toEqual([
    getInstant(10, 0, 4),
    getInstant(11, 0, 4),
  ]);
});

test('times that the nurse set stay, with a warning, when the visit is postponed', async ({
  station,
  visit,
}) => {
  await setStartHour(page, 12);
  await keepDraft();
  await postponeVisit(station, visit);

  await openVisitAt(getInstant(12, 0, 4));

  await expect(page.getByText(DATE_WARNING)).toBeInViewport();
  await expect(getButton(page, '開始時刻・12:00')).toBeVisible();
});

test('choosing a date moves both times', async ({ station, visit }) => {
  await selectRecordDate(page, getInstant(0, 0, -1));

  expect(await submitAndGetTimes(station, visit)).toEqual([
    getInstant(13, 0, -1),
    getInstant(14, 0, -1),
  ]);
});
