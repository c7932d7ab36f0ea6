import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickPhotos } from '@/device/photos/photoPicker';
import { openSystemSettings } from '@/device/system/otherApps';
import { keepPhoto } from '@/storage/photoFiles';
import { releasePhotos } from '@/stores/logbook';
import { amendRecord } from '@/stores/records';
import { reportFailure, trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import type { Photo } from '@/type/logbook';

/** `withPhoto(store)` has the fan pick one photo, and deletes its copy again unless `store` put it in the logbook. */
export function usePickedPhoto() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function withPhoto(store: (photo: Photo) => Promise<unknown>) {
    try {
      const picked = await pickPhotos(1);
      if (picked.status === 'denied') {
        showToast('error', t('editor.photo.denied'), {
          label: t('common.openSettings'),
          onPress: openSystemSettings,
        });
      } else if (picked.status === 'picked' && picked.files[0]) {
        setBusy(true);
        const photo = await keepPhoto(picked.files[0]);
        await store(photo);
        await releasePhotos([photo]);
      }
    } catch (error) {
      reportFailure('records.pickPhoto', error, t('editor.photo.unreadable'));
    } finally {
      setBusy(false);
    }
  }

  return { withPhoto, busy };
}

/** Gives a record its first photo, without the editor. The photo's date changes nothing. */
export function useAddPhoto(recordId: string) {
  const { t } = useTranslation();
  const { withPhoto, busy } = usePickedPhoto();
  async function add(photo: Photo) {
    const adding = amendRecord(recordId, record => ({
      ...record,
      photos: [...record.photos, photo],
    }));
    if (await trySave(adding, 'records.addPhoto')) {
      showToast('success', t('records.photoAdded'));
    }
  }
  return { addPhoto: () => withPhoto(add), busy };
}
