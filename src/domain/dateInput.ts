/** Parses a date typed in the Gregorian or the Japanese calendar. */
import { addDays, getMonthEnd, splitDate } from './calendar';
import { ERAS, type Era } from './era';
import { normalizeTypedNumbers } from './typedNumbers';

export const YEAR_RANGE = { minimum: 1868, maximum: 2199 };
const MONTHS_PER_YEAR = 12;
const KANJI_DIGITS = '〇一二三四五六七八九';
/** Prefixes and suffixes that carry no value: 西暦, a weekday in parentheses, 生まれ. */
const ANNOTATION_PATTERN = /^西暦|\(\D+\)$|生(まれ)?$/g;
const SEPARATED_PATTERN =
  /^(\D*)(\d{1,4})[年/.,、。・\s-]+(\d{1,2})[月/.,、。・\s-]+(\d{1,2})[日.\s]*$/;
/** 19420402 or S170402. */
const COMPACT_PATTERN = /^(\D*)(\d{2}|\d{4})(\d{2})(\d{2})$/;

export type DateInputError =
  | { cause: 'format' | 'missingEra' | 'yearOutOfRange' }
  | { cause: 'invalidMonth'; month: number }
  | { cause: 'invalidDay'; month: number; day: number }
  /** `boundary` is the era's first or last date. */
  | { cause: 'beforeEra' | 'afterEra'; era: Era['name']; boundary: string };

export type DateInputResult =
  | { date: string; error?: undefined }
  | { date?: undefined; error: DateInputError };

/** Converts 元年 and kanji numerals, both 一九四二 and 二十四, to digits. */
function convertNumerals(text: string): string {
  return text
    .replace('元', '1')
    .replace(/[〇一二三四五六七八九]/g, digit =>
      String(KANJI_DIGITS.indexOf(digit)),
    )
    .replace(/(\d?)十(\d?)/g, (_, tens, ones) => `${tens || 1}${ones || 0}`);
}

function findEra(spelling: string): Era | undefined {
  return ERAS.find(({ name, spellings }) =>
    [name, ...spellings].some(candidate => candidate === spelling),
  );
}

function createDate(year: number, month: number, day: number): DateInputResult {
  if (year < YEAR_RANGE.minimum || year > YEAR_RANGE.maximum) {
    return { error: { cause: 'yearOutOfRange' } };
  }
  if (month < 1 || month > MONTHS_PER_YEAR) {
    return { error: { cause: 'invalidMonth', month } };
  }
  const yearMonth = `${year}-${String(month).padStart(2, '0')}`;
  if (day < 1 || day > splitDate(getMonthEnd(yearMonth)).day) {
    return { error: { cause: 'invalidDay', month, day } };
  }
  return { date: `${yearMonth}-${String(day).padStart(2, '0')}` };
}

function findEraError(era: Era, date: string): DateInputError | undefined {
  if (date < era.start) {
    return { cause: 'beforeEra', era: era.name, boundary: era.start };
  }
  const nextEra = ERAS[ERAS.indexOf(era) - 1];
  return nextEra && date >= nextEra.start
    ? { cause: 'afterEra', era: era.name, boundary: addDays(nextEra.start, -1) }
    : undefined;
}

export function parseDateInput(text: string): DateInputResult {
  const normalizedText = convertNumerals(
    normalizeTypedNumbers(text).toLowerCase().replace(ANNOTATION_PATTERN, ''),
  );
  const match =
    SEPARATED_PATTERN.exec(normalizedText) ??
    COMPACT_PATTERN.exec(normalizedText);
  const spelling = match?.[1]?.replace(/[\s.]/g, '') ?? '';
  const era = findEra(spelling);
  if (!match || (spelling !== '' && !era)) {
    return { error: { cause: 'format' } };
  }

  const [year = 0, month = 0, day = 0] = match.slice(2).map(Number);
  if (!era) {
    return year < 100
      ? { error: { cause: 'missingEra' } }
      : createDate(year, month, day);
  }
  const result = createDate(splitDate(era.start).year + year - 1, month, day);
  const eraError = result.error ? undefined : findEraError(era, result.date);
  return eraError ? { error: eraError } : result;
}

/** Returns the text that a date field starts with: 1942/4/2. */
export function toDateInput(date: string): string {
  const { year, month, day } = splitDate(date);
  return `${year}/${month}/${day}`;
}
