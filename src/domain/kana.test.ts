import kanaCases from '../../testdata/kana-cases.json';
import { isKana } from './kana';

test.each(kanaCases)('isKana($input) is $expected', ({ input, expected }) => {
  expect(isKana(input)).toBe(expected);
});
