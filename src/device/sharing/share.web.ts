import { browserFile, download } from '@/device/files/tempFiles.web';
import { logError } from '@/utils/logger';

import type * as Phone from './share';

/** Null where the browser has no share sheet, or refuses it because the tap was too long ago. */
async function openSheet(data: ShareData): Promise<Phone.ShareOutcome | null> {
  if (!navigator.canShare?.(data)) {
    return null;
  }
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    logError('share.open', error);
    return null;
  }
}

export const shareFile: typeof Phone.shareFile = async file => {
  const outcome = await openSheet({ files: [browserFile(file)] });
  if (!outcome) {
    download(file);
  }
  return outcome ?? 'downloaded';
};

/** A browser shares the file itself. */
export const clearSharedCopies: typeof Phone.clearSharedCopies = async () => {};

/** Rejects when the browser refuses, which the library's web version would hide. */
export const copyText: typeof Phone.copyText = async text =>
  navigator.clipboard.writeText(text);

export const shareLink: typeof Phone.shareLink = async url => {
  const outcome = await openSheet({ url });
  if (!outcome) {
    await copyText(url);
  }
  return outcome ?? 'copied';
};
