import { getData } from '../dev/client/apiClient';
import { addMonths, getMonth } from '../src/domain/calendar';
import { formatLongDate } from '../src/i18n/formatters';
import { openSetting, signInFromWelcome } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { setAgencyFlags } from './support/serverWrites';
import { getToday } from './support/time';

test('the language follows the phone', async ({ openDevice }) => {
  const { page } = await openDevice(undefined, { locale: 'en-US' });

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a chosen language survives a restart', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openSetting(page, '言語');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getTab(page, 'Settings')).toBeVisible();

  await page.reload();

  await expect(getTab(page, 'Settings')).toBeVisible();
});

test('the agency form saves one level of an addition', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await openSetting(page, 'ステーション情報');
  const levels = page.getByRole('radiogroup', { name: '機能強化型' });

  await getField(page, 'ステーション名').fill('あおば訪問看護');
  await page.getByRole('checkbox', { name: '24時間対応体制加算' }).click();
  await levels.getByRole('radio', { name: '1' }).click();
  await levels.getByRole('radio', { name: '3' }).click();
  await getButton(page, '保存する').click();

  await expect(page.getByText('あおば訪問看護・管理者')).toBeVisible();
  const { agency } = await getData(station.admin.api.GET('/me'));
  expect(agency.billingFlags.sort()).toEqual([
    'enhancedType3',
    'twentyFourHourResponse',
  ]);
});

test('saving the name keeps a notification that was added meanwhile', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await openSetting(page, 'ステーション情報');
  await getField(page, 'ステーション名').fill('あおば訪問看護');
  await setAgencyFlags(station, ['twentyFourHourResponse']);

  await getButton(page, '保存する').click();

  await expect(page.getByText('あおば訪問看護・管理者')).toBeVisible();
  const { agency } = await getData(station.admin.api.GET('/me'));
  expect(agency.billingFlags).toEqual(['twentyFourHourResponse']);
});

test('a nurse signs their lost phone out from another one', async ({
  backend,
  station,
  openDevice,
}) => {
  const { page: lostPage } = await openDevice(station.nurse);
  const { page } = await openDevice();
  await signInFromWelcome(page, backend, station.nurse.profile.email);
  await openSetting(page, 'サインイン中の端末');
  await expect(page.getByText('Preview')).toBeVisible();

  await getButton(page, /^iPhone/).click();
  await getButton(page, 'サインアウトさせる').click();

  await expect(getButton(lostPage, 'サインイン')).toBeVisible();
  await expect(getButton(page, /^iPhone/)).toHaveCount(0);
});

test('an admin signs a nurse’s phone out', async ({ station, openDevice }) => {
  const { page: nursePage } = await openDevice(station.nurse);
  const { page } = await openDevice(station.admin);
  await openSetting(page, 'サインイン中の端末');

  await getButton(page, /^iPhone/).click();
  await expect(page.getByText('佐藤 美咲さんが')).toBeVisible();
  await getButton(page, 'サインアウトさせる').click();

  await expect(getButton(nursePage, 'サインイン')).toBeVisible();
});

test('the audit log filters by staff and patient', async ({
  station,
  openDevice,
}) => {
  const patient = await station.createPatient();
  const other = await station.createPatient({ name: '鈴木 一郎' });
  for (const { id } of [patient, other]) {
    await station.nurse.api.GET('/patients/{id}', { params: { path: { id } } });
  }
  const { page } = await openDevice(station.admin);
  await openSetting(page, '操作履歴');

  await getButton(page, '職員').click();
  await page.getByRole('radio', { name: '佐藤 美咲' }).click();
  await getButton(page, '利用者').click();
  await getButton(page, /山田 花子/).click();

  await expect(page.getByTestId('audit-event')).toHaveText([
    /利用者情報を閲覧・山田 花子さん佐藤 美咲/,
  ]);
});

test('the audit log hides reads when only changes are shown', async ({
  station,
  openDevice,
}) => {
  const { id } = await station.createPatient();
  await station.nurse.api.GET('/patients/{id}', { params: { path: { id } } });
  const { page } = await openDevice(station.admin);
  await openSetting(page, '操作履歴');

  await page.getByText('変更・出力のみ').click();

  await expect(page.getByTestId('audit-event').first()).toContainText(
    '利用者情報を登録・山田 花子さん',
  );
});

test('the audit log is empty from a later date', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await openSetting(page, '操作履歴');
  const laterDate = `${addMonths(getMonth(getToday()), 1)}-15`;

  await getButton(page, '開始日').click();
  await getButton(page, '次の月').click();
  await page.getByLabel(formatLongDate(laterDate)).click();

  await expect(page.getByText('該当する履歴はありません')).toBeVisible();
});

test('the audit log loads older pages while scrolling', async ({
  station,
  openDevice,
}) => {
  await station.createPatient({ name: '鈴木 一郎' });
  const { id } = await station.createPatient();
  for (let index = 0; index < 120; index += 1) {
    await station.nurse.api.GET('/patients/{id}', { params: { path: { id } } });
  }
  const { page } = await openDevice(station.admin);
  await openSetting(page, '操作履歴');
  const oldEvent = page.getByText('利用者情報を登録・鈴木 一郎さん');
  await page.getByTestId('audit-event').first().hover();
  await expect(oldEvent).toHaveCount(0);

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2000);
        return oldEvent.count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});
