/** A Japanese keyboard offers the long vowel mark and several dashes for a hyphen. */
const DASH_PATTERN = /[\u2010-\u2015\u2212ー]/g;

/** Converts full-width characters to ASCII and dashes to hyphens, and trims. */
export function normalizeTypedNumbers(text: string): string {
  return text.normalize('NFKC').replace(DASH_PATTERN, '-').trim();
}
