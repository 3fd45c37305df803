import { createRecord, VOIDING } from './testSupport/records';
import {
  findNearestPoint,
  getTrendPeriod,
  getValueAxis,
  listReadings,
  selectLabeledPoints,
} from './trend';

const period = getTrendPeriod('2027-01-30', 30);

function createTemperatureRecord(startedAt: string, tempC: number | null) {
  return createRecord({ startedAt, vitals: { tempC } });
}

describe('listReadings', () => {
  test('ends at the last measured value', () => {
    const records = [
      createTemperatureRecord('2027-01-30T10:00:00+09:00', null),
      createTemperatureRecord('2027-01-27T10:00:00+09:00', 37.8),
      createTemperatureRecord('2027-01-26T10:00:00+09:00', 36.5),
    ];

    const actual = listReadings(records, 'temperature', period);

    expect(actual).toMatchObject([
      { value: 36.5, isUnusual: false },
      { value: 37.8, isUnusual: true },
    ]);
  });

  test('places a record by its start in Tokyo, not by its submission', () => {
    const record = createRecord({
      startedAt: '2027-01-11T06:00:00+09:00',
      submittedAt: '2027-01-12T09:00:00+09:00',
      vitals: { pulse: 72 },
    });

    const actual = listReadings([record], 'pulse', period);

    expect(actual).toMatchObject([{ dayOffset: 10.25 }]);
  });

  test.each([
    ['2026-12-31T23:59:00+09:00', 0],
    ['2027-01-01T00:00:00+09:00', 1],
    ['2027-01-30T23:59:00+09:00', 1],
    ['2027-01-31T00:00:00+09:00', 0],
  ])('for a start at %s has %d readings', (startedAt, expected) => {
    const records = [createTemperatureRecord(startedAt, 36.5)];

    expect(listReadings(records, 'temperature', period)).toHaveLength(expected);
  });

  test('omits drafts and voided records', () => {
    const vitals = { tempC: 36.5 };
    const records = [
      createRecord({ vitals, status: 'draft' }),
      createRecord({ vitals, voiding: VOIDING }),
    ];

    expect(listReadings(records, 'temperature', period)).toEqual([]);
  });

  test('has both blood pressures', () => {
    const record = createRecord({ vitals: { bpSys: 128, bpDia: 74 } });

    const actual = listReadings([record], 'bloodPressure', period);

    expect(actual.map(({ value }) => value)).toEqual([128, 74]);
  });
});

test.each([
  ['temperature', [36.5, 37.8], { minimum: 36, step: 1, sectionCount: 2 }],
  ['temperature', [34, 42], { minimum: 34, step: 2, sectionCount: 4 }],
  ['bloodPressure', [250, 40], { minimum: 0, step: 100, sectionCount: 3 }],
  ['spo2', [50, 100], { minimum: 50, step: 25, sectionCount: 2 }],
  ['weight', [46], { minimum: 46, step: 1, sectionCount: 2 }],
] as const)('getValueAxis for %s %j is %j', (measure, values, expected) => {
  expect(getValueAxis(measure, [...values])).toEqual(expected);
});

test('findNearestPoint tells two readings of one day apart by height', () => {
  const expected = { x: 100, y: 20 };

  const actual = findNearestPoint([expected, { x: 103, y: 90 }], {
    x: 104,
    y: 25,
  });

  expect(actual).toBe(expected);
});

test('selectLabeledPoints keeps the newer of two crowded unusual readings', () => {
  const records = [
    createTemperatureRecord('2027-01-01T00:00:00+09:00', 38),
    createTemperatureRecord('2027-01-20T00:00:00+09:00', 38.1),
    createTemperatureRecord('2027-01-21T00:00:00+09:00', 38.2),
    createTemperatureRecord('2027-01-29T00:00:00+09:00', 36.5),
  ];
  const points = listReadings(records, 'temperature', period).map(reading => ({
    ...reading,
    x: reading.dayOffset,
    y: 0,
  }));

  const actual = selectLabeledPoints(points, 3);

  expect(actual.map(({ value }) => value)).toEqual([38.2, 38]);
});
