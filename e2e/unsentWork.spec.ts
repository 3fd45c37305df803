/** What was typed but not sent survives every interruption of the session. */
import type { Page } from '@playwright/test';
import { causeRenderError, signInFromWelcome } from './support/accountActions';
import { leaveApp, setUnlockResult } from './support/deviceControls';
import { test as base, expect } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { setStaffActive } from './support/serverWrites';

const BODY = '仙骨部に発赤あり。';

/** The nurse's phone, with `BODY` typed in the open editor. */
const test = base.extend<{ editorPage: Page }>({
  editorPage: async ({ station, openDevice }, provide) => {
    await station.createVisit(await station.createPatient());
    const { page } = await openDevice(station.nurse);
    await (await openEditor(page)).fill(BODY);
    await provide(page);
  },
});

async function openEditor(page: Page) {
  await getButton(page, /山田 花子/)
    .first()
    .click();
  return getField(page, '本文');
}

async function keepDraft(page: Page) {
  await getButton(page, '戻る').click();
  await getButton(page, '下書きに残す').click();
}

test('an open editor survives the app lock', async ({ editorPage: page }) => {
  await setUnlockResult(page, 'refused');
  await leaveApp(page, 15);
  await expect(getField(page, '本文')).toHaveCount(0);

  await setUnlockResult(page, 'unlocked');
  await getButton(page, 'ロックを解除').click();

  await expect(getField(page, '本文')).toHaveValue(BODY);
});

test('a draft survives signing in again on a phone without a passcode', async ({
  backend,
  station,
  editorPage: page,
}) => {
  await setUnlockResult(page, 'unavailable');
  await leaveApp(page, 15);

  await getButton(page, 'サインインし直す').click();
  await signInFromWelcome(page, backend, station.nurse.profile.email);

  await expect(await openEditor(page)).toHaveValue(BODY);
});

test('a draft survives a render error and the restart', async ({
  editorPage: page,
}) => {
  await keepDraft(page);
  await causeRenderError(page);

  await getButton(page, 'アプリを再起動').click();

  await expect(await openEditor(page)).toHaveValue(BODY);
});

test('a deactivated nurse can keep a draft until reactivation', async ({
  backend,
  station,
  editorPage: page,
}) => {
  await keepDraft(page);
  await setStaffActive(station, station.nurse, false);

  await getButton(page, '消去せずにサインイン画面へ').click();
  await setStaffActive(station, station.nurse, true);
  await signInFromWelcome(page, backend, station.nurse.profile.email);

  await expect(await openEditor(page)).toHaveValue(BODY);
});

test('a deactivated nurse’s draft is erased once they confirm', async ({
  backend,
  station,
  editorPage: page,
}) => {
  await keepDraft(page);
  await setStaffActive(station, station.nurse, false);
  await expect(page.getByText('下書きが1件あります')).toBeVisible();

  await getButton(page, 'サインアウト').click();
  await getButton(page, '消去してサインアウト').click();
  await setStaffActive(station, station.nurse, true);
  await signInFromWelcome(page, backend, station.nurse.profile.email);

  await expect(await openEditor(page)).toHaveValue('');
});
