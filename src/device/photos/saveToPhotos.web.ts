import { download } from '@/device/files/tempFiles.web';

import type * as Phone from './saveToPhotos';

export const saveToPhotos: typeof Phone.saveToPhotos = async image => {
  download(image);
  return 'downloaded';
};
