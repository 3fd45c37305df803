import { parseDuration } from './duration';

test.each([
  ['20', 20],
  ['90', 90],
  ['４５', 45],
  [' 45分　', 45],
])('parseDuration reads "%s" as %d', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each(['19', '91', '', '30.5', '-30', '3e1'])(
  'parseDuration rejects "%s"',
  text => {
    expect(parseDuration(text)).toBeNull();
  },
);
