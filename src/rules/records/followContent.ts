import { dequal } from 'dequal/lite';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { isLocalId, localName } from '@/rules/content/directory';
import { officialScore, samePairing, type Score } from '@/rules/schedule/games';
import { gameTitle } from '@/rules/schedule/gameTitle';
import { onlyOneNamed, type Named } from '@/rules/search/search';
import type {
  GameRecord,
  Logbook,
  LogbookChange,
  RecordForm,
} from '@/type/logbook';

import { namesToKeep } from './logbookChange';
import { dayTaken, isTurned, scoreOf, turned } from './recordForm';
import { keyOfGame } from './records';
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

/** The published arena or team that a typed name can only mean; otherwise the same id. */
function publishedId(catalog: Catalog, kind: 'arena' | 'team', id: string) {
  if (!isLocalId(id)) {
    return id;
  }
  const published = kind === 'arena' ? catalog.arenas : catalog.teams;
  return onlyOneNamed<Named>(published.values(), localName(id))?.id ?? id;
}

/** Takes the game's day and teams, and its arena unless the fan chose one. The score and the fan's side stay with their teams. */
function alignedWith<Entry extends GameRecord | RecordForm>(
  entry: Entry,
  game: Game,
): Entry {
  return {
    ...(isTurned(entry, game) ? turned(entry) : entry),
    ...keyOfGame(game),
    ...(!entry.arenaChosen && game.arenaId && { arenaId: game.arenaId }),
    favouriteSide: sideOf(game, teamOn(entry, entry.favouriteSide)),
  };
}

/** Links a record to a game, keeping a score that the fan typed. */
function linkedTo(record: GameRecord, game: Game): GameRecord {
  const keepsScore = record.scoreTyped && record.homeScore !== null;
  const ja = gameTitle(game, 'ja');
  return {
    ...alignedWith(record, game),
    ...((ja || record.listedTitle) && {
      listedTitle: { gameId: game.id, ja, en: gameTitle(game, 'en') },
    }),
    ...(!keepsScore && {
      ...(officialScore(game) ?? NO_SCORE),
      scoreTyped: false,
    }),
  };
}

/** A game with other teams, or moved from a day on which the fan took a photo, may not be the one attended. */
function mayBeAnotherGame(entry: GameRecord | RecordForm, game: Game): boolean {
  return (
    !samePairing(entry, game) ||
    (game.date !== entry.gameDate &&
      entry.photos.some(photo => dayTaken(photo) === entry.gameDate))
  );
}

/** The record as the content now has it: the same object when nothing changes. */
export function followContent(record: GameRecord, catalog: Catalog) {
  const named = relinked(record, (kind, id) => publishedId(catalog, kind, id));
  const game = catalog.games.get(record.scheduleGameId ?? '');
  const current =
    game && !mayBeAnotherGame(named, game) ? linkedTo(named, game) : named;
  return dequal(current, record) ? record : current;
}

/** The same for a form. Two names of one club are both linked, so that Save refuses them. */
export function followForm(form: RecordForm, catalog: Catalog): RecordForm {
  const { arenaId, homeTeamId, awayTeamId } = form;
  const named = {
    ...form,
    arenaId: arenaId && publishedId(catalog, 'arena', arenaId),
    homeTeamId: homeTeamId && publishedId(catalog, 'team', homeTeamId),
    awayTeamId: awayTeamId && publishedId(catalog, 'team', awayTeamId),
  };
  const game = catalog.games.get(form.scheduleGameId ?? '');
  return game && !mayBeAnotherGame(named, game)
    ? { ...alignedWith(named, game), ...(!form.scoreTyped && scoreOf(game)) }
    : named;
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
