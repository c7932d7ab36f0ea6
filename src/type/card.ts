import { z } from 'zod';

export const CARD_PARTS = ['photo', 'score', 'venue', 'map', 'date'] as const;

/** A card's height over its width. */
export const CARD_ASPECT = 5 / 4;

/** The smallest box in which each part can still be read, as fractions of the card. */
export const SMALLEST = {
  photo: { w: 0.24, h: 0.192 },
  score: { w: 0.4, h: 0.112 },
  venue: { w: 0.32, h: 0.056 },
  map: { w: 0.2, h: 0.176 },
  date: { w: 0.24, h: 0.036 },
};

export const MAX_ZOOM = 4;

/** Fractions that differ by less are the same place. */
export const EPSILON = 1e-6;

const fraction = z.number().min(0).max(1);

const placementSchema = z
  .object({
    part: z.enum(CARD_PARTS),
    x: fraction,
    y: fraction,
    w: fraction,
    h: fraction,
    visible: z.boolean(),
  })
  .refine(
    ({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + EPSILON,
    'A part lies outside the card.',
  )
  .refine(
    ({ part, w, h }) =>
      w >= SMALLEST[part].w - EPSILON && h >= SMALLEST[part].h - EPSILON,
    'A part is too small to read.',
  );

/** Fractions of the 4:5 canvas. List order is stacking order, bottom first. */
export const layoutSchema = z
  .array(placementSchema)
  .refine(
    layout =>
      CARD_PARTS.every(
        name => layout.filter(({ part }) => part === name).length === 1,
      ),
    'A layout holds each part exactly once.',
  )
  .refine(
    layout => layout.some(({ visible }) => visible),
    'A layout shows at least one part.',
  );

/** Which of the record's photos shows. `x` and `y` say how much of what does not fit is cut from the left and the top. */
const cropSchema = z.object({
  photoId: z.string().min(1),
  x: fraction,
  y: fraction,
  zoom: z.number().min(1).max(MAX_ZOOM),
});

export const cardSchema = z.object({
  /** A record has one card, under the record's id. */
  id: z.string().min(1),
  layout: layoutSchema,
  /** Null shows the middle of the record's cover photo. */
  crop: cropSchema.nullable().default(null),
  updatedAt: z.iso.datetime(),
});

export type CardPart = (typeof CARD_PARTS)[number];
export type Layout = z.infer<typeof layoutSchema>;
export type Placement = Layout[number];
export type Crop = z.infer<typeof cropSchema>;
export type Card = z.infer<typeof cardSchema>;
/** What the fan can change about a card. */
export type Design = Pick<Card, 'layout' | 'crop'>;
