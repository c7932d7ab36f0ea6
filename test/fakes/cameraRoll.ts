import { jpegPhoto } from '../photos';
import { disk, toPath } from './disk';
import { given, isAllowed, prompt } from './permissions';
import { isIos, nativeError, phonePart, system } from './state';

// @react-native-camera-roll/camera-roll

type LibraryPhoto = {
  /** An instant, such as `2024-11-03T19:05:00+09:00`, or milliseconds. */
  takenAt: string | number;
  location?: { lat: number; lon: number } | null;
  bytes?: Buffer;
  /** False for a photo outside the selection that limited access shows. */
  selected?: boolean;
  /** True for a photo that is only in the cloud, where the fetch fails. */
  fetchFails?: boolean;
};

const state = phonePart('library', () => ({
  photos: new Map<string, LibraryPhoto & { time: number }>(),
  added: 0,
  saved: [] as Buffer[],
  locationReads: 0,
}));

function add(photo: LibraryPhoto): string {
  const number = ++state.added;
  const uri = isIos
    ? `ph://ASSET-${number}/L0/001`
    : `content://media/external/images/media/${number}`;
  state.photos.set(uri, { ...photo, time: new Date(photo.takenAt).getTime() });
  return uri;
}

const isVisible = (photo: LibraryPhoto) =>
  given('photos') === 'granted' ||
  (given('photos') === 'limited' && photo.selected !== false);

/** What a library URI gives while the app may see that photo. */
export function libraryBytes(uri: string): Buffer | undefined {
  const photo = state.photos.get(uri);
  return photo && isVisible(photo) && !photo.fetchFails
    ? (photo.bytes ??= jpegPhoto())
    : undefined;
}

function locationOf({ location }: LibraryPhoto) {
  state.locationReads += 1;
  if (!location) {
    return null;
  }
  const { lat: latitude, lon: longitude } = location;
  if (isIos) {
    return { latitude, longitude, altitude: 0, heading: -1, speed: -1 };
  }
  const hidden = system.androidApi >= 29 && !isAllowed('photoLocation');
  return hidden ? { latitude: 0, longitude: 0 } : { latitude, longitude };
}

function edge(uri: string, include: string[] = []) {
  const photo = state.photos.get(uri);
  const sized = include.includes('imageSize');
  return {
    node: {
      id: isIos ? uri.slice('ph://'.length) : uri.split('/').pop(),
      type: isIos ? 'image' : 'image/jpeg',
      group_name: [],
      timestamp: photo.time / 1000,
      modificationTimestamp: photo.time / 1000,
      location: include.includes('location') ? locationOf(photo) : null,
      image: {
        uri,
        filename: null,
        width: sized ? 64 : null,
        height: sized ? 48 : null,
      },
    },
  };
}

async function getPhotos({ first, after, fromTime, toTime, include }) {
  if (isIos) {
    prompt('photos');
  }
  if (!isAllowed('photos')) {
    throw isIos
      ? nativeError(
          'E_PHOTO_LIBRARY_AUTH_DENIED',
          'Access to photo library was denied',
        )
      : nativeError('E_UNABLE_TO_LOAD_PERMISSION', 'Could not get media');
  }
  const cut = (time: number) => (isIos ? Math.floor(time / 1000) * 1000 : time);
  const matches = [...state.photos]
    .filter(
      ([, photo]) =>
        isVisible(photo) &&
        (!fromTime || photo.time > cut(fromTime)) &&
        (!toTime || photo.time <= cut(toTime)),
    )
    .reverse();
  // Android lists the last added first, whenever it was taken.
  if (isIos) {
    matches.sort(([, a], [, b]) => b.time - a.time);
  }
  const uris = matches.map(([uri]) => uri);
  // On iOS the cursor is a photo; once that is deleted, the next page is empty.
  const start = !after
    ? 0
    : isIos
      ? uris.indexOf(after) + 1 || uris.length
      : Number(after);
  const page = uris.slice(start, start + first);
  const hasNext = start + first < uris.length;
  const cursor = isIos ? page.at(-1) : hasNext && String(start + first);
  return {
    edges: page.map(uri => edge(uri, include)),
    page_info: {
      has_next_page: hasNext,
      ...(cursor && { end_cursor: cursor }),
    },
    ...(isIos && { limited: given('photos') === 'limited' }),
  };
}

async function saveAsset(uri: string) {
  if (isIos && !isAllowed('photos') && prompt('addPhotos') === 'refused') {
    throw nativeError(
      'E_PHOTO_LIBRARY_AUTH_DENIED',
      'Access to photo library was denied',
    );
  }
  if (!isIos && system.androidApi < 29 && !isAllowed('addPhotos')) {
    throw nativeError('EUNSPECIFIED', 'Permission denied');
  }
  const bytes = disk.get(toPath(uri));
  if (!bytes || !disk.hasRoom()) {
    throw nativeError(
      isIos ? 'E_UNABLE_TO_SAVE' : 'EUNSPECIFIED',
      'Could not save',
    );
  }
  state.saved.push(bytes);
  const saved = add({ takenAt: Date.now(), bytes });
  // With add-only access iOS has saved the image, and then cannot read it back.
  if (isIos && !isAllowed('photos')) {
    throw nativeError('E_UNABLE_TO_SAVE', 'Unknown error from a native module');
  }
  return edge(saved);
}

export const library = { CameraRoll: { getPhotos, saveAsset } };

export const photoLibrary = {
  /** Gives the photo's library URI. */
  add,
  remove: (uri: string) => state.photos.delete(uri),
  empty: () => state.photos.clear(),
  /** The bytes of each image that the app saved. */
  get saved() {
    return state.saved;
  },
  /** How many locations were read; on Android each one opens a file. */
  get locationReads() {
    return state.locationReads;
  },
};
