import pLimit from 'p-limit';

import {
  fileSize,
  keepFile,
  listFiles,
  readFile,
  removeFile,
} from '@/device/files/files';
import { discardTempFile } from '@/device/files/tempFiles';
import { decodeImage, type Bitmap } from '@/device/photos/bitmap';
import { readFileFacts } from '@/device/photos/fileFacts';
import { copyLibraryPhoto } from '@/device/photos/photoLibrary';
import type { PickedFile } from '@/device/photos/photoPicker';
import { newId } from '@/device/system/ids';
import { IMAGE_START_BYTES, startsAsImage } from '@/rules/backup/backupEntries';
import { PHOTO_FOLDER, photoPaths, type Photo } from '@/type/logbook';
import { logged } from '@/utils/logger';
import { isStorageFull } from '@/utils/storageFull';

import { writeChange } from './logbookTables';

/** Enough to keep the disk busy while each call waits for its answer. */
export const FILES_AT_ONCE = 8;

const COPY = { longSide: 2048, quality: 0.85 };
const THUMBNAIL = { longSide: 400, quality: 0.8 };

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

export const storedPhotoPaths = async () =>
  new Set(await listFiles(PHOTO_FOLDER));

export function eachFile<File, Value>(
  files: File[],
  work: (file: File) => Promise<Value>,
) {
  const limit = pLimit(FILES_AT_ONCE);
  return Promise.all(files.map(file => limit(work, file)));
}

/** Those of the paths at which an image is stored. A file can also be there and be empty. */
export async function storedImages(paths: string[]): Promise<Set<string>> {
  const stored = await storedPhotoPaths();
  const present = [...new Set(paths)].filter(path => stored.has(path));
  const verdicts = await eachFile(present, path =>
    readFile(path, 0, IMAGE_START_BYTES).then(
      startsAsImage,
      logged('photos.check', false),
    ),
  );
  return new Set(present.filter((_path, at) => verdicts[at]));
}

/** Whether a stored JPEG lacks its closing marker, and a copy of `size` bytes has more of it. */
export async function isCutShort(path: string, size: number): Promise<boolean> {
  if ((await fileSize(path)) >= size) {
    return false;
  }
  const [marker, kind] = await readFile(path, -2);
  return marker !== 0xff || kind !== 0xd9;
}

export const newPhotoPaths = (name = newId()) => ({
  localUri: `${PHOTO_FOLDER}/${name}.jpg`,
  thumbnailUri: `${PHOTO_FOLDER}/${name}-thumb.jpg`,
});

/** Comes before the files are written, so that the next launch clears them if nothing takes them into use. */
export const markDisposable = (paths: string[]): Promise<void> =>
  writeChange({}, { disposable: paths });

/** Never fails: a disposable file that will not go is tried again at the next launch. */
export async function removePhotoFiles(paths: string[]): Promise<void> {
  await eachFile(paths, path =>
    removeFile(path).catch(logged('photos.remove')),
  );
}

/** Makes our own upright copy and thumbnail, and consumes the picked file either way. */
export async function keepPhoto(file: PickedFile): Promise<Photo> {
  const id = newId();
  const paths = newPhotoPaths(id);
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
    await markDisposable(photoPaths(paths));
    await store(copy, COPY.quality, paths.localUri);
    await store(thumbnail, THUMBNAIL.quality, paths.thumbnailUri);
    const { width, height } = copy;
    const { libraryUri } = file;
    return { id, ...paths, libraryUri, width, height, ...facts };
  } catch (error) {
    await removePhotoFiles(photoPaths(paths));
    throw new PhotoError(reason, error);
  } finally {
    bitmaps.forEach(bitmap => bitmap.release());
    await discardTempFile(file.uri);
  }
}

export async function keepLibraryPhoto(libraryUri: string): Promise<Photo> {
  const file = await copyLibraryPhoto(libraryUri, COPY.longSide).catch(
    error => {
      throw new PhotoError(
        isStorageFull(error) ? 'storage' : 'unreadable',
        error,
      );
    },
  );
  return keepPhoto(file);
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
