import * as fc from 'fast-check';
import type { Visit } from '../../api/schema.generated';
import { addMinutes } from '../calendar';
import { findClashes, findClashingIds } from './clashes';
import {
  createVisit,
  parseTime,
  PROPERTY_OPTIONS,
  visitListArbitrary,
} from './testSupport/visits';

const existingVisit = createVisit();
const createSlot = (time: string, date?: string) => ({
  staffId: 'sato',
  start: parseTime(time, date),
  durationMin: 40,
});

function listOccupiedMinutes(visit: Visit): string[] {
  return Array.from({ length: visit.durationMin }, (_, index) =>
    addMinutes(visit.start, index),
  );
}

test('findClashes reports the overlap in minutes', () => {
  const slot = createSlot('13:45');

  const actual = findClashes([slot], [existingVisit]);

  expect(actual).toEqual([{ slot, visit: existingVisit, overlapMin: 15 }]);
});

test.each(['12:20', '14:00'])(
  'findClashes accepts a back-to-back visit at %s',
  time => {
    expect(findClashes([createSlot(time)], [existingVisit])).toEqual([]);
  },
);

test.each<Partial<Visit>>([{ status: 'cancelled' }, { staffId: 'nakamura' }])(
  'findClashes ignores a visit with %j',
  overrides => {
    const actual = findClashes([createSlot('13:00')], [createVisit(overrides)]);

    expect(actual).toEqual([]);
  },
);

test('findClashes ignores the visit that a slot replaces', () => {
  const slot = { ...createSlot('13:15'), id: existingVisit.id };

  expect(findClashes([slot], [existingVisit])).toEqual([]);
});

test('findClashes detects an overlap across midnight', () => {
  const nightVisit = createVisit({
    start: parseTime('23:30'),
    durationMin: 70,
  });

  const actual = findClashes([createSlot('0:15', '2027-01-14')], [nightVisit]);

  expect(actual).toMatchObject([{ overlapMin: 25 }]);
});

test('findClashes agrees with a minute-by-minute comparison', () => {
  fc.assert(
    fc.property(visitListArbitrary, ([slot = existingVisit, ...visits]) => {
      const slotMinutes = new Set(listOccupiedMinutes(slot));
      const expected = visits
        .filter(visit => visit.staffId === slot.staffId)
        .filter(visit => visit.status !== 'cancelled')
        .map(visit => ({
          slot,
          visit,
          overlapMin: listOccupiedMinutes(visit).filter(minute =>
            slotMinutes.has(minute),
          ).length,
        }))
        .filter(clash => clash.overlapMin > 0);

      expect(findClashes([slot], visits)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('findClashingIds holds both visits of every clash', () => {
  fc.assert(
    fc.property(visitListArbitrary, visits => {
      const actual = findClashingIds(visits);

      const expected = visits
        .filter(visit => visit.status !== 'cancelled')
        .flatMap(visit => findClashes([visit], visits))
        .map(clash => clash.visit.id);
      expect(actual).toEqual(new Set(expected));
    }),
    PROPERTY_OPTIONS,
  );
});
