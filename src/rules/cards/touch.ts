import type { CardPart, Design } from '@/type/card';
import type { Point } from '@/utils/geometry';

import { contains, onCard, placementOf, type BoxSize } from './box';
import { recropped, type Picture } from './crop';
import { moved, scaled, stretched, withPlacement } from './edits';
import { handleBox, partToGrab, partToSelect } from './reach';
import { NO_GUIDES, snapped, type Guides } from './snap';

/** In points from the card's top left corner. */
type Finger = Point & { id: number };

/** What stays the same during a gesture. */
export type Surface = { card: BoxSize; picture: Picture; cropping: boolean };

/** One gesture, from the first finger down to the last one up. */
export type Touch = {
  design: Design;
  guides: Guides;
  /** The selection before the gesture. */
  selected: CardPart | null;
  held: CardPart | null;
  byHandle: boolean;
  fingers: Finger[];
  /** The fingers and the design when a finger last came or went. Each move is measured from these, so nothing drifts. */
  anchors: Finger[];
  base: Design;
  /** False while it may still be a tap. */
  dragging: boolean;
  firstSpot: Point;
  mostFingers: number;
};

/** A finger wobbles this many points in a tap. */
const TAP_WOBBLE = 4;

function middleOf(fingers: Finger[]): Point {
  'worklet';
  const first = fingers[0] ?? { x: 0, y: 0 };
  const second = fingers[1] ?? first;
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function distance(first: Point | undefined, second: Point | undefined): number {
  'worklet';
  return first && second
    ? Math.hypot(first.x - second.x, first.y - second.y)
    : 0;
}

export function untouched(design: Design, selected: CardPart | null): Touch {
  'worklet';
  return {
    design,
    guides: NO_GUIDES,
    selected,
    held: null,
    byHandle: false,
    fingers: [],
    anchors: [],
    base: design,
    dragging: false,
    firstSpot: { x: 0, y: 0 },
    mostFingers: 0,
  };
}

function withFingers(touch: Touch, fingers: Finger[]): Touch {
  'worklet';
  return {
    ...touch,
    fingers,
    anchors: fingers,
    base: touch.design,
    guides: NO_GUIDES,
    mostFingers: Math.max(touch.mostFingers, fingers.length),
  };
}

export function fingerDown(touch: Touch, finger: Finger, surface: Surface) {
  'worklet';
  const { design, selected } = touch;
  const next = withFingers(touch, [...touch.fingers, finger]);
  if (touch.dragging && touch.held) {
    return { ...next, byHandle: false };
  }
  const spot = middleOf(next.fingers);
  const under = partToGrab(design.layout, surface.card, spot, selected);
  if (touch.fingers.length > 0) {
    // Two fingers do not fit on a small part, so a pinch may start around or beside it.
    return { ...next, held: under ?? touch.held ?? selected, byHandle: false };
  }
  const byHandle =
    selected !== null &&
    contains(
      handleBox(placementOf(design.layout, selected), surface.card),
      spot,
    );
  return {
    ...next,
    held: byHandle ? selected : under,
    byHandle,
    firstSpot: spot,
  };
}

export function fingerUp(touch: Touch, id: number): Touch {
  'worklet';
  return withFingers(
    touch,
    touch.fingers.filter(finger => finger.id !== id),
  );
}

function followed(touch: Touch, { card, picture, cropping }: Surface): Touch {
  'worklet';
  const { base, anchors, fingers, held, byHandle } = touch;
  const from = middleOf(anchors);
  const to = middleOf(fingers);
  const span = distance(anchors[0], anchors[1]);
  const factor = span > 0 ? distance(fingers[0], fingers[1]) / span : 1;
  if (cropping) {
    const frame = onCard(placementOf(base.layout, 'photo'), card);
    const crop = recropped(picture, base.crop, frame, {
      factor,
      from: { x: from.x - frame.x, y: from.y - frame.y },
      to: { x: to.x - frame.x, y: to.y - frame.y },
    });
    return { ...touch, design: { ...base, crop } };
  }
  if (held === null) {
    return touch;
  }
  const start = placementOf(base.layout, held);
  const by = { x: (to.x - from.x) / card.w, y: (to.y - from.y) / card.h };
  const pivot = { x: from.x / card.w, y: from.y / card.h };
  const { placement, guides } =
    fingers.length > 1
      ? {
          placement: scaled(start, factor, pivot, {
            x: pivot.x + by.x,
            y: pivot.y + by.y,
          }),
          guides: NO_GUIDES,
        }
      : snapped(
          byHandle ? stretched(start, by) : moved(start, by),
          base.layout,
          card,
          byHandle,
        );
  const layout = withPlacement(base.layout, placement);
  return { ...touch, design: { ...base, layout }, guides };
}

export function fingersMoved(
  touch: Touch,
  changed: Finger[],
  surface: Surface,
): Touch {
  'worklet';
  const fingers = touch.fingers.map(
    finger => changed.find(({ id }) => id === finger.id) ?? finger,
  );
  const dragging =
    touch.dragging ||
    fingers.some(
      (finger, at) => distance(finger, touch.anchors[at]) > TAP_WOBBLE,
    );
  const next = { ...touch, fingers, dragging };
  return dragging ? followed(next, surface) : next;
}

/** The part that has the outline and the handle. */
export function markedIn({ dragging, held, selected }: Touch) {
  'worklet';
  return (dragging ? held : null) ?? selected;
}

/** What is selected once the last finger has lifted. */
export function selectionAfter(touch: Touch, { card, cropping }: Surface) {
  'worklet';
  if (cropping) {
    return touch.selected;
  }
  if (touch.dragging || touch.mostFingers > 1) {
    return markedIn(touch);
  }
  const { design, firstSpot, selected, byHandle } = touch;
  const tapped = partToSelect(design.layout, card, firstSpot, selected);
  // The handle reaches over the neighbours, which must stay selectable.
  return byHandle && (tapped === null || tapped === 'photo')
    ? selected
    : tapped;
}
