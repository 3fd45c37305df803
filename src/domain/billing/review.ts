/** The month-end review: finds the records that a manager needs to open. */
import type {
  BilledRecord,
  BillingCode,
  Patient,
  Visit,
} from '../../api/schema.generated';
import { getMonth, getTokyoDate, MINUTE_MS, toEpochMs } from '../calendar';
import { groupBy } from '../groupBy';
import { isDateCoveredByInstruction } from '../instruction';
import {
  createBillingContext,
  isCareLevelMissing,
  type BillingContext,
} from './context';
import { evaluateItem, type Reason } from './evaluator';
import {
  FAMILIES,
  isCharged,
  isMonthly,
  isPerDischarge,
  toItems,
  type BillingItem,
  type FeeTable,
} from './feeTable';
import { compareRecords, countUnits, type BilledItem } from './history';
import { suggestItems } from './suggestion';

export type Flag =
  | { type: 'invalidRecord'; reason: Reason }
  | { type: 'invalidItem'; code: BillingCode; reason: Reason }
  | { type: 'missingItem'; code: BillingCode }
  | { type: 'missingUnits'; code: BillingCode; unitCount: number }
  | { type: 'repeatedDischargeItem'; code: BillingCode; billed: BilledItem }
  | { type: 'outsideInstruction' }
  | { type: 'careLevelMissing' };

export interface ReviewedRecord {
  record: BilledRecord;
  patient: Patient;
  context: BillingContext;
  items: BillingItem[];
  flags: Flag[];
  /** The items that remove the record's item flags; undefined when it has none. */
  correction: BillingItem[] | undefined;
}

/** These reasons apply to every item of a record alike, so they are reported once. */
const RECORD_REASON_TYPES: Reason['type'][] = [
  'visitCancelled',
  'visitAlreadyBilled',
  'otherInsurance',
];

function listItemFlags(
  context: BillingContext,
  items: BillingItem[],
  suggestedItems: BillingItem[],
): Flag[] {
  const flags: Flag[] = [];
  for (const item of items) {
    const reason = evaluateItem(context, item, items);
    if (reason && RECORD_REASON_TYPES.includes(reason.type)) {
      return [{ type: 'invalidRecord', reason }];
    }
    if (reason) {
      flags.push({ type: 'invalidItem', code: item.code, reason });
    }
  }
  for (const { code, quantity } of suggestedItems.filter(isCharged)) {
    const billedCount = countUnits(items, code.family);
    if (billedCount === 0) {
      flags.push({ type: 'missingItem', code });
    } else if (code.family === FAMILIES.therapy && billedCount < quantity) {
      flags.push({
        type: 'missingUnits',
        code,
        unitCount: quantity - billedCount,
      });
    }
  }
  return flags;
}

/** Discharge dates are not recorded, so only a manager can tell whether a repeat follows another discharge. */
function listDischargeFlags(
  { history: { earlierItems } }: BillingContext,
  items: BillingItem[],
): Flag[] {
  return items
    .filter(item => isPerDischarge(item.code))
    .flatMap(({ code }) => {
      // The month's first week also holds days of the month before.
      const billed = [...earlierItems.month, ...earlierItems.week]
        .filter(item => item.code.family === code.family)
        .at(-1);
      return billed ? { type: 'repeatedDischargeItem', code, billed } : [];
    });
}

function listPatientFlags(
  context: BillingContext,
  patient: Patient,
  items: BillingItem[],
): Flag[] {
  const flags: Flag[] = [];
  if (
    items.some(isCharged) &&
    !isDateCoveredByInstruction(patient, context.date)
  ) {
    flags.push({ type: 'outsideInstruction' });
  }
  if (
    isCareLevelMissing(context) &&
    context.record.visitStatus !== 'cancelled'
  ) {
    flags.push({ type: 'careLevelMissing' });
  }
  return flags;
}

function isRecordInMonth(record: BilledRecord, month: string): boolean {
  return getMonth(getTokyoDate(record.startedAt)) === month;
}

function reviewPatientRecords(
  feeTable: FeeTable,
  month: string,
  patient: Patient,
  records: BilledRecord[],
): ReviewedRecord[] {
  const history = { items: records, previousStartedAt: null };
  // A missed monthly item is reported up to the first record with a basic fee that could hold it.
  // A record without one may be confirmed as it is, which leaves the item to the next record.
  const reportedFamilies = new Set<string>();
  function isFirstReport(flag: Flag, items: BillingItem[]): boolean {
    if (flag.type !== 'missingItem' || !isMonthly(flag.code)) {
      return true;
    }
    const isReported = reportedFamilies.has(flag.code.family);
    if (items.some(item => item.code.group === 'basic')) {
      reportedFamilies.add(flag.code.family);
    }
    return !isReported;
  }

  return records
    .filter(record => isRecordInMonth(record, month))
    .map(record => {
      const context = createBillingContext({
        feeTable,
        patient,
        record,
        history,
      });
      const items = toItems(feeTable, record.billingEntries);
      const suggestedItems = suggestItems(context, items);
      const itemFlags = listItemFlags(context, items, suggestedItems).filter(
        flag => isFirstReport(flag, items),
      );
      return {
        record,
        patient,
        context,
        items,
        flags: [
          ...itemFlags,
          ...listDischargeFlags(context, items),
          ...listPatientFlags(context, patient, items),
        ],
        correction: itemFlags.length > 0 ? suggestedItems : undefined,
      };
    });
}

interface ReviewInput {
  feeTable: FeeTable;
  month: string;
  /** From the Sunday on or before the 1st. Records before the 1st count as history only. */
  records: readonly BilledRecord[];
  /** Must include the patient of every record. */
  patients: readonly Patient[];
}

/** Returns the month's records, oldest first. */
export function reviewMonth({
  feeTable,
  month,
  records,
  patients,
}: ReviewInput): ReviewedRecord[] {
  const patientsById = new Map(patients.map(patient => [patient.id, patient]));
  const recordsByPatientId = groupBy(
    [...records].sort(compareRecords),
    record => record.patientId,
  );
  return [...recordsByPatientId]
    .flatMap(([patientId, patientRecords]) => {
      const patient = patientsById.get(patientId);
      if (!patient) {
        throw new Error(`review month=${month}: no patient id=${patientId}`);
      }
      return reviewPatientRecords(feeTable, month, patient, patientRecords);
    })
    .sort((first, second) => compareRecords(first.record, second.record));
}

/** Returns the visits that are over and have neither a submitted record nor a cancellation. */
export function listUnrecordedVisits(
  visits: readonly Visit[],
  nowMs: number,
): Visit[] {
  return visits.filter(
    ({ status, start, durationMin }) =>
      (status === 'planned' || status === 'inProgress') &&
      toEpochMs(start) + durationMin * MINUTE_MS <= nowMs,
  );
}
