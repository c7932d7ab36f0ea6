import { z } from 'zod';

import { tableSchemas } from './logbook';
import { portableSettingsSchema } from './settings';

export const MANIFEST_NAME = 'logbook.json';
export const BACKUP_FORMAT = 'arena-logbook';
export const BACKUP_VERSION = 2;

/** What every version of the manifest begins with. */
export const manifestHeadSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** The other tables are one install's own bookkeeping. */
export const BACKUP_TABLES = [
  'records',
  'drafts',
  'plans',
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
  plans: z.array(tableSchemas.plans).default([]),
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
