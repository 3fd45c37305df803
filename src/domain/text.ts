/**
 * Dictation leaves U+FFFC behind, and pasted text holds zero-width spaces and directional marks.
 * The zero-width joiner is excluded, because emoji need it.
 */
const INVISIBLE_PATTERN =
  /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Removes invisible characters and converts to NFKC, which unifies character widths. */
export function normalizeText(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFKC');
}

export function isBlank(text: string | null | undefined): boolean {
  return removeInvisibleCharacters(text ?? '').trim() === '';
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
