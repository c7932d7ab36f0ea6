import { z } from 'zod';

import { shareIdSchema } from '@contract/cards';

export const CARD_PARTS = ['photo', 'score', 'venue', 'map', 'date'] as const;

const fraction = z.number().min(0).max(1);

/** Fractions of the 4:5 canvas. List order is stacking order, bottom first. */
export const layoutSchema = z.array(
  z.object({
    part: z.enum(CARD_PARTS),
    x: fraction,
    y: fraction,
    w: fraction,
    h: fraction,
    visible: z.boolean(),
  }),
);

export const cardSchema = z.object({
  /** A record has one card, under the record's id. */
  id: z.string().min(1),
  layout: layoutSchema,
  updatedAt: z.iso.datetime(),
});

/** Kept until the server confirms a revocation, so it may outlive its record. */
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
  /** It is to be revoked, and the server has not confirmed that yet. */
  revoking: z.boolean(),
});

export type CardPart = (typeof CARD_PARTS)[number];
export type Layout = z.infer<typeof layoutSchema>;
export type Card = z.infer<typeof cardSchema>;
export type Link = z.infer<typeof linkSchema>;
