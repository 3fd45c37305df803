import type { Page } from '@playwright/test';
import { addDays } from '../../src/domain/calendar';
import {
  applyBilling,
  getVitalValue,
  openVisit,
  selectRecordDate,
  submitRecord,
  takePhoto,
  tapSubmit,
  typeBody,
  typeVital,
} from '../support/editorActions';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createPreviousRecord, createTemplate } from '../support/recordData';
import { getVisitRecord } from '../support/serverReads';
import { lockRecord, updateRecord } from '../support/serverWrites';
import type { Station } from '../support/station';
import { getInstant, getToday, startClockAt } from '../support/time';
import { defineScreenshots } from './capture';

const COMMON_TEXT = '意識清明、会話良好。\n皮膚の状態：発赤。\n';
const BODY = `${COMMON_TEXT}仙骨部に2cm大の発赤あり。家族に説明。`;
const SCROLL_TIME_MS = 1000;
const LONG_NAME = '長曽我部 アレクサンドラ・エリザベス・マーガレット美智子';

async function jumpToSection(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
  await page.waitForTimeout(SCROLL_TIME_MS);
}

async function createTodayVisit(station: Station, name = '山田 花子') {
  const patient = await station.createPatient({
    name,
    allergies:
      name === LONG_NAME
        ? 'ペニシリン、セフェム系、ヨード造影剤、そば'
        : 'ペニシリン',
    instructionStart: addDays(getToday(), -30),
    instructionEnd: addDays(getToday(), 60),
  });
  return { patient, visit: await station.createVisit(patient) };
}

defineScreenshots(
  'record editor',
  async ({ station, openDevice, captureScreen, t }) => {
    const { patient } = await createTodayVisit(station);
    const template = await createTemplate(station);
    for (const name of ['褥瘡ケア', '服薬', '排泄']) {
      await createTemplate(station, {
        name,
        items: [{ label: name, text: '' }],
      });
    }
    await createPreviousRecord(station, patient, {
      templateIds: [template.id],
      body: '仙骨部に軽度の発赤あり。保湿剤を塗布した。\n食事は全量摂取。',
      handoverNote: '仙骨部の発赤を写真で確認',
    });
    const { page } = await openDevice(
      station.nurse,
      startClockAt(getInstant(13, 2)),
    );
    const picker = page.getByRole('dialog');

    await openVisit(page, undefined, t);
    await captureScreen(page, 'editor-start');
    await getVitalValue(page, 'tempC').click();
    await getButton(picker, '36.7').click();
    await getButton(picker, '76').click();
    await captureScreen(page, 'editor-vital-picker');
    await getButton(picker, '134').click();
    await getButton(picker, '78').click();
    await getButton(picker, t('editor.vitals.keypad')).click();
    await picker.getByRole('textbox').fill('120');
    await captureScreen(page, 'editor-vital-keypad');
    await getButton(picker, t('common.done')).click();
    await page.clock.setSystemTime(getInstant(14, 0));
    await page.clock.runFor(1000);
    await getButton(page, t('editor.times.endNow')).click();
    await tapSubmit(page, t);
    await page.waitForTimeout(SCROLL_TIME_MS);
    await captureScreen(page, 'editor-errors');
    await getButton(
      page,
      t('editor.vitals.decrease', { name: t('common.vital.spo2') }),
    ).click();
    await jumpToSection(page, t('editor.sections.vitals'));
    await captureScreen(page, 'editor-vitals');

    await page.getByRole('checkbox', { name: '意識清明、会話良好' }).click();
    await page.getByRole('radio', { name: '発赤' }).click();
    await typeBody(page, BODY, t);
    await jumpToSection(page, t('editor.sections.notes'));
    await captureScreen(page, 'editor-notes');
    await getButton(page, t('editor.body.lastRecord')).click();
    await captureScreen(page, 'editor-last-record');
    await getButton(page, t('common.close')).click();
    await takePhoto(page, t);
    await applyBilling(page, t);
    await jumpToSection(page, t('editor.sections.billing'));
    await captureScreen(page, 'editor-photos-and-billing');
    await getButton(page, t('common.back')).click();
    await captureScreen(page, 'editor-leave');
  },
);

defineScreenshots(
  'record editor states',
  async ({ station, openDevice, captureScreen, t }) => {
    await createTodayVisit(station, LONG_NAME);
    const { page, setOnline } = await openDevice(
      station.nurse,
      startClockAt(getInstant(18, 0)),
    );

    await openVisit(page, LONG_NAME, t);
    await expect(getButton(page, t('billing.section.apply'))).toBeEnabled();
    await setOnline(false);
    await captureScreen(page, 'editor-first-visit-long-name');
    await page.evaluate(() => {
      window.standIns.failsStorageWrites = true;
    });
    await typeBody(page, BODY, t);
    await captureScreen(page, 'editor-storage-failure');
  },
);

defineScreenshots(
  'record date',
  async ({ station, openDevice, captureScreen, t }) => {
    await createTodayVisit(station);
    const { page } = await openDevice(
      station.nurse,
      startClockAt(getInstant(18, 0)),
    );
    await openVisit(page, undefined, t);

    await selectRecordDate(page, getInstant(0, 0, -1), t);
    await captureScreen(page, 'editor-other-date');
    await page.getByRole('button', { name: t('editor.times.date') }).click();
    await captureScreen(page, 'editor-date-sheet');
  },
);

defineScreenshots(
  'photo import',
  async ({ station, openDevice, captureScreen, t }) => {
    await createTodayVisit(station);
    const { page } = await openDevice(station.nurse);
    await openVisit(page, undefined, t);

    await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, t('editor.photos.pick')).click(),
    ]);
    await getButton(page, t('common.back')).click();
    await captureScreen(page, 'editor-leave-importing');
  },
);

defineScreenshots(
  'photos',
  async ({ station, openDevice, captureScreen, t }) => {
    await createTodayVisit(station);
    const { page } = await openDevice(station.nurse);
    const getFirstPhoto = () =>
      page.getByRole('button', {
        name: t('editor.photos.name', { number: 1 }),
      });
    await openVisit(page, undefined, t);

    await getButton(page, t('editor.photos.capture')).click();
    await captureScreen(page, 'photo-camera');
    await getButton(page, t('editor.camera.shutter')).click();
    await takePhoto(page, t);
    await getFirstPhoto().click();
    await getButton(page, t('editor.photos.addCaption')).click();
    await page
      .getByRole('textbox', { name: t('editor.photos.caption') })
      .fill('仙骨部の発赤 2×3cm');
    await captureScreen(page, 'photo-caption');
    await getButton(page, t('common.done')).click();
    await captureScreen(page, 'photo-viewer');
    await getButton(page, t('common.delete')).click();
    await captureScreen(page, 'photo-removal');
    await getButton(page, t('common.close')).click();

    await page.route(
      '**/records/*/photos',
      route =>
        route.fulfill({
          status: 413,
          json: { code: 'payload_too_large', message: '' },
        }),
      { times: 1 },
    );
    await typeBody(page, BODY, t);
    await applyBilling(page, t);
    await submitRecord(page, t);
    await openVisit(page, undefined, t);
    await expect(
      page.getByText(t('editor.photos.state.failed'), { exact: true }),
    ).toBeVisible();
    await jumpToSection(page, t('editor.sections.photos'));
    await captureScreen(page, 'photo-failed');
    await page.evaluate(() => {
      window.standIns.isCameraPermitted = false;
    });
    await getButton(page, t('editor.photos.capture')).click();
    await captureScreen(page, 'photo-camera-denied');
  },
);

defineScreenshots(
  'conflict',
  async ({ station, openDevice, captureScreen, t }) => {
    const { visit } = await createTodayVisit(station);
    const record = await station.submitRecord(visit, {
      endedAt: getInstant(14, 0),
    });
    const { page } = await openDevice(station.nurse);
    await openVisit(page, undefined, t);
    await typeBody(page, BODY, t);
    await typeVital(page, 'tempC', '36.7', t);
    await updateRecord(station.admin, record, {
      body: `${COMMON_TEXT}主治医へ電話で報告済み。`,
      vitals: { tempC: 36.9 },
      endedAt: getInstant(14, 10),
    });

    await tapSubmit(page, t);
    await expect(page.getByText(t('editor.conflict.title'))).toBeVisible();
    await captureScreen(page, 'conflict');
    await lockRecord(station, await getVisitRecord(station, visit));
    await expect(page.getByText(t('editor.readOnly.locked'))).toBeVisible();
    await captureScreen(page, 'editor-locked-with-unsent-text');
    await getButton(page, t('editor.readOnly.discard')).click();
    await captureScreen(page, 'editor-discard-unsent-text');
  },
);

defineScreenshots(
  'refused record',
  async ({ station, openDevice, captureScreen, t }) => {
    await createTodayVisit(station);
    const { page } = await openDevice(station.nurse);
    await page.route('**/api/records', route =>
      route.fulfill({
        status: 422,
        json: {
          code: 'validation_failed',
          message: '',
          fieldErrors: { 'billingEntries.0.code': 'unknown_code' },
        },
      }),
    );
    await openVisit(page, undefined, t);
    await typeBody(page, BODY, t);
    await applyBilling(page, t);

    await tapSubmit(page, t);
    await page.waitForTimeout(SCROLL_TIME_MS);
    await captureScreen(page, 'editor-refused');
    await getButton(page, t('common.back')).click();
    await captureScreen(page, 'editor-leave-refused');
    await getButton(page, t('sync.attention.discard')).click();
    await captureScreen(page, 'editor-discard-refused');
  },
);
