import { CachesDirectoryPath, readdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { discardTempFile, uriOfPath } from '@/device/files/tempFiles';
import { logged } from '@/utils/logger';

export type PickedFile = {
  /** A temporary copy of the original, with its metadata. `keepPhoto` consumes it. */
  uri: string;
  /** The system pickers give none; photo discovery does. */
  libraryUri: string | null;
};

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The photos of an earlier launch have not arrived yet. */
  | { status: 'busy' };

let launched = false;

async function androidPickerCopies(): Promise<string[]> {
  const names =
    Platform.OS === 'android'
      ? await readdir(CachesDirectoryPath).catch(logged('picker.list', []))
      : [];
  return names
    .filter(name => name.startsWith('rn_image_picker_lib_temp_'))
    .map(name => uriOfPath(`${CachesDirectoryPath}/${name}`));
}

/** On iOS the picker closes first, and this settles only after any download from iCloud. */
export async function pickPhotos(limit: number): Promise<PickResult> {
  // The library keeps one callback. A second launch would have it called twice, which aborts the app.
  if (launched) {
    return { status: 'busy' };
  }
  launched = true;
  try {
    return await launchPicker(limit);
  } finally {
    launched = false;
  }
}

async function launchPicker(limit: number): Promise<PickResult> {
  const earlierCopies = await androidPickerCopies();
  // Resizing, a lower quality or Android's HEIC conversion would drop the capture time.
  // `includeExtra` is left off: its timestamp can be the edit time or a year of the
  // Japanese calendar, and on iOS it asks for the whole library.
  const { assets, didCancel, errorCode, errorMessage } =
    await launchImageLibrary({
      mediaType: 'photo',
      // 0 would mean no limit.
      selectionLimit: Math.max(1, limit),
      quality: 1,
      // Swiping the default sheet down can also call the callback twice.
      presentationStyle: 'fullScreen',
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
  const uris = (assets ?? []).flatMap(asset => asset.uri ?? []);

  // Android makes a second, unreported copy of each photo.
  const expected = new Set([...earlierCopies, ...uris]);
  const copies = await androidPickerCopies();
  await Promise.all(
    copies.filter(uri => !expected.has(uri)).map(discardTempFile),
  );

  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (uris.length === 0) {
    throw new Error(errorMessage ?? 'The photo picker returned no photo.');
  }
  return {
    status: 'picked',
    files: uris.map(uri => ({ uri, libraryUri: null })),
  };
}
