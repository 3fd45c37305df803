import { resolveLanguage } from './languagePreference';

test.each([
  ['device', 'ja-JP', 'ja'],
  ['device', 'en-US', 'en'],
  ['device', 'en_JP', 'en'],
  ['device', 'vi-VN', 'ja'],
  ['ja', 'en-US', 'ja'],
  ['en', 'ja-JP', 'en'],
] as const)('resolveLanguage(%s, %s) is %s', (preference, locale, expected) => {
  expect(resolveLanguage(preference, locale)).toBe(expected);
});
