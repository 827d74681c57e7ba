import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next applies English plural rules to every language.
 * A Japanese string with a count therefore needs both `_one` and `_other`.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
