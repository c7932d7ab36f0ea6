import pLimit from 'p-limit';

import {
  discardTempFile,
  tempBlob,
  tempUriOf,
} from '@/device/files/tempFiles.web';
import { chooseFiles } from '@/device/web/fileInput';
import { groupBy } from '@/utils/collections';
import { logged } from '@/utils/logger';

import { decodeImage } from './bitmap.web';
import { readFileFacts } from './fileFacts';
import type * as Phone from './photoLibrary';

const PHOTO_NAME = /\.(jpe?g|hei[cf]|png|webp|avif)$/i;

export const librarySource: typeof Phone.librarySource = 'folder';

const PREVIEW_WIDTH = 320;

let chosen: string[] = [];
let previews: string[] = [];
let index: ReturnType<typeof indexByDay> | undefined;

/** A folder has no index, so every file's metadata is read once. */
async function indexByDay(uris: string[]) {
  const photos = [];
  for (const uri of uris) {
    // One unreadable file must not end the search.
    const facts = await readFileFacts(uri).catch(logged('library.readFacts'));
    if (facts?.takenAt) {
      photos.push({ ...facts, uri, takenAt: facts.takenAt });
    }
  }
  return groupBy(photos, ({ takenAt }) => takenAt.slice(0, 10));
}

export const checkLibraryAccess: typeof Phone.checkLibraryAccess = async () =>
  'full';

export const requestLibraryAccess: typeof Phone.requestLibraryAccess =
  async () => {
    const files = await chooseFiles({ webkitdirectory: true });
    if (files.length === 0) {
      return null;
    }
    [...chosen, ...previews].forEach(discardTempFile);
    previews = [];
    chosen = files.filter(({ name }) => PHOTO_NAME.test(name)).map(tempUriOf);
    index = undefined;
    return 'full';
  };

export const widenLibraryAccess = requestLibraryAccess;

/** A file holds a clock time and no instant; as in the editor, it is taken for the arena's. */
export const readPhotos: typeof Phone.readPhotos = async ({ day, from }) => {
  index ??= indexByDay(chosen);
  const midnight = Date.parse(`${day}T00:00:00Z`);
  const photos = ((await index).get(day) ?? []).map(
    ({ takenAt, ...photo }) => ({
      ...photo,
      time: from + Date.parse(`${takenAt}Z`) - midnight,
    }),
  );
  return { photos };
};

const oneAtATime = pLimit(1);

/** Most browsers cannot show a HEIC. A decoded photo can take 200 MB, so they queue. */
export const libraryPreview: typeof Phone.libraryPreview = uri =>
  oneAtATime(async () => {
    const whole = await decodeImage(uri);
    const height = Math.ceil((PREVIEW_WIDTH * whole.height) / whole.width);
    const small = await whole
      .resize({ width: PREVIEW_WIDTH, height })
      .finally(whole.release);
    const preview = await small.saveJpeg(0.8).finally(small.release);
    previews.push(preview);
    return preview;
  });

export const copyLibraryPhoto: typeof Phone.copyLibraryPhoto = async uri => ({
  uri: tempUriOf(tempBlob(uri)),
  libraryUri: null,
});
