import emailCases from '../../testdata/email-cases.json';
import {
  isPasswordTooLong,
  isValidEmail,
  normalizeEmail,
  normalizeInvitationCode,
  parseVerificationCode,
} from './credentials';

test.each(emailCases)(
  'the email address $input is read as $expected',
  ({ input, expected }) => {
    const actual = isValidEmail(input) ? normalizeEmail(input) : null;

    expect(actual).toBe(expected);
  },
);

test.each([
  ['a', 72, false],
  ['a', 73, true],
  ['あ', 24, false],
  ['あ', 25, true],
])(
  'isPasswordTooLong for %s repeated %d times is %j',
  (text, repeatCount, expected) => {
    expect(isPasswordTooLong(text.repeat(repeatCount))).toBe(expected);
  },
);

test.each([
  ['012', '012'],
  ['０１２３４５', '012345'],
  ['012 345', '012345'],
  ['10分間有効：012345', '012345'],
  ['0123456', '012345'],
  ['abc', ''],
])('parseVerificationCode(%j) is %j', (text, expected) => {
  expect(parseVerificationCode(text)).toBe(expected);
});

test('normalizeInvitationCode ignores invisible characters', () => {
  expect(normalizeInvitationCode('\u202AAB2CD3EF4G\u202C')).toBe('AB2CD3EF4G');
});

test('normalizeInvitationCode ignores width, case and separators', () => {
  expect(normalizeInvitationCode(' ａｂ２cdー3ef 4g ')).toBe('AB2CD3EF4G');
});
