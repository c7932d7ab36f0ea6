import type { Arena } from '@contract/content';

import { memoized } from '@/utils/collections';
import type { Point, Size } from '@/utils/geometry';

import { pointOnMap } from './japanMap';
import { MAX_SCALE, onScreen, type Camera } from './mapCamera';

/** An arena on the built-in map. Its name has room from `namedFrom`, a scale. */
export type Pin = Point & { id: string; namedFrom: number };

// All in screen points.
export const NAME_WIDTH = 96;
const NAME_DEPTH = 60;
const FINGER_REACH = 22;
/** How much nearer to a tap one pin must be than the next, to be the one meant. */
const CLEAR_LEAD = 10;

/** Further out, names would hide the country. */
const NAMES_FROM_SCALE = 4;

const distance = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** The scale from which two pins' names keep clear of each other. */
const scaleToPart = (first: Point, second: Point) =>
  Math.min(
    NAME_WIDTH / Math.abs(second.x - first.x),
    NAME_DEPTH / Math.abs(second.y - first.y),
  );

/** Moves a point north or south, whichever way it already lies, until the closest zoom parts it from the others. */
function clearOf(others: Point[], { x, y }: Point): Point {
  const crowding = (at: Point) =>
    others.find(other => scaleToPart(at, other) > MAX_SCALE);
  const moved = { x, y };
  const step = (y < (crowding(moved)?.y ?? y) ? -4 : 4) / MAX_SCALE;
  while (crowding(moved)) {
    moved.y += step;
  }
  return moved;
}

/** Arenas next door to each other, as at Yoyogi, are set apart so that each can be named and tapped. */
export const pinsOf = memoized((arenas: Arena[]): Pin[] => {
  const pins: Pin[] = [];
  for (const arena of arenas) {
    const point = clearOf(pins, pointOnMap(arena));
    const pin = { ...point, id: arena.id, namedFrom: NAMES_FROM_SCALE };
    for (const other of pins) {
      const scale = scaleToPart(pin, other);
      pin.namedFrom = Math.max(pin.namedFrom, scale);
      other.namedFrom = Math.max(other.namedFrom, scale);
    }
    pins.push(pin);
  }
  return pins;
});

/** The pin nearest to a tap, and whether another is so nearly as close that the fan may have meant it. */
export function pinAt(
  pins: Pin[],
  tap: Point,
  camera: Camera,
  size: Size,
): { pin: Pin; crowded: boolean } | undefined {
  const [nearest, next] = pins
    .map(pin => ({ pin, away: distance(tap, onScreen(pin, camera, size)) }))
    .sort((first, second) => first.away - second.away);
  if (!nearest || nearest.away > FINGER_REACH) {
    return undefined;
  }
  const crowded = next !== undefined && next.away - nearest.away < CLEAR_LEAD;
  return { pin: nearest.pin, crowded };
}
