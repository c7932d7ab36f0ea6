import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';

import { box, cardSize, safeArea, type Box } from '@/rules/cards/box';
import {
  clubGround,
  faintInkOn,
  groundBeside,
  inkOn,
} from '@/rules/cards/colours';
import type { Drawing, Shape } from '@/rules/cards/drawing';
import {
  fitFigure,
  fitText,
  LETTER_HEIGHTS,
  type Fit,
  type Line,
} from '@/rules/cards/text';
import { centreCircle } from '@/rules/cards/themes/theme';
import type { Photo } from '@/type/logbook';
import type { SummarySize } from '@/type/stats';

// What the recap and the collection card share. Measures are hundredths of a card's width.

export type SummaryScene = {
  size: SummarySize;
  ground: string;
  shapes: Shape[];
  lines: Line[];
  /** Without a photo, a court is drawn in `colour`. */
  pictures: { box: Box; photo: Photo | undefined; colour: string }[];
};

export type Figure = { value: string; unit: string; caption: string };

/** A ground, and the two colours that can be read on it. */
export type Paint = { ground: string; ink: string; faint: string };

/** A band across a card. False is left out. */
export type Block = false | { h: number; draw?: (room: Box) => Drawing };

const BASKETBALL = '#f58a2e';
const MARGIN = 7;
export const CONTENT_WIDTH = 100 - 2 * MARGIN;
const SPACING = { story: { edge: 1, gap: 4.5 }, feed: { edge: 6, gap: 3.5 } };

export const summaryColour = (team: { colour: string } | null): string =>
  team?.colour ?? BASKETBALL;

export function paintsOf(colour: string) {
  const paint = (ground: string): Paint => ({
    ground,
    ink: inkOn(ground),
    faint: faintInkOn(ground),
  });
  const club = clubGround(colour);
  return { club: paint(club), plain: paint(groundBeside(club)) };
}

/** Stacks blocks from a card's top and up to its bottom, and gives the room left between them. */
export function stacked(size: SummarySize, top: Block[], bottom: Block[]) {
  const { edge, gap } = SPACING[size];
  const safe = safeArea(size);
  const heightOf = (blocks: Block[]) =>
    blocks.reduce((sum, block) => sum + (block ? block.h + gap : 0), 0);
  let y = safe.y + edge;
  function take(h: number) {
    y += h + gap;
    return box(MARGIN, y - h - gap, CONTENT_WIDTH, h);
  }
  const draw = (blocks: Block[]) =>
    compact(blocks).flatMap(block => {
      const room = take(block.h);
      return block.draw?.(room) ?? [];
    });
  const above = draw(top);
  const middle = take(safe.h - 2 * edge - heightOf(top) - heightOf(bottom));
  const drawings = [...above, ...draw(bottom)];
  return {
    middle,
    shapes: drawings.flatMap(({ shapes = [] }) => shapes),
    lines: drawings.flatMap(({ lines = [] }) => lines),
  };
}

/** Colours a card from its top down to a slanted edge. */
export const slant = (left: number, right: number, paint: Paint): Shape => ({
  d: `M0 0H100V${right}L0 ${left}Z`,
  fill: paint.ground,
});

/** Half a centre circle at each end of a story, where no words may stand. */
export const courtLines = (size: SummarySize, top: Paint, bottom: Paint) =>
  size === 'story'
    ? [
        centreCircle(0, top.ground),
        centreCircle(cardSize(size).h, bottom.ground),
      ]
    : [];

/** Words in the interface face. An empty text draws nothing. */
export const words = (
  text: string,
  room: Box,
  colour: string,
  fit?: Partial<Fit>,
): Line[] =>
  text ? fitText(text, room, { face: 'bold', colour, ...fit }) : [];

const CAPTION = { gap: 1.3, h: 4.2, size: 3.4 };
const COLUMN_GAP = 4;

/** Figures side by side at one size, each over its caption. */
export function figureRow(figures: Figure[], h: number, paint: Paint): Block {
  const hasCaption = figures.some(({ caption }) => caption);
  function draw(room: Box) {
    const step = (room.w + COLUMN_GAP) / figures.length;
    const w = step - COLUMN_GAP;
    const sizes = figures.map(
      ({ value, unit }) =>
        fitFigure(value, unit, box(0, 0, w, h), {})[0]?.size ?? 0,
    );
    const tall = Math.min(...sizes) * LETTER_HEIGHTS.score.leading;
    const lines = figures.flatMap(({ value, unit, caption }, at) => {
      const x = room.x + at * step;
      const under = box(x, room.y + h + CAPTION.gap, w, CAPTION.h);
      return [
        ...fitFigure(value, unit, box(x, room.y + h - tall, w, tall), {
          colour: paint.ink,
        }),
        ...words(caption, under, paint.faint, { most: CAPTION.size }),
      ];
    });
    return { lines };
  }
  return (
    figures.length > 0 && {
      h: h + (hasCaption ? CAPTION.gap + CAPTION.h : 0),
      draw,
    }
  );
}

/** Up to three figures in a row, or four in two. */
export const figureGrid = (figures: Figure[], h: number, paint: Paint) =>
  chunk(figures, figures.length === 3 ? 3 : 2).map(row =>
    figureRow(row, h, paint),
  );

/** A small label over a name, or over several. */
export const labelled = (
  label: string,
  names: string[],
  paint: Paint,
): Block => ({
  h: 4.2 + 5.4 * names.length,
  draw: ({ x, y, w }) => ({
    lines: [
      ...words(label, box(x, y, w, 3.7), paint.faint),
      ...names.flatMap((name, at) =>
        words(name, box(x, y + 4.7 + 5.4 * at, w, 4.9), paint.ink),
      ),
    ],
  }),
});
