import type { Visit } from '../../api/schema.generated';
import { applyVisitEdit, listFollowingVisits } from './series';
import { createVisit, parseTime } from './testSupport/visits';

function createSeriesVisit(date: string, overrides: Partial<Visit> = {}) {
  const start = parseTime('13:00', date);
  return createVisit({ id: date, seriesId: 'series', start, ...overrides });
}

const original = createSeriesVisit('2027-01-13');
const planned = createSeriesVisit('2027-01-20');
const cancelled = createSeriesVisit('2027-02-03', { status: 'cancelled' });
const visits = [
  createSeriesVisit('2027-01-06'),
  original,
  planned,
  createSeriesVisit('2027-01-27', { status: 'recorded' }),
  cancelled,
  createSeriesVisit('2027-02-10', { seriesId: 'other-series' }),
];

test('listFollowingVisits returns only the later open visits of the series', () => {
  expect(listFollowingVisits(original, visits)).toEqual([planned]);
});

test('listFollowingVisits returns the later cancelled visits for a cancelled visit', () => {
  const actual = listFollowingVisits(
    { ...original, status: 'cancelled' },
    visits,
  );

  expect(actual).toEqual([cancelled]);
});

test('listFollowingVisits returns nothing for a visit without a series', () => {
  const actual = listFollowingVisits(createVisit(), [
    { ...planned, seriesId: null },
  ]);

  expect(actual).toEqual([]);
});

test('applyVisitEdit shifts the date and sets the time across a month end', () => {
  const edited = { ...original, start: parseTime('9:30', '2027-01-15') };
  const target = createSeriesVisit('2027-01-30');

  const actual = applyVisitEdit(original, edited, target);

  expect(actual.start).toBe(parseTime('9:30', '2027-02-01'));
});

test("applyVisitEdit keeps the target's own values where nothing was edited", () => {
  const edited = { ...original, durationMin: 30 };
  const target = createSeriesVisit('2027-01-20', {
    start: parseTime('15:00', '2027-01-21'),
    staffId: 'nakamura',
    version: 4,
  });

  const actual = applyVisitEdit(original, edited, target);

  expect(actual).toEqual({ ...target, durationMin: 30 });
});
