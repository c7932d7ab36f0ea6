import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { gameTest, meaningsOf, type GameTerm } from '@/rules/search/gameSearch';
import { groupBy, memoized } from '@/utils/collections';

/** A term with a greater share of all games fills a page sooner than its days could be listed. */
const COMMON_SHARE = 0.2;

const allDays = memoized((catalog: Catalog) => [...catalog.gamesByDay.keys()]);

/** Each team's and arena's games. */
export const gameIndex = memoized((catalog: Catalog) => {
  const emptyLists = (ids: Iterable<string>) =>
    new Map<string | null | undefined, Game[]>([...ids].map(id => [id, []]));
  const byTeam = emptyLists(catalog.teams.keys());
  const byArena = emptyLists(catalog.arenas.keys());
  for (const game of catalog.games.values()) {
    byTeam.get(game.homeTeamId)?.push(game);
    byTeam.get(game.awayTeamId)?.push(game);
    byArena.get(game.arenaId)?.push(game);
  }
  return { byTeam, byArena };
});

const byDay = memoized((games: Game[]) => groupBy(games, game => game.date));

export const teamGamesByDay = (catalog: Catalog, teamId: string) =>
  byDay(gameIndex(catalog).byTeam.get(teamId) ?? []);

/** The days of the rarest term's games that meet the other terms too. */
function daysOfNames(catalog: Catalog, terms: GameTerm[]): string[] {
  const sized = terms.map(term => {
    const { byTeam, byArena } = gameIndex(catalog);
    const lists = term.subjects.map(
      ({ meaning: { team, arena, games = [] } }) =>
        byTeam.get(team) ?? byArena.get(arena) ?? [...games],
    );
    return { term, lists, size: sumBy(lists, games => games.length) };
  });
  const rarest = minBy(sized, ({ size }) => size);
  if (!rarest || rarest.size > catalog.games.size * COMMON_SHARE) {
    return allDays(catalog);
  }
  const games = terms
    .filter(term => term !== rarest.term)
    .reduce(
      (left, term) => left.filter(gameTest(term, [])),
      ([] as Game[]).concat(...rarest.lists),
    );
  return [...new Set(games.map(game => game.date))].sort();
}

const searchedDays = memoized((catalog: Catalog) =>
  memoized((terms: GameTerm[]) => {
    const names = terms.filter(({ subjects }) =>
      subjects.every(({ meaning }) => !meaning.period && !meaning.side),
    );
    return meaningsOf(terms, 'period').reduce(
      (days: string[], includes) => days.filter(includes),
      daysOfNames(catalog, names),
    );
  }),
);

/** The days, oldest first, on which a search can have games. One search is asked for in several views, so they are kept. */
export const daysToSearch = (catalog: Catalog, terms?: GameTerm[]): string[] =>
  terms ? searchedDays(catalog)(terms) : allDays(catalog);
