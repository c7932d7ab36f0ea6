import fc from 'fast-check';

import { CARD_PARTS, cardSchema, SMALLEST, type Design } from '@/type/card';

import { cardSize, onCard, overlapArea, placementOf } from './box';
import { pictureBox } from './crop';
import { DIRECTIONS, restacked } from './edits';
import { edited, historyFrom, redone, undone } from './history';
import {
  hiddenIn,
  LAYOUT_NAMES,
  namedLayout,
  STANDARD_DESIGN,
  toggled,
} from './layouts';
import { cropNudged, nudged, NUDGES } from './nudge';
import { handleBox } from './reach';
import { SNAP_REACH } from './snap';
import {
  fingerDown,
  fingersMoved,
  fingerUp,
  selectionAfter,
  untouched,
} from './touch';

const SEEDED = { seed: 5, numRuns: 300 };
const card = cardSize(400);
const picture = { w: 3000, h: 1000, photoId: 'panorama' };
const surface = { card, picture, cropping: false };

const designed = (layout): Design => ({ layout, crop: null });
const poster = designed(namedLayout('poster', []));
const boxOf = (design, part) => onCard(placementOf(design.layout, part), card);
const middleOf = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });
const plus = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });
const near = box =>
  Object.fromEntries(
    ['x', 'y', 'w', 'h'].map(key => [key, expect.closeTo(box[key], 5)]),
  );

/** Each stroke is one finger's start and end. */
function gesture(design, strokes, { selected = null, cropping = false } = {}) {
  const on = { ...surface, cropping };
  let touch = untouched(design, selected);
  strokes.forEach(([from], id) => {
    touch = fingerDown(touch, { ...from, id }, on);
  });
  const ends = strokes.map(([from, to = from], id) => ({ ...to, id }));
  touch = fingersMoved(touch, ends, on);
  return { ...touch, selection: selectionAfter(touch, on) };
}

const anyPart = fc.constantFrom(...CARD_PARTS);
const anyNudge = fc.constantFrom(...NUDGES);
const anySpot = fc.record({
  x: fc.double({ min: -80, max: 480, noNaN: true }),
  y: fc.double({ min: -80, max: 580, noNaN: true }),
});
const relaid = change => design => ({
  ...design,
  layout: change(design.layout),
});

const anyEdit = fc.oneof(
  fc
    .tuple(
      fc.array(fc.tuple(anySpot, anySpot), { minLength: 1, maxLength: 3 }),
      fc.record({ selected: fc.option(anyPart), cropping: fc.boolean() }),
    )
    .map(
      ([strokes, how]) =>
        design =>
          gesture(design, strokes, how).design,
    ),
  fc.tuple(anyPart, anySpot).map(([selected, to]) => design => {
    const handle = handleBox(placementOf(design.layout, selected), card);
    return gesture(design, [[middleOf(handle), to]], { selected }).design;
  }),
  fc.tuple(anyPart, anyNudge).map(how => design => nudged(design, ...how)),
  anyNudge.map(nudge => design => cropNudged(design, picture, nudge)),
  anyPart.map(part => relaid(layout => toggled(layout, part))),
  fc
    .tuple(anyPart, fc.constantFrom(...DIRECTIONS))
    .map(how => relaid(layout => restacked(layout, ...how))),
  fc
    .constantFrom(...LAYOUT_NAMES)
    .map(name => relaid(layout => namedLayout(name, hiddenIn(layout)))),
);
const anyEdits = fc.array(anyEdit, { maxLength: 30, size: 'max' });

describe('any sequence of edits', () => {
  it('gives a card that is valid, and the same after storing', () => {
    fc.assert(
      fc.property(anyEdits, edits => {
        edits.reduce((before, edit) => {
          const design = edit(before);
          const stored = JSON.stringify({
            id: 'record',
            ...design,
            updatedAt: '2024-11-03T10:00:00.000Z',
          });
          expect(cardSchema.parse(JSON.parse(stored))).toEqual(
            JSON.parse(stored),
          );
          const frame = boxOf(design, 'photo');
          const shown = pictureBox(picture, design.crop, frame);
          expect(overlapArea(shown, { ...frame, x: 0, y: 0 })).toBeCloseTo(
            frame.w * frame.h,
          );
          return design;
        }, STANDARD_DESIGN);
      }),
      SEEDED,
    );
  });

  it('is undone and redone exactly, a step at a time', () => {
    fc.assert(
      fc.property(anyEdits, edits => {
        let history = historyFrom(STANDARD_DESIGN);
        const seen = [JSON.stringify(history.present)];
        for (const edit of edits) {
          const next = edited(history, edit(history.present));
          if (next !== history) {
            seen.push(JSON.stringify(next.present));
          }
          history = next;
        }
        for (const earlier of seen.slice(0, -1).reverse()) {
          history = undone(history);
          expect(JSON.stringify(history.present)).toBe(earlier);
        }
        expect(undone(history)).toBe(history);
        for (const later of seen.slice(1)) {
          history = redone(history);
          expect(JSON.stringify(history.present)).toBe(later);
        }
        expect(redone(history)).toBe(history);
      }),
      SEEDED,
    );
  });

  it('drops what could be redone once something else is changed', () => {
    const back = undone(edited(historyFrom(STANDARD_DESIGN), poster));
    expect(edited(back, nudged(poster, 'map', 'up')).future).toEqual([]);
  });
});

describe('a gesture', () => {
  const map = boxOf(poster, 'map');
  const onMap = middleOf(map);

  it('keeps the part under the finger, but for a snap', () => {
    const step = fc.integer({ min: -260, max: -5 });
    fc.assert(
      fc.property(step, step, (dx, dy) => {
        const { design } = gesture(poster, [[onMap, plus(onMap, dx, dy)]]);
        const { x, y } = boxOf(design, 'map');
        expect(Math.abs(x - map.x - dx)).toBeLessThan(SNAP_REACH);
        expect(Math.abs(y - map.y - dy)).toBeLessThan(SNAP_REACH);
      }),
      SEEDED,
    );
  });

  it('snaps to the centre, a margin and another part, with guides', () => {
    const dragTo = (x, y) => gesture(poster, [[onMap, { x, y }]]);
    const centred = dragTo(203, 248);
    expect(middleOf(boxOf(centred.design, 'map')).x).toBeCloseTo(200);
    expect(centred.guides).toEqual({ x: 0.5, y: 0.5 });
    expect(dragTo(22 + map.w / 2, 200).guides).toEqual({ x: 0.05, y: null });
    const date = boxOf(poster, 'date');
    const under = dragTo(150, date.y + date.h + map.h / 2 + 3);
    expect(boxOf(under.design, 'map').y).toBeCloseTo(date.y + date.h);
  });

  it('pinches about the fingers, and goes on as a drag without a jump', () => {
    const pinched = gesture(poster, [
      [plus(onMap, -40, 0), plus(onMap, -160, -200)],
      [plus(onMap, 40, 0), plus(onMap, -40, -200)],
    ]);
    const box = boxOf(pinched.design, 'map');
    expect(box.w).toBeCloseTo(map.w * 1.5);
    expect(middleOf(box).x).toBeCloseTo(onMap.x - 100);
    const left = { ...plus(onMap, -40, -230), id: 1 };
    const { design } = fingersMoved(fingerUp(pinched, 0), [left], surface);
    expect(boxOf(design, 'map')).toEqual(near({ ...box, y: box.y - 30 }));
  });

  it('resizes by the handle, down to the smallest legible size', () => {
    const handle = middleOf(handleBox(placementOf(poster.layout, 'map'), card));
    const { design } = gesture(poster, [[handle, { x: 0, y: 0 }]], {
      selected: 'map',
    });
    expect(placementOf(design.layout, 'map')).toMatchObject({
      ...placementOf(poster.layout, 'map'),
      ...SMALLEST.map,
    });
  });

  it('treats a wobble as a tap, which selects and moves nothing', () => {
    const tap = gesture(poster, [[onMap, plus(onMap, 2, 2)]]);
    expect(tap.design).toBe(poster);
    expect(tap.selection).toBe('map');
  });

  it('reaches a covered part with a second tap, and then drags that one', () => {
    const covered = designed(restacked(poster.layout, 'map', 'backward'));
    const tap = selected => gesture(covered, [[onMap]], { selected }).selection;
    expect([tap(null), tap('photo'), tap('map')]).toEqual([
      'photo',
      'map',
      'photo',
    ]);
    const drag = [[onMap, plus(onMap, 0, -90)]];
    expect(gesture(covered, drag, { selected: 'map' }).held).toBe('map');
    expect(gesture(poster, drag, { selected: 'photo' }).held).toBe('map');
  });

  it('takes a thin part on a near miss', () => {
    const date = boxOf(poster, 'date');
    const below = plus(middleOf(date), 0, date.h / 2 + 5);
    expect(gesture(poster, [[below]]).selection).toBe('date');
  });

  it('moves the photo in its frame while cropping, and no part', () => {
    const { design } = gesture(poster, [[onMap, plus(onMap, -120, 50)]], {
      cropping: true,
    });
    const before = pictureBox(picture, null, card);
    expect(design.layout).toBe(poster.layout);
    expect(pictureBox(picture, design.crop, card)).toEqual(
      near({ ...before, x: before.x - 120 }),
    );
    // A crop belongs to its photo, and another one shows from the middle.
    const other = { ...picture, photoId: 'other' };
    expect(pictureBox(other, design.crop, card)).toEqual(before);
  });
});

it('restacks a part past the next one that it overlaps', () => {
  const order = layout => layout.map(({ part }) => part).join(' ');
  expect(order(restacked(poster.layout, 'map', 'backward'))).toBe(
    'map photo score venue date',
  );
  expect(order(restacked(poster.layout, 'photo', 'forward'))).toBe(
    'score photo venue map date',
  );
});
