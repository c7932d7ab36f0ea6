import { useMemo } from 'react';

import { newestFirst } from '@/rules/records/records';
import {
  inSeason,
  statsOf,
  type Stats,
  type StatsContext,
} from '@/rules/stats/stats';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';

import { useNames } from './useNames';
import { useToday } from './useToday';

export function useStatsContext(): StatsContext {
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const home = useSettings(settings => settings.home);
  const catalog = useContent(state => state.catalog);
  const { directory } = useNames();
  const today = useToday();
  return useMemo(
    () => ({ teamId, home, catalog, directory, today }),
    [teamId, home, catalog, directory, today],
  );
}

/** Null is all time. */
export function useStats(season: string | null): Stats {
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const context = useStatsContext();
  return useMemo(
    () => statsOf(inSeason(records, season), context),
    [records, season, context],
  );
}
