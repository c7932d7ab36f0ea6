import { posix } from 'node:path';

import { disk, folders, toPath, toUri } from './disk';
import { isIos, nativeError, phonePart, uniqueName } from './state';

// @react-native-documents/picker

type Document = { name: string; bytes: Buffer };

const state = phonePart('documents', () => ({
  picks: [] as Document[],
  picked: new Map<string, Buffer>(),
  saveAnswers: [] as ('cancel' | 'fail')[],
  saved: [] as Document[],
}));

const cancelled = () =>
  nativeError('OPERATION_CANCELED', 'user canceled the document picker');

async function pick() {
  const document = state.picks.shift();
  if (!document) {
    throw cancelled();
  }
  const { name, bytes } = document;
  // iOS imports a copy into the app's temporary folder; Android only lends a URI.
  const inbox = `${folders.temp}/app.arenalogbook-Inbox/${name}`;
  const uri = isIos
    ? toUri(inbox)
    : `content://com.android.providers.downloads.documents/document/${uniqueName()}`;
  if (isIos) {
    disk.put(inbox, bytes);
  }
  state.picked.set(uri, bytes);
  return [
    {
      uri,
      name,
      size: bytes.length,
      type: null,
      error: null,
      hasRequestedType: true,
    },
  ];
}

/** Resolves even when it fails. On iOS it moves the imported copy. */
async function keepLocalCopy({ files, destination }) {
  const root =
    destination === 'cachesDirectory' ? folders.caches : folders.documents;
  return files.map(({ uri: sourceUri, fileName }) => {
    const bytes = state.picked.get(sourceUri);
    if (!bytes || !disk.hasRoom()) {
      return {
        status: 'error',
        sourceUri,
        copyError: 'The file could not be copied.',
      };
    }
    const path = `${root}/${uniqueName()}/${fileName}`;
    disk.put(path, bytes);
    if (isIos) {
      disk.remove(toPath(sourceUri));
    }
    return { status: 'success', sourceUri, localUri: toUri(path) };
  });
}

async function saveDocuments({ sourceUris: [uri], fileName, copy }) {
  const answer = state.saveAnswers.shift();
  if (answer === 'cancel') {
    throw cancelled();
  }
  const path = toPath(uri);
  const bytes = disk.get(path);
  // iOS ignores `fileName`.
  const name = (!isIos && fileName) || posix.basename(path);
  const target = `${isIos ? 'file:///Files' : 'content://documents'}/${encodeURI(name)}`;
  if (!bytes || answer === 'fail') {
    return [{ uri: target, name, error: 'The file could not be written.' }];
  }
  state.saved.push({ name, bytes });
  if (isIos && !copy) {
    disk.remove(path);
  }
  return [{ uri: target, name, error: null }];
}

export const library = {
  pick,
  keepLocalCopy,
  saveDocuments,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => error instanceof Object && 'code' in error,
  types: isIos
    ? { allFiles: 'public.item', zip: 'public.zip-archive' }
    : { allFiles: '*/*', zip: 'application/zip' },
};

/** The fan's own files, outside the app: they outlive a reinstall. */
export const documents = {
  /** With no file waiting, the fan cancels the picker. */
  willPick: (bytes: Uint8Array | string, name = '観戦帳 (1).zip') =>
    state.picks.push({ name, bytes: Buffer.from(bytes) }),
  willCancelSave: () => state.saveAnswers.push('cancel'),
  willFailSave: () => state.saveAnswers.push('fail'),
  get saved() {
    return state.saved;
  },
};
