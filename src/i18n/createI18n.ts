import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/settings';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
