import japan from '@svg-maps/japan';

import type { Position } from '@/utils/geo';
import type { Point } from '@/utils/geometry';

/** `id` is the prefecture's English name in lower case; `path` is SVG path data. */
type Outline = { id: string; path: string };

/** The extent of the outlines, with Okinawa in its true place at the lower left. */
export const MAP_SIZE = { width: 438, height: 516 };

export const PREFECTURE_OUTLINES: readonly Outline[] = japan.locations;

// The outlines are in Mercator's projection; these figures are fitted to them.
const UNITS_PER_DEGREE = { x: 19.7021, y: 19.6329 };
const ORIGIN = { x: -2436.08, y: 1006.26 };

const stretchedLatitude = (lat: number) =>
  (180 / Math.PI) * Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

/** Where a position lies among the outlines. */
export const pointOnMap = ({ lat, lon }: Position): Point => ({
  x: ORIGIN.x + UNITS_PER_DEGREE.x * lon,
  y: ORIGIN.y - UNITS_PER_DEGREE.y * stretchedLatitude(lat),
});

export function positionAt({ x, y }: Point): Position {
  const stretched = (ORIGIN.y - y) / UNITS_PER_DEGREE.y;
  return {
    lat: (180 / Math.PI) * Math.atan(Math.sinh((stretched * Math.PI) / 180)),
    lon: (x - ORIGIN.x) / UNITS_PER_DEGREE.x,
  };
}

/** To Mapbox and supercluster, the world is 512 points wide at zoom 0. */
const SCALE_AT_ZOOM_0 = 512 / 360 / UNITS_PER_DEGREE.x;

/** Screen points for a unit of the outlines. */
export const scaleAt = (zoom: number): number => SCALE_AT_ZOOM_0 * 2 ** zoom;

export const zoomAt = (scale: number): number =>
  Math.log2(scale / SCALE_AT_ZOOM_0);
