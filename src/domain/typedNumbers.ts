import { normalizeText } from './text';

/** A Japanese keyboard offers the long vowel mark and several dashes for a hyphen. */
const DASH_PATTERN = /[\u2010-\u2015\u2212ー]/g;

/** Applies `normalizeText`, converts dashes to hyphens, and trims. */
export function normalizeTypedNumbers(text: string): string {
  return normalizeText(text).replace(DASH_PATTERN, '-').trim();
}
