/** Formats values in the current language. A caller re-renders on a language change through `useTranslation`. */
import type { BillingUnit } from '../api/schema.generated';
import {
  getTokyoDate,
  getTokyoMinuteOfDay,
  getWeekdayIndex,
  splitDate,
  type Instant,
} from '../domain/calendar';
import { i18n } from '.';

type DateFormat = 'longDate' | 'shortDate' | 'fullDate' | 'month';

function applyDateFormat(date: string, format: DateFormat): string {
  const parts = splitDate(date);
  return i18n.t(`common.calendar.${format}`, {
    ...parts,
    monthName: i18n.t('common.calendar.months').split(',')[parts.month - 1],
    weekday: formatWeekday(date),
  });
}

/** 水 */
export function formatWeekday(date: string): string {
  const weekdays = i18n.t('common.calendar.weekdays').split(',');
  return weekdays[getWeekdayIndex(date)] ?? '';
}

/** 1月13日（水） */
export function formatLongDate(date: string): string {
  return applyDateFormat(date, 'longDate');
}

/** 1/13（水） */
export function formatShortDate(date: string): string {
  return applyDateFormat(date, 'shortDate');
}

/** 2027/1/13 */
export function formatFullDate(date: string): string {
  return applyDateFormat(date, 'fullDate');
}

/** 1/13 */
export function formatMonthDay(date: string): string {
  const { month, day } = splitDate(date);
  return `${month}/${day}`;
}

/** 2027年1月 */
export function formatMonth(month: string): string {
  return applyDateFormat(`${month}-01`, 'month');
}

/** 9:05 */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${Math.floor(minuteOfDay / 60)}:${minute}`;
}

/** 9:05 */
export function formatTime(instant: Instant): string {
  return formatMinuteOfDay(getTokyoMinuteOfDay(instant));
}

/** 1/13（水）9:05 */
export function formatDateTime(instant: Instant): string {
  return i18n.t('common.calendar.dateTime', {
    date: formatShortDate(getTokyoDate(instant)),
    time: formatTime(instant),
  });
}

/** 9:05〜10:00 */
export function formatRange(start: string, end: string): string {
  return i18n.t('common.calendar.range', { start, end });
}

/** 58分 */
export function formatMinutes(minuteCount: number): string {
  return i18n.t('common.calendar.minutes', { value: minuteCount });
}

/** 19,390 */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 8,550円 */
export function formatAmount(amount: number, unit: BillingUnit): string {
  return i18n.t(`common.amount.${unit}`, { value: formatInteger(amount) });
}

/** Joins the non-empty `parts`: 84歳・要介護3 */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(i18n.t('common.separator'));
}
