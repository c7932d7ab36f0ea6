import { EPSILON, type CardSize, type Placement } from '@/type/card';

import {
  asFractions,
  cardSize,
  centreOf,
  clamp,
  overlapArea,
  safeArea,
  type Box,
} from './box';
import { SMALLEST } from './parts';

/** In hundredths of the card's width. */
const MARGIN = 5;
const GAP = 2;

export const overlaps = (first: Box, second: Box): boolean =>
  overlapArea(first, second) > EPSILON;

/**
 * The part where it is, if it covers no writing there. Otherwise it takes the nearest place
 * that does not, wholly on or off the photo if it can, and smaller if it must.
 */
export function inClearPlace(
  wanted: Placement,
  others: Placement[],
  size: CardSize,
): Placement {
  const writing = others.filter(({ part }) => part !== 'photo');
  if (wanted.part === 'photo' || !writing.some(one => overlaps(wanted, one))) {
    return wanted;
  }
  const card = cardSize(size);
  const photo = others.find(({ part }) => part === 'photo');
  const safe = asFractions(safeArea(size), card);
  const smallest = SMALLEST[wanted.part];
  const from = centreOf(wanted);

  /** A best place touches a margin or a neighbour, or has not moved along that axis. */
  function starts(axis: 'x' | 'y', side: 'w' | 'h', length: number) {
    const gap = GAP / card[side];
    const first = Math.max(
      safe[axis],
      Math.min(MARGIN / card[side], (1 - length) / 2),
    );
    const beside = others.flatMap(other => [
      other[axis] - gap - length,
      other[axis] + gap,
      other[axis] + other[side] - gap - length,
      other[axis] + other[side] + gap,
    ]);
    return [wanted[axis], 0, 1, ...beside].map(start =>
      Math.max(clamp(start, first, 1 - first - length), 0),
    );
  }

  function cost(place: Box) {
    const area = place.w * place.h;
    const covered = writing.reduce(
      (sum, one) => sum + overlapArea(place, one),
      0,
    );
    const onPhoto = photo ? overlapArea(place, photo) / area : 0;
    const { x, y } = centreOf(place);
    return (
      (covered > EPSILON ? 100 + 1000 * covered : 0) +
      (onPhoto > 0.01 && onPhoto < 0.99 ? 1 : 0) +
      (1 - area / (wanted.w * wanted.h)) +
      Math.hypot(x - from.x, y - from.y)
    );
  }

  let best = { place: wanted, cost: Infinity };
  for (const scale of [1, 0.75, 0.5, 0]) {
    const w = Math.max(wanted.w * scale, smallest.w / card.w);
    const h = Math.max(wanted.h * scale, smallest.h / card.h);
    for (const x of new Set(starts('x', 'w', w))) {
      for (const y of new Set(starts('y', 'h', h))) {
        const price = cost({ x, y, w, h });
        if (price < best.cost) {
          best = { place: { ...wanted, x, y, w, h }, cost: price };
        }
      }
    }
  }
  return best.place;
}
