import {
  CODES,
  FIRST_DAY_CODES,
  LATER_DAY_CODES,
} from '../../src/domain/billing/testSupport/codes';
import { addDays } from '../../src/domain/calendar';
import type { ja } from '../../src/i18n/ja';
import { billVisit, createInstructedPatient } from '../support/billingData';
import { expect } from '../support/fixtures';
import { getTab, pressButtonContaining } from '../support/locators';
import {
  lockRecord,
  setAgencyFlags,
  updateRecord,
} from '../support/serverWrites';
import type { Station } from '../support/station';
import { createLastMonthInstant, getToday } from '../support/time';
import { defineScreenshots } from './capture';

/** Returns a clean, unconfirmed record. */
async function billLastMonth(station: Station) {
  await setAgencyFlags(station, [
    'twentyFourHourResponse',
    'specialManagement',
  ]);
  const yamada = await createInstructedPatient(station, {
    instructionEnd: addDays(getToday(), 9),
  });
  const watanabe = await createInstructedPatient(station, {
    name: '渡辺 トミ',
    kana: 'わたなべ とみ',
    billingFlags: ['twentyFourHourConsent'],
  });
  const suzuki = await createInstructedPatient(station, {
    name: '鈴木 一郎',
    kana: 'すずき いちろう',
    insuranceType: 'longTermCare',
    careLevel: '要介護4',
  });
  const longNamed = await createInstructedPatient(station, {
    name: 'アレクサンドラ・エリザベス・ヴァンデンバーグ 勅使河原 雅子',
    kana: 'てしがわら まさこ',
    insuranceType: 'longTermCare',
    careLevel: '要支援2',
    instructionEnd: addDays(getToday(), -1),
  });
  const bill = (patient: { id: string }, day: number, codes: string[]) =>
    billVisit(station, patient, { start: createLastMonthInstant(day) }, codes);

  await lockRecord(station, await bill(yamada, 4, FIRST_DAY_CODES));
  await lockRecord(station, await bill(yamada, 11, FIRST_DAY_CODES));
  await bill(watanabe, 12, FIRST_DAY_CODES);
  await bill(suzuki, 13, [CODES.careVisit60]);
  await bill(longNamed, 20, [CODES.preventiveVisit60]);
  await bill(watanabe, 19, LATER_DAY_CODES);
  await station.createVisit(suzuki, { start: createLastMonthInstant(27) });
  return bill(yamada, 18, LATER_DAY_CODES);
}

defineScreenshots(
  'billing review',
  async ({ station, openDevice, captureScreen, t }) => {
    const cleanRecord = await billLastMonth(station);
    const { page, setOnline } = await openDevice(station.admin);
    const pressLastButton = (name: string | RegExp) =>
      page.getByRole('button', { name }).last().click();
    const openTab = (
      tab: keyof typeof ja.billing.review.tab,
      recordCount: number,
    ) =>
      page
        .getByRole('radio', {
          name: t(`billing.review.tab.${tab}`, { recordCount }),
        })
        .click();
    const expiringAlert = page.getByRole('button', {
      name: t('billing.alerts.expiring', { patientCount: 2 }),
    });

    await expect(expiringAlert).toBeVisible();
    await captureScreen(page, 'billing-alerts');
    await expiringAlert.click();
    await captureScreen(page, 'billing-alerts-instructions');
    await pressLastButton(t('common.close'));

    await pressLastButton(
      t('billing.alerts.unconfirmed', { month: '', recordCount: 5 }),
    );
    await pressLastButton(t('billing.review.selectAll'));
    await captureScreen(page, 'billing-review');

    await pressLastButton(/渡辺 トミ.*12,990/);
    await captureScreen(page, 'billing-review-record');
    await pressLastButton(t('billing.facts.edit'));
    await captureScreen(page, 'billing-review-facts');
    await pressLastButton(t('common.close'));
    await pressLastButton(t('billing.section.change'));
    await captureScreen(page, 'billing-review-entry');
    await pressLastButton(t('common.back'));
    await pressLastButton(t('common.back'));

    await pressLastButton(t('billing.review.exportCsv'));
    await captureScreen(page, 'billing-review-csv');
    await pressLastButton(t('common.cancel'));

    await pressLastButton(
      t('billing.review.confirmSelected', { recordCount: 4 }),
    );
    await captureScreen(page, 'billing-review-confirm');
    await updateRecord(station.nurse, cleanRecord, { body: '追記' });
    await pressLastButton(t('billing.review.confirm'));
    const toast = page.getByText(
      t('billing.review.partlyConfirmed', { recordCount: 1 }),
    );
    await expect(toast).toBeVisible();
    await expect(toast).toBeHidden();
    await captureScreen(page, 'billing-review-skipped');

    await openTab('locked', 5);
    await captureScreen(page, 'billing-review-locked');
    await pressLastButton(/山田 花子.*\/11 /);
    await captureScreen(page, 'billing-review-locked-record');
    await page
      .getByText(t('billing.record.openPatient'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'billing-review-record-links');
    await pressLastButton(t('billing.record.openVisit'));
    await captureScreen(page, 'visit-recorded-admin');
    await pressLastButton(t('schedule.correction.action'));
    await captureScreen(page, 'visit-correction');
    await pressLastButton(t('common.close'));
    await pressLastButton(t('common.back'));
    await pressLastButton(t('common.back'));
    await openTab('unrecorded', 1);
    await captureScreen(page, 'billing-review-unrecorded');

    await pressLastButton(t('common.calendar.previousMonth'));
    await expect(
      page.getByText(t('billing.review.empty.submitted.title')),
    ).toBeVisible();
    await captureScreen(page, 'billing-review-empty');
    await setOnline(false);
    await pressLastButton(t('common.calendar.previousMonth'));
    await expect(
      page.getByText(t('common.query.notDownloadedTitle')),
    ).toBeVisible();
    await captureScreen(page, 'billing-review-offline');
  },
);

defineScreenshots(
  'billing flags',
  async ({ station, openDevice, captureScreen, t }) => {
    const discharged = await createInstructedPatient(station);
    for (const [index, codes] of [FIRST_DAY_CODES, LATER_DAY_CODES].entries()) {
      await billVisit(
        station,
        discharged,
        { start: createLastMonthInstant(4 + index) },
        [...codes, CODES.jointGuidance],
      );
    }
    const therapyPatient = await createInstructedPatient(station, {
      name: '鈴木 一郎',
      kana: 'すずき いちろう',
      insuranceType: 'longTermCare',
      careLevel: '要介護4',
    });
    const record = await billVisit(
      station,
      therapyPatient,
      { start: createLastMonthInstant(6) },
      [CODES.therapy],
    );
    await updateRecord(station.admin, record, {
      billingFacts: { ...record.billingFacts!, profession: 'therapist' },
    });
    const { page } = await openDevice(station.admin);

    await pressButtonContaining(
      page,
      t('billing.alerts.unconfirmed', { month: '', recordCount: 3 }),
    );
    await page.getByText(t('billing.review.flagged')).waitFor();
    await captureScreen(page, 'billing-review-flags');
  },
);

defineScreenshots(
  'record export',
  async ({ station, openDevice, captureScreen, t }) => {
    await billLastMonth(station);
    const { page, setOnline } = await openDevice(station.nurse);
    await getTab(page, t('common.tabs.Patients')).click();
    await page.getByRole('button', { name: /山田 花子/ }).click();
    await page.getByRole('button', { name: t('records.list.title') }).click();
    await page
      .getByRole('button', { name: t('billing.recordExport.open') })
      .click();
    await captureScreen(page, 'record-export');

    await setOnline(false);
    await page
      .getByRole('button', { name: t('billing.recordExport.share') })
      .click();
    await expect(page.getByText(t('common.error.unreachable'))).toBeVisible();
    await captureScreen(page, 'record-export-offline');
  },
);
