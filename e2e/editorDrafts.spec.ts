import type { Page } from '@playwright/test';
import { setStorageFailing } from './support/deviceControls';
import {
  applyBilling,
  fillRecord,
  getBodyInput,
  getVitalValue,
  openVisit,
  recordVisit,
  submitRecord,
  tapSubmit,
  typeBody,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton } from './support/locators';
import { createTemplate } from './support/recordData';
import { getVisitRecord } from './support/serverReads';
import { waitUntilCached } from './support/syncActions';

const BODY = '仙骨部に発赤あり。';
const RESTORED_NOTICE = 'この端末の下書きを開きました';
const MAX_UNSAVED_TIME_MS = 1000;

test('input from a second before a kill is recovered', async ({
  station,
  openDevice,
}) => {
  await createTemplate(station);
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await getButton(page, '体温を上げる').click();
  await page.getByRole('radio', { name: '発赤' }).click();
  await page.waitForTimeout(MAX_UNSAVED_TIME_MS);

  await page.reload();
  await openVisit(page);

  await expect(getVitalValue(page, 'tempC')).toHaveText('36.6');
  await expect(getBodyInput(page)).toHaveValue('皮膚の状態：発赤。');
  await expect(page.getByRole('radio', { name: '発赤' })).toBeChecked();
});

test('opening and leaving untouched leaves no draft', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);

  await getButton(page, '戻る').click();
  await openVisit(page);

  await expect(page.getByText(RESTORED_NOTICE)).toBeHidden();
});

for (const { choice, expected } of [
  { choice: '下書きに残す', expected: BODY },
  { choice: '破棄して戻る', expected: '' },
]) {
  test(`leaving with ${choice} reopens with the body "${expected}"`, async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeBody(page, BODY);

    await getButton(page, '戻る').click();
    await getButton(page, choice).click();
    await expect(getBodyInput(page)).toBeHidden();
    await openVisit(page);

    await expect(getBodyInput(page)).toHaveValue(expected);
  });
}

test('a saved draft is submitted later as the same record', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await typeBody(page, BODY);
  await getButton(page, '下書き保存').click();
  await expect(getBodyInput(page)).toBeHidden();

  await openVisit(page);
  await applyBilling(page);
  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ status: 'submitted', body: BODY, version: 2 });
});

test('a storage failure is shown, and the record is submitted once it ends', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await setStorageFailing(page, true);
  await typeBody(page, BODY);
  await applyBilling(page);
  await expect(page.getByText('下書きを端末に保存できません')).toBeVisible();
  await tapSubmit(page);
  await expect(page.getByText('端末に保存できません。空き容量')).toBeVisible();

  await setStorageFailing(page, false);
  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ body: BODY });
});

test("a visit is recorded offline when the patient's history was never downloaded", async ({
  station,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse, {
    prepare: newPage =>
      newPage.route(
        /\/api\/(patients|visits)\/.+\/(records|billing-history)/,
        route => route.abort(),
      ),
  });
  await openVisit(page);
  await expect(getButton(page, '適用')).toBeEnabled();
  await getButton(page, '戻る').click();
  await setOnline(false);

  await recordVisit(page, BODY);
  await setOnline(true);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ body: BODY });
});

test("the patient's detail is reached and left without losing input", async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await typeBody(page, BODY);

  await page.getByRole('link', { name: '利用者の情報' }).click();
  await expect(getButton(page, '過去の記録')).toBeVisible();
  await getButton(page, '戻る').click();

  await expect(getBodyInput(page)).toHaveValue(BODY);
});

test("New Record in the patient's detail returns to the open editor", async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await fillRecord(page, BODY);
  await page.getByRole('link', { name: '利用者の情報' }).click();

  await getButton(page, '新しい記録').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: '佐藤 美咲' })
    .click();
  await submitRecord(page);

  await expect(page.getByText('本日の訪問')).toBeVisible();
});

test.describe('a record that was refused after an offline submit', () => {
  let page: Page;

  test.beforeEach(async ({ station, patient, openDevice }) => {
    const device = await openDevice(station.nurse);
    ({ page } = device);
    await waitUntilCached(page, patient);
    await device.setOnline(false);
    await recordVisit(page, BODY);
    await page.route('**/api/records', route =>
      route.fulfill({
        status: 422,
        json: { code: 'validation_failed', message: '' },
      }),
    );
    await device.setOnline(true);
    await expect(page.getByText('要確認')).toBeVisible();
    await openVisit(page);
  });

  test('is discarded only after a confirmation', async () => {
    await getButton(page, '戻る').click();
    await getButton(page, '送信せずに破棄').click();
    await expect(page.getByText('元には戻せません')).toBeVisible();

    await getButton(page, '破棄する').click();
    await expect(getBodyInput(page)).toBeHidden();
    await openVisit(page);

    await expect(getBodyInput(page)).toHaveValue('');
  });

  test('still needs the confirmation after it was kept as a draft', async () => {
    await getButton(page, '戻る').click();
    await getButton(page, '下書きに残す').click();
    await expect(getBodyInput(page)).toBeHidden();
    await openVisit(page);

    await getButton(page, '戻る').click();

    await expect(getButton(page, '送信せずに破棄')).toBeVisible();
  });
});
