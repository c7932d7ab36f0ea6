import type { Game } from '@contract/content';

import type { Catalog } from './catalog';
import { groupBy, memoized } from './collections';
import { parseDay } from './dates';
import { officialScore } from './games';
import { fold, searchTextOf, wordsOf } from './search';

export type ScheduleView = 'upcoming' | 'finished';
export type Competition = 'league' | 'national';

/** Null leaves a filter open. */
export type GameFilters = {
  view: ScheduleView | null;
  season: string | null;
  /** `YYYY-MM`. */
  month: string | null;
  team: string | null;
  competition: Competition | null;
};

export type GameQuery = GameFilters & { text: string; today: string };

/** The places, in a season's list, of the games of each team, arena and so on. */
type Places = Map<string, number[]>;

// Built when a query first reaches a season, so that old seasons cost nothing until then.
const indexOf = memoized((games: Game[]) => {
  const teams: Places = new Map();
  const arenas: Places = new Map();
  const competitions: Places = new Map();
  const events: Places = new Map();
  const note = (places: Places, key: string, at: number) =>
    places.get(key)?.push(at) ?? places.set(key, [at]);
  games.forEach((game, at) => {
    note(teams, game.homeTeamId, at);
    note(teams, game.awayTeamId, at);
    note(competitions, game.competition, at);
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
  return { teams, arenas, competitions, eventTexts };
});

/** Gives the places of a season's games that meet it, in any number of lists. */
type Condition = (
  index: ReturnType<typeof indexOf>,
) => (number[] | undefined)[];

const searchTextsOf = memoized((items: Catalog['teams' | 'arenas']) =>
  [...items.values()].map(item => ({ id: item.id, text: searchTextOf(item) })),
);

function mentions(word: string, catalog: Catalog): Condition {
  const [teams = [], arenas = []] = [catalog.teams, catalog.arenas].map(items =>
    searchTextsOf(items).filter(({ text }) => text.includes(word)),
  );
  return index => [
    ...teams.map(({ id }) => index.teams.get(id)),
    ...arenas.map(({ id }) => index.arenas.get(id)),
    ...index.eventTexts
      .filter(({ text }) => text.includes(word))
      .map(({ at }) => at),
  ];
}

const MONTH_AND_DAY = /^(\d{1,2})[-/.月](\d{1,2})日?$/;
const VERSUS = /\s(?:vs?\.?|対|×)(?=\s|$)/gi;

/** Splits a search into names and the ending of a day: `2024-11-03` or `-11-03`. */
function readText(text: string) {
  const parts = text
    .normalize('NFKC')
    .replace(VERSUS, ' ')
    .split(/[\s、]+/);
  // Any leap year serves to read a day that has no year.
  const dayIn = (part: string) =>
    parseDay(part) ??
    parseDay(part.replace(MONTH_AND_DAY, '2000/$1/$2'))?.slice(4);
  const dayPart = parts.find(dayIn);
  return {
    dayEnding: dayPart && dayIn(dayPart),
    words: [
      ...new Set(wordsOf(parts.filter(part => part !== dayPart).join(' '))),
    ],
  };
}

/** The place of the first game on or after a day. */
function firstFrom(games: Game[], day: string): number {
  let [low, high] = [0, games.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((games[middle]?.date ?? day) < day) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

// Sorts after every day that begins with what it is added to.
const LAST = '~';

/** The stretch of a season's list that the view, the month and a searched day leave. */
function stretchOf(
  season: string,
  games: Game[],
  { view, month, today }: GameQuery,
  dayEnding: string | undefined,
) {
  const year = Number(season.slice(0, 4));
  const day = dayEnding?.startsWith('-')
    ? `${dayEnding >= '-07' ? year : year + 1}${dayEnding}`
    : dayEnding;
  const periods = [month ?? '', day ?? ''];
  const starts = [...periods, view === 'upcoming' ? today : ''];
  const ends = [...periods, view === 'finished' ? today : ''];
  return {
    start: Math.max(...starts.map(from => firstFrom(games, from))),
    end: Math.min(...ends.map(until => firstFrom(games, until + LAST))),
  };
}

function meetingAll(
  games: Game[],
  conditions: Condition[],
  { start, end }: { start: number; end: number },
): Game[] {
  if (conditions.length === 0 || start >= end) {
    return games.slice(start, end);
  }
  // How many conditions in a row each game has met.
  const met = new Uint16Array(games.length);
  conditions.forEach((condition, count) => {
    for (const places of condition(indexOf(games))) {
      for (const at of places ?? []) {
        if (met[at] === count) {
          met[at] = count + 1;
        }
      }
    }
  });
  const found: Game[] = [];
  let at = met.indexOf(conditions.length, start);
  for (; at >= 0 && at < end; at = met.indexOf(conditions.length, at + 1)) {
    found.push(...games.slice(at, at + 1));
  }
  return found;
}

/** Latest day first, each day still in playing order. Today's games count once they have a result. */
const asFinished = (games: Game[], today: string) =>
  [...groupBy(games, game => game.date)]
    .reverse()
    .flatMap(([day, sameDay]) =>
      day === today ? sameDay.filter(officialScore) : sameDay,
    );

/**
 * The games that pass every filter and match every word, nearest to today
 * first; without a view, in playing order. It stops after the season in which
 * it has `enough`, and `more` says whether seasons were left unread.
 */
export function findGames(
  catalog: Catalog,
  query: GameQuery,
  enough = Infinity,
): { games: Game[]; more: boolean } {
  const { view, team, competition, today } = query;
  const { words, dayEnding } = readText(query.text);
  const conditions = words.map(word => mentions(word, catalog));
  if (team) {
    conditions.push(index => [index.teams.get(team)]);
  }
  if (competition) {
    conditions.push(index => [index.competitions.get(competition)]);
  }
  const seasons = [...catalog.gamesBySeason].filter(
    ([season]) => query.season === null || season === query.season,
  );
  let games: Game[] = [];
  for (const [season, all] of view === 'finished'
    ? seasons.reverse()
    : seasons) {
    if (games.length >= enough) {
      return { games, more: true };
    }
    const stretch = stretchOf(season, all, query, dayEnding);
    const found = meetingAll(all, conditions, stretch);
    games = games.concat(
      view === 'finished' ? asFinished(found, today) : found,
    );
  }
  return { games, more: false };
}
