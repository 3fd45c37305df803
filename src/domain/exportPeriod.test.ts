import { getPresetPeriod, validateExportPeriod } from './exportPeriod';

test.each([
  ['thisMonth', { start: '2027-01-01', end: '2027-01-13' }],
  ['lastMonth', { start: '2026-12-01', end: '2026-12-31' }],
  ['threeMonths', { start: '2026-11-01', end: '2027-01-13' }],
] as const)('on 2027-01-13, %s is %j', (preset, expected) => {
  expect(getPresetPeriod(preset, '2027-01-13')).toEqual(expected);
});

test.each([
  ['2025-12-31', 'endBeforeStart'],
  ['2026-01-01', undefined],
  ['2027-01-01', undefined],
  ['2027-01-02', 'tooLong'],
])('the error of the period from 2026-01-01 to %s is %s', (end, expected) => {
  expect(validateExportPeriod({ start: '2026-01-01', end })).toBe(expected);
});
