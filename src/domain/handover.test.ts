import { findHandover } from './handover';
import { createRecord, VOIDING } from './testSupport/records';

const expected = createRecord({ handoverNote: '仙骨部の発赤を写真で確認' });
const laterRecord = createRecord({ id: 'later', visitId: 'later-visit' });

test('findHandover returns the latest record with its note', () => {
  expect(findHandover([expected])).toBe(expected);
});

test('a later visit without a note ends the handover', () => {
  expect(findHandover([laterRecord, expected])).toBeUndefined();
});

test.each([
  ['draft', { ...laterRecord, status: 'draft' as const }],
  ['voided record', { ...laterRecord, voiding: VOIDING }],
  ['record of the same visit', { ...laterRecord, visitId: expected.visitId }],
])('a later %s does not end the handover', (_description, record) => {
  expect(findHandover([record, expected])).toBe(expected);
});

test('findHandover skips the excluded visit', () => {
  const actual = findHandover([laterRecord, expected], laterRecord.visitId);

  expect(actual).toBe(expected);
});

test('findHandover ignores a blank note', () => {
  const record = createRecord({ handoverNote: '\u3000\uFFFC' });

  expect(findHandover([record])).toBeUndefined();
});
