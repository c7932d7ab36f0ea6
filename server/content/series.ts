import { groupBy, sortBy } from 'es-toolkit';

import type { Game } from '../../contract/content';

const PLAYOFF_STAGES = new Set(['playoff', 'quarterfinal', 'semifinal', 'final']);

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
