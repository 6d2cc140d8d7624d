import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';
import { km } from '@/locales/km';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'km',
  resources: { en: { translation: en }, km: { translation: km } },
  initAsync: false,
  showSupportNotice: false,
  // React renders values as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
