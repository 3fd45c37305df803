/** Steps shared by the tests and screenshots of the patient and record screens. */
import type { Page } from '@playwright/test';
import { getData } from '../../dev/client/apiClient';
import type {
  Patient,
  PatientInput,
  RecordInput,
} from '../../src/api/schema.generated';
import { addMinutes } from '../../src/domain/calendar';
import { i18n } from '../../src/i18n';
import { getInstant } from './editorData';
import type { Station } from './station';

const translateToJapanese = i18n.getFixedT('ja');

/** Screens below the top of the stack stay mounted, so text is matched among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openPatientList(page: Page, t = translateToJapanese) {
  return page.getByRole('tab', { name: t('common.tabs.Patients') }).click();
}

export async function openPatient(
  page: Page,
  patient: Patient,
  t = translateToJapanese,
) {
  await openPatientList(page, t);
  await pressButton(page, `${patient.name} ${patient.kana}`);
}

export function getStoredPatient(station: Station, { id }: Patient) {
  const params = { path: { id } };
  return getData(station.admin.api.GET('/patients/{id}', { params }));
}

/** Saves `changes` as the admin, on another device. */
export function updatePatient(
  station: Station,
  patient: Patient,
  changes: Partial<PatientInput>,
) {
  return getData(
    station.admin.api.PUT('/patients/{id}', {
      params: { path: { id: patient.id } },
      body: { ...patient, ...changes },
    }),
  );
}

/** Submits the nurse's record of a new visit at 13:00, `daysAgo` days before today. */
export async function submitPastRecord(
  station: Station,
  patient: Patient,
  daysAgo: number,
  overrides: Partial<RecordInput> = {},
) {
  const start = getInstant(13, 0, -daysAgo);
  const visit = await station.createVisit(patient, { start });
  return station.submitRecord(visit, {
    startedAt: start,
    endedAt: addMinutes(start, 58),
    ...overrides,
  });
}
