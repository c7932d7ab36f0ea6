import { MANIFEST_NAME, type ArchiveEntry } from '@/type/backup';

import { BackupError } from './backupError';

export const MEGABYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  archiveBytes: 32 * 1024 * MEGABYTE,
  files: 100_000,
  fileBytes: 32 * MEGABYTE,
};

// An export is flat, but one that was unzipped and zipped again may sit in a
// folder, beside Finder's own files, and with Windows's backslashes.

const ESCAPES = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

export const fileName = (path: string) =>
  path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);

export function checkArchiveSize(bytes: number): void {
  if (bytes > BACKUP_LIMITS.archiveBytes) {
    throw new BackupError('tooLarge');
  }
}

export function checkFileCount(count: number): void {
  if (count > BACKUP_LIMITS.files) {
    throw new BackupError('tooManyFiles', String(BACKUP_LIMITS.files));
  }
}

/** Judges an archive by its directory, before anything is unpacked, and finds its manifest. */
export function findManifest(entries: ArchiveEntry[]): ArchiveEntry {
  const escaping = entries.find(({ name }) => ESCAPES.test(name));
  if (escaping) {
    throw new BackupError('unsafePath', escaping.name);
  }
  const [manifest, another] = entries.filter(
    ({ name }) =>
      fileName(name) === MANIFEST_NAME && !name.startsWith('__MACOSX/'),
  );
  if (!manifest || another) {
    throw new BackupError(manifest ? 'severalBackups' : 'foreign');
  }
  if (entries.some(entry => entry.encrypted)) {
    throw new BackupError('encrypted');
  }
  checkFileCount(entries.length);
  const oversized = entries.find(({ size }) => size > BACKUP_LIMITS.fileBytes);
  if (oversized) {
    throw new BackupError('fileTooLarge', oversized.name);
  }
  checkArchiveSize(entries.reduce((sum, { size }) => sum + size, 0));
  return manifest;
}

/** No JPEG is shorter than this. */
export const IMAGE_START_BYTES = 107;

/** JPEG, and PNG, which shows just as well under a `.jpg` name. */
const IMAGE_SIGNATURES = [
  [0xff, 0xd8, 0xff],
  [0x89, 0x50, 0x4e, 0x47],
];

export const startsAsImage = (start: Uint8Array): boolean =>
  start.length >= IMAGE_START_BYTES &&
  IMAGE_SIGNATURES.some(bytes => bytes.every((byte, at) => start[at] === byte));

export function checkPhotoFile(
  { name }: ArchiveEntry,
  start: Uint8Array,
): void {
  if (!startsAsImage(start)) {
    throw new BackupError('badPhoto', fileName(name));
  }
}

/** The entry that holds each of the photo files at these paths: it lies beside the manifest. */
export function findPhotoFiles(
  entries: ArchiveEntry[],
  paths: string[],
): Map<string, ArchiveEntry> {
  const folder = findManifest(entries).name.slice(0, -MANIFEST_NAME.length);
  const named = new Map(entries.map(entry => [entry.name, entry]));
  return new Map(
    paths.map(path => {
      const entry = named.get(folder + fileName(path));
      if (!entry) {
        throw new BackupError('missingPhoto', fileName(path));
      }
      return [path, entry];
    }),
  );
}
