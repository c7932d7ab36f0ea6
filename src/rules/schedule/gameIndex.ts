import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { fold, searchTextOf } from '@/rules/search/search';
import { memoized } from '@/utils/collections';

/** The places, in a season's list, of the games of each team, arena and so on. */
type Places = Map<string, number[]>;

function note(places: Places, key: string, at: number) {
  const known = places.get(key);
  if (known) {
    known.push(at);
  } else {
    places.set(key, [at]);
  }
}

// Built when a query first reaches a season, so that old seasons cost nothing until then.
const indexOf = memoized((games: Game[]) => {
  const teams: Places = new Map();
  const arenas: Places = new Map();
  const competitions: Places = new Map();
  const years: Places = new Map();
  const events: Places = new Map();
  games.forEach((game, at) => {
    note(teams, game.homeTeamId, at);
    note(teams, game.awayTeamId, at);
    note(competitions, game.competition, at);
    note(years, game.date.slice(0, 4), at);
    if (game.arenaId) {
      note(arenas, game.arenaId, at);
    }
    if (game.event) {
      note(events, `${game.event} ${game.eventEn ?? ''}`, at);
    }
  });
  const eventTexts = [...events].map(([name, at]) => ({
    text: fold(name),
    at,
  }));
  return { teams, arenas, competitions, years, eventTexts };
});

/** Gives the places of a season's games that meet it, in any number of lists. */
type Condition = (
  index: ReturnType<typeof indexOf>,
) => (number[] | undefined)[];

const searchTextsOf = memoized((items: Catalog['teams' | 'arenas']) =>
  [...items.values()].map(item => ({ id: item.id, text: searchTextOf(item) })),
);

/** Folds every name now, so that the first keystroke need not. */
export function prepareSearch({ teams, arenas }: Catalog): void {
  [teams, arenas].forEach(searchTextsOf);
}

/** Met by a game that has the folded word in a team, its arena or its tournament, or as its year. */
export function mentions(word: string, catalog: Catalog): Condition {
  const having = ({ text }: { text: string }) => text.includes(word);
  const teams = searchTextsOf(catalog.teams).filter(having);
  const arenas = searchTextsOf(catalog.arenas).filter(having);
  return index => [
    ...teams.map(({ id }) => index.teams.get(id)),
    ...arenas.map(({ id }) => index.arenas.get(id)),
    ...index.eventTexts.filter(having).map(({ at }) => at),
    index.years.get(word),
  ];
}

/** The games of a season, from `start` up to `end`, that meet every condition. */
export function meetingAll(
  games: Game[],
  conditions: Condition[],
  { start, end }: { start: number; end: number },
): Game[] {
  if (conditions.length === 0 || start >= end) {
    return games.slice(start, end);
  }
  const placeLists = conditions.map(condition => condition(indexOf(games)));
  if (!placeLists.every(lists => lists.some(Boolean))) {
    return [];
  }
  // How many conditions in a row each game has met.
  const met = new Uint16Array(end);
  for (const [count, lists] of placeLists.entries()) {
    for (const places of lists) {
      places?.forEach(at => {
        if (met[at] === count) {
          met[at] = count + 1;
        }
      });
    }
    if (!met.includes(count + 1, start)) {
      return [];
    }
  }
  const found: Game[] = [];
  let at = met.indexOf(conditions.length, start);
  for (let game = games[at]; game; game = games[at]) {
    found.push(game);
    at = met.indexOf(conditions.length, at + 1);
  }
  return found;
}
