import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/type/settings';

import { en, ja } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function startTranslations(language: Language): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React never reads a string as markup.
    interpolation: { escapeValue: false },
  });
}
