import { countBy, groupBy, sortBy } from 'es-toolkit';

import type { Game } from '../../contract/content';
import type { GameCells } from './games';

const ROUNDS = ['quarterfinal', 'semifinal', 'final'];
const PLAYOFF_STAGES = new Set(['playoff', ...ROUNDS]);

/** The league's play-offs are series. Cup ties and national games are single games. */
const isInSeries = (game: Game) =>
  game.competition === 'league' &&
  PLAYOFF_STAGES.has(game.stage ?? '') &&
  game.status !== 'postponed';

/** Numbers the play-off games of two clubs in a season by date, unless a row states its number. */
export function withGameNumbers(games: Game[]): Game[] {
  const series = groupBy(
    sortBy(games.filter(isInSeries), ['tipoff']),
    game => `${game.season} ${[game.homeTeamId, game.awayTeamId].sort()}`,
  );
  const numbers = new Map(
    Object.values(series).flatMap(played =>
      played.map((game, index) => [game, index + 1] as const),
    ),
  );
  return games.map(game =>
    numbers.has(game)
      ? { ...game, gameNumber: game.gameNumber ?? numbers.get(game) }
      : game,
  );
}

const pairOf = ({ season, home, away }: GameCells) =>
  `${season} ${[home, away].sort()}`;

const winnerOf = (game: GameCells) =>
  Number(game.homeScore) > Number(game.awayScore) ? game.home : game.away;

/**
 * The fixtures, dated before `day`, that follow the last game of a series which
 * one club has won. A feed lists every game that a series may need, and cancels none.
 */
export function unneededGames(games: GameCells[], day: string): GameCells[] {
  const series = groupBy(
    games.filter(
      game => game.status === 'final' && PLAYOFF_STAGES.has(game.stage),
    ),
    pairOf,
  );
  return games.filter(game => {
    if (game.status !== 'scheduled' || game.date >= day) return false;
    const played = series[pairOf(game)] ?? [];
    const wins = played.filter(each => winnerOf(each) === game.home).length;
    return (
      played.length >= 2 &&
      wins !== played.length / 2 &&
      played.every(each => each.date < game.date)
    );
  });
}

/**
 * Names the rounds of one division's play-offs, which a feed calls all `playoff`.
 * They stay so unless they form a bracket of eight, as does the series for third place.
 */
export function withRounds(games: GameCells[]): GameCells[] {
  const playoffs = sortBy(
    games.filter(game => game.stage === 'playoff'),
    ['date'],
  );
  /** How many series each club has won, or NaN once it has lost one. */
  const won = new Map<string, number>();
  const rounds = new Map<string, string | undefined>();
  for (const [pair, series] of Object.entries(groupBy(playoffs, pairOf))) {
    const [decider] = series.slice(-1) as [GameCells];
    const { home, away } = decider;
    const round = Math.min(won.get(home) ?? 0, won.get(away) ?? 0);
    rounds.set(pair, ROUNDS[round]);
    const homeWon = winnerOf(decider) === home;
    won
      .set(home, homeWon ? round + 1 : NaN)
      .set(away, homeWon ? NaN : round + 1);
  }
  if (
    won.size !== 8 ||
    countBy([...rounds.values()], String).quarterfinal !== 4
  )
    return games;
  return games.map(game =>
    game.stage === 'playoff'
      ? { ...game, stage: rounds.get(pairOf(game)) ?? 'playoff' }
      : game,
  );
}
