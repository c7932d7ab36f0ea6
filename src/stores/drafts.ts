import { dequal } from 'dequal/lite';

import { NO_NOTES } from '@/rules/records/combineNotes';
import {
  completeDrafts,
  openForm,
  withEntries,
  withoutLaterPhotos,
  type OpenForm,
} from '@/rules/records/drafts';
import { photoLimit } from '@/rules/subscription/entitlement';
import type { Draft, Logbook, RecordForm } from '@/type/logbook';
import { todayInJapan } from '@/utils/dates';

import { firstCards } from './cards';
import { useContent } from './content';
import { changeLogbook, changeWithUndo, type Undo } from './logbook';
import { assertPhotosAllowed } from './photoLimit';
import { isSubscriber } from './subscription';

const hasRoomFor = ({ photos }: RecordForm) =>
  photos.length <= photoLimit(isSubscriber());

function rowOf(draft: Omit<Draft, 'updatedAt'>, logbook: Logbook): Draft {
  assertPhotosAllowed(draft.id, draft.form.photos, logbook);
  return { ...draft, updatedAt: new Date().toISOString() };
}

export const saveDraft = (draft: Omit<Draft, 'updatedAt'>): Promise<void> =>
  changeLogbook(logbook => ({ put: { drafts: [rowOf(draft, logbook)] } }));

/** Stores a reopened draft's new state. The photo files of `opened` stay, for `revertDraft`. */
export const reviseDraft = (opened: Draft, edit: OpenForm): Promise<Undo> =>
  changeWithUndo(logbook => {
    const kept = hasRoomFor(edit.form)
      ? edit
      : withoutLaterPhotos(edit, opened);
    return { put: { drafts: [rowOf({ ...opened, ...kept }, logbook)] } };
  });

/** Puts a draft back as it was when it was opened, or removes it if there was none. */
export const revertDraft = (id: string, opened?: Draft): Promise<Undo> =>
  changeWithUndo(({ drafts }) =>
    drafts.get(id) === opened
      ? {}
      : { remove: { drafts: [id] }, put: { drafts: opened ? [opened] : [] } },
  );

/**
 * Turns a second form of a recorded game into an unsaved edit of that record.
 * If the record has no room for its photos, they stay in the form's own draft.
 */
export const moveEntries = (
  id: string,
  second: RecordForm,
  recordId: string,
): Promise<void> =>
  changeLogbook(logbook => {
    const earlier = openForm(recordId, logbook, useContent.getState().catalog);
    const origin = 'editor';
    if (!earlier) {
      return {
        put: { drafts: [rowOf({ id, origin, form: second }, logbook)] },
      };
    }
    const whole = withEntries(earlier.form, second);
    const photos = hasRoomFor(whole) ? [] : second.photos;
    const form =
      photos.length > 0 ? { ...whole, photos: earlier.form.photos } : whole;
    const drafts: Omit<Draft, 'updatedAt'>[] = [];
    if (!dequal(form, earlier.form)) {
      drafts.push({ ...earlier, id: recordId, origin, form });
    }
    if (photos.length > 0) {
      const rest = { ...second, ...NO_NOTES, companionText: '', photos };
      drafts.push({ id, origin, form: rest });
    }
    return {
      remove: { drafts: [id] },
      put: { drafts: drafts.map(draft => rowOf(draft, logbook)) },
    };
  });

/** Saves every discovered game that needs nothing more, in one transaction. */
export const saveCompleteDrafts = (): Promise<Undo> =>
  changeWithUndo(logbook => {
    const { catalog } = useContent.getState();
    const now = new Date().toISOString();
    const records = completeDrafts(logbook, catalog, todayInJapan()).map(
      fields => ({ ...fields, createdAt: now, updatedAt: now }),
    );
    return {
      put: { records, cards: firstCards(records) },
      remove: { drafts: records.map(({ id }) => id) },
    };
  });
