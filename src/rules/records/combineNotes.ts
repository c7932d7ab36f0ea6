import { uniqBy } from 'es-toolkit/array/uniqBy';

import { MAX_PHOTOS, type Draft, type GameRecord } from '@/type/logbook';
import {
  isWithin,
  MAX_COMPANION_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/type/recordRules';

/** What the fan adds to a game, which no schedule can fill in again. */
export type Notes = Pick<
  GameRecord,
  'title' | 'companions' | 'memo' | 'photos'
>;

export const NO_NOTES: Notes = {
  title: '',
  companions: [],
  memo: '',
  photos: [],
};

/** What stands between two joined memos, and between two joined titles or captions. */
export const SEPARATORS = { paragraph: '\n\n', line: ' / ' };

/** Piece by piece, so that two phones which joined the same texts in opposite orders agree. */
export const holdsText = (text: string, other: string, separator: string) =>
  other.split(separator).every(piece => text.includes(piece.trim()));

/** Both texts, unless one holds the other. The second is left over if the result would pass the limit. */
export function combineText(
  first: string,
  second: string,
  separator: string,
  limit: number,
): { text: string; leftOver: string } {
  if (holdsText(first, second, separator)) {
    return { text: first, leftOver: '' };
  }
  const text = holdsText(second, first, separator)
    ? second
    : first + separator + second;
  return isWithin(text, limit)
    ? { text, leftOver: '' }
    : { text: first, leftOver: second };
}

/** The part of `notes` that none of the holders has, or null if they have it all. */
export function notesBeyond(notes: Notes, holders: Notes[]): Notes | null {
  const unheld = (field: 'title' | 'memo', separator: string) =>
    [NO_NOTES, ...holders].some(holder =>
      holdsText(holder[field], notes[field], separator),
    )
      ? ''
      : notes[field];
  const beyond: Notes = {
    title: unheld('title', SEPARATORS.line),
    memo: unheld('memo', SEPARATORS.paragraph),
    companions: notes.companions.filter(
      name => !holders.some(holder => holder.companions.includes(name)),
    ),
    photos: notes.photos.filter(
      ({ id }) =>
        !holders.some(holder => holder.photos.some(held => held.id === id)),
    ),
  };
  return Object.values(beyond).some(part => part.length > 0) ? beyond : null;
}

/** What a draft only copied from its record is dropped on opening, unless the record still has it. */
export const unsavedNotes = ({ form, base }: Draft): Notes =>
  notesBeyond(form, [base ?? NO_NOTES]) ?? NO_NOTES;

/** All of `first`, then as much of `second` as a record has room for. `notesBeyond` finds the rest. */
export function combineNotes(first: Notes, second: Notes): Notes {
  const { paragraph, line } = SEPARATORS;
  const companions = [...new Set(second.companions)].filter(
    name =>
      !first.companions.includes(name) && isWithin(name, MAX_COMPANION_LENGTH),
  );
  const photos = uniqBy([...first.photos, ...second.photos], ({ id }) => id);
  return {
    title: combineText(first.title, second.title, line, MAX_TITLE_LENGTH).text,
    memo: combineText(first.memo, second.memo, paragraph, MAX_MEMO_LENGTH).text,
    companions: [...first.companions, ...companions],
    photos: photos.slice(0, MAX_PHOTOS),
  };
}

/** The id of the row that a left-over draft was split from. */
export const leftOverSource = (id: string): string => id.replace(/\+\d+$/, '');

/** A free id for a draft of what did not fit. It counts on from `instant`, so that another phone's differs. */
export function leftOverId(
  sourceId: string,
  instant: string,
  taken: ReadonlyMap<string, unknown>[],
): string {
  for (let serial = Date.parse(instant); ; serial++) {
    const id = `${leftOverSource(sourceId).slice(0, 150)}+${serial}`;
    if (!taken.some(rows => rows.has(id))) {
      return id;
    }
  }
}
