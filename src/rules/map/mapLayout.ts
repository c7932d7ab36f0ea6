import { minBy } from 'es-toolkit/array/minBy';
import { memoize } from 'es-toolkit/function/memoize';
import Supercluster from 'supercluster';

import type { Arena } from '@contract/content';

import { memoized } from '@/utils/collections';
import type { Point } from '@/utils/geometry';

import { pointOnMap, scaleAt } from './japanMap';
import { distance } from './mapCamera';

// What Mapbox and the built-in map both draw. Places are points of the
// outlines, and the constants are screen points.

export type Pin = Point & { id: string };

/** Several arenas drawn as one, under the id of one of them. */
export type Group = Pin & { arenaIds: string[] };

/** A photo circle. `arenaIds` has the visited arenas, then any dots that lie under it. */
export type Marker = Group & { visitedIds: string[] };

export type MapLayout = {
  zoom: number;
  markers: Marker[];
  /** The dots that a single visit's photo would hide, gathered beside it as "+3". */
  stacks: Group[];
  /** Every unvisited arena: in its own place, or under its stack or marker. */
  dots: Pin[];
};

export const MARKER_SIZE = 44;
export const STACK_SIZE = 22;
export const DOT_SIZE = 9;

const STACK_OFFSET = (MARKER_SIZE + STACK_SIZE) / 2;
const STACK_SIDES = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

/** A layout serves from its own zoom up to the next, so that a pinch needs few of them. */
export const LAYOUT_STEP = 0.25;

/** Supercluster knows only whole zooms. By the last step before the next one, this has grown to a marker's width. */
const CLUSTER_RADIUS = MARKER_SIZE / 2 ** (1 - LAYOUT_STEP);

/** The allowance is for a camera that stops a rounding error short of a step. */
export const layoutZoom = (zoom: number): number =>
  Math.floor(zoom / LAYOUT_STEP + 0.01) * LAYOUT_STEP;

export const pinsOf = memoized((arenas: Arena[]): Pin[] =>
  arenas.map(arena => ({ id: arena.id, ...pointOnMap(arena) })),
);

/** Along the axis on which they are further apart, since a touch target is square. */
const gap = (first: Point, second: Point) =>
  Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));

function markersAt(index: Supercluster<Pin>, zoom: number): Marker[] {
  const clusters = index
    .getClusters([-180, -90, 180, 90], zoom)
    .flatMap(({ properties, geometry }) => {
      const pins =
        'cluster' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties)
          : [properties];
      // A cluster's own centre may be at sea.
      const [lon = 0, lat = 0] = geometry.coordinates;
      const centre = pointOnMap({ lat, lon });
      const middle = minBy(pins, pin => distance(pin, centre));
      return middle ? { ...middle, visitedIds: pins.map(pin => pin.id) } : [];
    })
    .sort(
      (first, second) => second.visitedIds.length - first.visitedIds.length,
    );

  // Where two clusters would still overlap, the larger takes in the other.
  const apart: typeof clusters = [];
  const reach = MARKER_SIZE / scaleAt(zoom);
  for (const cluster of clusters) {
    const larger = apart.find(other => gap(other, cluster) < reach);
    if (larger) {
      larger.visitedIds.push(...cluster.visitedIds);
    } else {
      apart.push(cluster);
    }
  }
  return apart.map(marker => ({ ...marker, arenaIds: [...marker.visitedIds] }));
}

function layOut(markers: Marker[], unvisited: Pin[], zoom: number): MapLayout {
  const scale = scaleAt(zoom);
  const reach = (MARKER_SIZE + DOT_SIZE) / 2 / scale;
  const offset = STACK_OFFSET / scale;
  const stacks: Group[] = [];
  const moved = new Map<string, Pin>();
  const roomBeside = (marker: Marker) =>
    STACK_SIDES.map(side => ({
      x: marker.x + side.x * offset,
      y: marker.y + side.y * offset,
    })).find(place =>
      [...markers, ...stacks].every(
        other => other === marker || gap(other, place) >= offset,
      ),
    );

  for (const marker of markers) {
    const arenaIds = unvisited
      .filter(dot => gap(dot, marker) < reach && !moved.has(dot.id))
      .map(dot => dot.id);
    // A single visit's photo opens that arena, so the dots under it need a place of their own.
    const room =
      arenaIds.length > 0 &&
      marker.visitedIds.length === 1 &&
      roomBeside(marker);
    if (room) {
      stacks.push({ ...room, id: marker.id, arenaIds });
    } else {
      marker.arenaIds.push(...arenaIds);
    }
    const { x, y } = room || marker;
    arenaIds.forEach(id => moved.set(id, { id, x, y }));
  }
  const dots = unvisited.map(dot => moved.get(dot.id) ?? dot);
  return { zoom, markers, stacks, dots };
}

export type ClusteredArenas = {
  pins: Pin[];
  layoutAt: (zoom: number) => MapLayout;
};

export function clusterArenas(
  arenas: Arena[],
  visited: Arena[],
): ClusteredArenas {
  const index = new Supercluster<Pin>({ radius: CLUSTER_RADIUS }).load(
    visited.map(arena => ({
      type: 'Feature',
      properties: { id: arena.id, ...pointOnMap(arena) },
      geometry: { type: 'Point', coordinates: [arena.lon, arena.lat] },
    })),
  );
  const pins = pinsOf(arenas);
  const visitedIds = new Set(visited.map(arena => arena.id));
  const unvisited = pins.filter(pin => !visitedIds.has(pin.id));
  const layout = memoize((zoom: number) =>
    layOut(markersAt(index, zoom), unvisited, zoom),
  );
  return { pins, layoutAt: zoom => layout(layoutZoom(zoom)) };
}

const FINGER_REACH = MARKER_SIZE / 2;
/** How much nearer to a tap one dot must be than the next, to be the one meant. */
const CLEAR_LEAD = 10;

/** The arenas that a tap may mean: a marker's, or the nearest dot and any nearly as close. */
export function arenasAt(layout: MapLayout, tap: Point): string[] {
  const scale = scaleAt(layout.zoom);
  const marker = layout.markers.find(at => gap(at, tap) * scale < FINGER_REACH);
  if (marker) {
    return marker.arenaIds;
  }
  const dots = layout.dots
    .map(dot => ({ id: dot.id, away: distance(dot, tap) * scale }))
    .sort((first, second) => first.away - second.away);
  const nearest = dots[0]?.away ?? Infinity;
  return nearest <= FINGER_REACH
    ? dots.filter(dot => dot.away < nearest + CLEAR_LEAD).map(dot => dot.id)
    : [];
}
