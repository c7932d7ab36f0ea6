import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { removeFile } from '@/device/files/files';
import { stopIfCancelled } from '@/rules/backup/backupError';
import type { Job } from '@/type/backup';
import { photoPaths, type Photo } from '@/type/logbook';
import { byId } from '@/utils/collections';

import type { CheckedBackup } from './backupFile';
import {
  eachFile,
  FILES_AT_ONCE,
  isCutShort,
  markDisposable,
  newPhotoPaths,
  storedImages,
  storedPhotoPaths,
} from './photoFiles';

const FILE_FIELDS = ['localUri', 'thumbnailUri'] as const;

/** Where one of a backup's files belongs on this phone. */
export type FilePlace = {
  photoId: string;
  /** Its path in the manifest. */
  from: string;
  to: string;
  /** A `lost` file belongs to a photo on this phone, and is gone, empty or cut short here. */
  need: 'none' | 'new' | 'lost';
};

/** Never over a whole file. A photo's files never change, so this phone keeps its copy of one that both have. */
export async function placeFiles(
  backup: CheckedBackup,
  ownPhotos: Photo[],
): Promise<FilePlace[]> {
  const inUse = new Set(ownPhotos.flatMap(photoPaths));
  const shared = byId(ownPhotos);
  const images = await storedImages(
    backup.photos.flatMap(photo => photoPaths(shared.get(photo.id) ?? photo)),
  );
  const places = backup.photos.flatMap(photo => {
    const own = shared.get(photo.id);
    const clashes = photoPaths(photo).some(
      path => inUse.has(path) && images.has(path),
    );
    const target = own ?? (clashes ? newPhotoPaths() : photo);
    return FILE_FIELDS.map(field => {
      const from = photo[field];
      // A file that the backup lacks keeps its name, since this phone may still have it.
      const to = own || backup.sizeOf(from) > 0 ? target[field] : from;
      return { photoId: photo.id, from, to };
    });
  });
  return eachFile(
    uniqBy(places, ({ from }) => from),
    async (place): Promise<FilePlace> => {
      const { from, to } = place;
      const size = backup.sizeOf(from);
      const isWanted = images.has(to) ? await isCutShort(to, size) : size > 0;
      const need = inUse.has(to) ? 'lost' : 'new';
      return { ...place, need: isWanted ? need : 'none' };
    },
  );
}

export async function restoreFiles(
  backup: CheckedBackup,
  places: FilePlace[],
  job: Job,
): Promise<void> {
  const wanted = uniqBy(
    places.filter(({ need }) => need !== 'none'),
    ({ to }) => to,
  );
  await markDisposable(
    wanted.filter(({ need }) => need === 'new').map(({ to }) => to),
  );
  const stored = await storedPhotoPaths();
  let done = 0;
  for (const some of chunk(wanted, FILES_AT_ONCE)) {
    stopIfCancelled(job);
    const writes = some.map(async ({ from, to }) => {
      if (stored.has(to)) {
        // It is damaged, and iOS refuses to move a file onto another.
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
