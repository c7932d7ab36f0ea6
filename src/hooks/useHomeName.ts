import { useTranslation } from 'react-i18next';

import { homeName } from '@/rules/map/homePlaces';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';

import { useLanguage } from './useLanguage';

/** Null while no home is set. */
export function useHomeName(): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const home = useSettings(settings => settings.home);
  const arenas = useContent(state => state.catalog.arenas);
  return home && (homeName(home, arenas, language) || t('map.home.located'));
}
