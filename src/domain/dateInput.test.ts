import * as fc from 'fast-check';
import { addDays } from './calendar';
import { parseDateInput, toDateInput } from './dateInput';
import { toEraDate } from './era';

test.each([
  '昭和17年4月2日',
  '昭和 17 年 4 月 2 日',
  '昭和十七年四月二日',
  '昭和17年4月2日生まれ',
  '㍼17.4.2',
  '昭17・4・2',
  'S17.4.2',
  'S.17.04.02',
  'ｓ１７。４。２',
  'S170402',
  'Showa 17/4/2',
  '19420402',
  '１９４２／４／２',
  '１９４２ー４ー２',
  ' 1942-04-02　',
  '1942 4 2',
  '西暦1942年4月2日（木）',
  '一九四二年四月二日',
])('parseDateInput reads "%s" as 1942-04-02', text => {
  expect(parseDateInput(text)).toEqual({ date: '1942-04-02' });
});

test.each([
  ['令和元年5月1日', '2019-05-01'],
  ['平成31年4月30日', '2019-04-30'],
  ['昭和二十四年十月三十日', '1949-10-30'],
  ['2024/2/29', '2024-02-29'],
])('parseDateInput reads "%s" as %s', (text, expected) => {
  expect(parseDateInput(text).date).toBe(expected);
});

test.each([
  [
    '昭和65年1月1日',
    { cause: 'afterEra', era: 'showa', boundary: '1989-01-07' },
  ],
  ['R1.4.30', { cause: 'beforeEra', era: 'reiwa', boundary: '2019-05-01' }],
  ['1942年2月30日', { cause: 'invalidDay', month: 2, day: 30 }],
  ['2023/2/29', { cause: 'invalidDay', month: 2, day: 29 }],
  ['1942/13/1', { cause: 'invalidMonth', month: 13 }],
  ['17/4/2', { cause: 'missingEra' }],
  ['170402', { cause: 'missingEra' }],
  ['194/4/2', { cause: 'yearOutOfRange' }],
  ['昭和1942年4月2日', { cause: 'yearOutOfRange' }],
  ['1942412', { cause: 'format' }],
  ['X17.4.2', { cause: 'format' }],
  ['4月2日', { cause: 'format' }],
  ['', { cause: 'format' }],
])('parseDateInput rejects "%s" with %j', (text, expected) => {
  expect(parseDateInput(text)).toEqual({ error: expected });
});

describe('parseDateInput over generated input', () => {
  const parameters = { seed: 1, numRuns: 500 };
  const dates = fc.nat(70_000).map(offset => addDays('1900-01-01', offset));

  test('reads back the text of toDateInput', () => {
    const property = fc.property(dates, expected => {
      expect(parseDateInput(toDateInput(expected)).date).toBe(expected);
    });

    fc.assert(property, parameters);
  });

  test('reads back an era date', () => {
    const property = fc.property(dates, expected => {
      const { era, year, month, day } = toEraDate(expected)!;
      const actual = parseDateInput(`${era}${year}.${month}.${day}`);
      expect(actual.date).toBe(expected);
    });

    fc.assert(property, parameters);
  });

  test('never throws', () => {
    const characters = fc.constantFrom(...'0123459S昭和元十年月日/.- ');
    const property = fc.property(fc.string({ unit: characters }), text => {
      expect(() => parseDateInput(text)).not.toThrow();
    });

    fc.assert(property, parameters);
  });
});

test('parseDateInput ignores invisible characters', () => {
  const actual = parseDateInput('\u202A昭和17年\u200B4月2日\u202C\uFFFC');

  expect(actual).toEqual({ date: '1942-04-02' });
});
