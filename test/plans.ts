import { buildCatalog } from '../src/rules/content/catalog';
import { applyChange, EMPTY_LOGBOOK } from '../src/rules/records/logbookChange';
import { BLANK_FORM, withGame } from '../src/rules/records/recordForm';

/** A Chiba fan's plan to attend the game. */
export const aPlan = (game, fields = {}) => ({
  id: `plan-${game.id}`,
  form: { ...withGame(BLANK_FORM, game, 'chiba-jets'), ...fields },
  createdAt: '2024-10-01T10:00:00.000Z',
  updatedAt: '2024-10-01T10:00:00.000Z',
});

export const logbookWith = put => applyChange(EMPTY_LOGBOOK, { put });

/** The catalog after one game has changed. */
export const changing = (content, gameId: string, fields) =>
  buildCatalog({
    ...content,
    games: content.games.map(game =>
      game.id === gameId ? { ...game, ...fields } : game,
    ),
  });
