import type { Result } from '@/rules/records/result';
import { palette } from '@/style/palette';

import { box, fittedIn, type BoxSize } from './box';
import { rectPath, type Drawing } from './drawing';
import { fitText } from './text';

export const STAMP_SIZE = { w: 24, h: 12.5 };

/** In degrees. */
export const STAMP_TURN = -9;

/** The result as a rubber stamp: a word inside a thick and a thin border. */
export function stampDrawing(
  { result, word }: { result: Result; word: string },
  room: BoxSize,
): Drawing {
  const { x, y, w, h } = fittedIn(STAMP_SIZE, room, 'center');
  const colour = palette[result];
  const inset = (across: number, down = across) =>
    box(x + across * h, y + down * h, w - 2 * across * h, h - 2 * down * h);
  return {
    shapes: [
      {
        d: rectPath(inset(0.015), h * 0.19),
        fill: palette.white,
        stroke: colour,
        strokeWidth: h * 0.028,
      },
      {
        d: rectPath(inset(0.105), h * 0.11),
        stroke: colour,
        strokeWidth: h * 0.07,
      },
    ],
    // Italic letters lean to the right of their box.
    lines: fitText(word, inset(0.24, 0.235), {
      face: 'score',
      align: 'center',
      tracking: 0.03,
      colour,
    }).map(line => ({ ...line, x: line.x - h * 0.01 })),
  };
}
