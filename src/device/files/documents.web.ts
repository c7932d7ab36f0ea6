import { chooseFiles } from '@/device/web/fileInput';

import type * as Phone from './documents';
import { download, tempUriOf } from './tempFiles.web';

export const pickDocument: typeof Phone.pickDocument = async () => {
  const [file] = await chooseFiles({});
  return file ? { size: file.size, fetch: async () => tempUriOf(file) } : null;
};

export const saveDocument: typeof Phone.saveDocument = async file => {
  download(file);
  return true;
};
