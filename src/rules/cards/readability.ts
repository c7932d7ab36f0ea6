import { palette } from '@/style/palette';
import { groupBy } from '@/utils/collections';
import type { Point } from '@/utils/geometry';

import { clamp, contains, rotated, withinBox, type Box } from './box';
import { faintInkOn, inkOn, NIGHT } from './colours';
import { lineBox, type Line } from './text';
import type { Backdrop, Wedge } from './themes/theme';

/** The colour at one spot; null on a picture. */
type Ground = string | null;

type GroundAt = (spot: Point) => Ground;

/** What lies under a part. */
export type Beneath = {
  backdrop: Backdrop;
  photo?: { frame: Box; turn: number; wedge?: Wedge };
};

/** A gradient of black down the photo. `offset` is a fraction of its height. */
type Shade = { offset: number; opacity: number }[];

export function groundOnCard(
  spot: Point,
  { backdrop, photo }: Beneath,
): Ground {
  'worklet';
  if (photo && contains(photo.frame, spot, photo.turn)) {
    const { frame, turn, wedge } = photo;
    const { x, y } = withinBox(spot, frame, turn);
    return wedge && y / frame.h > 1 - (wedge.rise * x) / frame.w
      ? wedge.colour
      : null;
  }
  const panels = backdrop.panels?.filter(panel => contains(panel, spot));
  return panels?.pop()?.colour ?? backdrop.colour;
}

const groundsUnder = ({ x, y, w, h }: Box, groundAt: GroundAt) =>
  [0, 0.25, 0.5, 0.75, 1].flatMap(across =>
    [0, 0.5, 1].map(down => groundAt({ x: x + w * across, y: y + h * down })),
  );

const commonest = (grounds: Ground[]) =>
  [...groupBy(grounds, ground => ground)].reduce((most, group) =>
    group[1].length > most[1].length ? group : most,
  )[0];

/** What lies under most of a box. */
export const mainGround = (area: Box, groundAt: GroundAt): Ground =>
  commonest(groundsUnder(area, groundAt));

const inkFor = (ground: Ground): string =>
  ground ? inkOn(ground) : palette.white;

/** Those of a card's grounds that take dark ink. */
export const paleGrounds = ({ backdrop }: Beneath): Ground[] =>
  [backdrop, ...(backdrop.panels ?? [])]
    .map(({ colour }) => colour)
    .filter(ground => inkFor(ground) !== palette.white);

const FAINT_ON_PICTURE = '#d9d9d9';

/** React Native cannot stroke text, so copies of the line are laid in a ring. */
function outlineOf(line: Line, colour: string): Line[] {
  const beside = { x: line.x + clamp(line.size * 0.1, 0.3, 0.6), y: line.y };
  return Array.from({ length: 12 }, (_, at) => ({
    ...line,
    ...rotated(beside, at * 30, line),
    colour,
  }));
}

/** A line in the colour for what lies under it, with an outline where no one colour would do. */
export function inked(line: Line, groundAt: GroundAt) {
  if (line.colour) {
    return { line, outline: [] };
  }
  const grounds = groundsUnder(lineBox(line), groundAt);
  const ground = commonest(grounds);
  const ink = inkFor(ground);
  const isFaint = line.faint && grounds.every(one => one === ground);
  const faintInk = ground ? faintInkOn(ground) : FAINT_ON_PICTURE;
  return {
    line: { ...line, colour: isFaint ? faintInk : ink, shadow: !ground },
    outline: grounds.every(one => inkFor(one) === ink)
      ? []
      : outlineOf(line, ground ?? NIGHT),
    needsShade: ink === palette.white && grounds.includes(null),
  };
}

/** Under this much black, white type reaches 4.5:1 even on a white photo. */
export const DIMMING = 0.55;
/** How far a shade takes to fade out. */
const FADE = 26;
const STEP = 2.5;
/** Writing this near to the top or the bottom is shaded all the way there. */
const NEAR_EDGE = 26;

/** From 1 beside the writing to 0, by the smallest of these gaps. */
function fadeAfter(gaps: number[]): number {
  const away = clamp((Math.min(...gaps) - STEP / 2) / FADE, 0, 1);
  return (1 + Math.cos(Math.PI * away)) / 2;
}

/** Darkens the whole width of a photo behind each box of writing. A patch under the letters alone looks like a stain. */
export function shadeBehind(writing: Box[], height: number): Shade {
  const near = Math.min(NEAR_EDGE, height / 5);
  const bands = writing.map(({ y, h }) => ({
    top: y < near ? 0 : y,
    bottom: y + h > height - near ? height : y + h,
  }));
  const count = Math.ceil(height / STEP);
  return Array.from({ length: count + 1 }, (_, at) => {
    const y = (height * at) / count;
    // The fades from above and below add up, so that no bright streak is left between two bands.
    const above = bands.filter(({ top }) => top <= y);
    const below = bands.filter(({ top }) => top > y);
    const strength =
      fadeAfter(above.map(({ bottom }) => y - bottom)) +
      fadeAfter(below.map(({ top }) => top - y));
    const opacity = DIMMING * Math.min(strength, 1);
    return { offset: at / count, opacity };
  }).filter(({ opacity }, at, stops) =>
    // An even stretch needs only its ends.
    [at - 1, at + 1].some(next => (stops[next]?.opacity ?? 0) !== opacity),
  );
}
