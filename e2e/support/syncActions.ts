import { expect, type Page } from '@playwright/test';
import { listStorageKeys } from './deviceControls';
import { getButton } from './locators';
import { translateToJapanese } from './translation';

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

export function getWaitingBadge(
  page: Page,
  value: number,
  t = translateToJapanese,
) {
  return getButton(page, t('sync.badge.waiting', { value }));
}

export function getIdleBadge(
  page: Page,
  state: 'saved' | 'offline',
  t = translateToJapanese,
) {
  return page.getByRole('status').filter({ hasText: t(`sync.badge.${state}`) });
}
