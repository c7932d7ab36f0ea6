import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Goal } from '@/rules/map/badges';

/** A badge's name, and what unlocks it. */
export function useBadgeText() {
  const { t } = useTranslation();
  return useCallback(
    (goal: Goal) => {
      const values = {
        needed: goal.needed,
        region:
          goal.kind === 'region' ? t(`arenas.regions.${goal.region}`) : '',
      };
      return {
        title: t(`map.badges.${goal.kind}.title`, values),
        condition: t(`map.badges.${goal.kind}.condition`, values),
      };
    },
    [t],
  );
}
