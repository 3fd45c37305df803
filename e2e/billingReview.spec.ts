import type { Page } from '@playwright/test';
import {
  CODES,
  FIRST_DAY_CODES,
  LATER_DAY_CODES,
} from '../src/domain/billing/testSupport/codes';
import { addDays } from '../src/domain/calendar';
import { openReview } from './support/billingActions';
import {
  billTwoVisits,
  billVisit,
  createInstructedPatient,
} from './support/billingData';
import { expect, test } from './support/fixtures';
import { getButton, selectOption } from './support/locators';
import { getStoredRecord } from './support/serverReads';
import {
  lockRecord,
  setAgencyFlags,
  updateRecord,
  updateVisit,
} from './support/serverWrites';
import { createLastMonthInstant, getToday } from './support/time';

async function openBulkConfirmation(page: Page) {
  await getButton(page, 'すべて選択').click();
  await getButton(page, /件を確定する/).click();
}

async function confirmAll(page: Page) {
  await openBulkConfirmation(page);
  await getButton(page, '確定する').click();
}

test('confirming locks the records against their author', async ({
  station,
  openDevice,
}) => {
  const { first } = await billTwoVisits(station);
  const { page } = await openDevice(station.admin);
  await openReview(page);

  await confirmAll(page);

  await expect(page.getByRole('radio', { name: '確定済み 2' })).toBeVisible();
  expect((await getStoredRecord(station, first)).status).toBe('locked');
  await expect(
    updateRecord(station.nurse, first, { body: '追記' }),
  ).rejects.toThrow('status=403');
});

test('bulk confirmation leaves a flagged record, which is confirmed singly', async ({
  station,
  openDevice,
}) => {
  const { later } = await billTwoVisits(station, [CODES.basicFee]);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await confirmAll(page);
  await expect(page.getByRole('radio', { name: '未確定 1' })).toBeVisible();

  await getButton(page, /管理療養費（2日目以降）が未算定です/).click();
  await getButton(page, '指摘のまま確定する').click();

  await expect(page.getByText('未確定の記録はありません')).toBeVisible();
  expect((await getStoredRecord(station, later)).status).toBe('locked');
});

test('a record changed since it was shown is reported and not confirmed', async ({
  station,
  openDevice,
}) => {
  const { later } = await billTwoVisits(station);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await openBulkConfirmation(page);

  await updateRecord(station.nurse, later, { body: '追記' });
  await getButton(page, '確定する').click();

  await expect(
    page.getByText(/1件は確定していません：山田 花子 \d+\/17/),
  ).toBeVisible();
  expect((await getStoredRecord(station, later)).status).toBe('submitted');
});

test("a change to a confirmed record's billing needs confirming again", async ({
  station,
  openDevice,
}) => {
  const { later } = await billTwoVisits(station);
  await lockRecord(station, later);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await page.getByRole('radio', { name: '確定済み 1' }).click();
  await getButton(page, /山田 花子.*8,550円/).click();

  await getButton(page, '算定項目を変更').click();
  await getButton(page, /その他の項目を表示/).click();
  await page.getByRole('checkbox', { name: /^情報提供療養費1/ }).click();
  await getButton(page, '保存する').click();

  await expect(getButton(page, 'この記録を確定する')).toBeVisible();
  expect(await getStoredRecord(station, later)).toMatchObject({
    status: 'submitted',
    body: later.body,
    billingEntries: [...LATER_DAY_CODES, CODES.municipalityInformation].map(
      code => ({ code, state: 'entered' }),
    ),
  });
});

test('a back-dated visit flags a confirmed record, and one tap corrects it', async ({
  station,
  openDevice,
}) => {
  const { patient, first } = await billTwoVisits(station);
  await lockRecord(station, first);
  await billVisit(
    station,
    patient,
    { start: createLastMonthInstant(3) },
    FIRST_DAY_CODES,
  );
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await getButton(page, /確定済みの記録1件にも指摘があります/).click();
  await getButton(page, /今月は\d+\/3に算定済みです/).click();

  await getButton(page, '修正する').click();

  await expect(getButton(page, 'この記録を確定する')).toBeVisible();
  const actual = (await getStoredRecord(station, first)).billingEntries.map(
    entry => entry.code,
  );
  expect(actual).toEqual(LATER_DAY_CODES);
});

test('correcting the billing facts reveals a missed monthly addition', async ({
  station,
  openDevice,
}) => {
  const patient = await createInstructedPatient(station, {
    billingFlags: ['twentyFourHourConsent'],
  });
  await billVisit(
    station,
    patient,
    { start: createLastMonthInstant(10) },
    FIRST_DAY_CODES,
  );
  await setAgencyFlags(station, ['twentyFourHourResponse']);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await getButton(page, /山田 花子.*12,990円/).click();

  await getButton(page, '算定条件を変更').click();
  await getButton(page, '現在の登録内容に合わせる').click();
  await getButton(page, '保存する').click();

  await expect(page.getByText('修正後 19,390円')).toBeVisible();
});

test("correcting a confirmed visit's duration and type reopens and reprices its record", async ({
  station,
  openDevice,
}) => {
  const { later } = await billTwoVisits(station);
  await lockRecord(station, later);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await selectOption(page, '確定済み 1');
  await getButton(page, /山田 花子.*8,550円/).click();

  await getButton(page, /^訪問の予定を開く/).click();
  await getButton(page, '所要時間・種類を修正').click();
  await selectOption(page, '30');
  await selectOption(page, /^緊急/);
  await getButton(page, '保存する').click();
  await expect(page.getByText('訪問を修正しました')).toBeVisible();
  await getButton(page, '戻る').click();

  await expect(page.getByText('修正後 11,200円')).toBeVisible();
  await expect(getButton(page, /^訪問の予定を開く.*30分/)).toBeVisible();
  await expect(getButton(page, '指摘のまま確定する')).toBeVisible();
});

test('a stale correction of a visit is stored once the admin keeps it', async ({
  station,
  openDevice,
}) => {
  const patient = await createInstructedPatient(station);
  const visit = await station.createVisit(patient, {
    start: createLastMonthInstant(10),
  });
  const record = await station.submitRecord(visit);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await getButton(page, /山田 花子.*円/).click();
  await getButton(page, /^訪問の予定を開く/).click();
  await getButton(page, '所要時間・種類を修正').click();
  await selectOption(page, /^緊急/);
  await updateVisit(station.admin, visit, {
    status: 'recorded',
    durationMin: 40,
  });

  await getButton(page, '保存する').click();
  await getButton(page, 'この端末の変更で保存').click();

  await expect(page.getByText('訪問を修正しました')).toBeVisible();
  expect((await getStoredRecord(station, record)).visitType).toBe('emergency');
});

test('the manager can bill an item that fails a condition, and it stays flagged', async ({
  station,
  openDevice,
}) => {
  await billTwoVisits(station);
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await getButton(page, /山田 花子.*8,550円/).click();
  await getButton(page, '算定項目を変更').click();

  await page
    .getByRole('checkbox', { name: '条件に合わない項目も選ぶ' })
    .click();
  await page.getByRole('checkbox', { name: /^緊急訪問看護加算/ }).click();
  await getButton(page, '保存する').click();

  await expect(getButton(page, '指摘のまま確定する')).toBeVisible();
});

test('a past visit without a record is listed', async ({
  station,
  openDevice,
}) => {
  await billTwoVisits(station);
  const patient = await station.createPatient({
    name: '鈴木 一郎',
    kana: 'すずき いちろう',
  });
  await station.createVisit(patient, { start: createLastMonthInstant(20) });
  const { page } = await openDevice(station.admin);
  await openReview(page);

  await page.getByRole('radio', { name: '未記録 1' }).click();

  await expect(getButton(page, /鈴木 一郎/)).toBeVisible();
});

test('a month of 560 records is listed virtualized and confirmed at once', async ({
  station,
  openDevice,
}) => {
  const days = Array.from({ length: 28 }, (_, index) => index + 1);
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      const patient = await createInstructedPatient(station, {
        insuranceType: 'longTermCare',
        careLevel: '要介護2',
      });
      for (const day of days) {
        await billVisit(
          station,
          patient,
          { start: createLastMonthInstant(day) },
          [CODES.careVisit60],
        );
      }
    }),
  );
  const { page } = await openDevice(station.admin);
  await openReview(page);

  await confirmAll(page);

  await page.getByRole('radio', { name: '確定済み 560' }).click();
  const rows = page.getByText('1,125単位');
  await expect(rows.nth(30)).toBeAttached();
  expect(await rows.count()).toBeLessThan(280);
});

test("an admin's Home lists the instructions that expire within 14 days", async ({
  station,
  openDevice,
}) => {
  await createInstructedPatient(station, {
    instructionEnd: addDays(getToday(), 14),
  });
  await createInstructedPatient(station, {
    name: '鈴木 一郎',
    kana: 'すずき いちろう',
    instructionEnd: addDays(getToday(), 15),
  });
  const { page } = await openDevice(station.admin);

  await getButton(page, /指示書の更新が必要な利用者 1人/).click();

  await expect(getButton(page, /山田 花子.*残り14日/)).toBeVisible();
});
