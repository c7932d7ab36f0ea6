import fc from 'fast-check';

import { contentOf } from '../../../test/content';
import { pointOnMap, positionAt, scaleAt, zoomAt } from './japanMap';
import {
  confined,
  insetOf,
  MAX_SCALE,
  onOutlines,
  onScreen,
  wholeJapan,
  ZOOM_STEP,
  zoomed,
  zoomedIn,
} from './mapCamera';
import { landmarksOf, placeLabels } from './mapLabels';
import { arenasAt, clusterArenas, pinsOf } from './mapLayout';
import { answerTap } from './mapTaps';

const PHONE = { width: 390, height: 560 };
const SMALL_PHONE = { width: 320, height: 280 };
const SIZES = [PHONE, SMALL_PHONE, { width: 480, height: 900 }];
const YOYOGI = ['yoyogi-first-gymnasium', 'yoyogi-second-gymnasium'];

let arenas;
beforeAll(async () => {
  arenas = (await contentOf()).arenas.filter(arena => arena.region);
});

const named = ids => arenas.filter(({ id }) => ids.includes(id));
const between = (min, max) => fc.double({ min, max, noNaN: true });
const someVisits = () =>
  fc.oneof(
    fc.shuffledSubarray(arenas, { maxLength: 12 }),
    fc.shuffledSubarray(arenas),
  );
const isUnderButtons = ({ x, y }, { width, height }) =>
  x > width - 56 && y > height - 144;

/** Taps wherever the arena is drawn, missing by `slip`, until a page opens. */
function tapTowards(id, clustered, size, slip = { x: 0, y: 0 }) {
  let camera = wholeJapan(size);
  for (let taps = 1; ; taps++) {
    const zoom = zoomAt(camera.scale);
    const layout = clustered.layoutAt(zoom);
    const drawn =
      layout.markers.find(marker => marker.visitedIds.includes(id)) ??
      layout.dots.find(dot => dot.id === id);
    const { x, y } = onScreen(drawn, camera, size);
    const finger = { x: x + slip.x, y: y + slip.y };
    if (insetOf(finger, size) < 0 || isUnderButtons(finger, size)) {
      return { opened: 'out of reach', taps };
    }
    const meant = arenasAt(layout, onOutlines(finger, camera, size));
    const answer = answerTap(clustered, meant, {
      zoom,
      size,
      zoomsInARow: taps - 1,
    });
    if (answer.kind === 'open') {
      return { opened: answer.id, taps };
    }
    if (answer.kind === 'list') {
      return { opened: meant.find(listed => listed === id), taps: taps + 1 };
    }
    camera = confined(answer.camera, size);
  }
}

function hardToOpen(visited, size, slip?) {
  const clustered = clusterArenas(arenas, visited);
  return arenas
    .map(({ id }) => ({ id, ...tapTowards(id, clustered, size, slip) }))
    .filter(({ id, opened, taps }) => opened !== id || taps > 4);
}

describe('from the whole country, every arena opens within four taps and no tap opens another', () => {
  test.each(SIZES)(
    'on %j with none, both Yoyogi halls or all visited',
    size => {
      for (const visited of [[], named(YOYOGI), arenas]) {
        expect(hardToOpen(visited, size)).toEqual([]);
      }
    },
  );

  test('with any of them visited, and a finger up to four points off', () => {
    const miss = fc.integer({ min: -4, max: 4 });
    fc.assert(
      fc.property(
        someVisits(),
        fc.constantFrom(...SIZES),
        fc.record({ x: miss, y: miss }),
        (visited, size, slip) => {
          expect(hardToOpen(visited, size, slip)).toEqual([]);
        },
      ),
      { seed: 6, numRuns: 25, endOnFailure: true },
    );
  });
});

test('at any zoom each arena is drawn once, and no marker lies over another', () => {
  fc.assert(
    fc.property(
      someVisits(),
      fc.integer({ min: 20, max: 180 }),
      (visited, tenths) => {
        const { markers, dots } = clusterArenas(arenas, visited).layoutAt(
          tenths / 10,
        );
        expect(
          [
            ...markers.flatMap(marker => marker.visitedIds),
            ...dots.map(dot => dot.id),
          ].sort(),
        ).toEqual(arenas.map(({ id }) => id).sort());
        const gaps = markers.flatMap((marker, at) =>
          markers
            .slice(0, at)
            .map(({ x, y }) => Math.hypot(x - marker.x, y - marker.y)),
        );
        expect(Math.min(...gaps) * scaleAt(tenths / 10)).toBeGreaterThanOrEqual(
          44,
        );
      },
    ),
    { seed: 6, numRuns: 40 },
  );
});

test('a single visit opens at once, and the dots that it hides lie beside it', () => {
  const clustered = clusterArenas(arenas, named([YOYOGI[0]]));
  expect(tapTowards(YOYOGI[0], clustered, PHONE)).toEqual({
    opened: YOYOGI[0],
    taps: 1,
  });
  expect(clustered.layoutAt(12).stacks).toMatchObject([
    { arenaIds: [YOYOGI[1]] },
  ]);
});

test.each([3, 6, 9, 12, 14, 18])(
  'both Yoyogi halls can be chosen at zoom %i',
  zoom => {
    const clustered = clusterArenas(arenas, named(YOYOGI));
    const layout = clustered.layoutAt(zoom);
    for (const id of YOYOGI) {
      const meant = arenasAt(
        layout,
        layout.markers.find(({ visitedIds }) => visitedIds.includes(id)),
      );
      const answer = answerTap(clustered, meant, {
        zoom,
        size: PHONE,
        zoomsInARow: 0,
      });
      expect(meant).toContain(id);
      expect(answer.kind).toBe(
        zoom < 12 ? 'zoom' : zoom < 18 ? 'list' : 'open',
      );
    }
  },
);

test.each(['name', 'nameEn'])(
  'at the closest zoom every arena shows its %s, visited or not',
  field => {
    const nameOf = id => named([id])[0][field];
    for (const visited of [[], named([YOYOGI[0]]), arenas]) {
      const layout = clusterArenas(arenas, visited).layoutAt(zoomAt(MAX_SCALE));
      const labels = placeLabels(landmarksOf(layout, nameOf), layout.zoom);
      expect(labels.flatMap(({ text }) => text.split('\n')).sort()).toEqual(
        arenas.map(arena => arena[field]).sort(),
      );
    }
  },
);

test('a tap on the sea hits nothing', () => {
  const camera = wholeJapan(PHONE);
  const layout = clusterArenas(arenas, []).layoutAt(zoomAt(camera.scale));
  expect(arenasAt(layout, onOutlines({ x: 20, y: 20 }, camera, PHONE))).toEqual(
    [],
  );
});

test('from anywhere, the + button leaves an arena well in view', () => {
  fc.assert(
    fc.property(
      fc.record({
        x: fc.nat(438),
        y: fc.nat(516),
        scale: between(0.5, MAX_SCALE),
      }),
      fc.constantFrom(...SIZES),
      (from, size) => {
        const pins = pinsOf(arenas);
        const camera = confined(
          zoomedIn(confined(from, size), size, pins),
          size,
        );
        expect(
          pins.some(pin => insetOf(onScreen(pin, camera, size), size) > 44),
        ).toBe(true);
      },
    ),
    { seed: 6 },
  );
});

test('a point of the outlines gives back its position', () => {
  for (const arena of arenas) {
    expect(positionAt(pointOnMap(arena))).toEqual({
      lat: expect.closeTo(arena.lat, 9),
      lon: expect.closeTo(arena.lon, 9),
    });
  }
});

test('an island outside the opening view can be reached', () => {
  const ishigaki = pointOnMap({ lat: 24.34, lon: 124.16 });
  const camera = confined({ ...ishigaki, scale: ZOOM_STEP ** 2 }, PHONE);
  expect(insetOf(onScreen(ishigaki, camera, PHONE), PHONE)).toBeGreaterThan(22);
});

test('zooming keeps the place under the fingers, within the limits of scale', () => {
  const point = fc.record({ x: between(0, 400), y: between(0, 500) });
  fc.assert(
    fc.property(
      point,
      point,
      between(1, MAX_SCALE),
      between(0.001, 1000),
      (centre, place, scale, factor) => {
        const before = { ...centre, scale };
        const focus = onScreen(place, before, PHONE);
        const after = zoomed(before, PHONE, factor, focus);
        expect(onScreen(place, after, PHONE).x).toBeCloseTo(focus.x);
        expect(onScreen(place, after, PHONE).y).toBeCloseTo(focus.y);
        expect(after.scale).toBeLessThanOrEqual(MAX_SCALE);
        expect(after.scale).toBeGreaterThanOrEqual(wholeJapan(PHONE).scale);
      },
    ),
    { seed: 6 },
  );
});
