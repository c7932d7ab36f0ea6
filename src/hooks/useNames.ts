import { useMemo } from 'react';

import type { Game } from '@contract/content';
import { seasonOf } from '@contract/season';

import { arenaName, directoryOf, teamNames } from '@/rules/content/directory';
import {
  gameTitle,
  recordTitle,
  type Titled,
} from '@/rules/schedule/gameTitle';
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
      /** The name that the arena had on that day, or today's. */
      arena: (id: string, day?: string | null) =>
        arenaName(directory.arena(id), language, day),
      /** The names that the team had on that day, or today's. */
      team: (id: string, day?: string | null) => {
        const team = directory.team(id);
        const season = day ? seasonOf(day) : undefined;
        return { ...teamNames(team, language, season), colour: team.colour };
      },
      /** The tournament and round; empty for an ordinary league game. */
      gameTitle: (game: Game) => gameTitle(game, language),
      /** The same for a record or a form, unless the fan typed a title. */
      recordTitle: (record: Titled) => recordTitle(record, catalog, language),
    };
  }, [catalog, teams, arenas, language]);
}
