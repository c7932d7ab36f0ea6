import { palette } from './palette';

const READABLE = 4.5;

const channelsOf = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

const hexOf = (channels: number[]) =>
  `#${channels
    .map(channel => Math.floor(channel).toString(16).padStart(2, '0'))
    .join('')}`;

/** A `#rrggbb` colour, taken `share` of the way to another. */
export function mixed(hex: string, other: string, share: number): string {
  const target = channelsOf(other);
  return hexOf(
    channelsOf(hex).map(
      (channel, at) => channel + ((target[at] ?? 0) - channel) * share,
    ),
  );
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#rrggbb` colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The colour, darkened just enough to be read on white or to carry white text. */
export function readableOnWhite(hex: string): string {
  if (contrast(hex, palette.white) >= READABLE) {
    return hex;
  }
  return readableOnWhite(mixed(hex, '#000000', 0.06));
}
