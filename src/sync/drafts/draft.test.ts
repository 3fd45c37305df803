import type { Visit } from '../../api/schema.generated';
import { createRecord } from '../../domain/testSupport/records';
import { createRecordDraft, updateDraftVisit } from './draft';

const POSTPONED_VISIT = {
  start: '2027-02-02T01:00:00.000Z',
  durationMin: 60,
  updatedAt: '2027-01-29T03:00:00.000Z',
} as Visit;
const STORED_DRAFT = createRecord({
  status: 'draft',
  startedAt: '2027-01-29T01:00:00.000Z',
  endedAt: '2027-01-29T02:00:00.000Z',
  updatedAt: '2027-01-29T00:00:00.000Z',
});
const TIME_MS = Date.parse('2027-02-02T08:00:00Z');

test('a stored draft with the planned times follows its postponed visit', () => {
  const actual = createRecordDraft(POSTPONED_VISIT, STORED_DRAFT, TIME_MS);

  expect(actual.content.startedAt).toBe(POSTPONED_VISIT.start);
});

test('a stored draft that was opened before the move follows it afterwards', () => {
  const visit = { ...POSTPONED_VISIT, start: STORED_DRAFT.startedAt };
  const draft = createRecordDraft(visit, STORED_DRAFT, TIME_MS);

  const actual = updateDraftVisit(draft, POSTPONED_VISIT, TIME_MS);

  expect(actual.content.startedAt).toBe(POSTPONED_VISIT.start);
});

test.each([
  ['is submitted', { status: 'submitted' }],
  ['has a duration of its own', { endedAt: '2027-01-29T01:50:00.000Z' }],
  ['was saved after the move', { updatedAt: '2027-01-29T04:00:00.000Z' }],
] as const)(
  'a stored record that %s keeps its times',
  (_description, overrides) => {
    const record = { ...STORED_DRAFT, ...overrides };

    const actual = createRecordDraft(POSTPONED_VISIT, record, TIME_MS);

    expect(actual.content.startedAt).toBe(STORED_DRAFT.startedAt);
  },
);
