import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playLightHaptic, playSuccessHaptic } from '@/device/system/haptics';
import { useGate } from '@/hooks/useGate';
import { attachPhoto, usePickedPhoto } from '@/pages/records/useAddPhoto';
import { notesBeyond } from '@/rules/records/combineNotes';
import type { Outing } from '@/rules/records/gameDay';
import { withCompanion } from '@/rules/records/recordForm';
import { findDuplicate } from '@/rules/records/records';
import { ask } from '@/stores/dialog';
import { entryFor } from '@/stores/gameDay';
import { useLogbook } from '@/stores/logbook';
import { removePlan, savePlan } from '@/stores/plans';
import { saveRecordWithUndo } from '@/stores/records';
import { trySaveWithUndo } from '@/stores/undoOffer';
import { MAX_PHOTOS, type Photo } from '@/type/logbook';

export function useOutingActions(outing: Outing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const { withPhoto, busy } = usePickedPhoto();

  function edit() {
    const { id, isBegun } = entryFor(outing);
    return isBegun
      ? navigation.navigate('EditRecord', { id })
      : navigation.navigate('NewRecord', { game: outing.id });
  }

  const open = () =>
    outing.kind === 'club'
      ? edit()
      : navigation.navigate('RecordDetail', { id: outing.id });

  async function record(added: Photo[]) {
    const { id, fields } = entryFor(outing);
    if (!fields) {
      return edit();
    }
    const photos = [...added, ...fields.photos];
    const saving = saveRecordWithUndo(id, { ...fields, photos });
    const done = t('records.gameDay.recorded');
    if (await trySaveWithUndo(saving, done, 'gameDay.record')) {
      playSuccessHaptic();
    }
  }

  /** A photo can take so long to download that the game has been recorded meanwhile. */
  async function saveWith(photo: Photo) {
    const recorded = findDuplicate(useLogbook.getState().records, outing.form);
    return recorded ? attachPhoto(recorded.id, photo) : record([photo]);
  }

  async function recordWithPhoto() {
    const { fields } = entryFor(outing);
    if (!fields || fields.photos.length >= MAX_PHOTOS) {
      edit();
    } else if (fields.photos.length === 0 || (await gate('photos'))) {
      await withPhoto(saveWith);
    }
  }

  async function plan() {
    const { id, form } = entryFor(outing);
    const done = t('records.gameDay.planSaved');
    if (await trySaveWithUndo(savePlan(id, form), done, 'plans.save')) {
      playLightHaptic();
    }
  }

  /** Asks first only if the plan holds something of the fan's own. */
  async function remove(onConfirmed?: () => void) {
    const confirmed =
      !notesBeyond(withCompanion(entryFor(outing).form), []) ||
      (await ask({
        title: t('records.gameDay.removal.title'),
        message: t('records.gameDay.removal.message'),
        choices: [{ id: 'remove', label: t('common.delete'), kind: 'danger' }],
      }));
    if (confirmed) {
      onConfirmed?.();
      const done = t('records.gameDay.removal.done');
      await trySaveWithUndo(removePlan(outing.id), done, 'plans.remove');
    }
  }

  return {
    open,
    edit,
    record: () => record([]),
    recordWithPhoto,
    busy,
    plan,
    remove,
  };
}
