import type { Page } from '@playwright/test';
import type { Patient } from '../src/api/schema.generated';
import { submitRecord, typeBody } from './support/editorActions';
import { expect, test } from './support/fixtures';
import {
  getField,
  getVisibleText,
  pressButton,
  pressButtonContaining,
} from './support/locators';
import { openPatient } from './support/patientActions';
import { submitPastRecord } from './support/recordData';
import { lockRecord, updateRecord } from './support/serverWrites';

const getCards = (page: Page) =>
  page.getByRole('button', { name: '佐藤 美咲・定期訪問' });

async function openPastRecords(page: Page, patient: Patient) {
  await openPatient(page, patient);
  await pressButtonContaining(page, '過去の記録');
}

async function openLatestRecord(page: Page, patient: Patient) {
  await openPastRecords(page, patient);
  await getCards(page).first().click();
  await expect(page.getByRole('button', { name: '変更履歴' })).toBeVisible();
}

test('records are listed newest first, each with its first line', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1, { body: '\n解熱した。\n続き' });
  await submitPastRecord(station, patient, 3, { body: '発熱あり。' });
  const { page } = await openDevice(station.nurse);

  await openPastRecords(page, patient);

  await expect(getCards(page)).toHaveText([/解熱した。$/, /発熱あり。$/]);
});

test('scrolling reaches records beyond the cached 90 days', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  for (let weekCount = 1; weekCount <= 70; weekCount += 1) {
    await submitPastRecord(station, patient, 7 * weekCount, {
      body: `${weekCount}週前`,
    });
  }
  const { page } = await openDevice(station.nurse);
  await openPastRecords(page, patient);
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getVisibleText(page, '70週前').count()).toBe(1);
  }).toPass({ intervals: [200] });

  await expect(getVisibleText(page, /^30週前/)).toHaveCount(0);
});

for (const [editor, status, expected] of [
  ['author', 'submitted', '編集する'],
  ['colleague', 'submitted', '記録者と管理者だけが編集できます。'],
  ['author', 'locked', '算定が確定したため、管理者だけが編集できます。'],
  ['admin', 'locked', '編集する'],
] as const) {
  test(`the ${editor} of a ${status} record sees "${expected}"`, async ({
    station,
    openDevice,
  }) => {
    const patient = await station.createPatient();
    const record = await submitPastRecord(station, patient, 1);
    if (status === 'locked') {
      await lockRecord(station, record);
    }
    const members = {
      author: station.nurse,
      admin: station.admin,
      colleague: await station.addStaff('田中 葵'),
    };
    const { page } = await openDevice(members[editor]);

    await openLatestRecord(page, patient);

    await expect(getVisibleText(page, /編集する|編集できます/)).toHaveText(
      expected,
    );
  });
}

test('the change history shows who changed what', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  const record = await submitPastRecord(station, patient, 1, {
    vitals: { tempC: 36.5, pulse: 72 },
  });
  await updateRecord(station.admin, record, {
    vitals: { tempC: 37.5, pulse: 72 },
  });
  const { page } = await openDevice(station.nurse);
  await openLatestRecord(page, patient);

  await pressButtonContaining(page, '変更履歴');

  await expect(page.getByTestId('revision')).toHaveText([
    /^中村 恵.*変更体温 ℃変更前36\.5変更後37\.5$/,
    /^佐藤 美咲.*提出$/,
  ]);
});

test('an admin voids a record, which stays readable with the reason', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1, { body: '誤った記録' });
  const { page } = await openDevice(station.admin);
  await openLatestRecord(page, patient);

  await pressButton(page, 'この記録を無効にする');
  await getField(page, '理由').fill('別の利用者の記録');
  await pressButton(page, /^無効にする/);

  await expect(getVisibleText(page, '理由：別の利用者の記録')).toBeVisible();
  await expect(getVisibleText(page, '誤った記録')).toBeVisible();
  await pressButton(page, '戻る');
  await expect(getCards(page)).toContainText('無効');
});

test('voiding needs a reason', async ({ station, openDevice }) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1);
  const { page } = await openDevice(station.admin);
  await openLatestRecord(page, patient);

  await pressButton(page, 'この記録を無効にする');
  await getField(page, '理由').fill('　');
  await pressButton(page, /^無効にする/);

  await expect(page.getByRole('alert')).toHaveText('理由を入力してください');
});

test('a nurse cannot void a record', async ({ station, openDevice }) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1);
  const { page } = await openDevice(station.nurse);

  await openLatestRecord(page, patient);

  await expect(getVisibleText(page, '無効にする')).toHaveCount(0);
});

test('an edit from the record view shows on return', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1);
  const { page } = await openDevice(station.nurse);
  await openLatestRecord(page, patient);

  await pressButton(page, '編集する');
  await typeBody(page, '訂正した記録');
  await submitRecord(page);

  await expect(getVisibleText(page, '訂正した記録')).toBeVisible();
});

test('a record submitted offline is marked until it is sent', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  await submitPastRecord(station, patient, 1);
  const { page, setOnline } = await openDevice(station.nurse);
  await openLatestRecord(page, patient);
  await pressButton(page, '編集する');
  await typeBody(page, '圏外で訂正した記録');
  await setOnline(false);

  await submitRecord(page);
  await pressButton(page, '戻る');

  await expect(getCards(page)).toContainText(/送信待ち.*圏外で訂正した記録/);
  await setOnline(true);
  await expect(getCards(page)).toContainText(/提出済み.*圏外で訂正した記録/);
});
