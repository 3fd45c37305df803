import type { Page } from '@playwright/test';

/** Opens the oldest unconfirmed month from an admin's Home. */
export async function openReview(page: Page) {
  await page.getByRole('button', { name: /の算定 未確定/ }).click();
}
