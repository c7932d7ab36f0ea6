import { isFutureResult } from '../content/checks';
import { GAME_FIELDS, type GameCells, type GameField } from '../content/games';

/** `top`, with its empty cells taken from `below`. */
function overlay(top: GameCells, below: GameCells): GameCells {
  const filled = Object.entries(top).filter(([, text]) => text !== '');
  return { ...below, ...Object.fromEntries(filled) };
}

export const differences = (a: GameCells, b: GameCells): GameField[] =>
  GAME_FIELDS.filter(column => a[column] !== b[column]);

/** A fixture whose scores were filled in with zeros, or ahead of its day. */
const hasFalseResult = (game: GameCells) =>
  isFutureResult(game) || (game.homeScore === '0' && game.awayScore === '0');

/** What is known of a game after an import. Nothing known is blanked, and a real result is never withdrawn. */
export function mergeGame(
  known: GameCells | undefined,
  incoming: GameCells,
): GameCells {
  if (!known) return { ...incoming, status: incoming.status || 'scheduled' };
  if (hasFalseResult(known) && incoming.status !== 'final') {
    return overlay(incoming, {
      ...known,
      status: 'scheduled',
      homeScore: '',
      awayScore: '',
    });
  }
  // A row without a result is older than the result, so it only fills gaps.
  if (known.status === 'final' && incoming.status !== 'final') {
    return overlay(known, incoming);
  }
  const merged = overlay(incoming, known);
  const hasNewDate = known.status === 'postponed' && known.date !== merged.date;
  return hasNewDate && incoming.status === ''
    ? { ...merged, status: 'scheduled' }
    : merged;
}
