import { z } from 'zod';

import { contentReplySchema } from './content';

export const healthReplySchema = z.object({
  status: z.literal('ok'),
  cursor: contentReplySchema.shape.cursor,
  /** Content is served from memory even while this is false. */
  storeReachable: z.boolean(),
});

export type HealthReply = z.infer<typeof healthReplySchema>;
