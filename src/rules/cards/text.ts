import { memoize } from 'es-toolkit/function/memoize';

import type { Align } from '@/type/card';

import { ALIGN_SHARE, scaleToFit, type Box, type BoxSize } from './box';
import FONTS from './letterWidths.json';

// Text is measured and broken here, not by the platform, so that a card comes out the
// same on every phone and in the browser.

/** `figure` and `score` have Latin letters and digits only. */
export type Face = keyof typeof FONTS;

type TextStyle = {
  face: Face;
  align?: Align;
  /** Without one, the line takes a colour that can be read on what lies under it. */
  colour?: string;
  faint?: boolean;
  /** Space after each letter, in multiples of the font size. */
  tracking?: number;
};

/** One line. `x` is the edge or middle that it is aligned to, and `y` its baseline. */
export type Line = TextStyle & {
  text: string;
  size: number;
  x: number;
  y: number;
  /** Has a dark shadow, for lying on a picture. */
  shadow?: boolean;
};

/** `least` and `most` limit the font size. */
export type Fit = TextStyle & { least?: number; most?: number };

/** 19 pixels of the saved image. */
export const SMALLEST_FONT = 1.75;

const JAPANESE = { above: 0.83, below: 0.07, leading: 1.15 };
const CAPITALS = { above: 0.71, below: 0.01, leading: 0.84 };

/** How far letters reach from the baseline, and the height of a row, in multiples of the font size. */
export const LETTER_HEIGHTS = {
  bold: JAPANESE,
  hand: JAPANESE,
  figure: CAPITALS,
  score: CAPITALS,
} satisfies Record<Face, object>;

/** The font's own line, which every platform lays out alike. */
export function lineMetrics(face: Face) {
  const { ascent, descent } = FONTS[face];
  return { ascent: ascent / 1000, height: (ascent + descent) / 1000 };
}

const widthsOf = memoize(
  (face: Face) =>
    new Map(
      Object.entries(FONTS[face].widths).flatMap(([width, letters]) =>
        [...letters].map(letter => [letter, Number(width) / 1000] as const),
      ),
    ),
);

const EMOJI = /(?![★☆♪♡])[\u2600-\u27bf\u2b50\u{10000}-\u{10ffff}]/u;
const EMOJI_WIDTH = 1.4;

/** In multiples of the font size. */
export function widthOf(text: string, { face, tracking = 0 }: TextStyle) {
  const widths = widthsOf(face);
  let sum = 0;
  for (const letter of text) {
    sum += widths.get(letter) ?? (EMOJI.test(letter) ? EMOJI_WIDTH : 1);
    sum += tracking;
  }
  return sum;
}

/** The box around a line's letters. */
export function lineBox(line: Line): Box {
  const { text, face, size, x, y, align = 'left' } = line;
  const { above, below } = LETTER_HEIGHTS[face];
  const w = widthOf(text, line) * size;
  return {
    x: x - w * ALIGN_SHARE[align],
    y: y - above * size,
    w,
    h: (above + below) * size,
  };
}

// Japanese has no spaces, but a name parts well where its script changes, and before words such as "arena".
const WORDS =
  /(?:@ )?[(（]?(?:[ァ-ヺー]+?(?=アリーナ|センター|ドーム|ホール|スポーツ|バスケット|ドルフィンズ|イーグルス)|[ァ-ヺー]+|[ぁ-ゖー]+|[一-鿿々ヶ]*?(?:附属|付属)|[一-鿿々ヶ]+?(?=高等学校|総合|体育館)|[一-鿿々ヶ]+[ぁ-ゖ]*|[^\s(（\-ぁ-ー一-鿿]+|\S)[)）・、。！？-]*\s*/gu;
const LETTERS =
  /(?:@ )?[(（]?\S(?:\u200d\S|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|[ァィゥェォャュョッーゃゅょっ々・、。！？)）])*\s*/gu;

/** The pieces in at most `count` rows, with the widest as narrow as it can be. */
function balancedRows(pieces: string[], style: TextStyle, count: number) {
  const widths = pieces.map(piece => widthOf(piece, style));
  for (let limit = widthOf(pieces.join(''), style) / count; ; limit += 0.5) {
    const rows = [''];
    let used = 0;
    pieces.forEach((piece, at) => {
      const width = widths[at] ?? 0;
      if (used > 0 && used + width > limit) {
        rows.push('');
        used = 0;
      }
      rows[rows.length - 1] += piece;
      used += width;
    });
    if (rows.length <= count) {
      return rows.map(row => row.trim());
    }
  }
}

/** Another row, or a break inside a word, must make the text this much larger to be worth it. */
const ROW_COST = 1.12;
const SPLIT_WORD_COST = 1.35;

/** The best way to break a text for a room. Any way that can be read beats one that cannot. */
function bestRows(text: string, room: BoxSize, fit: Fit) {
  const { face, least = SMALLEST_FONT, most = Infinity } = fit;
  const { leading } = LETTER_HEIGHTS[face];
  function judged(rows: string[], cost: number) {
    const w = Math.max(...rows.map(row => widthOf(row, fit)));
    const fitting = scaleToFit({ w, h: rows.length * leading }, room);
    const size = Math.min(fitting, most);
    const readable = fitting >= Math.min(least, most, room.h / leading);
    return { rows, size, readable, merit: readable ? size / cost : 0 };
  }
  let best = judged([text], 1);
  for (
    let count = 2;
    best.merit < most && room.h / count / leading > Math.max(best.merit, least);
    count++
  ) {
    for (const [pattern, cost] of [
      [WORDS, 1],
      [LETTERS, SPLIT_WORD_COST],
    ] as const) {
      const option = judged(
        balancedRows(text.match(pattern) ?? [], fit, count),
        cost * ROW_COST ** Math.sqrt(count - 1),
      );
      best = option.merit > best.merit ? option : best;
    }
  }
  return best;
}

/** Sets a text in a box, as large as fits and centred in its height. Where that is too small to read, its end is cut. */
export function fitText(text: string, room: Box, fit: Fit): Line[] {
  const { least: _least, most: _most, ...style } = fit;
  const { above, below, leading } = LETTER_HEIGHTS[style.face];
  const letters = [...text];
  for (let kept = letters.length; ; kept = Math.floor(kept * 0.9)) {
    const shown =
      kept < letters.length ? `${letters.slice(0, kept).join('')}…` : text;
    const { rows, size, readable } = bestRows(shown, room, fit);
    if (readable || kept <= 1) {
      const first = (above - below) / 2 - ((rows.length - 1) * leading) / 2;
      return rows.map((row, at) => ({
        ...style,
        text: row,
        size,
        x: room.x + room.w * ALIGN_SHARE[style.align ?? 'left'],
        y: room.y + room.h / 2 + (first + at * leading) * size,
      }));
    }
  }
}

/** The lines, moved so that the last has this baseline. */
export function onBaseline(lines: Line[], baseline: number): Line[] {
  const by = baseline - (lines.at(-1)?.y ?? 0);
  return lines.map(line => ({ ...line, y: line.y + by }));
}

type FigureStyle = Omit<TextStyle, 'face'> & {
  face?: Face;
  /** The unit's font size over the number's. */
  unitScale?: number;
};

/** A large number with a small unit after it, standing on the bottom of a box. */
export function fitFigure(
  value: string,
  unit: string,
  room: Box,
  { face = 'score', align = 'left', unitScale = 0.36, ...style }: FigureStyle,
): Line[] {
  const valueWidth = widthOf(value, { face }) + (unit ? 0.12 : 0);
  const w = valueWidth + widthOf(unit, { face: 'bold' }) * unitScale;
  const size = scaleToFit({ w, h: LETTER_HEIGHTS[face].leading }, room);
  const x = room.x + (room.w - w * size) * ALIGN_SHARE[align];
  const y = room.y + room.h - 0.06 * size;
  const lines: Line[] = [
    { ...style, text: value, face, size, x, y },
    {
      ...style,
      text: unit,
      face: 'bold',
      size: size * unitScale,
      x: x + valueWidth * size,
      y,
    },
  ];
  return lines.filter(({ text }) => text);
}
