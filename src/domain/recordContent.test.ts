import {
  createEmptyContent,
  validateDraft,
  validateSubmission,
} from './recordContent';

const EMPTY_CONTENT = createEmptyContent({
  startedAt: '2027-01-11T04:00:00.000Z',
  endedAt: null,
});

test('an empty draft is valid', () => {
  expect(validateDraft(EMPTY_CONTENT)).toEqual({});
});

test('a draft cannot end before it starts', () => {
  const content = { ...EMPTY_CONTENT, endedAt: '2027-01-11T03:00:00.000Z' };

  expect(validateDraft(content)).toEqual({ endedAt: 'end_before_start' });
});

test.each([
  [20_000, {}],
  [20_001, { body: 'too_long' }],
])('a body of %d surrogate pairs gives %j', (characterCount, expected) => {
  const content = { ...EMPTY_CONTENT, body: '𠮷'.repeat(characterCount) };

  expect(validateDraft(content)).toEqual(expected);
});

test('a submission needs text and billing', () => {
  const content = { ...EMPTY_CONTENT, body: '\uFFFC　' };

  expect(validateSubmission(content, false)).toEqual({
    body: 'required',
    billingEntries: 'required',
  });
});

test('the submission of a cancelled visit needs no billing', () => {
  const content = { ...EMPTY_CONTENT, body: '不在。' };

  expect(validateSubmission(content, true)).toEqual({});
});
