import { dequal } from 'dequal/lite';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { pick } from 'es-toolkit/object/pick';

import type { Catalog } from '@/rules/content/catalog';
import type { Draft, Logbook, RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { combineText, NO_NOTES, SEPARATORS } from './combineNotes';
import { followForm } from './followContent';
import {
  formOf,
  isTurned,
  NO_SCORE,
  turned,
  withArena,
  withCompanion,
} from './recordForm';
import { findDuplicate, isSameGame } from './records';
import { validateForm, type RecordFields } from './validateRecord';

type Field = keyof RecordForm;

const NOTHING_WRITTEN = { ...NO_NOTES, companionText: '' };

/** The edited list, less what has been removed since and with what has been added. */
function mergeLists<Item>(
  base: Item[],
  edited: Item[],
  current: Item[],
  keyOf: (item: Item) => string,
): Item[] {
  if (dequal(base.map(keyOf), edited.map(keyOf))) {
    return current;
  }
  const findIn = (list: Item[], item: Item) =>
    list.find(other => keyOf(other) === keyOf(item));
  return [
    ...edited.flatMap(
      item => findIn(current, item) ?? (findIn(base, item) ? [] : [item]),
    ),
    ...current.filter(item => !findIn(base, item) && !findIn(edited, item)),
  ];
}

/** Where both were changed, both are kept. Save refuses a result that is too long. */
function mergeTexts(
  base: string,
  edited: string,
  current: string,
  separator: string,
): string {
  if (edited === base || current === base) {
    return edited === base ? current : edited;
  }
  const joined = base + separator;
  const [first, second] = current.startsWith(joined)
    ? [edited, current.slice(joined.length)]
    : [current, edited];
  return combineText(first, second, separator, Infinity).text;
}

/** Makes in `current` the changes that turned `base` into `edited`, and no others. */
export function applyEdit(
  base: RecordForm,
  edited: RecordForm,
  current: RecordForm,
): RecordForm {
  if (dequal(base, current)) {
    return edited;
  }
  // Linking a record can exchange home and away.
  const [from, to] = isTurned(base, current)
    ? [turned(base), turned(edited)]
    : [base, edited];
  const differ = (form: RecordForm, ...fields: Field[]) =>
    fields.some(field => form[field] !== to[field]);
  const changed = (...fields: Field[]): Partial<RecordForm> =>
    pick(
      to,
      fields.filter(field => differ(from, field)),
    );
  const notes = {
    companionText: current.companionText,
    ...changed('companionText'),
    title: mergeTexts(from.title, to.title, current.title, SEPARATORS.line),
    memo: mergeTexts(from.memo, to.memo, current.memo, SEPARATORS.paragraph),
    companions: mergeLists(
      from.companions,
      to.companions,
      current.companions,
      name => name,
    ),
    photos: mergeLists(from.photos, to.photos, current.photos, ({ id }) => id),
  };
  const pickedAnother =
    to.scheduleGameId !== null &&
    differ(from, 'scheduleGameId') &&
    differ(current, 'scheduleGameId');
  if (pickedAnother) {
    return { ...edited, ...notes };
  }

  const movedDay = parseDay(from.gameDate) !== parseDay(to.gameDate);
  const unlinks =
    to.scheduleGameId === null &&
    (movedDay || differ(from, 'homeTeamId', 'awayTeamId')) &&
    !isSameGame(to, current);
  const typedScore =
    to.scoreTyped &&
    differ(from, 'homeScore', 'awayScore') &&
    differ(current, 'homeScore', 'awayScore');
  return {
    ...(to.arenaId && differ(from, 'arenaId')
      ? withArena(current, to.arenaId)
      : current),
    ...changed('homeTeamId', 'awayTeamId', 'favouriteSide'),
    ...(movedDay && { gameDate: to.gameDate }),
    ...(unlinks && { scheduleGameId: null }),
    ...(unlinks && !current.scoreTyped && NO_SCORE),
    ...(typedScore && pick(to, ['homeScore', 'awayScore', 'scoreTyped'])),
    ...notes,
  };
}

/** For a draft that did not keep its base: it removes no photo or words, and the later of the two gives the game. */
const assumedBase = (draft: Draft, stored: RecordForm, storedAt: string) => ({
  ...(storedAt > draft.updatedAt ? draft.form : stored),
  ...NOTHING_WRITTEN,
});

export type OpenForm = Pick<Draft, 'form' | 'base'>;

/** What the editor shows for an id: its record or plan as it is now, which is the base, with its draft's changes. */
export function openForm(
  id: string,
  { records, plans, drafts }: Pick<Logbook, 'records' | 'plans' | 'drafts'>,
  catalog: Catalog,
): OpenForm | null {
  const follow = (form: RecordForm) => followForm(form, catalog);
  const draft = drafts.get(id);
  const stored = records.get(id) ?? plans.get(id);
  if (!stored) {
    return draft ? { form: follow(draft.form) } : null;
  }
  const base = follow('form' in stored ? stored.form : formOf(stored));
  if (!draft) {
    return { form: base, base };
  }
  const from = draft.base ?? assumedBase(draft, base, stored.updatedAt);
  return { form: applyEdit(follow(from), follow(draft.form), base), base };
}

/** The draft that waits for a record or plan: an edit of it, or else an unsaved form of its game. */
export function draftFor(
  id: string,
  { records, drafts }: Pick<Logbook, 'records' | 'drafts'>,
): Draft | undefined {
  const record = records.get(id);
  return (
    drafts.get(id) ??
    [...drafts.values()].find(
      draft =>
        record && !records.has(draft.id) && isSameGame(record, draft.form),
    )
  );
}

/** Adds to an earlier record's form what the fan entered in a second form of that game. */
export function withEntries(earlier: RecordForm, second: RecordForm) {
  const unentered = {
    ...second,
    ...NOTHING_WRITTEN,
    ...(second.homeScore + second.awayScore !== '' && NO_SCORE),
    ...(second.arenaChosen && { arenaId: null }),
  };
  return {
    ...applyEdit(unentered, withCompanion(second), earlier),
    photos: uniqBy([...earlier.photos, ...second.photos], ({ id }) => id),
  };
}

/**
 * Leaves out the photos that reached the record after `earlier` was stored. They
 * come back when the draft is opened, and beside its own they may pass the limit.
 */
export function withoutLaterPhotos(
  { form, base }: OpenForm,
  earlier: Draft,
): OpenForm {
  const holds = (holder: RecordForm | undefined, id: string) =>
    holder?.photos.some(photo => photo.id === id);
  const isLater = (id: string) =>
    holds(form, id) && holds(base, id) && !holds(earlier.form, id);
  const trimmed = (whole: RecordForm) => ({
    ...whole,
    photos: whole.photos.filter(({ id }) => !isLater(id)),
  });
  return { form: trimmed(form), base: base && trimmed(base) };
}

/** The drafts from photo discovery that can be saved as they are: valid, and of a game with no record. */
export function completeDrafts(
  { records, drafts }: Pick<Logbook, 'records' | 'drafts'>,
  catalog: Catalog,
  today: string,
): (RecordFields & { id: string })[] {
  return [...drafts.values()]
    .filter(({ id, origin }) => origin === 'discovery' && !records.has(id))
    .flatMap(({ id, form }) => {
      const current = followForm(form, catalog);
      const { fields } = validateForm(current, { today, catalog });
      return fields && !findDuplicate(records, fields) ? { ...fields, id } : [];
    })
    .filter(
      (entry, at, all) =>
        all.findIndex(other => isSameGame(entry, other)) === at,
    );
}
