import type { Game } from '@contract/content';
import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import { wordsOf } from '@/rules/search/search';
import { groupBy } from '@/utils/collections';
import { parseDay } from '@/utils/dates';

import { meetingAll, mentions } from './gameIndex';
import { officialScore } from './games';

export type ScheduleView = 'upcoming' | 'finished';
type Competition = 'league' | 'national';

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

const VERSUS = /\s(?:vs?\.?|対|×)(?=\s|$)/gi;
const YEAR_AND_MONTH = /^(\d{4})[-/.年](\d{1,2})月?$/;
const MONTH_AND_DAY = /^(\d{1,2})[-/.月](\d{1,2})日?$/;
const MONTH = /^(\d{1,2})月$/;

/** A typed day or month as `2024-11-03` or `2024-11`, or with no year as `-11-03` or `-11`. */
function periodIn(part: string): string | undefined {
  const completed = (pattern: RegExp, day: string) =>
    pattern.test(part) ? parseDay(part.replace(pattern, day)) : null;
  // Any leap year serves to read a day that has no year.
  return (
    parseDay(part) ??
    completed(YEAR_AND_MONTH, '$1/$2/1')?.slice(0, 7) ??
    completed(MONTH_AND_DAY, '2000/$1/$2')?.slice(4) ??
    completed(MONTH, '2000/$1/1')?.slice(4, 7)
  );
}

function readText(text: string) {
  const parts = text
    .normalize('NFKC')
    .replace(VERSUS, ' ')
    .split(/[\s、]+/);
  const names = parts.filter(part => !periodIn(part)).join(' ');
  return {
    periods: parts.flatMap(part => periodIn(part) ?? []),
    words: [...new Set(wordsOf(names))],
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

/** The stretch of a season's list that the view, the month and the searched dates leave. */
function stretchOf(
  season: string,
  games: Game[],
  { view, month, today }: GameQuery,
  searched: string[],
) {
  const year = Number(season.slice(0, 4));
  const inSeason = (period: string) =>
    [`${year}${period}`, `${year + 1}${period}`].find(
      dated => seasonOf(dated) === season,
    ) ?? period;
  const periods = [
    ...(month ? [month] : []),
    ...searched.map(period =>
      period.startsWith('-') ? inSeason(period) : period,
    ),
  ];
  const starts = view === 'upcoming' ? [...periods, today] : periods;
  const ends = view === 'finished' ? [...periods, today] : periods;
  return {
    start: Math.max(0, ...starts.map(from => firstFrom(games, from))),
    end: Math.min(
      games.length,
      ...ends.map(until => firstFrom(games, until + LAST)),
    ),
  };
}

/** The first `count` games, and the rest of the day on which they end. */
function earliest(games: Game[], count: number) {
  const lastDay = games[count - 1]?.date ?? '';
  const end = firstFrom(games, lastDay + LAST);
  return { taken: games.slice(0, end), more: end < games.length };
}

/** Likewise from the end: latest day first, each day still in playing order. Today's games count once they have a result. */
function latest(games: Game[], count: number, today: string) {
  const todayAt = firstFrom(games, today);
  const over = games
    .slice(0, todayAt)
    .concat(games.slice(todayAt).filter(officialScore));
  const start = firstFrom(over, over[over.length - count]?.date ?? '');
  const days = groupBy(over.slice(start), game => game.date);
  return { taken: [...days.values()].reverse().flat(), more: start > 0 };
}

/**
 * The games that pass every filter and match every word, nearest to today
 * first; without a view, in playing order. It stops after the day on which it
 * has `enough`, and `more` says whether it left any unread.
 */
export function findGames(
  catalog: Catalog,
  query: GameQuery,
  enough = Infinity,
): { games: Game[]; more: boolean } {
  const { team, competition, today } = query;
  const { words, periods } = readText(query.text);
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
  const backwards = query.view === 'finished';
  let games: Game[] = [];
  for (const [season, all] of backwards ? seasons.reverse() : seasons) {
    if (games.length >= enough) {
      return { games, more: true };
    }
    const stretch = stretchOf(season, all, query, periods);
    const found = meetingAll(all, conditions, stretch);
    if (found.length > 0) {
      const take = backwards ? latest : earliest;
      const { taken, more } = take(found, enough - games.length, today);
      games = games.concat(taken);
      if (more) {
        return { games, more };
      }
    }
  }
  return { games, more: false };
}
