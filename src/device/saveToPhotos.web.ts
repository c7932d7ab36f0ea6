import type * as Phone from './saveToPhotos';
import { download } from './tempFiles.web';

export const saveToPhotos: typeof Phone.saveToPhotos = async image => {
  download(image);
  return 'downloaded';
};
