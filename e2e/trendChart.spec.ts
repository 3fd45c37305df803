import type { Locator, Page } from '@playwright/test';
import { colors } from '../src/theme';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/locators';
import { openPatient } from './support/patientActions';
import { submitPastRecord } from './support/recordData';
import { voidRecord } from './support/serverWrites';
import type { Station } from './support/station';

const getChart = (page: Page) => page.getByRole('img', { name: 'のグラフ' });

/** Oldest first. The white centers of rings are left out. */
const getMarkers = (page: Page) =>
  getChart(page).locator(`circle:not([fill="${colors.surface}"])`);

async function getCenter(marker: Locator) {
  const { x, y, width, height } = (await marker.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectLineToEndAtLastMarker(page: Page) {
  const line = getChart(page).locator(`path[stroke="${colors.primary}"]`);
  const actual = await line.evaluate((path: SVGPathElement) => {
    const { x, y } = path.getPointAtLength(path.getTotalLength());
    return { x, y };
  });

  const lastMarker = getMarkers(page).last();
  expect(actual.x).toBeCloseTo(Number(await lastMarker.getAttribute('cx')));
  expect(actual.y).toBeCloseTo(Number(await lastMarker.getAttribute('cy')));
}

/** Submits one record for each `[daysAgo, tempC]`. */
async function createPatientWithTemperatures(
  station: Station,
  readings: [number, number | null][],
) {
  const patient = await station.createPatient();
  for (const [daysAgo, tempC] of readings) {
    await submitPastRecord(station, patient, daysAgo, {
      vitals: { tempC },
      body: `${daysAgo}日前の記録`,
    });
  }
  return patient;
}

test('acceptance check 6: the chart shows both temperatures, and a tap opens the record', async ({
  station,
  openDevice,
}) => {
  const patient = await createPatientWithTemperatures(station, [
    [2, 36.5],
    [1, 37.8],
  ]);
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(getMarkers(page)).toHaveCount(2);

  for (const [index, expected] of ['2日前の記録', '1日前の記録'].entries()) {
    const { x, y } = await getCenter(getMarkers(page).nth(index));
    await page.mouse.click(x, y);
    await expect(getVisibleText(page, expected)).toBeVisible();
    await pressButton(page, '戻る');
  }
});

test('the line ends at the last reading', async ({ station, openDevice }) => {
  const patient = await createPatientWithTemperatures(station, [
    [5, 36.5],
    [4, 37.8],
    [3, null],
    [1, null],
  ]);
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(getMarkers(page)).toHaveCount(2);

  await expectLineToEndAtLastMarker(page);
});

test('readings are spaced by time', async ({ station, openDevice }) => {
  const patient = await createPatientWithTemperatures(station, [
    [25, 36.5],
    [5, 36.5],
    [1, 36.5],
  ]);
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(getMarkers(page)).toHaveCount(3);

  const markers = await getMarkers(page).all();
  const [first, second, third] = await Promise.all(markers.map(getCenter));

  expect((second.x - first.x) / (third.x - second.x)).toBeCloseTo(5, 1);
});

test('90 days show a reading that 30 days leave out', async ({
  station,
  openDevice,
}) => {
  const patient = await createPatientWithTemperatures(station, [[89, 36.5]]);
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(page.getByText('30日間に体温の記録はありません')).toBeVisible();

  await page.getByRole('radio', { name: '90日' }).click();

  await expect(getMarkers(page)).toHaveCount(1);
});

test('a chart of 200 readings draws each one', async ({
  station,
  openDevice,
}) => {
  const patient = await createPatientWithTemperatures(
    station,
    Array.from({ length: 200 }, (_, index) => [1 + (index % 89), 36.5]),
  );
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  await page.getByRole('radio', { name: '90日' }).click();

  await expect(getMarkers(page)).toHaveCount(200);
});

test('the list of readings marks an unusual one and opens its record', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1, {
    vitals: { bpSys: 172, bpDia: 88 },
    body: '頭痛の訴えあり。',
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await page.getByRole('radio', { name: '血圧' }).click();
  await expect(getMarkers(page)).toHaveCount(2);

  await pressButton(page, '一覧');
  await pressButton(page, /172\/88 mmHg.*要注意/);

  await expect(getVisibleText(page, '頭痛の訴えあり。')).toBeVisible();
});

test('a voided record leaves an open chart', async ({
  station,
  openDevice,
}) => {
  const patient = await createPatientWithTemperatures(station, [
    [3, 36.8],
    [2, 36.5],
  ]);
  const record = await submitPastRecord(station, patient, 1, {
    vitals: { tempC: 39.5 },
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(getMarkers(page)).toHaveCount(3);

  await voidRecord(station, record);

  await expect(getMarkers(page)).toHaveCount(2);
  await expectLineToEndAtLastMarker(page);
});
