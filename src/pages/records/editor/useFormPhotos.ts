import { useState } from 'react';

import { discardTempFile } from '@/device/files/tempFiles';
import { pickPhotos, type PickedFile } from '@/device/photos/photoPicker';
import { useGate } from '@/hooks/useGate';
import { photoLimit } from '@/rules/subscription/entitlement';
import { PhotoError } from '@/storage/photoFiles';
import { releasePhotos } from '@/stores/logbook';
import { keepFormPhoto } from '@/stores/photoLimit';
import { isSubscriber } from '@/stores/subscription';
import { MAX_PHOTOS, type Photo } from '@/type/logbook';

import { usePhotoDating } from './usePhotoDating';
import type { FormHandle } from './useRecordForm';

export type PhotoProblem = {
  reason: 'denied' | 'unreadable' | 'storage' | 'full' | 'lapsed';
  /** Which of several picked photos it is about, counted from 1. */
  about?: { place: number; picked: number };
};

export function useFormPhotos(handle: FormHandle) {
  const { dateBy, undated } = usePhotoDating(handle);
  const gate = useGate();
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState<PhotoProblem[]>([]);

  const photos = () => handle.latest().photos;
  const others = (photo?: Photo) => photos().filter(held => held !== photo);
  const room = (replacing?: Photo) =>
    photoLimit(isSubscriber()) - others(replacing).length;

  function setPhotos(next: Photo[]) {
    const dropped = photos().filter(old => !next.includes(old));
    handle.change(form => ({ ...form, photos: next }));
    void releasePhotos(dropped);
  }

  /** Gives the reason if the photo is not taken in. */
  async function takeIn(file: PickedFile, replacing?: Photo) {
    if (room(replacing) <= 0) {
      await discardTempFile(file.uri);
      return isSubscriber() ? 'full' : 'lapsed';
    }
    try {
      const photo = await keepFormPhoto(file, others(replacing));
      setPhotos([...others(replacing), photo]);
      return null;
    } catch (error) {
      return error instanceof PhotoError ? error.reason : 'unreadable';
    }
  }

  async function takeInAll(files: PickedFile[], replacing?: Photo) {
    const hadNone = others(replacing).length === 0;
    const found: PhotoProblem[] = [];
    setBusy(true);
    // One at a time: a decoded photo can take 200 MB.
    for (const [at, file] of files.entries()) {
      const reason = await takeIn(file, replacing);
      if (reason) {
        const about = { place: at + 1, picked: files.length };
        found.push(files.length > 1 ? { reason, about } : { reason });
      }
    }
    setBusy(false);
    setProblems(found);
    const [first] = photos();
    if (hadNone && first && first !== replacing) {
      await dateBy(first);
    }
  }

  async function pick(replacing?: Photo) {
    setProblems([]);
    const limit = replacing ? 1 : room();
    const picked = await pickPhotos(limit).catch(() => null);
    if (picked?.status === 'picked') {
      await takeInAll(picked.files, replacing);
    } else if (picked?.status !== 'cancelled') {
      setProblems([{ reason: picked ? 'denied' : 'unreadable' }]);
    }
  }

  async function add() {
    if (photos().length >= MAX_PHOTOS) {
      setProblems([{ reason: 'full' }]);
    } else if (room() > 0 || (await gate('photos'))) {
      await pick();
    }
  }

  function remove(photo: Photo) {
    setProblems([]);
    setPhotos(others(photo));
  }

  function move(photo: Photo, to: number) {
    const rest = others(photo);
    setPhotos([...rest.slice(0, to), photo, ...rest.slice(to)]);
  }

  return { add, replace: pick, remove, move, busy, problems, undated };
}

export type FormPhotos = ReturnType<typeof useFormPhotos>;
