import { corruptStoredValue, listStorageKeys } from './support/deviceControls';
import { openVisit, recordVisit, typeBody } from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import type { Device } from './support/fixtures';
import { pressButton } from './support/locators';
import { getWaitingBadge, waitUntilCached } from './support/syncActions';
import { getInstant } from './support/time';

/** An offline phone that has restarted with one queued record and one unreadable draft. */
let device: Device;

test.beforeEach(async ({ station, patient, openDevice }) => {
  const otherPatient = await station.createPatient({ name: '伊藤 茂' });
  await station.createVisit(otherPatient, { start: getInstant(15, 0) });
  device = await openDevice(station.nurse);
  const { page } = device;
  await waitUntilCached(page, patient, otherPatient);
  await device.setOnline(false);
  await recordVisit(page, '状態に変化なし。');
  await openVisit(page, '伊藤 茂');
  await typeBody(page, '発赤あり。');
  await expect.poll(() => listStorageKeys(page, '/draft/')).toHaveLength(1);
  await page.reload();
  const [draftKey] = await listStorageKeys(page, '/draft/');
  await corruptStoredValue(page, draftKey);
  await page.reload();
});

test('erasing an unreadable draft starts the app with the queued record', async () => {
  const { page } = device;
  await pressButton(page, '読み込めない内容を消去');
  await expect(page.getByText('下書き 1件')).toBeVisible();

  await pressButton(page, '消去して起動');

  await expect(getWaitingBadge(page, 1)).toBeVisible();
});

test('Sign in again keeps the session while offline', async () => {
  const { page } = device;

  await pressButton(page, 'サインインし直す');

  await expect(page.getByText('サインインには通信が必要です')).toBeVisible();
  expect(await listStorageKeys(page, '/cache/')).not.toEqual([]);
});
