import { skipToken, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { listAllPages } from '../api/responses';
import type { Patient } from '../api/schema.generated';
import { hasSameIdentity, type PatientIdentity } from '../domain/patientEdit';
import { useApi } from './session';

function listPatientsBornOn(
  api: ApiClient,
  birthDate: string,
): Promise<Patient[]> {
  return listAllPages(page =>
    api.GET('/patients', { params: { query: { birthDate, ...page } } }),
  );
}

/** Returns the patients with this name and birth date, once the server has answered. */
export function useSameIdentityPatients(
  name: string,
  birthDate: string | undefined,
): Patient[] {
  const api = useApi();
  const { data: patients = [] } = useQuery({
    queryKey: ['patient', 'bornOn', { birthDate }],
    queryFn: birthDate ? () => listPatientsBornOn(api, birthDate) : skipToken,
  });
  return patients.filter(
    patient => birthDate && hasSameIdentity(patient, { name, birthDate }),
  );
}

export async function fetchSameIdentityPatients(
  api: ApiClient,
  identity: PatientIdentity,
): Promise<Patient[]> {
  const patients = await listPatientsBornOn(api, identity.birthDate);
  return patients.filter(patient => hasSameIdentity(patient, identity));
}
