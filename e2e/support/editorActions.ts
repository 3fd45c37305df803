import { expect, type Locator, type Page } from '@playwright/test';
import { getMonth, getTokyoDate, splitDate } from '../../src/domain/calendar';
import type { VitalName } from '../../src/domain/vitals';
import { getButton } from './locators';
import { getToday } from './time';
import { translateToJapanese } from './translation';

/** Changes the hour of the editor's start time. */
export async function setStartHour(
  page: Page,
  hour: number,
  t = translateToJapanese,
) {
  await page
    .getByRole('button', { name: t('editor.times.start') })
    .first()
    .click();
  await page
    .getByRole('radio', {
      name: t('common.calendar.hourOption', { value: hour }),
      exact: true,
    })
    .click();
  await page
    .getByRole('button', { name: t('common.done'), exact: true })
    .click();
}

/** Changes the record's date to that of `instant`, which is within a month of today. */
export async function selectRecordDate(
  page: Page,
  instant: string,
  t = translateToJapanese,
) {
  const date = getTokyoDate(instant);
  const calendar = page.getByRole('dialog');
  await page.getByRole('button', { name: t('editor.times.date') }).click();
  if (getMonth(date) !== getMonth(getToday())) {
    const direction = date < getToday() ? 'previousMonth' : 'nextMonth';
    await getButton(calendar, t(`common.calendar.${direction}`)).click();
  }
  await calendar
    .getByRole('radio')
    .nth(splitDate(date).day - 1)
    .click();
}

export function getBodyInput(page: Page, t = translateToJapanese): Locator {
  return page.getByRole('textbox', { name: t('editor.body.label') });
}

/** The number between a vital's steppers, which opens the picker. */
export function getVitalValue(page: Page, name: VitalName): Locator {
  return page.getByTestId(`vital-${name}`).getByRole('button').nth(1);
}

/** Taps the patient's visit on Home. */
export async function tapVisit(page: Page, patientName = '山田 花子') {
  await page.getByRole('button', { name: patientName }).first().click();
}

/** Opens the editor from the patient's visit on Home. */
export async function openVisit(
  page: Page,
  patientName?: string,
  t = translateToJapanese,
) {
  await tapVisit(page, patientName);
  await expect(getBodyInput(page, t)).toBeVisible();
}

export async function typeBody(
  page: Page,
  text: string,
  t = translateToJapanese,
) {
  await getBodyInput(page, t).fill(text);
}

/** Enters `text` on the vital picker's keypad, and closes the picker. */
export async function typeVital(
  page: Page,
  name: VitalName,
  text: string,
  t = translateToJapanese,
) {
  const picker = page.getByRole('dialog');
  await getVitalValue(page, name).click();
  await getButton(picker, t('editor.vitals.keypad')).click();
  await picker.getByRole('textbox').fill(text);
  await getButton(picker, t('common.done')).click();
  if (name !== 'spo2' && name !== 'weightKg') {
    await getButton(picker, t('common.close')).click();
  }
}

export async function takePhoto(page: Page, t = translateToJapanese) {
  await getButton(page, t('editor.photos.capture')).click();
  await getButton(page, t('editor.camera.shutter')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, t('editor.photos.capture'))).toBeVisible();
}

export async function applyBilling(page: Page, t = translateToJapanese) {
  await getButton(page, t('billing.section.apply')).click();
}

/** Taps Submit, on a new or a submitted record, without waiting for the outcome. */
export async function tapSubmit(page: Page, t = translateToJapanese) {
  await getButton(page, t('editor.submit'))
    .or(getButton(page, t('editor.submitChanges')))
    .click();
}

/** Taps Submit and waits for the editor to close. */
export async function submitRecord(page: Page, t = translateToJapanese) {
  await tapSubmit(page, t);
  await expect(getBodyInput(page, t)).toBeHidden();
}

/** Opens the patient's visit from Home and enters what Submit requires. */
export async function fillRecord(
  page: Page,
  body: string,
  patientName?: string,
  t = translateToJapanese,
) {
  await openVisit(page, patientName, t);
  await typeBody(page, body, t);
  await applyBilling(page, t);
}

/** Records the patient's visit from Home back to Home, with the suggested billing. */
export async function recordVisit(
  page: Page,
  body: string,
  patientName?: string,
  t = translateToJapanese,
) {
  await fillRecord(page, body, patientName, t);
  await submitRecord(page, t);
}
