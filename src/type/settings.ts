import { z } from 'zod';

const languageSchema = z.enum(['ja', 'en']);

/** Every field has a default, so settings saved before it existed still load. */
export const settingsSchema = z.object({
  favouriteTeamId: z.string().nullable().default(null),
  /** The schedule asks for a favourite team only once. */
  favouriteAsked: z.boolean().default(false),
  /** Null follows the phone. */
  language: languageSchema.nullable().default(null),
});

export type Language = z.infer<typeof languageSchema>;
export type Settings = z.infer<typeof settingsSchema>;
