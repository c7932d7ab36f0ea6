import fc from 'fast-check';

import { CARD_PARTS, cardSchema } from '@/type/card';

import { aPhoto } from '../../../test/builders';
import { LOOKS } from '../../../test/cards';
import {
  cardSize,
  centreOf,
  onCard,
  overlapArea,
  placementOf,
  rotated,
} from './box';
import {
  collageCells,
  framedPhotos,
  fromMiddle,
  pictureBox,
  WHOLE_MIDDLE,
  withFraming,
  withPhotos,
} from './crop';
import { rearranged, reset, restyled, toggled, withCaption } from './design';
import { restacked } from './edits';
import { edited, historyFrom, redone, undone } from './history';
import { handleBox } from './hitTest';
import { drawnLayout, STANDARD_DESIGN } from './layouts';
import { afterAction, PART_ACTIONS } from './nudge';
import { SNAP_REACH } from './snap';
import {
  fingerDown,
  fingersMoved,
  fingerUp,
  hasSnapped,
  stateAfter,
  untouched,
} from './touch';

const SEEDED = { seed: 5, numRuns: 80 };
const card = cardSize('feed', 400);
const surface = { card, framing: false };
const panorama = aPhoto({ id: 'panorama', width: 3000, height: 1000 });
const photos = [panorama, ...[...'bcde'].map(id => aPhoto({ id }))];

const poster = {
  ...STANDARD_DESIGN,
  layout: [
    ['photo', 0, 0, 1, 1],
    ['score', 0.05, 0.712, 0.62, 0.176],
    ['venue', 0.05, 0.896, 0.62, 0.064],
    ['map', 0.68, 0.712, 0.27, 0.248],
    ['date', 0.05, 0.04, 0.38, 0.056],
  ].map(([part, x, y, w, h]) => ({
    part,
    x,
    y,
    w,
    h,
    visible: true,
    turn: 0,
    align: 'left',
  })),
};
const drawn = design => drawnLayout(design, false);
const acted = (design, part, action) =>
  rearranged(design, false, layout =>
    afterAction(layout, part, action, cardSize(design.size)),
  );
const boxOf = ({ layout }, part) => onCard(placementOf(layout, part), card);
const plus = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });
const near = box =>
  Object.fromEntries(
    ['x', 'y', 'w', 'h'].map(key => [key, expect.closeTo(box[key], 5)]),
  );

/** Each stroke is one finger's start and end. */
function gesture(design, strokes, { selected = null, framing = false } = {}) {
  const on = { card: cardSize(design.size, 400), framing };
  let touch = untouched({
    layout: drawn(design),
    photos: framedPhotos(photos, design),
    selected,
    cell: 0,
  });
  strokes.forEach(([from], id) => {
    touch = fingerDown(touch, { ...from, id }, on);
  });
  const ends = strokes.map(([from, to = from], id) => ({ ...to, id }));
  touch = fingersMoved(touch, ends, on);
  const after = stateAfter(touch, on);
  return {
    ...touch,
    selection: after.selected,
    design: framing
      ? withFraming(design, after.photos)
      : rearranged(design, false, () => after.layout),
  };
}

const anyPart = fc.constantFrom(...CARD_PARTS);
const anySpot = fc.record({
  x: fc.double({ min: -80, max: 480, noNaN: true }),
  y: fc.double({ min: -80, max: 580, noNaN: true }),
});

const anyEdit = fc.oneof(
  fc
    .tuple(
      fc.array(fc.tuple(anySpot, anySpot), { minLength: 1, maxLength: 3 }),
      fc.record({ selected: fc.option(anyPart), framing: fc.boolean() }),
    )
    .map(
      ([strokes, how]) =>
        design =>
          gesture(design, strokes, how).design,
    ),
  fc.tuple(fc.nat(), anySpot).map(([pick, to]) => design => {
    const placement = drawn(design)[pick % drawn(design).length];
    const handle = handleBox(placement, cardSize(design.size, 400));
    return gesture(design, [[centreOf(handle), to]], {
      selected: placement.part,
    }).design;
  }),
  fc
    .tuple(anyPart, fc.constantFrom(...PART_ACTIONS))
    .map(how => design => acted(design, ...how)),
  anyPart.map(part => design => toggled(design, part)),
  fc.constantFrom(...LOOKS).map(look => design => restyled(design, look)),
  fc.string({ maxLength: 60 }).map(text => design => withCaption(design, text)),
  fc
    .shuffledSubarray(photos)
    .map(some => design => withPhotos(design, some.map(fromMiddle))),
  fc.constant(reset),
);
const anyEdits = fc.array(anyEdit, { maxLength: 20, size: 'max' });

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
          const shown = framedPhotos(photos, design);
          collageCells(shown.length, card).forEach((cell, at) => {
            const picture = pictureBox(shown[at].photo, shown[at].crop, cell);
            expect(overlapArea(picture, { ...cell, x: 0, y: 0 })).toBeCloseTo(
              cell.w * cell.h,
            );
          });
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
    expect(edited(back, acted(poster, 'map', 'up')).future).toEqual([]);
  });
});

describe('a gesture', () => {
  const map = boxOf(poster, 'map');
  const onMap = centreOf(map);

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
    expect(centreOf(boxOf(centred.design, 'map')).x).toBeCloseTo(200);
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
    expect(centreOf(box).x).toBeCloseTo(onMap.x - 100);
    const left = { ...plus(onMap, -40, -230), id: 1 };
    const { state } = fingersMoved(fingerUp(pinched, 0), [left], surface);
    expect(boxOf(state, 'map')).toEqual(near({ ...box, y: box.y - 30 }));
  });

  it('resizes by the handle, down to the smallest legible size', () => {
    const handle = centreOf(handleBox(placementOf(poster.layout, 'map'), card));
    const { design } = gesture(poster, [[handle, { x: 0, y: 0 }]], {
      selected: 'map',
    });
    expect(boxOf(design, 'map')).toEqual(near({ ...map, w: 80, h: 88 }));
  });

  it('treats a wobble as a tap, which selects and moves nothing', () => {
    const tap = gesture(poster, [[onMap, plus(onMap, 2, 2)]]);
    expect(tap.design).toBe(poster);
    expect(tap.selection).toBe('map');
  });

  it('reaches a covered part with a second tap, and then drags that one', () => {
    const covered = acted(poster, 'map', 'backward');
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
    const below = plus(centreOf(date), 0, date.h / 2 + 5);
    expect(gesture(poster, [[below]]).selection).toBe('date');
  });

  it('turns with two fingers, and snaps back to level with a tick', () => {
    const ends = [plus(onMap, -40, 0), plus(onMap, 40, 0)];
    const turnedBy = degrees =>
      ends.map((end, id) => ({ ...rotated(end, degrees, onMap), id }));
    const turnOf = ({ state }) => placementOf(state.layout, 'map').turn;
    const tilted = gesture(
      poster,
      ends.map((end, at) => [end, turnedBy(-20)[at]]),
    );
    expect(turnOf(tilted)).toBeCloseTo(-20);
    expect(boxOf(tilted.state, 'map')).toEqual(near(map));
    const level = fingersMoved(tilted, turnedBy(3), surface);
    expect(turnOf(level)).toBe(0);
    expect([hasSnapped(tilted, level), hasSnapped(level, level)]).toEqual([
      true,
      false,
    ]);
  });

  it('resizes a turned part from its corner, and leaves the opposite corner', () => {
    const tilted = [1, 2, 3].reduce(
      design => acted(design, 'map', 'turnLeft'),
      poster,
    );
    const handle = centreOf(handleBox(placementOf(tilted.layout, 'map'), card));
    const { design } = gesture(tilted, [[handle, plus(handle, -15, -15)]], {
      selected: 'map',
    });
    const [before, after] = [tilted, design].map(one => boxOf(one, 'map'));
    const corner = frame => ({
      ...rotated(frame, -9, centreOf(frame)),
      w: 0,
      h: 0,
    });
    expect(after.w).toBeLessThan(before.w);
    expect(corner(after)).toEqual(near(corner(before)));
  });

  it('frames the photo of a collage that is under the finger, and moves no part', () => {
    const collage = withPhotos(poster, [photos[1], panorama].map(fromMiddle));
    const { design } = gesture(collage, [[onMap, plus(onMap, -120, 50)]], {
      framing: true,
    });
    const [, cell] = collageCells(2, card);
    const before = pictureBox(panorama, WHOLE_MIDDLE, cell);
    expect(design).toMatchObject({ layout: poster.layout, crop: collage.crop });
    expect(pictureBox(panorama, design.moreCrops[0], cell)).toEqual(
      near({ ...before, x: before.x - 120 }),
    );
    // A crop belongs to its photo, and the one that replaces it shows from the middle.
    expect(framedPhotos(photos.slice(1), design)).toEqual(
      photos.slice(1, 3).map(fromMiddle),
    );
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
