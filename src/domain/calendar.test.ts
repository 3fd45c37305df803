import {
  addMonths,
  createInstant,
  getAge,
  getMonthEnd,
  getTokyoDate,
  getTokyoMinuteOfDay,
  getWeekStart,
} from './calendar';

test('getTokyoDate puts 08:30 JST on its own date, not on the UTC date', () => {
  expect(getTokyoDate('2027-01-31T23:30:00Z')).toBe('2027-02-01');
});

test('getTokyoMinuteOfDay ignores the offset that the instant is written in', () => {
  expect(getTokyoMinuteOfDay('2027-01-31T15:30:00-08:00')).toBe(8 * 60 + 30);
});

test('createInstant counts minutes from midnight in Tokyo', () => {
  expect(createInstant('2027-02-01', 510)).toBe('2027-01-31T23:30:00.000Z');
});

test('getWeekStart returns the Sunday across a year end', () => {
  expect(getWeekStart('2027-01-01')).toBe('2026-12-27');
});

test('addMonths crosses a year end', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('getMonthEnd returns 29 February in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test.each([
  ['2027-04-01', 84],
  ['2027-04-02', 85],
])('getAge of a birth on 1942-04-02 on %s is %i', (date, expected) => {
  expect(getAge('1942-04-02', date)).toBe(expected);
});
