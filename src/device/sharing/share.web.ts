import { browserFile, download } from '@/device/files/tempFiles.web';

import { copyText } from './clipboard';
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
    return error instanceof DOMException && error.name === 'AbortError'
      ? 'cancelled'
      : null;
  }
}

export const shareFile: typeof Phone.shareFile = async file => {
  const outcome = await openSheet({ files: [browserFile(file)] });
  if (!outcome) {
    download(file);
  }
  return outcome ?? 'downloaded';
};

export const shareLink: typeof Phone.shareLink = async url => {
  const outcome = await openSheet({ url });
  if (!outcome) {
    await copyText(url);
  }
  return outcome ?? 'copied';
};
