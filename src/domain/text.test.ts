import cases from '../../testdata/blank-text-cases.json';
import { countCharacters, isBlank } from './text';

test.each(cases)('isBlank($input) is $expected', ({ input, expected }) => {
  expect(isBlank(input)).toBe(expected);
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('𠮷田')).toBe(2);
});
