// The app's i18next, ready as soon as it is imported, so the first frame is already translated.
import 'intl-pluralrules';
import { LANGUAGES, pickLanguage, type Language } from '@hereabouts/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export function deviceLanguage(): Language {
  return pickLanguage(getLocales().map((locale) => locale.languageTag));
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: LANGUAGES[0],
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
