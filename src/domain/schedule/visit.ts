import type {
  Visit,
  VisitBatchItem,
  VisitUpdate,
} from '../../api/schema.generated';
import {
  addMinutes,
  createInstant,
  DAYS_PER_WEEK,
  getTokyoDate,
  getTokyoMinuteOfDay,
  MINUTES_PER_DAY,
} from '../calendar';

/** The time that a visit takes from a staff member. */
export type VisitSlot = Pick<Visit, 'staffId' | 'start' | 'durationMin'>;

export const WORKDAY_START_MINUTE = 9 * 60;
/** The interval at which a new visit's start is proposed. */
export const SLOT_INTERVAL_MIN = 30;

export function getVisitEnd(
  visit: Pick<Visit, 'start' | 'durationMin'>,
): string {
  return addMinutes(visit.start, visit.durationMin);
}

/** Returns whether the visit is neither recorded nor cancelled, and so can be rescheduled. */
export function isVisitOpen({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'planned' || status === 'inProgress';
}

export function countActiveVisits(visits: Visit[]): number {
  return visits.filter(visit => visit.status !== 'cancelled').length;
}

export function listVisitsOnDate(visits: Visit[], date: string): Visit[] {
  return visits.filter(visit => getTokyoDate(visit.start) === date);
}

/** Returns the starts of a series of `visitCount` weekly visits, `firstStart` included. */
export function listWeeklyStarts(
  firstStart: string,
  visitCount: number,
): string[] {
  return Array.from({ length: visitCount }, (_, index) =>
    addMinutes(firstStart, index * DAYS_PER_WEEK * MINUTES_PER_DAY),
  );
}

/** Returns a start on `date`: the next slot if `date` is today, otherwise the start of the working day. */
export function getDefaultStart(date: string, nowMs: number): string {
  if (date !== getTokyoDate(nowMs)) {
    return createInstant(date, WORKDAY_START_MINUTE);
  }
  const slotIndex = Math.ceil(getTokyoMinuteOfDay(nowMs) / SLOT_INTERVAL_MIN);
  return createInstant(
    date,
    Math.min(
      slotIndex * SLOT_INTERVAL_MIN,
      MINUTES_PER_DAY - SLOT_INTERVAL_MIN,
    ),
  );
}

/** Returns the fields that a user can change. */
export function getEditableFields(
  visit: Visit,
): Required<Omit<VisitUpdate, 'version' | 'patientId'>> {
  const { staffId, start, durationMin, visitType, status } = visit;
  return { staffId, start, durationMin, visitType, status };
}

export function toBatchItem(visit: Visit): VisitBatchItem {
  return { id: visit.id, version: visit.version, ...getEditableFields(visit) };
}
