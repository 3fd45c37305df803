import type { Page } from '@playwright/test';
import type { DatePeriod, Patient } from '../../src/api/schema.generated';
import { getTab, pressButtonContaining } from './locators';
import { updatePatient } from './serverWrites';
import type { Station } from './station';
import { translateToJapanese } from './translation';

export function openPatientList(page: Page, t = translateToJapanese) {
  return getTab(page, t('common.tabs.Patients')).click();
}

export async function openPatient(
  page: Page,
  patient: Patient,
  t = translateToJapanese,
) {
  await openPatientList(page, t);
  await pressButtonContaining(page, `${patient.name} ${patient.kana}`);
}

/** Renews the patient's instruction once for each of `periods`, in order. */
export async function renewInstruction(
  station: Station,
  patient: Patient,
  periods: DatePeriod[],
) {
  let stored = patient;
  for (const { start, end } of periods) {
    stored = await updatePatient(station, stored, {
      instructionStart: start,
      instructionEnd: end,
    });
  }
}
