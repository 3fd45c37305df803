import { listStorageKeys, readStorage } from './support/deviceControls';
import { recordVisit } from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton, getTab } from './support/locators';
import { createPreviousRecord } from './support/recordData';
import { waitUntilCached } from './support/syncActions';

const BODY = '仙骨部に発赤あり。';
/** Profile, staff, templates, billing codes, assigned patients and today's own visits. */
const REFERENCE_QUERY_COUNT = 6;

test('no stored value is readable', async ({
  station,
  patient,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);
  await recordVisit(page, 'queued-record-text');

  const storage = await readStorage(page);

  const actual = Object.entries(storage).flatMap(([key, value]) => [
    key,
    value,
    Buffer.from(value, 'base64').toString(),
  ]);
  expect(Object.keys(storage).join()).toContain('outbox/');
  expect(actual.join()).not.toMatch(
    /queued-record-text|山田|u5c71|birthDate|1942-04-02|example\.jp/,
  );
  expect(actual.join()).not.toContain(station.nurse.token);
});

test('a patient outside the cache rule is not stored by being viewed', async ({
  station,
  patient,
  openDevice,
}) => {
  const other = await station.createPatient({
    name: '伊藤 茂',
    assignedStaffIds: [],
  });
  await createPreviousRecord(station, other, { body: BODY });
  const { page } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  const expected = (await listStorageKeys(page, '/cache/')).filter(
    key => !key.includes(patient.id),
  );

  await getTab(page, '利用者').click();
  await page.getByText(/^すべて( \d+)?$/).click();
  await page.getByRole('button', { name: '伊藤 茂' }).click();
  await getButton(page, '過去の記録').click();
  await expect(page.getByText(BODY).last()).toBeVisible();

  const actual = (await listStorageKeys(page, '/cache/')).filter(
    key => !key.includes(patient.id),
  );
  expect(actual).toEqual(expected);
  expect(actual).toHaveLength(REFERENCE_QUERY_COUNT);
});
