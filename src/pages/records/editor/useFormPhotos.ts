import { useState } from 'react';

import { pickPhotos } from '@/device/photoPicker';
import { keepPhoto, PhotoError } from '@/storage/photoFiles';
import { releasePhotos } from '@/stores/logbook';
import type { Photo } from '@/type/logbook';

import { usePhotoDating } from './usePhotoDating';
import type { FormHandle } from './useRecordForm';

type Problem = 'denied' | 'unreadable' | 'storage';

export function useFormPhotos(handle: FormHandle) {
  const { dateBy, undated } = usePhotoDating(handle);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  function setPhotos(photos: Photo[]) {
    const dropped = handle.latest().photos.filter(old => !photos.includes(old));
    handle.change(form => ({ ...form, photos }));
    void releasePhotos(dropped);
  }

  async function add() {
    setProblem(null);
    try {
      const picked = await pickPhotos(1);
      if (picked.status === 'denied') {
        setProblem('denied');
      } else if (picked.status === 'picked' && picked.files[0]) {
        setBusy(true);
        const photo = await keepPhoto(picked.files[0]);
        setPhotos([photo]);
        await dateBy(photo);
      }
    } catch (error) {
      setProblem(error instanceof PhotoError ? error.reason : 'unreadable');
    } finally {
      setBusy(false);
    }
  }

  return { add, remove: () => setPhotos([]), busy, problem, undated };
}

export type FormPhotos = ReturnType<typeof useFormPhotos>;
