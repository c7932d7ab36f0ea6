import { keepFile, listFiles, removeFile } from '@/device/files/files';
import { discardTempFile } from '@/device/files/tempFiles';
import { decodeImage, type Bitmap } from '@/device/photos/bitmap';
import { readFileFacts } from '@/device/photos/fileFacts';
import { copyLibraryPhoto } from '@/device/photos/photoLibrary';
import type { PickedFile } from '@/device/photos/photoPicker';
import { newId } from '@/device/system/ids';
import type { Photo } from '@/type/logbook';

const FOLDER = 'photos';
const COPY = { longSide: 2048, quality: 0.85 };
const THUMBNAIL = { longSide: 400, quality: 0.8 };

type PhotoPaths = Pick<Photo, 'localUri' | 'thumbnailUri'>;
type PhotoErrorReason = 'unreadable' | 'storage';

export class PhotoError extends Error {
  readonly reason: PhotoErrorReason;

  constructor(reason: PhotoErrorReason, cause: unknown) {
    super(
      reason === 'unreadable'
        ? 'The file could not be read as a photo.'
        : 'The photo could not be written to storage.',
      { cause },
    );
    this.name = 'PhotoError';
    this.reason = reason;
  }
}

/** An open editor may hold these although nothing stored names them yet. */
const writtenThisRun = new Set<string>();

export function photoPaths(photo: PhotoPaths): string[] {
  return [photo.localUri, photo.thumbnailUri];
}

export const storedPhotoPaths = async () => new Set(await listFiles(FOLDER));

/** Where a file from a backup may go: under its own name unless that is taken. */
export function claimPhotoPath(wanted: string, taken: ReadonlySet<string>) {
  const path = taken.has(wanted) ? `${FOLDER}/${newId()}.jpg` : wanted;
  writtenThisRun.add(path);
  return path;
}

/** Makes our own upright copy and thumbnail, and consumes the picked file either way. */
export async function keepPhoto(file: PickedFile): Promise<Photo> {
  const id = newId();
  const paths = {
    localUri: `${FOLDER}/${id}.jpg`,
    thumbnailUri: `${FOLDER}/${id}-thumb.jpg`,
  };
  photoPaths(paths).forEach(path => writtenThisRun.add(path));

  const bitmaps: Bitmap[] = [];
  const held = async (loading: Promise<Bitmap>) => {
    const bitmap = await loading;
    bitmaps.push(bitmap);
    return bitmap;
  };
  let reason: PhotoErrorReason = 'unreadable';
  try {
    const facts = await readFileFacts(file.uri);
    const original = await held(decodeImage(file.uri));
    const copy = await held(shrink(original, COPY.longSide));
    const thumbnail = await held(shrink(copy, THUMBNAIL.longSide));
    reason = 'storage';
    await store(copy, COPY.quality, paths.localUri);
    await store(thumbnail, THUMBNAIL.quality, paths.thumbnailUri);
    const { width, height } = copy;
    const { libraryUri } = file;
    return { id, ...paths, libraryUri, width, height, ...facts };
  } catch (error) {
    await Promise.allSettled(photoPaths(paths).map(removeFile));
    throw new PhotoError(reason, error);
  } finally {
    bitmaps.forEach(bitmap => bitmap.release());
    await discardTempFile(file.uri);
  }
}

export async function keepLibraryPhoto(libraryUri: string): Promise<Photo> {
  const file = await copyLibraryPhoto(libraryUri, COPY.longSide).catch(
    error => {
      const isFull = String(error).includes('ENOSPC');
      throw new PhotoError(isFull ? 'storage' : 'unreadable', error);
    },
  );
  return keepPhoto(file);
}

/** For launch: deletes what an interrupted edit or import left behind. */
export async function removeStrayPhotos(
  inUse: ReadonlySet<string>,
): Promise<void> {
  for (const path of await listFiles(FOLDER)) {
    if (!inUse.has(path) && !writtenThisRun.has(path)) {
      await removeFile(path);
    }
  }
}

function shrink(bitmap: Bitmap, longSide: number): Promise<Bitmap> {
  const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return bitmap.resize({
    width: scaled(bitmap.width),
    height: scaled(bitmap.height),
  });
}

async function store(bitmap: Bitmap, quality: number, path: string) {
  const tempUri = await bitmap.saveJpeg(quality);
  try {
    await keepFile(tempUri, path);
  } catch (error) {
    await discardTempFile(tempUri);
    throw error;
  }
}
