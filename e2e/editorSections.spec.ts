import type { Page } from '@playwright/test';
import { applyBilling, openVisit } from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { createTemplate } from './support/recordData';

const SCROLL_TIME_MS = 1000;

let page: Page;

const getSegment = (name: string) =>
  page.getByRole('radio', { name, exact: true });

test.beforeEach(async ({ station, openDevice }) => {
  await createTemplate(station);
  ({ page } = await openDevice(station.nurse));
  await openVisit(page);
  await getSegment('算定').click();
  await applyBilling(page);
  await page.waitForTimeout(SCROLL_TIME_MS);
});

test('the Billing segment stays selected after the suggestion is applied', async () => {
  await expect(getSegment('算定')).toBeChecked();
});

test('scrolling away from billing selects the section in view', async () => {
  await page.mouse.move(200, 400);

  await page.mouse.wheel(0, -5000);

  await expect(getSegment('バイタル')).toBeChecked();
});
