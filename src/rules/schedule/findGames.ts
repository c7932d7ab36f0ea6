import type { Game } from '@contract/content';
import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import { fold, searchTextOf, wordsOf } from '@/rules/search/search';
import { parseDay } from '@/utils/dates';

import { involves, officialScore } from './games';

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

function mentions(word: string, catalog: Catalog) {
  const named = (items: Catalog['teams' | 'arenas']) =>
    new Set<string | null>(
      [...items.values()]
        .filter(item => searchTextOf(item).includes(word))
        .map(item => item.id),
    );
  const [teams, arenas] = [named(catalog.teams), named(catalog.arenas)];
  return (game: Game) =>
    teams.has(game.homeTeamId) ||
    teams.has(game.awayTeamId) ||
    arenas.has(game.arenaId) ||
    game.date.slice(0, 4) === word ||
    (game.event && fold(`${game.event} ${game.eventEn ?? ''}`).includes(word));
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
  const { view, season, month, team, competition, today } = query;
  const { words, periods } = readText(query.text);
  const tests = words.map(word => mentions(word, catalog));
  const days = [...catalog.gamesByDay].filter(
    ([day]) =>
      (view !== 'upcoming' || day >= today) &&
      (view !== 'finished' || day <= today) &&
      (!season || seasonOf(day) === season) &&
      (!month || day.startsWith(month)) &&
      periods.every(period =>
        day.startsWith(period, period[0] === '-' ? 4 : 0),
      ),
  );
  const wanted = (game: Game) =>
    (!team || involves(game, team)) &&
    (!competition || game.competition === competition) &&
    (view !== 'finished' || game.date < today || officialScore(game)) &&
    tests.every(test => test(game));

  const games: Game[] = [];
  for (const [, sameDay] of view === 'finished' ? days.reverse() : days) {
    if (games.length >= enough) {
      return { games, more: true };
    }
    games.push(...sameDay.filter(wanted));
  }
  return { games, more: false };
}
