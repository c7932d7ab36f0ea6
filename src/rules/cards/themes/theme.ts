import { safeArea, type Box } from '@/rules/cards/box';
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

/** A triangle that makes the photo's lower edge rise to the right, by a fraction of its height. */
export type Wedge = { rise: number; colour: string };

type ThemeProps = {
  size: CardSize;
  /** The club's colour, fit to carry text. */
  club: string;
  gameNumber: number;
};

export type Theme = {
  /** Where the shown parts start. It closes up over the hidden ones, whose places do not matter. */
  plan: (size: CardSize, shows: Shows) => Plan;
  /** Without one, the card is transparent. */
  backdrop?: (props: ThemeProps) => Backdrop;
  wedge?: (props: ThemeProps, photoHeight: number) => Wedge;
  handwritten: CardPart[];
  /** Parts that it never draws. */
  without?: CardPart[];
  /** The fan's side comes first and large, and the stamp is a plain word. */
  leadsWithClub?: boolean;
  /** The date and the venue have small headings. */
  hasHeadings?: boolean;
};

type Row = [part: CardPart, height: number];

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

/** The heights of a column's rows, the gap between them, and the room left at each end. */
type Measures = Record<Exclude<CardPart, 'photo'> | 'gap' | 'margin', number>;

const COLUMN = { milestone: 7, stamp: 10.5, caption: 8, venue: 8, date: 5.5 };

const CENTRED: Record<CardSize, Measures> = {
  feed: { ...COLUMN, score: 28, map: 55, gap: 1.2, margin: 5 },
  story: { ...COLUMN, score: 31, map: 70, gap: 1.2, margin: 1 },
  square: { ...COLUMN, score: 21, stamp: 9, map: 55, gap: 0.8, margin: 4 },
};

/** A card without its photo: the other parts down the middle, with the map as large as they allow. */
export function centredPlan(
  size: CardSize,
  shows: Shows,
  { gap, margin, ...heights } = CENTRED[size],
): Plan {
  const area = safeArea(size);
  const rowsWith = (map: number) =>
    (
      [
        'milestone',
        'score',
        'stamp',
        'map',
        'caption',
        'venue',
        'date',
      ] as const
    )
      .filter(shows)
      .map((part): Row => [part, { ...heights, map }[part]]);
  const spare = area.h - 2 * margin - heightOf(rowsWith(0), gap);
  const rows = rowsWith(Math.min(spare, shows('score') ? heights.map : 88));
  const y = area.y + (area.h - heightOf(rows, gap)) / 2;
  const { map, stamp, ...plan } = column(
    rows,
    { x: 5, y, w: 90, align: 'center' },
    gap,
  );
  const narrowed = (place: Place, w: number) => ({
    ...place,
    x: 50 - w / 2,
    w,
  });
  return {
    ...plan,
    stamp: stamp && { ...narrowed(stamp, 21), turn: STAMP_TURN },
    map:
      map &&
      narrowed(
        map,
        shows('score') ? Math.min(heights.map - 7, map.h * 0.9) : 80,
      ),
  };
}
