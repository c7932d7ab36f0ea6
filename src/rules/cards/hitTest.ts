import { TOUCH_TARGET } from '@/style/tokens';
import type { CardPart, Layout, Placement } from '@/type/card';
import type { Point } from '@/utils/geometry';

import {
  centreOf,
  contains,
  onCard,
  rotated,
  type Box,
  type BoxSize,
} from './box';

// A layout here holds only the parts that are drawn. Spots are in points from the card's top left corner.

/** The handle sits a little outside its corner, or it would cover a small part. */
const HANDLE_OFFSET = 5;

export function handleBox(placement: Placement, card: BoxSize): Box {
  'worklet';
  const frame = onCard(placement, card);
  const { x, y } = rotated(
    {
      x: frame.x + frame.w + HANDLE_OFFSET,
      y: frame.y + frame.h + HANDLE_OFFSET,
    },
    placement.turn,
    centreOf(frame),
  );
  return {
    x: x - TOUCH_TARGET / 2,
    y: y - TOUCH_TARGET / 2,
    w: TOUCH_TARGET,
    h: TOUCH_TARGET,
  };
}

function thumbSized({ x, y, w, h }: Box): Box {
  'worklet';
  const across = Math.max(TOUCH_TARGET - w, 0);
  const down = Math.max(TOUCH_TARGET - h, 0);
  return { x: x - across / 2, y: y - down / 2, w: w + across, h: h + down };
}

/** The parts under a finger, top first. A near miss of a thin part counts, unless it is a hit on other writing. */
function partsAt(layout: Layout, card: BoxSize, spot: Point): Placement[] {
  'worklet';
  const shown = [...layout].reverse();
  const hit = shown.filter(placement =>
    contains(onCard(placement, card), spot, placement.turn),
  );
  return hit.some(({ part }) => part !== 'photo')
    ? hit
    : shown.filter(placement =>
        contains(thumbSized(onCard(placement, card)), spot, placement.turn),
      );
}

/** The part that a drag takes: the top one, or the selected one where a larger part covers it. */
export function partToGrab(
  layout: Layout,
  card: BoxSize,
  spot: Point,
  selected: CardPart | null,
): CardPart | null {
  'worklet';
  const parts = partsAt(layout, card, spot);
  const top = parts[0];
  if (!top) {
    return null;
  }
  const held = parts.find(({ part }) => part === selected);
  return held && held.w * held.h <= top.w * top.h ? held.part : top.part;
}

/** The part that a tap selects: the top one, then with each tap the one beneath. */
export function partToSelect(
  layout: Layout,
  card: BoxSize,
  spot: Point,
  selected: CardPart | null,
): CardPart | null {
  'worklet';
  const parts = partsAt(layout, card, spot).map(({ part }) => part);
  const beneath = selected === null ? 0 : parts.indexOf(selected) + 1;
  return parts[beneath] ?? parts[0] ?? null;
}
