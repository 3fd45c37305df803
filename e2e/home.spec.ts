import type { Page } from '@playwright/test';
import { getBodyInput } from './support/editorActions';
import { expect, test } from './support/fixtures';
import { pressButton, selectOption } from './support/locators';
import { parseTime, scheduleVisit } from './support/scheduleData';
import { startClockAt } from './support/time';

const getVisitRow = (page: Page, patientName: string) =>
  page.getByRole('button', { name: patientName });

test("Home lists only the user's own visits of today, with their status", async ({
  station,
  openDevice,
}) => {
  await station.submitRecord(await scheduleVisit(station, '鈴木 一郎', '9:00'));
  await scheduleVisit(station, '山田 花子', '13:00');
  await scheduleVisit(station, '伊藤 茂', '15:00', {
    staffId: station.admin.profile.id,
  });

  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await expect(page.getByRole('button', { name: '定期訪問' })).toHaveText([
    /9:00.*鈴木 一郎.*記録済み/,
    /13:00.*山田 花子.*予定/,
  ]);
});

test("the next visit's card shows the last handover note", async ({
  station,
  openDevice,
}) => {
  const lastVisit = await scheduleVisit(station, '山田 花子', '13:00', {
    start: parseTime('13:00', '2026-01-07'),
  });
  await station.submitRecord(lastVisit, {
    handoverNote: '仙骨部の発赤を写真で確認',
  });
  await station.createVisit(
    { id: lastVisit.patientId },
    { start: parseTime('13:00') },
  );

  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await expect(page.getByTestId('next-visit')).toContainText(
    '仙骨部の発赤を写真で確認',
  );
});

test('one tap on a visit opens the editor', async ({ station, openDevice }) => {
  await station.submitRecord(await scheduleVisit(station, '山田 花子', '9:00'));
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await getVisitRow(page, '山田 花子').click();

  await expect(getBodyInput(page)).toHaveValue('状態に変化なし。');
});

test('a visit that a colleague recorded opens the record view', async ({
  station,
  openDevice,
}) => {
  const colleague = await station.addStaff('高木 遥');
  const visit = await scheduleVisit(station, '山田 花子', '9:00');
  await station.submitRecord(visit, {}, colleague);
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await getVisitRow(page, '山田 花子').click();

  await expect(page.getByText('状態に変化なし。')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test("Home lists and counts another date's local draft", async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '13:00', {
    start: parseTime('13:00', '2026-01-13'),
  });
  await scheduleVisit(station, '鈴木 一郎', '15:00');
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );
  await selectOption(page, /^1月13日/);
  await getVisitRow(page, '山田 花子').click();
  await getBodyInput(page).fill('食欲あり。');
  await expect(page.getByTestId('home')).toContainText('下書き1');

  await page.reload();

  await expect(getVisitRow(page, '山田 花子')).toHaveText(
    /1\/13（火）13:00下書き/,
  );
  await expect(page.getByTestId('home')).toContainText('下書き1');
});

test('Home leads to an earlier visit that has no record', async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '13:00', {
    start: parseTime('13:00', '2026-01-13'),
  });
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await pressButton(page, '1/13（火）に未記録の訪問が1件あります');

  await expect(getVisitRow(page, '山田 花子')).toContainText('13:00');
});

test('a visit at 8:30 in Tokyo is listed on its Tokyo date on a phone in Los Angeles', async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '8:30', {
    start: '2027-01-31T23:30:00Z',
  });

  const { page } = await openDevice(station.nurse, {
    ...startClockAt(parseTime('8:00', '2027-02-01')),
    timezoneId: 'America/Los_Angeles',
  });

  await expect(page.getByText('2月1日（月）')).toBeVisible();
  await expect(getVisitRow(page, '山田 花子')).toContainText('8:30');
});

test('a visit at 23:30 for 70 minutes is listed under its start date only', async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '23:30', { durationMin: 70 });
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );
  await expect(getVisitRow(page, '山田 花子')).toContainText('23:300:40');

  await selectOption(page, /^1月15日/);

  await expect(page.getByText('この日の訪問はありません')).toBeVisible();
});

test('Home left open over midnight shows the new day', async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '9:00');
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('23:55', '2026-01-13')),
  );
  await expect(page.getByText('本日の訪問はありません')).toBeVisible();

  await page.clock.fastForward('06:00');

  await expect(page.getByText('1月14日（水）')).toBeVisible();
  await expect(getVisitRow(page, '山田 花子')).toBeVisible();
});

test('the calendar opens a date in another month', async ({
  station,
  openDevice,
}) => {
  await scheduleVisit(station, '山田 花子', '9:00', {
    start: parseTime('9:00', '2026-02-20'),
  });
  const { page } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:00')),
  );

  await page.getByTestId('date-picker').click();
  await pressButton(page, '次の月');
  await selectOption(page, /^2月20日/);

  await expect(getVisitRow(page, '山田 花子')).toBeVisible();
});

test("a new agency's checklist follows its progress and ends with the first visit", async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await expect(page.getByText('1 / 4 完了')).toBeVisible();

  const patient = await station.createPatient();
  await expect(page.getByText('2 / 4 完了')).toBeVisible();
  await station.createVisit(patient);

  await expect(page.getByText('はじめの準備')).toBeHidden();
});

test("the checklist opens the agency's notifications without counting them as a step", async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);

  await page.getByRole('button', { name: '届出を登録する' }).click();
  await page.getByRole('checkbox', { name: '24時間対応体制' }).click();
  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByText('1件を登録済み')).toBeVisible();
  await expect(page.getByText('1 / 4 完了')).toBeVisible();
});
