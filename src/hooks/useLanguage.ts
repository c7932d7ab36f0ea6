import { useTranslation } from 'react-i18next';

import type { Language } from '@/type/settings';

export const useLanguage = (): Language =>
  useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
