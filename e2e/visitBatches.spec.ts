import { expect } from './support/fixtures';
import { getTab, pressButton, selectOption } from './support/locators';
import { getVisitTile, selectStartTime } from './support/scheduleActions';
import { parseTime, scheduleVisit } from './support/scheduleData';
import { test } from './support/scheduleFixtures';
import { listStoredStarts, listStoredVisits } from './support/serverReads';
import { updateVisit } from './support/serverWrites';
import { startClockAt } from './support/time';

test.describe('a series from 1/7 to 2/4 whose visit of 1/28 is recorded', () => {
  test.beforeEach(async ({ station }) => {
    await scheduleVisit(station, '山田 花子', '13:00', {
      start: parseTime('13:00', '2026-01-07'),
      repeatWeeks: 5,
    });
    await station.submitRecord((await listStoredVisits(station))[3]!);
  });

  test('"this visit" moves one visit', async ({ station, openSchedule }) => {
    const { page } = await openSchedule();
    await getVisitTile(page, '山田 花子').click();

    await selectStartTime(page, '15:30');
    await pressButton(page, '保存する');

    await expect
      .poll(() => listStoredStarts(station))
      .toEqual([
        '1/7（水）13:00',
        '1/14（水）15:30',
        '1/21（水）13:00',
        '1/28（水）13:00',
        '2/4（水）13:00',
      ]);
  });

  test('"this and following" moves the later visits that are not recorded', async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    await getVisitTile(page, '山田 花子').click();

    await selectStartTime(page, '15:30');
    await selectOption(page, 'この回以降すべて');
    await pressButton(page, '保存する');

    await expect
      .poll(() => listStoredStarts(station))
      .toEqual([
        '1/7（水）13:00',
        '1/14（水）15:30',
        '1/21（水）15:30',
        '1/28（水）13:00',
        '2/4（水）15:30',
      ]);
  });

  test('"this and following" cancels the later visits that are not recorded', async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    await getVisitTile(page, '山田 花子').click();

    await pressButton(page, 'この訪問をキャンセル');
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: 'この回以降すべて' })
      .click();
    await pressButton(page, 'キャンセルする');

    await expect(page.getByText('訪問をキャンセルしました')).toBeVisible();
    const actual = (await listStoredVisits(station)).map(visit => visit.status);
    expect(actual).toEqual([
      'planned',
      'cancelled',
      'cancelled',
      'recorded',
      'cancelled',
    ]);
  });

  test('a stale "this and following" edit is stored once the user keeps it', async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    await getVisitTile(page, '山田 花子').click();
    await selectOption(page, '30');
    await selectOption(page, 'この回以降すべて');
    const visit = (await listStoredVisits(station))[1]!;
    await updateVisit(station.admin, visit, { durationMin: 90 });

    await pressButton(page, '保存する');
    await pressButton(page, 'この端末の変更で保存');

    await expect(page.getByText('保存しました')).toBeVisible();
    const actual = (await listStoredVisits(station)).map(
      ({ durationMin }) => durationMin,
    );
    expect(actual).toEqual([60, 30, 30, 60, 30]);
  });

  test('hospitalizing the patient offers to cancel the future visits that are not recorded', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(
      station.nurse,
      startClockAt(parseTime('14:00')),
    );
    await getTab(page, '利用者').click();
    await pressButton(page, /^山田 花子/);
    await pressButton(page, '編集');

    await selectOption(page, '入院中');
    await pressButton(page, '保存する');
    await pressButton(page, '2件をキャンセルする');

    await expect(page.getByText('2件の訪問をキャンセルしました')).toBeVisible();
    const actual = (await listStoredVisits(station)).map(visit => visit.status);
    expect(actual).toEqual([
      'planned',
      'planned',
      'cancelled',
      'recorded',
      'cancelled',
    ]);
  });
});

test('reassigning a day hands over its open visits only', async ({
  station,
  openSchedule,
}) => {
  await station.submitRecord(await scheduleVisit(station, '鈴木 一郎', '9:00'));
  await scheduleVisit(station, '山田 花子', '13:00', { repeatWeeks: 2 });
  await scheduleVisit(station, '伊藤 茂', '15:00');
  const { page } = await openSchedule();

  await pressButton(page, 'この日の担当を交代');
  await selectOption(page, '中村 恵');
  await pressButton(page, '2件を引き継ぐ');

  await expect(
    page.getByText('2件を中村 恵さんに引き継ぎました'),
  ).toBeVisible();
  const { nurse, admin } = station;
  const expected = [nurse, admin, admin, nurse].map(
    ({ profile }) => profile.id,
  );
  const actual = (await listStoredVisits(station)).map(visit => visit.staffId);
  expect(actual).toEqual(expected);
});

test("reassigning a day warns of a clash with the colleague's visits", async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '13:00');
  await scheduleVisit(station, '伊藤 茂', '13:40', {
    staffId: station.admin.profile.id,
  });
  const { page } = await openSchedule();

  await pressButton(page, 'この日の担当を交代');
  await page
    .getByRole('radiogroup', { name: '引き継ぐ職員' })
    .getByRole('radio', { name: '中村 恵' })
    .click();

  await expect(
    page.getByText('伊藤 茂さんの訪問と20分重なります'),
  ).toBeVisible();
});

test("reassigning a day never switches to another person's visits", async ({
  station,
  openSchedule,
}) => {
  const colleague = await station.addStaff('高木 遥');
  const visit = await scheduleVisit(station, '山田 花子', '13:00');
  await scheduleVisit(station, '伊藤 茂', '15:00', {
    staffId: colleague.profile.id,
  });
  const { page } = await openSchedule();
  await pressButton(page, 'この日の担当を交代');
  await selectOption(page, '中村 恵');

  await updateVisit(station.admin, visit, { status: 'cancelled' });

  await expect(
    page.getByText('佐藤 美咲さんの交代できる訪問はなくなりました。'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: '件を引き継ぐ' })).toBeHidden();
});
