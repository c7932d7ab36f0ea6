import type { CardPart, Layout, Placement } from '@/type/card';
import type { Point } from '@/utils/geometry';

import { contains, onCard, placementOf, withinBox, type BoxSize } from './box';
import { collageCells, reframed, type Framed } from './crop';
import { moved, scaled, stretched, turned, withPlacement } from './edits';
import { handleBox, partToGrab, partToSelect } from './hitTest';
import { meetsNewGuide, NO_GUIDES, snapped, type Guides } from './snap';

/** In points from the card's top left corner. */
type Finger = Point & { id: number };

/** What stays the same during a gesture. While `framing`, fingers move the photos inside their cells and no part. */
export type Surface = { card: BoxSize; framing: boolean };

/** What a gesture can change. The layout holds only the parts that are drawn. */
export type CanvasState = {
  layout: Layout;
  photos: Framed[];
  selected: CardPart | null;
  /** Which of the photos is being framed. */
  cell: number;
};

/** One gesture, from the first finger down to the last one up. */
export type Touch = {
  /** Its selection is still the one from before the gesture. */
  state: CanvasState;
  guides: Guides;
  held: CardPart | null;
  byHandle: boolean;
  fingers: Finger[];
  /** The fingers and the state when a finger last came or went. Each move is measured from these, so nothing drifts. */
  anchors: Finger[];
  base: CanvasState;
  /** False while it may still be a tap. */
  dragging: boolean;
  firstSpot: Point;
  mostFingers: number;
};

/** A part within this many degrees of level or upright snaps to it, so a plain pinch tilts nothing. */
const LEVEL_REACH = 5;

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

/** The direction from the first finger to the second, in degrees. */
function angleOf([first, second]: Finger[]): number {
  'worklet';
  return first && second
    ? (Math.atan2(second.y - first.y, second.x - first.x) * 180) / Math.PI
    : 0;
}

export function untouched(state: CanvasState): Touch {
  'worklet';
  return {
    state,
    guides: NO_GUIDES,
    held: null,
    byHandle: false,
    fingers: [],
    anchors: [],
    base: state,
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
    base: touch.state,
    guides: NO_GUIDES,
    mostFingers: Math.max(touch.mostFingers, fingers.length),
  };
}

/** Each photo's cell, and where a spot of the card lies in it. */
function inCells(spot: Point, { layout, photos }: CanvasState, card: BoxSize) {
  'worklet';
  const placement = placementOf(layout, 'photo');
  if (!placement) {
    return [];
  }
  const frame = onCard(placement, card);
  const { x, y } = withinBox(spot, frame, placement.turn);
  return collageCells(photos.length, frame).map(cell => ({
    cell,
    spot: { x: x - cell.x, y: y - cell.y },
    isInside: contains(cell, { x, y }),
  }));
}

export function fingerDown(
  touch: Touch,
  finger: Finger,
  surface: Surface,
): Touch {
  'worklet';
  const { layout, selected } = touch.state;
  const next = withFingers(touch, [...touch.fingers, finger]);
  if (touch.dragging && (touch.held || surface.framing)) {
    return { ...next, byHandle: false };
  }
  const spot = middleOf(next.fingers);
  if (surface.framing) {
    const cells = inCells(spot, touch.state, surface.card);
    const cell = cells.findIndex(({ isInside }) => isInside);
    const state = cell < 0 ? touch.state : { ...touch.state, cell };
    return { ...next, state, base: state };
  }
  const under = partToGrab(layout, surface.card, spot, selected);
  if (touch.fingers.length > 0) {
    // Two fingers do not fit on a small part, so a pinch may start around or beside it.
    return { ...next, held: under ?? touch.held ?? selected, byHandle: false };
  }
  const marked = placementOf(layout, selected);
  const byHandle =
    marked !== undefined && contains(handleBox(marked, surface.card), spot);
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

/** How the fingers have moved, spread and turned since one last came or went. */
function motionOf({ anchors, fingers }: Touch) {
  'worklet';
  const span = distance(anchors[0], anchors[1]);
  return {
    from: middleOf(anchors),
    to: middleOf(fingers),
    factor: span > 0 ? distance(fingers[0], fingers[1]) / span : 1,
    degrees: angleOf(fingers) - angleOf(anchors),
  };
}

function withPhotoMoved(touch: Touch, card: BoxSize): Touch {
  'worklet';
  const { base } = touch;
  const { from, to, factor } = motionOf(touch);
  const start = inCells(from, base, card)[base.cell];
  const end = inCells(to, base, card)[base.cell];
  const photos = base.photos.map((framed, at) =>
    start && end && at === base.cell
      ? reframed(framed, start.cell, { factor, from: start.spot, to: end.spot })
      : framed,
  );
  return { ...touch, state: { ...base, photos } };
}

function withPartMoved(touch: Touch, start: Placement, card: BoxSize): Touch {
  'worklet';
  const { base, byHandle } = touch;
  const motion = motionOf(touch);
  const { factor, degrees } = motion;
  const from = { x: motion.from.x / card.w, y: motion.from.y / card.h };
  const to = { x: motion.to.x / card.w, y: motion.to.y / card.h };
  const by = { x: to.x - from.x, y: to.y - from.y };
  const { placement, guides } =
    touch.fingers.length > 1
      ? {
          placement: turned(
            scaled(start, { factor, from, to }, card),
            degrees,
            LEVEL_REACH,
          ),
          guides: NO_GUIDES,
        }
      : snapped(
          byHandle ? stretched(start, by, card) : moved(start, by),
          base.layout,
          card,
          byHandle,
        );
  const layout = withPlacement(base.layout, placement);
  return { ...touch, state: { ...base, layout }, guides };
}

export function fingersMoved(
  touch: Touch,
  changed: Finger[],
  { card, framing }: Surface,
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
  if (dragging && framing) {
    return withPhotoMoved(next, card);
  }
  const start = placementOf(touch.base.layout, touch.held);
  return dragging && start ? withPartMoved(next, start, card) : next;
}

/** Whether a move has brought the part in hand onto a guide, or back to level. */
export function hasSnapped(before: Touch, after: Touch): boolean {
  'worklet';
  const isLevel = ({ state }: Touch) =>
    (placementOf(state.layout, after.held)?.turn ?? 0) % 90 === 0;
  return (
    meetsNewGuide(before.guides, after.guides) ||
    (isLevel(after) && !isLevel(before))
  );
}

/** The part that has the outline and the handle. */
export function outlinedPart({ dragging, held, state }: Touch) {
  'worklet';
  return (dragging ? held : null) ?? state.selected;
}

/** The state once the last finger has lifted. */
export function stateAfter(
  touch: Touch,
  { card, framing }: Surface,
): CanvasState {
  'worklet';
  const { state, firstSpot, byHandle } = touch;
  if (framing || touch.dragging || touch.mostFingers > 1) {
    return { ...state, selected: outlinedPart(touch) };
  }
  const tapped = partToSelect(state.layout, card, firstSpot, state.selected);
  // The handle reaches over the neighbours, which must stay selectable.
  return byHandle && (tapped === null || tapped === 'photo')
    ? state
    : { ...state, selected: tapped };
}
