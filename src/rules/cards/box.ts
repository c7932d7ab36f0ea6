import {
  CARD_PIXELS,
  type Align,
  type CardPart,
  type CardSize,
  type Layout,
} from '@/type/card';
import type { Point } from '@/utils/geometry';

// A function marked 'worklet' also runs on a phone's UI thread. It may call only
// other worklets, and only those defined above it.

/** Spelt as a stored layout spells it. */
export type BoxSize = { w: number; h: number };
export type Box = Point & BoxSize;

/** The share of the spare width that lies to the left of aligned content. */
export const ALIGN_SHARE: Record<Align, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

export const box = (x: number, y: number, w: number, h: number): Box => ({
  x,
  y,
  w,
  h,
});

/** Cards are designed 100 units wide, whatever width they are drawn at. */
export function cardSize(size: CardSize, width = 100): BoxSize {
  const pixels = CARD_PIXELS[size];
  return { w: width, h: (width * pixels.height) / pixels.width };
}

/** Instagram lays its own controls over 250 pixels at each end of a story. */
export function safeArea(size: CardSize): Box {
  const { w, h } = cardSize(size);
  const covered = size === 'story' ? (250 * w) / CARD_PIXELS.story.width : 0;
  return box(0, covered, w, h - 2 * covered);
}

/** A worklet cannot call es-toolkit's. */
export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** A box of fractions, in the units that `card` is measured in. */
export function onCard({ x, y, w, h }: Box, card: BoxSize): Box {
  'worklet';
  return { x: x * card.w, y: y * card.h, w: w * card.w, h: h * card.h };
}

export const asFractions = ({ x, y, w, h }: Box, card: BoxSize): Box =>
  box(x / card.w, y / card.h, w / card.w, h / card.h);

export function centreOf({ x, y, w, h }: Box): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

/** A point, turned clockwise about another. */
export function rotated(point: Point, degrees: number, about: Point): Point {
  'worklet';
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const x = point.x - about.x;
  const y = point.y - about.y;
  return { x: about.x + x * cos - y * sin, y: about.y + x * sin + y * cos };
}

/** A point of the card, measured from the corner of a turned box and along its sides. */
export function withinBox(point: Point, frame: Box, turn: number): Point {
  'worklet';
  const { x, y } = rotated(point, -turn, centreOf(frame));
  return { x: x - frame.x, y: y - frame.y };
}

export function contains(frame: Box, point: Point, turn = 0): boolean {
  'worklet';
  const { x, y } = turn ? rotated(point, -turn, centreOf(frame)) : point;
  return (
    x >= frame.x &&
    x <= frame.x + frame.w &&
    y >= frame.y &&
    y <= frame.y + frame.h
  );
}

export function overlapArea(first: Box, second: Box): number {
  const w =
    Math.min(first.x + first.w, second.x + second.w) -
    Math.max(first.x, second.x);
  const h =
    Math.min(first.y + first.h, second.y + second.h) -
    Math.max(first.y, second.y);
  return Math.max(w, 0) * Math.max(h, 0);
}

export const cornersOf = ({ x, y, w, h }: Box): Point[] =>
  [x, x + w].flatMap(across =>
    [y, y + h].map(down => ({ x: across, y: down })),
  );

/** The smallest box around these boxes or points. */
export function boundsOf(boxes: (Point & Partial<BoxSize>)[]): Box {
  const left = Math.min(...boxes.map(({ x }) => x));
  const top = Math.min(...boxes.map(({ y }) => y));
  const right = Math.max(...boxes.map(({ x, w = 0 }) => x + w));
  const bottom = Math.max(...boxes.map(({ y, h = 0 }) => y + h));
  return box(left, top, right - left, bottom - top);
}

/** How much `content` can be enlarged and still fit in `room`. */
export function scaleToFit(content: BoxSize, room: BoxSize): number {
  'worklet';
  return Math.min(room.w / content.w, room.h / content.h);
}

/** Where `content` lies in `room` when it is as large as fits. */
export function fittedIn(content: BoxSize, room: BoxSize, align: Align): Box {
  'worklet';
  const scale = scaleToFit(content, room);
  const w = content.w * scale;
  const h = content.h * scale;
  return { x: (room.w - w) * ALIGN_SHARE[align], y: (room.h - h) / 2, w, h };
}

export function placementOf(layout: Layout, name: CardPart | null) {
  'worklet';
  return layout.find(({ part }) => part === name);
}
