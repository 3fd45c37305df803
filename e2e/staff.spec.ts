import type { Page } from '@playwright/test';
import { createAccount, readMailedCode } from '../dev/client/accounts';
import { getData } from '../dev/client/apiClient';
import {
  enterMailedCode,
  openSetting,
  submitCredentials,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { setStaffActive } from './support/serverWrites';
import { createEmail } from './support/station';

async function openStaffMember(page: Page, name: string) {
  await openSetting(page, '職員');
  await getButton(page, new RegExp(name)).click();
}

async function acceptInvitation(page: Page, code: string) {
  await getField(page, '招待コード').fill(code);
  await getButton(page, '参加する').click();
}

test('an invited nurse creates an account and joins', async ({
  backend,
  station,
  openDevice,
}) => {
  const email = createEmail();
  const { page: adminPage } = await openDevice(station.admin);
  await openSetting(adminPage, '職員');
  await getButton(adminPage, '職員を招待').click();
  await getField(adminPage, '氏名').fill('木村 優');
  await getField(adminPage, 'メールアドレス').fill(email);
  await getButton(adminPage, '招待メールを送る').click();
  await expect(adminPage.getByText('招待中 1人')).toBeVisible();
  const invitationCode = await readMailedCode(backend, email);

  const { page } = await openDevice();
  await getButton(page, 'アカウントを作成').click();
  await getField(page, '氏名').fill('木村 優');
  await submitCredentials(page, email);
  await enterMailedCode(page, backend, email);
  await acceptInvitation(page, ` ${invitationCode.toLowerCase()} `);

  await expect(getTab(page, 'ホーム')).toBeVisible();
  await expect(adminPage.getByText('在籍 3人')).toBeVisible();
});

test('a resent invitation replaces the earlier code', async ({
  backend,
  station,
  openDevice,
}) => {
  const invitee = { email: createEmail(), displayName: '木村 優' };
  const token = await createAccount(backend, invitee);
  await station.admin.api.POST('/staff', {
    body: { ...invitee, role: 'nurse' },
  });
  const earlierCode = await readMailedCode(backend, invitee.email);
  const { page: adminPage } = await openDevice(station.admin);
  await openStaffMember(adminPage, '木村 優');

  await getButton(adminPage, '招待メールを再送する').click();
  const laterCode = await readMailedCode(backend, invitee.email);

  const { page } = await openDevice({ token });
  await acceptInvitation(page, earlierCode);
  await expect(page.getByText('コードが違うか')).toBeVisible();
  await acceptInvitation(page, laterCode);
  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('correcting a mistyped address mails the invitation to the new one', async ({
  backend,
  station,
  openDevice,
}) => {
  const email = createEmail();
  await station.admin.api.POST('/staff', {
    body: { email: createEmail(), displayName: '木村 優', role: 'nurse' },
  });
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '木村 優');

  await getField(page, 'メールアドレス').fill(email);
  await getButton(page, '保存する').click();

  expect(await readMailedCode(backend, email)).toMatch(/^[A-Z0-9]{10}$/);
});

test('saving a name keeps a profession that was changed meanwhile', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '佐藤 美咲');
  await getField(page, '氏名').fill('田中 美咲');
  await station.admin.api.PUT('/staff/{id}', {
    params: { path: { id: station.nurse.profile.id } },
    body: { profession: 'therapist' },
  });

  await getButton(page, '保存する').click();

  await expect(page.getByText('保存しました')).toBeVisible();
  expect(await getData(station.nurse.api.GET('/me'))).toMatchObject({
    displayName: '田中 美咲',
    profession: 'therapist',
  });
});

test('a nurse has no Templates tab and no management rows', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);

  await getTab(page, '設定').click();

  await expect(getButton(page, 'サインアウト')).toBeVisible();
  await expect(getTab(page, '定型文')).toHaveCount(0);
  await expect(page.getByText('ステーションの管理')).toHaveCount(0);
});

test('a nurse who is made an admin gets the Templates tab', async ({
  station,
  openDevice,
}) => {
  const { page: nursePage } = await openDevice(station.nurse);
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '佐藤 美咲');

  await page.getByRole('radio', { name: '管理者' }).click();
  await getButton(page, '保存する').click();

  await expect(getTab(nursePage, '定型文')).toBeVisible();
});

test('the last admin cannot be demoted', async ({ station, openDevice }) => {
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '中村 恵');

  await page.getByRole('radio', { name: 'スタッフ' }).click();
  await getButton(page, '保存する').click();

  await expect(page.getByText('管理者が1人以上必要です')).toBeVisible();
});

test('a deactivated nurse is signed out at once', async ({
  station,
  openDevice,
}) => {
  const { page: nursePage } = await openDevice(station.nurse);
  await expect(getTab(nursePage, 'ホーム')).toBeVisible();
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '佐藤 美咲');

  await getButton(page, '利用を停止する').click();
  await getButton(page, '停止する').click();

  await expect(nursePage.getByText('アカウントは停止中です')).toBeVisible();
  await expect(nursePage.getByRole('tab')).toHaveCount(0);
});

test('a deactivated nurse can be reactivated', async ({
  station,
  openDevice,
}) => {
  await setStaffActive(station, station.nurse, false);
  const { page } = await openDevice(station.admin);
  await openStaffMember(page, '佐藤 美咲');

  await getButton(page, '利用を再開する').click();
  await getButton(page, '再開する').click();

  await expect(page.getByText('利用を再開しました')).toBeVisible();
  const { items } = await getData(station.admin.api.GET('/staff'));
  expect(items.map(({ active }) => active)).toEqual([true, true]);
});
