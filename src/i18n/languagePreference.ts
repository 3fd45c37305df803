import type { KeyValueStorage } from '../services/types';
import type { Language } from '.';

export const LANGUAGE_PREFERENCES = ['device', 'ja', 'en'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** Belongs to the phone, not to a staff member, so it also applies before signing in. */
const STORAGE_KEY = 'languagePreference';

/** Japanese is the default for every `deviceLocale` but English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLocale: string,
): Language {
  if (preference !== 'device') {
    return preference;
  }
  return /^en([-_]|$)/i.test(deviceLocale) ? 'en' : 'ja';
}

/** Unreadable storage yields `device`, so that the storage error itself can be shown. */
export async function loadLanguagePreference(
  storage: KeyValueStorage,
): Promise<LanguagePreference> {
  const storedValue = await storage.getItem(STORAGE_KEY).catch(() => null);
  return LANGUAGE_PREFERENCES.find(value => value === storedValue) ?? 'device';
}

export function saveLanguagePreference(
  storage: KeyValueStorage,
  preference: LanguagePreference,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, preference);
}
