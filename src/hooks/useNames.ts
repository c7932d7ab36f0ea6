import { useMemo } from 'react';

import { seasonOf } from '@contract/season';

import { arenaName, directoryOf, teamNames } from '@/rules/content/directory';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';

import { useLanguage } from './useLanguage';

/** Teams and arenas by id, with their names in the app's language. */
export function useNames() {
  const catalog = useContent(state => state.catalog);
  const teams = useLogbook(logbook => logbook.teams);
  const arenas = useLogbook(logbook => logbook.arenas);
  const language = useLanguage();
  return useMemo(() => {
    const directory = directoryOf(catalog, { teams, arenas });
    return {
      directory,
      arena: (id: string) => arenaName(directory.arena(id), language),
      /** The names that the team had on that day, or today's. */
      team: (id: string, day?: string | null) => {
        const team = directory.team(id);
        const season = day ? seasonOf(day) : undefined;
        return { ...teamNames(team, language, season), colour: team.colour };
      },
    };
  }, [catalog, teams, arenas, language]);
}
