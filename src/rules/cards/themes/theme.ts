import { box, safeArea, type Box } from '@/rules/cards/box';
import { circlePath, type Drawing, type Shape } from '@/rules/cards/drawing';
import { inkOn } from '@/rules/cards/colours';
import { STAMP_SIZE, STAMP_TURN } from '@/rules/cards/stamp';
import type { Align, CardPart, CardSize } from '@/type/card';

// A theme measures in hundredths of the card's width.

type Place = Box & { align?: Align; turn?: number };

export type Plan = Partial<Record<CardPart, Place>>;

export type Shows = (part: CardPart) => boolean;

/** What lies under every part. Its drawing is decoration; text takes its colour from `colour` and `panels`. */
export type Backdrop = Drawing & {
  /** Null is transparent. */
  colour: string | null;
  /** Solid areas, bottom first. */
  panels?: (Box & { colour: string; radius?: number })[];
};

/** What a theme lays over the photo, in fractions of the photo's height. */
export type PhotoOverlay = {
  /** A gradient of black from top to bottom. */
  gradient?: { offset: number; opacity: number }[];
  /** A triangle that makes the lower edge rise to the right. */
  wedge?: { rise: number; colour: string };
};

type ThemeProps = {
  size: CardSize;
  /** The club's colour, fit to carry text. */
  club: string;
  gameNumber: number;
  hasCaption: boolean;
};

export type Theme = {
  /** Where the shown parts start. It closes up over the hidden ones, whose places do not matter. */
  plan: (size: CardSize, shows: Shows) => Plan;
  /** Without one, the card is transparent. */
  backdrop?: (props: ThemeProps) => Backdrop;
  photoOverlay?: (props: ThemeProps, photoHeight: number) => PhotoOverlay;
  handwritten: CardPart[];
  /** Parts that it never draws. */
  without?: CardPart[];
  /** The fan's side comes first and large, and the stamp is a plain word. */
  leadsWithClub?: boolean;
  /** The date and the venue have small headings. */
  hasHeadings?: boolean;
};

export type Row = [part: CardPart, height: number];

export const heightOf = (rows: Row[], gap = 0): number =>
  rows.reduce((sum, [, h], at) => sum + h + (at > 0 ? gap : 0), 0);

export const shownRows = (shows: Shows, ...rows: Row[]): Row[] =>
  rows.filter(([part]) => shows(part));

/** Rows of one width, downwards from `y`. */
export function column(rows: Row[], place: Omit<Place, 'h'>, gap = 0): Plan {
  return Object.fromEntries(
    rows.map(([part, h], at) => [
      part,
      { ...place, y: place.y + heightOf(rows.slice(0, at)) + at * gap, h },
    ]),
  );
}

export const stampAt = (x: number, y: number): Place => ({
  ...STAMP_SIZE,
  x,
  y,
  align: 'center',
  turn: STAMP_TURN,
});

/** Half of a court's centre circle, on an edge of a story, where no writing may go. */
export const centreCircle = (y: number, ground: string): Shape => ({
  d: circlePath({ x: 50, y }, 13) + circlePath({ x: 50, y }, 4.5),
  stroke: inkOn(ground),
  strokeWidth: 0.5,
  opacity: 0.3,
});

/** Darkens the top of a photo: lightly for a tag, and down to `captionEnd` for a caption. */
export const topShade = (
  captionEnd: number,
  hasCaption: boolean,
): [y: number, opacity: number][] =>
  hasCaption
    ? [
        [0, 0.55],
        [captionEnd, 0.42],
        [captionEnd + 12, 0.12],
        [captionEnd + 22, 0],
      ]
    : [
        [0, 0.36],
        [captionEnd + 4, 0.07],
        [captionEnd + 16, 0],
      ];

/** A card without its photo: the other parts down the middle, with the map as large as they allow. */
export function centredPlan(size: CardSize, shows: Shows): Plan {
  const area = safeArea(size);
  const isTight = size === 'square';
  const gap = isTight ? 1 : 2;
  const rowsWith = (mapHeight: number) =>
    shownRows(
      shows,
      ['milestone', 7],
      ['score', isTight ? 25 : 30],
      ['map', mapHeight],
      ['caption', isTight ? 8 : 9],
      ['venue', isTight ? 8 : 10],
      ['date', isTight ? 6 : 7],
    );
  const spare = area.h - 10 - heightOf(rowsWith(0), gap);
  const rows = rowsWith(Math.min(spare, shows('score') ? 55 : 88));
  const y = area.y + (area.h - heightOf(rows, gap)) / 2;
  const plan = column(rows, { x: 5, y, w: 90, align: 'center' }, gap);
  if (plan.map) {
    const w = shows('score') ? Math.min(48, plan.map.h * 0.9) : 80;
    plan.map = { ...plan.map, x: 50 - w / 2, w };
    plan.stamp = {
      ...stampAt(0, 0),
      ...box(Math.min(50 + w / 2, 74), plan.map.y + plan.map.h * 0.42, 21, 11),
    };
  } else {
    plan.stamp = stampAt(38, y - 16.5);
  }
  return plan;
}
