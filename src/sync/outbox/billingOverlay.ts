import type {
  BilledRecord,
  BillingHistory,
  Visit,
  VisitRecord,
} from '../../api/schema.generated';
import {
  getMonthEnd,
  getTokyoDate,
  getWeekStart,
  toEpochMs,
} from '../../domain/calendar';
import { isRecordItem, type OutboxItem } from './item';
import { getVisitStatus, upsertById } from './overlay';

/** Adds `record` to a patient's billing history, unless it is a draft. */
export function addBilledRecord(
  history: BilledRecord[],
  record: VisitRecord,
  visit: Visit,
): BilledRecord[] {
  if (record.status === 'draft' || !record.billingFacts) {
    return history;
  }
  return upsertById(history, {
    id: record.id,
    visitId: record.visitId,
    patientId: record.patientId,
    authorId: record.authorId,
    status: record.status,
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    visitType: record.visitType,
    visitStatus: getVisitStatus(visit, record),
    plannedMinutes: visit.durationMin,
    billingFacts: record.billingFacts,
    billingEntries: record.billingEntries,
    version: record.version,
  }).sort(
    (first, second) => toEpochMs(first.startedAt) - toEpochMs(second.startedAt),
  );
}

/** Adds the patient's queued submissions, so that a second offline visit does not bill a monthly item again. */
export function overlayBillingHistory(
  history: BillingHistory,
  { patientId, month }: { patientId: string; month: string },
  items: OutboxItem[],
): BillingHistory {
  const firstDate = getWeekStart(`${month}-01`);
  let { items: billedRecords, previousStartedAt } = history;
  for (const { record, visit } of items.filter(isRecordItem)) {
    const date = getTokyoDate(record.startedAt);
    if (
      record.patientId !== patientId ||
      record.status === 'draft' ||
      date > getMonthEnd(month)
    ) {
      continue;
    }
    if (date >= firstDate) {
      billedRecords = addBilledRecord(billedRecords, record, visit);
    } else if (
      toEpochMs(record.startedAt) > toEpochMs(previousStartedAt ?? 0)
    ) {
      previousStartedAt = record.startedAt;
    }
  }
  return { items: billedRecords, previousStartedAt };
}
