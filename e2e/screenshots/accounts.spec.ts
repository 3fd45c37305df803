import type { ParseKeys } from 'i18next';
import {
  createAccount,
  readMailedCode,
  TEST_PASSWORD,
} from '../../dev/client/accounts';
import { causeRenderError } from '../support/accountActions';
import { leaveApp, setUnlockResult } from '../support/deviceControls';
import { expect } from '../support/fixtures';
import { getButton, pressButton, getField, getTab } from '../support/locators';
import { setStaffActive } from '../support/serverWrites';
import { createEmail } from '../support/station';
import { defineScreenshots } from './capture';

defineScreenshots(
  'sign-in',
  async ({ backend, openDevice, captureScreen, t }) => {
    const email = `sato.${createEmail().slice(-15)}`;
    await createAccount(backend, { email, displayName: '佐藤 美咲' });
    const { page } = await openDevice();
    const pressLabel = (key: ParseKeys) => pressButton(page, t(key));
    await expect(getButton(page, t('auth.welcome.signIn'))).toBeVisible();
    await captureScreen(page, 'welcome');

    await pressLabel('auth.welcome.createAccount');
    await captureScreen(page, 'sign-up');
    await pressLabel('common.back');
    await pressLabel('auth.welcome.registerAgency');
    await pressLabel('auth.sendCode');
    await captureScreen(page, 'sign-up-agency-errors');
    await pressLabel('common.back');

    await pressLabel('auth.welcome.signIn');
    await getField(page, t('auth.field.email')).fill(email);
    await getField(page, t('auth.field.password')).fill('wrong-password');
    await pressLabel('auth.sendCode');
    await page.getByText(t('common.error.invalid_credentials')).waitFor();
    await captureScreen(page, 'sign-in-wrong-password');
    await pressLabel('auth.signIn.forgotPassword');
    await captureScreen(page, 'password-reset');
    await pressLabel('common.back');

    await getField(page, t('auth.field.password')).fill(TEST_PASSWORD);
    await pressLabel('auth.sendCode');
    const code = await readMailedCode(backend, email);
    const codeField = getField(page, t('auth.verification.code'));
    await codeField.fill('482');
    await captureScreen(page, 'verification');
    await codeField.fill(code === '000000' ? '111111' : '000000');
    await page.getByText(t('common.fieldError.invalid_code')).waitFor();
    await captureScreen(page, 'verification-wrong-code');
    await codeField.fill(code);
    await page.getByText(t('auth.unknownAccount.title')).waitFor();
    await captureScreen(page, 'unknown-account');
  },
);

defineScreenshots(
  'app lock',
  async ({ station, openDevice, captureScreen, t }) => {
    const { page, setOnline } = await openDevice(station.nurse);
    await getTab(page, t('common.tabs.Settings')).click();
    await page.evaluate(() => window.standIns.setLifecycle('inactive'));
    await captureScreen(page, 'privacy-cover');

    await setUnlockResult(page, 'refused');
    await leaveApp(page, 16);
    await captureScreen(page, 'lock');

    await setUnlockResult(page, 'unavailable');
    await getButton(page, t('auth.lock.unlock')).click();
    await setOnline(false);
    await getButton(page, t('auth.lock.signIn')).click();
    await page.getByText(t('auth.lock.offline')).waitFor();
    await captureScreen(page, 'lock-no-passcode-offline');

    await setOnline(true);
    await getButton(page, t('auth.lock.signIn')).click();
    await page.getByText(t('auth.welcome.expired')).waitFor();
    await captureScreen(page, 'welcome-expired');
  },
);

defineScreenshots(
  'start-up',
  async ({ station, openDevice, captureScreen, t }) => {
    const { page } = await openDevice(station.nurse, {
      prepare: newPage => newPage.route('**/api/me', route => route.abort()),
    });
    await page.getByText(t('auth.startupFailure.title')).waitFor();
    await captureScreen(page, 'startup-failure');
  },
);

defineScreenshots(
  'crash',
  async ({ station, openDevice, captureScreen, t }) => {
    const { page } = await openDevice(station.nurse);
    await causeRenderError(
      page,
      t('settings.devices.title'),
      t('common.tabs.Settings'),
    );
    await page.getByText(t('auth.crash.title')).waitFor();
    await captureScreen(page, 'crash');
  },
);

defineScreenshots('deactivation', async context => {
  const { station, openDevice, captureScreen, t } = context;
  await station.createVisit(await station.createPatient());
  const { page } = await openDevice(station.nurse);
  await getButton(page, /山田 花子/)
    .first()
    .click();
  await getField(page, t('editor.body.label')).fill('仙骨部に発赤あり。');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('editor.leave.keep')).click();

  await setStaffActive(station, station.nurse, false);
  await page.getByText(t('auth.deactivated.title')).waitFor();
  await captureScreen(page, 'deactivated');
  await getButton(page, t('auth.signOut')).click();
  await captureScreen(page, 'deactivated-confirmation');
});
