import { memoize } from 'es-toolkit/function/memoize';

import { prefectureOf } from '@/rules/content/prefectures';
import { pointOnMap, PREFECTURE_OUTLINES } from '@/rules/map/japanMap';
import { mixed } from '@/style/contrast';
import { palette } from '@/style/palette';
import type { Position } from '@/utils/geo';
import type { Point } from '@/utils/geometry';

import { contains, fittedIn, type Box } from './box';
import { clubGround, inkOn, NIGHT, visibleOn } from './colours';
import { circlePath, type Shape } from './drawing';

/** The main islands with a rim around them, in the outlines' units. */
export const MINI_MAP = { x: 90, y: -6, w: 354, h: 400 };

/** Okinawa Island and its neighbours, which are drawn larger in the empty sea at the upper left. */
const OKINAWA = { x: 70, y: 450, w: 28, h: 32 };
const INSET = { x: 122, y: 54, scale: 3.2 };
const INSET_FRAME = 'M114 170h72l44-44V54';

/** The shortest stretch of coast that is drawn. Finer detail does not show, and slows a swipe through many cards. */
const DETAIL = { small: 2.2, large: 1 };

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

function simplifiedPath(ring: Point[], detail: number): string {
  const kept: Point[] = [];
  for (const spot of ring.map(placed)) {
    const last = kept.at(-1);
    if (
      spot &&
      (!last || Math.hypot(spot.x - last.x, spot.y - last.y) > detail)
    ) {
      kept.push(spot);
    }
  }
  const steps = kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return kept.length > 4 ? `M${steps.join('L')}Z` : '';
}

const outlinesAt = memoize((detail: number) =>
  PREFECTURE_OUTLINES.map(({ id, path }) => ({
    id,
    d: ringsOf(path)
      .map(ring => simplifiedPath(ring, detail))
      .join(''),
  })),
);

type MapStyle = {
  /** The visited ones, as the content spells them: 千葉県. */
  prefectures: readonly string[];
  /** Gets a pin. */
  here?: Position | null;
  /** The club's. */
  colour: string;
  /** The colour under the map; null on a picture. */
  ground: string | null;
};

function coloursOf({ colour, ground }: MapStyle) {
  if (ground === null) {
    const land = palette.white;
    return { land, visited: visibleOn(colour, land, 1.8) };
  }
  const ink = inkOn(ground);
  if (ground === clubGround(colour)) {
    return { land: mixed(ground, ink, 0.3), visited: ink };
  }
  const ratio = ink === NIGHT ? 2.2 : 3.2;
  return {
    land: mixed(ground, ink, 0.17),
    visited: visibleOn(colour, ground, ratio),
  };
}

/** Japan in the middle of a box, with the visited prefectures in the club's colour. */
export function mapShapes(room: Box, style: MapStyle): Shape[] {
  const { prefectures, here, ground } = style;
  const { land, visited } = coloursOf(style);
  const frame = fittedIn(MINI_MAP, room, 'center');
  const scale = frame.w / MINI_MAP.w;
  const isLarge = frame.w > 40;

  const outlines = outlinesAt(isLarge ? DETAIL.large : DETAIL.small);
  const ids = prefectures.map(prefecture =>
    prefectureOf({ prefecture })?.nameEn.toLowerCase(),
  );
  const pathOf = (some: typeof outlines) => some.map(({ d }) => d).join('');
  // Borders would break a small map into crumbs.
  const area = (d: string, fill: string): Shape =>
    isLarge && ground
      ? { d, fill, stroke: ground, strokeWidth: 0.7 }
      : { d, fill, stroke: fill, strokeWidth: 1.4 };
  const japan = pathOf(outlines);
  const shapes = [
    area(japan, land),
    area(pathOf(outlines.filter(({ id }) => ids.includes(id))), visited),
    { d: INSET_FRAME, stroke: land, strokeWidth: 0.2 / scale },
  ];
  if (ground === null) {
    // A white rim and a faint dark one set the map off from any picture.
    shapes.unshift(
      { d: japan, stroke: NIGHT, strokeWidth: 0.95 / scale, opacity: 0.25 },
      { d: japan, stroke: land, strokeWidth: 0.55 / scale },
    );
  }
  const pin = here && spotOnMiniMap(here);
  if (pin) {
    const radius = isLarge ? 9 : 14;
    shapes.push(
      { d: circlePath(pin, radius * 1.25), fill: palette.white },
      { d: circlePath(pin, radius), fill: NIGHT },
      { d: circlePath(pin, radius * 0.45), fill: palette.white },
    );
  }
  const left = room.x + frame.x - MINI_MAP.x * scale;
  const top = room.y + frame.y - MINI_MAP.y * scale;
  const transform = `translate(${left.toFixed(3)} ${top.toFixed(3)}) scale(${scale})`;
  return shapes.filter(({ d }) => d).map(shape => ({ ...shape, transform }));
}
