import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openPhotoPicker,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

import { discardTempFile, uriOfPath } from '@/device/files/tempFiles';
import { newId } from '@/device/system/ids';
import { photoLocation } from '@/rules/records/photoFacts';
import type { LibraryAccess, ReadPhotos } from '@/type/photoLibrary';

import { decodeImage } from './bitmap';
import type { PickedFile } from './photoPicker';

const ANDROID_10 = 29;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

/** Android opens each file for its location, and a page cannot be interrupted. */
const PAGE_SIZE = 50;

/** A browser has no library, and searches a folder that the fan chooses. */
export const librarySource: 'library' | 'folder' = 'library';

type Needed = Record<'all' | 'some' | 'location', Permission | null>;

function neededPermissions(): Needed {
  if (Platform.OS !== 'android') {
    return { all: PERMISSIONS.IOS.PHOTO_LIBRARY, some: null, location: null };
  }
  const { ANDROID } = PERMISSIONS;
  const api = Platform.Version;
  return {
    all:
      api >= ANDROID_13
        ? ANDROID.READ_MEDIA_IMAGES
        : ANDROID.READ_EXTERNAL_STORAGE,
    some: api >= ANDROID_14 ? ANDROID.READ_MEDIA_VISUAL_USER_SELECTED : null,
    location: api >= ANDROID_10 ? ANDROID.ACCESS_MEDIA_LOCATION : null,
  };
}

async function accessBy(ask: typeof checkMultiple): Promise<LibraryAccess> {
  const { all, some, location } = neededPermissions();
  const answers = await ask([all, some, location].filter(one => one !== null));
  const answer = (permission: Permission | null) =>
    permission && answers[permission];
  const full = answer(all) === 'granted';
  if (!full && answer(all) !== 'limited' && answer(some) !== 'granted') {
    return 'denied';
  }
  if (location && answer(location) !== 'granted') {
    return 'locationWithheld';
  }
  return full ? 'full' : 'limited';
}

/** Never prompts. */
export const checkLibraryAccess = (): Promise<LibraryAccess> =>
  accessBy(checkMultiple);

/** Null when the fan closes the browser's folder chooser. */
export const requestLibraryAccess = (): Promise<LibraryAccess | null> =>
  accessBy(requestMultiple);

/** Under limited access, lets the fan choose more photos. */
export async function widenLibraryAccess(): Promise<LibraryAccess | null> {
  if (Platform.OS === 'ios') {
    await openPhotoPicker();
  }
  // Android shows its selection again each time it is asked.
  return requestLibraryAccess();
}

export const readPhotos: ReadPhotos = async ({ from, to }, cursor) => {
  const { edges, page_info: page } = await CameraRoll.getPhotos({
    first: PAGE_SIZE,
    after: cursor,
    assetType: 'Photos',
    // The start is exclusive, and iOS cuts it to whole seconds.
    fromTime: from - 1000,
    toTime: to,
    include: ['location'],
  });
  return {
    photos: edges.map(({ node: { image, timestamp, location } }) => ({
      uri: image.uri,
      time: Math.round(timestamp * 1000),
      ...photoLocation(location?.latitude, location?.longitude),
    })),
    next: page.has_next_page ? page.end_cursor : undefined,
  };
};

/** An address that an image view can show. A phone's shows any library photo. */
export const libraryPreview = async (libraryUri: string): Promise<string> =>
  libraryUri;

/** Not react-native-fs's `copyAssetsFileIOS`, which can crash when a fetch from iCloud fails. */
async function copyOnIos(libraryUri: string, longSide: number) {
  const whole = await decodeImage(libraryUri);
  const scale = Math.min(1, longSide / Math.max(whole.width, whole.height));
  const copy = await whole
    .resize({
      width: Math.ceil(whole.width * scale),
      height: Math.ceil(whole.height * scale),
    })
    .finally(whole.release);
  return copy.saveJpeg(1).finally(copy.release);
}

async function copyOnAndroid(libraryUri: string) {
  const path = `${CachesDirectoryPath}/${newId()}.jpg`;
  await copyFile(libraryUri, path).catch(async error => {
    await discardTempFile(uriOfPath(path));
    throw error;
  });
  return uriOfPath(path);
}

/** A temporary copy for `keepPhoto`. On iOS it may come from iCloud, and has no metadata. */
export async function copyLibraryPhoto(
  libraryUri: string,
  longSide: number,
): Promise<PickedFile> {
  const copy = Platform.OS === 'ios' ? copyOnIos : copyOnAndroid;
  return { uri: await copy(libraryUri, longSide), libraryUri };
}
