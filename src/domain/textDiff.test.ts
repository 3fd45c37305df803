import * as fc from 'fast-check';
import { compareTexts, mergeTexts, type TextSpan } from './textDiff';

const joinSpans = (spans: TextSpan[]) => spans.map(span => span.text).join('');

const listDifferences = (spans: TextSpan[]) =>
  spans.filter(span => span.differs).map(span => span.text);

const createLongText = (prefix: string) =>
  Array.from({ length: 3000 }, (_, index) => `${prefix}${index}です。`).join(
    '',
  );

test('compareTexts marks the sentences that only one side has', () => {
  const actual = compareTexts(
    '意識清明。体温37.8。\n家族に説明。',
    '意識清明。体温37.3。\n家族に説明。',
  );

  expect(listDifferences(actual.local)).toEqual(['体温37.8。']);
  expect(listDifferences(actual.saved)).toEqual(['体温37.3。']);
});

test('compareTexts splits English text after each sentence', () => {
  const actual = compareTexts('Alert. Temp 37.8. Rested.', 'Alert. Rested.');

  expect(listDifferences(actual.local)).toEqual([' Temp 37.8.']);
});

test('compareTexts marks one changed sentence in a long text', () => {
  const text = createLongText('所見');

  const actual = compareTexts(text, text.replace('所見1500', '変更'));

  expect(listDifferences(actual.saved)).toEqual(['変更です。']);
});

test('compareTexts marks unrelated long texts as a whole', () => {
  const local = createLongText('甲');

  const actual = compareTexts(local, createLongText('乙'));

  expect(actual.local).toEqual([{ text: local, differs: true }]);
});

test('compareTexts loses no character of either text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'あ𠮷a。. \n\r\u2028') });
  fc.assert(
    fc.property(text, text, (local, saved) => {
      const actual = compareTexts(local, saved);

      expect(joinSpans(actual.local)).toBe(local);
      expect(joinSpans(actual.saved)).toBe(saved);
    }),
    { seed: 1 },
  );
});

test.each([
  ['A。\nB。', 'A。\nC。', 'A。\nB。\nC。'],
  ['A。\nB。', 'A。', 'A。\nB。'],
  ['血圧128', '72歳', '血圧128\n72歳'],
  ['', 'C。', 'C。'],
])('mergeTexts(%j, %j) is %j', (local, saved, expected) => {
  expect(mergeTexts(local, saved)).toBe(expected);
});
