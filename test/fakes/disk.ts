import { posix } from 'node:path';

import { isIos, nativeError, phonePart } from './state';

// The phone's storage, which every fake that touches a file shares.

const ANDROID_HOME = '/data/user/0/app.arenalogbook';
const iosHome = (move: number) =>
  `/var/mobile/Containers/Data/Application/CONTAINER-${move}`;

const state = phonePart('disk', () => ({
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  moves: 0,
  full: false,
  lastWriteFitted: true,
  writesUntilFailure: Infinity,
  failureKills: false,
}));

const isKilled = () => state.failureKills && state.writesUntilFailure <= 0;

function home() {
  return isIos
    ? iosHome(state.moves)
    : ANDROID_HOME.replace('/0/', `/${state.moves}/`);
}

export const folders = {
  get documents() {
    return `${home()}/${isIos ? 'Documents' : 'files'}`;
  },
  get caches() {
    return `${home()}/${isIos ? 'Library/Caches' : 'cache'}`;
  },
  get temp() {
    return isIos ? `${home()}/tmp` : folders.caches;
  },
  externalCache: '/storage/emulated/0/Android/data/app.arenalogbook/cache',
};

const isUnder = (folder: string) => (path: string) =>
  path.startsWith(`${folder}/`);
const isTemporary = (path: string) =>
  [folders.caches, folders.temp, folders.externalCache].some(folder =>
    isUnder(folder)(path),
  );

function removeWhere(matches: (path: string) => boolean) {
  for (const paths of [state.files, state.folders]) {
    [...paths.keys()].filter(matches).forEach(path => paths.delete(path));
  }
}

export const toUri = (path: string) => `file://${encodeURI(path)}`;
export const toPath = (uri: string) =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri;

export const disk = {
  get: (path: string) => state.files.get(posix.normalize(path)),

  isFolder(path: string) {
    const folder = posix.resolve(path);
    return state.folders.has(folder) || Object.values(folders).includes(folder);
  },

  makeFolder(path: string) {
    for (let at = posix.resolve(path); at !== '/'; at = posix.dirname(at)) {
      state.folders.add(at);
    }
  },

  children: (folder: string) =>
    [...state.files.keys(), ...state.folders].filter(
      path => posix.dirname(path) === posix.resolve(folder),
    ),

  /** Counts one write. Files, SQLite and AsyncStorage all ask here first. */
  hasRoom() {
    state.lastWriteFitted =
      --state.writesUntilFailure !== 0 && !state.full && !isKilled();
    return state.lastWriteFitted;
  },
  freeBytes: () => (state.lastWriteFitted && !state.full ? 2 ** 34 : 0),

  /** Places a file without counting a write, as another process would. */
  put(path: string, bytes: Buffer) {
    disk.makeFolder(posix.dirname(path));
    state.files.set(posix.normalize(path), bytes);
  },

  write(path: string, bytes: Buffer) {
    if (!disk.isFolder(posix.dirname(path))) {
      throw nativeError(
        'ENOENT',
        `ENOENT: no such file or directory, open '${path}'`,
      );
    }
    if (!disk.hasRoom()) {
      throw isIos
        ? nativeError(
            'NSCocoaErrorDomain:640',
            `空き領域が足りないため、“${posix.basename(path)}”を保存できませんでした。`,
          )
        : nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
    }
    state.files.set(posix.normalize(path), bytes);
  },

  remove(path: string) {
    const target = posix.resolve(path);
    if (!isKilled() && !state.files.delete(target)) {
      removeWhere(other => other === target || isUnder(target)(other));
    }
  },
};

/** A URI, an absolute path, or a path under the documents folder. */
function locate(file: string) {
  const path = toPath(file);
  return path.startsWith('/') ? path : `${folders.documents}/${path}`;
}

export const files = {
  /** Sorted paths relative to the documents folder. */
  documents: () =>
    [...state.files.keys()]
      .filter(isUnder(folders.documents))
      .map(path => posix.relative(folders.documents, path))
      .sort(),
  /** Absolute paths of everything in the temporary and cache folders. */
  temporary: () => [...state.files.keys()].filter(isTemporary),

  read: (file: string) => disk.get(locate(file)),
  write: (file: string, bytes: Uint8Array | string) =>
    disk.put(locate(file), Buffer.from(bytes)),
  remove: (file: string) => disk.remove(locate(file)),
  /** Gives the new file's URI. */
  writeTemporary(name: string, bytes: Uint8Array | string) {
    files.write(`${folders.temp}/${name}`, bytes);
    return toUri(`${folders.temp}/${name}`);
  },

  wipeTemporary: () => removeWhere(isTemporary),

  /** Renames the app's folder, as an update does on iOS. */
  moveAppFolder() {
    const before = home();
    state.moves += 1;
    const moved = (path: string) => path.replace(before, home());
    state.files = new Map(
      [...state.files].map(([path, bytes]) => [moved(path), bytes]),
    );
    state.folders = new Set([...state.folders].map(moved));
  },

  /** Until `freeDisk`, every write fails: files, SQLite and AsyncStorage alike. */
  fillDisk() {
    state.full = true;
  },
  /** Only the nth write from now fails, whichever of them it is. */
  failWrite(nth = 1) {
    state.writesUntilFailure = nth;
  },
  /** As if the app died at the nth write: nothing is written or deleted from then on. */
  killAtWrite(nth: number) {
    state.writesUntilFailure = nth;
    state.failureKills = true;
  },
  /** Whether the write named to `failWrite` or `killAtWrite` has come. */
  hasFailed: () => state.writesUntilFailure <= 0,
  freeDisk() {
    state.failureKills = false;
    state.full = false;
    state.lastWriteFitted = true;
    state.writesUntilFailure = Infinity;
  },
};
