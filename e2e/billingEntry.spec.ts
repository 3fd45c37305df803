import type { Page } from '@playwright/test';
import {
  CODES,
  FIRST_DAY_CODES,
} from '../src/domain/billing/testSupport/codes';
import { createInstant, getMonth } from '../src/domain/calendar';
import { billVisit, createInstructedPatient } from './support/billingData';
import {
  applyBilling,
  openVisit,
  recordVisit,
  setStartHour,
  submitRecord,
  typeBody,
} from './support/editorActions';
import { expect, test, type Device } from './support/fixtures';
import { getButton } from './support/locators';
import { getVisitRecord, listVisitRecords } from './support/serverReads';
import { setAgencyFlags } from './support/serverWrites';
import type { Station } from './support/station';
import { getInstant, getToday } from './support/time';

const getItem = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

async function createConsentingPatient(station: Station) {
  await setAgencyFlags(station, ['twentyFourHourResponse']);
  return createInstructedPatient(station, {
    billingFlags: ['twentyFourHourConsent'],
  });
}

/** Waits until the phone has stored the patient's billing history, then switches to airplane mode. */
async function disconnectAfterCaching({ page, setOnline }: Device) {
  await openVisit(page);
  await expect(page.getByText(/^算定の候補/)).toBeVisible();
  await getButton(page, '戻る').click();
  await setOnline(false);
}

test('acceptance check 7: an excluded item is disabled with a reason, and the total is the sum of the chosen items', async ({
  station,
  openDevice,
}) => {
  await station.createVisit(await createInstructedPatient(station));
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await getButton(page, '算定項目を選ぶ').click();
  await getButton(page, 'その他の項目を表示').click();
  const excludedItem = getItem(
    page,
    '基本療養費Ⅱ（同一建物3人以上・週3日目まで）',
  );
  await expect(excludedItem).toBeEnabled();

  await getItem(page, '基本療養費Ⅰ（週3日目まで）').click();
  await getItem(page, '管理療養費（月の初日）').click();

  await expect(excludedItem).toBeDisabled();
  await expect(excludedItem).toContainText(
    '「基本療養費Ⅰ（週3日目まで）」と併用できません',
  );
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(
    '合計（2件）12,990円',
  );
});

test("one tap applies the month's first items, and they are stored", async ({
  station,
  openDevice,
}) => {
  const visit = await station.createVisit(
    await createConsentingPatient(station),
  );
  const { page } = await openDevice(station.nurse);

  await recordVisit(page, '状態に変化なし。');

  await expect
    .poll(async () =>
      (await getVisitRecord(station, visit))?.billingEntries.map(
        entry => entry.amount,
      ),
    )
    .toEqual([5_550, 7_440, 6_400]);
});

test('a monthly addition says when it was billed', async ({
  station,
  openDevice,
}) => {
  const patient = await createConsentingPatient(station);
  await billVisit(
    station,
    patient,
    {
      start: createInstant(`${getMonth(getToday())}-01`, 9 * 60),
      staffId: station.admin.profile.id,
    },
    [...FIRST_DAY_CODES, CODES.twentyFourHourResponse],
  );
  await station.createVisit(patient);
  const { page } = await openDevice(station.nurse);
  await openVisit(page);

  await getButton(page, '算定項目を選ぶ').click();

  await expect(getItem(page, '24時間対応体制加算')).toContainText(
    /今月は\d+\/1に算定済みです/,
  );
});

test('a changed start time outdates the applied items, and one tap updates them', async ({
  station,
  openDevice,
}) => {
  const patient = await createInstructedPatient(station, {
    insuranceType: 'longTermCare',
    careLevel: '要介護3',
  });
  await station.createVisit(patient);
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await applyBilling(page);

  await setStartHour(page, 7);
  await expect(
    page.getByText('いまの訪問内容に合わない算定項目があります'),
  ).toBeVisible();
  await applyBilling(page);

  await expect(page.getByText('1,406単位', { exact: true })).toBeVisible();
  await expect(getButton(page, '適用')).toBeHidden();
});

test('a therapist lowers the units, and the row follows', async ({
  station,
  openDevice,
}) => {
  const therapist = await station.addStaff('田中 健', {
    profession: 'therapist',
  });
  const patient = await createInstructedPatient(station, {
    insuranceType: 'longTermCare',
    careLevel: '要介護3',
  });
  const visit = await station.createVisit(patient, {
    staffId: therapist.profile.id,
    visitType: 'rehab',
  });
  const { page } = await openDevice(therapist);
  await openVisit(page);
  await typeBody(page, '歩行訓練を実施。');
  await applyBilling(page);
  await getButton(page, '算定項目を変更').click();

  await getButton(page, '回数を減らす').click();
  await getButton(page, '決定').click();
  await submitRecord(page);

  await expect
    .poll(async () => (await getVisitRecord(station, visit))?.billingEntries)
    .toMatchObject([{ code: CODES.therapy, quantity: 2, amount: 293 }]);
});

test("offline, a day's second visit counts the record that is still unsent", async ({
  station,
  openDevice,
}) => {
  const patient = await createInstructedPatient(station, {
    billingFlags: ['appendix7'],
  });
  await station.createVisit(patient, { start: getInstant(10, 0) });
  await station.createVisit(patient, { start: getInstant(15, 0) });
  const device = await openDevice(station.nurse);
  await disconnectAfterCaching(device);
  await recordVisit(device.page, '午前の訪問。');

  await device.page.getByRole('button', { name: /15:00.*山田 花子/ }).click();

  await expect(device.page.getByText('算定の候補 4,500円')).toBeVisible();
});

test('two offline nurses bill the same monthly addition: both records arrive, and the review flags one', async ({
  station,
  openDevice,
}) => {
  const colleague = await station.addStaff('小川 葵');
  const patient = await createConsentingPatient(station);
  const visits = [
    await station.createVisit(patient, { start: getInstant(10, 0) }),
    await station.createVisit(patient, {
      start: getInstant(15, 0),
      staffId: colleague.profile.id,
    }),
  ];
  const devices = [
    await openDevice(station.nurse),
    await openDevice(colleague),
  ];
  for (const device of devices) {
    await disconnectAfterCaching(device);
    await recordVisit(device.page, '状態に変化なし。');
  }

  for (const device of devices) {
    await device.setOnline(true);
  }

  for (const visit of visits) {
    await expect
      .poll(() => listVisitRecords(station, visit))
      .toMatchObject([
        {
          billingEntries: expect.arrayContaining([
            expect.objectContaining({ code: CODES.twentyFourHourResponse }),
          ]),
        },
      ]);
  }
  const { page } = await openDevice(station.admin);
  await page.getByRole('button', { name: /の算定 未確定2件/ }).click();
  await expect(
    page.getByRole('button', {
      name: /24時間対応体制加算：今月は.+に算定済みです/,
    }),
  ).toContainText('小川 葵');
});
