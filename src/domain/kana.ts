/** The server applies the same rule; testdata/kana-cases.json holds both to one behavior. */
import { normalizeText } from './text';

const KANA_PATTERN = /^[ぁ-ゖゝゞァ-ヺヽヾー・\s]+$/;

/** Whether `text` is a reading: hiragana or katakana of either width, with spaces. */
export function isKana(text: string): boolean {
  return KANA_PATTERN.test(normalizeText(text));
}
