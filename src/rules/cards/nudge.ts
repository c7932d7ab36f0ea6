import type { CardPart, Design } from '@/type/card';

import { cardSize, onCard, placementOf } from './box';
import { recropped, type Picture } from './crop';
import { moved, scaled, withPlacement } from './edits';

const GROWTH = 1.06;

/** Steps of one hundredth of the card's width. */
const STEPS = {
  left: { x: -1, y: 0, factor: 1 },
  up: { x: 0, y: -1, factor: 1 },
  down: { x: 0, y: 1, factor: 1 },
  right: { x: 1, y: 0, factor: 1 },
  smaller: { x: 0, y: 0, factor: 1 / GROWTH },
  larger: { x: 0, y: 0, factor: GROWTH },
};

/** A photo is larger than its frame, and needs longer steps. */
const CROP_STRIDE = 3;

const CARD = cardSize(100);

export type Nudge = keyof typeof STEPS;

export const NUDGES = Object.keys(STEPS) as Nudge[];

export function nudged(design: Design, part: CardPart, nudge: Nudge): Design {
  const { x, y, factor } = STEPS[nudge];
  const start = placementOf(design.layout, part);
  const middle = { x: start.x + start.w / 2, y: start.y + start.h / 2 };
  const placement =
    factor === 1
      ? moved(start, { x: x / CARD.w, y: y / CARD.h })
      : scaled(start, factor, middle, middle);
  return { ...design, layout: withPlacement(design.layout, placement) };
}

export function cropNudged(
  design: Design,
  picture: Picture,
  nudge: Nudge,
): Design {
  const { x, y, factor } = STEPS[nudge];
  const frame = onCard(placementOf(design.layout, 'photo'), CARD);
  const from = { x: frame.w / 2, y: frame.h / 2 };
  const crop = recropped(picture, design.crop, frame, {
    factor: factor ** CROP_STRIDE,
    from,
    to: { x: from.x + x * CROP_STRIDE, y: from.y + y * CROP_STRIDE },
  });
  return { ...design, crop };
}
