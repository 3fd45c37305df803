import type { DatePeriod } from '../api/schema.generated';
import { addMonths, countDaysBetween, getMonth, getMonthEnd } from './calendar';

export const MAX_EXPORT_DAY_COUNT = 366;

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'threeMonths',
] as const;

export function getPresetPeriod(
  preset: (typeof PERIOD_PRESETS)[number],
  today: string,
): DatePeriod {
  const month = getMonth(today);
  const lastMonth = addMonths(month, -1);
  switch (preset) {
    case 'thisMonth':
      return { start: `${month}-01`, end: today };
    case 'lastMonth':
      return { start: `${lastMonth}-01`, end: getMonthEnd(lastMonth) };
    case 'threeMonths':
      return { start: `${addMonths(month, -2)}-01`, end: today };
  }
}

export function validateExportPeriod({
  start,
  end,
}: DatePeriod): 'endBeforeStart' | 'tooLong' | undefined {
  const dayCount = countDaysBetween(start, end) + 1;
  if (dayCount < 1) {
    return 'endBeforeStart';
  }
  return dayCount > MAX_EXPORT_DAY_COUNT ? 'tooLong' : undefined;
}
