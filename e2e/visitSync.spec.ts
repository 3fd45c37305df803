import type { Visit } from '../src/api/schema.generated';
import { expect, type Device } from './support/fixtures';
import {
  getTab,
  pressButton,
  pressButtonContaining,
  selectOption,
} from './support/locators';
import {
  fillNewVisit,
  getVisitTile,
  recordScheduledVisit,
  selectStartTime,
  startDrag,
} from './support/scheduleActions';
import { parseTime, scheduleVisit } from './support/scheduleData';
import { test } from './support/scheduleFixtures';
import { listStoredStarts, listStoredVisits } from './support/serverReads';
import { setStaffActive, updateVisit } from './support/serverWrites';
import { waitUntilCached } from './support/syncActions';

const REFUSAL_MESSAGE = '山田 花子さんの予定を送信できませんでした';
const CONFLICT_CHOICES = [
  { choice: '最新の予定を残す', expected: '10:00' },
  { choice: 'この端末の変更で保存', expected: '15:00' },
];

test('a visit created offline says that clashes are unchecked, and is sent on reconnect', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '13:00');
  const { page, setOnline } = await openSchedule();
  await setOnline(false);

  await fillNewVisit(page, '山田 花子', '10:00');
  await expect(page.getByText('重なりを確認しきれていません')).toBeVisible();
  await pressButton(page, '保存する');
  await expect(getVisitTile(page, '山田 花子')).toHaveCount(2);
  await setOnline(true);

  await expect
    .poll(() => listStoredStarts(station))
    .toEqual(['1/14（水）10:00', '1/14（水）13:00']);
});

test('a visit moved and then cancelled offline is sent on reconnect', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '11:00');
  const { page, setOnline } = await openSchedule();
  await setOnline(false);

  await startDrag(page, getVisitTile(page, '山田 花子'), { minutes: 30 });
  await page.mouse.up();
  await page.getByRole('button', { name: '11:30〜12:30' }).click();
  await pressButton(page, 'この訪問をキャンセル');
  await pressButton(page, 'キャンセルする');
  await expect(page.getByText('電波が戻ると送信します')).toBeVisible();
  await setOnline(true);

  await expect
    .poll(() => listStoredVisits(station))
    .toMatchObject([{ status: 'cancelled' }]);
  expect(await listStoredStarts(station)).toEqual(['1/14（水）11:30']);
});

for (const { choice, expected } of CONFLICT_CHOICES) {
  test(`a stale edit shows the newer visit, and ${choice} stores ${expected}`, async ({
    station,
    openSchedule,
  }) => {
    const visit = await scheduleVisit(station, '山田 花子', '13:00');
    const { page } = await openSchedule();
    await getVisitTile(page, '山田 花子').click();
    await selectStartTime(page, '15:00');
    await updateVisit(station.admin, visit, {
      start: parseTime('10:00'),
    });

    await pressButton(page, '保存する');
    await expect(page.getByRole('dialog')).toContainText('10:00〜11:00');
    await pressButton(page, choice);

    await expect(
      page.getByRole('button', { name: `山田 花子・${expected}` }),
    ).toBeVisible();
    expect(await listStoredStarts(station)).toEqual([`1/14（水）${expected}`]);
  });

  test(`a stale queued edit shows the newer visit, and ${choice} stores ${expected}`, async ({
    station,
    openSchedule,
  }) => {
    const visit = await scheduleVisit(station, '山田 花子', '13:00');
    const { page, setOnline } = await openSchedule();
    await setOnline(false);
    await getVisitTile(page, '山田 花子').click();
    await selectStartTime(page, '15:00');
    await pressButton(page, '保存する');
    await getTab(page, '予定').waitFor();
    await updateVisit(station.admin, visit, {
      start: parseTime('10:00'),
    });
    await setOnline(true);

    await pressButton(page, REFUSAL_MESSAGE);
    await expect(page.getByText('1/14（水）10:00〜11:00')).toBeVisible();
    await pressButton(page, choice);

    await expect(
      page.getByRole('button', { name: `山田 花子・${expected}` }),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: REFUSAL_MESSAGE }),
    ).toBeHidden();
    expect(await listStoredStarts(station)).toEqual([`1/14（水）${expected}`]);
  });
}

test('a queued visit that the server refuses can be corrected', async ({
  station,
  openSchedule,
}) => {
  const colleague = await station.addStaff('高木 遥');
  await station.createPatient();
  const { page, setOnline } = await openSchedule();
  await fillNewVisit(page, '山田 花子', '10:00');
  await pressButton(page, /^担当者/);
  await pressButton(page, /^高木 遥/);
  await setOnline(false);
  await pressButton(page, '保存する');
  await setStaffActive(station, colleague, false);
  await getTab(page, '予定').waitFor();
  await setOnline(true);

  await pressButton(page, REFUSAL_MESSAGE);
  await expect(page.getByRole('alert')).toHaveText('停止中の職員は選べません');
  await pressButton(page, /^担当者/);
  await pressButton(page, /^佐藤 美咲/);
  await pressButton(page, '保存する');

  await expect
    .poll(() => listStoredVisits(station))
    .toMatchObject([{ staffId: station.nurse.profile.id }]);
});

test('a refused new visit with a queued record can be corrected, and its record follows', async ({
  station,
  openSchedule,
}) => {
  const colleague = await station.addStaff('高木 遥');
  const patient = await station.createPatient();
  const { page, setOnline } = await openSchedule();
  await waitUntilCached(page, patient);
  await selectOption(page, '全員');
  await fillNewVisit(page, '山田 花子', '10:00');
  await pressButton(page, /^担当者/);
  await pressButton(page, /^高木 遥/);
  await setOnline(false);
  await pressButton(page, '保存する');
  await recordScheduledVisit(page, '山田 花子');
  await setStaffActive(station, colleague, false);
  await setOnline(true);
  await getTab(page, '設定').click();
  await pressButtonContaining(page, '停止中の職員は選べません');

  await pressButton(page, '予定を開いて確認');
  await pressButton(page, /^担当者/);
  await pressButton(page, /^佐藤 美咲/);
  await pressButton(page, '保存する');

  await expect(page.getByText('送信待ちはありません')).toBeVisible();
  expect(await listStoredVisits(station)).toMatchObject([
    { staffId: station.nurse.profile.id, status: 'recorded' },
  ]);
});

test.describe('a duration changed offline', () => {
  let visit: Visit;
  let device: Device;

  test.beforeEach(async ({ station, openSchedule }) => {
    visit = await scheduleVisit(station, '山田 花子', '13:00');
    device = await openSchedule();
    await waitUntilCached(device.page, { id: visit.patientId });
    await device.setOnline(false);
    await getVisitTile(device.page, '山田 花子').click();
    await selectOption(device.page, '30');
    await pressButton(device.page, '保存する');
    await getTab(device.page, '予定').waitFor();
  });

  test("arrives before the nurse's own record", async ({ station }) => {
    await recordScheduledVisit(device.page, '山田 花子');

    await device.setOnline(true);

    await expect
      .poll(() => listStoredVisits(station))
      .toMatchObject([{ durationMin: 30, status: 'recorded' }]);
  });

  test("is refused after a colleague's record, and can be discarded", async ({
    station,
  }) => {
    const { page } = device;
    await station.submitRecord(visit, {}, station.admin);
    await device.setOnline(true);

    await pressButton(page, REFUSAL_MESSAGE);
    await expect(page.getByRole('alert')).toHaveText(
      '記録済みの訪問は変更できません',
    );
    await pressButton(page, '送信できなかった変更を取り消す');

    await expect(getVisitTile(page, '13:00〜14:00')).toBeVisible();
    await expect(page.getByText(REFUSAL_MESSAGE)).toBeHidden();
    expect(await listStoredVisits(station)).toMatchObject([
      { durationMin: 60 },
    ]);
  });
});

test("an untouched form follows a colleague's change", async ({
  station,
  openSchedule,
}) => {
  const visit = await scheduleVisit(station, '山田 花子', '13:00');
  const { page } = await openSchedule();
  await getVisitTile(page, '山田 花子').click();

  await updateVisit(station.admin, visit, { start: parseTime('10:00') });

  await expect(
    page.getByRole('button', { name: '開始時刻・10:00' }),
  ).toBeVisible();
});
