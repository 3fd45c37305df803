import type { Page } from '@playwright/test';
import { getData } from '../dev/client/apiClient';
import type { Patient, PatientInput } from '../src/api/schema.generated';
import { addDays, createInstant } from '../src/domain/calendar';
import { test as base, expect } from './support/fixtures';
import {
  getField,
  getVisibleText,
  pressButton,
  pressButtonContaining,
} from './support/locators';
import { openPatient } from './support/patientActions';
import { getStoredPatient } from './support/serverReads';
import { updatePatient } from './support/serverWrites';
import { getToday } from './support/time';

async function openEditForm(page: Page, patient: Patient) {
  await openPatient(page, patient);
  await pressButton(page, '編集');
  await expect(getField(page, '氏名')).toHaveValue(patient.name);
}

const test = base.extend<{
  /** Creates a patient, and opens their form on the nurse's phone. */
  startEditing(
    overrides?: Partial<PatientInput>,
  ): Promise<{ page: Page; patient: Patient }>;
}>({
  startEditing: ({ station, openDevice }, provide) =>
    provide(async overrides => {
      const patient = await station.createPatient(overrides);
      const { page } = await openDevice(station.nurse);
      await openEditForm(page, patient);
      return { page, patient };
    }),
});

function expectDetailScreen(page: Page) {
  return expect(page.getByRole('button', { name: '新しい記録' })).toBeVisible();
}

test('cleared fields stay cleared after a reload', async ({
  station,
  startEditing,
}) => {
  const { page, patient } = await startEditing({
    notes: '鍵は玄関横',
    careLevel: '要介護3',
    instructionEnd: '2027-01-22',
  });

  await getField(page, '備考').clear();
  await getField(page, '指示期間の終了日').clear();
  await page.getByRole('radio', { name: '要介護3' }).click();
  await pressButton(page, '保存する');
  await expectDetailScreen(page);
  await page.reload();
  await openEditForm(page, patient);

  await expect(getField(page, '備考')).toBeEmpty();
  expect(await getStoredPatient(station, patient)).toMatchObject({
    notes: '',
    careLevel: null,
    instructionEnd: null,
  });
});

test("a nurse is not offered the admin's fields", async ({ startEditing }) => {
  const { page } = await startEditing();

  await expect(getField(page, '利用者番号')).toBeHidden();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test("saving keeps a colleague's change to other fields", async ({
  station,
  startEditing,
}) => {
  const { page, patient } = await startEditing();
  await getField(page, '備考').fill('犬に注意');
  await updatePatient(station, patient, {
    allergies: '卵',
    billingFlags: ['appendix7'],
  });

  await pressButton(page, '保存する');

  await expectDetailScreen(page);
  expect(await getStoredPatient(station, patient)).toMatchObject({
    notes: '犬に注意',
    allergies: '卵',
    billingFlags: ['appendix7'],
  });
});

test('the user chooses for each field that a colleague also changed', async ({
  station,
  startEditing,
}) => {
  const { page, patient } = await startEditing();
  await getField(page, '備考').fill('犬に注意');
  await getField(page, 'アレルギー').fill('そば');
  await updatePatient(station, patient, { allergies: '卵', notes: '猫に注意' });

  await pressButton(page, '保存する');
  await page.getByRole('checkbox', { name: '卵' }).click();
  await pressButton(page, '選んだ内容で保存する');

  await expectDetailScreen(page);
  expect(await getStoredPatient(station, patient)).toMatchObject({
    notes: '犬に注意',
    allergies: '卵',
  });
});

test('leaving a conflict unresolved keeps the input and stores nothing', async ({
  station,
  startEditing,
}) => {
  const { page, patient } = await startEditing();
  await getField(page, '備考').fill('犬に注意');
  const expected = await updatePatient(station, patient, { notes: '猫に注意' });

  await pressButton(page, '保存する');
  await pressButton(page, '入力を続ける');

  await expect(getVisibleText(page, 'まだ保存していません')).toBeVisible();
  await expect(getField(page, '備考')).toHaveValue('犬に注意');
  expect(await getStoredPatient(station, patient)).toEqual(expected);
});

test('an instruction that ends before it starts is refused', async ({
  startEditing,
}) => {
  const { page } = await startEditing({
    instructionStart: '2027-01-10',
  });
  await getField(page, '指示期間の終了日').fill('2027/1/9');

  await pressButton(page, '保存する');

  await expect(page.getByRole('alert')).toContainText('開始日以降');
});

test('a special instruction of 15 days is refused', async ({
  startEditing,
}) => {
  const { page } = await startEditing({
    specialInstructions: [{ start: '2027-01-01', end: '2027-01-14' }],
  });

  await pressButtonContaining(page, '2027/1/14まで');
  await page.getByRole('dialog').getByLabel('1月15日').click();

  await expect(page.getByRole('alert')).toHaveText('特別指示は14日以内です');
});

test('hospitalizing offers to cancel the future visits', async ({
  station,
  startEditing,
}) => {
  const { page, patient } = await startEditing();
  const start = createInstant(addDays(getToday(), 2), 600);
  const { id } = await station.createVisit(patient, { start });

  await page.getByRole('radio', { name: '入院中' }).click();
  await pressButton(page, '保存する');
  await pressButton(page, /1件.*キャンセル/);

  await expectDetailScreen(page);
  const actual = await getData(
    station.admin.api.GET('/visits/{id}', { params: { path: { id } } }),
  );
  expect(actual.status).toBe('cancelled');
});
