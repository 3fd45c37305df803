/** The server applies the same rules; testdata/phone-cases.json holds both to one behavior. */
import {
  parsePhoneNumberFromString,
  type MetadataJson,
} from 'libphonenumber-js/core';
import japanMetadata from './phoneMetadata.generated.json';
import { normalizeTypedNumbers } from './typedNumbers';

const METADATA = japanMetadata as MetadataJson;
/** libphonenumber alone would also accept letters, an extension and a missing leading 0. */
const SYNTAX_PATTERN = /^\(?(0|\+81)[\d\s().-]+$/;
/**
 * 0 or +81 and three or four groups of digits, which are not part of a longer number. libphonenumber's own
 * text search joins adjacent digits to a number, or reads them as its extension.
 */
const CANDIDATE_PATTERN =
  /(?<!\d-?)(\+81[ -]?\(?0?\)?|0)[1-9]\d{0,3}[ ().-]*\d{1,4}[ ().-]*(\d{3,4}|\d\d-\d\d)(?!-?\d)/g;
/** List markers such as ① and ❶. NFKC converts some of them to digits. */
const ENCLOSED_NUMBER_PATTERN = /[\u2460-\u24FF\u2776-\u2793]/g;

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
  const normalizedText = normalizeTypedNumbers(
    text.replace(ENCLOSED_NUMBER_PATTERN, '\n'),
  );
  const candidates = normalizedText.match(CANDIDATE_PATTERN) ?? [];
  return [
    ...new Set(
      candidates.flatMap(candidate => parsePhoneNumber(candidate) ?? []),
    ),
  ];
}
