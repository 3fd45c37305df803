import {
  getLatestVitals,
  listPickerValues,
  parseVitalText,
  shiftPickerValues,
  stepVital,
} from './vitalInput';

const getBounds = (values: number[]) => [values[0], values.at(-1)];

test('36.5 stepped up 55 times is exactly 42.0', () => {
  let actual = 36.5;
  for (let index = 0; index < 55; index++) {
    actual = stepVital('tempC', actual, 1);
  }

  expect(actual).toBe(42);
});

test('stepVital stops at the maximum', () => {
  expect(stepVital('spo2', 100, 1)).toBe(100);
});

test('stepVital brings a value out of range to the nearest valid one', () => {
  expect(stepVital('spo2', 120, -1)).toBe(100);
});

test.each([
  ['bpSys', 128, [115, 139]],
  ['tempC', 36.5, [35.5, 37.9]],
  ['spo2', 97, [76, 100]],
  ['tempC', 34.1, [34, 36.4]],
  ['spo2', 120, [76, 100]],
] as const)('listPickerValues(%s, %d) spans %j', (name, center, expected) => {
  const actual = listPickerValues(name, center);

  expect(actual).toHaveLength(25);
  expect(getBounds(actual)).toEqual(expected);
});

test('shiftPickerValues continues above the last value', () => {
  const actual = shiftPickerValues('bpSys', listPickerValues('bpSys', 128), 1);

  expect(getBounds(actual)).toEqual([140, 164]);
});

test('shiftPickerValues stops at the minimum', () => {
  const actual = shiftPickerValues('tempC', listPickerValues('tempC', 36), -1);

  expect(getBounds(actual)).toEqual([34, 36.4]);
});

test.each([
  ['tempC', '３６．５', 36.5],
  ['tempC', ' 36,5 ', 36.5],
  ['tempC', '３６。５', 36.5],
  ['tempC', '37.', 37],
  ['spo2', '120', 120],
  ['pulse', '0', 0],
  ['pulse', '　', null],
  ['pulse', '72.5', undefined],
  ['tempC', '36.55', undefined],
  ['tempC', '36.5.1', undefined],
  ['pulse', '1e2', undefined],
  ['pulse', '-60', undefined],
] as const)('parseVitalText(%s, "%s") is %s', (name, text, expected) => {
  expect(parseVitalText(name, text)).toBe(expected);
});

test('getLatestVitals takes each vital from the newest record that measured it', () => {
  const actual = getLatestVitals([
    { vitals: { tempC: 36.5, weightKg: null } },
    { vitals: { tempC: 37.8, weightKg: 46.2 } },
  ]);

  expect(actual).toEqual({ tempC: 36.5, weightKg: 46.2 });
});
