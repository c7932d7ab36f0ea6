import { z } from 'zod';

/** The parts that tell of the game. A card shows at least one of them. */
export const MAIN_PARTS = ['photo', 'score', 'venue', 'map', 'date'] as const;

/** In the order in which a theme stacks them, bottom first. */
export const CARD_PARTS = [
  ...MAIN_PARTS,
  'stamp',
  'milestone',
  'caption',
] as const;

export const CARD_THEMES = [
  'paper',
  'club',
  'photo',
  'ticket',
  'sticker',
] as const;

export const CARD_SIZES = ['feed', 'story', 'square'] as const;

/** Of the saved image. */
export const CARD_PIXELS = {
  feed: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
} satisfies Record<CardSize, object>;

/** Rarest first. */
export const MILESTONES = [
  'title',
  'firstVisit',
  'streak',
  'season',
  'total',
] as const;

export const MAX_ZOOM = 4;
const MAX_COLLAGE = 5;
export const MAX_CAPTION_LENGTH = 40;

/** Fractions that differ by less are the same place. */
export const EPSILON = 1e-6;

const fraction = z.number().min(0).max(1);
const side = fraction.min(0.02, 'A part is too small to read.');

const placementSchema = z
  .object({
    part: z.enum(CARD_PARTS),
    x: fraction,
    y: fraction,
    w: side,
    h: side,
    visible: z.boolean(),
    /** Degrees clockwise about the box's middle. */
    turn: z.number().min(-180).max(180).default(0),
    align: z.enum(['left', 'center', 'right']).default('center'),
  })
  .refine(
    ({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + EPSILON,
    'A part lies outside the card.',
  );

/** Fractions of the card, bottom first. A part that is missing is given a place when the card is drawn. */
export const layoutSchema = z
  .array(placementSchema)
  .refine(
    layout => new Set(layout.map(({ part }) => part)).size === layout.length,
    'A layout holds each part at most once.',
  )
  .refine(
    layout => layout.some(({ visible }) => visible),
    'A layout shows at least one part.',
  );

/** How one photo is framed. `x` and `y` say how much of what does not fit is cut from the left and the top. */
const cropSchema = z.object({
  photoId: z.string().min(1),
  x: fraction,
  y: fraction,
  zoom: z.number().min(1).max(MAX_ZOOM),
});

export const captionSchema = z
  .string()
  .refine(
    text => [...text].length <= MAX_CAPTION_LENGTH,
    `A caption has at most ${MAX_CAPTION_LENGTH} characters.`,
  );

/** With a layout, all of a design that can pass from one game to another. */
export const cardStyleSchema = z.object({
  theme: z.enum(CARD_THEMES).default('paper'),
  size: z.enum(CARD_SIZES).default('feed'),
  /** The fan's arrangements of the other themes and sizes, under names such as `club-story`. */
  otherLayouts: z.record(z.string(), layoutSchema).default({}),
  /** More than one makes a collage. */
  photoCount: z.int().min(1).max(MAX_COLLAGE).default(1),
  /** Null, or one that is not true of the game, shows the rarest that is. */
  milestone: z.enum(MILESTONES).nullable().default(null),
});

export const cardSchema = z.object({
  /** A record has one card, under the record's id. */
  id: z.string().min(1),
  layout: layoutSchema,
  ...cardStyleSchema.shape,
  /** The first photo. Null shows the middle of the record's cover. */
  crop: cropSchema.nullable().default(null),
  /** The other photos of a collage. */
  moreCrops: z
    .array(cropSchema)
    .max(MAX_COLLAGE - 1)
    .default([]),
  caption: captionSchema.default(''),
  updatedAt: z.iso.datetime(),
});

export type CardPart = (typeof CARD_PARTS)[number];
export type CardTheme = (typeof CARD_THEMES)[number];
export type CardSize = (typeof CARD_SIZES)[number];
export type Milestone = (typeof MILESTONES)[number];
export type Layout = z.infer<typeof layoutSchema>;
export type Placement = Layout[number];
export type Align = Placement['align'];
export type Crop = z.infer<typeof cropSchema>;
export type Card = z.infer<typeof cardSchema>;
/** What the fan can change about a card. */
export type Design = Omit<Card, 'id' | 'updatedAt'>;
