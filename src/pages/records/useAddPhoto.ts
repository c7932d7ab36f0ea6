import { t } from 'i18next';
import { useState } from 'react';

import { pickPhotos } from '@/device/photos/photoPicker';
import { openSystemSettings } from '@/device/system/otherApps';
import { keepPhoto, PhotoError } from '@/storage/photoFiles';
import { releasePhotos } from '@/stores/logbook';
import { amendRecord } from '@/stores/records';
import { reportFailure, trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import type { Photo } from '@/type/logbook';

/** `withPhoto(store)` has the fan pick one photo, and deletes its copy again unless `store` put it in the logbook. */
export function usePickedPhoto() {
  const [busy, setBusy] = useState(false);

  async function withPhoto(store: (photo: Photo) => Promise<unknown>) {
    // From the start, since iOS downloads a photo from iCloud after its picker has closed.
    setBusy(true);
    try {
      const picked = await pickPhotos(1);
      if (picked.status === 'denied') {
        showToast('error', t('editor.photo.denied'), {
          label: t('common.openSettings'),
          onPress: openSystemSettings,
        });
      } else if (picked.status === 'busy') {
        showToast('info', t('editor.photo.busy'));
      } else if (picked.status === 'picked' && picked.files[0]) {
        const photo = await keepPhoto(picked.files[0]);
        await store(photo);
        await releasePhotos([photo]);
      }
    } catch (error) {
      const uncopied =
        error instanceof PhotoError && error.reason === 'storage';
      const message = t(`editor.photo.${uncopied ? 'uncopied' : 'unreadable'}`);
      reportFailure('records.pickPhoto', error, message);
    } finally {
      setBusy(false);
    }
  }

  return { withPhoto, busy };
}

/** The photo's date changes nothing in the record. */
export async function attachPhoto(recordId: string, photo: Photo) {
  const adding = amendRecord(recordId, record => ({
    ...record,
    photos: [...record.photos, photo],
  }));
  if (await trySave(adding, 'records.addPhoto')) {
    showToast('success', t('records.photoAdded'));
  }
}

/** Gives a record its first photo, without the editor. */
export function useAddPhoto(recordId: string) {
  const { withPhoto, busy } = usePickedPhoto();
  const addPhoto = () => withPhoto(photo => attachPhoto(recordId, photo));
  return { addPhoto, busy };
}
