import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

import { palette } from './palette';

extend([a11y, mix]);

const READABLE = 4.5;

/** A colour, taken `share` of the way to another. */
export const mixed = (colour: string, other: string, share: number): string =>
  colord(colour).mix(other, share, 'rgb').toHex();

/** WCAG's contrast ratio. */
export const contrast = (first: string, second: string): number =>
  colord(first).contrast(second);

/** The colour, darkened just enough to be read on white or to carry white text. */
export function readableOnWhite(colour: string): string {
  if (contrast(colour, palette.white) >= READABLE) {
    return colour;
  }
  return readableOnWhite(mixed(colour, '#000000', 0.06));
}
