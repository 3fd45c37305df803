import phoneCases from '../../testdata/phone-cases.json';
import { findPhoneNumbers, parsePhoneNumber } from './phone';

test.each(phoneCases)(
  'parsePhoneNumber converts "$input" to $expected',
  ({ input, expected }) => {
    expect(parsePhoneNumber(input)).toBe(expected);
  },
);

test.each([
  ['長男 山田 太郎 090-1234-5678', ['090-1234-5678']],
  ['長女（携帯）０９０ー１２３４ー５６７８', ['090-1234-5678']],
  ['TEL03-1234-5678（18時以降）', ['03-1234-5678']],
  ['長男 09012345678\n自宅 03(1234)5678', ['090-1234-5678', '03-1234-5678']],
  ['090-1234-5678 03-1234-5678', ['090-1234-5678', '03-1234-5678']],
  ['090-1234-5678、夜も 09012345678', ['090-1234-5678']],
  ['〒176-0002 桜台1-2-3 101号室', []],
])('findPhoneNumbers in %j returns %j', (text, expected) => {
  expect(findPhoneNumbers(text)).toEqual(expected);
});

test('findPhoneNumbers finds every number that the form stores', () => {
  const expected = [
    ...new Set(phoneCases.flatMap(phoneCase => phoneCase.expected ?? [])),
  ];

  expect(findPhoneNumbers(expected.join('\n'))).toEqual(expected);
});
