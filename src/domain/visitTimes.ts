import type { Visit } from '../api/schema.generated';
import {
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  createInstant,
  getTokyoDate,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toEpochMs,
  toIsoString,
  type Instant,
} from './calendar';

const MAX_EARLY_ARRIVAL_MINUTES = 60;
const MAX_OVERRUN_MINUTES = 120;
const MAX_MIDNIGHT_SHIFT_MINUTES = 4 * 60;
const MAX_VISIT_MINUTES = 12 * 60;

type PlannedVisit = Pick<Visit, 'start' | 'durationMin'>;

export interface ActualTimes {
  startedAt: string;
  /** Null while the visit is under way; `resolveEnd` gives its value at submission. */
  endedAt: string | null;
}

export function floorToMinute(instant: Instant): string {
  return toIsoString(Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS);
}

function isArrivalTime(visit: PlannedVisit, instant: Instant): boolean {
  const delayMinutes = countMinutesBetween(visit.start, instant);
  return (
    delayMinutes >= -MAX_EARLY_ARRIVAL_MINUTES &&
    delayMinutes <= visit.durationMin / 2
  );
}

/**
 * A record opened from an hour before the visit to its planned midpoint starts now. One opened
 * at any other time is a write-up, and takes the planned times.
 */
export function getDefaultTimes(
  visit: PlannedVisit,
  now: Instant,
): ActualTimes {
  return isArrivalTime(visit, now)
    ? { startedAt: floorToMinute(now), endedAt: null }
    : {
        startedAt: toIsoString(visit.start),
        endedAt: addMinutes(visit.start, visit.durationMin),
      };
}

/** Whether `getDefaultTimes` can have given these times for `visit`. */
export function matchesDefaultTimes(
  { startedAt, endedAt }: ActualTimes,
  visit: PlannedVisit,
): boolean {
  return endedAt === null
    ? isArrivalTime(visit, startedAt)
    : toEpochMs(startedAt) === toEpochMs(visit.start) &&
        countMinutesBetween(startedAt, endedAt) === visit.durationMin;
}

export function isRescheduled(
  previousVisit: PlannedVisit,
  visit: PlannedVisit,
): boolean {
  return (
    toEpochMs(previousVisit.start) !== toEpochMs(visit.start) ||
    previousVisit.durationMin !== visit.durationMin
  );
}

/** Returns the default times of a rescheduled `visit`. An arrival in `times` that still fits it is kept. */
export function getRescheduledTimes(
  { startedAt, endedAt }: ActualTimes,
  visit: PlannedVisit,
  now: Instant,
): ActualTimes {
  return endedAt === null && isArrivalTime(visit, startedAt)
    ? { startedAt, endedAt }
    : getDefaultTimes(visit, now);
}

/** Shifts both times by whole days, so that the start is on `date`. */
export function shiftTimesToDate(
  { startedAt, endedAt }: ActualTimes,
  date: string,
): ActualTimes {
  const minuteCount =
    countDaysBetween(getTokyoDate(startedAt), date) * MINUTES_PER_DAY;
  return {
    startedAt: addMinutes(startedAt, minuteCount),
    endedAt: endedAt && addMinutes(endedAt, minuteCount),
  };
}

/** Returns the current minute as an end, at least a minute after `startedAt`. */
export function getCurrentEnd(startedAt: string, now: Instant): string {
  const earliestEnd = toEpochMs(startedAt) + MINUTE_MS;
  return floorToMinute(Math.max(toEpochMs(now), earliestEnd));
}

/** An open visit ends now; one whose draft is submitted hours later lasted its planned duration. */
export function resolveEnd(
  { startedAt, endedAt }: ActualTimes,
  durationMin: number,
  now: Instant,
): string {
  if (endedAt !== null) {
    return endedAt;
  }
  const elapsedMinutes = countMinutesBetween(startedAt, now);
  return elapsedMinutes >= 0 &&
    elapsedMinutes <= durationMin + MAX_OVERRUN_MINUTES
    ? getCurrentEnd(startedAt, now)
    : addMinutes(startedAt, durationMin);
}

/** Whether the visit could be starting now, early or late. */
export function canStartNow(visit: PlannedVisit, now: Instant): boolean {
  return (
    getTokyoDate(visit.start) === getTokyoDate(now) ||
    Math.abs(countMinutesBetween(visit.start, now)) <=
      MAX_MIDNIGHT_SHIFT_MINUTES
  );
}

export function canEndNow(startedAt: string, now: Instant): boolean {
  const elapsedMinutes = countMinutesBetween(startedAt, now);
  return elapsedMinutes >= 0 && elapsedMinutes <= MAX_VISIT_MINUTES;
}

/** Sets the time of day of `startedAt`. The date changes only for a small shift across midnight. */
export function getStartAt(startedAt: string, minuteOfDay: number): string {
  const sameDay = createInstant(getTokyoDate(startedAt), minuteOfDay);
  const adjacentDay = [-MINUTES_PER_DAY, MINUTES_PER_DAY]
    .map(offset => addMinutes(sameDay, offset))
    .find(
      instant =>
        Math.abs(countMinutesBetween(startedAt, instant)) <=
        MAX_MIDNIGHT_SHIFT_MINUTES,
    );
  return adjacentDay ?? sameDay;
}

/** Returns the end at `minuteOfDay`: on the next day when that gives a plausible visit. */
export function getEndAt(startedAt: string, minuteOfDay: number): string {
  const sameDay = createInstant(getTokyoDate(startedAt), minuteOfDay);
  const nextDay = addMinutes(sameDay, MINUTES_PER_DAY);
  return countMinutesBetween(startedAt, nextDay) <= MAX_VISIT_MINUTES
    ? nextDay
    : sameDay;
}
