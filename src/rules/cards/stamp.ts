import { EPSILON, type Layout } from '@/type/card';
import type { Side } from '@/type/logbook';

import {
  clamp,
  onCard,
  overlapArea,
  placementOf,
  type Box,
  type BoxSize,
} from './box';

/** Fractions of the card's width. */
export const STAMP_SIDE = 0.21;
const INSET = 0.03;

/**
 * Where the result is stamped, in the units of `card`: on a corner of the photo, or else
 * beside the score, wherever it covers the least writing.
 */
export function stampBox(
  layout: Layout,
  card: BoxSize,
  fanSide: Side | null,
): Box {
  'worklet';
  const side = STAMP_SIDE * card.w;
  const inset = INSET * card.w;
  const photo = placementOf(layout, 'photo');
  const frame = onCard(photo, card);
  const score = onCard(placementOf(layout, 'score'), card);
  const right = frame.x + frame.w - side - inset;
  const bottom = frame.y + frame.h - side - inset;
  const onPhoto = [
    { x: right, y: bottom },
    { x: right, y: frame.y + inset },
    { x: frame.x + inset, y: bottom },
    { x: frame.x + inset, y: frame.y + inset },
  ];
  const byFansTeam = fanSide === 'home' ? score.x : score.x + score.w - side;
  const byScore = [
    { x: byFansTeam, y: score.y + score.h },
    { x: byFansTeam, y: score.y - side },
    { x: score.x + score.w, y: score.y },
    { x: score.x - side, y: score.y },
  ];
  const writing = layout
    .filter(({ part, visible }) => visible && part !== 'photo')
    .map(placement => onCard(placement, card));
  let best = { x: 0, y: 0, w: side, h: side };
  let least = Infinity;
  for (const spot of photo.visible ? [...onPhoto, ...byScore] : byScore) {
    const box = {
      x: clamp(spot.x, 0, card.w - side),
      y: clamp(spot.y, 0, card.h - side),
      w: side,
      h: side,
    };
    // A round stamp leaves the corners of its box empty, so a slight overlap is none.
    const covered = Math.max(
      writing.reduce((sum, other) => sum + overlapArea(box, other), 0) /
        (side * side),
      0.03,
    );
    if (covered < least - EPSILON) {
      best = box;
      least = covered;
    }
  }
  return best;
}
