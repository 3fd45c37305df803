import { toEpochMs } from '../calendar';
import { findNextVisit } from './agenda';
import { createVisit, parseTime } from './testSupport/visits';

const visits = [
  createVisit({ id: 'morning', start: parseTime('9:00') }),
  createVisit({ start: parseTime('11:00'), status: 'recorded' }),
  createVisit({ start: parseTime('13:00'), status: 'cancelled' }),
  createVisit({ id: 'afternoon', start: parseTime('15:00') }),
];

test.each([
  { now: '9:59', expected: 'morning' },
  { now: '10:00', expected: 'afternoon' },
  { now: '18:00', expected: 'morning' },
])('findNextVisit returns the $expected visit at $now', ({ now, expected }) => {
  const actual = findNextVisit(visits, toEpochMs(parseTime(now)));

  expect(actual?.id).toBe(expected);
});

test('findNextVisit returns nothing when no visit is open', () => {
  expect(findNextVisit(visits.slice(1, 3), 0)).toBeUndefined();
});
