import { z } from 'zod';

import { contentReplySchema } from './content';

export const healthReplySchema = z.object({
  /** `degraded` while there is no content, or the store cannot be read or would not take a card. */
  status: z.enum(['ok', 'degraded']),
  /** Absent while no snapshot can be read. */
  cursor: contentReplySchema.shape.cursor.optional(),
  /** Content is served from memory even while this is false. */
  storeReachable: z.boolean(),
  /** Why the store would not take a card, such as a full disk. */
  storeProblem: z.string().optional(),
  /** Why the served content may be out of date: a damaged or missing snapshot. */
  contentProblem: z.string().optional(),
  /** Present while the server follows a results feed. */
  results: z
    .object({
      /** The last check that succeeded. */
      checkedAt: z.iso.datetime().nullable(),
      /** Why the latest check failed. */
      error: z.string().nullable(),
    })
    .optional(),
});

export type HealthReply = z.infer<typeof healthReplySchema>;
