import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as ar from './locales/ar';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr, es, ar },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as Text, never as HTML.
  interpolation: { escapeValue: false },
});
