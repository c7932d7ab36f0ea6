import type { Align } from '@/type/card';

import { ALIGN_SHARE, box, clamp, type Box, type BoxSize } from './box';
import type { CardTeam } from './facts';
import {
  fitText,
  LETTER_HEIGHTS,
  onBaseline,
  SMALLEST_FONT,
  widthOf,
  type Fit,
  type Line,
} from './text';

type Pair<Item> = [Item, Item];

const DIGITS = { face: 'score' } as const;
const NAME = { face: 'bold' } as const;
const DIGIT_HEIGHT = LETTER_HEIGHTS.score.above;

const both = <Item, Made>(
  [first, second]: Pair<Item>,
  make: (item: Item, at: 0 | 1) => Made,
): Pair<Made> => [make(first, 0), make(second, 1)];

const sizeOf = (lines: Line[]) => lines[0]?.size ?? 0;

const isBehind = (team: CardTeam, teams: Pair<CardTeam>) =>
  teams.some(other => (other.score ?? 0) > (team.score ?? 0));

/** Two names at one size: the largest that suits both. */
function fitPair(names: Pair<string>, rooms: Pair<Box>, fit: Fit) {
  const fitBoth = (most = fit.most) =>
    both(names, (name, at) => fitText(name, rooms[at], { ...fit, most }));
  return fitBoth(Math.min(...fitBoth().map(sizeOf)));
}

/** Each name over its score, with a dash between the scores. */
function sideBySide(teams: Pair<CardTeam>, { w, h }: BoxSize, align: Align) {
  const nameSize = clamp(h * 0.17, 2.4, 4.6);
  const gap = Math.min(w * 0.16, h * 0.44);
  const widest = (w - gap) / 2;
  const nameWidths = both(
    teams,
    ({ short }) => widthOf(short, NAME) * nameSize,
  );
  const wraps = Math.max(...nameWidths) > widest * 1.3;
  const nameHeight = nameSize * (wraps ? 2 : 1.2);

  const digitWidths = both(teams, ({ score }) => widthOf(`${score}`, DIGITS));
  const size = Math.min(
    (h * 0.86 - nameHeight) / DIGIT_HEIGHT,
    widest / Math.max(...digitWidths),
  );
  const needed = both(teams, (_, at) =>
    Math.max(digitWidths[at] * size, Math.min(nameWidths[at], widest)),
  );
  const columns =
    align === 'center' ? both(needed, () => Math.max(...needed)) : needed;
  const left = (w - columns[0] - gap - columns[1]) * ALIGN_SHARE[align];
  const height = nameHeight + h * 0.08 + size * DIGIT_HEIGHT;
  const top = (h - height) / 2;
  const rooms: Pair<Box> = [
    box(left, top, columns[0], nameHeight),
    box(left + columns[0] + gap, top, columns[1], nameHeight),
  ];
  const names = fitPair(
    both(teams, ({ short }) => short),
    rooms,
    { ...NAME, align, most: nameSize },
  );

  const digitsLeft = both(
    rooms,
    (room, at) =>
      room.x + (room.w - digitWidths[at] * size) * ALIGN_SHARE[align],
  );
  const y = top + height;
  const [home, away] = both(teams, (team, at) =>
    [
      ...onBaseline(names[at], top + nameHeight - nameSize * 0.2),
      { ...DIGITS, text: `${team.score}`, size, x: digitsLeft[at], y },
    ].map(line => ({ ...line, faint: isBehind(team, teams) })),
  );
  const dash: Line = {
    ...DIGITS,
    text: '-',
    align: 'center',
    faint: true,
    size: size * 0.55,
    x: (digitsLeft[0] + digitWidths[0] * size + digitsLeft[1]) / 2,
    y: y - size * 0.17,
  };
  return [...home, dash, ...away];
}

/** A name at the left and its score at the right, on one baseline. */
function teamRow(name: string, team: CardTeam, room: Box, nameSize: number) {
  const text = `${team.score}`;
  const digits = widthOf(text, DIGITS);
  const size = Math.min(
    (room.h * 0.96) / DIGIT_HEIGHT,
    (room.w * 0.46) / digits,
  );
  const y = room.y + room.h * 0.97;
  const nameRoom = box(
    0,
    0,
    room.w * 0.97 - digits * size,
    Math.min(room.h, 10),
  );
  const score: Line = { ...DIGITS, text, size, align: 'right', x: room.w, y };
  const lines = fitText(name, nameRoom, { ...NAME, most: nameSize });
  return [...onBaseline(lines, y - sizeOf(lines) * 0.1), score];
}

/** One team under the other, for a box that is not wide. */
function stacked(teams: Pair<CardTeam>, { w, h }: BoxSize) {
  const digits = both(teams, ({ score }) => widthOf(`${score}`, DIGITS));
  const height = Math.min(
    h * 0.43,
    (w * 0.46 * DIGIT_HEIGHT) / Math.max(...digits),
  );
  const top = h / 2 - height * 1.12;
  return both(teams, (team, at) =>
    teamRow(
      team.short,
      team,
      box(0, top + at * height * 1.24, w, height),
      height * 0.42,
    ).map(line => ({ ...line, faint: isBehind(team, teams) })),
  ).flat();
}

const VERSUS = 'VS';

/** Puts "VS" before a name that was fitted `indent` from the left. */
function afterVersus(name: Line[], indent: number, align: Align): Line[] {
  const [first] = name;
  if (!first) {
    return [];
  }
  const width = Math.max(...name.map(line => widthOf(line.text, line)));
  const x = first.x - width * first.size * ALIGN_SHARE[align] - indent;
  const size = Math.max(indent * 0.8, SMALLEST_FONT);
  const y = first.y + (size * DIGIT_HEIGHT - first.size * 0.76) / 2;
  return [{ ...DIGITS, text: VERSUS, faint: true, size, x, y }, ...name];
}

/** With no score, the names take its room: on one line if they are short, or else one under the other. */
function matchUp(
  teams: Pair<CardTeam>,
  { w, h }: BoxSize,
  align: Align,
): Line[] {
  const names = both(teams, ({ short }) => short);
  const [firstWidth, secondWidth] = both(names, name => widthOf(name, NAME));
  const gap = 1.3;
  const width = firstWidth + gap + secondWidth;
  const size = Math.min((w * 0.96) / width, h * 0.52);
  const row = Math.min(h * 0.46, w * 0.16);
  if (size >= row * 0.6) {
    const x = (w - width * size) * ALIGN_SHARE[align];
    const y = h / 2 + size * 0.4;
    return [
      { ...NAME, text: names[0], size, x, y },
      {
        ...DIGITS,
        text: VERSUS,
        align: 'center',
        faint: true,
        size: size * 0.7,
        x: x + (firstWidth + gap / 2) * size,
        y: y - size * 0.12,
      },
      { ...NAME, text: names[1], size, x: x + (firstWidth + gap) * size, y },
    ];
  }
  const indent = Math.min(row * 0.7, w * 0.11);
  const [first, second] = fitPair(
    names,
    [box(0, h / 2 - row, w, row), box(indent, h / 2, w - indent, row)],
    { ...NAME, align, most: row * 0.72 },
  );
  return [...first, ...afterVersus(second, indent, align)];
}

const hasScore = (teams: Pair<CardTeam>) =>
  teams.every(({ score }) => score !== null);

/** The home and away teams as equals, arranged to suit the shape of the room. */
export function evenScoreboard(
  teams: Pair<CardTeam>,
  room: BoxSize,
  align: Align,
): Line[] {
  if (!hasScore(teams)) {
    return matchUp(teams, room, align);
  }
  return room.w / room.h < 1.6
    ? stacked(teams, room)
    : sideBySide(teams, room, align);
}

/** How much of a leading scoreboard's height the first team has. */
export const LEAD_SHARE = 0.75;

/** The first team large, whatever the result, and the second in a small row under it. */
export function leadingScoreboard(teams: Pair<CardTeam>, { w, h }: BoxSize) {
  const [first, second] = teams;
  const upper = box(0, h * 0.06, w, h * (LEAD_SHARE - 0.13));
  const lower = box(0, h * (LEAD_SHARE + 0.07), w, h * (0.93 - LEAD_SHARE));
  const secondSize = Math.max(lower.h * 0.52, 2);
  if (hasScore(teams)) {
    return [
      ...teamRow(first.full, first, upper, Math.max(upper.h * 0.23, 3)),
      ...teamRow(second.full, second, lower, secondSize),
    ];
  }
  const indent = Math.min(secondSize * 1.7, w * 0.1);
  const name = fitText(
    first.full,
    { ...upper, h: upper.h * 0.55 },
    { ...NAME, most: upper.h * 0.4 },
  );
  const other = fitText(
    second.full,
    { ...lower, x: indent, w: w - indent },
    { ...NAME, most: secondSize * 1.15 },
  );
  return [
    ...onBaseline(name, upper.y + upper.h * 0.92),
    ...afterVersus(other, indent, 'left'),
  ];
}
