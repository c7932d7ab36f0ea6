import { mapValues } from 'es-toolkit/object/mapValues';

import { palette } from '@/style/palette';
import type { Align, CardPart, Design } from '@/type/card';

import {
  ALIGN_SHARE,
  boundsOf,
  box,
  fittedIn,
  type Box,
  type BoxSize,
} from './box';
import { clubGround, groundBeside, inkOn, NIGHT } from './colours';
import { rectPath, type Drawing } from './drawing';
import { shownMilestone, type CardFacts } from './facts';
import { mapShapes, MINI_MAP } from './miniMap';
import { DIMMING } from './readability';
import { evenScoreboard, leadingScoreboard } from './scoreboard';
import { stampDrawing } from './stamp';
import { fitFigure, fitText, lineBox, type Fit } from './text';
import type { Theme } from './themes/theme';

type PartProps = {
  facts: CardFacts;
  design: Design;
  theme: Theme;
  /** The part's own box, from 0, 0. */
  room: Box;
  align: Align;
  /** The colour under most of the part; null on a picture. */
  ground: string | null;
};

type Part = {
  /** The smallest box in which it can still be read. */
  smallest: BoxSize;
  draw: (props: PartProps) => Drawing;
  /** What a screen reader says of it. */
  spoken: (facts: CardFacts, design: Design) => string;
};

function score({ facts, theme, room, align }: PartProps): Drawing {
  const { home, away, lead } = facts;
  return {
    lines:
      // A small box has no room for a large and a small row.
      theme.leadsWithClub && room.h >= 26
        ? leadingScoreboard(lead === 'home' ? [home, away] : [away, home], room)
        : evenScoreboard([home, away], room, align),
  };
}

/** A line of facts, under a small heading where the theme has them. `share` is its font size over its box's height. */
function field(
  {
    heading,
    text,
    share,
    ...fit
  }: Fit & { heading: string; text: string; share: number },
  { theme, room, align }: PartProps,
): Drawing {
  const top = theme.hasHeadings && room.h >= 9 ? 3.6 : 0;
  const h = room.h - top;
  const w = room.w * 0.98;
  const rest = box(
    (room.w - w) * ALIGN_SHARE[align],
    top + h * 0.08,
    w,
    h * 0.88,
  );
  // Beside the opponent's row, these lines come second.
  const faint = theme.leadsWithClub;
  const most = h * share * (faint ? 0.82 : 1);
  const lines = fitText(text, rest, { ...fit, align, faint, most });
  const style = { face: 'figure', tracking: 0.14, faint: true, align } as const;
  const above = top ? fitText(heading, { ...room, y: 0.7, h: 2.8 }, style) : [];
  return { lines: [...above, ...lines] };
}

function venue(props: PartProps): Drawing {
  // Small handwriting is too thin for a photo.
  const isWritten =
    props.theme.handwritten.includes('venue') && props.ground !== null;
  const text = (isWritten ? '@ ' : '') + props.facts.venue;
  const face = isWritten ? 'hand' : 'bold';
  return field({ heading: 'ARENA', text, face, share: 0.58 }, props);
}

function date(props: PartProps): Drawing {
  const style = { face: 'figure', tracking: 0.05, share: 0.8 } as const;
  return field({ heading: 'DATE', text: props.facts.date, ...style }, props);
}

function map({ facts, theme, room, align, ground }: PartProps): Drawing {
  const { arenas, unit, ...places } = facts.map;
  const frame = fittedIn(MINI_MAP, room, align);
  // The count lies in the empty Pacific.
  const w = frame.w * 0.66;
  const h = 2.4 + frame.h * 0.075;
  const corner = box(frame.x + frame.w - w, frame.y + frame.h - h, w, h);
  const colour = facts[facts.lead].colour;
  const shapes = mapShapes(frame, { ...places, colour, ground });
  if (arenas === 0) {
    return { shapes };
  }
  const style = { align: 'right', unitScale: 0.42 } as const;
  const lines = fitFigure(`${arenas}`, unit, corner, style);
  if (ground !== null || !theme.backdrop) {
    return { shapes, lines };
  }
  // On a photo it has a see-through tag, since so little writing is not worth a shade.
  const white = lines.map(line => ({
    ...line,
    x: line.x - 1.2,
    y: line.y - 0.5,
    colour: palette.white,
  }));
  const { x, y } = boundsOf(white.map(lineBox));
  const tag = boundsOf([
    { x: Math.max(x - 1, 0), y: y - 0.8 },
    { x: frame.x + frame.w, y: frame.y + frame.h },
  ]);
  const glass = { d: rectPath(tag, 1.1), fill: '#000000', opacity: DIMMING };
  return { shapes: [glass, ...shapes], lines: white };
}

function stamp({ facts, theme, room, align }: PartProps): Drawing {
  if (!facts.stamp) {
    return {};
  }
  const style = { face: 'score', tracking: 0.04, align } as const;
  return theme.leadsWithClub
    ? { lines: fitText(facts.stamp.word, room, style) }
    : stampDrawing(facts.stamp, room);
}

const milestoneText = (facts: CardFacts, design: Design) =>
  facts.milestones[shownMilestone(facts, design.milestone)];

/** A tag that is only as wide as its words. */
function milestone({ facts, design, theme, room, align, ground }: PartProps) {
  const club = clubGround(facts[facts.lead].colour);
  const isLost =
    groundBeside(club) !== NIGHT && inkOn(ground ?? NIGHT) === palette.white;
  const fill = theme.leadsWithClub || isLost ? palette.white : club;
  const padding = Math.min(room.h * 0.36, room.w * 0.06);
  const lines = fitText(
    milestoneText(facts, design),
    box(padding, room.h * 0.06, room.w - 2 * padding, room.h * 0.88),
    { face: 'bold', align, colour: inkOn(fill), most: room.h * 0.52 },
  );
  const words = boundsOf(lines.map(lineBox));
  const w = words.w + 2 * padding;
  const h = Math.min(room.h, words.h + 2 * padding);
  const tag = box((room.w - w) * ALIGN_SHARE[align], (room.h - h) / 2, w, h);
  return { shapes: [{ d: rectPath(tag, padding * 0.45), fill }], lines };
}

const caption = ({ design, theme, room, align }: PartProps): Drawing => ({
  lines: fitText(design.caption, room, {
    align,
    ...(theme.handwritten.includes('caption')
      ? { face: 'hand', most: room.h * 0.68 }
      : { face: 'bold', most: room.h * 0.56 }),
  }),
});

/** Sizes are in hundredths of the card's width. */
export const PARTS: Record<CardPart, Part> = {
  // Photos are views, not drawings.
  photo: { smallest: { w: 24, h: 24 }, draw: () => ({}), spoken: () => '' },
  score: {
    smallest: { w: 40, h: 14 },
    draw: score,
    spoken: facts => facts.spoken.score,
  },
  venue: {
    smallest: { w: 32, h: 7 },
    draw: venue,
    spoken: facts => facts.venue,
  },
  map: {
    smallest: { w: 20, h: 22 },
    draw: map,
    spoken: facts => facts.spoken.map,
  },
  date: {
    smallest: { w: 24, h: 4.5 },
    draw: date,
    spoken: facts => facts.spoken.date,
  },
  stamp: {
    smallest: { w: 14, h: 6 },
    draw: stamp,
    spoken: facts => facts.spoken.result,
  },
  milestone: {
    smallest: { w: 28, h: 5.5 },
    draw: milestone,
    spoken: milestoneText,
  },
  caption: {
    smallest: { w: 36, h: 6 },
    draw: caption,
    spoken: (_, design) => design.caption,
  },
};

/** Plain data, which a worklet can take to the UI thread. */
export const SMALLEST = mapValues(PARTS, ({ smallest }) => smallest);
