import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

import { rethrowWriteFailure, type TempFile } from '@/device/files/tempFiles';

/** `denied` is put right in the system settings. The browser answers `downloaded`. */
export type SaveOutcome = 'saved' | 'denied' | 'downloaded';

const ANDROID_10 = 29;

async function maySave(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= ANDROID_10 ||
      (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === 'granted'
    );
  }
  // With add-only access the library saves the image and then rejects, as it reads it back.
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  return status === 'granted' || status === 'limited';
}

/**
 * The file is saved as it is, so a PNG keeps its transparency; its type is taken from the
 * URI's extension. Never retry after an error without asking: the image may have been saved.
 */
export async function saveToPhotos(image: TempFile): Promise<SaveOutcome> {
  if (!(await maySave())) {
    return 'denied';
  }
  await CameraRoll.saveAsset(image.uri, { type: 'photo' }).catch(
    rethrowWriteFailure,
  );
  return 'saved';
}
