import { chunk } from 'es-toolkit/array/chunk';

import { removeFile } from '@/device/files/files';
import { stopIfCancelled } from '@/rules/backup/backupError';
import type { ImportMode, Job } from '@/type/backup';
import { photoPaths, type Photo } from '@/type/logbook';
import { byId } from '@/utils/collections';

import type { CheckedBackup } from './backupFile';
import {
  FILES_AT_ONCE,
  markDisposable,
  newPhotoPaths,
  storedPhotoPaths,
  wholePhotoFiles,
} from './photoFiles';

const FILE_FIELDS = ['localUri', 'thumbnailUri'] as const;

/** Where one of a backup's files belongs on this phone. */
export type FilePlace = {
  photoId: string;
  /** Its path in the manifest. */
  from: string;
  to: string;
  /** A `lost` file belongs to a photo on this phone, and is gone or empty here. */
  need: 'none' | 'new' | 'lost';
};

/** Never over a whole file. A merge keeps this phone's copy of a photo that both have. */
export async function placeFiles(
  backup: CheckedBackup,
  ownPhotos: Photo[],
  mode: ImportMode,
): Promise<FilePlace[]> {
  const inUse = new Set(ownPhotos.flatMap(photoPaths));
  const shared = byId(mode === 'merge' ? ownPhotos : []);
  const whole = await wholePhotoFiles(
    backup.photos.flatMap(photo => photoPaths(shared.get(photo.id) ?? photo)),
  );
  const places = new Map<string, FilePlace>();
  for (const photo of backup.photos) {
    const own = shared.get(photo.id);
    const clashes =
      !own &&
      photoPaths(photo).some(path => inUse.has(path) && whole.has(path));
    const target = own ?? (clashes ? newPhotoPaths() : photo);
    for (const field of FILE_FIELDS) {
      const from = photo[field];
      // A file that the backup lacks keeps its name, since this phone may still have it.
      const to = own || backup.holds(from) ? target[field] : from;
      const isWanted = backup.holds(from) && !whole.has(to);
      const need = inUse.has(to) ? 'lost' : 'new';
      places.set(from, {
        photoId: photo.id,
        from,
        to,
        need: isWanted ? need : 'none',
      });
    }
  }
  return [...places.values()];
}

export async function restoreFiles(
  backup: CheckedBackup,
  places: FilePlace[],
  job: Job,
): Promise<void> {
  const wanted = [
    ...new Map(
      places
        .filter(({ need }) => need !== 'none')
        .map(place => [place.to, place]),
    ).values(),
  ];
  await markDisposable(
    wanted.filter(({ need }) => need === 'new').map(({ to }) => to),
  );
  const stored = await storedPhotoPaths();
  let done = 0;
  for (const some of chunk(wanted, FILES_AT_ONCE)) {
    stopIfCancelled(job);
    const writes = some.map(async ({ from, to }) => {
      if (stored.has(to)) {
        // It is no image, and iOS refuses to move a file onto another.
        await removeFile(to);
      }
      await backup.keep(from, to);
    });
    // No write may still be running when a failure is cleaned up.
    await Promise.allSettled(writes);
    await Promise.all(writes);
    done += some.length;
    job.onProgress(done / wanted.length);
  }
  stopIfCancelled(job);
}
