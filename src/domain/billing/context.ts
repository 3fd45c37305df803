import type {
  BilledRecord,
  BillingHistory,
  InsuranceType,
  Patient,
} from '../../api/schema.generated';
import {
  countMinutesBetween,
  getAge,
  getTokyoDate,
  getTokyoMinuteOfDay,
} from '../calendar';
import { isDateCoveredBySpecialInstruction } from '../instruction';
import { getInsuranceType } from './facts';
import type { FeeTable } from './feeTable';
import {
  summarizeHistory,
  type HistorySummary,
  type RecordPosition,
} from './history';

export type TimeBand = 'daytime' | 'eveningOrEarly' | 'lateNight';

/** A submitted record, or one that is being written. */
export type BillableRecord = RecordPosition &
  Pick<
    BilledRecord,
    'endedAt' | 'visitType' | 'visitStatus' | 'plannedMinutes' | 'billingFacts'
  >;

export interface BillingInput {
  feeTable: FeeTable;
  patient: Pick<Patient, 'birthDate' | 'specialInstructions'>;
  record: BillableRecord;
  /** The history of the record's month; undefined when it was never downloaded. */
  history: BillingHistory | undefined;
}

/** Everything that the fee rules read about one record, apart from its own items. */
export interface BillingContext {
  feeTable: FeeTable;
  record: BillableRecord;
  date: string;
  insuranceType: InsuranceType;
  age: number;
  hasSpecialInstruction: boolean;
  timeBand: TimeBand;
  /** The planned duration until the record has an end time. */
  actualMinutes: number;
  /** When false, `history` summarizes an empty month. */
  isHistoryKnown: boolean;
  history: HistorySummary;
}

const EMPTY_HISTORY: BillingHistory = { items: [], previousStartedAt: null };

function getTimeBand(startedAt: string): TimeBand {
  const hour = getTokyoMinuteOfDay(startedAt) / 60;
  if (hour < 6 || hour >= 22) {
    return 'lateNight';
  }
  return hour < 8 || hour >= 18 ? 'eveningOrEarly' : 'daytime';
}

export function createBillingContext({
  feeTable,
  patient,
  record,
  history,
}: BillingInput): BillingContext {
  const date = getTokyoDate(record.startedAt);
  return {
    feeTable,
    record,
    date,
    insuranceType: getInsuranceType(record.billingFacts, patient, date),
    age: getAge(patient.birthDate, date),
    hasSpecialInstruction: isDateCoveredBySpecialInstruction(patient, date),
    timeBand: getTimeBand(record.startedAt),
    actualMinutes: record.endedAt
      ? countMinutesBetween(record.startedAt, record.endedAt)
      : record.plannedMinutes,
    isHistoryKnown: history !== undefined,
    history: summarizeHistory(feeTable, history ?? EMPTY_HISTORY, record, date),
  };
}

export function isCareLevelMissing(context: BillingContext): boolean {
  return (
    context.insuranceType === 'longTermCare' &&
    context.record.billingFacts.careLevel === null
  );
}
