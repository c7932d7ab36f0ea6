import { palette } from '@/style/palette';
import { groupBy } from '@/utils/collections';
import type { Point } from '@/utils/geometry';

import { boundsOf, contains, withinBox, type Box } from './box';
import { faintInkOn, inkOn } from './colours';
import type { Drawing, Shade } from './drawing';
import { lineBox, type Line } from './text';
import type { Backdrop, PhotoOverlay } from './themes/theme';

/** What lies at one spot. On a picture, `colour` is null and `dimmed` is how far the theme has darkened it. */
type Ground = { colour: string | null; dimmed: number };

export type GroundAt = (spot: Point) => Ground;

export type PhotoArea = { frame: Box; turn: number; overlay: PhotoOverlay };

/** How far a picture is darkened under white type, which has a shadow as well. Small type needs more. */
const dimmingFor = ({ size }: Line) => (size < 2.5 ? 0.62 : 0.45);
const FAINT_ON_PICTURE = '#d4d4d4';

const solid = (colour: string): Ground => ({
  colour,
  dimmed: inkOn(colour) === palette.white ? 1 : 0,
});

function opacityAt(offset: number, stops: PhotoOverlay['gradient'] = []) {
  const next = stops.findIndex(stop => stop.offset > offset);
  const [from, to] = [stops[next - 1], stops[next]];
  if (!from || !to) {
    return stops.at(next)?.opacity ?? 0;
  }
  const share = (offset - from.offset) / (to.offset - from.offset);
  return from.opacity + (to.opacity - from.opacity) * share;
}

export function groundOnCard(
  spot: Point,
  backdrop: Backdrop,
  photo: PhotoArea | undefined,
): Ground {
  if (photo && contains(photo.frame, spot, photo.turn)) {
    const { frame, turn, overlay } = photo;
    const { x, y } = withinBox(spot, frame, turn);
    const { wedge, gradient } = overlay;
    return wedge && y / frame.h > 1 - (wedge.rise * x) / frame.w
      ? solid(wedge.colour)
      : { colour: null, dimmed: opacityAt(y / frame.h, gradient) };
  }
  const panels = backdrop.panels?.filter(panel => contains(panel, spot));
  const colour = panels?.at(-1)?.colour ?? backdrop.colour;
  // A transparent card gets no shade, which would stain the video under it.
  return colour ? solid(colour) : { colour: null, dimmed: 1 };
}

const groundsUnder = ({ x, y, w, h }: Box, groundAt: GroundAt) =>
  [0, 0.25, 0.5, 0.75, 1].flatMap(across =>
    [0, 0.5, 1].map(down => groundAt({ x: x + w * across, y: y + h * down })),
  );

const commonest = (grounds: Ground[]) =>
  [...groupBy(grounds, ({ colour }) => colour)].reduce((most, group) =>
    group[1].length > most[1].length ? group : most,
  )[0];

/** The colour under most of a box; null on a picture. */
export const mainGround = (area: Box, groundAt: GroundAt): string | null =>
  commonest(groundsUnder(area, groundAt));

function inked(line: Line, groundAt: GroundAt): { line: Line; shade?: Shade } {
  if (line.colour) {
    return { line };
  }
  const area = lineBox(line);
  const grounds = groundsUnder(area, groundAt);
  const ground = commonest(grounds);
  if (ground === null) {
    const least = Math.min(...grounds.map(({ dimmed }) => dimmed));
    const opacity = 1 - (1 - dimmingFor(line)) / (1 - least);
    const colour = line.faint ? FAINT_ON_PICTURE : palette.white;
    return {
      line: { ...line, colour, shadow: true },
      ...(opacity > 0.1 && { shade: { ...area, colour: '#000000', opacity } }),
    };
  }
  const ink = inkOn(ground);
  if (grounds.every(({ colour }) => colour === ground)) {
    return { line: { ...line, colour: line.faint ? faintInkOn(ground) : ink } };
  }
  const suitsAll = grounds.every(
    ({ colour }) => colour && inkOn(colour) === ink,
  );
  return {
    line: { ...line, colour: ink },
    ...(!suitsAll && { shade: { ...area, colour: ground, opacity: 0.85 } }),
  };
}

/** Gives each line a colour for what lies under it, and a soft shade where no one colour would do. */
export function madeReadable(drawing: Drawing, groundAt: GroundAt): Drawing {
  const written = (drawing.lines ?? []).map(line => inked(line, groundAt));
  const wanted = written.flatMap(({ shade }) => shade ?? []);
  return {
    ...drawing,
    lines: written.map(({ line }) => line),
    // One for all the lines, since shades that overlap would add up to blotches.
    shades: [...groupBy(wanted, ({ colour }) => colour)].map(
      ([colour, shades]) => ({
        ...boundsOf(shades),
        colour,
        opacity: Math.max(...shades.map(({ opacity }) => opacity)),
      }),
    ),
  };
}
