import { DATE_FORMATS } from '@/utils/dateFormats';

import { useLanguage } from './useLanguage';

/** Days and months as the app's language writes them. */
export const useDateFormat = () => DATE_FORMATS[useLanguage()];
