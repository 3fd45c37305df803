import { toEntries } from './feeTable';
import { changeQuantity, listUsualCodes, toggleItem } from './selection';
import {
  CARE_FACTS,
  CODES,
  createContext,
  createItem,
  createRecord,
} from './testSupport/fixtures';

test("a nurse's usual medical items omit other variants and rare items", () => {
  const context = createContext(createRecord('2027-01-13 13:00'));

  const actual = listUsualCodes(context).map(code => code.code);

  expect(actual).toEqual([
    CODES.basicFee,
    CODES.firstDayManagement,
    CODES.laterDayManagement,
    CODES.emergency,
    CODES.evening,
    CODES.lateNight,
    CODES.secondNurse,
    CODES.noCharge,
  ]);
});

test('without a care level, the usual items include both levels', () => {
  const record = createRecord('2027-01-13 13:00', {
    facts: { ...CARE_FACTS, careLevel: null },
  });

  const actual = listUsualCodes(createContext(record)).map(code => code.code);

  expect(actual.slice(0, 2)).toEqual([
    CODES.careVisit60,
    CODES.preventiveVisit60,
  ]);
});

test.each([
  [[], true],
  [['2026-10-31 10:00'], true],
  [['2026-11-01 10:00'], false],
])(
  'after visits at %j, whether the initial addition is usual is %s',
  (times, expected) => {
    const context = createContext(
      createRecord('2027-01-13 13:00', { facts: CARE_FACTS }),
      times.map(time => createRecord(time)),
    );

    const actual = listUsualCodes(context).some(
      code => code.code === CODES.initialVisit,
    );

    expect(actual).toBe(expected);
  },
);

test('an item that fails its conditions can be deselected', () => {
  const context = createContext(createRecord('2027-01-13 13:00'));
  const item = createItem(CODES.lateNight);

  expect(toggleItem(context, [item], item.code)).toEqual([]);
});

test('going from 3 therapy units to 2 changes the row and the per-session addition', () => {
  const context = createContext(
    createRecord('2027-01-13 13:00', {
      facts: {
        ...CARE_FACTS,
        profession: 'therapist',
        agencyFlags: ['serviceSystem1'],
      },
    }),
  );
  const therapy = createItem(CODES.reducedTherapy, 3);

  const actual = changeQuantity(
    context,
    [therapy, createItem(CODES.serviceSystem1, 3)],
    therapy.code,
    2,
  );

  expect(toEntries(actual)).toEqual([
    { code: CODES.therapy, quantity: 2 },
    { code: CODES.serviceSystem1, quantity: 2 },
  ]);
});
