import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import type { Position } from '@/utils/geo';
import type { Point, Size } from '@/utils/geometry';

import { MAP_SIZE, pointOnMap, scaleAt } from './japanMap';

/** The point of the outlines at the middle of the view, and screen points per unit of them. */
export type Camera = Point & { scale: number };

/** What a map shows when it opens: Hokkaido to Okinawa's main island. */
export const JAPAN_BOUNDS: Record<'southWest' | 'northEast', Position> = {
  southWest: { lat: 24.5, lon: 126.4 },
  northEast: { lat: 45.9, lon: 146.2 },
};

/** A finger then covers about 600 m. */
export const MAX_SCALE = scaleAt(12.25);

export const ZOOM_STEP = 3;

export function wholeJapan({ width, height }: Size): Camera {
  const { x: left, y: bottom } = pointOnMap(JAPAN_BOUNDS.southWest);
  const { x: right, y: top } = pointOnMap(JAPAN_BOUNDS.northEast);
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: Math.min(width / (right - left), height / (bottom - top)),
  };
}

/** Keeps Japan from being lost off the screen. */
export function confined(camera: Camera, size: Size): Camera {
  const whole = wholeJapan(size);
  const scale = clamp(camera.scale, whole.scale, MAX_SCALE);
  // With the whole country in view there is no freedom to move; it grows towards the outlines' edges.
  const freedom = 1 - whole.scale / scale;
  const within = (value: number, middle: number, end: number) =>
    clamp(value, middle - middle * freedom, middle + (end - middle) * freedom);
  return {
    x: within(camera.x, whole.x, MAP_SIZE.width),
    y: within(camera.y, whole.y, MAP_SIZE.height),
    scale,
  };
}

export const onScreen = (point: Point, camera: Camera, size: Size): Point => ({
  x: (point.x - camera.x) * camera.scale + size.width / 2,
  y: (point.y - camera.y) * camera.scale + size.height / 2,
});

export const onOutlines = (
  point: Point,
  camera: Camera,
  size: Size,
): Point => ({
  x: (point.x - size.width / 2) / camera.scale + camera.x,
  y: (point.y - size.height / 2) / camera.scale + camera.y,
});

export const distance = (from: Point, to: Point): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** How far inside the view a point of the screen is; negative outside it. */
export const insetOf = ({ x, y }: Point, { width, height }: Size): number =>
  Math.min(x, y, width - x, height - y);

export const panned = (camera: Camera, by: Point): Camera => ({
  x: camera.x - by.x / camera.scale,
  y: camera.y - by.y / camera.scale,
  scale: camera.scale,
});

/** Zooms so that the place under `focus`, a point of the screen, stays there. */
export function zoomed(
  camera: Camera,
  size: Size,
  factor: number,
  focus: Point = { x: size.width / 2, y: size.height / 2 },
): Camera {
  const scale = clamp(camera.scale * factor, wholeJapan(size).scale, MAX_SCALE);
  const drift = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (focus.x - size.width / 2) * drift,
    y: camera.y + (focus.y - size.height / 2) * drift,
    scale,
  };
}

/** One step closer. If that would leave the nearest of `places` at the edge or beyond, it goes to that place. */
export function zoomedIn(camera: Camera, size: Size, places: Point[]): Camera {
  const closer = zoomed(camera, size, ZOOM_STEP);
  const { x, y } = minBy(places, place => distance(place, camera)) ?? closer;
  const inset = insetOf(onScreen({ x, y }, closer, size), size);
  return inset < Math.min(size.width, size.height) / 4
    ? { x, y, scale: closer.scale }
    : closer;
}

/** A share of the way between two cameras, along which every place moves in a straight line. */
export function between(from: Camera, to: Camera, share: number): Camera {
  const mix = (first: number, second: number) =>
    first + (second - first) * share;
  return {
    x: mix(from.x, to.x),
    y: mix(from.y, to.y),
    scale: 1 / mix(1 / from.scale, 1 / to.scale),
  };
}
