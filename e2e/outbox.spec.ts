import { openSetting, signInFromWelcome } from './support/accountActions';
import { listStorageKeys } from './support/deviceControls';
import { recordVisit } from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import type { Device } from './support/fixtures';
import { getButton, getTab } from './support/locators';
import { getVisitRecord, listVisitRecords } from './support/serverReads';
import { revokeSession } from './support/serverWrites';
import {
  getIdleBadge,
  getWaitingBadge,
  waitUntilCached,
} from './support/syncActions';

const BODY = '仙骨部に発赤あり。';
let device: Device;

test.beforeEach(async ({ station, patient, openDevice }) => {
  device = await openDevice(station.nurse);
  await waitUntilCached(device.page, patient);
  await device.setOnline(false);
  await recordVisit(device.page, BODY);
});

test('the badge opens Settings, which lists the record with its error and next retry', async () => {
  const { page } = device;

  await getWaitingBadge(page, 1).click();

  await expect(page.getByText('山田 花子さんの記録')).toBeVisible();
  await expect(
    page.getByText(/通信できません・\d+(秒|分)後に再送/),
  ).toBeVisible();
});

test('"Retry now" ends a long back-off', async ({ station, visit }) => {
  const { page } = device;
  await page.route('**/api/records', route => route.abort());
  await device.setOnline(true);
  await getWaitingBadge(page, 1).click();
  await expect(async () => {
    await getButton(page, 'いますぐ再送').click();
    await expect(page.getByText('10分後に再送')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.unrouteAll();

  await getButton(page, 'いますぐ再送').click();

  await expect(page.getByText('送信待ちはありません')).toBeVisible();
  expect(await getVisitRecord(station, visit)).toMatchObject({ body: BODY });
});

test.describe('a record that needs attention', () => {
  test.beforeEach(async ({ station, visit }) => {
    await station.submitRecord(visit, { body: '別の端末の記録' });
    await device.setOnline(true);
    await getTab(device.page, '設定').click();
    await device.page
      .getByRole('button', { name: '山田 花子さんの記録' })
      .click();
  });

  test('opens in its editor', async () => {
    await getButton(device.page, '記録を開いて確認').click();

    await expect(device.page.getByText('記録が更新されています')).toBeVisible();
  });

  test('is discarded after a confirmation', async ({ station, visit }) => {
    await getButton(device.page, '送信せずに破棄').click();
    await getButton(device.page, '破棄する').click();

    await expect(getIdleBadge(device.page, 'saved')).toBeVisible();
    expect(await listVisitRecords(station, visit)).toMatchObject([
      { body: '別の端末の記録' },
    ]);
  });
});

test("signing out warns about unsent work, then erases the person's data", async ({
  station,
}) => {
  const { page } = device;
  await openSetting(page, 'サインアウト');
  await expect(page.getByText('送信待ち 1件')).toBeVisible();

  await getButton(page, '消去してサインアウト').click();

  await expect(getButton(page, 'サインイン')).toBeVisible();
  expect(await listStorageKeys(page, station.nurse.profile.id)).toEqual([]);
});

test("a second person on the same phone sees and erases nothing of the first one's", async ({
  backend,
  station,
  visit,
}) => {
  const { page } = device;
  const colleague = await station.addStaff('鈴木 葵');
  await revokeSession(station.nurse);
  await device.setOnline(true);

  await signInFromWelcome(page, backend, colleague.profile.email);
  await expect(page.getByText('本日の訪問はありません')).toBeVisible();
  await expect(getIdleBadge(page, 'saved')).toBeVisible();
  await expect(page.getByText('山田 花子')).toHaveCount(0);
  await openSetting(page, 'サインアウト');
  await getButton(page.getByRole('dialog'), 'サインアウト').click();
  expect(await listVisitRecords(station, visit)).toEqual([]);
  await signInFromWelcome(page, backend, station.nurse.profile.email);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ body: BODY, authorId: station.nurse.profile.id });
});
