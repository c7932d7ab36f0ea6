import { scaleToFit, type Box, type BoxSize } from './box';

// Text is measured and broken here, not by the platform, so that a card comes out the
// same on every phone and in the browser.

type Face = 'bold' | 'hand';

/** One line, centred on `x` and `y`. `size` is its font size. */
export type Line = {
  text: string;
  face: Face;
  size: number;
  x: number;
  y: number;
  faint?: boolean;
};

/** Lines and coloured bars in units of their own, drawn as large as their part allows. */
export type Lettering = BoxSize & {
  lines: Line[];
  bars: (Box & { colour: string })[];
};

/** The widths of Zen Maru Gothic Bold from the space to the tilde, in hundredths of its size. */
const BOLD_WIDTHS = [
  28, 29, 43, 60, 62, 78, 67, 24, 38, 38, 52, 85, 30, 48, 26, 54, 50, 41, 45,
  48, 49, 47, 50, 42, 51, 48, 26, 28, 61, 85, 61, 50, 80, 66, 64, 67, 67, 59,
  57, 67, 69, 26, 53, 61, 57, 77, 70, 73, 63, 73, 64, 62, 59, 66, 64, 83, 63,
  63, 57, 37, 54, 37, 54, 73, 38, 53, 57, 49, 57, 52, 37, 55, 53, 26, 26, 51,
  24, 79, 53, 54, 57, 57, 38, 46, 38, 52, 50, 69, 54, 50, 43, 48, 23, 48, 60,
];

const EMOJI_WIDTH = 1.4;

function letterWidth(letter: string, face: Face): number {
  const code = letter.codePointAt(0) ?? 0;
  if (code > 0xffff || (code >= 0x2600 && code <= 0x27bf && letter !== '★')) {
    return EMOJI_WIDTH;
  }
  if (face === 'bold') {
    return (BOLD_WIDTHS[code - 32] ?? 100) / 100;
  }
  // Yomogi's Latin letters are all half as wide as its Japanese ones.
  return code < 0x180 ? (' |~'.includes(letter) ? 0.6 : 0.5) : 1;
}

/** In multiples of the font size. */
export const widthOf = (text: string, face: Face): number =>
  [...text].reduce((sum, letter) => sum + letterWidth(letter, face), 0);

// Japanese has no spaces, but a name parts well where its script changes, and before words such as "arena".
const WORDS =
  /(?:@ )?[(（]?(?:[ァ-ヺー]+?(?=アリーナ|センター|ドーム|ホール|スポーツ)|[ァ-ヺー]+|[ぁ-ゖー]+|[一-鿿々ヶ]+|[^\s(（\-ぁ-ー一-鿿]+|\S)[)）・-]?\s*/gu;
const LETTERS = /(?:@ )?[(（]?\S[ァィゥェォャュョッーゃゅょっ々・)）]*\s*/gu;

/** The pieces in at most `count` lines, with the widest as narrow as it can be. */
function balanced(pieces: string[], face: Face, count: number): string[] {
  for (let limit = widthOf(pieces.join(''), face) / count; ; limit += 0.5) {
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (line && widthOf((line + piece).trim(), face) > limit) {
        lines.push(line.trim());
        line = '';
      }
      line += piece;
    }
    if (lines.length < count) {
      return [...lines, line.trim()];
    }
  }
}

const LEADING = 1.15;

/** Another line, or a break inside a word, must make the text this much larger to be worth it. */
const LINE_COST = 1.12;
const SPLIT_WORD_COST = 1.5;

type Block = BoxSize & { rows: string[] };

/** The best way to break a text for a room, at font size 1. A font larger than `most` counts for nothing. */
function blockFor(
  text: string,
  face: Face,
  room: BoxSize,
  most: number,
): Block {
  const blockOf = (rows: string[]) => ({
    rows,
    w: Math.max(...rows.map(row => widthOf(row, face))),
    h: rows.length * LEADING,
  });
  const sizeOf = (block: Block) => Math.min(scaleToFit(block, room), most);
  let best = blockOf([text]);
  let merit = sizeOf(best);
  for (let count = 2; room.h / (count * LEADING) > merit; count++) {
    for (const [pattern, cost] of [
      [WORDS, 1],
      [LETTERS, SPLIT_WORD_COST],
    ] as const) {
      const block = blockOf(balanced(text.match(pattern) ?? [], face, count));
      const worth = sizeOf(block) / cost / LINE_COST ** Math.sqrt(count - 1);
      if (worth > merit) {
        best = block;
        merit = worth;
      }
    }
  }
  return best;
}

/** Sets a text in the middle of a box, as large as fits. Where that is under `least`, its end is cut. */
export function fitText(
  text: string,
  face: Face,
  box: Box,
  sizes: { least: number; most: number },
): Line[] {
  const letters = [...text];
  for (let kept = letters.length; ; kept = Math.floor(kept * 0.9)) {
    const shown =
      kept < letters.length ? `${letters.slice(0, kept).join('')}…` : text;
    const block = blockFor(shown, face, box, sizes.most);
    const size = Math.min(scaleToFit(block, box), sizes.most);
    if (size >= sizes.least || kept <= 1) {
      return block.rows.map((row, at) => ({
        text: row,
        face,
        size,
        x: box.x + box.w / 2,
        y:
          box.y +
          box.h / 2 +
          (at + 0.5 - block.rows.length / 2) * LEADING * size,
      }));
    }
  }
}

/** In hundredths of the card's width: 19 pixels of the exported image. */
export const SMALLEST_FONT = 1.75;

const WRITTEN_SHARE = 0.92;

/** A handwritten label for a room measured in hundredths of the card's width. */
export function handwritten(text: string, room: BoxSize): Lettering {
  const rim = Math.min(room.h * 0.15, 1.5);
  const inner = { x: 0, y: 0, w: room.w * WRITTEN_SHARE, h: room.h - 2 * rim };
  const set = fitText(text, 'hand', inner, {
    least: SMALLEST_FONT,
    most: Infinity,
  });
  // Only as large as its writing, so that a resize can scale it until it meets an edge.
  const widths = set.map(line => widthOf(line.text, 'hand') * line.size);
  const w = Math.max(...widths) / WRITTEN_SHARE;
  const h = set.reduce((sum, { size }) => sum + size * LEADING, 2 * rim);
  const lines = set.map(line => ({
    ...line,
    x: w / 2,
    y: line.y + (h - inner.h) / 2,
  }));
  return { w, h, lines, bars: [] };
}
