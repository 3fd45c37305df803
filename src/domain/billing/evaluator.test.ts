import type { PatientFlag } from '../../api/schema.generated';
import { createBillingContext } from './context';
import { evaluateItem } from './evaluator';
import {
  CARE_FACTS,
  CODES,
  createContext,
  createItem,
  createPatient,
  createRecord,
  feeTable,
  TWENTY_FOUR_HOUR_FACTS,
} from './testSupport/fixtures';

const record = createRecord('2027-01-13 13:00', {
  facts: TWENTY_FOUR_HOUR_FACTS,
});
const basicFee = createItem(CODES.basicFee);

test('a monthly item names the visit that billed it', () => {
  const earlier = createRecord('2027-01-04 10:00', {
    codes: [CODES.twentyFourHourResponse],
  });

  const actual = evaluateItem(
    createContext(record, [earlier]),
    createItem(CODES.twentyFourHourResponse),
    [],
  );

  expect(actual).toMatchObject({
    type: 'limitReached',
    period: 'month',
    billed: { startedAt: earlier.startedAt },
  });
});

test("last month's days in the first week do not use up a monthly item", () => {
  const december = createRecord('2026-12-31 23:59', {
    codes: [CODES.basicFee, CODES.firstDayManagement],
  });
  const context = createContext(createRecord('2027-01-01 00:00'), [december]);

  const actual = evaluateItem(context, createItem(CODES.firstDayManagement), [
    basicFee,
  ]);

  expect(actual).toBeUndefined();
});

test("a cancelled visit's billing does not use up a limit", () => {
  const cancelled = createRecord('2027-01-13 09:00', {
    visitStatus: 'cancelled',
    codes: [CODES.basicFee],
  });

  const actual = evaluateItem(createContext(record, [cancelled]), basicFee, []);

  expect(actual).toBeUndefined();
});

test('an item that the selection excludes names the selected item', () => {
  const actual = evaluateItem(
    createContext(record),
    createItem(CODES.basicFeeThreeInBuilding),
    [basicFee],
  );

  expect(actual).toEqual({ type: 'excludedBySelection', code: basicFee.code });
});

test("a standalone fee is excluded by the same day's basic fee", () => {
  const earlier = createRecord('2027-01-13 09:00', { codes: [CODES.basicFee] });

  const actual = evaluateItem(
    createContext(record, [earlier]),
    createItem(CODES.specialistFee),
    [],
  );

  expect(actual?.type).toBe('excludedByOtherVisit');
});

test('an addition needs a basic fee', () => {
  const actual = evaluateItem(
    createContext(record),
    createItem(CODES.secondNurse),
    [],
  );

  expect(actual).toEqual({ type: 'unmetRequirement', code: basicFee.code });
});

test("an earlier visit's basic fee meets the requirement on the same day", () => {
  const earlier = createRecord('2027-01-13 09:00', { codes: [CODES.basicFee] });

  const actual = evaluateItem(
    createContext(record, [earlier]),
    createItem(CODES.secondNurse),
    [],
  );

  expect(actual).toBeUndefined();
});

test('an unmet condition is named', () => {
  const actual = evaluateItem(
    createContext(record),
    createItem(CODES.emergency),
    [basicFee],
  );

  expect(actual).toEqual({
    type: 'unmetCondition',
    condition: 'emergencyVisit',
  });
});

test('therapy units cannot exceed the planned duration', () => {
  const therapy = createRecord('2027-01-13 13:00', {
    plannedMinutes: 20,
    facts: { ...CARE_FACTS, profession: 'therapist' },
  });

  const actual = evaluateItem(
    createContext(therapy),
    createItem(CODES.therapy, 2),
    [],
  );

  expect(actual).toEqual({ type: 'wrongQuantity', allowedQuantity: 1 });
});

describe.each([
  [CODES.jointGuidance, CODES.firstDayManagement, {}],
  [CODES.careJointGuidance, CODES.careVisit60, CARE_FACTS],
  [
    CODES.preventiveJointGuidance,
    CODES.preventiveVisit60,
    { ...CARE_FACTS, careLevel: '要支援1' as const },
  ],
])('joint discharge guidance %s', (code, requiredCode, facts) => {
  function evaluateGuidance(quantity: number, patientFlags: PatientFlag[]) {
    return evaluateItem(
      createContext(
        createRecord('2027-01-13 13:00', { facts: { ...facts, patientFlags } }),
      ),
      createItem(code, quantity),
      [createItem(requiredCode)],
    );
  }

  test('can be billed once for any patient', () => {
    expect(evaluateGuidance(1, [])).toBeUndefined();
  });

  test('cannot be billed twice for an ordinary patient', () => {
    expect(evaluateGuidance(2, [])?.type).toBe('unmetCondition');
  });

  test('can be billed twice with Appendix 8', () => {
    expect(evaluateGuidance(2, ['appendix8'])).toBeUndefined();
  });
});

test('medical joint discharge guidance can be billed twice with Appendix 7', () => {
  const context = createContext(
    createRecord('2027-01-13 13:00', {
      facts: { patientFlags: ['appendix7'] },
    }),
  );

  const actual = evaluateItem(context, createItem(CODES.jointGuidance, 2), [
    createItem(CODES.firstDayManagement),
  ]);

  expect(actual).toBeUndefined();
});

test('special management guidance cannot outnumber joint discharge guidance', () => {
  const context = createContext(
    createRecord('2027-01-13 13:00', {
      facts: { patientFlags: ['appendix8'] },
    }),
  );

  const actual = evaluateItem(
    context,
    createItem(CODES.specialManagementGuidance, 2),
    [createItem(CODES.jointGuidance, 1)],
  );

  expect(actual).toEqual({ type: 'wrongQuantity', allowedQuantity: 1 });
});

test.each([
  CODES.basicFee,
  CODES.firstDayManagement,
  CODES.laterDayManagement,
  CODES.twentyFourHourResponse,
])('without the history, %s can be selected', code => {
  const context = createBillingContext({
    feeTable,
    patient: createPatient(),
    record,
    history: undefined,
  });

  const actual = evaluateItem(context, createItem(code), [basicFee]);

  expect(actual).toBeUndefined();
});

test('a condition that the app lacks leaves its item selectable', () => {
  const item = {
    ...basicFee,
    code: { ...basicFee.code, conditions: ['addedLater'] },
  };

  expect(evaluateItem(createContext(record), item, [])).toBeUndefined();
});
