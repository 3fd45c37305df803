/** The server builds the same keys; testdata/search-cases.json holds both to one behavior. */
import type { Patient } from '../api/schema.generated';
import nameVariants from './nameVariants.generated.json';

const STANDARD_KANJI: Partial<Record<string, string>> = nameVariants;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Whitespace and variation selectors. */
const IGNORED_PATTERN = /\s|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;

function foldCharacter(character: string): string {
  return character >= 'ァ' && character <= 'ヶ'
    ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    : (STANDARD_KANJI[character] ?? character);
}

/** Folds width, case, kana script, kanji variants and spaces. The key is compared, never stored. */
export function toSearchKey(text: string): string {
  const normalizedText = text
    .normalize('NFKC')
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
