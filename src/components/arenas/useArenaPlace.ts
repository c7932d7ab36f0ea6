import { useTranslation } from 'react-i18next';

import type { Arena } from '@contract/content';

import { useLanguage } from '@/hooks/useLanguage';
import { placeOf } from '@/rules/content/prefectures';

/** An arena's prefecture and city or, abroad, its city and country. */
export function useArenaPlace(arena: Arena): string {
  const { t } = useTranslation();
  const city = placeOf(arena, useLanguage());
  if (arena.region !== null) {
    return city;
  }
  // Hermes has no Intl.DisplayNames.
  const countries: Partial<Record<string, string>> = t('arenas.countries', {
    returnObjects: true,
  });
  const country = countries[arena.country] ?? arena.country;
  return city ? t('arenas.cityAbroad', { city, country }) : country;
}
