import codes from '../../../../server/internal/billing/fee_table_2022.json';
import type {
  BilledRecord,
  BillingCode,
  BillingEntryInput,
  BillingFacts,
  Patient,
} from '../../../api/schema.generated';
import { createBillingContext, type BillingContext } from '../context';
import { createFeeTable, toItems, type BillingItem } from '../feeTable';
import { suggestEntries } from '../suggestion';
import { priceItems } from '../totals';

export { CODES, FIRST_DAY_CODES, LATER_DAY_CODES } from './codes';

export const feeTable = createFeeTable(codes as BillingCode[]);

export const CARE_FACTS: Partial<BillingFacts> = {
  insuranceType: 'longTermCare',
  careLevel: '要介護3',
};

export const TWENTY_FOUR_HOUR_FACTS: Partial<BillingFacts> = {
  patientFlags: ['twentyFourHourConsent'],
  agencyFlags: ['twentyFourHourResponse', 'emergencyResponse'],
};

export function createItem(code: string, quantity = 1): BillingItem {
  return { code: feeTable.codes.get(code)!, quantity };
}

export function createPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: 'patient',
    agencyId: 'agency',
    patientNo: '0042',
    name: '山田 花子',
    kana: 'やまだ はなこ',
    birthDate: '1942-04-02',
    sex: null,
    address: '',
    phone: '',
    insuranceType: 'medical',
    careLevel: null,
    diagnosis: '',
    instructionStart: '2026-10-01',
    instructionEnd: '2027-03-31',
    instructionHistory: [],
    specialInstructions: [],
    emergencyContact: '',
    notes: '',
    allergies: '',
    doctorName: '',
    doctorPhone: '',
    status: 'active',
    billingFlags: [],
    assignedStaffIds: [],
    nextVisitStart: null,
    version: 1,
    updatedAt: '2026-10-01T00:00:00Z',
    ...overrides,
  };
}

export function replaceEntries(
  record: BilledRecord,
  entries: BillingEntryInput[],
): BilledRecord {
  const billingEntries = priceItems(toItems(feeTable, entries)).map(entry => ({
    ...entry,
    id: `${record.id}-${entry.code}`,
    recordId: record.id,
    state: 'entered' as const,
  }));
  return { ...record, billingEntries };
}

interface RecordOptions extends Partial<BilledRecord> {
  facts?: Partial<BillingFacts>;
  codes?: string[];
}

/** Creates a nurse's regular medical visit of 60 minutes. `tokyoTime` is `YYYY-MM-DD HH:mm`. */
export function createRecord(
  tokyoTime: string,
  { facts, codes: billedCodes = [], ...overrides }: RecordOptions = {},
): BilledRecord {
  const record: BilledRecord = {
    id: `record ${tokyoTime}`,
    visitId: `visit ${tokyoTime}`,
    patientId: 'patient',
    authorId: 'nurse',
    status: 'submitted',
    startedAt: new Date(`${tokyoTime.replace(' ', 'T')}+09:00`).toISOString(),
    endedAt: null,
    visitType: 'regular',
    visitStatus: 'recorded',
    plannedMinutes: 60,
    billingFacts: {
      profession: 'nurse',
      insuranceType: 'medical',
      careLevel: null,
      patientFlags: [],
      agencyFlags: [],
      ...facts,
    },
    billingEntries: [],
    version: 1,
    ...overrides,
  };
  return replaceEntries(
    record,
    billedCodes.map(code => ({ code, quantity: 1 })),
  );
}

export function createContext(
  record: BilledRecord,
  otherRecords: BilledRecord[] = [],
  patient = createPatient(),
): BillingContext {
  const history = { items: otherRecords, previousStartedAt: null };
  return createBillingContext({ feeTable, patient, record, history });
}

/** Submits `records` in the given order, each with the suggestion that the ones before it lead to. */
export function applySuggestions(
  records: BilledRecord[],
  patient = createPatient(),
): BilledRecord[] {
  const items: BilledRecord[] = [];
  for (const record of records) {
    const history = { items, previousStartedAt: null };
    const entries = suggestEntries({ feeTable, patient, record, history });
    items.push(replaceEntries(record, entries));
  }
  return items;
}

export function listCodes(record: BilledRecord | undefined): string[] {
  return record!.billingEntries.map(entry => entry.code);
}
