import { toEpochMs } from '../calendar';
import { createVisit, parseTime, TEST_DATE } from './testSupport/visits';
import { getDefaultStart, listVisitsOnDate, listWeeklyStarts } from './visit';

test('listWeeklyStarts continues across a year end', () => {
  const expected = ['2026-12-23', '2026-12-30', '2027-01-06'].map(date =>
    parseTime('8:30', date),
  );

  expect(listWeeklyStarts(expected[0], 3)).toEqual(expected);
});

test('listVisitsOnDate lists a visit that crosses midnight under its start date only', () => {
  const visit = createVisit({ start: parseTime('23:30'), durationMin: 70 });

  expect(listVisitsOnDate([visit], TEST_DATE)).toEqual([visit]);
  expect(listVisitsOnDate([visit], '2027-01-14')).toEqual([]);
});

test.each([
  { date: TEST_DATE, now: '13:05', expected: '13:30' },
  { date: TEST_DATE, now: '13:30', expected: '13:30' },
  { date: TEST_DATE, now: '23:45', expected: '23:30' },
  { date: '2027-01-14', now: '13:05', expected: '9:00' },
])(
  'getDefaultStart returns $expected on $date at $now',
  ({ date, now, expected }) => {
    const actual = getDefaultStart(date, toEpochMs(parseTime(now)));

    expect(actual).toBe(parseTime(expected, date));
  },
);
