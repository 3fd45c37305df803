/** Summarizes a patient's other records from the position of one record. */
import type { BilledRecord, BillingHistory } from '../../api/schema.generated';
import {
  createInstant,
  DAY_MS,
  getWeekdayIndex,
  splitDate,
  toEpochMs,
} from '../calendar';
import {
  FAMILIES,
  isCharged,
  toItems,
  type BillingItem,
  type FeeTable,
} from './feeTable';

export type Period = 'day' | 'week' | 'month';

export interface BilledItem extends BillingItem {
  startedAt: string;
}

export interface HistorySummary {
  /** What earlier visits billed in this visit's day, week and month, oldest first. */
  earlierItems: Record<Period, BilledItem[]>;
  laterItems: Record<'day' | 'month', BilledItem[]>;
  /** Whether another author's record of this same visit has a charge. */
  isVisitBilled: boolean;
  /** 1 for the day's first visit with a charge. */
  visitNumberInDay: number;
  /** Counts from the day's first visit with a charge to its last. */
  visitCountInDay: number;
  /** 1 for the first date, from Sunday, with a medical basic fee. */
  dayNumberInWeek: number;
  dayNumberInMonth: number;
  otherTherapyUnitCountInDay: number;
  hasEarlierEmergencyInMonth: boolean;
  previousStartedAt: string | null;
}

/** `id` is undefined until the record is submitted. */
export type RecordPosition = Pick<BilledRecord, 'visitId' | 'startedAt'> & {
  id?: string;
};

/** Orders by start, then by id; a record without an id is last among equal starts. */
export function compareRecords(
  first: RecordPosition,
  second: RecordPosition,
): number {
  const differenceMs = toEpochMs(first.startedAt) - toEpochMs(second.startedAt);
  if (differenceMs !== 0) {
    return differenceMs;
  }
  return !second.id || (first.id && first.id < second.id) ? -1 : 1;
}

export function countUnits(
  items: readonly BillingItem[],
  family: string,
): number {
  return items
    .filter(item => item.code.family === family)
    .reduce((total, item) => total + item.quantity, 0);
}

interface OtherVisit {
  record: BilledRecord;
  startMs: number;
  isEarlier: boolean;
  /** Days after the summarized record's date; negative for an earlier date. */
  dayOffset: number;
  items: BilledItem[];
}

function countVisits(visits: OtherVisit[]): number {
  return new Set(visits.map(visit => visit.record.visitId)).size;
}

/**
 * Counts `visits` from the first one with a charge. A visit without a charge between two charged ones
 * counts, since the third visit's addition replaces the second's.
 */
function countVisitsFromFirstCharge(visits: OtherVisit[]): number {
  const index = visits.findIndex(visit => visit.items.some(isCharged));
  return index < 0 ? 0 : countVisits(visits.slice(index));
}

function countEarlierBilledDates(visits: OtherVisit[]): number {
  const billedVisits = visits.filter(
    ({ dayOffset, items }) =>
      dayOffset < 0 && countUnits(items, FAMILIES.dailyFee) > 0,
  );
  return new Set(billedVisits.map(visit => visit.dayOffset)).size;
}

function listItems(visits: OtherVisit[]): BilledItem[] {
  return visits.flatMap(visit => visit.items);
}

/** Returns the records other than the one at `position`, oldest first. Cancelled visits count for nothing. */
function listOtherVisits(
  feeTable: FeeTable,
  records: BilledRecord[],
  position: RecordPosition,
  date: string,
): OtherVisit[] {
  const dayStartMs = toEpochMs(createInstant(date, 0));
  const positionMs = toEpochMs(position.startedAt);
  return records
    .filter(
      record => record.id !== position.id && record.visitStatus !== 'cancelled',
    )
    .map(record => {
      const { startedAt, billingEntries } = record;
      // Parsed once: a review summarizes each record for every other record of its patient.
      const startMs = toEpochMs(startedAt);
      return {
        record,
        startMs,
        isEarlier:
          startMs === positionMs
            ? compareRecords(record, position) < 0
            : startMs < positionMs,
        dayOffset: Math.floor((startMs - dayStartMs) / DAY_MS),
        items: toItems(feeTable, billingEntries).map(({ code, quantity }) => ({
          code,
          quantity,
          startedAt,
        })),
      };
    })
    .sort((first, second) => first.startMs - second.startMs);
}

/** `history` is that of the month of `date`. */
export function summarizeHistory(
  feeTable: FeeTable,
  history: BillingHistory,
  position: RecordPosition,
  date: string,
): HistorySummary {
  const monthStartOffset = 1 - splitDate(date).day;
  const weekStartOffset = -getWeekdayIndex(date);
  const others = listOtherVisits(feeTable, history.items, position, date);
  const isSameVisit = (visit: OtherVisit): boolean =>
    visit.record.visitId === position.visitId;
  const visits = others.filter(visit => !isSameVisit(visit));
  const earlier = visits.filter(visit => visit.isEarlier);
  const later = visits.filter(visit => !visit.isEarlier);
  const earlierInDay = earlier.filter(visit => visit.dayOffset === 0);
  const earlierInWeek = earlier.filter(
    visit => visit.dayOffset >= weekStartOffset,
  );
  const earlierInMonth = earlier.filter(
    visit => visit.dayOffset >= monthStartOffset,
  );
  const laterInDay = later.filter(visit => visit.dayOffset === 0);
  const othersInDay = [...earlierInDay, ...laterInDay];
  const visitNumberInDay = countVisitsFromFirstCharge(earlierInDay) + 1;

  return {
    earlierItems: {
      day: listItems(earlierInDay),
      week: listItems(earlierInWeek),
      month: listItems(earlierInMonth),
    },
    laterItems: { day: listItems(laterInDay), month: listItems(later) },
    isVisitBilled: listItems(others.filter(isSameVisit)).some(isCharged),
    visitNumberInDay,
    visitCountInDay:
      visitNumberInDay + countVisitsFromFirstCharge([...laterInDay].reverse()),
    dayNumberInWeek: countEarlierBilledDates(earlierInWeek) + 1,
    dayNumberInMonth: countEarlierBilledDates(earlierInMonth) + 1,
    otherTherapyUnitCountInDay: countUnits(
      listItems(othersInDay),
      FAMILIES.therapy,
    ),
    hasEarlierEmergencyInMonth: earlierInMonth.some(
      visit => visit.record.visitType === 'emergency',
    ),
    previousStartedAt:
      earlier.at(-1)?.record.startedAt ?? history.previousStartedAt,
  };
}
