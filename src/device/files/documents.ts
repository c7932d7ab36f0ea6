import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { rethrowWriteFailure, type TempFile } from './tempFiles';

// The fan's own files, outside the app's folders.

export type PickedDocument = {
  /** 0 when the provider does not say. */
  size: number;
  /** Gives the URI of a temporary copy. */
  fetch: () => Promise<string>;
};

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Offers every type of file, since Android's providers disagree on a zip's. Null on cancel. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const picked = await pick().catch(nullIfCancelled);
  if (!picked) {
    return null;
  }
  const [{ uri, size }] = picked;
  return {
    size: size ?? 0,
    async fetch() {
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      return copy.status === 'error'
        ? rethrowWriteFailure(new Error(copy.copyError))
        : copy.localUri;
    },
  };
}

/** False on cancel. iOS takes the name from the file on disk. */
export async function saveDocument(file: TempFile): Promise<boolean> {
  const saved = await saveDocuments({
    sourceUris: [file.uri],
    fileName: file.name,
    mimeType: file.type,
    copy: true,
  }).catch(nullIfCancelled);
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return saved !== null;
}
