import { toEraDate } from './era';

test.each([
  ['2019-04-30', { era: 'heisei', year: 31, month: 4, day: 30 }],
  ['2019-05-01', { era: 'reiwa', year: 1, month: 5, day: 1 }],
  ['1989-01-07', { era: 'showa', year: 64, month: 1, day: 7 }],
  ['1949-07-15', { era: 'showa', year: 24, month: 7, day: 15 }],
  ['1926-12-24', { era: 'taisho', year: 15, month: 12, day: 24 }],
  ['1800-01-01', undefined],
])('toEraDate converts %s to %j', (date, expected) => {
  expect(toEraDate(date)).toEqual(expected);
});
