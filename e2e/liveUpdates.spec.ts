import { expect, test } from './support/editorFixtures';
import { getTab } from './support/locators';
import { createPreviousRecord } from './support/recordData';
import { getIdleBadge, waitUntilCached } from './support/syncActions';
import { getInstant } from './support/time';

test('a visit that the office adds appears on Home', async ({
  station,
  patient,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);

  await station.createVisit(await station.createPatient({ name: '伊藤 茂' }), {
    start: getInstant(15, 0),
  });

  await expect(page.getByRole('button', { name: '伊藤 茂' })).toBeVisible();
});

test("a colleague's record changes the visit's status on Home", async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);

  await station.submitRecord(visit, {}, station.admin);

  await expect(page.getByRole('button', { name: '山田 花子' })).toContainText(
    '記録済み',
  );
});

test('an open chart gains a new reading', async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  await createPreviousRecord(station, patient);
  const { page } = await openDevice(station.nurse);
  await getTab(page, '利用者').click();
  await page.getByRole('button', { name: '山田 花子' }).click();
  await expect(page.getByLabel('体温のグラフ（1件）')).toBeVisible();

  await station.submitRecord(visit, {
    startedAt: getInstant(0, 0),
    vitals: { tempC: 37.8 },
  });

  await expect(page.getByLabel('体温のグラフ（2件）')).toBeVisible();
});

test('a change that was missed offline appears after the reconnect', async ({
  station,
  patient,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);
  await expect(getIdleBadge(page, 'offline')).toBeVisible();
  await station.createVisit(await station.createPatient({ name: '伊藤 茂' }));

  await setOnline(true);

  await expect(page.getByRole('button', { name: '伊藤 茂' })).toBeVisible();
});
