import { z } from 'zod';

export const MAX_TEAM_NAME_LENGTH = 100;

const teamName = z.string().trim().min(1).max(MAX_TEAM_NAME_LENGTH);

/** The text parts of `POST /cards`. The file part is named `image`. */
export const cardFieldsSchema = z.object({
  homeTeam: teamName,
  awayTeam: teamName,
  /** Left out when the card hides its date, so that the page cannot print it. */
  date: z.iso.date().optional(),
});

/**
 * A sender may choose the `shareId` itself and pass it in this header, so that
 * it can still revoke a card whose reply never arrived.
 */
export const SHARE_ID_HEADER = 'x-share-id';

/**
 * Sent as `true` when revoking a card whose upload was confirmed. A store that
 * has never held the card then answers 404, and the sender keeps its `shareId`.
 */
export const MUST_EXIST_HEADER = 'x-must-exist';

/** What the server puts under a transparent card, whose type is white. */
export const STICKER_GROUND = '#1c1b22';

/** A card's public page is at this path, followed by its slug. */
export const PAGE_PREFIX = '/c/';

/** 32 random bytes in hex. It is the secret that revokes a card. */
export const shareIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const cardReplySchema = z.object({
  shareId: shareIdSchema,
  url: z.url({ protocol: /^https?$/ }),
});

export const errorReplySchema = z.object({ error: z.string() });

export type CardFields = z.infer<typeof cardFieldsSchema>;
export type CardReply = z.infer<typeof cardReplySchema>;
