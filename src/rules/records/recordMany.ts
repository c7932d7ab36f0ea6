import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { findGames, type GameQuery } from '@/rules/schedule/findGames';
import { calledOff } from '@/rules/schedule/games';
import type { Logbook } from '@/type/logbook';

import { BLANK_FORM, withArena, withGame } from './recordForm';
import { recordOfGame } from './records';
import { validateForm, type RecordFields } from './validateRecord';

/** Whether a fan can have been at the game by today. */
export const wasPlayed = (game: Game, today: string): boolean =>
  game.date <= today && calledOff(game) === null;

const isRecordable = (game: Game, today: string, records: Logbook['records']) =>
  wasPlayed(game, today) && !recordOfGame(records, game);

export type Batch = {
  gameIds: Iterable<string>;
  /** The fan's answers, by game, where the schedule has no arena. */
  arenas: ReadonlyMap<string, string>;
  favouriteTeamId: string | null;
  today: string;
};

export type BatchPlan = {
  ready: RecordFields[];
  needArena: Game[];
  /** Recorded already, or called off or withdrawn since they were selected. */
  skipped: number;
};

/** Sorts the selected games into records, each as the editor would save it, and the rest. */
export function planBatch(
  { gameIds, arenas, favouriteTeamId, today }: Batch,
  catalog: Catalog,
  records: Logbook['records'],
): BatchPlan {
  const plan: BatchPlan = { ready: [], needArena: [], skipped: 0 };
  for (const id of new Set(gameIds)) {
    const game = catalog.games.get(id);
    if (!game || !isRecordable(game, today, records)) {
      plan.skipped += 1;
      continue;
    }
    const picked = withGame(BLANK_FORM, game, favouriteTeamId);
    const answer = game.arenaId === null ? arenas.get(id) : undefined;
    const form = answer ? withArena(picked, answer) : picked;
    const { fields, errors } = validateForm(form, { today, catalog });
    if (fields) {
      plan.ready.push(fields);
    } else if (errors.arenaId) {
      plan.needArena.push(game);
    } else {
      plan.skipped += 1;
    }
  }
  return plan;
}

/** A club's games over a few seasons. A longer list is not one that a fan has been to. */
const MOST_AT_ONCE = 300;

/** What "Select all" takes: the unrecorded games of a list that a team, an arena or a search has narrowed. */
export function selectableAtOnce(
  catalog: Catalog,
  query: GameQuery,
  records: Logbook['records'],
): string[] {
  const { games } = findGames(catalog, query, MOST_AT_ONCE + 1);
  const narrowed = query.team || query.arena || query.terms?.length;
  return narrowed && games.length <= MOST_AT_ONCE
    ? games
        .filter(game => isRecordable(game, query.today, records))
        .map(game => game.id)
    : [];
}
