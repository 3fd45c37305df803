import cases from '../../testdata/vitals-cases.json';
import { formatVitalValue, isUnusualVital, validateVitals } from './vitals';

test.each(cases)('validateVitals: $description', ({ vitals, expected }) => {
  expect(validateVitals(vitals)).toEqual(expected);
});

test('formatVitalValue keeps the decimal place of a whole temperature', () => {
  expect(formatVitalValue('tempC', 36)).toBe('36.0');
});

test.each([
  ['tempC', 37.4, false],
  ['tempC', 37.5, true],
  ['spo2', 93, false],
  ['spo2', 92, true],
  ['weightKg', 30, false],
] as const)('isUnusualVital(%s, %d) is %s', (name, value, expected) => {
  expect(isUnusualVital(name, value)).toBe(expected);
});
