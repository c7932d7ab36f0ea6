import pLimit from 'p-limit';
import { create } from 'zustand';

import { removeFile } from '@/device/files/files';
import { withBadges } from '@/rules/map/badges';
import { changeAfterSync } from '@/rules/records/followContent';
import {
  EMPTY_LOGBOOK,
  isEmptyChange,
  photosIn,
  photosTouchedBy,
  undoChange,
  withNames,
  type AppliedChange,
} from '@/rules/records/logbookChange';
import { readLogbook, writeChange } from '@/storage/logbookTables';
import { photoPaths, removeStrayPhotos } from '@/storage/photoFiles';
import type { Logbook, LogbookChange, Photo } from '@/type/logbook';

import { useContent } from './content';

/** A copy of what is on disk: it changes only after a write has succeeded. */
export const useLogbook = create<Logbook>(() => EMPTY_LOGBOOK);

const inTurn = pLimit(1);

const heldForUndo = new Set<string>();

const pathsInUse = () =>
  new Set([
    ...photosIn(useLogbook.getState()).flatMap(photoPaths),
    ...heldForUndo,
  ]);

export const loadLogbook = (): Promise<void> =>
  inTurn(async () => useLogbook.setState(await readLogbook()));

/** The logbook once the writes that were already asked for have ended. */
export const settledLogbook = (): Promise<Logbook> =>
  inTurn(async () => useLogbook.getState());

/** Clears the photo files that an earlier run left behind when it was killed. */
export const tidyPhotos = (): Promise<void> => removeStrayPhotos(pathsInUse());

/** Deletes the files of those photos that nothing holds. One that will not go is tidied at the next launch. */
export async function releasePhotos(photos: Photo[]): Promise<void> {
  if (photos.length > 0) {
    const inUse = pathsInUse();
    const unused = photos.flatMap(photoPaths).filter(path => !inUse.has(path));
    await Promise.allSettled(unused.map(removeFile));
  }
}

type ChangeOf = (logbook: Logbook) => LogbookChange;

async function store(changeOf: ChangeOf): Promise<AppliedChange> {
  const before = useLogbook.getState();
  const { catalog } = useContent.getState();
  const { change, after } = withBadges(
    withNames(changeOf(before), before, catalog),
    before,
    catalog,
    new Date().toISOString(),
  );
  if (!isEmptyChange(change)) {
    await writeChange(change);
    useLogbook.setState(after);
  }
  return { before, change, after };
}

/**
 * The only way to write. `changeOf` sees the logbook as it is when its turn
 * comes, and its change is stored in one transaction or not at all, together
 * with the badges that it earns or takes back.
 */
export const changeLogbook = (changeOf: ChangeOf): Promise<void> =>
  inTurn(async () => {
    const { before, change } = await store(changeOf);
    await releasePhotos(photosTouchedBy(before, change));
  });

/** Takes a change back. Once it has succeeded, another call does nothing. */
export type Undo = () => Promise<void>;

/** Like `changeLogbook`, but the photo files that the change frees stay until the next launch. */
export const changeWithUndo = (changeOf: ChangeOf): Promise<Undo> =>
  inTurn(async () => {
    const applied = await store(changeOf);
    photosTouchedBy(applied.before, applied.change)
      .flatMap(photoPaths)
      .forEach(path => heldForUndo.add(path));
    let undone = false;
    return () =>
      inTurn(async () => {
        if (!undone) {
          await store(current => undoChange(applied, current));
          undone = true;
        }
      });
  });

/** Brings scores, moved games and names from the content into the records. */
export const updateFromContent = (): Promise<void> =>
  changeLogbook(logbook =>
    changeAfterSync(logbook, useContent.getState().catalog),
  );
