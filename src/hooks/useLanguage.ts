import { useTranslation } from '@/i18n/useTranslation';
import type { Language } from '@/type/settings';

export const useLanguage = (): Language => useTranslation().language;
