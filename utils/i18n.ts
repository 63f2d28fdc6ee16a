import { createInstance, type i18n as I18n } from 'i18next';
import { de } from '../assets/locales/de';
import { en } from '../assets/locales/en';
import { es } from '../assets/locales/es';
import type { Language } from '../types/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES: readonly Language[] = ['en', 'de', 'es'];

export const createI18n = (): I18n => {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, de: { translation: de }, es: { translation: es } },
    // React Native renders strings as text. The PDF builder escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
