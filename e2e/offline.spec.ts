import type { Page } from '@playwright/test';
import { getData } from '../dev/client/apiClient';
import {
  applyBilling,
  openVisit,
  recordVisit,
  submitRecord,
  takePhoto,
  typeBody,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton, getTab } from './support/locators';
import { createPreviousRecord, createTemplate } from './support/recordData';
import { getVisitRecord, listVisitRecords } from './support/serverReads';
import {
  getIdleBadge,
  getWaitingBadge,
  waitUntilCached,
} from './support/syncActions';
import { getInstant } from './support/time';

const BODY = '仙骨部に発赤あり。';

async function openPatientByName(page: Page, name = '山田 花子') {
  await getTab(page, '利用者').click();
  await page.getByRole('button', { name }).click();
}

test('acceptance check 8: a record submitted offline waits, then reaches another device', async ({
  station,
  patient,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  const colleague = await openDevice(station.admin);
  await getTab(colleague.page, '利用者').click();
  await colleague.page.getByText(/^すべて( \d+)?$/).click();
  await colleague.page.getByRole('button', { name: '山田 花子' }).click();
  await getButton(colleague.page, '過去の記録').click();
  await waitUntilCached(page, patient);
  await setOnline(false);

  await recordVisit(page, BODY);
  await expect(getWaitingBadge(page, 1)).toBeVisible();
  await setOnline(true);

  await expect(getIdleBadge(page, 'saved')).toBeVisible();
  await expect(colleague.page.getByText(BODY)).toBeVisible();
});

test('a record that is queued when the app is killed arrives once', async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);
  await recordVisit(page, BODY);
  await page.reload();
  await expect(getWaitingBadge(page, 1)).toBeVisible();

  await setOnline(true);

  await expect(getIdleBadge(page, 'saved')).toBeVisible();
  expect(await listVisitRecords(station, visit)).toMatchObject([
    { body: BODY, version: 1 },
  ]);
});

test.describe('after a cold start without a network', () => {
  let page: Page;

  test.beforeEach(async ({ station, patient, openDevice }) => {
    await createTemplate(station);
    await createPreviousRecord(station, patient, { body: BODY });
    await station.createPatient({ name: '伊藤 茂', kana: 'いとう しげる' });
    const device = await openDevice(station.nurse);
    page = device.page;
    await waitUntilCached(page, patient);
    await device.setOnline(false);
    await page.reload();
  });

  test("Home shows today's visit and says Offline", async () => {
    await expect(page.getByRole('button', { name: '山田 花子' })).toBeVisible();
    await expect(getIdleBadge(page, 'offline')).toBeVisible();
  });

  test('assigned patients are searched', async () => {
    await getTab(page, '利用者').click();

    await page.getByPlaceholder('氏名・ふりがな・利用者番号').fill('ｲﾄｳ');

    await expect(page.getByRole('button', { name: '伊藤 茂' })).toBeVisible();
    await expect(page.getByRole('button', { name: '山田 花子' })).toBeHidden();
  });

  test('the chart and past records are shown', async () => {
    await openPatientByName(page);
    await expect(page.getByLabel('体温のグラフ（1件）')).toBeVisible();

    await getButton(page, '過去の記録').click();

    await expect(page.getByText(BODY).last()).toBeVisible();
  });

  test('the editor has templates and billing items', async () => {
    await openVisit(page);

    await expect(page.getByText('意識清明、会話良好')).toBeVisible();
    await expect(page.getByText(/算定の候補.*円/)).toBeVisible();
  });

  test('a day that was never downloaded says so', async () => {
    await page.clock.setSystemTime(getInstant(13, 0, -30));

    await expect(
      page.getByText('この端末には保存されていません').first(),
    ).toBeVisible();
  });
});

test("after midnight offline, Home shows an assigned patient's visit of the new day", async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient({ name: '伊藤 茂' });
  await station.createVisit(patient, { start: getInstant(9, 0, 1) });
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);

  await page.clock.setSystemTime(getInstant(0, 5, 1));

  await expect(page.getByRole('button', { name: '伊藤 茂' })).toBeVisible();
});

test('a record of last week is edited offline', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient({ name: '伊藤 茂' });
  const visit = await station.createVisit(patient, {
    start: getInstant(9, 0, -7),
  });
  await station.submitRecord(visit, { body: BODY });
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);
  await openPatientByName(page, '伊藤 茂');
  await getButton(page, '過去の記録').click();
  await page.getByRole('button', { name: BODY }).click();

  await getButton(page, '編集する').click();

  await expect(getButton(page, '変更を提出する')).toBeVisible();
});

test('an emergency visit is created, recorded and photographed offline', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient({ name: '伊藤 茂' });
  const { page, setOnline } = await openDevice(station.nurse);
  await waitUntilCached(page, patient);
  await setOnline(false);
  await openPatientByName(page, '伊藤 茂');
  await getButton(page, '新しい記録').click();
  await page.getByRole('dialog').getByText('緊急訪問').click();
  await getButton(page, 'いまから訪問を記録する').click();
  await typeBody(page, BODY);
  await takePhoto(page);
  await applyBilling(page);
  await submitRecord(page);
  await page.reload();
  await expect(getWaitingBadge(page, 1)).toBeVisible();

  await setOnline(true);

  await expect(getIdleBadge(page, 'saved')).toBeVisible();
  const params = { path: { id: patient.id } };
  const { items } = await getData(
    station.admin.api.GET('/patients/{id}/records', { params }),
  );
  expect(items).toMatchObject([
    { body: BODY, visitType: 'emergency', photos: [{}] },
  ]);
});

test('a second offline visit does not bill the first-day fee again', async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  const laterVisit = await station.createVisit(patient, {
    start: getInstant(16, 0),
  });
  const { page, setOnline } = await openDevice(station.nurse, {
    prepare: phone => phone.clock.install({ time: getInstant(21, 0) }),
  });
  await waitUntilCached(page, patient);
  await setOnline(false);
  await recordVisit(page, BODY, '13:00');
  await recordVisit(page, BODY, '16:00');

  await setOnline(true);

  await expect(getIdleBadge(page, 'saved')).toBeVisible();
  const listAmounts = async (target: { id: string }) =>
    (await getVisitRecord(station, target))?.billingEntries.map(
      ({ amount }) => amount,
    );
  expect(await listAmounts(visit)).toContain(7440);
  expect(await listAmounts(laterVisit)).not.toContain(7440);
});

test('two nurses who record one visit offline both keep their records', async ({
  station,
  patient,
  visit,
  openDevice,
}) => {
  const colleague = await station.addStaff('鈴木 葵');
  const first = await openDevice(station.nurse);
  await waitUntilCached(first.page, patient);
  await first.setOnline(false);
  await getData(
    station.admin.api.PUT('/visits/{id}', {
      params: { path: { id: visit.id } },
      body: { ...visit, staffId: colleague.profile.id },
    }),
  );
  const second = await openDevice(colleague);
  await waitUntilCached(second.page, patient);
  await second.setOnline(false);
  await recordVisit(first.page, '佐藤の記録');
  await recordVisit(second.page, '鈴木の記録');

  await Promise.all([first.setOnline(true), second.setOnline(true)]);

  await expect(getIdleBadge(first.page, 'saved')).toBeVisible();
  await expect(getIdleBadge(second.page, 'saved')).toBeVisible();
  const actual = (await listVisitRecords(station, visit)).map(
    ({ body }) => body,
  );
  expect(actual.sort()).toEqual(['佐藤の記録', '鈴木の記録']);
});
