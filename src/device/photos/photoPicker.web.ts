import { tempUriOf } from '@/device/files/tempFiles.web';
import { chooseFiles } from '@/device/web/fileInput';

import type * as Phone from './photoPicker';

/** A browser's chooser takes one file or any number, so there may be more than `limit`. */
export const pickPhotos: typeof Phone.pickPhotos = async limit => {
  const chosen = await chooseFiles({
    accept: 'image/*,.heic,.heif',
    multiple: limit > 1,
  });
  if (chosen.length === 0) {
    return { status: 'cancelled' };
  }
  const files = chosen.map(file => ({
    uri: tempUriOf(file),
    libraryUri: null,
  }));
  return { status: 'picked', files };
};
