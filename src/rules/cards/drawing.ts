import type { Point } from '@/utils/geometry';

import type { Box } from './box';
import type { Line } from './text';

/** An SVG path and how it is painted. */
export type Shape = {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
};

/** Anything on a card but a photo, bottom first. */
export type Drawing = { shapes?: Shape[]; outlines?: Line[]; lines?: Line[] };

export function rectPath({ x, y, w, h }: Box, radius = 0): string {
  const corner = (dx: number, dy: number) =>
    radius ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  return [
    `M${x + radius} ${y}H${x + w - radius}`,
    corner(1, 1),
    `V${y + h - radius}`,
    corner(-1, 1),
    `H${x + radius}`,
    corner(-1, -1),
    `V${y + radius}`,
    corner(1, -1),
    'Z',
  ].join('');
}

export const circlePath = ({ x, y }: Point, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
