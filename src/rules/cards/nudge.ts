import type { CardPart, Layout, Placement } from '@/type/card';

import { centreOf, placementOf, type BoxSize } from './box';
import { reframed, type Framed } from './crop';
import {
  moved,
  realigned,
  restacked,
  scaled,
  turned,
  withPlacement,
} from './edits';

// Edits by buttons and screen readers. Sizes are in hundredths of the card's width.

const GROWTH = 1.06;
const TURN_STEP = 3;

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

export type Nudge = keyof typeof STEPS;

export const NUDGES = Object.keys(STEPS) as Nudge[];

export const OTHER_ACTIONS = [
  'turnLeft',
  'turnRight',
  'level',
  'align',
  'forward',
  'backward',
] as const;

export type PartAction = Nudge | (typeof OTHER_ACTIONS)[number];

export const PART_ACTIONS: PartAction[] = [...NUDGES, ...OTHER_ACTIONS];

function nudged(placement: Placement, nudge: Nudge, card: BoxSize) {
  const { x, y, factor } = STEPS[nudge];
  const from = centreOf(placement);
  return factor === 1
    ? moved(placement, { x: x / card.w, y: y / card.h })
    : scaled(placement, { factor, from, to: from }, card);
}

export function afterAction(
  layout: Layout,
  part: CardPart,
  action: PartAction,
  card: BoxSize,
): Layout {
  const placement = placementOf(layout, part);
  if (!placement) {
    return layout;
  }
  const turnedBy = (degrees: number) =>
    withPlacement(layout, turned(placement, degrees, TURN_STEP - 1));
  switch (action) {
    case 'forward':
    case 'backward':
      return restacked(layout, part, action);
    case 'turnLeft':
      return turnedBy(-TURN_STEP);
    case 'turnRight':
      return turnedBy(TURN_STEP);
    case 'level':
      return turnedBy(-placement.turn);
    case 'align':
      return part === 'photo'
        ? layout
        : withPlacement(layout, realigned(placement));
    default:
      return withPlacement(layout, nudged(placement, action, card));
  }
}

export function photoNudged(framed: Framed, cell: BoxSize, nudge: Nudge) {
  const { x, y, factor } = STEPS[nudge];
  const from = { x: cell.w / 2, y: cell.h / 2 };
  return reframed(framed, cell, {
    factor: factor ** CROP_STRIDE,
    from,
    to: { x: from.x + x * CROP_STRIDE, y: from.y + y * CROP_STRIDE },
  });
}
