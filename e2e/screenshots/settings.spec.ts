import type { ParseKeys } from 'i18next';
import { signIn } from '../../dev/client/accounts';
import { openSetting } from '../support/accountActions';
import { getButton, pressButton, getTab } from '../support/locators';
import { setStaffActive } from '../support/serverWrites';
import { createEmail } from '../support/station';
import { defineScreenshots } from './capture';

const LONG_NAME = 'マリア・クリスティーナ・デ・ロス・サントス・勅使河原 美智子';

defineScreenshots('settings', async context => {
  const { backend, station, openDevice, captureScreen, t } = context;
  await signIn(backend, station.admin.profile.email);
  await station.addStaff(LONG_NAME);
  const patient = await station.createPatient();
  await station.submitRecord(await station.createVisit(patient));
  const { page, setOnline } = await openDevice(station.admin);
  const settingsTab = t('common.tabs.Settings');
  const openRow = (key: ParseKeys) => openSetting(page, t(key), settingsTab);
  const pressLabel = (key: ParseKeys) => pressButton(page, t(key));

  await getTab(page, settingsTab).click();
  await captureScreen(page, 'settings-admin');
  await openRow('settings.language.title');
  await captureScreen(page, 'settings-language');
  await pressLabel('common.close');

  await openRow('settings.agency.title');
  await captureScreen(page, 'agency-form');
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'agency-form-end');
  await pressLabel('common.back');

  await openRow('settings.devices.title');
  await captureScreen(page, 'devices');
  await getButton(page, /^iPhone/)
    .last()
    .click();
  await captureScreen(page, 'devices-confirmation');
  await pressLabel('common.cancel');
  await pressLabel('common.back');

  await openRow('settings.audit.title');
  await captureScreen(page, 'audit-log');
  await pressLabel('settings.audit.staff');
  await captureScreen(page, 'audit-log-staff');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await pressLabel('settings.audit.patient');
  await getButton(page, /山田 花子/).click();
  await captureScreen(page, 'audit-log-empty');
  await setOnline(false);
  await pressLabel('settings.audit.clearFilters');
  await captureScreen(page, 'audit-log-offline');

  const { page: nursePage } = await openDevice(station.nurse);
  await getTab(nursePage, settingsTab).click();
  await captureScreen(nursePage, 'settings-nurse');
});

defineScreenshots(
  'staff',
  async ({ station, openDevice, captureScreen, t }) => {
    await station.addStaff('田中 健太', { profession: 'therapist' });
    await station.addStaff(LONG_NAME, { profession: 'assistantNurse' });
    await station.admin.api.POST('/staff', {
      body: {
        email: `kimura.${createEmail().slice(-15)}`,
        displayName: '木村 優',
        role: 'nurse',
      },
    });
    await setStaffActive(station, station.nurse, false);
    const { page } = await openDevice(station.admin);
    const pressLabel = (key: ParseKeys) => pressButton(page, t(key));
    await openSetting(page, t('staff.title'), t('common.tabs.Settings'));
    await captureScreen(page, 'staff-list');

    await pressLabel('staff.invite');
    await captureScreen(page, 'staff-invitation');
    await pressLabel('common.back');
    await getButton(page, /木村 優/).click();
    await captureScreen(page, 'staff-invited');
    await pressLabel('staff.deactivate.action');
    await captureScreen(page, 'staff-deactivation');
    await pressLabel('common.cancel');
    await pressLabel('common.back');
    await getButton(page, /佐藤 美咲/).click();
    await captureScreen(page, 'staff-inactive');
  },
);
