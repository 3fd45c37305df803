import type { Page } from '@playwright/test';
import type { Patient } from '../../src/api/schema.generated';
import { getTab, pressButtonContaining } from './locators';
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
