import { type GameCells, type GameColumn, GAMES } from '../content/games';

/** `top`, with its empty cells taken from `below`. */
function overlay(top: GameCells, below: GameCells): GameCells {
  const filled = Object.entries(top).filter(([, text]) => text !== '');
  return { ...below, ...Object.fromEntries(filled) };
}

export const differences = (a: GameCells, b: GameCells): GameColumn[] =>
  GAMES.columns.filter(column => a[column] !== b[column]);

/** What is known of a game after an import. Nothing known is blanked, and a result is never withdrawn. */
export function mergeGame(
  known: GameCells | undefined,
  incoming: GameCells,
): GameCells {
  if (!known) return { ...incoming, status: incoming.status || 'scheduled' };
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
