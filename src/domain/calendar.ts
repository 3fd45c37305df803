/**
 * Calendar arithmetic in Asia/Tokyo, whatever the device's time zone.
 * A date is `YYYY-MM-DD`, a month `YYYY-MM`, and an instant RFC 3339 or epoch milliseconds.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
export const DAYS_PER_WEEK = 7;
const TOKYO_OFFSET_MS = 9 * 60 * MINUTE_MS;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoString(instant: Instant): string {
  return new Date(toEpochMs(instant)).toISOString();
}

export function getTokyoDate(instant: Instant): string {
  return toIsoString(toEpochMs(instant) + TOKYO_OFFSET_MS).slice(0, 10);
}

/** Returns the whole minutes since midnight in Tokyo, 0 to 1439. */
export function getTokyoMinuteOfDay(instant: Instant): number {
  const minuteCount = (toEpochMs(instant) + TOKYO_OFFSET_MS) / MINUTE_MS;
  return Math.floor(minuteCount) % MINUTES_PER_DAY;
}

/** Returns the instant `minuteOfDay` minutes after midnight of `date` in Tokyo. */
export function createInstant(date: string, minuteOfDay: number): string {
  return addMinutes(Date.parse(date) - TOKYO_OFFSET_MS, minuteOfDay);
}

export function addMinutes(instant: Instant, minuteCount: number): string {
  return toIsoString(toEpochMs(instant) + minuteCount * MINUTE_MS);
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((toEpochMs(end) - toEpochMs(start)) / MINUTE_MS);
}

export function addDays(date: string, dayCount: number): string {
  return toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

export function listWeekDates(date: string): string[] {
  const sunday = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(sunday, index),
  );
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthEnd(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

export function splitDate(date: string): {
  year: number;
  month: number;
  day: number;
} {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the age in whole years on `date`. */
export function getAge(birthDate: string, date: string): number {
  const yearCount = splitDate(date).year - splitDate(birthDate).year;
  return date.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
