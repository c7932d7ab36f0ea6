import { CARD_ASPECT, type CardPart, type Layout } from '@/type/card';
import type { Point } from '@/utils/geometry';

// A function marked 'worklet' also runs on a phone's UI thread. It may call only
// other worklets, and only those defined above it.

/** Spelt as a stored layout spells it. */
export type BoxSize = { w: number; h: number };
export type Box = Point & BoxSize;

/** A worklet cannot call es-toolkit's. */
export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function cardSize(width: number): BoxSize {
  'worklet';
  return { w: width, h: width * CARD_ASPECT };
}

/** A box of fractions, in the units that `card` is measured in. */
export function onCard(box: Box, card: BoxSize): Box {
  'worklet';
  return {
    x: box.x * card.w,
    y: box.y * card.h,
    w: box.w * card.w,
    h: box.h * card.h,
  };
}

export function contains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}

export function overlapArea(first: Box, second: Box): number {
  'worklet';
  const w =
    Math.min(first.x + first.w, second.x + second.w) -
    Math.max(first.x, second.x);
  const h =
    Math.min(first.y + first.h, second.y + second.h) -
    Math.max(first.y, second.y);
  return Math.max(w, 0) * Math.max(h, 0);
}

/** How much `content` can be enlarged and still fit in `room`. */
export function scaleToFit(content: BoxSize, room: BoxSize): number {
  'worklet';
  return Math.min(room.w / content.w, room.h / content.h);
}

/** Where `content` lies in `room` when it is as large as fits, and centred. */
export function fittedIn(content: BoxSize, room: BoxSize): Box {
  'worklet';
  const scale = scaleToFit(content, room);
  const w = content.w * scale;
  const h = content.h * scale;
  return { x: (room.w - w) / 2, y: (room.h - h) / 2, w, h };
}

export function placementOf(layout: Layout, name: CardPart) {
  'worklet';
  const placement = layout.find(({ part }) => part === name);
  if (!placement) {
    throw new Error(`The layout has no ${name}.`);
  }
  return placement;
}
