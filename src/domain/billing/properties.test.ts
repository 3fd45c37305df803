import * as fc from 'fast-check';
import { ENUM_VALUES, LIMITS } from '../../api/constraints.generated';
import type { BilledRecord } from '../../api/schema.generated';
import {
  addDays,
  addMinutes,
  createInstant,
  getMonth,
  getTokyoDate,
  MINUTES_PER_DAY,
} from '../calendar';
import { isMonthly, toEntries, toItems } from './feeTable';
import { compareRecords } from './history';
import { reviewMonth, type Flag } from './review';
import { suggestEntries } from './suggestion';
import {
  applySuggestions,
  createPatient,
  createRecord,
  feeTable,
  replaceEntries,
} from './testSupport/fixtures';

const RUN_OPTIONS = { seed: 2022, numRuns: 300 };
const MONTH = '2027-01';
const HISTORY_START = '2026-12-27';

const visitArbitrary = fc.record({
  // The first alternative makes several visits in a day and in a week common.
  dayOffset: fc.oneof(
    fc.integer({ min: 3, max: 9 }),
    fc.integer({ min: 0, max: 35 }),
  ),
  minuteOfDay: fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 }),
  plannedMinutes: fc.integer({ min: 20, max: 90 }),
  actualMinutes: fc.integer({ min: 10, max: 150 }),
  visitType: fc.constantFrom(...ENUM_VALUES.VisitType),
  profession: fc.constantFrom(...ENUM_VALUES.Profession),
});

/** One patient and their records without entries, oldest first. */
const monthArbitrary = fc
  .record({
    birthDate: fc.constantFrom('1942-04-02', '2012-01-15', '2021-01-15'),
    specialInstructionOffset: fc.option(fc.integer({ min: 0, max: 35 }), {
      freq: 2,
    }),
    facts: fc.record({
      insuranceType: fc.constantFrom(...ENUM_VALUES.InsuranceType),
      careLevel: fc.constantFrom(...ENUM_VALUES.CareLevel),
      patientFlags: fc.subarray([...ENUM_VALUES.PatientFlag]),
      agencyFlags: fc.subarray([...ENUM_VALUES.AgencyFlag]),
    }),
    visits: fc.uniqueArray(visitArbitrary, {
      minLength: 1,
      maxLength: 30,
      size: 'max',
      selector: visit => visit.dayOffset * MINUTES_PER_DAY + visit.minuteOfDay,
    }),
  })
  .map(({ birthDate, specialInstructionOffset: offset, facts, visits }) => ({
    patient: createPatient({
      birthDate,
      specialInstructions:
        offset === null
          ? []
          : [
              {
                start: addDays(HISTORY_START, offset),
                end: addDays(HISTORY_START, offset + 13),
              },
            ],
    }),
    records: visits
      .map((visit, index) => {
        const startedAt = createInstant(
          addDays(HISTORY_START, visit.dayOffset),
          visit.minuteOfDay,
        );
        return createRecord(`${HISTORY_START} 00:00`, {
          id: `record ${index}`,
          visitId: `visit ${index}`,
          startedAt,
          endedAt: addMinutes(startedAt, visit.actualMinutes),
          plannedMinutes: visit.plannedMinutes,
          visitType: visit.visitType,
          facts: { ...facts, profession: visit.profession },
        });
      })
      .sort(compareRecords),
  }));

function reviewRecords(records: BilledRecord[], patient = createPatient()) {
  return reviewMonth({ feeTable, month: MONTH, records, patients: [patient] });
}

function isRepricing(flag: Flag): boolean {
  if (flag.type !== 'invalidItem') {
    return false;
  }
  const { reason } = flag;
  return (
    reason.type === 'replacedByLaterVisit' ||
    (reason.type === 'unmetCondition' &&
      reason.condition === 'atMostTwoTherapyUnitsInDay')
  );
}

test('a month of applied suggestions raises no flag, except where a later visit reprices an earlier one', () => {
  fc.assert(
    fc.property(monthArbitrary, ({ patient, records }) => {
      const reviewed = reviewRecords(
        applySuggestions(records, patient),
        patient,
      );

      const actual = reviewed
        .flatMap(({ flags }) => flags)
        .filter(flag => !isRepricing(flag));

      expect(actual).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('applying corrections, oldest first, clears a month that was billed without any history', () => {
  fc.assert(
    fc.property(monthArbitrary, ({ patient, records }) => {
      let billedRecords = records
        .filter(record => getMonth(getTokyoDate(record.startedAt)) === MONTH)
        .flatMap(record => applySuggestions([record], patient));
      const findFlagged = () =>
        reviewRecords(billedRecords, patient).find(
          ({ flags }) => flags.length > 0,
        );

      // A correction can reprice an earlier record, which then needs a second one.
      for (let step = 0; step < 2 * records.length; step += 1) {
        const flagged = findFlagged();
        if (!flagged) {
          break;
        }
        const corrected = replaceEntries(
          flagged.record,
          toEntries(flagged.correction ?? []),
        );
        billedRecords = billedRecords.map(record =>
          record === flagged.record ? corrected : record,
        );
      }

      expect(findFlagged()?.flags).toBeUndefined();
    }),
    { ...RUN_OPTIONS, numRuns: 60 },
  );
});

test("a suggestion passes the server's checks, with or without the history", () => {
  fc.assert(
    fc.property(monthArbitrary, ({ patient, records }) => {
      const suggestions = [
        ...applySuggestions(records, patient).map(
          record => record.billingEntries,
        ),
        ...records.map(record =>
          suggestEntries({ feeTable, patient, record, history: undefined }),
        ),
      ];

      for (const entries of suggestions) {
        const items = toItems(feeTable, entries);
        const codes = entries.map(entry => entry.code);
        expect({
          isCountInRange:
            codes.length >= 1 &&
            codes.length <= LIMITS.RecordInput.billingEntries.maxItems,
          knownCodeCount: new Set(items.map(item => item.code)).size,
          insuranceCount: new Set(items.map(item => item.code.insuranceType))
            .size,
          excludedItems: items.filter(({ code }) =>
            code.excludes.some(excluded => codes.includes(excluded)),
          ),
          outOfRangeItems: items.filter(
            ({ code, quantity }) => quantity < 1 || quantity > code.maxQuantity,
          ),
        }).toEqual({
          isCountInRange: true,
          knownCodeCount: codes.length,
          insuranceCount: 1,
          excludedItems: [],
          outOfRangeItems: [],
        });
      }
    }),
    RUN_OPTIONS,
  );
});

test('without the history, no management fee or monthly item is suggested', () => {
  fc.assert(
    fc.property(monthArbitrary, ({ patient, records }) => {
      const entries = records.flatMap(record =>
        suggestEntries({ feeTable, patient, record, history: undefined }),
      );

      const actual = toItems(feeTable, entries).filter(
        ({ code }) =>
          isMonthly(code) || code.family === 'laterDayManagementFee',
      );

      expect(actual).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
