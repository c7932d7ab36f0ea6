import type * as Phone from './tempFiles';

// In the browser a temporary file is a blob, addressed by its object URL.

export async function tempBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function browserFile({ uri, name, type }: Phone.TempFile) {
  return new File([await tempBlob(uri)], name, { type });
}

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
) => {
  const blob = await tempBlob(uri);
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
};

export const discardTempFile: typeof Phone.discardTempFile = async uri =>
  URL.revokeObjectURL(uri);

export const appendToForm: typeof Phone.appendToForm = async (
  form,
  field,
  file,
) => form.append(field, await browserFile(file));
