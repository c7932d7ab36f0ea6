import { dequal } from 'dequal/lite';
import { mapValues } from 'es-toolkit/object/mapValues';

import {
  combineNotes,
  combineText,
  SEPARATORS,
} from '@/rules/records/combineNotes';
import { sideOf, teamOn } from '@/rules/records/result';
import { samePairing } from '@/rules/schedule/games';
import { MAX_CAPTION_LENGTH, type Card } from '@/type/card';
import type { Draft, GameRecord, Plan } from '@/type/logbook';

import { gameKeys } from './pairGames';

// Each function makes one row of this phone's and a backup's: the notes of both,
// and for the rest the newer value, unless that is blank.

type Edited = { updatedAt: string };

/** By time, not text: an edited file may write an instant with fewer digits. */
export const isLater = (instant: string, other: string): boolean =>
  Date.parse(instant) > Date.parse(other);

/** This phone's row comes first in a tie. */
const newerFirst = <Row extends Edited>(own: Row, other: Row): [Row, Row] =>
  isLater(other.updatedAt, own.updatedAt) ? [other, own] : [own, other];

const isBlank = (value: unknown) =>
  value === null ||
  value === '' ||
  (Array.isArray(value) && value.length === 0);

const withBlanksFilled = <Row extends object>(newer: Row, older: Row): Row =>
  mapValues(newer, (value, field) =>
    isBlank(value) ? older[field] : value,
  ) as Row;

/** The older record's score, each side with its team. */
function scoreFrom(older: GameRecord, newer: GameRecord) {
  const { homeScore, awayScore, scoreTyped } = older;
  return older.homeTeamId === newer.homeTeamId
    ? { homeScore, awayScore, scoreTyped }
    : { homeScore: awayScore, awayScore: homeScore, scoreTyped };
}

export function combineRecords(own: GameRecord, other: GameRecord): GameRecord {
  const [newer, older] = newerFirst(own, other);
  // The newer edit may have changed the game, and the old game's link and result do not belong to the new one.
  const sameGame = gameKeys(own).some(key => gameKeys(other).includes(key));
  const takesScore =
    newer.homeScore === null &&
    older.homeScore !== null &&
    samePairing(newer, older) &&
    (sameGame || older.scoreTyped);
  return {
    ...older,
    ...newer,
    ...combineNotes(own, other),
    ...(takesScore && scoreFrom(older, newer)),
    id: own.id,
    scheduleGameId:
      newer.scheduleGameId ?? (sameGame ? older.scheduleGameId : null),
    favouriteSide:
      newer.favouriteSide ?? sideOf(newer, teamOn(older, older.favouriteSide)),
    createdAt: isLater(own.createdAt, other.createdAt)
      ? other.createdAt
      : own.createdAt,
  };
}

export function combineForms<Row extends Draft | Plan>(
  own: Row,
  other: Row,
): Row {
  const [newer, older] = newerFirst(own, other);
  const agree = (['gameDate', 'homeTeamId', 'awayTeamId'] as const).every(
    field =>
      isBlank(newer.form[field]) || newer.form[field] === older.form[field],
  );
  return {
    ...newer,
    id: own.id,
    form: {
      ...(agree ? withBlanksFilled(newer.form, older.form) : newer.form),
      ...combineNotes(own.form, other.form),
    },
  };
}

/** Edits that began from different states have no one base, and a draft without one removes nothing. */
export function combineDrafts(own: Draft, other: Draft): Draft {
  const { base, ...draft } = combineForms(own, other);
  // An export of the first release has this phone's draft without its base.
  const isSameEdit =
    dequal(own.base, other.base) || dequal(own, { ...other, base });
  return base && isSameEdit ? { ...draft, base } : draft;
}

/** A card that `isUntouched` only has the layout that its record was given when it was made. */
export function combineCards(
  own: Card,
  other: Card,
  isUntouched: (card: Card) => boolean,
): Card {
  const [newer, older] = newerFirst(own, other);
  const design =
    isUntouched(newer) && !isUntouched(older)
      ? withBlanksFilled(older, newer)
      : withBlanksFilled(newer, older);
  const { text } = combineText(
    own.caption,
    other.caption,
    SEPARATORS.line,
    MAX_CAPTION_LENGTH,
  );
  return { ...design, id: own.id, caption: text };
}
