import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  CODES,
  FIRST_DAY_CODES,
} from '../../src/domain/billing/testSupport/codes';
import { createInstant, getMonth } from '../../src/domain/calendar';
import { billVisit, createInstructedPatient } from '../support/billingData';
import {
  applyBilling,
  openVisit,
  setStartHour,
} from '../support/editorActions';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import { setAgencyFlags } from '../support/serverWrites';
import { getToday } from '../support/time';
import { defineScreenshots } from './capture';

/** Scrolls on the smallest phone, so that the section stays in view as the capture enlarges it. */
async function showBillingSection(page: Page, t: TFunction) {
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, t('billing.section.choose'))
    .or(getButton(page, t('billing.section.change')))
    .waitFor();
  await page.getByRole('radio', { name: t('editor.sections.billing') }).click();
}

defineScreenshots(
  'medical billing',
  async ({ station, openDevice, captureScreen, t }) => {
    await setAgencyFlags(station, [
      'twentyFourHourResponse',
      'specialManagement',
    ]);
    const patient = await createInstructedPatient(station, {
      billingFlags: ['twentyFourHourConsent', 'appendix8'],
    });
    await billVisit(
      station,
      patient,
      {
        start: createInstant(`${getMonth(getToday())}-01`, 9 * 60),
        staffId: station.admin.profile.id,
      },
      [...FIRST_DAY_CODES, CODES.twentyFourHourResponse],
    );
    await station.createVisit(patient);
    const { page } = await openDevice(station.nurse);
    await openVisit(page, patient.name, t);

    await showBillingSection(page, t);
    await captureScreen(page, 'billing-suggestion');
    await applyBilling(page, t);
    await showBillingSection(page, t);
    await captureScreen(page, 'billing-applied');
    await getButton(page, t('billing.section.change')).click();
    await captureScreen(page, 'billing-entry');
    await getButton(page, t('billing.entry.showOther')).click();
    await page
      .getByRole('heading', { name: t('billing.entry.other') })
      .evaluate(heading => heading.scrollIntoView());
    await captureScreen(page, 'billing-entry-other');
  },
);

defineScreenshots(
  'therapy billing',
  async ({ station, openDevice, captureScreen, t }) => {
    await setAgencyFlags(station, ['serviceSystem1']);
    const therapist = await station.addStaff('田中 健', {
      profession: 'therapist',
    });
    const patient = await createInstructedPatient(station, {
      insuranceType: 'longTermCare',
      careLevel: '要介護3',
    });
    await station.createVisit(patient, {
      staffId: therapist.profile.id,
      visitType: 'rehab',
    });
    const { page } = await openDevice(therapist);
    await openVisit(page, patient.name, t);
    await applyBilling(page, t);
    await setStartHour(page, 7, t);

    await showBillingSection(page, t);
    await captureScreen(page, 'billing-outdated');
    await getButton(page, t('billing.section.change')).click();
    await captureScreen(page, 'billing-entry-therapy');
  },
);

defineScreenshots(
  'billing without facts',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await station.createPatient({
      insuranceType: 'longTermCare',
    });
    await station.createVisit(patient);
    const { page } = await openDevice(station.nurse, {
      prepare: devicePage =>
        devicePage.route('**/billing-history?*', route => route.abort()),
    });
    await openVisit(page, patient.name, t);
    await expect(
      page.getByText(t('billing.notice.historyUnknown')),
    ).toBeVisible();

    await showBillingSection(page, t);
    await captureScreen(page, 'billing-missing-facts');
    await getButton(page, t('billing.section.choose')).click();
    await captureScreen(page, 'billing-entry-missing-facts');
  },
);

defineScreenshots(
  'billing without the fee table',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await station.createPatient();
    await station.createVisit(patient);
    const { page } = await openDevice(station.nurse, {
      prepare: devicePage =>
        devicePage.route('**/billing-codes*', route => route.abort()),
    });
    await openVisit(page, patient.name, t);

    await page
      .getByText(t('billing.notice.feeTableMissing'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'billing-missing-table');
  },
);
