import { z } from 'zod';

import { distinctRows, tableSchemas } from './logbook';
import { portableSettingsSchema } from './settings';

export const MANIFEST_NAME = 'logbook.json';
export const BACKUP_FORMAT = 'arena-logbook';
/** Raise it in a release that exports something new, so that an older app refuses the file and drops nothing. */
export const BACKUP_VERSION = 2;

/** What every version of the manifest begins with. */
export const manifestHeadSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** The other tables are one install's own bookkeeping. */
export const manifestSchema = manifestHeadSchema.extend({
  exportedAt: z.iso.datetime(),
  settings: portableSettingsSchema,
  records: distinctRows(tableSchemas.records),
  drafts: distinctRows(tableSchemas.drafts),
  plans: distinctRows(tableSchemas.plans).default([]),
  cards: distinctRows(tableSchemas.cards),
  links: distinctRows(tableSchemas.links),
  badges: distinctRows(tableSchemas.badges),
  teams: distinctRows(tableSchemas.teams),
  arenas: distinctRows(tableSchemas.arenas),
  /** Photo files that the phone had already lost, so the archive lacks them too. */
  missingFiles: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type ImportMode = 'merge' | 'replace';

/** A file in a zip, as its directory describes it. */
export type ArchiveEntry = { name: string; size: number; encrypted: boolean };

/** Long work that reports the share done, from 0 to 1, and can be stopped. */
export type Job = { signal: AbortSignal; onProgress: (share: number) => void };
