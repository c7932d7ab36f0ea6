import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readdir,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share, { type ShareOptions } from 'react-native-share';

import {
  discardTempFile,
  pathOfUri,
  uriOfPath,
  type TempFile,
} from '@/device/files/tempFiles';
import { newId } from '@/device/system/ids';
import { logError } from '@/utils/logger';

/**
 * On Android, `shared` only means that an app was chosen. A browser without a share
 * sheet answers `downloaded` or `copied`.
 */
export type ShareOutcome = 'shared' | 'cancelled' | 'downloaded' | 'copied';

/** An app that uploads in the background reads its copy well after the sheet has closed. */
const COPY_IN_USE_MS = 30 * 60 * 1000;

/** Android shares from the internal cache only. */
const copiesFolder = () => `${CachesDirectoryPath}/shared`;

/** Until when each copy made in this run may be in use, by the name of its folder. */
const inUseUntil = new Map<string, number>();

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** The file may be discarded afterwards: the other app reads a copy, which stays for a while. */
export async function shareFile(file: TempFile): Promise<ShareOutcome> {
  // Both systems show the name on disk, so each copy has a folder of its own.
  const id = newId();
  const path = `${copiesFolder()}/${id}/${file.name}`;
  let outcome: ShareOutcome | undefined;
  inUseUntil.set(id, Infinity);
  try {
    await mkdir(`${copiesFolder()}/${id}`);
    await copyFile(pathOfUri(file.uri), path);
    outcome = await openSheet({ url: uriOfPath(path), type: file.type });
    return outcome;
  } finally {
    inUseUntil.set(id, outcome === 'shared' ? Date.now() + COPY_IN_USE_MS : 0);
    await clearSharedCopies();
  }
}

/** Deletes the copies that no other app can still be reading. Never fails. */
export async function clearSharedCopies(): Promise<void> {
  try {
    const folder = copiesFolder();
    for (const name of (await exists(folder)) ? await readdir(folder) : []) {
      if ((inUseUntil.get(name) ?? 0) <= Date.now()) {
        await discardTempFile(uriOfPath(`${folder}/${name}`));
      }
    }
  } catch (error) {
    logError('share.clearCopies', error);
  }
}

export function shareLink(url: string): Promise<ShareOutcome> {
  return openSheet({ url });
}

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}
