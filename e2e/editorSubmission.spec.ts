import type { Locator } from '@playwright/test';
import { getData } from '../dev/client/apiClient';
import { toIsoString } from '../src/domain/calendar';
import {
  applyBilling,
  fillRecord,
  getBodyInput,
  getVitalValue,
  openVisit,
  submitRecord,
  tapSubmit,
  typeBody,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton } from './support/locators';
import { createPreviousRecord, createTemplate } from './support/recordData';
import { getVisitRecord, listVisitRecords } from './support/serverReads';
import { getInstant, startClockAt } from './support/time';

const MAX_ROUTINE_TAP_COUNT = 14;

test('a routine visit is recorded from Home back to Home in at most 14 taps', async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  await createTemplate(station, {
    name: '褥瘡ケア',
    items: [{ label: '洗浄', text: '創部を洗浄。' }],
  });
  const template = await createTemplate(station);
  await createPreviousRecord(station, patient, { templateIds: [template.id] });
  const { page } = await openDevice(
    station.nurse,
    startClockAt(getInstant(13, 2)),
  );
  let tapCount = 0;
  /** Fails for a target that the nurse would have to scroll to. */
  async function tapTarget(target: Locator) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
    tapCount += 1;
  }

  await tapTarget(getButton(page, '記録をはじめる'));
  await expect(page.getByText('前回 36.5')).toBeVisible();
  await tapTarget(getVitalValue(page, 'tempC'));
  for (const value of ['36.7', '76', '134', '78', '96']) {
    await tapTarget(getButton(page.getByRole('dialog'), value));
  }
  await tapTarget(page.getByRole('checkbox', { name: '意識清明、会話良好' }));
  await tapTarget(page.getByRole('radio', { name: '発赤' }));
  await tapTarget(page.getByRole('checkbox', { name: '内服は指示どおり' }));
  await page.clock.setSystemTime(getInstant(14, 0));
  await tapTarget(page.getByRole('radio', { name: '算定', exact: true }));
  await tapTarget(getButton(page, '適用'));
  await tapTarget(getButton(page, '提出する'));

  await expect(page.getByText('本日の訪問')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_ROUTINE_TAP_COUNT);
  await expect.poll(() => listVisitRecords(station, visit)).toHaveLength(1);
  const actual = await getVisitRecord(station, visit);
  expect(actual).toMatchObject({
    status: 'submitted',
    vitals: {
      tempC: 36.7,
      pulse: 76,
      bpSys: 134,
      bpDia: 78,
      spo2: 96,
      weightKg: null,
    },
    body: '意識清明、会話良好。\n皮膚の状態：発赤。\n内服は指示どおり行えている。',
    templateIds: [template.id],
  });
  expect([actual.startedAt, actual.endedAt!].map(toIsoString)).toEqual([
    getInstant(13, 2),
    getInstant(14, 0),
  ]);
  expect(actual.billingEntries.map(entry => entry.amount)).toContain(5550);
});

test('a record without billing is blocked at the billing section', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await typeBody(page, '状態に変化なし。');

  await tapSubmit(page);

  await expect(
    page.getByText('算定項目を1つ以上選んでください'),
  ).toBeInViewport();
});

test('a visit that is cancelled while open needs no billing', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await typeBody(page, '不在のため訪問できず。');
  await getData(
    station.admin.api.PUT('/visits/{id}', {
      params: { path: { id: visit.id } },
      body: { ...visit, status: 'cancelled' },
    }),
  );
  await expect(page.getByText('算定なしで提出できます')).toBeVisible();

  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ status: 'submitted', billingEntries: [] });
});

test("the server's field error is shown at its field, with the input kept", async ({
  station,
  openDevice,
}) => {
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
  await fillRecord(page, '状態に変化なし。');

  await tapSubmit(page);

  await expect(
    page.getByText('この算定項目は使えません', { exact: true }),
  ).toBeInViewport();
  await expect(getBodyInput(page)).toHaveValue('状態に変化なし。');
});

test('a double tap on Submit sends one write', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await fillRecord(page, '状態に変化なし。');

  await getButton(page, '提出する').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByText('保存済み')).toBeVisible();
  expect(await listVisitRecords(station, visit)).toMatchObject([
    { version: 1 },
  ]);
});

test('a visit written up on the next day keeps its planned times', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(
    station.nurse,
    startClockAt(getInstant(20, 0)),
  );
  await openVisit(page);
  await typeBody(page, '状態に変化なし。');
  await page.clock.setSystemTime(getInstant(9, 0, 1));
  await applyBilling(page);

  await submitRecord(page);

  await expect.poll(() => listVisitRecords(station, visit)).toHaveLength(1);
  const { startedAt, endedAt } = await getVisitRecord(station, visit);
  expect([startedAt, endedAt!].map(toIsoString)).toEqual([
    getInstant(13, 0),
    getInstant(14, 0),
  ]);
});

test('a visit that crosses midnight ends on the next day', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(
    station.nurse,
    startClockAt(getInstant(23, 30)),
  );
  await openVisit(page);
  await getButton(page, 'いま開始').click();
  await page.clock.setSystemTime(getInstant(0, 40, 1));
  await page.clock.runFor(1000);

  await getButton(page, '現在時刻で終了').click();

  await expect(getButton(page, '終了時刻・翌0:40')).toBeVisible();
  await expect(page.getByText('実施時間 70分')).toBeVisible();
});

test('a submitted record is edited without a way back to draft', async ({
  station,
  visit,
  openDevice,
}) => {
  await station.submitRecord(visit);
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await expect(getButton(page, '下書き保存')).toBeHidden();
  await page.getByRole('textbox', { name: '申し送り' }).fill('発赤を確認');

  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({
      body: '状態に変化なし。',
      handoverNote: '発赤を確認',
      version: 2,
    });
});
