import {
  appendText,
  findItemTexts,
  getItemText,
  removeText,
  replaceText,
} from './templateText';

const SKIN_ITEM = { label: '皮膚の状態', text: '', choices: ['良好', '発赤'] };

test.each([
  [{ label: '意識', text: '意識清明。' }, undefined, '意識清明。'],
  [{ label: '意識清明', text: ' ' }, undefined, '意識清明'],
  [SKIN_ITEM, '発赤', '皮膚の状態：発赤。'],
  [{ label: '皮膚', text: '皮膚の状態：' }, '発赤。', '皮膚の状態：発赤。'],
  [{ label: 'Skin', text: 'Skin:' }, 'intact', 'Skin: intact.'],
])('getItemText(%j, %s) is %s', (item, choice, expected) => {
  expect(getItemText(item, choice)).toBe(expected);
});

test.each([
  ['', 'B。'],
  ['\uFFFC', 'B。'],
  ['A。', 'A。\nB。'],
  ['A。\n', 'A。\nB。'],
])('appendText to %j gives %j', (body, expected) => {
  expect(appendText(body, 'B。')).toBe(expected);
});

test.each([
  ['B。\nC。', 'C。'],
  ['A。\nB。\nC。', 'A。\nC。'],
  ['A。\nB。', 'A。'],
  ['B。', ''],
  ['A。\nB。追記', 'A。\n追記'],
])('removeText from %j gives %j', (body, expected) => {
  expect(removeText(body, 'B。')).toBe(expected);
});

test.each([
  ['発熱なし', '発熱'],
  ['やや意識清明。', '意識清明。'],
  ['意識は清明。', '意識清明。'],
])('removeText keeps %s, an edit of %s', (body, text) => {
  expect(removeText(body, text)).toBe(body);
});

test('replaceText keeps the position of the text', () => {
  expect(replaceText('A。\nB。\nC。', 'B。', 'X。')).toBe('A。\nX。\nC。');
});

test('replaceText appends when the old text was edited', () => {
  expect(replaceText('B改。', 'B。', 'X。')).toBe('B改。\nX。');
});

test('findItemTexts finds the choice that the body holds', () => {
  const actual = findItemTexts('意識清明。\n皮膚の状態：発赤。', [SKIN_ITEM]);

  expect(actual).toEqual(['皮膚の状態：発赤。']);
});
