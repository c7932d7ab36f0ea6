import fc from 'fast-check';

import { CARD_PARTS, cardSchema, layoutSchema, MAIN_PARTS } from '@/type/card';

import { aPhoto, aRecord } from '../../../test/builders';
import { LOOKS, someFacts } from '../../../test/cards';
import RELEASED from '../../../test/releasedCards.json';
import { cardSize, placementOf } from './box';
import { overlaps } from './clearPlace';
import {
  isFreeChange,
  rearranged,
  reset,
  restyled,
  toggled,
  withCaption,
} from './design';
import { moved, withPlacement } from './edits';
import {
  designOf,
  drawnLayout,
  isArranged,
  STANDARD_DESIGN,
  switchedOn,
} from './layouts';
import { afterAction } from './nudge';
import { isSameSnapshot, snapshotOf } from './snapshot';

const drawn = design => drawnLayout(design, true);
const dragged = (design, part, x, y, hasResult = true) =>
  rearranged(design, hasResult, layout =>
    withPlacement(layout, moved(placementOf(layout, part), { x, y })),
  );
const coveredBy = (design, name) =>
  drawn(design)
    .filter(
      one =>
        one.part !== name && overlaps(one, placementOf(drawn(design), name)),
    )
    .map(({ part }) => part);
const boxes = layout =>
  Object.fromEntries(
    layout
      .filter(({ part, visible }) => visible && MAIN_PARTS.includes(part))
      .map(({ part, x, y, w, h }) => [
        part,
        [x, y, w, h].map(n => n.toFixed(5)),
      ]),
  );

describe('a stored layout', () => {
  const { layout } = STANDARD_DESIGN;
  const withScore = change =>
    layout.map(one => (one.part === 'score' ? { ...one, ...change } : one));

  it.each([
    ['at most once', [...layout, layout[0]]],
    ['outside the card', withScore({ x: 0.9 })],
    ['too small', withScore({ h: 0.01 })],
    ['at least one', layout.map(one => ({ ...one, visible: false }))],
  ])('is refused with "%s"', (cause, bad) => {
    expect(() => layoutSchema.parse(bad)).toThrow(cause);
  });

  it('may lack a part, which can then be switched on', () => {
    const lacking = withScore({ x: 0.35 }).filter(({ part }) => part !== 'map');
    const design = { ...STANDARD_DESIGN, layout: layoutSchema.parse(lacking) };
    expect(placementOf(drawn(design), 'map')).toBeUndefined();
    expect(coveredBy(toggled(design, 'map'), 'map')).toEqual(['photo']);
  });
});

// Each is the snapshot that version 1.0 stored with a link. It ends with the card's layout and crop.
describe('a card of version 1.0', () => {
  const record = aRecord({ photos: [aPhoto()] });
  const keepsLink = (name, cards) =>
    isSameSnapshot(RELEASED[name], snapshotOf(record, cards, someFacts()));
  function opened(name) {
    const [layout, crop] = JSON.parse(RELEASED[name]).slice(-2);
    const card = cardSchema.parse({
      id: 'record',
      layout,
      crop,
      updatedAt: record.updatedAt,
    });
    const cards = new Map([['record', card]]);
    return { layout, cards, design: designOf(cards, 'record') };
  }

  it.each(Object.keys(RELEASED))(
    '%s keeps its places, its stamp and its link',
    name => {
      const { layout, cards, design } = opened(name);
      expect(boxes(drawn(design))).toEqual(boxes(layout));
      expect(isArranged(design)).toBe(!name.startsWith('standard'));
      const extras = drawn(design).filter(
        ({ part }) => !MAIN_PARTS.includes(part),
      );
      expect(
        extras.map(({ part }) => [
          part,
          coveredBy(design, part).filter(under => under !== 'photo'),
        ]),
      ).toEqual(name.includes('-score') ? [] : [['stamp', []]]);
      expect(keepsLink(name, cards)).toBe(true);
    },
  );

  it('that was never edited keeps its places and its link too', () => {
    expect(boxes(drawn(STANDARD_DESIGN))).toEqual(
      boxes(opened('standard').layout),
    );
    expect(keepsLink('standard', new Map())).toBe(true);
  });

  it('reads as edited after any change that shows', () => {
    const designs = [
      STANDARD_DESIGN,
      restyled(STANDARD_DESIGN, { theme: 'club' }),
      restyled(STANDARD_DESIGN, { size: 'story' }),
      toggled(STANDARD_DESIGN, 'stamp'),
      toggled(STANDARD_DESIGN, 'milestone'),
      withCaption(STANDARD_DESIGN, 'a'),
      withCaption(STANDARD_DESIGN, 'b'),
      { ...STANDARD_DESIGN, milestone: 'total' },
    ];
    const snapshots = designs.map(design =>
      snapshotOf(record, new Map([['record', design]]), someFacts()),
    );
    expect(new Set(snapshots).size).toBe(designs.length);
  });
});

it.each([
  ['map', { spoken: { ...someFacts().spoken, map: '3 arenas' } }],
  ['map', { map: { ...someFacts().map, prefectures: ['沖縄県'] } }],
  ['milestone', { milestones: { ...someFacts().milestones, firstVisit: '' } }],
] as const)(
  'a link is out of date after a change to its %s, if that is shown',
  (part, change) => {
    const isUpToDate = design => {
      const [before, after] = [someFacts(), someFacts(change as object)].map(
        facts => snapshotOf(aRecord(), new Map([['record', design]]), facts),
      );
      return isSameSnapshot(before, after);
    };
    expect(isUpToDate(STANDARD_DESIGN)).toBe(false);
    expect(isUpToDate(toggled(STANDARD_DESIGN, part))).toBe(true);
  },
);

describe('a part that returns', () => {
  it.each(['map', 'score', 'date', 'venue'])(
    'as the %s, has its own place again after the photo was dragged a little',
    part => {
      const hidden = dragged(
        toggled(STANDARD_DESIGN, part),
        'photo',
        0.03,
        0.025,
      );
      const shown = toggled(hidden, part);
      expect(
        coveredBy(shown, part).filter(one => one !== 'photo' || part !== 'map'),
      ).toEqual([]);
      expect(boxes(shown.layout)[part]).toEqual(
        boxes(STANDARD_DESIGN.layout)[part],
      );
      expect(isFreeChange(hidden, shown)).toBe(true);
    },
  );

  it('as the photo, sends the writing back under it', () => {
    const hidden = dragged(toggled(STANDARD_DESIGN, 'photo'), 'map', 0.03, 0);
    expect(coveredBy(toggled(hidden, 'photo'), 'photo')).toEqual([
      'stamp',
      'milestone',
    ]);
  });

  it('covers no writing, whatever was dragged meanwhile', () => {
    const anyStep = fc.double({ min: -0.8, max: 0.8, noNaN: true });
    fc.assert(
      fc.property(
        fc.constantFrom(...LOOKS),
        fc.constantFrom(...CARD_PARTS.slice(1)),
        fc.tuple(fc.nat(), anyStep, anyStep),
        (look, part, [pick, x, y]) => {
          const hidden = toggled(
            restyled(withCaption(STANDARD_DESIGN, 'a'), look),
            part,
          );
          const other = drawn(hidden)[pick % drawn(hidden).length].part;
          const shown = toggled(dragged(hidden, other, x, y), part);
          // Club sets the result inside the score's box.
          const allowed =
            look.theme === 'club'
              ? { score: 'stamp', stamp: 'score' }[part]
              : '';
          expect(
            coveredBy(shown, part).filter(
              one => one !== 'photo' && one !== allowed,
            ),
          ).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 400 },
    );
  });

  it('goes back where the fan had put it', () => {
    const arranged = dragged(STANDARD_DESIGN, 'map', -0.3, -0.4);
    expect(toggled(toggled(arranged, 'map'), 'map')).toEqual(arranged);
  });

  it('as the stamp of a result that came later, is clear of the score', () => {
    const ticket = restyled(STANDARD_DESIGN, { theme: 'ticket' });
    const early = dragged(ticket, 'date', 0.01, 0, false);
    expect(coveredBy(early, 'stamp')).not.toContain('score');
  });
});

it('takes a restack that shows nothing for no edit', () => {
  const forward = rearranged(STANDARD_DESIGN, true, layout =>
    afterAction(layout, 'score', 'forward', cardSize('feed')),
  );
  expect(forward).toBe(STANDARD_DESIGN);
});

it('closes up over a hidden photo that was only brought forward', () => {
  const forward = rearranged(STANDARD_DESIGN, true, layout =>
    afterAction(layout, 'photo', 'forward', cardSize('feed')),
  );
  expect(drawn(toggled(forward, 'photo'))).toEqual(
    drawn(toggled(STANDARD_DESIGN, 'photo')),
  );
});

it('keeps an arrangement for each theme and size, and the switches across them', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(LOOKS, { minLength: 2, maxLength: 5 }),
      looks => {
        let design = toggled(STANDARD_DESIGN, 'date');
        const layouts = looks.map((look, at) => {
          design = dragged(restyled(design, look), 'map', -0.02 * (at + 1), 0);
          expect(switchedOn(design.layout)).not.toContain('date');
          return design.layout;
        });
        expect(looks.map(look => restyled(design, look).layout)).toEqual(
          layouts,
        );
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

describe('without a subscription', () => {
  const paid = {
    ...dragged(
      restyled(STANDARD_DESIGN, { theme: 'club', size: 'square' }),
      'map',
      -0.1,
      0,
    ),
    photoCount: 3,
  };
  const FREE = {
    switching: design => toggled(design, 'map'),
    'a caption': design => withCaption(design, '最高'),
    'a milestone': design => ({ ...design, milestone: 'total' }),
    framing: design => ({
      ...design,
      crop: { photoId: 'photo', x: 0, y: 0, zoom: 2 },
    }),
    'the story size': design => restyled(design, { size: 'story' }),
    Paper: design => restyled(design, { theme: 'paper' }),
    Reset: reset,
  };
  const PAID = {
    moving: design => dragged(design, 'map', -0.01, 0),
    turning: design =>
      rearranged(design, true, layout =>
        afterAction(layout, 'map', 'turnLeft', cardSize('feed')),
      ),
    Ticket: design => restyled(design, { theme: 'ticket' }),
    'another photo': design => ({
      ...design,
      photoCount: design.photoCount + 1,
    }),
  };

  it.each(Object.keys({ ...FREE, ...PAID }))(
    '%s is judged alike on a new and a lapsed card',
    name => {
      for (const design of [STANDARD_DESIGN, paid]) {
        expect(isFreeChange(design, (FREE[name] ?? PAID[name])(design))).toBe(
          name in FREE,
        );
      }
    },
  );

  it('has no square', () => {
    expect(
      isFreeChange(
        STANDARD_DESIGN,
        restyled(STANDARD_DESIGN, { size: 'square' }),
      ),
    ).toBe(false);
  });
});
