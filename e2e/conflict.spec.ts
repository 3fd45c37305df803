import type { Page } from '@playwright/test';
import { signIn } from '../dev/client/accounts';
import {
  applyBilling,
  getBodyInput,
  openVisit,
  submitRecord,
  takePhoto,
  tapSubmit,
  tapVisit,
  typeBody,
  typeVital,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton } from './support/locators';
import { getVisitRecord, listVisitRecords } from './support/serverReads';
import { lockRecord, updateRecord, voidRecord } from './support/serverWrites';

const LOCAL_BODY = '意識清明。\n家族に説明。';
const SAVED_BODY = '意識清明。\n主治医へ報告。';
const SUBMIT_CHOICES = '選んだ内容で提出する';

function getSide(page: Page, field: string, side: 'この端末' | '保存済み') {
  return page
    .getByRole('radiogroup', { name: field })
    .getByRole('radio', { name: side });
}

test('acceptance check 12: the second of two devices to submit gets the conflict view', async ({
  backend,
  station,
  visit,
  openDevice,
}) => {
  await station.submitRecord(visit);
  const first = await openDevice(station.nurse);
  const second = await openDevice(
    await signIn(backend, station.nurse.profile.email),
  );
  await openVisit(first.page);
  await openVisit(second.page);
  await typeBody(first.page, SAVED_BODY);
  await typeBody(second.page, LOCAL_BODY);
  await submitRecord(first.page);
  await expect(first.page.getByText('保存済み')).toBeVisible();

  await tapSubmit(second.page);

  await expect(second.page.getByText('記録が更新されています')).toBeVisible();
  await expect(second.page.getByTestId('difference')).toHaveText([
    '家族に説明。',
    '主治医へ報告。',
  ]);
});

test.describe('after an admin has saved first', () => {
  let page: Page;

  test.beforeEach(async ({ station, visit, openDevice }) => {
    const record = await station.submitRecord(visit);
    ({ page } = await openDevice(station.nurse));
    await openVisit(page);
    await typeBody(page, LOCAL_BODY);
    await typeVital(page, 'tempC', '36.7');
    await updateRecord(station.admin, record, {
      body: SAVED_BODY,
      vitals: { tempC: 36.9 },
    });
    await tapSubmit(page);
    await expect(page.getByText('中村 恵さんが先に保存しました')).toBeVisible();
  });

  test('the text and a vital are taken from different sides', async ({
    station,
    visit,
  }) => {
    await getSide(page, '本文', '保存済み').click();

    await getButton(page, SUBMIT_CHOICES).click();

    await expect
      .poll(() => getVisitRecord(station, visit))
      .toMatchObject({ body: SAVED_BODY, vitals: { tempC: 36.7 }, version: 3 });
  });

  test('both texts are merged in the editor', async ({ station, visit }) => {
    const expected = '意識清明。\n家族に説明。\n主治医へ報告。';

    await getButton(page, '両方を統合して編集する').click();
    await expect(getBodyInput(page)).toHaveValue(expected);
    await submitRecord(page);

    await expect
      .poll(() => getVisitRecord(station, visit))
      .toMatchObject({ body: expected });
  });

  test('the conflict survives a kill', async () => {
    await page.reload();
    await tapVisit(page);

    await expect(getSide(page, '本文', 'この端末')).toContainText(
      '家族に説明。',
    );
  });

  test('a second conflict shows the newest saved text', async ({
    station,
    visit,
  }) => {
    await updateRecord(station.admin, await getVisitRecord(station, visit), {
      body: '再度の修正。',
    });

    await getButton(page, SUBMIT_CHOICES).click();
    await expect(getSide(page, '本文', '保存済み')).toContainText(
      '再度の修正。',
    );
    await getButton(page, SUBMIT_CHOICES).click();

    await expect
      .poll(() => getVisitRecord(station, visit))
      .toMatchObject({ body: LOCAL_BODY, version: 4 });
  });
});

test('a queued record conflicts with one from another device, and keeps its photo', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await openVisit(page);
  await applyBilling(page);
  await setOnline(false);
  await typeBody(page, LOCAL_BODY);
  await takePhoto(page);
  await submitRecord(page);
  await station.submitRecord(visit, { body: SAVED_BODY });
  await setOnline(true);
  await expect(page.getByText('要確認')).toBeVisible();

  await tapVisit(page);
  await getButton(page, SUBMIT_CHOICES).click();

  await expect
    .poll(() => listVisitRecords(station, visit))
    .toMatchObject([{ body: LOCAL_BODY, photos: [{ caption: '' }] }]);
});

test('a queued record can be submitted once the record that it conflicted with is voided', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await openVisit(page);
  await applyBilling(page);
  await setOnline(false);
  await typeBody(page, LOCAL_BODY);
  await takePhoto(page);
  await submitRecord(page);
  const otherRecord = await station.submitRecord(visit, { body: SAVED_BODY });
  await setOnline(true);
  await expect(page.getByText('要確認')).toBeVisible();
  await voidRecord(station, otherRecord);

  await openVisit(page);
  await submitRecord(page);

  await expect
    .poll(() => listVisitRecords(station, visit))
    .toMatchObject([{ body: LOCAL_BODY, photos: [{ caption: '' }] }]);
});

for (const { state, restrictRecord, reason } of [
  {
    state: 'locked',
    restrictRecord: lockRecord,
    reason: '算定が確定しています',
  },
  { state: 'voided', restrictRecord: voidRecord, reason: '無効にされています' },
]) {
  test(`text for a record that was ${state} meanwhile stays readable after a restart`, async ({
    station,
    visit,
    openDevice,
  }) => {
    const record = await station.submitRecord(visit);
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeBody(page, LOCAL_BODY);
    await restrictRecord(station, record);
    await expect(page.getByText(reason)).toBeVisible();
    await tapSubmit(page);
    await expect(page.getByText('未送信の内容を破棄する')).toBeVisible();

    await page.reload();
    await tapVisit(page);

    await expect(page.getByText('未送信の内容を破棄する')).toBeVisible();
    await expect(page.getByText('家族に説明。')).toBeVisible();
  });
}
