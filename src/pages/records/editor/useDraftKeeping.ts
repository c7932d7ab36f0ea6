import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { ask } from '@/stores/dialog';
import { revertDraft, reviseDraft, saveDraft } from '@/stores/drafts';
import { releasePhotos, useLogbook } from '@/stores/logbook';
import { trySave } from '@/stores/reportFailure';
import { trySaveWithUndo } from '@/stores/undoOffer';
import type { RecordForm } from '@/type/logbook';
import { logged } from '@/utils/logger';

import { useFormState, type FormHandle } from './useRecordForm';

const AUTOSAVE_AFTER_MS = 300;

function createKeeping(id: string, handle: FormHandle, base?: RecordForm) {
  /** The draft that was waiting when the editor opened. */
  const opened = useLogbook.getState().drafts.get(id);
  let autosaved = false;
  let finished = false;

  const isEdited = () =>
    !dequal(handle.latest(), handle.store.getState().initial);

  const keep = (): Promise<unknown> =>
    opened
      ? reviseDraft(opened, { form: handle.latest(), base })
      : saveDraft({ id, origin: 'editor', form: handle.latest(), base });

  function autosave() {
    autosaved ||= isEdited();
    if (autosaved && !finished) {
      // The form is still on screen, and Save reports a failing disk.
      (isEdited() ? keep() : revertDraft(id, opened)).catch(
        logged('drafts.autosave'),
      );
    }
  }

  /** Takes back this visit's edits, and leaves a draft that was waiting as it was. */
  async function discard() {
    // Undo returns what was stored last.
    await keep().catch(logged('drafts.keepForUndo'));
    const undo = await revertDraft(id, opened);
    await releasePhotos(handle.latest().photos);
    return undo;
  }

  /** Runs the write that ends the edit, and lets the screen go if it succeeds. */
  async function finishWith<Result>(write: () => Promise<Result>) {
    finished = true;
    try {
      return await write();
    } catch (error) {
      finished = false;
      throw error;
    }
  }

  const isFinished = () => finished;
  return { opened, isEdited, isFinished, keep, autosave, discard, finishWith };
}

export type DraftKeeping = ReturnType<typeof createKeeping>;

/** Keeps an edited form as a draft, in case the app is killed. */
export function useDraftKeeping(
  id: string,
  handle: FormHandle,
  base?: RecordForm,
): DraftKeeping {
  const [draft] = useState(() => createKeeping(id, handle, base));
  useEffect(() => {
    const autosaveSoon = debounce(draft.autosave, AUTOSAVE_AFTER_MS);
    const unsubscribe = handle.store.subscribe(autosaveSoon);
    const appState = AppState.addEventListener('change', draft.autosave);
    return () => {
      unsubscribe();
      appState.remove();
      // An edit undone just before leaving must not leave its draft behind.
      autosaveSoon.flush();
    };
  }, [draft, handle]);
  return draft;
}

type GuardProps = {
  handle: FormHandle;
  draft: DraftKeeping;
  awaitsPhoto: boolean;
};

/** Asks before an edited form is left. It is a component so that the first keystroke does not render the editor. */
export function LeaveGuard({ handle, draft, awaitsPhoto }: GuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edited = useFormState(handle, draft.isEdited);

  async function mayLeave(): Promise<boolean> {
    const answer = await ask({
      title: t('editor.leave.title'),
      message: [
        t(draft.opened ? 'editor.leave.reopened' : 'editor.leave.message'),
        ...(awaitsPhoto ? [t('editor.leave.photo')] : []),
      ].join('\n'),
      choices: [
        { id: 'keep', label: t('editor.leave.keep') },
        { id: 'discard', label: t('editor.leave.discard'), kind: 'danger' },
      ],
      dismissLabel: t('editor.leave.stay'),
    });
    if (answer === 'discard') {
      return trySaveWithUndo(
        draft.finishWith(draft.discard),
        t(draft.opened ? 'editor.leave.reverted' : 'editor.drafts.discarded'),
        'drafts.discard',
      );
    }
    return (
      answer === 'keep' && trySave(draft.finishWith(draft.keep), 'drafts.keep')
    );
  }

  usePreventRemove(edited || awaitsPhoto, async ({ data }) => {
    if (draft.isFinished() || (await mayLeave())) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
