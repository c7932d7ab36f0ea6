import { uniqBy } from 'es-toolkit';

import { type Game, KNOWN_COMPETITIONS } from '../../contract/content';
import { dayInJapan } from './dates';
import type { Finding, Place } from './findings';
import type { GameCells } from './games';
import type { Sourced } from './load';

export const isFutureResult = (
  game: GameCells,
  today = dayInJapan(Date.now()),
): boolean => game.status === 'final' && game.date > today;

export function futureResults(games: Iterable<Sourced<GameCells>>): Finding[] {
  const today = dayInJapan(Date.now());
  return [...games]
    .filter(({ value }) => isFutureResult(value, today))
    .map(({ value, place }) => ({
      ...place,
      column: 'homeScore',
      cause: `${value.date} is in the future, so ${value.homeScore}-${value.awayScore} cannot be its result: leave both scores empty, or correct the date`,
    }));
}

/** Two teams meet at most once a day. */
export const meetingOf = (date: string, home: string, away: string): string =>
  home < away ? `${date} ${home} ${away}` : `${date} ${away} ${home}`;

/** Notes on games that are valid, but more often a slip. */
export function likelySlips(
  games: Game[],
  placeOf: (id: string) => Place | undefined,
): Finding[] {
  const note = (game: Game, column: string, cause: string) => {
    const place = placeOf(game.id);
    return place ? [{ ...place, column, cause }] : [];
  };
  const ties = games.filter(
    game =>
      game.competition === 'league' &&
      game.status === 'final' &&
      game.homeScore === game.awayScore,
  );
  const meetings = new Map<string, Game[]>();
  for (const game of games.filter(({ status }) => status !== 'postponed')) {
    const meeting = meetingOf(game.date, game.homeTeamId, game.awayTeamId);
    meetings.set(meeting, [...(meetings.get(meeting) ?? []), game]);
  }
  const hidden = games.filter(
    game => !KNOWN_COMPETITIONS.has(game.competition),
  );
  return [
    ...ties.flatMap(game =>
      note(
        game,
        'homeScore',
        `${game.id} is tied at ${game.homeScore}, but a league game always has a winner`,
      ),
    ),
    ...[...meetings.values()]
      .filter(same => same.length > 1)
      .flatMap(same => {
        const ids = same.map(game => game.id).join(' and ');
        const cause = `${ids} have the same day and teams, so fans will see one game twice`;
        return same.flatMap(game => note(game, 'id', cause)).slice(-1);
      }),
    ...uniqBy(hidden, game => game.competition).flatMap(game =>
      note(
        game,
        'competition',
        `the app shows no "${game.competition}" games, only ${[...KNOWN_COMPETITIONS].join(', ')}`,
      ),
    ),
  ];
}
