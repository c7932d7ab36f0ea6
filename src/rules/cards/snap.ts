import { EPSILON, type Layout, type Placement } from '@/type/card';

import type { BoxSize } from './box';
import { moved, stretched } from './edits';

/** The lines that a part has snapped to: one upright, one level. */
export type Guides = { x: number | null; y: number | null };

type Snapped = { placement: Placement; guides: Guides };
type Axis = 'x' | 'y';
type Pull = { line: number | null; by: number };

export const NO_GUIDES: Guides = { x: null, y: null };

/** A share of the card's width. */
const MARGIN = 0.05;

/** In points. */
export const SNAP_REACH = 4;

/** The start, middle and end of a part along an axis. */
function edgesOf(placement: Placement, axis: Axis): [number, number, number] {
  'worklet';
  const start = placement[axis];
  const length = axis === 'x' ? placement.w : placement.h;
  return [start, start + length / 2, start + length];
}

/** The nearest line in reach. Middles meet middles and edges meet edges. */
function nearestLine(
  placement: Placement,
  layout: Layout,
  axis: Axis,
  card: BoxSize,
  cornerOnly: boolean,
): Pull {
  'worklet';
  const length = axis === 'x' ? card.w : card.h;
  const margin = (MARGIN * card.w) / length;
  const middles = [0.5];
  const edges = [0, margin, 1 - margin, 1];
  for (const other of layout) {
    if (other.visible && other.part !== placement.part) {
      const [start, middle, end] = edgesOf(other, axis);
      middles.push(middle);
      edges.push(start, end);
    }
  }
  const [start, middle, end] = edgesOf(placement, axis);
  const pairs: [number, number[]][] = cornerOnly
    ? [[end, [0.5, ...edges]]]
    : [
        [middle, middles],
        [start, edges],
        [end, edges],
      ];
  if (placement.turn !== 0) {
    // The edges of a turned part are not where its box says.
    pairs.splice(cornerOnly ? 0 : 1);
  }
  let pull: Pull = { line: null, by: 0 };
  let nearest = SNAP_REACH / length;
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
    edgesOf(placement, axis).some(mark => Math.abs(mark - line) < EPSILON);
  return reached ? line : null;
}

/** Snaps a dragged part, or the corner of one being resized, to the centre, the margins and the other parts. */
export function snapped(
  loose: Placement,
  layout: Layout,
  card: BoxSize,
  cornerOnly: boolean,
): Snapped {
  'worklet';
  const across = nearestLine(loose, layout, 'x', card, cornerOnly);
  const down = nearestLine(loose, layout, 'y', card, cornerOnly);
  const by = { x: across.by, y: down.by };
  const placement = cornerOnly ? stretched(loose, by, card) : moved(loose, by);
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
