import { listMissingStarterTemplates } from './starterTemplates';

test('listMissingStarterTemplates omits the names that already exist', () => {
  const actual = listMissingStarterTemplates([
    { name: '基本観察' },
    { name: '服薬' },
    { name: '看取り' },
  ]);

  expect(actual.map(({ name }) => name)).toEqual([
    '褥瘡・創傷ケア',
    '排泄',
    'リハビリ',
  ]);
});
