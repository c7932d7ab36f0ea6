import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';

import { pathOfUri, uriOfPath } from '@/device/files/nativePaths';
import { discardTempFile, type TempFile } from '@/device/files/tempFiles';

/**
 * On Android, `shared` only means that an app was chosen. A browser without a share
 * sheet answers `downloaded` or `copied`.
 */
export type ShareOutcome = 'shared' | 'cancelled' | 'downloaded' | 'copied';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** The file may be discarded afterwards: the other app reads a copy, which stays for it. */
export async function shareFile(file: TempFile): Promise<ShareOutcome> {
  // Android shares from the internal cache only, and both systems show the name on disk.
  const folder = `${CachesDirectoryPath}/shared`;
  const path = `${folder}/${file.name}`;
  await mkdir(folder);
  // iOS refuses to copy onto an earlier file.
  await discardTempFile(uriOfPath(path));
  await copyFile(pathOfUri(file.uri), path);
  return openSheet({ url: uriOfPath(path), type: file.type });
}

export function shareLink(url: string): Promise<ShareOutcome> {
  return openSheet({ url });
}
