import type { Visit } from '../../api/schema.generated';
import { listEditedVisits, listFollowingVisits } from './series';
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

test.each([
  {
    title: 'moves the later visits by as many days',
    dates: ['2027-01-16', '2027-01-23', '2027-01-30'],
    expected: ['2027-01-18', '2027-01-25', '2027-02-01'],
  },
  {
    title: 'uses the edited weekday after the visit was moved alone',
    dates: ['2027-01-14', '2027-01-19', '2027-01-26'],
    expected: ['2027-01-13', '2027-01-20', '2027-01-27'],
  },
  {
    title: 'uses the edited weekday for a later visit that was moved alone',
    dates: ['2027-01-12', '2027-01-22', '2027-01-26'],
    expected: ['2027-01-13', '2027-01-20', '2027-01-27'],
  },
  {
    title: 'keeps a week without a visit empty',
    dates: ['2027-01-14', '2027-01-19', '2027-02-02'],
    expected: ['2027-01-13', '2027-01-20', '2027-02-03'],
  },
  {
    title: 'never puts two visits on one date',
    dates: ['2027-01-17', '2027-01-23', '2027-01-30'],
    expected: ['2027-01-18', '2027-01-25', '2027-02-01'],
  },
])('listEditedVisits with a new date $title', ({ dates, expected }) => {
  const [first, ...followingVisits] = dates.map(date =>
    createSeriesVisit(date),
  );
  const edited = { ...first!, start: parseTime('9:30', expected[0]) };

  const actual = listEditedVisits({
    original: first!,
    edited,
    followingVisits,
  });

  expect(actual.map(visit => visit.start)).toEqual(
    expected.map(date => parseTime('9:30', date)),
  );
});

test("listEditedVisits keeps a later visit's own values where nothing was edited", () => {
  const edited = { ...original, durationMin: 30 };
  const target = createSeriesVisit('2027-01-20', {
    start: parseTime('15:00', '2027-01-21'),
    staffId: 'nakamura',
    version: 4,
  });

  const [, actual] = listEditedVisits({
    original,
    edited,
    followingVisits: [target],
  });

  expect(actual).toEqual({ ...target, durationMin: 30 });
});
