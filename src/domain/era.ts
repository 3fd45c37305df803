import { splitDate } from './calendar';

/** Newest first. `spellings` are the ways that an era is typed, in lower case. */
export const ERAS = [
  { name: 'reiwa', start: '2019-05-01', spellings: ['令和', '令', 'r'] },
  { name: 'heisei', start: '1989-01-08', spellings: ['平成', '平', 'h'] },
  { name: 'showa', start: '1926-12-25', spellings: ['昭和', '昭', 's'] },
  { name: 'taisho', start: '1912-07-30', spellings: ['大正', '大', 't'] },
  { name: 'meiji', start: '1868-10-23', spellings: ['明治', '明', 'm'] },
] as const;

export type Era = (typeof ERAS)[number];

export interface EraDate {
  era: Era['name'];
  /** 1 is 元年. */
  year: number;
  month: number;
  day: number;
}

/** Returns undefined for a date before Meiji. */
export function toEraDate(date: string): EraDate | undefined {
  const era = ERAS.find(({ start }) => start <= date);
  const { year, month, day } = splitDate(date);
  return (
    era && {
      era: era.name,
      year: year - splitDate(era.start).year + 1,
      month,
      day,
    }
  );
}
