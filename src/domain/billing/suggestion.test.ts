import type { BilledRecord, BillingUnit } from '../../api/schema.generated';
import { addMinutes } from '../calendar';
import { toEntries } from './feeTable';
import { suggestEntries, suggestItems } from './suggestion';
import {
  applySuggestions,
  CARE_FACTS,
  CODES,
  createContext,
  createItem,
  createPatient,
  createRecord,
  feeTable,
  listCodes,
  TWENTY_FOUR_HOUR_FACTS,
} from './testSupport/fixtures';
import { sumEntries } from './totals';

function listTotals(records: BilledRecord[], unit: BillingUnit): number[] {
  return records.map(record => sumEntries(record.billingEntries, unit));
}

function suggestLastCodes(records: BilledRecord[], patient = createPatient()) {
  return listCodes(applySuggestions(records, patient).at(-1));
}

describe('worked examples', () => {
  test('a month with 24-hour response starts with 19,390 yen, then 8,550 yen', () => {
    const records = ['2027-01-04 10:00', '2027-01-06 10:00'].map(time =>
      createRecord(time, { facts: TWENTY_FOUR_HOUR_FACTS }),
    );

    const actual = listTotals(applySuggestions(records), 'yen');

    expect(actual).toEqual([19_390, 8_550]);
  });

  test.each([
    [40, 586],
    [60, 792],
  ])('%i minutes of therapy are %i points', (plannedMinutes, expected) => {
    const record = createRecord('2027-01-04 10:00', {
      plannedMinutes,
      facts: { ...CARE_FACTS, profession: 'therapist' },
    });

    const actual = listTotals(applySuggestions([record]), 'points');

    expect(actual).toEqual([expected]);
  });

  test("an assistant nurse's 30 minutes at 23:00 are 1,109 points", () => {
    const record = createRecord('2027-01-04 23:00', {
      plannedMinutes: 30,
      facts: { ...CARE_FACTS, profession: 'assistantNurse' },
    });

    const actual = listTotals(applySuggestions([record]), 'points');

    expect(actual).toEqual([1_109]);
  });

  test("a severely ill child's first day is 31,280 yen, then 6,600 yen", () => {
    const records = ['2027-01-04 10:00', '2027-01-04 19:00'].map(time =>
      createRecord(time, {
        facts: {
          patientFlags: ['appendix8Severe', 'twentyFourHourConsent'],
          agencyFlags: [
            'enhancedType1',
            'twentyFourHourResponse',
            'specialManagement',
          ],
        },
      }),
    );
    const patient = createPatient({ birthDate: '2023-06-01' });

    const actual = listTotals(applySuggestions(records, patient), 'yen');

    expect(actual).toEqual([31_280, 6_600]);
  });
});

describe('medical insurance', () => {
  const weekAcrossMonthEnd = [
    '2026-12-28',
    '2026-12-29',
    '2026-12-31',
    '2027-01-01',
  ];

  test('a visit at 2027-02-01 08:30 in Tokyo is the first day of February', () => {
    const actual = suggestLastCodes([
      createRecord('2027-01-31 10:00'),
      createRecord('2027-02-01 08:30'),
    ]);

    expect(actual).toEqual([CODES.basicFee, CODES.firstDayManagement]);
  });

  test("a week's fourth day has no charge, also across a month's end", () => {
    const actual = suggestLastCodes(
      weekAcrossMonthEnd.map(date => createRecord(`${date} 10:00`)),
    );

    expect(actual).toEqual([CODES.noCharge]);
  });

  test("a week's fourth day takes the higher fee with an Appendix 7 disease", () => {
    const actual = suggestLastCodes(
      weekAcrossMonthEnd.map(date =>
        createRecord(`${date} 10:00`, {
          facts: { patientFlags: ['appendix7'] },
        }),
      ),
    );

    expect(actual).toEqual([
      CODES.basicFeeFromFourthDay,
      CODES.firstDayManagement,
    ]);
  });

  test("a day's second visit has no charge for an ordinary patient", () => {
    const actual = suggestLastCodes([
      createRecord('2027-01-04 10:00'),
      createRecord('2027-01-04 15:00'),
    ]);

    expect(actual).toEqual([CODES.noCharge]);
  });

  test("a day's second, third and fourth visits earn 4,500, 8,000 and 0 yen with Appendix 7", () => {
    const records = ['09', '11', '13', '15'].map(hour =>
      createRecord(`2027-01-04 ${hour}:00`, {
        facts: { patientFlags: ['appendix7'] },
      }),
    );

    const actual = listTotals(applySuggestions(records), 'yen').slice(1);

    expect(actual).toEqual([4_500, 8_000, 0]);
  });

  test('a visit after one without a charge is the first of its day', () => {
    const facts = { patientFlags: ['appendix7' as const] };
    const context = createContext(createRecord('2027-01-04 14:00', { facts }), [
      createRecord('2027-01-04 10:00', { facts, codes: [CODES.noCharge] }),
    ]);

    const actual = suggestItems(context, []).map(item => item.code.code);

    expect(actual).toEqual([CODES.basicFee, CODES.firstDayManagement]);
  });

  test.each([
    ['05:59', [CODES.lateNight]],
    ['06:00', [CODES.evening]],
    ['07:59', [CODES.evening]],
    ['08:00', []],
    ['17:59', []],
    ['18:00', [CODES.evening]],
    ['21:59', [CODES.evening]],
    ['22:00', [CODES.lateNight]],
  ])('a start at %s adds %j', (time, expected) => {
    const actual = suggestLastCodes([createRecord(`2027-01-04 ${time}`)]);

    expect(actual.slice(2)).toEqual(expected);
  });

  test.each([
    [90, []],
    [91, [CODES.longVisit]],
  ])('an actual duration of %i minutes adds %j', (minuteCount, expected) => {
    const record = createRecord('2027-01-04 10:00', {
      facts: { patientFlags: ['appendix8'] },
    });
    const endedAt = addMinutes(record.startedAt, minuteCount);

    const actual = suggestLastCodes([{ ...record, endedAt }]);

    expect(actual.slice(2)).toEqual(expected);
  });

  test('an emergency visit adds its addition', () => {
    const record = createRecord('2027-01-04 10:00', { visitType: 'emergency' });

    expect(suggestLastCodes([record])).toContain(CODES.emergency);
  });

  test("the patient's building flag chooses the row", () => {
    const record = createRecord('2027-01-04 10:00', {
      facts: { patientFlags: ['sameBuildingThreeOrMore'] },
    });

    expect(suggestLastCodes([record])[0]).toBe(CODES.basicFeeThreeInBuilding);
  });

  test('a back-dated visit does not repeat a monthly addition', () => {
    const records = ['2027-01-06 10:00', '2027-01-04 10:00'].map(time =>
      createRecord(time, { facts: TWENTY_FOUR_HOUR_FACTS }),
    );

    const actual = suggestLastCodes(records);

    expect(actual).toEqual([CODES.basicFee, CODES.firstDayManagement]);
  });

  test('without the history, no first-day or monthly item is suggested', () => {
    const actual = suggestEntries({
      feeTable,
      patient: createPatient(),
      record: createRecord('2027-01-04 10:00', {
        facts: TWENTY_FOUR_HOUR_FACTS,
      }),
      history: undefined,
    });

    expect(actual).toEqual([{ code: CODES.basicFee, quantity: 1 }]);
  });
});

describe('long-term care insurance', () => {
  test('要支援 takes the preventive row', () => {
    const record = createRecord('2027-01-04 10:00', {
      facts: { ...CARE_FACTS, careLevel: '要支援2' },
    });

    expect(suggestLastCodes([record])).toEqual([CODES.preventiveVisit60]);
  });

  test('without a care level, no charged item is suggested', () => {
    const record = createRecord('2027-01-04 10:00', {
      facts: { ...CARE_FACTS, careLevel: null },
    });

    expect(suggestLastCodes([record])).toEqual([CODES.careNoCharge]);
  });

  test("only the month's first emergency visit takes the daytime row", () => {
    const records = ['2027-01-04 19:00', '2027-01-12 19:00'].map(time =>
      createRecord(time, { visitType: 'emergency', facts: CARE_FACTS }),
    );

    const actual = applySuggestions(records).flatMap(listCodes);

    expect(actual).toEqual([CODES.careVisit60, CODES.careVisit60Evening]);
  });

  test('a special instruction moves its dates to medical insurance, without a second response addition', () => {
    const patient = createPatient({
      specialInstructions: [{ start: '2027-01-06', end: '2027-01-19' }],
    });
    const records = ['2027-01-05 10:00', '2027-01-06 10:00'].map(time =>
      createRecord(time, {
        facts: { ...CARE_FACTS, ...TWENTY_FOUR_HOUR_FACTS },
      }),
    );

    const actual = applySuggestions(records, patient).map(listCodes);

    expect(actual).toEqual([
      [CODES.careVisit60, CODES.careEmergencyResponse],
      [CODES.basicFee, CODES.firstDayManagement],
    ]);
  });

  test('therapy stops at 6 units a week', () => {
    const records = ['04', '05', '06'].map(day =>
      createRecord(`2027-01-${day} 10:00`, {
        plannedMinutes: 80,
        facts: { ...CARE_FACTS, profession: 'therapist' },
      }),
    );

    const actual = listTotals(applySuggestions(records), 'points');

    expect(actual).toEqual([264 * 4, 293 * 2, 0]);
  });
});

describe('with items already selected', () => {
  const context = createContext(createRecord('2027-01-04 10:00'));

  test("an outdated item is dropped and the nurse's own choices stay", () => {
    const expected = [
      CODES.basicFeeThreeInBuilding,
      CODES.firstDayManagement,
      CODES.secondNurse,
    ].map(code => createItem(code));

    const actual = suggestItems(context, [
      ...expected,
      createItem(CODES.evening),
    ]);

    expect(toEntries(actual)).toEqual(toEntries(expected));
  });

  test.each([
    ['history', { isHistoryKnown: false }, CARE_FACTS],
    ['care level', {}, { ...CARE_FACTS, careLevel: null }],
  ])(
    'without the %s, fewer therapy units than planned stay',
    (_, overrides, facts) => {
      const record = createRecord('2027-01-04 10:00', {
        facts: { ...facts, profession: 'therapist' },
      });
      const expected = [createItem(CODES.therapy, 1)];

      const actual = suggestItems(
        { ...createContext(record), ...overrides },
        expected,
      );

      expect(actual).toEqual(expected);
    },
  );

  test('a standalone fee is not displaced by the usual items', () => {
    const expected = [createItem(CODES.specialistFee)];

    expect(suggestItems(context, expected)).toEqual(expected);
  });
});
