import type { Page } from '@playwright/test';
import {
  readMailedCode,
  TEST_PASSWORD,
  type Backend,
} from '../../dev/client/accounts';
import { getButton, getField, getTab } from './locators';

/** Opens the Settings tab and presses the row whose text starts with `title`. */
export async function openSetting(page: Page, title: string, tab = '設定') {
  await getTab(page, tab).click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** Submits the sign-in or registration form that is open. */
export async function submitCredentials(
  page: Page,
  email: string,
  password = TEST_PASSWORD,
) {
  await getField(page, 'メールアドレス').fill(email);
  await page.getByRole('textbox', { name: 'パスワード' }).fill(password);
  await getButton(page, '確認コードを受け取る').click();
}

export async function enterMailedCode(
  page: Page,
  backend: Backend,
  email: string,
) {
  await getField(page, '確認コード').fill(await readMailedCode(backend, email));
}

/** Signs in from the Welcome screen. */
export async function signInFromWelcome(
  page: Page,
  backend: Backend,
  email: string,
  password?: string,
) {
  await getButton(page, 'サインイン').click();
  await submitCredentials(page, email, password);
  await enterMailedCode(page, backend, email);
}

/** Opens the device list with a response that the screen cannot render. */
export async function causeRenderError(
  page: Page,
  title = 'サインイン中の端末',
  tab?: string,
) {
  await page.route('**/api/sessions', route =>
    route.fulfill({ json: { items: [null] } }),
  );
  await openSetting(page, title, tab);
}
