import type { Page } from '@playwright/test';
import { addDays } from '../src/domain/calendar';
import { expect, test } from './support/fixtures';
import { getButton, getField, pressButton } from './support/locators';
import { openPatientList } from './support/patientActions';
import { listStoredPatients } from './support/serverReads';
import { getToday } from './support/time';

/** Opens the form and fills the required fields for 山田 花子. */
async function startNewPatient(page: Page, birthDate = '昭和17年4月2日') {
  await openPatientList(page);
  await pressButton(page, '新しい利用者');
  await getField(page, '氏名').fill('山田 花子');
  await getField(page, 'ふりがな').fill('やまだ');
  await getField(page, '生年月日').fill(birthDate);
  await page.getByRole('radio', { name: '医療保険' }).click();
}

test('acceptance check 2: a created patient is found by kana', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await pressButton(page, '保存する');
  await expect(page.getByRole('heading', { name: '山田 花子' })).toBeVisible();
  await pressButton(page, '戻る');

  const searchResponse = page.waitForResponse(/\/patients\?q=/);
  await page.getByRole('searchbox').fill('やま');
  await searchResponse;

  await expect(page.getByRole('button', { name: '山田 花子' })).toBeVisible();
});

test('acceptance check 3: an empty birth date blocks saving and is marked', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page, '');

  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toHaveText(
    '生年月日を入力してください',
  );
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listStoredPatients(station)).toEqual([]);
});

test('a typed date is echoed in both calendars', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);

  for (const [text, expected] of [
    ['S17.4.2', '昭和17年4月2日（1942/4/2）'],
    ['20190430', '平成31年4月30日（2019/4/30）'],
    ['２０１９／５／１', '令和元年5月1日（2019/5/1）'],
  ]) {
    await getField(page, '生年月日').fill(text);
    await expect(page.getByText(expected)).toBeVisible();
  }
});

test('a refused date names its cause', async ({ station, openDevice }) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);

  for (const [text, expected] of [
    ['昭和65年1月1日', '昭和は昭和64年1月7日（1989/1/7）までです'],
    ['1942年2月30日', 'この年の2月に30日はありません'],
    [addDays(getToday(), 2), '未来の日付は入力できません'],
  ]) {
    await getField(page, '生年月日').fill(text);
    await pressButton(page, '保存する');
    await expect(page.getByRole('alert')).toHaveText(expected);
  }
});

test('a birth date in daylight saving time is stored and shown unchanged', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page, '19490715');

  await pressButton(page, '保存する');

  await expect(page.getByText('昭和24年7月15日生')).toBeVisible();
  expect(await listStoredPatients(station)).toMatchObject([
    { birthDate: '1949-07-15' },
  ]);
});

test('a phone number that lacks a digit is refused', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await getField(page, '電話番号').fill('090-1234-567');

  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toContainText('電話番号');
  await expect(getField(page, '電話番号')).toHaveValue('090-1234-567');
});

test('every field is stored in its clean form', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  for (const [label, text] of Object.entries({
    主傷病名: ' パーキンソン病 ',
    アレルギー: 'ペニシリン',
    主治医: '木村 誠',
    主治医の電話番号: '+81 3 1234 5678',
    指示期間の開始日: 'R8.10.23',
    指示期間の終了日: '2027-1-22',
    住所: '練馬区桜台1-2-3',
    電話番号: '０９０ー１２３４−５６７８',
    緊急連絡先: '長男 080-1234-5678',
    備考: 'Ⅱ度 ① 𠮷',
    利用者番号: '００４２',
  })) {
    await getField(page, label).fill(text);
  }
  await page.getByRole('radio', { name: '女性' }).click();
  await page.getByRole('radio', { name: '要介護3' }).click();
  await page.getByRole('checkbox', { name: '佐藤 美咲' }).click();
  await page.getByRole('checkbox', { name: '別表7の疾病等' }).click();
  await pressButton(page, '特別指示を追加');
  await getButton(page, '今日').click();

  await pressButton(page, '保存する');

  await expect(page.getByRole('heading', { name: '山田 花子' })).toBeVisible();
  expect(await listStoredPatients(station)).toMatchObject([
    {
      birthDate: '1942-04-02',
      sex: 'female',
      careLevel: '要介護3',
      diagnosis: 'パーキンソン病',
      allergies: 'ペニシリン',
      doctorName: '木村 誠',
      doctorPhone: '03-1234-5678',
      instructionStart: '2026-10-23',
      instructionEnd: '2027-01-22',
      specialInstructions: [
        { start: getToday(), end: addDays(getToday(), 13) },
      ],
      address: '練馬区桜台1-2-3',
      phone: '090-1234-5678',
      emergencyContact: '長男 080-1234-5678',
      notes: 'Ⅱ度 ① 𠮷',
      patientNo: '0042',
      assignedStaffIds: [station.nurse.profile.id],
      billingFlags: ['appendix7'],
    },
  ]);
});

test('a patient number in use is refused at its field', async ({
  station,
  openDevice,
}) => {
  await station.createPatient({ name: '伊藤 茂', patientNo: '0042' });
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await getField(page, '利用者番号').fill('0042');

  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toHaveText('すでに使われています');
});

test('the same name and birth date warn, and can still be saved', async ({
  station,
  openDevice,
}) => {
  await station.createPatient({ name: '山田花子' });
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await expect(page.getByText(/氏名と生年月日が同じ/)).toBeVisible();

  await pressButton(page, '保存する');
  await pressButton(page, '別の方として保存する');

  await expect.poll(() => listStoredPatients(station)).toHaveLength(2);
});

test('an offline save says so, and the kept input saves later', async ({
  station,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.admin);
  await startNewPatient(page);
  await setOnline(false);
  await pressButton(page, '保存する');
  await expect(page.getByRole('alert')).toContainText('保存できませんでした');

  await setOnline(true);
  await pressButton(page, '保存する');

  await expect(page.getByRole('heading', { name: '山田 花子' })).toBeVisible();
});

/** Saves the new patient, and drops the server's response. */
async function saveWithLostResponse(page: Page) {
  await page.route(
    '**/api/patients',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, '保存する');
  await expect(page.getByRole('alert')).toContainText('保存できませんでした');
}

for (const [label, text, expected] of [
  ['アレルギー', '卵', { allergies: '卵' }],
  ['氏名', '山田 華子', { name: '山田 華子' }],
  ['生年月日', '1942/4/3', { birthDate: '1942-04-03' }],
] as const) {
  test(`correcting ${label} after a lost response saves one patient`, async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.admin);
    await startNewPatient(page);
    await saveWithLostResponse(page);

    await getField(page, label).fill(text);
    await pressButton(page, '保存する');

    await expect
      .poll(() => listStoredPatients(station))
      .toMatchObject([{ ...expected, patientNo: '0001' }]);
  });
}

test('a typed patient number does not conflict with itself after a lost response', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await getField(page, '利用者番号').fill('0042');
  await saveWithLostResponse(page);

  await getField(page, '氏名').fill('山田 華子');
  await pressButton(page, '保存する');

  await expect
    .poll(() => listStoredPatients(station))
    .toMatchObject([{ name: '山田 華子', patientNo: '0042' }]);
});

test('a new patient is not its own duplicate after a lost response', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page);
  await saveWithLostResponse(page);

  await station.createPatient({ name: '山田花子', patientNo: '0042' });

  await expect(page.getByText(/氏名と生年月日が同じ/)).toHaveText(
    '氏名と生年月日が同じ利用者がいます（山田花子 No. 0042）',
  );
});

test('dictated and pasted text is stored without its invisible characters', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await startNewPatient(page, '昭和17年4月2日\uFFFC');
  await getField(page, 'ふりがな').fill('やまだ\uFFFC はなこ');
  await getField(page, '主傷病名').fill('脳梗塞\uFFFC後遺症');
  await getField(page, '電話番号').fill('\u202A090-1234-5678\u202C');

  await pressButton(page, '保存する');

  await expect
    .poll(() => listStoredPatients(station))
    .toMatchObject([
      {
        kana: 'やまだ はなこ',
        birthDate: '1942-04-02',
        diagnosis: '脳梗塞後遺症',
        phone: '090-1234-5678',
      },
    ]);
});
