import { t } from 'i18next';

import type { Undo } from './logbook';
import { trySave } from './reportFailure';
import { showToast, type ToastAction } from './toast';

export const undoAction = (undo: Undo, where: string): ToastAction => ({
  label: t('records.undo'),
  onPress: () => trySave(undo(), `${where}.undo`),
});

/** `trySave` for a write that can be taken back: once it is stored, says `done` and offers Undo. */
export const trySaveWithUndo = (
  write: Promise<Undo>,
  done: string,
  where: string,
): Promise<boolean> =>
  trySave(
    write.then(undo => showToast('success', done, undoAction(undo, where))),
    where,
  );
