import { expect } from './support/fixtures';
import { pressButton, selectOption } from './support/locators';
import { fillNewVisit, getVisitTile } from './support/scheduleActions';
import {
  INSTRUCTION_PERIOD,
  parseTime,
  scheduleVisit,
} from './support/scheduleData';
import { test } from './support/scheduleFixtures';
import { listStoredStarts, listStoredVisits } from './support/serverReads';
import { setStaffActive } from './support/serverWrites';

const PATIENT_NAME = '伊藤 茂';

test.beforeEach(({ station }) =>
  station.createPatient({ name: PATIENT_NAME, ...INSTRUCTION_PERIOD }),
);

test('acceptance check 10: an overlapping visit warns and still saves', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '13:00');
  const { page } = await openSchedule();

  await fillNewVisit(page, PATIENT_NAME, '13:45');
  await expect(
    page.getByText('山田 花子さんの訪問と15分重なります'),
  ).toBeVisible();
  await pressButton(page, '保存する');

  await expect(getVisitTile(page, PATIENT_NAME)).toBeVisible();
  expect(await listStoredStarts(station)).toEqual([
    '1/14（水）13:00',
    '1/14（水）13:45',
  ]);
});

test('acceptance check 11: a weekly repeat of 4 creates 4 visits with one seriesId', async ({
  station,
  openSchedule,
}) => {
  const { page } = await openSchedule();

  await fillNewVisit(page, PATIENT_NAME, '10:00');
  await selectOption(page, '毎週');
  await selectOption(page, '4回');
  await pressButton(page, '保存する');

  await expect
    .poll(() => listStoredStarts(station))
    .toEqual([
      '1/14（水）10:00',
      '1/21（水）10:00',
      '1/28（水）10:00',
      '2/4（水）10:00',
    ]);
  const seriesIds = (await listStoredVisits(station)).map(
    visit => visit.seriesId,
  );
  expect([...new Set(seriesIds)]).toEqual([expect.any(String)]);
});

test('a clash in a later week of a series names its date', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '10:30', {
    start: parseTime('10:30', '2026-04-01'),
  });
  const { page } = await openSchedule();

  await fillNewVisit(page, PATIENT_NAME, '10:00');
  await selectOption(page, '毎週');
  await selectOption(page, '12回');

  await expect(
    page.getByText('4/1 山田 花子さんの訪問と30分重なります'),
  ).toBeVisible();
});

test('a visit at 0:15 clashes with one from 23:30 for 70 minutes', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '23:30', {
    start: parseTime('23:30', '2026-01-13'),
    durationMin: 70,
  });
  const { page } = await openSchedule();

  await fillNewVisit(page, PATIENT_NAME, '0:15');

  await expect(
    page.getByText('山田 花子さんの訪問と25分重なります'),
  ).toBeVisible();
});

test('dates outside the instruction period warn and still save', async ({
  station,
  openSchedule,
}) => {
  await station.createPatient({
    ...INSTRUCTION_PERIOD,
    instructionEnd: '2026-01-21',
  });
  const { page } = await openSchedule();

  await fillNewVisit(page, '山田 花子', '10:00');
  await selectOption(page, '毎週');
  await expect(page.getByText('1/28・2/4 は指示書の期間外です')).toBeVisible();
  await pressButton(page, '保存する');

  await expect.poll(() => listStoredVisits(station)).toHaveLength(4);
});

for (const duration of ['19', '91']) {
  test(`a duration of ${duration} gets a field error and stores nothing`, async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    await fillNewVisit(page, PATIENT_NAME, '10:00');

    await page.getByRole('textbox', { name: '所要時間' }).fill(duration);
    await pressButton(page, '保存する');

    await expect(page.getByRole('alert')).toHaveText(
      '20〜90の範囲で入力してください',
    );
    expect(await listStoredVisits(station)).toEqual([]);
  });
}

test('a duration typed in full-width digits is stored', async ({
  station,
  openSchedule,
}) => {
  const { page } = await openSchedule();
  await fillNewVisit(page, PATIENT_NAME, '10:00');

  await page.getByRole('textbox', { name: '所要時間' }).fill('４５');
  await pressButton(page, '保存する');

  await expect
    .poll(() => listStoredVisits(station))
    .toMatchObject([{ durationMin: 45 }]);
});

test('a visit without a patient gets a field error', async ({
  openSchedule,
}) => {
  const { page } = await openSchedule();

  await pressButton(page, '訪問を追加');
  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toHaveText('利用者を選んでください');
});

test('a staff member who was deactivated meanwhile gets a field error and stores nothing', async ({
  station,
  openSchedule,
}) => {
  const colleague = await station.addStaff('高木 遥');
  const { page } = await openSchedule();
  await fillNewVisit(page, PATIENT_NAME, '10:00');
  await pressButton(page, /^担当者/);
  await pressButton(page, /^高木 遥/);
  await setStaffActive(station, colleague, false);

  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toHaveText('停止中の職員は選べません');
  expect(await listStoredVisits(station)).toEqual([]);
});

test('a cancelled visit can be restored', async ({ station, openSchedule }) => {
  await scheduleVisit(station, '山田 花子', '13:00');
  const { page } = await openSchedule();
  await getVisitTile(page, '山田 花子').click();
  await pressButton(page, 'この訪問をキャンセル');
  await pressButton(page, 'キャンセルする');
  await expect
    .poll(() => listStoredVisits(station))
    .toMatchObject([{ status: 'cancelled' }]);

  await pressButton(page, '予定に戻す');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: '予定に戻す' })
    .click();

  await expect
    .poll(() => listStoredVisits(station))
    .toMatchObject([{ status: 'planned' }]);
});

test('a recorded visit offers no changes', async ({
  station,
  openSchedule,
}) => {
  await station.submitRecord(
    await scheduleVisit(station, '山田 花子', '13:00'),
  );
  const { page } = await openSchedule();

  await getVisitTile(page, '山田 花子').click();

  await expect(
    page.getByText('記録済みの訪問は、移動やキャンセルができません。'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /保存する|キャンセル|修正/ }),
  ).toHaveCount(0);
});
