import {
  appendItemDraft,
  isValidItemDraft,
  moveItemDraft,
  parseChoices,
  toItemDraft,
  toTemplateItem,
  validateItemDraft,
  type ItemDraft,
} from './templateDraft';

function createDraft(overrides: Partial<ItemDraft>): ItemDraft {
  return {
    key: 0,
    label: '皮膚の状態',
    text: '',
    choices: '',
    storedChoices: [],
    ...overrides,
  };
}

test.each([
  ['異常なし、発赤､創傷', ['異常なし', '発赤', '創傷']],
  ['異常なし、発赤、創傷\n', ['異常なし', '発赤', '創傷']],
  ['なし\r\n\r\n発赤、創傷、', ['なし', '発赤', '創傷']],
  ['500mL、1,000mL', ['500mL', '1,000mL']],
  ['intact\nred, not broken', ['intact', 'red, not broken']],
  ['発赤、　発赤', ['発赤']],
  ['　', []],
])('parseChoices(%j) is %j', (text, expected) => {
  expect(parseChoices(text)).toEqual(expected);
});

test.each([
  { label: '転倒なし', text: '転倒なし。' },
  { label: '疼痛', text: '', choices: ['なし', '自制内'] },
  { label: '頓服', text: '', choices: ['あり、効果なし'] },
])('an unedited draft of $label converts back to its item', expected => {
  expect(toTemplateItem(toItemDraft(expected, 0))).toEqual(expected);
});

test.each([
  [['発赤', '創傷'], '、乾燥', ['発赤', '創傷', '乾燥']],
  [['あり、効果なし'], '\nなし、不明', ['あり、効果なし', 'なし', '不明']],
])(
  'the stored choices %j followed by %j are %j',
  (choices, suffix, expected) => {
    const draft = toItemDraft({ label: '観察', text: '', choices }, 0);

    const actual = toTemplateItem({
      ...draft,
      choices: draft.choices + suffix,
    });

    expect(actual.choices).toEqual(expected);
  },
);

test('appendItemDraft uses a key that no item has', () => {
  const drafts = [createDraft({ key: 2 }), createDraft({ key: 0 })];

  expect(appendItemDraft(drafts).map(({ key }) => key)).toEqual([2, 0, 3]);
});

test.each([
  [-1, [1, 0, 2]],
  [1, [0, 2, 1]],
] as const)('moveItemDraft by %d yields the order %j', (offset, expected) => {
  const drafts = [0, 1, 2].map(key => createDraft({ key }));

  const actual = moveItemDraft(drafts, 1, offset);

  expect(actual.map(({ key }) => key)).toEqual(expected);
});

test('an item with text needs a label', () => {
  const actual = validateItemDraft(createDraft({ label: '　', text: '発赤' }));

  expect(actual.label).toEqual({ kind: 'required' });
});

test('an empty item is valid', () => {
  expect(isValidItemDraft(createDraft({ label: '' }))).toBe(true);
});

test.each([
  [
    'tooManyChoices',
    Array.from({ length: 21 }, (_, index) => index).join('、'),
  ],
  ['choiceTooLong', 'あ'.repeat(101)],
])('validateItemDraft reports %s', (expected, choices) => {
  const actual = validateItemDraft(createDraft({ choices }));

  expect(actual.choices?.kind).toBe(expected);
});
