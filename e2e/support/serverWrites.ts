/** Changes that another device makes through the API. */
import type { Member } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import type {
  AgencyFlag,
  Patient,
  PatientInput,
  RecordInput,
  Visit,
  VisitRecord,
  VisitUpdate,
} from '../../src/api/schema.generated';
import { getRecordContent } from '../../src/domain/recordContent';
import { getEditableFields } from '../../src/domain/schedule/visit';
import type { Station } from './station';

export function setStaffActive(
  { admin }: Station,
  { profile }: Member,
  active: boolean,
) {
  return getData(
    admin.api.PUT('/staff/{id}', {
      params: { path: { id: profile.id } },
      body: { active },
    }),
  );
}

export function setAgencyFlags({ admin }: Station, billingFlags: AgencyFlag[]) {
  return getData(admin.api.PUT('/agency', { body: { billingFlags } }));
}

export function updateRecord(
  member: Member,
  record: VisitRecord,
  changes: Partial<RecordInput>,
) {
  const { id, visitId, version } = record;
  return getData(
    member.api.PUT('/records/{id}', {
      params: { path: { id } },
      body: {
        ...getRecordContent(record),
        visitId,
        version,
        status: 'submitted',
        ...changes,
      },
    }),
  );
}

export function lockRecord(station: Station, { id, version }: VisitRecord) {
  const body = { records: [{ id, version }] };
  return getData(station.admin.api.POST('/billing/confirmations', { body }));
}

export function voidRecord(station: Station, { id }: VisitRecord) {
  return getData(
    station.admin.api.POST('/records/{id}/void', {
      params: { path: { id } },
      body: { reason: '利用者の取り違え' },
    }),
  );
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

export function updateVisit(
  member: Member,
  visit: Visit,
  changes: Partial<VisitUpdate>,
) {
  return getData(
    member.api.PUT('/visits/{id}', {
      params: { path: { id: visit.id } },
      body: { ...getEditableFields(visit), version: visit.version, ...changes },
    }),
  );
}

/** Ends the member's session on the server, as an expiry or a remote sign-out does. */
export function revokeSession({ api }: Member) {
  return getData(api.POST('/auth/sign-out'));
}
