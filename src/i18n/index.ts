import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { sideOf, type InOneLanguage } from './pairs';
import * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof texts> };
  }
}

i18next.use(initReactI18next).init({
  lng: 'ko',
  initAsync: false,
  resources: {
    ko: { translation: sideOf(texts, 0) },
    en: { translation: sideOf(texts, 1) },
  },
  interpolation: { escapeValue: false },
});
