import { Cipher, generateSecretKey } from './cipher';

const cipher = new Cipher(generateSecretKey());

test.each([
  ['Japanese and astral characters', 'Ⅱ度 ① 37.0℃ 𠮷'],
  ['a lone surrogate', '\uD842'],
  ['the longest body', 'あ'.repeat(20_000)],
])('a value with %s decrypts unchanged', (_, body) => {
  const encrypted = cipher.encryptValue('name', { body });

  expect(cipher.decryptValue('name', encrypted)).toEqual({ body });
});

test('equal values encrypt differently', () => {
  expect(cipher.encryptValue('name', 1)).not.toBe(
    cipher.encryptValue('name', 1),
  );
});

test('a value does not decrypt under another name', () => {
  const encrypted = cipher.encryptValue('name', 1);

  expect(() => cipher.decryptValue('other', encrypted)).toThrow();
});

test('a value does not decrypt with another key', () => {
  const encrypted = new Cipher(generateSecretKey()).encryptValue('name', 1);

  expect(() => cipher.decryptValue('name', encrypted)).toThrow();
});
