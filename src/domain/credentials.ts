import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { LIMITS } from '../api/constraints.generated';
import { normalizeText } from './text';

export const VERIFICATION_CODE_LENGTH = 6;
export const INVITATION_CODE_LENGTH = 10;

/** bcrypt reads 72 bytes; the API states that as the password's `maxLength`. */
export const MAX_PASSWORD_BYTES = LIMITS.SignUpInput.password.maxLength;

const EMAIL_PATTERN = /^[!-?A-~]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${VERIFICATION_CODE_LENGTH}}`);
/** Spaces, and the dashes that a Japanese keyboard produces. */
const SEPARATOR_PATTERN = /[\s\-‐−ー]/g;

/** Converts what a Japanese keyboard types for `-` and `.`. The server does too; see testdata/email-cases.json. */
export function normalizeEmail(text: string): string {
  return normalizeText(text)
    .replace(/[ー−‐]/g, '-')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase();
}

export function isValidEmail(text: string): boolean {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}

export function isPasswordTooLong(password: string): boolean {
  return utf8ToBytes(password).length > MAX_PASSWORD_BYTES;
}

/** Returns the digits typed so far, or the code within a pasted sentence. */
export function parseVerificationCode(text: string): string {
  const halfWidthText = text.normalize('NFKC');
  return (
    halfWidthText.match(COMPLETE_CODE_PATTERN)?.[0] ??
    halfWidthText.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH)
  );
}

export function normalizeInvitationCode(text: string): string {
  return normalizeText(text).replace(SEPARATOR_PATTERN, '').toUpperCase();
}
