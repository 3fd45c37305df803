/** Locators and presses that any screen's tests use. */
import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

/** Screens below the top of the stack stay mounted, so text is matched among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses a row or a card, whose accessible name is all of its text. */
export function pressButtonContaining(page: Page, text: string) {
  return page.getByRole('button', { name: text }).click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}
