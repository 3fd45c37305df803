import type {
  Agency,
  BillingFacts,
  InsuranceType,
  Patient,
  Staff,
} from '../../api/schema.generated';
import { isDateCoveredBySpecialInstruction } from '../instruction';

/** Returns the facts that the server copies into a record when `author` submits it. */
export function createBillingFacts(
  patient: Pick<Patient, 'insuranceType' | 'careLevel' | 'billingFlags'>,
  author: Pick<Staff, 'profession'>,
  agency: Pick<Agency, 'billingFlags'>,
): BillingFacts {
  return {
    profession: author.profession,
    insuranceType: patient.insuranceType,
    careLevel: patient.careLevel,
    patientFlags: patient.billingFlags,
    agencyFlags: agency.billingFlags,
  };
}

/** An Appendix 7 disease or a special instruction moves a long-term care patient to medical insurance. */
export function getInsuranceType(
  facts: BillingFacts,
  patient: Pick<Patient, 'specialInstructions'>,
  date: string,
): InsuranceType {
  return facts.patientFlags.includes('appendix7') ||
    isDateCoveredBySpecialInstruction(patient, date)
    ? 'medical'
    : facts.insuranceType;
}
