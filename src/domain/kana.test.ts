import { isKana } from './kana';

test.each([
  ['やまだ はなこ', true],
  ['ヤマダ　タロウ', true],
  ['ﾔﾏﾀﾞ ﾀﾛｳ', true],
  ['ヴィクター・すゞき', true],
  ['山田 はなこ', false],
  ['yamada', false],
])('isKana("%s") is %s', (text, expected) => {
  expect(isKana(text)).toBe(expected);
});
