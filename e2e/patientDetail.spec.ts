import { getData } from '../dev/client/apiClient';
import { addDays, createInstant } from '../src/domain/calendar';
import { toDateInput } from '../src/domain/dateInput';
import { expect, test } from './support/fixtures';
import {
  getField,
  getVisibleText,
  pressButton,
  pressButtonContaining,
} from './support/locators';
import { openPatient, renewInstruction } from './support/patientActions';
import { submitPastRecord } from './support/recordData';
import { getToday } from './support/time';

for (const [daysRemaining, expected] of [
  [14, '指示書の期限まで残り14日'],
  [-1, '指示書の期限が切れています'],
] as const) {
  test(`an instruction with ${daysRemaining} days left warns`, async ({
    station,
    openDevice,
  }) => {
    const instructionEnd = addDays(getToday(), daysRemaining);
    const patient = await station.createPatient({ instructionEnd });
    const { page } = await openDevice(station.nurse);

    await openPatient(page, patient);

    await expect(getVisibleText(page, expected)).toBeVisible();
  });
}

test('an early renewal shows the current period and the next one', async ({
  station,
  openDevice,
}) => {
  const start = addDays(getToday(), 6);
  const patient = await station.createPatient();
  await renewInstruction(station, patient, [
    { start: '2020-01-01', end: addDays(start, -1) },
    { start, end: addDays(start, 30) },
  ]);
  const { page } = await openDevice(station.nurse);

  await openPatient(page, patient);

  const body = page.locator('body');
  await expect(body).toContainText('指示期間2020/1/1〜');
  await expect(body).toContainText(`次の期間${toDateInput(start)}〜`);
});

test('a cleared instruction period is shown as an earlier one', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient({
    instructionStart: '2020-01-01',
    instructionEnd: '2020-06-30',
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await pressButton(page, '編集');

  await getField(page, '指示期間の開始日').clear();
  await getField(page, '指示期間の終了日').clear();
  await pressButton(page, '保存する');

  await expect(page.locator('body')).toContainText(
    '以前の期間2020/1/1〜2020/6/30',
  );
});

test('instruction periods beyond the latest three are shown on request', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await renewInstruction(
    station,
    patient,
    [1, 2, 3, 4, 5].map(month => ({
      start: `2020-0${month}-01`,
      end: `2020-0${month}-28`,
    })),
  );
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  await pressButton(page, 'ほか1件を表示');

  await expect(getVisibleText(page, '2020/1/1〜2020/1/28')).toBeVisible();
});

test('each number of a numbered emergency contact can be called', async ({
  station,
  openDevice,
}) => {
  const expected = ['090-1234-5678', '03-1234-5678'];
  const patient = await station.createPatient({
    emergencyContact: '①090-1234-5678 AM9時以降 ②03-1234-5678',
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  for (const phoneNumber of expected) {
    await pressButton(page, `緊急連絡先 ${phoneNumber}に電話する`);
  }

  const actual = await page.evaluate(() => window.standIns.dialedNumbers);
  expect(actual).toEqual(expected);
});

test('the patient, the doctor and the emergency contact can be called', async ({
  station,
  openDevice,
}) => {
  const expected = ['03-1234-5678', '03-2345-6789', '090-1234-5678'];
  const patient = await station.createPatient({
    phone: expected[0],
    doctorPhone: expected[1],
    emergencyContact: '長男 ０９０ー１２３４ー５６７８（夜間可）',
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  for (const name of ['山田 花子', '主治医', '緊急連絡先']) {
    await pressButton(page, new RegExp(`${name}.*に電話する`));
  }

  const actual = await page.evaluate(() => window.standIns.dialedNumbers);
  expect(actual).toEqual(expected);
});

test('the latest handover note is shown and opens its record', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 2, {
    body: '仙骨部に発赤あり。',
    handoverNote: '発赤を写真で確認',
  });
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  await pressButtonContaining(page, '申し送り：発赤を写真で確認');

  await expect(getVisibleText(page, '仙骨部に発赤あり。')).toBeVisible();
});

test('New Record offers the open visits of yesterday and today', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  for (const dayOffset of [-2, -1, 0, 1]) {
    const start = createInstant(addDays(getToday(), dayOffset), 600);
    await station.createVisit(patient, { start });
  }
  await submitPastRecord(station, patient, 1);
  const { page } = await openDevice(station.nurse);
  await openPatient(page, patient);

  await pressButton(page, '新しい記録');

  const visitRows = page
    .getByRole('dialog')
    .getByRole('button', { name: '佐藤 美咲' });
  await expect(visitRows).toHaveCount(2);
  await visitRows.first().click();
  await expect(page.getByRole('button', { name: '提出する' })).toBeVisible();
});

test('New Record creates a visit offline, which arrives later', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  const { page, setOnline } = await openDevice(station.nurse);
  await openPatient(page, patient);
  await expect(page.getByText('予定されている訪問はありません')).toBeVisible();
  await setOnline(false);

  await pressButton(page, '新しい記録');
  await page.getByRole('radio', { name: '緊急訪問' }).click();
  await pressButtonContaining(page, 'いまから訪問を記録する');
  await expect(page.getByRole('button', { name: '提出する' })).toBeVisible();
  await setOnline(true);

  const params = { query: { patient: patient.id } };
  await expect
    .poll(() => getData(station.admin.api.GET('/visits', { params })))
    .toMatchObject({
      items: [{ visitType: 'emergency', staffId: station.nurse.profile.id }],
    });
});
