import { toIsoString } from './calendar';
import {
  canEndNow,
  canStartNow,
  getDefaultTimes,
  getEndAt,
  getRescheduledTimes,
  getStartAt,
  resolveEnd,
  shiftTimesToDate,
} from './visitTimes';

const parseTokyo = (dayAndTime: string) =>
  toIsoString(`2027-01-${dayAndTime}+09:00`);

const VISIT = { start: parseTokyo('11T13:00:00'), durationMin: 60 };

test('a record opened on arrival starts at the current minute, with an open end', () => {
  const actual = getDefaultTimes(VISIT, parseTokyo('11T13:02:40'));

  expect(actual).toEqual({
    startedAt: parseTokyo('11T13:02:00'),
    endedAt: null,
  });
});

test.each([
  ['hours early', '11T09:00:00'],
  ['at the end of the visit', '11T13:55:00'],
  ['on the next day at the same time', '12T13:02:00'],
])('a record opened %s takes the planned times', (_description, now) => {
  expect(getDefaultTimes(VISIT, parseTokyo(now))).toEqual({
    startedAt: parseTokyo('11T13:00:00'),
    endedAt: parseTokyo('11T14:00:00'),
  });
});

test.each([
  ['ends at the current minute', '12T00:40:30', '12T00:40:00'],
  ['lasts at least a minute', '11T23:30:10', '11T23:31:00'],
  ['left for hours lasts as planned', '12T09:00:00', '12T00:30:00'],
  ['that has not started lasts as planned', '11T20:00:00', '12T00:30:00'],
])('an open visit %s', (_description, now, expected) => {
  const times = { startedAt: parseTokyo('11T23:30:00'), endedAt: null };

  expect(resolveEnd(times, 60, parseTokyo(now))).toBe(parseTokyo(expected));
});

test('resolveEnd keeps an end that was entered', () => {
  const times = { startedAt: VISIT.start, endedAt: parseTokyo('11T13:45:00') };

  expect(resolveEnd(times, 60, parseTokyo('11T14:00:00'))).toBe(times.endedAt);
});

test("Monday's visit can neither start nor end now on Tuesday", () => {
  const now = parseTokyo('12T09:00:00');

  expect([canStartNow(VISIT, now), canEndNow(VISIT.start, now)]).toEqual([
    false,
    false,
  ]);
});

test.each([
  ['11T09:00:00', 22 * 60, '11T22:00:00'],
  ['11T23:50:00', 10, '12T00:10:00'],
  ['12T00:10:00', 23 * 60 + 50, '11T23:50:00'],
])('getStartAt(%s, %d) is %s', (startedAt, minuteOfDay, expected) => {
  expect(getStartAt(parseTokyo(startedAt), minuteOfDay)).toBe(
    parseTokyo(expected),
  );
});

test.each([
  ['11T13:00:00', 14 * 60, '11T14:00:00'],
  ['11T23:30:00', 40, '12T00:40:00'],
  ['11T13:00:00', 12 * 60, '11T12:00:00'],
])('getEndAt(%s, %d) is %s', (startedAt, minuteOfDay, expected) => {
  expect(getEndAt(parseTokyo(startedAt), minuteOfDay)).toBe(
    parseTokyo(expected),
  );
});

test('an arrival that still fits the rescheduled visit is kept', () => {
  const expected = { startedAt: parseTokyo('11T12:45:00'), endedAt: null };

  expect(
    getRescheduledTimes(expected, VISIT, parseTokyo('11T13:20:00')),
  ).toEqual(expected);
});

test('an arrival on another day gives way to the rescheduled visit', () => {
  const times = { startedAt: parseTokyo('08T13:02:00'), endedAt: null };

  expect(getRescheduledTimes(times, VISIT, parseTokyo('11T13:05:00'))).toEqual({
    startedAt: parseTokyo('11T13:05:00'),
    endedAt: null,
  });
});

test('times across midnight keep their duration on another date', () => {
  const times = {
    startedAt: parseTokyo('11T23:30:00'),
    endedAt: parseTokyo('12T00:40:00'),
  };

  expect(shiftTimesToDate(times, '2027-01-08')).toEqual({
    startedAt: parseTokyo('08T23:30:00'),
    endedAt: parseTokyo('09T00:40:00'),
  });
});
