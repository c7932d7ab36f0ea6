import { CARD_ASPECT, EPSILON, type Layout, type Placement } from '@/type/card';

import type { BoxSize } from './box';
import { moved, stretched } from './edits';

/** The lines that a part has snapped to: one upright, one level. */
export type Guides = { x: number | null; y: number | null };

type Snapped = { placement: Placement; guides: Guides };
type Axis = 'x' | 'y';
type Pull = { line: number | null; by: number };

export const NO_GUIDES: Guides = { x: null, y: null };

const MARGIN = { x: 0.05, y: 0.05 / CARD_ASPECT };

/** In points. */
export const SNAP_REACH = 4;

/** The start, middle and end of a part along an axis. */
function marksOf(placement: Placement, axis: Axis): [number, number, number] {
  'worklet';
  const start = placement[axis];
  const length = axis === 'x' ? placement.w : placement.h;
  return [start, start + length / 2, start + length];
}

/** The nearest line in reach. Middles meet middles and edges meet edges. */
function pullOn(
  placement: Placement,
  layout: Layout,
  axis: Axis,
  reach: number,
  cornerOnly: boolean,
): Pull {
  'worklet';
  const middles = [0.5];
  const edges = [0, MARGIN[axis], 1 - MARGIN[axis], 1];
  for (const other of layout) {
    if (other.visible && other.part !== placement.part) {
      const [start, middle, end] = marksOf(other, axis);
      middles.push(middle);
      edges.push(start, end);
    }
  }
  const [start, middle, end] = marksOf(placement, axis);
  const pairs: [number, number[]][] = cornerOnly
    ? [[end, [0.5, ...edges]]]
    : [
        [middle, middles],
        [start, edges],
        [end, edges],
      ];
  let pull: Pull = { line: null, by: 0 };
  let nearest = reach;
  for (const [mark, lines] of pairs) {
    for (const line of lines) {
      if (Math.abs(line - mark) < nearest - EPSILON) {
        nearest = Math.abs(line - mark);
        pull = { line, by: line - mark };
      }
    }
  }
  return pull;
}

/** A limit can stop a part short of its line, and then no guide shows. */
function guideFor(placement: Placement, axis: Axis, { line }: Pull) {
  'worklet';
  const reached =
    line !== null &&
    marksOf(placement, axis).some(mark => Math.abs(mark - line) < EPSILON);
  return reached ? line : null;
}

/** Draws a dragged part, or the corner of one being resized, to the centre, the margins and the other parts. */
export function snapped(
  loose: Placement,
  layout: Layout,
  card: BoxSize,
  cornerOnly: boolean,
): Snapped {
  'worklet';
  const across = pullOn(loose, layout, 'x', SNAP_REACH / card.w, cornerOnly);
  const down = pullOn(loose, layout, 'y', SNAP_REACH / card.h, cornerOnly);
  const by = { x: across.by, y: down.by };
  const placement = cornerOnly ? stretched(loose, by) : moved(loose, by);
  return {
    placement,
    guides: {
      x: guideFor(placement, 'x', across),
      y: guideFor(placement, 'y', down),
    },
  };
}

export function meetsNewGuide(before: Guides, after: Guides): boolean {
  'worklet';
  return (
    (after.x !== null && after.x !== before.x) ||
    (after.y !== null && after.y !== before.y)
  );
}
