import {
  EPSILON,
  SMALLEST,
  type CardPart,
  type Layout,
  type Placement,
} from '@/type/card';
import type { Point } from '@/utils/geometry';

import { clamp, overlapArea, placementOf } from './box';

/** Moves a part, as far as the card's edges allow. */
export function moved(placement: Placement, by: Point): Placement {
  'worklet';
  return {
    ...placement,
    x: clamp(placement.x + by.x, 0, 1 - placement.w),
    y: clamp(placement.y + by.y, 0, 1 - placement.h),
  };
}

/** Moves a part's lower right corner. */
export function stretched(placement: Placement, by: Point): Placement {
  'worklet';
  const { part, x, y, w, h } = placement;
  return {
    ...placement,
    w: clamp(w + by.x, SMALLEST[part].w, 1 - x),
    h: clamp(h + by.y, SMALLEST[part].h, 1 - y),
  };
}

/** Scales a part in proportion about the spot `from`, and carries that spot to `to`. */
export function scaled(
  placement: Placement,
  factor: number,
  from: Point,
  to: Point,
): Placement {
  'worklet';
  const { part, x, y, w, h } = placement;
  const scale = clamp(
    factor,
    Math.max(SMALLEST[part].w / w, SMALLEST[part].h / h),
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

export function withPlacement(layout: Layout, placement: Placement): Layout {
  'worklet';
  return layout.map(other =>
    other.part === placement.part ? placement : other,
  );
}

export const DIRECTIONS = ['forward', 'backward'] as const;

export type Direction = (typeof DIRECTIONS)[number];

/**
 * Takes a part past the next one that it overlaps, so that every step shows. With none,
 * it goes to the very front or back.
 */
export function restacked(
  layout: Layout,
  part: CardPart,
  direction: Direction,
): Layout {
  const placement = placementOf(layout, part);
  const stack = direction === 'forward' ? [...layout] : [...layout].reverse();
  const from = stack.indexOf(placement);
  const next = stack.findIndex(
    (other, at) =>
      at > from && other.visible && overlapArea(placement, other) > EPSILON,
  );
  stack.splice(from, 1);
  stack.splice(next < 0 ? stack.length : next, 0, placement);
  return direction === 'forward' ? stack : stack.reverse();
}
