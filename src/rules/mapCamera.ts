import type { Position } from './geo';
import { pointOnMap, type Point } from './japanMap';

export type Size = { width: number; height: number };

/** The point of the outlines at the middle of the view, and screen points per unit of them. */
export type Camera = Point & { scale: number };

/** What a map shows when it opens: Hokkaido to Okinawa's main island. */
export const JAPAN_BOUNDS: Record<'southWest' | 'northEast', Position> = {
  southWest: { lat: 25.4, lon: 126.6 },
  northEast: { lat: 45.9, lon: 146.2 },
};

/** A finger then covers about 2 km. Closer in, the coarse outlines would mean nothing. */
export const MAX_SCALE = 96;

export const ZOOM_STEP = 2.5;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

function extent() {
  const { x: left, y: bottom } = pointOnMap(JAPAN_BOUNDS.southWest);
  const { x: right, y: top } = pointOnMap(JAPAN_BOUNDS.northEast);
  return { left, right, top, bottom };
}

export function wholeJapan({ width, height }: Size): Camera {
  const { left, right, top, bottom } = extent();
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: Math.min(width / (right - left), height / (bottom - top)),
  };
}

/** Keeps Japan from being lost off the screen. */
export function confined(camera: Camera, size: Size): Camera {
  const { left, right, top, bottom } = extent();
  const whole = wholeJapan(size);
  const scale = clamp(camera.scale, whole.scale, MAX_SCALE);
  // The freedom to move grows from none, with the whole country in view, towards its edges.
  const slack = (1 - whole.scale / scale) / 2;
  const [across, down] = [(right - left) * slack, (bottom - top) * slack];
  return {
    x: clamp(camera.x, whole.x - across, whole.x + across),
    y: clamp(camera.y, whole.y - down, whole.y + down),
    scale,
  };
}

export const onScreen = (point: Point, camera: Camera, size: Size): Point => ({
  x: (point.x - camera.x) * camera.scale + size.width / 2,
  y: (point.y - camera.y) * camera.scale + size.height / 2,
});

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
