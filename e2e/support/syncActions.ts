import { expect, type Page } from '@playwright/test';
import type { Member } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import { i18n } from '../../src/i18n';
import { getButton } from './editorActions';

const japanese = i18n.getFixedT('ja');

/** Returns the app's storage as the stand-in holds it in IndexedDB. */
export function readStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('storage'));
    const store = database.transaction('values').objectStore('values');
    const [keys, values] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll()),
    ]);
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  });
}

export async function listStorageKeys(page: Page, text: string) {
  return Object.keys(await readStorage(page)).filter(key => key.includes(text));
}

/** Waits until each patient's details or visits, records and billing history are on the phone. */
export async function waitUntilCached(
  page: Page,
  ...patients: { id: string }[]
) {
  await expect(page.getByRole('tablist').first()).toBeVisible();
  for (const { id } of patients) {
    await expect
      .poll(async () => (await listStorageKeys(page, id)).length)
      .toBeGreaterThanOrEqual(3);
  }
}

export function getWaitingBadge(page: Page, value: number, t = japanese) {
  return getButton(page, t('sync.badge.waiting', { value }));
}

export function getIdleBadge(
  page: Page,
  state: 'saved' | 'offline',
  t = japanese,
) {
  return page.getByRole('status').filter({ hasText: t(`sync.badge.${state}`) });
}

/** Ends the member's session on the server, as an expiry or a remote sign-out does. */
export function revokeSession({ api }: Member) {
  return getData(api.POST('/auth/sign-out'));
}
