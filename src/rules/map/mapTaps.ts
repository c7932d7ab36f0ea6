import type { Point, Size } from '@/utils/geometry';

import { scaleAt, zoomAt } from './japanMap';
import { MAX_SCALE, type Camera } from './mapCamera';
import {
  LAYOUT_STEP,
  layoutZoom,
  type ClusteredArenas,
  type MapLayout,
} from './mapLayout';

/** A list follows the last of them, so that any arena is four taps away at most. */
const MAX_ZOOMS_IN_A_ROW = 2;
/** A smaller zoom would look like no answer. */
const LEAST_GAIN = 0.5;
/** In screen points: clear of the edges, and at the sides of the zoom buttons. */
const MARGIN = { x: 64, y: 40 };

export type TapAnswer =
  | { kind: 'open'; id: string }
  | { kind: 'zoom'; camera: Camera; zoom: number }
  | { kind: 'list' };

/** The closest camera that shows all the points. Its scale is infinite if they coincide. */
function framing(points: Point[], { width, height }: Size): Camera {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: Math.min(
      (width - 2 * MARGIN.x) / (right - left),
      (height - 2 * MARGIN.y) / (bottom - top),
    ),
  };
}

const drawnPlaces = ({ markers, dots }: MapLayout, ids: Set<string>) => [
  ...markers.filter(marker => marker.visitedIds.some(id => ids.has(id))),
  ...dots.filter(dot => ids.has(dot.id)),
];

/** What to do with a tap that may mean any of these arenas. */
export function answerTap(
  { pins, layoutAt }: ClusteredArenas,
  arenaIds: string[],
  view: { zoom: number; size: Size; zoomsInARow: number },
): TapAnswer | undefined {
  const [id] = arenaIds;
  if (arenaIds.length <= 1) {
    return id === undefined ? undefined : { kind: 'open', id };
  }
  if (view.zoomsInARow >= MAX_ZOOMS_IN_A_ROW) {
    return { kind: 'list' };
  }
  const ids = new Set(arenaIds);
  const meant = pins.filter(pin => ids.has(pin.id));
  const closest = Math.min(framing(meant, view.size).scale, MAX_SCALE);
  // An arena may be drawn away from its place, in a cluster or a stack, and that has to be in view.
  for (
    let zoom = layoutZoom(zoomAt(closest));
    zoom >= view.zoom + LEAST_GAIN;
    zoom -= LAYOUT_STEP
  ) {
    const frame = framing(drawnPlaces(layoutAt(zoom), ids), view.size);
    const scale = scaleAt(zoom);
    if (frame.scale === Infinity) {
      break;
    }
    if (frame.scale >= scale) {
      return { kind: 'zoom', zoom, camera: { ...frame, scale } };
    }
  }
  return { kind: 'list' };
}
