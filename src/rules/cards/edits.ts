import type { Align, CardPart, Layout, Placement } from '@/type/card';
import type { Point } from '@/utils/geometry';

import { clamp, placementOf, rotated, type BoxSize } from './box';
import { overlaps } from './clearPlace';
import { SMALLEST } from './parts';

// Distances are fractions of the card. `card` is its size in any unit.

const ORIGIN = { x: 0, y: 0 };

function smallestOf({ part }: Placement, card: BoxSize): BoxSize {
  'worklet';
  const { w, h } = SMALLEST[part];
  return { w: w / 100, h: (h / 100) * (card.w / card.h) };
}

/** Moves a part, as far as the card's edges allow. */
export function moved(placement: Placement, by: Point): Placement {
  'worklet';
  return {
    ...placement,
    x: clamp(placement.x + by.x, 0, 1 - placement.w),
    y: clamp(placement.y + by.y, 0, 1 - placement.h),
  };
}

/** Moves a part's lower right corner, and leaves the opposite one where it is. */
export function stretched(placement: Placement, by: Point, card: BoxSize) {
  'worklet';
  const { x, y, turn } = placement;
  const smallest = smallestOf(placement, card);
  const pull = rotated({ x: by.x * card.w, y: by.y * card.h }, -turn, ORIGIN);
  const w = clamp(placement.w + pull.x / card.w, smallest.w, turn ? 1 : 1 - x);
  const h = clamp(placement.h + pull.y / card.h, smallest.h, turn ? 1 : 1 - y);
  // A part turns about its middle, which moves by half of the growth.
  const half = {
    x: ((w - placement.w) * card.w) / 2,
    y: ((h - placement.h) * card.h) / 2,
  };
  const middle = rotated(half, turn, ORIGIN);
  return moved(
    { ...placement, w, h },
    { x: (middle.x - half.x) / card.w, y: (middle.y - half.y) / card.h },
  );
}

/** Scales a part in proportion about the spot `from`, and carries that spot to `to`. */
export function scaled(
  placement: Placement,
  { factor, from, to }: { factor: number; from: Point; to: Point },
  card: BoxSize,
): Placement {
  'worklet';
  const { x, y, w, h } = placement;
  const smallest = smallestOf(placement, card);
  const scale = clamp(
    factor,
    Math.max(smallest.w / w, smallest.h / h),
    Math.min(1 / w, 1 / h),
  );
  return moved(
    { ...placement, w: Math.min(w * scale, 1), h: Math.min(h * scale, 1) },
    {
      x: to.x - from.x + (x - from.x) * (scale - 1),
      y: to.y - from.y + (y - from.y) * (scale - 1),
    },
  );
}

/** Turns a part clockwise. Within `reach` degrees of level or upright, it snaps there. */
export function turned(
  placement: Placement,
  degrees: number,
  reach: number,
): Placement {
  'worklet';
  const loose = placement.turn + degrees;
  const level = 90 * Math.round(loose / 90);
  const turn = Math.abs(loose - level) < reach ? level : loose;
  return { ...placement, turn: turn - 360 * Math.round(turn / 360) };
}

const NEXT_ALIGN: Record<Align, Align> = {
  left: 'center',
  center: 'right',
  right: 'left',
};

export const realigned = (placement: Placement): Placement => ({
  ...placement,
  align: NEXT_ALIGN[placement.align],
});

export function withPlacement(layout: Layout, placement: Placement): Layout {
  'worklet';
  return layout.map(other =>
    other.part === placement.part ? placement : other,
  );
}

/** Takes a part past the next one that it overlaps, so that every step shows. With none, nothing changes. */
export function restacked(
  layout: Layout,
  part: CardPart,
  direction: 'forward' | 'backward',
): Layout {
  const placement = placementOf(layout, part);
  const stack = direction === 'forward' ? [...layout] : [...layout].reverse();
  const from = stack.findIndex(one => one === placement);
  const next = stack.findIndex(
    (other, at) => at > from && placement && overlaps(placement, other),
  );
  if (next < 0) {
    return layout;
  }
  stack.splice(next, 0, ...stack.splice(from, 1));
  return direction === 'forward' ? stack : stack.reverse();
}
