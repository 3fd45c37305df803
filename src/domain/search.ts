/** The server builds the same keys; testdata/search-cases.json holds both to one behavior. */
import type { Patient } from '../api/schema.generated';
import nameVariants from './nameVariants.generated.json';
import { normalizeTypedNumbers } from './typedNumbers';

const STANDARD_KANJI: Partial<Record<string, string>> = nameVariants;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Whitespace and variation selectors. */
const IGNORED_PATTERN = /\s|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;

/** Bank and insurer records write small kana in full size, and ぢ and づ sound like じ and ず. */
const STANDARD_KANA: Partial<Record<string, string>> = {
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
  っ: 'つ',
  ゃ: 'や',
  ゅ: 'ゆ',
  ょ: 'よ',
  ゎ: 'わ',
  ゕ: 'か',
  ゖ: 'け',
  ぢ: 'じ',
  づ: 'ず',
};

function toHiragana(character: string): string {
  return character >= 'ァ' && character <= 'ヶ'
    ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    : character;
}

function foldCharacter(character: string): string {
  const hiragana = toHiragana(character);
  return STANDARD_KANA[hiragana] ?? STANDARD_KANJI[character] ?? hiragana;
}

/**
 * Folds width, case, kana script and spelling, kanji variants, dashes, spaces and invisible
 * characters. The key is for matching only: it does not sort in kana order.
 */
export function toSearchKey(text: string): string {
  const normalizedText = normalizeTypedNumbers(text)
    .toLowerCase()
    .replace(IGNORED_PATTERN, '');
  return Array.from(normalizedText, foldCharacter).join('');
}

export function matchesPatient(
  patient: Pick<Patient, 'name' | 'kana' | 'patientNo'>,
  query: string,
): boolean {
  const queryKey = toSearchKey(query);
  return [patient.name, patient.kana, patient.patientNo].some(text =>
    toSearchKey(text).includes(queryKey),
  );
}
