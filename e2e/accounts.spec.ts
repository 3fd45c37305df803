import type { Page } from '@playwright/test';
import {
  createAccount,
  readMailedCode,
  TEST_PASSWORD,
  type Backend,
} from '../dev/client/accounts';
import {
  enterMailedCode,
  signInFromWelcome,
  submitCredentials,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { createEmail } from './support/station';

const UNKNOWN_ACCOUNT_TITLE = '事業所に追加を 依頼してください';
const INVALID_CODE_MESSAGE = 'コードが違うか、期限が切れています';

test('acceptance check 1: an unknown account is asked to contact its office and sees no data', async ({
  backend,
  openDevice,
}) => {
  const email = createEmail();
  await createAccount(backend, { email, displayName: '木村 優' });
  const { page } = await openDevice();

  await signInFromWelcome(page, backend, email);

  await expect(page.getByText(UNKNOWN_ACCOUNT_TITLE)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('an unknown account can sign out', async ({ backend, openDevice }) => {
  const token = await createAccount(backend, {
    email: createEmail(),
    displayName: '木村 優',
  });
  const { page } = await openDevice({ token });

  await getButton(page, 'サインアウト').click();

  await expect(getButton(page, 'サインイン')).toBeVisible();
});

async function registerAgencyFromWelcome(
  page: Page,
  backend: Backend,
  email: string,
) {
  await getButton(page, '管理者の方：ステーションを登録').click();
  await getField(page, 'ステーション名').fill('あおば訪問看護');
  await getField(page, '氏名').fill('中村 恵');
  await submitCredentials(page, email);
  await enterMailedCode(page, backend, email);
}

test('registering an agency makes its first admin', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice();

  await registerAgencyFromWelcome(page, backend, createEmail());

  await getTab(page, '設定').click();
  await expect(page.getByText('あおば訪問看護・管理者')).toBeVisible();
});

test('a manager who created a plain account first can register the agency', async ({
  backend,
  openDevice,
}) => {
  const email = createEmail();
  await createAccount(backend, { email, displayName: '中村 恵' });
  const { page } = await openDevice();

  await registerAgencyFromWelcome(page, backend, email);

  await getTab(page, '設定').click();
  await expect(page.getByText('あおば訪問看護・管理者')).toBeVisible();
});

test('an email address typed with capitals and spaces reaches the same account', async ({
  backend,
  station,
  openDevice,
}) => {
  const { email } = station.nurse.profile;
  const { page } = await openDevice();

  await getButton(page, 'サインイン').click();
  await submitCredentials(page, ` ${email.toUpperCase()} `);
  await enterMailedCode(page, backend, email);

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a token left in the keychain after a reinstall shows the sign-in screen', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await expect(getTab(page, 'ホーム')).toBeVisible();
  const appUrl = page.url();
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(appUrl).origin,
    storageTypes: 'indexeddb',
  });

  await page.goto(appUrl);

  await expect(getButton(page, 'サインイン')).toBeVisible();
});

test('a wrong password is explained and the form keeps the address', async ({
  station,
  openDevice,
}) => {
  const { email } = station.nurse.profile;
  const { page } = await openDevice();

  await getButton(page, 'サインイン').click();
  await submitCredentials(page, email, 'wrong-password');

  await expect(
    page.getByText('メールアドレスまたはパスワードが違います。'),
  ).toBeVisible();
  await expect(getField(page, 'メールアドレス')).toHaveValue(email);
});

test('a password over 72 bytes is refused with its limit', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await getButton(page, 'アカウントを作成').click();
  await submitCredentials(page, createEmail(), 'あ'.repeat(25));

  await expect(page.getByText('半角は72文字、全角は24文字まで')).toBeVisible();
});

test('after a wrong code, the right one typed in full width signs in', async ({
  backend,
  station,
  openDevice,
}) => {
  const { email } = station.nurse.profile;
  const { page } = await openDevice();
  await getButton(page, 'サインイン').click();
  await submitCredentials(page, email);
  const code = await readMailedCode(backend, email);
  const codeField = getField(page, '確認コード');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(INVALID_CODE_MESSAGE)).toBeVisible();
  await codeField.pressSequentially(
    code.replace(/\d/g, digit => '０１２３４５６７８９'[Number(digit)]),
  );

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a resent code signs in', async ({ backend, station, openDevice }) => {
  const { email } = station.nurse.profile;
  const { page } = await openDevice();
  await getButton(page, 'サインイン').click();
  await submitCredentials(page, email);
  await readMailedCode(backend, email);

  await getButton(page, 'コードを再送する').click();
  await expect(page.getByText('新しいコードを送りました')).toBeVisible();
  await enterMailedCode(page, backend, email);

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a reset password signs in', async ({ backend, station, openDevice }) => {
  const { email } = station.nurse.profile;
  const newPassword = `new-${TEST_PASSWORD}`;
  const { page } = await openDevice();
  await getButton(page, 'サインイン').click();

  await getButton(page, 'パスワードを忘れた方').click();
  await submitCredentials(page, email, newPassword);
  await enterMailedCode(page, backend, email);
  await expect(page.getByText('パスワードを変更しました')).toBeVisible();
  await submitCredentials(page, email, newPassword);
  await enterMailedCode(page, backend, email);

  await expect(getTab(page, 'ホーム')).toBeVisible();
});

test('a first start without a network can be retried', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse, {
    prepare: newPage => newPage.route('**/api/me', route => route.abort()),
  });
  await expect(page.getByText('起動できませんでした')).toBeVisible();
  await page.unroute('**/api/me');

  await getButton(page, 'もう一度試す').click();

  await expect(getTab(page, 'ホーム')).toBeVisible();
});
