import { dequal } from 'dequal/lite';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { isLocalId, localName } from '@/rules/content/directory';
import { officialScore, samePairing, type Score } from '@/rules/schedule/games';
import { onlyOneNamed, type Named } from '@/rules/search/search';
import type { GameRecord, Logbook, LogbookChange } from '@/type/logbook';

import { namesToKeep } from './logbookChange';
import { sideOf, teamOn } from './result';

const NO_SCORE = { homeScore: null, awayScore: null };

/** The record with its arena and teams exchanged for others. */
export function relinked(
  record: GameRecord,
  exchange: (kind: 'arena' | 'team', id: string) => string,
): GameRecord {
  const homeTeamId = exchange('team', record.homeTeamId);
  const awayTeamId = exchange('team', record.awayTeamId);
  return {
    ...record,
    arenaId: exchange('arena', record.arenaId),
    // Two names of one club must not make it play itself.
    ...(homeTeamId !== awayTeamId && { homeTeamId, awayTeamId }),
  };
}

const withTypedNamesLinked = (record: GameRecord, catalog: Catalog) =>
  relinked(record, (kind, id) => {
    if (!isLocalId(id)) {
      return id;
    }
    const published = kind === 'arena' ? catalog.arenas : catalog.teams;
    return onlyOneNamed<Named>(published.values(), localName(id))?.id ?? id;
  });

/** The record with the game's day and teams. The score and the fan's side stay with their teams. */
function alignedWith(record: GameRecord, game: Game): GameRecord {
  const { date: gameDate, homeTeamId, awayTeamId } = game;
  const turned =
    record.homeTeamId === awayTeamId || record.awayTeamId === homeTeamId;
  return {
    ...record,
    gameDate,
    homeTeamId,
    awayTeamId,
    scheduleGameId: game.id,
    favouriteSide: sideOf(game, teamOn(record, record.favouriteSide)),
    ...(turned && { homeScore: record.awayScore, awayScore: record.homeScore }),
  };
}

/** Links a record to a game, keeping a score that the fan typed and an arena that the fan chose. */
function linkedTo(record: GameRecord, game: Game): GameRecord {
  const keepsScore = record.scoreTyped && record.homeScore !== null;
  return {
    ...alignedWith(record, game),
    ...(!record.arenaChosen && game.arenaId && { arenaId: game.arenaId }),
    ...(!keepsScore && {
      ...(officialScore(game) ?? NO_SCORE),
      scoreTyped: false,
    }),
  };
}

/** A game with other teams, or moved from a day on which the fan took a photo, may not be the one attended. */
function mayBeAnotherGame(record: GameRecord, game: Game): boolean {
  return (
    !samePairing(record, game) ||
    (game.date !== record.gameDate &&
      record.photos.some(photo => photo.takenAt?.startsWith(record.gameDate)))
  );
}

/** The record as the content now has it: the same object when nothing changes. */
export function followContent(record: GameRecord, catalog: Catalog) {
  const named = withTypedNamesLinked(record, catalog);
  const game = catalog.games.get(record.scheduleGameId ?? '');
  const current =
    game && !mayBeAnotherGame(named, game) ? linkedTo(named, game) : named;
  return dequal(current, record) ? record : current;
}

/** What new content changes in a logbook. */
export function changeAfterSync(
  logbook: Logbook,
  catalog: Catalog,
): LogbookChange {
  const before = [...logbook.records.values()];
  const after = before.map(record => followContent(record, catalog));
  return {
    put: {
      records: after.filter((record, at) => record !== before[at]),
      ...namesToKeep(after, logbook, catalog),
    },
  };
}

/** Something in the content that only the fan may bring into a record. */
export type Offer =
  | { kind: 'score'; score: Score }
  | { kind: 'arena'; arenaId: string }
  | { kind: 'changedGame' | 'matchingGame'; game: Game };

export function offersFor(record: GameRecord, catalog: Catalog): Offer[] {
  if (record.scheduleGameId === null) {
    return (catalog.gamesByDay.get(record.gameDate) ?? [])
      .filter(game => samePairing(record, game))
      .map(game => ({ kind: 'matchingGame', game }));
  }
  const game = catalog.games.get(record.scheduleGameId);
  if (!game) {
    return [];
  }
  if (mayBeAnotherGame(record, game)) {
    return [{ kind: 'changedGame', game }];
  }
  const offers: Offer[] = [];
  const score = officialScore(game);
  if (score && !dequal(record, { ...record, ...score })) {
    offers.push({ kind: 'score', score });
  }
  if (game.arenaId !== null && game.arenaId !== record.arenaId) {
    offers.push({ kind: 'arena', arenaId: game.arenaId });
  }
  return offers;
}

export function acceptOffer(record: GameRecord, offer: Offer): GameRecord {
  switch (offer.kind) {
    case 'score':
      return { ...record, ...offer.score, scoreTyped: false };
    case 'arena':
      return { ...record, arenaId: offer.arenaId, arenaChosen: false };
    default:
      return linkedTo(record, offer.game);
  }
}
