import fc from 'fast-check';

import { CARD_PARTS, layoutSchema } from '@/type/card';

import { cardSize, onCard, overlapArea } from './box';
import { restacked } from './edits';
import {
  hiddenIn,
  isFreeChange,
  LAYOUT_NAMES,
  namedLayout,
  nameOf,
  STANDARD_DESIGN,
  toggled,
} from './layouts';
import { nudged } from './nudge';
import { stampBox } from './stamp';

const card = cardSize(400);
const designed = layout => ({ layout, crop: null });
const poster = designed(namedLayout('poster', []));

describe('a stored layout', () => {
  const { layout } = STANDARD_DESIGN;
  const withScore = change =>
    layout.map(one => (one.part === 'score' ? { ...one, ...change } : one));

  it.each([
    ['exactly once', layout.slice(1)],
    ['exactly once', [...layout, layout[0]]],
    ['outside the card', withScore({ x: 0.9 })],
    ['too small', withScore({ h: 0.01 })],
    ['at least one', layout.map(one => ({ ...one, visible: false }))],
  ])('is refused with "%s"', (cause, bad) => {
    expect(() => layoutSchema.parse(bad)).toThrow(cause);
  });
});

describe('the free card', () => {
  it('stays the standard layout, with nothing overlapping, however it is switched', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...CARD_PARTS)), parts => {
        const { layout } = parts.reduce((before, part) => {
          const after = designed(toggled(before.layout, part));
          expect(isFreeChange(before, after)).toBe(true);
          return after;
        }, STANDARD_DESIGN);
        expect(nameOf(layout)).toBe('standard');
        const shown = layoutSchema.parse(layout).filter(one => one.visible);
        shown.forEach((one, at) =>
          shown
            .slice(at + 1)
            .forEach(other =>
              expect(overlapArea(one, other)).toBeCloseTo(0, 6),
            ),
        );
      }),
      { seed: 5 },
    );
  });

  it('counts moving, restacking, cropping and another layout as paid changes', () => {
    const paid = [
      nudged(STANDARD_DESIGN, 'map', 'left'),
      designed(restacked(STANDARD_DESIGN.layout, 'photo', 'forward')),
      {
        layout: namedLayout('standard', ['map']),
        crop: { photoId: 'photo', x: 0, y: 0, zoom: 1 },
      },
      poster,
    ];
    for (const design of paid) {
      expect(isFreeChange(STANDARD_DESIGN, design)).toBe(false);
    }
  });

  it('leaves the parts of a custom layout where they are when one is switched', () => {
    const hidden = toggled(poster.layout, 'map');
    expect(hiddenIn(hidden)).toEqual(['map']);
    expect(toggled(hidden, 'map')).toEqual(poster.layout);
  });

  it.each(LAYOUT_NAMES)('stamps the %s layout clear of its writing', name => {
    for (const hidden of [[], ['photo' as const]]) {
      const layout = namedLayout(name, hidden);
      const stamp = stampBox(layout, card, 'away');
      for (const one of layout.filter(({ part }) => part !== 'photo')) {
        const covered = overlapArea(stamp, onCard(one, card));
        expect(covered / stamp.w ** 2).toBeLessThan(0.1);
      }
    }
  });
});
