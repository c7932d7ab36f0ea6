import { z } from 'zod';

import { tableSchemas } from './logbook';
import { portableSettingsSchema } from './settings';

export const MANIFEST_NAME = 'logbook.json';
export const BACKUP_FORMAT = 'arena-logbook';
export const BACKUP_VERSION = 1;

export const MEGABYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  archiveBytes: 32 * 1024 * MEGABYTE,
  files: 100_000,
  fileBytes: 32 * MEGABYTE,
};

/** What every version of the manifest begins with. */
export const manifestHeadSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** The other tables are one install's own bookkeeping. */
export const BACKUP_TABLES = [
  'records',
  'drafts',
  'cards',
  'links',
  'badges',
  'teams',
  'arenas',
] as const;

export const manifestSchema = manifestHeadSchema.extend({
  exportedAt: z.iso.datetime(),
  settings: portableSettingsSchema,
  records: z.array(tableSchemas.records),
  drafts: z.array(tableSchemas.drafts),
  cards: z.array(tableSchemas.cards),
  links: z.array(tableSchemas.links),
  badges: z.array(tableSchemas.badges),
  teams: z.array(tableSchemas.teams),
  arenas: z.array(tableSchemas.arenas),
  /** Photo files that the phone had already lost, so the archive lacks them too. */
  missingFiles: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type ImportMode = 'merge' | 'replace';

/** A file in a zip, as its directory describes it. */
export type ArchiveEntry = { name: string; size: number; encrypted: boolean };

/** Long work that reports the share done, from 0 to 1, and can be stopped. */
export type Job = { signal: AbortSignal; onProgress: (share: number) => void };

type Refusal =
  | 'cancelled'
  | 'storage'
  | 'unreadable'
  | 'notZip'
  | 'damaged'
  | 'encrypted'
  | 'compression'
  | 'unsafePath'
  | 'tooLarge'
  | 'tooManyFiles'
  | 'fileTooLarge'
  | 'foreign'
  | 'severalBackups'
  | 'notUtf8'
  | 'notJson'
  | 'newerVersion'
  | 'badField'
  | 'missingPhoto';

export class BackupError extends Error {
  readonly reason: Refusal;
  /** The file or field at fault, or the limit that was passed. */
  readonly where: string;

  constructor(reason: Refusal, where = '', cause?: unknown) {
    super(where ? `${reason}: ${where}` : reason, { cause });
    this.name = 'BackupError';
    this.reason = reason;
    this.where = where;
  }
}

/** Gives `reason` to an error that has none of its own. */
export const asBackupError = (error: unknown, reason: Refusal): BackupError =>
  error instanceof BackupError ? error : new BackupError(reason, '', error);

/** Hermes's signals have no `throwIfAborted`. */
export function stopIfCancelled({ signal }: Job): void {
  if (signal.aborted) {
    throw new BackupError('cancelled');
  }
}
