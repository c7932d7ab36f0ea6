import { dequal } from 'dequal/lite';

import {
  CARD_PARTS,
  MAIN_PARTS,
  MAX_CAPTION_LENGTH,
  type CardPart,
  type CardSize,
  type CardTheme,
  type Design,
  type Layout,
  type Placement,
} from '@/type/card';

import { placementOf } from './box';
import { inClearPlace, overlaps } from './clearPlace';
import { WHOLE_MIDDLE } from './crop';
import { moved, withPlacement } from './edits';
import {
  drawnLayout,
  fullLayout,
  hasMovedPart,
  isArranged,
  isSameBox,
  placedParts,
  STANDARD_PARTS,
  startingLayout,
  switchedOn,
  type Look,
} from './layouts';

export const isFreeTheme = (theme: CardTheme) => theme === 'paper';
export const isFreeSize = (size: CardSize) => size !== 'square';

/** The shown parts that this one must keep clear of. Two that still lie as the theme has them may overlap. */
function neighboursOf(placement: Placement, layout: Layout, look: Look) {
  const on = switchedOn(layout);
  const start = startingLayout(look, on);
  const isAtStart = (one: Placement) =>
    isSameBox(one, placementOf(start, one.part));
  return layout.filter(
    other =>
      other.part !== placement.part &&
      placedParts(look, on).includes(other.part) &&
      !(isAtStart(placement) && isAtStart(other) && overlaps(placement, other)),
  );
}

const cleared = (layout: Layout, parts: Placement[], look: Look): Layout =>
  parts.reduce(
    (now, placement) =>
      withPlacement(
        now,
        inClearPlace(placement, neighboursOf(placement, now, look), look.size),
      ),
    layout,
  );

/** Moves, turns or restacks the parts that are drawn. The others keep their switches. */
export function rearranged(
  design: Design,
  hasResult: boolean,
  change: (drawn: Layout) => Layout,
): Design {
  const before = drawnLayout(design, hasResult);
  const after = change(before);
  if (dequal(before, after)) {
    return design;
  }
  const rest = fullLayout(design).filter(one => !placementOf(after, one.part));
  const layout = [
    ...rest.filter(({ part }) => part === 'photo'),
    ...after,
    ...rest.filter(({ part }) => part !== 'photo'),
  ];
  // The stamp appears by itself once the result is known.
  const waiting = rest.filter(({ part }) =>
    placedParts(design, switchedOn(layout)).includes(part),
  );
  return { ...design, layout: cleared(layout, waiting, design) };
}

/** A part that is closer than this share of the card to its starting place has only been nudged. */
const NUDGED = 0.06;

/** Shows a part of an arranged layout. Parts that had closed up over its place make room again. */
function withReturned(layout: Layout, hidden: Placement, look: Look): Layout {
  const returned = { ...hidden, visible: true };
  const plain = withPlacement(layout, returned);
  const others = neighboursOf(returned, plain, look);
  const inTheWay = others.filter(other => overlaps(returned, other));

  const closed = startingLayout(look, switchedOn(layout));
  const open = startingLayout(look, switchedOn(plain));
  const opened = others.flatMap(other => {
    const from = placementOf(closed, other.part) ?? other;
    const to = placementOf(open, other.part) ?? other;
    const by = { x: other.x - from.x, y: other.y - from.y };
    const isSameSize = isSameBox({ ...from, w: other.w, h: other.h }, from);
    const isNear = Math.hypot(by.x, by.y) < NUDGED;
    if (
      isSameBox(from, to) ||
      !isSameSize ||
      !(isNear || inTheWay.includes(other))
    ) {
      return [];
    }
    const nudged = moved(to, by);
    const keepsNudge =
      isNear && open.every(one => overlaps(to, one) || !overlaps(nudged, one));
    return { ...(keepsNudge ? nudged : to), turn: other.turn };
  });
  const makesRoom = inTheWay.some(({ part }) => placementOf(opened, part));
  const changed = makesRoom ? opened : [];
  const roomy = changed.reduce(withPlacement, plain);
  // The stamp comes back with the score.
  const stamp = roomy.filter(
    ({ part, visible }) =>
      part === 'stamp' && visible && hidden.part === 'score',
  );
  return cleared(
    roomy,
    [...stamp, returned, ...changed.filter(one => !stamp.includes(one))],
    look,
  );
}

function switched(design: Design, part: CardPart): Design {
  const layout = fullLayout(design);
  const target = placementOf(layout, part);
  if (!target) {
    return design;
  }
  const flipped = withPlacement(layout, {
    ...target,
    visible: !target.visible,
  });
  if (!hasMovedPart(design)) {
    const start = startingLayout(design, switchedOn(flipped));
    const stacked = flipped.flatMap(one => placementOf(start, one.part) ?? []);
    return { ...design, layout: stacked };
  }
  return {
    ...design,
    layout: target.visible ? flipped : withReturned(layout, target, design),
  };
}

function mainPartsOn(design: Design): CardPart[] {
  const placed = placedParts(design, switchedOn(design.layout));
  return MAIN_PARTS.filter(part => placed.includes(part));
}

export const isLastShown = (design: Design, part: CardPart): boolean =>
  dequal(mainPartsOn(design), [part]);

/** Shows or hides a part. The last main part stays. */
export const toggled = (design: Design, part: CardPart): Design =>
  isLastShown(design, part) ? design : switched(design, part);

/** As much of the typed text as a card takes, on one line. */
export const captionOf = (typed: string): string =>
  [...typed.replace(/\s+/g, ' ').trim()]
    .slice(0, MAX_CAPTION_LENGTH)
    .join('')
    .trim();

/** Writing a caption shows it, and clearing it hides it. */
export function withCaption(design: Design, typed: string): Design {
  const caption = captionOf(typed);
  const isOn = switchedOn(design.layout).includes('caption');
  const shown =
    isOn === (caption !== '') ? design : switched(design, 'caption');
  return { ...shown, caption };
}

const keyOf = ({ theme, size }: Look) => `${theme}-${size}`;

/** The card in another theme or size, with the same switches. Each keeps its own arrangement. */
export function restyled(design: Design, look: Partial<Look>): Design {
  const { theme = design.theme, size = design.size } = look;
  const key = keyOf({ theme, size });
  if (key === keyOf(design)) {
    return design;
  }
  const on = switchedOn(design.layout);
  const { [key]: saved, ...otherLayouts } = design.otherLayouts;
  if (isArranged(design)) {
    otherLayouts[keyOf(design)] = design.layout;
  }
  const layout = saved ?? startingLayout({ theme, size }, on);
  const next = CARD_PARTS.filter(
    part => on.includes(part) !== switchedOn(layout).includes(part),
  ).reduce(switched, { ...design, theme, size, layout, otherLayouts });
  // A sticker of nothing but the photo would be empty.
  return mainPartsOn(next).length > 0 ? next : switched(next, 'score');
}

/** Puts the parts and the framing back as the theme has them. The theme, size, photos and words stay. */
export function reset(design: Design): Design {
  const on = design.caption ? [...CARD_PARTS] : STANDARD_PARTS;
  return {
    ...design,
    layout: startingLayout(design, on),
    crop: design.crop && { ...design.crop, ...WHOLE_MIDDLE },
    moreCrops: design.moreCrops.map(crop => ({ ...crop, ...WHOLE_MIDDLE })),
  };
}

/** Without a subscription, a fan keeps whatever a card has, but adds nothing that needs one. */
export function isFreeChange(before: Design, after: Design): boolean {
  const base = restyled(before, after);
  const layouts = () => [base, ...CARD_PARTS.map(part => switched(base, part))];
  return (
    (isFreeTheme(after.theme) || after.theme === before.theme) &&
    (isFreeSize(after.size) || after.size === before.size) &&
    after.photoCount <= before.photoCount &&
    dequal(after.otherLayouts, base.otherLayouts) &&
    (!isArranged(after) ||
      layouts().some(({ layout }) => dequal(layout, after.layout)))
  );
}
