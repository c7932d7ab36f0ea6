import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { hasOwnContent } from '@/rules/records/recordForm';
import { ask } from '@/stores/dialog';
import { discardDraft, saveDraft } from '@/stores/drafts';
import { releasePhotos, useLogbook } from '@/stores/logbook';
import { trySave } from '@/stores/reportFailure';
import type { RecordForm } from '@/type/logbook';

const AUTOSAVE_AFTER_MS = 300;

/**
 * Keeps an edited form as a draft, in case the app is killed, and asks before it is left.
 * Returns `finishWith`, which runs the write that ends the edit and lets the screen go if it succeeds.
 */
export function useDraftKeeping(
  id: string,
  initial: RecordForm,
  form: RecordForm,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [opened] = useState(() => useLogbook.getState().drafts.get(id));
  const finished = useRef(false);
  const edited = !dequal(form, initial);

  const keep = () =>
    saveDraft({ id, origin: opened?.origin ?? 'editor', form });

  const autosave = useEffectEvent(() => {
    if (!finished.current) {
      // The form is still on screen, and Save reports a failing disk.
      (edited || opened ? keep() : discardDraft(id)).catch(() => {});
    }
  });
  useEffect(() => {
    if (form === initial) {
      return;
    }
    const timer = setTimeout(() => autosave(), AUTOSAVE_AFTER_MS);
    const subscription = AppState.addEventListener('change', () => autosave());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [form, initial]);
  // An edit undone just before leaving must not leave its draft behind.
  useEffect(() => () => autosave(), []);

  async function finishWith(write: () => Promise<void>): Promise<void> {
    finished.current = true;
    try {
      await write();
    } catch (error) {
      finished.current = false;
      throw error;
    }
  }

  async function discard() {
    await discardDraft(id);
    await releasePhotos(form.photos);
  }

  async function mayLeave(): Promise<boolean> {
    const answer = await ask({
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      choices: [
        { id: 'keep', label: t('editor.leave.keep') },
        { id: 'discard', label: t('editor.leave.discard'), kind: 'danger' },
      ],
      dismissLabel: t('editor.leave.stay'),
    });
    return (
      answer !== null && trySave(finishWith(answer === 'keep' ? keep : discard))
    );
  }

  usePreventRemove(edited, async ({ data }) => {
    if (finished.current || (await mayLeave())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    finishWith,
    /** Ends the edit without saving. What the fan added by hand waits as a draft. */
    setAside: () => finishWith(hasOwnContent(form) ? keep : discard),
    restored: opened?.origin === 'editor',
  };
}

export type DraftKeeping = ReturnType<typeof useDraftKeeping>;
