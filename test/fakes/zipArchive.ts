import { posix } from 'node:path';

import AdmZip from 'adm-zip';

import { disk } from './disk';
import { isIos, nativeError, phonePart } from './state';

// react-native-zip-archive

const state = phonePart('zipArchive', () => ({
  cancelled: false,
  listeners: new Set<(event: { progress: number }) => void>(),
}));

const report = (progress: number) =>
  state.listeners.forEach(listener => listener({ progress }));

/** The native work runs on another thread, and looks for a cancel before each file. */
async function nextFile() {
  await Promise.resolve();
  if (state.cancelled) {
    throw nativeError('ERR_CANCELLED', 'Operation cancelled');
  }
}

function directoryOf(path: string) {
  try {
    const bytes = disk.get(path) ?? Buffer.alloc(0);
    return new AdmZip(bytes, { noSort: true }).getEntries();
  } catch {
    throw isIos
      ? nativeError('ERR_FILE_NOT_FOUND', 'failed to open zip file')
      : nativeError('ERR_CORRUPT_ARCHIVE', 'Zip headers not found.');
  }
}

/** zip4j refuses a whole directory for one entry that is neither stored nor deflated. */
function entriesOf(path: string) {
  const entries = directoryOf(path);
  if (!isIos && entries.some(({ header }) => ![0, 8].includes(header.method))) {
    throw nativeError('ERR_UNZIP', 'Unknown compression method');
  }
  return entries;
}

function dataOf(entry): Buffer {
  try {
    return entry.getData();
  } catch {
    throw isIos
      ? nativeError('ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry')
      : nativeError('ERR_UNZIP', 'Reached end of entry, but crc failed');
  }
}

const noSpace = (code: string) =>
  nativeError(code, 'write failed: ENOSPC (No space left on device)');

async function zip(sources: string[], target: string) {
  state.cancelled = false;
  // Android adds to a zip that exists.
  const archive = new AdmZip(isIos ? undefined : disk.get(target));
  report(0);
  for (const [at, source] of sources.entries()) {
    await nextFile();
    if (!disk.get(source)) {
      throw nativeError(isIos ? 'ERR_ZIP' : 'ERR_FILE_NOT_FOUND', source);
    }
    archive.addFile(posix.basename(source), disk.get(source)).header.method = 0;
    report(isIos ? (at + 1) / sources.length : 1);
  }
  const bytes = archive.toBuffer();
  if (disk.hasRoom()) {
    disk.put(target, bytes);
  } else if (isIos) {
    disk.put(target, bytes.subarray(0, bytes.length / 2));
  } else {
    throw noSpace('ERR_ZIP');
  }
  report(1);
  return target;
}

async function unzip(source: string, folder: string, selection?: string[]) {
  state.cancelled = false;
  const entries = entriesOf(source).filter(
    ({ entryName, isDirectory }) =>
      !isDirectory &&
      !(isIos && entryName.startsWith('__MACOSX/')) &&
      (selection?.includes(entryName) ?? true),
  );
  report(0);
  for (const [at, entry] of entries.entries()) {
    await nextFile();
    const name = isIos ? entry.entryName : entry.entryName.replace(/\\/g, '/');
    const path = posix.join(folder, name);
    if (!path.startsWith(`${folder}/`)) {
      throw nativeError('ERR_UNSAFE_PATH', name);
    }
    const bytes = dataOf(entry);
    if (disk.hasRoom()) {
      disk.put(path, bytes);
    } else if (isIos) {
      // The last buffer is lost in an unchecked `fclose`.
      disk.put(path, bytes.subarray(0, -1));
    } else {
      throw noSpace('ERR_UNZIP');
    }
    report((at + 1) / entries.length);
  }
  return folder;
}

export const library = {
  NO_COMPRESSION: 0,
  zip,
  unzip,
  listContents: async (source: string) =>
    entriesOf(source).map(({ entryName, header, isDirectory }) => ({
      path: entryName,
      size: header.size,
      compressedSize: header.compressedSize,
      isDirectory,
      isEncrypted: header.encrypted,
    })),
  async cancel() {
    state.cancelled = true;
  },
  subscribe(listener) {
    state.listeners.add(listener);
    return { remove: () => state.listeners.delete(listener) };
  },
};
