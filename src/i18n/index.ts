import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export type Language = 'ja' | 'en';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so messages never use i18next's `count` option.
void i18n.use(initReactI18next).init({
  lng: 'ja',
  resources: { ja: { translation: ja }, en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ja';
}
