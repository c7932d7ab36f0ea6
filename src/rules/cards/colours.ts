import { memoize } from 'es-toolkit/function/memoize';

import { contrast, mixed, readableOnWhite } from '@/style/contrast';
import { palette } from '@/style/palette';

/** The dark ground of cards, and their dark ink. */
export const NIGHT = '#16161b';

const BLACK = '#000000';
const READABLE = 4.5;

/** The text colour for a solid ground. */
export const inkOn = memoize(
  (ground: string): string =>
    [palette.white, NIGHT].find(ink => contrast(ink, ground) >= READABLE) ??
    BLACK,
);

/** The colour, lightened or darkened just enough to reach that contrast with the ground. */
export function visibleOn(colour: string, ground: string, ratio: number) {
  const ink = inkOn(ground);
  for (let share = 0; share < 1; share += 0.05) {
    const shifted = mixed(colour, ink, share);
    if (contrast(shifted, ground) >= ratio) {
      return shifted;
    }
  }
  return ink;
}

/** For second-rank text, such as the lower score. It still reaches 4.5:1. */
export const faintInkOn = memoize((ground: string): string =>
  visibleOn(mixed(inkOn(ground), ground, 0.36), ground, READABLE),
);

/** A club's colour as a ground for text. A strong one is deepened to carry white; a pale one takes dark ink. */
export const clubGround = memoize((colour: string): string =>
  contrast(colour, palette.white) >= 3.3 ? readableOnWhite(colour) : colour,
);

/** The ground to set beside a club's colour: dark, unless the club is dark itself. */
export const groundBeside = (colour: string): string =>
  contrast(colour, NIGHT) < 1.6 ? palette.paper : NIGHT;
