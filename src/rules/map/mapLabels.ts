import { sumBy } from 'es-toolkit/math/sumBy';

import type { Point, Size } from '@/utils/geometry';

import { scaleAt } from './japanMap';
import { DOT_SIZE, MARKER_SIZE, STACK_SIZE, type MapLayout } from './mapLayout';

/** Something drawn on a map, `size` screen points across, and its names if it shows any. */
export type Landmark = Point & { size: number; names: string[] };

/** In screen points, from a place on the map. */
export type Box = Size & { left: number; top: number };

export type Label = Point & {
  text: string;
  side: 'below' | 'above' | 'right' | 'left';
  box: Box;
};

export const LABEL_TYPE = { fontSize: 11, lineHeight: 14 };

const MAX_WIDTH = 144;
const GAP = 2;
/** Further out, names would hide the country. */
export const LABELS_FROM_ZOOM = 6.5;
const MAX_NAMES_IN_LABEL = 2;

export const squareBox = (size: number): Box => ({
  left: -size / 2,
  top: -size / 2,
  width: size,
  height: size,
});

const ems = (letter: string) =>
  letter > '~' ? 1 : letter >= 'A' && letter <= 'Z' ? 0.75 : 0.56;

/** A generous estimate: text cannot be measured before it is drawn. */
function sizeOf(names: string[]): Size {
  const widths = names.map(
    name => sumBy([...name], ems) * LABEL_TYPE.fontSize + 2 * GAP,
  );
  const lines = sumBy(widths, width => Math.ceil(width / MAX_WIDTH));
  return {
    width: Math.min(Math.max(...widths), MAX_WIDTH),
    height: lines * LABEL_TYPE.lineHeight,
  };
}

function choicesFor({ x, y, size, names }: Landmark): Label[] {
  const { width, height } = sizeOf(names);
  const clear = size / 2 + GAP;
  const at = (side: Label['side'], left: number, top: number) => ({
    x,
    y,
    text: names.join('\n'),
    side,
    box: { left, top, width, height },
  });
  return [
    at('below', -width / 2, clear),
    at('above', -width / 2, -clear - height),
    at('right', clear, -height / 2),
    at('left', -clear - width, -height / 2),
  ];
}

const overlapping =
  ({ left, top, width, height }: Box) =>
  (other: Box) =>
    other.top < top + height &&
    top < other.top + other.height &&
    other.left < left + width &&
    left < other.left + other.width;

/** For the built-in map: labels each landmark on its first free side, earlier ones first. One with no room gets none. */
export function placeLabels(landmarks: Landmark[], zoom: number): Label[] {
  if (zoom < LABELS_FROM_ZOOM) {
    return [];
  }
  const scale = scaleAt(zoom);
  const placed = ({ x, y }: Point, box: Box) => ({
    ...box,
    left: x * scale + box.left,
    top: y * scale + box.top,
  });
  const taken = landmarks.map(mark => placed(mark, squareBox(mark.size)));
  return landmarks
    .filter(({ names }) => names.length > 0)
    .flatMap(landmark => {
      const label = choicesFor(landmark).find(
        ({ box }) => !taken.some(overlapping(placed(landmark, box))),
      );
      if (label) {
        taken.push(placed(label, label.box));
      }
      return label ?? [];
    });
}

export function landmarksOf(
  { markers, stacks, dots }: MapLayout,
  nameOf: (arenaId: string) => string,
): Landmark[] {
  const landmark = ({ x, y }: Point, size: number, ids: string[]) => ({
    x,
    y,
    size,
    names: ids.length > MAX_NAMES_IN_LABEL ? [] : ids.map(id => nameOf(id)),
  });
  const grouped = new Set(
    [...markers, ...stacks].flatMap(group => group.arenaIds),
  );
  return [
    ...markers.map(marker => landmark(marker, MARKER_SIZE, marker.visitedIds)),
    ...stacks.map(stack => landmark(stack, STACK_SIZE, stack.arenaIds)),
    ...dots
      .filter(dot => !grouped.has(dot.id))
      .map(dot => landmark(dot, DOT_SIZE, [dot.id])),
  ];
}
