import type { BilledRecord, Visit } from '../../api/schema.generated';
import { toEntries } from './feeTable';
import { listUnrecordedVisits, reviewMonth } from './review';
import {
  applySuggestions,
  CARE_FACTS,
  CODES,
  FIRST_DAY_CODES,
  LATER_DAY_CODES,
  createPatient,
  createRecord,
  feeTable,
  TWENTY_FOUR_HOUR_FACTS,
} from './testSupport/fixtures';

function reviewJanuary(records: BilledRecord[], patient = createPatient()) {
  return reviewMonth({
    feeTable,
    month: '2027-01',
    records,
    patients: [patient],
  });
}

/** Lists each record's flags as `type [code] [reason]`. */
function listFlags(records: BilledRecord[], patient = createPatient()) {
  return reviewJanuary(records, patient).map(({ flags }) =>
    flags.map(flag =>
      [
        flag.type,
        'code' in flag && flag.code.code,
        'reason' in flag && flag.reason.type,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  );
}

test('records before the 1st in Tokyo are history only', () => {
  const records = [
    createRecord('2026-12-31 23:30'),
    createRecord('2027-01-01 08:30'),
  ];

  const actual = reviewJanuary(records).map(({ record }) => record.id);

  expect(actual).toEqual(['record 2027-01-01 08:30']);
});

test('a duplicated monthly item is flagged on the later record', () => {
  const facts = TWENTY_FOUR_HOUR_FACTS;

  const actual = listFlags([
    createRecord('2027-01-04 10:00', {
      facts,
      codes: [...FIRST_DAY_CODES, CODES.twentyFourHourResponse],
    }),
    createRecord('2027-01-06 10:00', {
      facts,
      codes: [...LATER_DAY_CODES, CODES.twentyFourHourResponse],
    }),
  ]);

  expect(actual).toEqual([
    [],
    [`invalidItem ${CODES.twentyFourHourResponse} limitReached`],
  ]);
});

test('a missed monthly item is flagged once, on the first record', () => {
  const facts = TWENTY_FOUR_HOUR_FACTS;

  const actual = listFlags([
    createRecord('2027-01-04 10:00', { facts, codes: FIRST_DAY_CODES }),
    createRecord('2027-01-06 10:00', { facts, codes: LATER_DAY_CODES }),
  ]);

  expect(actual).toEqual([[`missingItem ${CODES.twentyFourHourResponse}`], []]);
});

test('a record without a charge does not hide the missed monthly items of the next one', () => {
  const facts = TWENTY_FOUR_HOUR_FACTS;

  const [, actual] = listFlags([
    createRecord('2027-01-04 10:00', { facts, codes: [CODES.noCharge] }),
    createRecord('2027-01-06 10:00', { facts, codes: [CODES.basicFee] }),
  ]);

  expect(actual).toEqual([
    `missingItem ${CODES.firstDayManagement}`,
    `missingItem ${CODES.twentyFourHourResponse}`,
  ]);
});

test('a monthly item on a later record is not missed', () => {
  const facts = TWENTY_FOUR_HOUR_FACTS;

  const actual = listFlags([
    createRecord('2027-01-04 10:00', { facts, codes: FIRST_DAY_CODES }),
    createRecord('2027-01-06 10:00', {
      facts,
      codes: [...LATER_DAY_CODES, CODES.twentyFourHourResponse],
    }),
  ]);

  expect(actual).toEqual([[], []]);
});

test("a back-dated visit corrects a locked record's first-day fee", () => {
  const records = applySuggestions([
    createRecord('2027-01-06 10:00', { status: 'locked' }),
    createRecord('2027-01-04 10:00'),
  ]);

  const actual = reviewJanuary(records)[1]?.correction?.map(
    item => item.code.code,
  );

  expect(actual).toEqual(LATER_DAY_CODES);
});

test("a day's third visit corrects the second to no charge", () => {
  const records = applySuggestions(
    ['09', '12', '15'].map(hour =>
      createRecord(`2027-01-04 ${hour}:00`, {
        facts: { patientFlags: ['appendix7'] },
      }),
    ),
  );

  const actual = reviewJanuary(records).map(
    ({ correction }) => correction && toEntries(correction),
  );

  expect(actual).toEqual([
    undefined,
    [{ code: CODES.noCharge, quantity: 1 }],
    undefined,
  ]);
});

describe('three visits in a day with Appendix 7', () => {
  function createDay(...codeLists: string[][]) {
    return codeLists.map((codes, index) =>
      createRecord(`2027-01-04 1${index * 2}:00`, {
        facts: { patientFlags: ['appendix7'] },
        codes,
      }),
    );
  }

  test('a second visit without a charge counts toward the third', () => {
    const actual = listFlags(
      createDay(FIRST_DAY_CODES, [CODES.noCharge], [CODES.threeTimesInDay]),
    );

    expect(actual).toEqual([[], [], []]);
  });

  test('a first visit without a charge makes the third the second', () => {
    const actual = listFlags(
      createDay([CODES.noCharge], FIRST_DAY_CODES, [CODES.twiceInDay]),
    );

    expect(actual.slice(1)).toEqual([[], []]);
  });

  test("a third visit without a charge leaves the second's addition", () => {
    const [, actual] = listFlags(
      createDay(FIRST_DAY_CODES, [CODES.twiceInDay], [CODES.noCharge]),
    );

    expect(actual).toEqual([]);
  });
});

describe('therapy that the weekly limit cut, after an earlier record is voided', () => {
  const records = applySuggestions(
    [40, 60, 60].map((plannedMinutes, index) =>
      createRecord(`2027-01-0${4 + index} 10:00`, {
        plannedMinutes,
        facts: {
          ...CARE_FACTS,
          profession: 'therapist',
          agencyFlags: ['serviceSystem1'],
        },
      }),
    ),
  ).slice(1);

  test('is flagged', () => {
    expect(listFlags(records)).toEqual([
      [],
      [`missingUnits ${CODES.reducedTherapy}`],
    ]);
  });

  test('is corrected to the planned units', () => {
    const actual = toEntries(reviewJanuary(records)[1]?.correction ?? []);

    expect(actual).toEqual([
      { code: CODES.reducedTherapy, quantity: 3 },
      { code: CODES.serviceSystem1, quantity: 3 },
    ]);
  });
});

describe.each([CODES.jointGuidance, CODES.dischargeDayGuidance])(
  'discharge addition %s on two visits',
  code => {
    const records = [
      createRecord('2027-01-04 10:00', { codes: [...FIRST_DAY_CODES, code] }),
      createRecord('2027-01-05 10:00', { codes: [...LATER_DAY_CODES, code] }),
    ];

    test('is flagged on the later record', () => {
      expect(listFlags(records)).toEqual([
        [],
        [`repeatedDischargeItem ${code}`],
      ]);
    });

    test('has no correction, since it may follow another discharge', () => {
      expect(reviewJanuary(records)[1]?.correction).toBeUndefined();
    });
  },
);

test("a day's third therapy unit corrects the earlier units to the reduced row", () => {
  const facts = { ...CARE_FACTS, profession: 'therapist' as const };
  const records = applySuggestions([
    createRecord('2027-01-04 10:00', { facts, plannedMinutes: 40 }),
    createRecord('2027-01-04 15:00', { facts, plannedMinutes: 20 }),
  ]);

  const actual = reviewJanuary(records).map(
    ({ correction }) => correction && toEntries(correction),
  );

  expect(actual).toEqual([
    [{ code: CODES.reducedTherapy, quantity: 2 }],
    undefined,
  ]);
});

test("a day's second two-person visit replaces the first one's addition", () => {
  const facts = { patientFlags: ['appendix7' as const] };

  const actual = listFlags([
    createRecord('2027-01-04 10:00', {
      facts,
      codes: [...FIRST_DAY_CODES, CODES.aideOnceInDay],
    }),
    createRecord('2027-01-04 15:00', {
      facts,
      codes: [CODES.twiceInDay, CODES.aideTwiceInDay],
    }),
  ]);

  expect(actual).toEqual([
    [`invalidItem ${CODES.aideOnceInDay} replacedByLaterVisit`],
    [],
  ]);
});

test('a date outside the instruction period is flagged', () => {
  const actual = listFlags(
    [createRecord('2027-01-04 10:00', { codes: FIRST_DAY_CODES })],
    createPatient({ instructionEnd: '2027-01-03' }),
  );

  expect(actual).toEqual([['outsideInstruction']]);
});

test('two billed records on one visit are both flagged', () => {
  const record = createRecord('2027-01-04 10:00', { codes: FIRST_DAY_CODES });

  const actual = listFlags([record, { ...record, id: 'second record' }]);

  expect(actual).toEqual([
    ['invalidRecord visitAlreadyBilled'],
    ['invalidRecord visitAlreadyBilled'],
  ]);
});

test("a visit's second record without a charge is not flagged", () => {
  const actual = listFlags([
    createRecord('2027-01-04 10:00', { codes: FIRST_DAY_CODES }),
    createRecord('2027-01-04 10:00', {
      id: 'a second record',
      codes: [CODES.noCharge],
    }),
  ]);

  expect(actual).toEqual([[], []]);
});

test.each([
  [FIRST_DAY_CODES, ['invalidRecord visitCancelled']],
  [[], []],
])('a cancelled visit with %j has the flags %j', (codes, expected) => {
  const actual = listFlags([
    createRecord('2027-01-04 10:00', { visitStatus: 'cancelled', codes }),
  ]);

  expect(actual).toEqual([expected]);
});

test('a special instruction entered afterwards flags the long-term care billing', () => {
  const actual = listFlags(
    [
      createRecord('2027-01-04 10:00', {
        facts: CARE_FACTS,
        codes: [CODES.careVisit60],
      }),
    ],
    createPatient({
      specialInstructions: [{ start: '2027-01-04', end: '2027-01-17' }],
    }),
  );

  expect(actual).toEqual([['invalidRecord otherInsurance']]);
});

test('a missing care level is flagged', () => {
  const actual = listFlags([
    createRecord('2027-01-04 10:00', {
      facts: { ...CARE_FACTS, careLevel: null },
      codes: [CODES.careNoCharge],
    }),
  ]);

  expect(actual).toEqual([['careLevelMissing']]);
});

test.each([
  ['planned', '11:00', 1],
  ['inProgress', '11:00', 1],
  ['planned', '10:59', 0],
  ['recorded', '11:00', 0],
  ['cancelled', '11:00', 0],
] as const)(
  'a %s visit of 10:00 to 11:00, seen at %s, counts as %i unrecorded',
  (status, time, expected) => {
    const visit = {
      status,
      start: '2027-01-04T10:00:00+09:00',
      durationMin: 60,
    } as Visit;

    const actual = listUnrecordedVisits(
      [visit],
      Date.parse(`2027-01-04T${time}:00+09:00`),
    );

    expect(actual).toHaveLength(expected);
  },
);
