/** Controls and reads the stand-ins of a device. */
import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../../src/domain/calendar';
import type { UnlockResult } from '../../src/services/types';

export function setUnlockResult(page: Page, result: UnlockResult) {
  return page.evaluate(value => {
    window.standIns.unlockResult = value;
  }, result);
}

/** Sends the app to the background for `minuteCount` minutes of the phone's clock. */
export async function leaveApp(page: Page, minuteCount: number) {
  const departureTimeMs = await page.evaluate(() => {
    window.standIns.setLifecycle('background');
    return Date.now();
  });
  await page.clock.setSystemTime(departureTimeMs + minuteCount * MINUTE_MS);
  await page.evaluate(() => window.standIns.setLifecycle('active'));
}

export function listSharedFiles(page: Page) {
  return page.evaluate(() => window.standIns.sharedFiles);
}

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

export function setStorageFailing(page: Page, isFailing: boolean) {
  return page.evaluate(value => {
    window.standIns.failsStorageWrites = value;
  }, isFailing);
}

/** Overwrites the stored value of `key` with bytes that do not decrypt. */
export function corruptStoredValue(page: Page, key: string) {
  return page.evaluate(
    storageKey =>
      new Promise<void>(resolve => {
        const request = indexedDB.open('storage');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put('AAAA', storageKey);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    key,
  );
}
