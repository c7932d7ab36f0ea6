import { useTranslation } from 'react-i18next';

import type { Language } from '@/type/settings';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}
