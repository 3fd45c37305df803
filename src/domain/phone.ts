/** The server applies the same rules; testdata/phone-cases.json holds both to one behavior. */
import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  type MetadataJson,
} from 'libphonenumber-js/core';
import japanMetadata from './phoneMetadata.generated.json';
import { normalizeTypedNumbers } from './typedNumbers';

const METADATA = japanMetadata as MetadataJson;
/** libphonenumber alone would also accept letters, an extension and a missing leading 0. */
const SYNTAX_PATTERN = /^\(?(0|\+81)[\d\s().-]+$/;

/** Returns the national format with hyphens, or null unless `text` is one Japanese number. */
export function parsePhoneNumber(text: string): string | null {
  const normalizedText = normalizeTypedNumbers(text);
  if (!SYNTAX_PATTERN.test(normalizedText)) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(
    normalizedText.replace(/[^\d+]/g, ''),
    'JP',
    METADATA,
  );
  return phoneNumber?.isValid() ? phoneNumber.formatNational() : null;
}

/** Returns the distinct Japanese numbers in free text, in the national format. */
export function findPhoneNumbers(text: string): string[] {
  // libphonenumber skips a number that touches a Latin letter, as in TEL03-1234-5678.
  const digitText = normalizeTypedNumbers(text).replace(/[a-z]/gi, ',');
  const matches = findPhoneNumbersInText(digitText, 'JP', METADATA);
  return [...new Set(matches.map(match => match.number.formatNational()))];
}
