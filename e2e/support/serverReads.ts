/** Reads what the server has stored, as the admin. */
import { getData } from '../../dev/client/apiClient';
import type { Patient } from '../../src/api/schema.generated';
import { formatDateTime } from '../../src/i18n/formatters';
import type { Station } from './station';

export function getStoredRecord({ admin }: Station, { id }: { id: string }) {
  return getData(admin.api.GET('/records/{id}', { params: { path: { id } } }));
}

/** Lists the visit's stored records, drafts included. */
export async function listVisitRecords(
  station: Station,
  visit: { id: string },
) {
  const params = { path: { id: visit.id } };
  const { items } = await getData(
    station.admin.api.GET('/visits/{id}/records', { params }),
  );
  return items;
}

export async function getVisitRecord(station: Station, visit: { id: string }) {
  const [record] = await listVisitRecords(station, visit);
  return record;
}

export function getStoredPatient(station: Station, { id }: Patient) {
  const params = { path: { id } };
  return getData(station.admin.api.GET('/patients/{id}', { params }));
}

export async function listStoredVisits(station: Station) {
  return (await getData(station.admin.api.GET('/visits'))).items;
}

/** Returns each stored visit's start as `1/14（水）13:00`. */
export async function listStoredStarts(station: Station) {
  const visits = await listStoredVisits(station);
  return visits.map(visit => formatDateTime(visit.start));
}

export async function listStoredPatients(station: Station) {
  return (await getData(station.admin.api.GET('/patients'))).items;
}

export async function listTemplates(station: Station) {
  return (await getData(station.admin.api.GET('/templates'))).items;
}
