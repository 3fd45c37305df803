import { randomUUID } from 'node:crypto';
import feeTable from '../../server/internal/billing/fee_table_2022.json';
import type {
  BillingCode,
  Patient,
  Profile,
  Template,
  Visit,
  VisitRecord,
} from '../../src/api/schema.generated';
import { AGENCY_NAME, TEST_LOGINS } from '../seed/staff';

export const BILLING_CODES = feeTable as BillingCode[];

export interface Store {
  profile: Profile;
  patients: Map<string, Patient>;
  visits: Map<string, Visit>;
  templates: Map<string, Template>;
  records: Map<string, VisitRecord>;
  images: Map<string, Blob>;
}

/** Returns an empty agency with one admin, whom every token identifies. */
export function createStore(): Store {
  const agencyId = randomUUID();
  return {
    profile: {
      ...TEST_LOGINS[0],
      id: randomUUID(),
      agencyId,
      authSubject: randomUUID(),
      active: true,
      agency: {
        id: agencyId,
        name: AGENCY_NAME,
        feeRevision: '2022',
        billingFlags: [],
      },
    },
    patients: new Map(),
    visits: new Map(),
    templates: new Map(),
    records: new Map(),
    images: new Map(),
  };
}
