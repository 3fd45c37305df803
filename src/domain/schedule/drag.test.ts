import { getEdgeScrollSpeed, snapStartMinute } from './drag';

test.each([
  { startMinute: 780, offsetMin: 43, expected: 825 },
  { startMinute: 782, offsetMin: 10, expected: 790 },
  { startMinute: 782, offsetMin: -2, expected: 782 },
  { startMinute: 30, offsetMin: -90, expected: 0 },
  { startMinute: 1400, offsetMin: 90, expected: 1435 },
])(
  'snapStartMinute moves $startMinute by $offsetMin to $expected',
  ({ startMinute, offsetMin, expected }) => {
    expect(snapStartMinute(startMinute, offsetMin)).toBe(expected);
  },
);

test.each([
  { case: 'mid-viewport', position: 200, translation: 100, expected: 0 },
  { case: 'near the end', position: 200, translation: 272, expected: 0.25 },
  { case: 'past the start', position: 200, translation: -300, expected: -0.5 },
  { case: 'held at an edge', position: 490, translation: 4, expected: 0 },
  { case: 'leaving an edge', position: 490, translation: -20, expected: 0 },
])(
  'getEdgeScrollSpeed returns $expected for a pointer $case',
  ({ position, translation, expected }) => {
    expect(getEdgeScrollSpeed(position, translation, 500)).toBe(expected);
  },
);
