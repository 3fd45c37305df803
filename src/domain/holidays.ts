import holidays from '@holiday-jp/holiday_jp/lib/holidays';

const holidaysByDate: Partial<
  Record<string, { name: string; name_en: string }>
> = holidays;

/** Returns the name of the Japanese public holiday on `date`, if there is one. */
export function getHolidayName(
  date: string,
): { ja: string; en: string } | undefined {
  const holiday = holidaysByDate[date];
  return holiday && { ja: holiday.name, en: holiday.name_en };
}
