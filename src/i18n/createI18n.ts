import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/language';
import { GERMAN_TEXTS } from './locales/de';
import { ENGLISH_TEXTS } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_TEXTS;
  }
}

const RESOURCES: Record<Language, typeof ENGLISH_TEXTS> = {
  de: GERMAN_TEXTS,
  en: ENGLISH_TEXTS,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
