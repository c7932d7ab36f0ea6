import { z } from 'zod';

import { shareIdSchema } from '@contract/cards';

/** Kept until the store that holds its card confirms a revocation, so it may outlive its record. */
export const linkSchema = z.object({
  /** The secret `shareId`. */
  id: shareIdSchema,
  recordId: z.string().min(1),
  /** Null while the server has not confirmed the upload. */
  url: z.url({ protocol: /^https?$/ }).nullable(),
  homeTeam: z.string(),
  awayTeam: z.string(),
  date: z.iso.date(),
  sharedAt: z.iso.datetime(),
  /** What the card showed when it was uploaded, to tell whether it has been edited since. */
  snapshot: z.string().optional(),
  /** The language in which the card was drawn. */
  language: z.string().optional(),
  /** It is to be revoked, and the server has not confirmed that yet. */
  revoking: z.boolean(),
});

export type Link = z.infer<typeof linkSchema>;
