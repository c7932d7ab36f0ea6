import type { Arena } from '@contract/content';

import { memoized } from './collections';
import { pointOnMap, type Point } from './japanMap';
import { MAX_SCALE, onScreen, type Camera, type Size } from './mapCamera';

/** An arena on the built-in map. Its name has room from `namedFrom`, a scale. */
export type Pin = Point & { id: string; namedFrom: number };

// All in screen points.
export const NAME_WIDTH = 104;
const NAME_DEPTH = 76;
const PIN_SPACING = 48;
const FINGER_REACH = 22;
/** How much nearer to a tap one pin must be than the next, to be the one meant. */
const CLEAR_LEAD = 10;

/** Further out, names would hide the country. */
const NAMES_FROM_SCALE = 4;

const distance = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** Moves a point just clear of the others, away from the first that it touches. */
function clearOf(others: Point[], point: Point): Point {
  const gap = PIN_SPACING / MAX_SCALE;
  const touching = (at: Point) =>
    others.find(other => distance(at, other) < gap);
  const neighbour = touching(point);
  if (!neighbour) {
    return point;
  }
  const angle = Math.atan2(point.y - neighbour.y, point.x - neighbour.x);
  let moved = point;
  while (touching(moved)) {
    moved = {
      x: moved.x + (Math.cos(angle) * gap) / 8,
      y: moved.y + (Math.sin(angle) * gap) / 8,
    };
  }
  return moved;
}

/** Arenas next door to each other, as at Yoyogi, are set a finger apart at the closest zoom. */
export const pinsOf = memoized((arenas: Arena[]): Pin[] => {
  const placed: (Point & { id: string })[] = [];
  for (const arena of arenas) {
    placed.push({ id: arena.id, ...clearOf(placed, pointOnMap(arena)) });
  }
  return placed.map(pin => ({
    ...pin,
    namedFrom: placed.reduce(
      (scale, other) =>
        other === pin
          ? scale
          : Math.max(
              scale,
              Math.min(
                NAME_WIDTH / Math.abs(other.x - pin.x),
                NAME_DEPTH / Math.abs(other.y - pin.y),
              ),
            ),
      NAMES_FROM_SCALE,
    ),
  }));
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
  const crowded =
    camera.scale < MAX_SCALE &&
    next !== undefined &&
    next.away - nearest.away < CLEAR_LEAD;
  return { pin: nearest.pin, crowded };
}
