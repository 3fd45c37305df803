import type { Page } from '@playwright/test';
import { addDays } from '../src/domain/calendar';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/locators';
import { openPatientList } from './support/patientActions';
import { getToday } from './support/time';

const SEARCH_CASES = [
  ['やま', '山田 太郎'],
  ['高橋', '髙橋 和子'],
  ['ﾔﾏﾀﾞ', '山田 太郎'],
  ['４２', '髙橋 和子'],
  ['やまだたろう', '山田 太郎'],
];

const getRows = (page: Page) => page.getByRole('button', { name: /\d+歳/ });

for (const isOnline of [true, false]) {
  test(`search ignores width, script, spaces and variants ${isOnline ? 'online' : 'offline'}`, async ({
    station,
    openDevice,
  }) => {
    await station.createPatient({ name: '山田 太郎', kana: 'ヤマダ　タロウ' });
    await station.createPatient({
      name: '髙橋 和子',
      kana: 'たかはし かずこ',
      patientNo: '0042',
    });
    const { page, setOnline } = await openDevice(station.nurse);
    await openPatientList(page);
    await page.getByRole('radio', { name: 'すべて 2' }).click();
    await expect(getRows(page)).toHaveCount(2);
    await setOnline(isOnline);

    for (const [query, expected] of SEARCH_CASES) {
      await page.getByRole('searchbox').fill(query);
      await expect(getRows(page)).toContainText([expected]);
      await expect(getRows(page)).toHaveCount(1);
    }
    await page.getByRole('searchbox').fill('%');
    await expect(page.getByText('該当する利用者がいません')).toBeVisible();
  });
}

test('an offline search says that only saved patients are searched', async ({
  station,
  openDevice,
}) => {
  await station.createPatient();
  const { page, setOnline } = await openDevice(station.nurse);
  await openPatientList(page);
  await page.getByRole('radio', { name: 'すべて 1' }).click();
  await setOnline(false);

  await page.getByRole('searchbox').fill('やま');

  await expect(page.getByText(/保存された利用者だけ/)).toBeVisible();
});

test('a search without an assigned match leads to all patients', async ({
  station,
  openDevice,
}) => {
  await station.createPatient();
  await station.createPatient({
    name: '伊藤 茂',
    kana: 'いとう しげる',
    assignedStaffIds: [],
  });
  const { page } = await openDevice(station.nurse);
  await openPatientList(page);
  await expect(page.getByRole('radio', { name: '担当 1' })).toBeChecked();

  await page.getByRole('searchbox').fill('いとう');
  await pressButton(page, 'すべての利用者から探す');

  await expect(getRows(page)).toContainText(['伊藤 茂']);
});

test('an admin without assignments starts at all patients', async ({
  station,
  openDevice,
}) => {
  await station.createPatient();
  const { page } = await openDevice(station.admin);

  await openPatientList(page);

  await expect(getRows(page)).toContainText(['山田 花子']);
});

test('a nurse cannot add a patient', async ({ station, openDevice }) => {
  const { page } = await openDevice(station.nurse);

  await openPatientList(page);

  await expect(page.getByText('利用者はまだいません')).toBeVisible();
  await expect(page.getByRole('button', { name: '新しい利用者' })).toBeHidden();
});

test('a row shows the care level, next visit and expiring instruction', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient({
    careLevel: '要介護3',
    instructionEnd: addDays(getToday(), 9),
  });
  await station.createVisit(patient);
  const { page } = await openDevice(station.nurse);

  await openPatientList(page);

  await expect(getRows(page)).toContainText(
    /要介護3.*今日 13:00.*指示書 残り9日/,
  );
});

test('scrolling loads further pages of patients', async ({
  station,
  openDevice,
}) => {
  for (let index = 0; index < 60; index += 1) {
    await station.createPatient({ assignedStaffIds: [] });
  }
  await station.createPatient({
    name: '渡辺 トミ',
    kana: 'わたなべ とみ',
    assignedStaffIds: [],
  });
  const { page } = await openDevice(station.admin);
  await openPatientList(page);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getVisibleText(page, '渡辺 トミ').count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('the previous results stay while the server answers a search', async ({
  station,
  openDevice,
}) => {
  await station.createPatient();
  const { page } = await openDevice(station.admin, {
    prepare: newPage => newPage.clock.install(),
  });
  await openPatientList(page);
  await expect(getRows(page)).toHaveCount(1);
  await page.route(/\/patients\?q=/, () => undefined);
  await page.clock.pauseAt(Date.now() + 60_000);

  const searchRequest = page.waitForRequest(/\/patients\?q=/);
  await page.getByRole('searchbox').fill('や');
  await searchRequest;

  await expect(getRows(page)).toHaveCount(1);
});
