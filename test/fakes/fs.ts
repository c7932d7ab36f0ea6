import { posix } from 'node:path';

import { disk, folders } from './disk';
import { libraryBytes } from './cameraRoll';
import { crash, isIos, nativeError } from './state';

// @dr.pogodin/react-native-fs

/** More than this in one call would risk a phone's memory, as it crosses in base64. */
const MAX_CALL_BYTES = 8 * 1024 * 1024;

/** The library drops the scheme without decoding what follows. */
const plain = (path: string) => path.replace(/^file:\/\//, '');

function encodingOf(options): BufferEncoding {
  const name =
    options?.encoding ?? (typeof options === 'string' ? options : 'utf8');
  return name === 'ascii' ? 'latin1' : name;
}

function withinLimit(bytes: Buffer) {
  if (bytes.length > MAX_CALL_BYTES) {
    throw nativeError(
      'RNFS',
      `Out of memory: ${bytes.length} bytes in one call`,
    );
  }
  return bytes;
}

function missing(path: string, code = 'ENOENT') {
  return nativeError(code, `ENOENT: no such file or directory, open '${path}'`);
}

function contents(path: string): Buffer {
  const bytes = path.startsWith('content://')
    ? libraryBytes(path)
    : disk.get(plain(path));
  if (!bytes) {
    throw missing(path);
  }
  return bytes;
}

const isPresent = (path: string) =>
  !path.includes('://') &&
  (disk.get(path) !== undefined || disk.isFolder(path));

function entry(path: string) {
  return {
    name: posix.basename(path),
    path,
    size: disk.get(path)?.length ?? 0,
    mtime: new Date(0),
    isFile: () => disk.get(path) !== undefined,
    isDirectory: () => disk.isFolder(path),
  };
}

function refuseToReplaceOnIos(path: string) {
  if (isIos && isPresent(path)) {
    throw nativeError(
      'NSCocoaErrorDomain:516',
      `“${posix.basename(path)}” couldn’t be written because an item with the same name already exists.`,
    );
  }
}

export const library = {
  __esModule: true,
  get DocumentDirectoryPath() {
    return folders.documents;
  },
  get CachesDirectoryPath() {
    return folders.caches;
  },

  exists: async path => isPresent(plain(path)),
  getFSInfo: async () => ({ freeSpace: disk.freeBytes() }),
  mkdir: async path => disk.makeFolder(plain(path)),

  async stat(path) {
    if (!isPresent(plain(path))) {
      throw missing(path);
    }
    return entry(plain(path));
  },

  async readDir(path) {
    if (!disk.isFolder(plain(path))) {
      throw missing(path, isIos ? 'NSCocoaErrorDomain:260' : 'RNFS');
    }
    return disk.children(plain(path)).map(entry);
  },
  readdir: async path => (await library.readDir(path)).map(({ name }) => name),

  readFile: async (path, options?) =>
    withinLimit(contents(path)).toString(encodingOf(options)),

  async read(path, length = 0, position = 0, options?) {
    const bytes = contents(path);
    if (!isIos && length > 0 && position >= bytes.length) {
      throw nativeError('RNFS', 'len=-1');
    }
    const end = isIos && length === 0 ? bytes.length : position + length;
    return withinLimit(bytes.subarray(position, end)).toString(
      encodingOf(options),
    );
  },

  async writeFile(path, text, options?) {
    const bytes = withinLimit(Buffer.from(text, encodingOf(options)));
    try {
      disk.write(plain(path), bytes);
    } catch (error) {
      // iOS reports every failure of this call as a missing file.
      throw isIos ? missing(path) : error;
    }
  },

  async appendFile(path, text, options?) {
    const added = withinLimit(Buffer.from(text, encodingOf(options)));
    const before = disk.get(plain(path)) ?? Buffer.alloc(0);
    disk.write(plain(path), Buffer.concat([before, added]));
  },

  async copyFile(from, to) {
    refuseToReplaceOnIos(plain(to));
    disk.write(plain(to), contents(from));
  },

  async moveFile(from, to) {
    await library.copyFile(from, to);
    disk.remove(plain(from));
  },

  async unlink(path) {
    if (!isPresent(plain(path))) {
      throw missing(path, isIos ? 'ENOENT' : 'RNFS');
    }
    disk.remove(plain(path));
  },

  /** A failed fetch from iCloud rejects with an `NSError` where a message belongs. */
  async copyAssetsFileIOS(uri, to) {
    const bytes = libraryBytes(uri);
    if (!bytes) {
      return crash('react-native-fs could not fetch a photo from iCloud.');
    }
    disk.write(to, bytes);
    return to;
  },
};
