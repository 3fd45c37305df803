import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Backend } from '../../dev/client/accounts';
import { startDeviceLink } from './deviceLink';
import { createStation, type Station } from './station';

export interface Device {
  page: Page;
  /** Switches airplane mode. `page.reload()` is then a cold start without a network. */
  setOnline(isOnline: boolean): Promise<void>;
}

interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the app loads, for `page.clock.install` or `page.addInitScript`. */
  prepare?(page: Page): Promise<unknown>;
}

export interface Fixtures {
  backend: Backend;
  station: Station;
  /** Opens the app on a phone of its own, signed in when `session` is given. */
  openDevice(
    session?: { token: string },
    options?: DeviceOptions,
  ): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  backend: {
    apiUrl: process.env.TEST_API_URL!,
    inboxUrl: process.env.TEST_INBOX_URL!,
  },

  station: async ({ backend }, provide) =>
    provide(await createStation(backend)),

  openDevice: async ({ browser }, provide) => {
    const cleanups: (() => unknown)[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (session, { prepare, ...contextOptions } = {}) => {
      const link = await startDeviceLink(Number(process.env.TEST_PREVIEW_PORT));
      const context = await browser.newContext(contextOptions);
      cleanups.push(() => context.close(), link.stop);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await prepare?.(page);
      await page.goto(
        `${link.url}/app.html${session ? `?token=${session.token}` : ''}`,
      );
      return {
        page,
        async setOnline(isOnline) {
          link.setOnline(isOnline);
          await page.evaluate(
            type => window.dispatchEvent(new Event(type)),
            isOnline ? 'online' : 'offline',
          );
        },
      };
    });

    for (const cleanup of cleanups) {
      await cleanup();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
