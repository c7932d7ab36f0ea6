import { z } from 'zod';

import { cardStyleSchema, layoutSchema } from './card';

const languageSchema = z.enum(['ja', 'en']);

const homeSchema = z.object({
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** Every field has a default, so settings saved before it existed still load. */
export const settingsSchema = z.object({
  favouriteTeamId: z.string().nullable().default(null),
  /** The schedule asks for a favourite team only once. */
  favouriteAsked: z.boolean().default(false),
  /** Where trips to arenas start. */
  home: homeSchema.nullable().default(null),
  lastExportAt: z.iso.datetime().nullable().default(null),
  /** The import whose settings have been taken over. */
  lastImportId: z.string().nullable().default(null),
  /** Copied to each record that a subscriber adds. Null is the standard layout. */
  newCardLayout: layoutSchema.nullable().default(null),
  /** The theme, size and other choices that go with that layout. */
  newCardStyle: cardStyleSchema.prefault({}),
  /** As last typed for a card's post text. */
  hashtags: z.string().default(''),
  /** The figures that the fan has switched off on recaps. */
  recapHidden: z.array(z.string()).default([]),
  /** The season whose recap Records no longer offers. */
  recapDismissed: z.string().nullable().default(null),
  /** Null follows the phone. */
  language: languageSchema.nullable().default(null),
});

/** What travels in a backup: all but this install's own bookkeeping. */
export const portableSettingsSchema = settingsSchema.omit({
  lastExportAt: true,
  lastImportId: true,
});

export type Home = z.infer<typeof homeSchema>;
export type Language = z.infer<typeof languageSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type PortableSettings = z.infer<typeof portableSettingsSchema>;
