import {
  findSpecialInstructionError,
  getInstructionExpiry,
  groupInstructionPeriods,
  isDateCoveredByInstruction,
} from './instruction';

describe('getInstructionExpiry', () => {
  const today = '2027-01-13';

  test.each([
    ['2027-01-28', undefined],
    ['2027-01-27', 14],
    ['2027-01-13', 0],
    ['2027-01-12', -1],
    [null, undefined],
  ])('for an end of %s reports %s days', (instructionEnd, expected) => {
    const actual = getInstructionExpiry(
      { instructionEnd, status: 'active' },
      today,
    );

    expect(actual?.daysRemaining).toBe(expected);
  });

  test('ignores a discharged patient', () => {
    const actual = getInstructionExpiry(
      { instructionEnd: today, status: 'discharged' },
      today,
    );

    expect(actual).toBeNull();
  });
});

describe('isDateCoveredByInstruction', () => {
  const patient = {
    instructionStart: '2027-01-01',
    instructionEnd: '2027-03-31',
    instructionHistory: [{ start: '2026-09-01', end: '2026-11-30' }],
    specialInstructions: [{ start: '2027-03-25', end: '2027-04-07' }],
  };

  test.each([
    ['the first day', '2027-01-01', true],
    ['the last day of an earlier period', '2026-11-30', true],
    ['a day between two periods', '2026-12-01', false],
    ['the last day of a special instruction', '2027-04-07', true],
    ['a day after every period', '2027-04-08', false],
  ])('on %s (%s) is %s', (_description, date, expected) => {
    expect(isDateCoveredByInstruction(patient, date)).toBe(expected);
  });

  test('treats a missing start as open', () => {
    const openPatient = { ...patient, instructionStart: null };

    expect(isDateCoveredByInstruction(openPatient, '2026-12-01')).toBe(true);
  });

  test('is false without a current period', () => {
    const actual = isDateCoveredByInstruction(
      { ...patient, instructionStart: null, instructionEnd: null },
      '2027-01-13',
    );

    expect(actual).toBe(false);
  });
});

test.each([
  ['2027-01-24', 'end_before_start'],
  ['2027-01-25', undefined],
  ['2027-02-07', undefined],
  ['2027-02-08', 'period_too_long'],
])(
  'a special instruction from 2027-01-25 to %s has error %s',
  (end, expected) => {
    const actual = findSpecialInstructionError({ start: '2027-01-25', end });

    expect(actual).toBe(expected);
  },
);

describe('groupInstructionPeriods', () => {
  const january = { start: '2027-01-01', end: '2027-01-31' };
  const february = { start: '2027-02-01', end: '2027-02-28' };
  const march = { start: '2027-03-01', end: '2027-03-31' };
  const patient = {
    instructionStart: march.start,
    instructionEnd: march.end,
    instructionHistory: [january, february],
  };

  test.each([
    ['2027-01-31', january, [february, march], []],
    ['2027-02-28', february, [march], [january]],
    ['2027-03-01', march, [], [february, january]],
    ['2027-04-01', march, [], [february, january]],
  ])('on %s the current period is %j', (today, current, upcoming, earlier) => {
    const actual = groupInstructionPeriods(patient, today);

    expect(actual).toEqual({ current, upcoming, earlier });
  });

  test('lists a cleared period as earlier while it covers today', () => {
    const actual = groupInstructionPeriods(
      { ...patient, instructionStart: null, instructionEnd: null },
      '2027-02-10',
    );

    expect(actual.earlier).toEqual([february, january]);
  });
});
