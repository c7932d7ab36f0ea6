import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useToday } from '@/hooks/useToday';
import {
  filtersFromParams,
  paramsOf,
  withFilter,
  type ScheduleFilters,
} from '@/rules/schedule/scheduleFilters';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import type { TabRoutes } from '@/type/navigation';

export type ScheduleTab = BottomTabScreenProps<TabRoutes, 'Schedule'>;

/** The filters live in the route, so that a browser's address always names the list. */
export function useRouteFilters() {
  const navigation = useNavigation<ScheduleTab['navigation']>();
  const { params } = useRoute<ScheduleTab['route']>();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const filters = useMemo(
    () => filtersFromParams(params ?? {}, favouriteId, catalog, today),
    [params, favouriteId, catalog, today],
  );
  const setFilters = (next: ScheduleFilters) =>
    navigation.setParams(paramsOf(next));

  // Without params the list follows the favourite team by itself.
  const followFavourite = useEffectEvent((team: string | null) => {
    if (params) {
      setFilters(withFilter(filters, { team }, catalog, today));
    }
  });
  useEffect(
    () =>
      useSettings.subscribe(({ favouriteTeamId }, before) => {
        if (favouriteTeamId !== before.favouriteTeamId) {
          followFavourite(favouriteTeamId);
        }
      }),
    [],
  );

  return [filters, setFilters] as const;
}
