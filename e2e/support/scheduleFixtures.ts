import type { Page } from '@playwright/test';
import { startClockAt } from './editorData';
import { test as base, type Device } from './fixtures';
import { parseTime } from './schedule';

interface Fixtures {
  /** Opens the nurse's Schedule tab at 8:00 on `SCHEDULE_DATE`, and waits for its visits. */
  openSchedule(): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  openSchedule: ({ station, openDevice }, provide) =>
    provide(async () => {
      const device = await openDevice(
        station.nurse,
        startClockAt(parseTime('8:00')),
      );
      await device.page.getByRole('tab', { name: '予定' }).click();
      await device.page.getByTestId('timeline').waitFor();
      return device;
    }),
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function selectStartTime(page: Page, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  await pressButton(page, /^開始時刻/);
  await selectOption(page, `${hour}時`);
  await selectOption(page, `${minute}分`);
  await pressButton(page, '決定');
}

/** Opens the form for a new visit to `patientName` at `time`. */
export async function fillNewVisit(
  page: Page,
  patientName: string,
  time: string,
) {
  await pressButton(page, '訪問を追加');
  await pressButton(page, /^利用者/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: patientName })
    .click();
  await selectStartTime(page, time);
}
