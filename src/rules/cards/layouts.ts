import {
  CARD_PARTS,
  cardStyleSchema,
  EPSILON,
  type Card,
  type CardPart,
  type Design,
  type Layout,
  type Placement,
} from '@/type/card';
import type { Logbook } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import { asFractions, box, cardSize, clamp, placementOf } from './box';
import { inClearPlace, overlaps } from './clearPlace';
import { THEMES } from './themes';

export type Look = Pick<Design, 'theme' | 'size'>;

/** For a part that its theme does not draw. */
const UNUSED_PLACE = box(25, 25, 50, 50);

/** The parts whose switches are on. A layout stored without a stamp had one, as part of its score. */
export const switchedOn = (layout: Layout): CardPart[] =>
  CARD_PARTS.filter(
    part => placementOf(layout, part)?.visible ?? part === 'stamp',
  );

/** Of the parts that are on, those that get a place. The stamp tells the result, so it goes when the score does. */
export const placedParts = ({ theme }: Look, on: CardPart[]): CardPart[] =>
  on.filter(
    part =>
      !THEMES[theme].without?.includes(part) &&
      (part !== 'stamp' || on.includes('score')),
  );

/** A theme's own layout for these switches. A hidden part has the place that it would return to. */
export function startingLayout(look: Look, on: CardPart[]): Layout {
  const placed = placedParts(look, on);
  const planWith = (extra?: CardPart) =>
    THEMES[look.theme].plan(
      look.size,
      part => part === extra || placed.includes(part),
    );
  const plan = planWith();
  return CARD_PARTS.map(part => {
    const place = (placed.includes(part) ? plan : planWith(part))[part];
    return {
      part,
      ...asFractions(place ?? UNUSED_PLACE, cardSize(look.size)),
      visible: on.includes(part),
      turn: place?.turn ?? 0,
      align: place?.align ?? 'left',
    };
  });
}

export const STANDARD_PARTS = CARD_PARTS.filter(part => part !== 'caption');

const STANDARD_STYLE = cardStyleSchema.parse({});

export const STANDARD_DESIGN: Design = {
  ...STANDARD_STYLE,
  layout: startingLayout(STANDARD_STYLE, STANDARD_PARTS),
  crop: null,
  moreCrops: [],
  caption: '',
};

const withoutRowFields = memoized(
  ({ id: _id, updatedAt: _at, ...design }: Card): Design => design,
);

/** A record that has no stored card has the standard one. */
export function designOf(cards: Logbook['cards'], recordId: string): Design {
  const card = cards.get(recordId);
  return card ? withoutRowFields(card) : STANDARD_DESIGN;
}

export const isSameBox = (first: Placement, second: Placement | undefined) =>
  second !== undefined &&
  (['x', 'y', 'w', 'h', 'turn'] as const).every(
    key => Math.abs(first[key] - second[key]) < EPSILON,
  );

export function hasMovedPart(design: Design): boolean {
  const { layout } = design;
  const start = startingLayout(design, switchedOn(layout));
  // Version 1.0 stored no stamp and no alignments, and other places for hidden parts.
  const isOld = !placementOf(layout, 'stamp');
  return layout.some(placement => {
    const original = placementOf(start, placement.part);
    const isSame = isSameBox(placement, original);
    return isOld
      ? placement.visible && !isSame
      : !isSame || placement.align !== original?.align;
  });
}

function hasRestackedPart({ layout }: Design): boolean {
  const rank = ({ part }: Placement) => CARD_PARTS.indexOf(part);
  const shown = layout.filter(({ visible }) => visible);
  return shown.some((upper, at) =>
    shown
      .slice(0, at)
      .some(lower => rank(lower) > rank(upper) && overlaps(lower, upper)),
  );
}

/** Until the fan moves a part, or restacks one in a way that shows, the layout follows the theme. */
export const isArranged = memoized(
  (design: Design): boolean => hasMovedPart(design) || hasRestackedPart(design),
);

/** On a free corner of the photo, or else near the score. */
function missingStamp(stamp: Placement, shown: Layout, { size }: Look) {
  const card = cardSize(size);
  const near = placementOf(shown, 'photo') ?? placementOf(shown, 'score');
  if (!near) {
    return stamp;
  }
  const inset = { x: 2.5 / card.w, y: 4 / card.h };
  const corners = [
    near.x + near.w - stamp.w - inset.x,
    near.x + inset.x,
  ].flatMap(x =>
    [near.y + near.h - stamp.h - inset.y, near.y + inset.y].map(y => ({
      ...stamp,
      x: clamp(x, 0, 1 - stamp.w),
      y: clamp(y, 0, 1 - stamp.h),
    })),
  );
  const isFree = (corner: Placement) =>
    shown.every(other => other.part === 'photo' || !overlaps(corner, other));
  return corners.find(isFree) ?? inClearPlace(corners[0] ?? stamp, shown, size);
}

/** A place for every part, shown or not. */
export const fullLayout = memoized((design: Design): Layout => {
  const { layout } = design;
  const start = startingLayout(design, switchedOn(layout));
  if (!isArranged(design)) {
    return start;
  }
  const shown = layout.filter(({ visible }) => visible);
  const missing = start
    .filter(({ part }) => !placementOf(layout, part))
    .map(one =>
      one.part === 'stamp' ? missingStamp(one, shown, design) : one,
    );
  return [...layout, ...missing];
});

/** The parts that are on the card, bottom first. A game with no result has no stamp. */
export function drawnLayout(design: Design, hasResult: boolean): Layout {
  const drawn = placedParts(design, switchedOn(design.layout)).filter(
    part =>
      (part !== 'stamp' || hasResult) && (part !== 'caption' || design.caption),
  );
  const layout = isArranged(design)
    ? fullLayout(design)
    : startingLayout(design, drawn);
  return layout.filter(({ part }) => drawn.includes(part));
}
