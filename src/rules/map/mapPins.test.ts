import fc from 'fast-check';

import { contentOf } from '../../../test/content';
import { pointOnMap } from './japanMap';
import {
  confined,
  MAX_SCALE,
  onScreen,
  wholeJapan,
  ZOOM_STEP,
  zoomed,
} from './mapCamera';
import { pinAt, pinsOf } from './mapPins';

const PHONE = { width: 390, height: 560 };
const SMALL_PHONE = { width: 320, height: 300 };
const KM_PER_UNIT = 4.6;

let arenas;
beforeAll(async () => {
  arenas = (await contentOf()).arenas.filter(arena => arena.region);
});

const isOn = ({ x, y }, { width, height }, margin) =>
  Math.min(x, y, width - x, height - y) >= margin;

test.each([PHONE, SMALL_PHONE])(
  'on %j every arena starts in view, and tapping on it leads to it and no other',
  size => {
    const pins = pinsOf(arenas);
    for (const pin of pins) {
      let camera = wholeJapan(size);
      expect(isOn(onScreen(pin, camera, size), size, 18)).toBe(true);
      const tap = () => pinAt(pins, onScreen(pin, camera, size), camera, size);
      for (let taps = 1; taps < 6 && tap().crowded; taps++) {
        camera = confined({ ...pin, scale: camera.scale * ZOOM_STEP }, size);
      }
      expect(tap()).toEqual({ pin, crowded: false });
    }
  },
);

test('at the closest zoom all pins are named and a finger apart, within 1.5 km of the truth', () => {
  const pins = pinsOf(arenas);
  pins.forEach((pin, at) => {
    const away = ({ x, y }) => Math.hypot(x - pin.x, y - pin.y);
    const nearest = Math.min(...pins.filter(other => other !== pin).map(away));
    expect(nearest * MAX_SCALE).toBeGreaterThanOrEqual(44);
    expect(pin.namedFrom).toBeLessThanOrEqual(MAX_SCALE);
    expect(away(pointOnMap(arenas[at])) * KM_PER_UNIT).toBeLessThan(1.5);
  });
});

test('halls with the same coordinates get a pin each', () => {
  const pins = pinsOf(['a', 'b', 'c'].map(id => ({ ...arenas[0], id })));
  expect(new Set(pins.map(pin => pin.y)).size).toBe(3);
});

test('a tap on the sea hits nothing', () => {
  expect(
    pinAt(pinsOf(arenas), { x: 20, y: 20 }, wholeJapan(PHONE), PHONE),
  ).toBeUndefined();
});

test('an island outside the opening view can be reached', () => {
  const ishigaki = pointOnMap({ lat: 24.34, lon: 124.16 });
  const camera = confined({ ...ishigaki, scale: ZOOM_STEP ** 2 }, PHONE);
  expect(isOn(onScreen(ishigaki, camera, PHONE), PHONE, 22)).toBe(true);
});

test('zooming keeps the place under the fingers, within the limits of scale', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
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
