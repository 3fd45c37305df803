import { MINUTE_MS } from '../src/domain/calendar';
import { leaveApp, setUnlockResult } from './support/deviceControls';
import { test as base, expect, type Device } from './support/fixtures';
import { getButton, getTab } from './support/locators';

const LOCK_TITLE = 'ロックされています';

/** A phone on Home whose owner cancels each unlock prompt. */
const test = base.extend<{ device: Device }>({
  device: async ({ station, openDevice }, provide) => {
    const device = await openDevice(station.nurse, {
      prepare: page => page.clock.install(),
    });
    await expect(getTab(device.page, 'ホーム')).toBeVisible();
    await setUnlockResult(device.page, 'refused');
    await device.page.addInitScript(() => {
      window.initialStandIns = { unlockResult: 'refused' };
    });
    await provide(device);
  },
});

test('the app switcher shows a cover, also over an open sheet', async ({
  device: { page },
}) => {
  await getTab(page, '設定').click();
  await getButton(page, /^言語/).click();

  await page.evaluate(() => window.standIns.setLifecycle('inactive'));

  await expect(
    page.getByRole('dialog').getByTestId('privacy-cover'),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('14 minutes away do not lock', async ({ device: { page } }) => {
  await leaveApp(page, 14);

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('15 minutes away lock, and the phone unlocks offline', async ({
  device: { page, setOnline },
}) => {
  await setOnline(false);
  await leaveApp(page, 15);
  await expect(page.getByText(LOCK_TITLE)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await setUnlockResult(page, 'unlocked');
  await getButton(page, 'ロックを解除').click();

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a clock set back locks', async ({ device: { page } }) => {
  await leaveApp(page, -5);

  await expect(page.getByText(LOCK_TITLE)).toBeVisible();
});

test('a restart within 15 minutes does not lock', async ({
  device: { page },
}) => {
  await page.reload();

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a restart after 15 minutes locks', async ({ device: { page } }) => {
  await page.clock.setSystemTime(Date.now() + 15 * MINUTE_MS);

  await page.reload();

  await expect(page.getByText(LOCK_TITLE)).toBeVisible();
});

test('a phone without a passcode or a signal is told that it needs a connection', async ({
  device: { page, setOnline },
}) => {
  await setUnlockResult(page, 'unavailable');
  await setOnline(false);
  await leaveApp(page, 15);

  await getButton(page, 'サインインし直す').click();

  await expect(page.getByText('サインインには通信が必要です')).toBeVisible();
});
