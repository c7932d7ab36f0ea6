import { once } from 'es-toolkit/function/once';

import { pointOnMap, PREFECTURE_OUTLINES } from '@/rules/map/japanMap';
import type { Position } from '@/utils/geo';
import type { Point } from '@/utils/geometry';

import { contains } from './box';

/** The main islands with a rim around them, in the outlines' units. */
export const MINI_MAP = { x: 84, y: -14, w: 368, h: 416 };

/** Okinawa Island and its neighbours, which are drawn larger in the empty sea at the upper left. */
const OKINAWA = { x: 70, y: 450, w: 28, h: 32 };
const INSET = { x: 112, y: 44, scale: 3.2 };

export const INSET_FRAME = 'M104 160h72l44-44V44';

/** Finer detail does not show on a card, and slows a swipe through many. */
const DETAIL = 2.2;

function placed(spot: Point): Point | null {
  if (contains(OKINAWA, spot)) {
    return {
      x: INSET.x + (spot.x - OKINAWA.x) * INSET.scale,
      y: INSET.y + (spot.y - OKINAWA.y) * INSET.scale,
    };
  }
  return contains(MINI_MAP, spot) ? spot : null;
}

/** Null for a place that the mini map does not reach. */
export const spotOnMiniMap = (position: Position): Point | null =>
  placed(pointOnMap(position));

/** The outlines use only relative moves, and each ring starts from the start of the one before. */
function ringsOf(path: string): Point[][] {
  let start = { x: 0, y: 0 };
  return path
    .split('m')
    .slice(1)
    .map(ring => {
      let pen = start;
      const spots = (ring.match(/\S+,[^\sz]+/g) ?? []).map(step => {
        const [x = 0, y = 0] = step.split(',').map(Number);
        pen = { x: pen.x + x, y: pen.y + y };
        return pen;
      });
      start = spots[0] ?? start;
      return spots;
    });
}

function coarsePath(ring: Point[]): string {
  const kept: Point[] = [];
  for (const spot of ring.map(placed)) {
    const last = kept.at(-1);
    if (
      spot &&
      (!last || Math.hypot(spot.x - last.x, spot.y - last.y) > DETAIL)
    ) {
      kept.push(spot);
    }
  }
  const steps = kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return kept.length > 4 ? `M${steps.join('L')}Z` : '';
}

/** All of Japan as one SVG path. */
export const miniMapLand = once(() =>
  PREFECTURE_OUTLINES.flatMap(({ path }) => ringsOf(path).map(coarsePath)).join(
    '',
  ),
);

/** An SVG path whose round line caps draw a dot at each spot. */
export const dotsPath = (spots: Point[]): string =>
  spots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');
