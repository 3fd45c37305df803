/** Dictation leaves U+FFFC behind; `\s` covers the full-width space. */
const BLANK_PATTERN = /^[\s\uFFFC\u200B]*$/;

export function isBlank(text: string | null | undefined): boolean {
  return BLANK_PATTERN.test(text ?? '');
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
