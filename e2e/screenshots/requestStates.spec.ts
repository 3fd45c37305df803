/** The main screens while their request is unanswered, and after the server has failed it. */
import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ErrorBody } from '../../src/api/schema.generated';
import { openSetting } from '../support/accountActions';
import { getTab, pressButtonContaining } from '../support/locators';
import { openPatientList } from '../support/patientActions';
import { defineScreenshots } from './capture';

interface ScreenCase {
  /** Matches the requests that the screen waits for. */
  url: RegExp;
  open(page: Page, t: TFunction): Promise<void>;
}

const SERVER_ERROR: ErrorBody = {
  code: 'internal_error',
  message: 'internal error',
};

const STATES = {
  loading: {
    handleRoute: () => undefined,
    locate: (page: Page) => page.getByRole('progressbar'),
  },
  'server-error': {
    handleRoute: (route: Route) =>
      route.fulfill({ status: 500, json: SERVER_ERROR }),
    locate: (page: Page, t: TFunction) =>
      page.getByRole('button', { name: t('common.retry') }),
  },
};

const openTab =
  (name: 'Home' | 'Patients' | 'Schedule' | 'Templates'): ScreenCase['open'] =>
  (page, t) =>
    getTab(page, t(`common.tabs.${name}`)).click();

const openSettingsRow =
  (
    key:
      | 'settings.billingReview'
      | 'settings.audit.title'
      | 'settings.devices.title',
  ): ScreenCase['open'] =>
  (page, t) =>
    openSetting(page, t(key), t('common.tabs.Settings'));

async function openPatientDetail(page: Page, t: TFunction) {
  await openPatientList(page, t);
  await pressButtonContaining(page, '山田 花子');
}

const SCREENS: Record<string, ScreenCase> = {
  home: { url: /\/api\/visits/, open: openTab('Home') },
  patients: { url: /\/api\/patients/, open: openTab('Patients') },
  'patient-detail': {
    url: /\/api\/patients\/.+\/records/,
    open: openPatientDetail,
  },
  'past-records': {
    url: /\/api\/patients\/.+\/records/,
    async open(page, t) {
      await openPatientDetail(page, t);
      await pressButtonContaining(page, t('records.list.title'));
    },
  },
  schedule: { url: /\/api\/visits/, open: openTab('Schedule') },
  templates: { url: /\/api\/templates/, open: openTab('Templates') },
  'billing-review': {
    url: /\/api\/records/,
    open: openSettingsRow('settings.billingReview'),
  },
  'audit-log': {
    url: /\/api\/audit-events/,
    open: openSettingsRow('settings.audit.title'),
  },
  devices: {
    url: /\/api\/sessions/,
    open: openSettingsRow('settings.devices.title'),
  },
};

for (const [stateName, { handleRoute, locate }] of Object.entries(STATES)) {
  defineScreenshots(
    stateName,
    async ({ station, openDevice, captureScreen, t }) => {
      await station.createPatient({
        assignedStaffIds: [station.admin.profile.id],
      });
      for (const [screenName, { url, open }] of Object.entries(SCREENS)) {
        const { page } = await openDevice(station.admin, {
          prepare: phone => phone.route(url, handleRoute),
        });
        await open(page, t);
        await locate(page, t).first().waitFor();
        await captureScreen(page, `${screenName}-${stateName}`);
        await page.close();
      }
    },
  );
}
