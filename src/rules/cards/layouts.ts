import { dequal } from 'dequal/lite';

import {
  CARD_ASPECT,
  CARD_PARTS,
  type CardPart,
  type Design,
  type Layout,
} from '@/type/card';
import type { Logbook } from '@/type/logbook';

import { placementOf } from './box';

/** Left, top, width and height on a card of 100 by 125. */
type Plan = Record<CardPart, [number, number, number, number]>;

export const LAYOUT_NAMES = [
  'standard',
  'poster',
  'scoreboard',
  'journey',
] as const;

type LayoutName = (typeof LAYOUT_NAMES)[number];

const HEIGHT = 100 * CARD_ASPECT;

const PLANS: Record<Exclude<LayoutName, 'standard'>, Plan> = {
  poster: {
    photo: [0, 0, 100, 125],
    score: [5, 89, 62, 22],
    venue: [5, 112, 62, 8],
    map: [68, 89, 27, 31],
    date: [5, 5, 38, 7],
  },
  scoreboard: {
    photo: [0, 36, 100, 71],
    score: [5, 4, 90, 29],
    venue: [5, 108.5, 90, 8],
    map: [5, 75, 24, 27],
    date: [5, 116.5, 90, 5.5],
  },
  journey: {
    photo: [5, 5, 90, 54],
    score: [4, 64, 40, 30],
    venue: [4, 97, 40, 15],
    map: [44, 61, 53, 60],
    date: [4, 113, 40, 6],
  },
};

/** Centres rows of these widths and heights in an area, one under the other. */
function column(
  rows: [CardPart, number, number][],
  centre: { x: number; y: number },
  gap = 0,
): Partial<Plan> {
  const total = rows.reduce((sum, [, , h]) => sum + h + gap, -gap);
  let top = centre.y - total / 2;
  return Object.fromEntries(
    rows.map(([part, w, h]) => {
      const place = [centre.x - w / 2, top, w, h];
      top += h + gap;
      return [part, place];
    }),
  );
}

const POLAROID: Plan = {
  photo: [5, 5, 90, 79],
  score: [5, 86.5, 62, 21],
  venue: [5, 107.5, 62, 8],
  map: [68, 86.5, 27, 34.5],
  date: [5, 115.5, 62, 5.5],
};

/** The polaroid, closed up over its hidden parts so that it never has a hole. */
function standardPlan(hidden: CardPart[]): Plan {
  const shown = (part: CardPart) => !hidden.includes(part);
  if (!shown('photo')) {
    // Beside the map, the stamp needs room.
    const map: [number, number] = shown('score') ? [48, 55] : [80, 88];
    const rows: [CardPart, number, number][] = [
      ['score', 90, 30],
      ['map', ...map],
      ['venue', 90, 10],
      ['date', 90, 7],
    ];
    const visible = rows.filter(([part]) => shown(part));
    return { ...POLAROID, ...column(visible, { x: 50, y: HEIGHT / 2 }, 2) };
  }
  const width = shown('map') ? POLAROID.score[2] : 90;
  const rows = (['score', 'venue', 'date'] as const)
    .filter(shown)
    .map((part): [CardPart, number, number] => [
      part,
      width,
      POLAROID[part][3],
    ]);
  const band = Math.max(
    rows.reduce((sum, [, , h]) => sum + h, 0),
    shown('map') ? 30 : 0,
  );
  const top = 121 - band;
  return {
    ...POLAROID,
    photo: [5, 5, 90, band > 0 ? top - 7.5 : 115],
    ...(shown('map') && { map: [rows.length ? 68 : 36.5, top, 27, band] }),
    ...column(rows, { x: 5 + width / 2, y: top + band / 2 }),
  };
}

export function namedLayout(name: LayoutName, hidden: CardPart[]): Layout {
  const plan = name === 'standard' ? standardPlan(hidden) : PLANS[name];
  return CARD_PARTS.map(part => {
    const [x, y, w, h] = plan[part];
    return {
      part,
      x: x / 100,
      y: y / HEIGHT,
      w: w / 100,
      h: h / HEIGHT,
      visible: !hidden.includes(part),
    };
  });
}

export const STANDARD_DESIGN: Design = {
  layout: namedLayout('standard', []),
  crop: null,
};

/** A record that has no stored card has the standard one. */
export const designOf = (cards: Logbook['cards'], recordId: string): Design =>
  cards.get(recordId) ?? STANDARD_DESIGN;

export const hiddenIn = (layout: Layout): CardPart[] =>
  layout.filter(({ visible }) => !visible).map(({ part }) => part);

/** Which starting layout this is, whatever it hides; none once a part has been moved. */
export const nameOf = (layout: Layout): LayoutName | undefined =>
  LAYOUT_NAMES.find(name =>
    dequal(layout, namedLayout(name, hiddenIn(layout))),
  );

/** The shown part that follows this one, going round. */
export function nextShown(layout: Layout, part: CardPart): CardPart {
  const at = CARD_PARTS.indexOf(part) + 1;
  const round = [...CARD_PARTS.slice(at), ...CARD_PARTS];
  return round.find(next => placementOf(layout, next).visible) ?? part;
}

export const isLastShown = (layout: Layout, part: CardPart): boolean =>
  layout.every(placement => placement.visible === (placement.part === part));

/** Shows or hides a part. The last one shown stays. */
export function toggled(layout: Layout, part: CardPart): Layout {
  if (isLastShown(layout, part)) {
    return layout;
  }
  const target = placementOf(layout, part);
  const changed = layout.map(placement =>
    placement === target ? { ...target, visible: !target.visible } : placement,
  );
  return nameOf(layout) === 'standard'
    ? namedLayout('standard', hiddenIn(changed))
    : changed;
}

/** Without a subscription, a fan can show or hide a part and nothing else. */
export const isFreeChange = (before: Design, after: Design): boolean =>
  dequal(before.crop, after.crop) &&
  CARD_PARTS.some(part => dequal(toggled(before.layout, part), after.layout));
