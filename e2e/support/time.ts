import type { Page } from '@playwright/test';
import {
  addDays,
  addMonths,
  createInstant,
  getMonth,
  getTokyoDate,
} from '../../src/domain/calendar';

export const getToday = () => getTokyoDate(Date.now());

/** Every date of last month is in the past, whatever today is. */
export const getLastMonth = () => addMonths(getMonth(getToday()), -1);

/** Returns the instant at `hour` o'clock on a day of last month. */
export function createLastMonthInstant(day: number, hour = 10) {
  return createInstant(addDays(`${getLastMonth()}-01`, day - 1), hour * 60);
}

/** Returns the instant of `hour:minute`, `dayOffset` days from today. */
export function getInstant(hour: number, minute: number, dayOffset = 0) {
  return createInstant(addDays(getToday(), dayOffset), hour * 60 + minute);
}

/** Device options for a phone whose clock starts at `instant`. */
export function startClockAt(instant: string) {
  return { prepare: (page: Page) => page.clock.install({ time: instant }) };
}
