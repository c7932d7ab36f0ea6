import type * as Phone from './tempFiles';

// In the browser a temporary file is a blob, addressed by its object URL.

/** Fetching an object URL would read the whole file: five seconds for a large backup. */
const blobs = new Map<string, Blob>();

export function tempUriOf(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function tempBlob(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) {
    throw new Error('The temporary file has been discarded.');
  }
  return blob;
}

export const browserFile = ({ uri, name, type }: Phone.TempFile) =>
  new File([tempBlob(uri)], name, { type });

export function download({ uri, name }: Phone.TempFile): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

export const readTempFile: typeof Phone.readTempFile = async (
  uri,
  start,
  end,
) => new Uint8Array(await tempBlob(uri).slice(start, end).arrayBuffer());

export const discardTempFile: typeof Phone.discardTempFile = async uri => {
  URL.revokeObjectURL(uri);
  blobs.delete(uri);
};

export const appendToForm: typeof Phone.appendToForm = async (
  form,
  field,
  file,
) => form.append(field, browserFile(file));
