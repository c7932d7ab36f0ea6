import { useEffect, useRef, useState } from 'react';

import { discardTempFile } from '@/device/files/tempFiles';
import { pickPhotos, type PickedFile } from '@/device/photos/photoPicker';
import { useGate } from '@/hooks/useGate';
import { photoLimit } from '@/rules/subscription/entitlement';
import { PhotoError } from '@/storage/photoFiles';
import { releasePhotos } from '@/stores/logbook';
import { keepFormPhoto } from '@/stores/photoLimit';
import { isSubscriber } from '@/stores/subscription';
import { MAX_PHOTOS, type Photo } from '@/type/logbook';
import { logError, logged } from '@/utils/logger';
import { isStorageFull } from '@/utils/storageFull';

import { usePhotoDating } from './usePhotoDating';
import type { FormHandle } from './useRecordForm';

export type PhotoProblem = {
  reason:
    | 'denied'
    | 'unreadable'
    | 'storage'
    | 'uncopied'
    | 'busy'
    | 'full'
    | 'fullAndLapsed'
    | 'lapsed';
  /** Which of several picked photos it is about, counted from 1. */
  about?: { place: number; picked: number };
};

export function useFormPhotos(
  id: string,
  handle: FormHandle,
  isSaved: boolean,
) {
  const { dateBy, undatedId } = usePhotoDating(handle, isSaved);
  const gate = useGate();
  const [phase, setPhase] = useState<'idle' | 'loading' | 'holdsSave'>('idle');
  const loading = useRef<{ done: Promise<boolean>; skip: () => void }>(null);
  const skip = () => loading.current?.skip();
  useEffect(() => () => loading.current?.skip(), []);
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
  async function takeIn(
    file: PickedFile,
    skipped: AbortSignal,
    replacing?: Photo,
  ) {
    if (skipped.aborted || room(replacing) <= 0) {
      await discardTempFile(file.uri);
      return isSubscriber() ? 'full' : 'lapsed';
    }
    try {
      const photo = await keepFormPhoto(file, others(replacing));
      if (skipped.aborted) {
        await releasePhotos([photo]);
      } else {
        setPhotos([...others(replacing), photo]);
      }
      return null;
    } catch (error) {
      logError('editor.photo', error);
      if (isStorageFull(error)) {
        return 'storage';
      }
      const wasRead = error instanceof PhotoError && error.reason === 'storage';
      return wasRead ? 'uncopied' : 'unreadable';
    }
  }

  async function load(
    skipped: AbortSignal,
    replacing?: Photo,
  ): Promise<PhotoProblem[]> {
    // iOS closes the picker at once, and answers only when iCloud has sent the photos.
    const picked = await pickPhotos(replacing ? 1 : room()).catch(
      logged('editor.picker', { status: 'unreadable' } as const),
    );
    if (picked.status !== 'picked') {
      return picked.status === 'cancelled' ? [] : [{ reason: picked.status }];
    }
    const found: PhotoProblem[] = [];
    // One at a time: a decoded photo can take 200 MB.
    for (const [at, file] of picked.files.entries()) {
      const reason = await takeIn(file, skipped, replacing);
      if (reason) {
        const about = { place: at + 1, picked: picked.files.length };
        found.push(about.picked > 1 ? { reason, about } : { reason });
      }
    }
    return found;
  }

  /** False if there is something for the fan to see: a photo that failed, or a date that it changed. */
  async function loadAndDate(skipped: AbortSignal, replacing?: Photo) {
    const hadNone = others(replacing).length === 0;
    setProblems([]);
    setPhase('loading');
    const found = await Promise.race([
      load(skipped, replacing),
      new Promise<PhotoProblem[]>(resolve =>
        skipped.addEventListener('abort', () => resolve([])),
      ),
    ]);
    setPhase('idle');
    setProblems(found);

    const { gameDate } = handle.latest();
    const [first] = photos();
    if (hadNone && first && first !== replacing && !skipped.aborted) {
      await dateBy(first);
    }
    return found.length === 0 && handle.latest().gameDate === gameDate;
  }

  async function pick(replacing?: Photo) {
    const skipping = new AbortController();
    const done = loadAndDate(skipping.signal, replacing);
    loading.current = { done, skip: () => skipping.abort() };
    await done;
    loading.current = null;
  }

  /** Waits for any photo that is on its way, and tells whether the form may be saved. */
  async function ready(): Promise<boolean> {
    setPhase(now => (now === 'idle' ? now : 'holdsSave'));
    const loaded = (await loading.current?.done) ?? true;
    return loaded && photos().length <= MAX_PHOTOS;
  }

  async function add() {
    if (photos().length >= MAX_PHOTOS) {
      setProblems([{ reason: isSubscriber() ? 'full' : 'fullAndLapsed' }]);
    } else if (room() > 0 || (await gate('photos', { record: id }))) {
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

  return {
    add,
    replace: pick,
    remove,
    move,
    skip,
    ready,
    busy: phase !== 'idle',
    holdsSave: phase === 'holdsSave',
    problems,
    undatedId,
  };
}

export type FormPhotos = ReturnType<typeof useFormPhotos>;
