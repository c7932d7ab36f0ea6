import { box, centreOf, type Box } from '@/rules/cards/box';
import { visibleOn } from '@/rules/cards/colours';
import { circlePath, rectPath, type Shape } from '@/rules/cards/drawing';
import type { Result } from '@/rules/records/result';
import { mixed } from '@/style/contrast';
import { palette } from '@/style/palette';

import { CONTENT_WIDTH, words, type Block, type Paint } from './summaryLayout';

/** The grid that gives `count` dots the most room, with at most `widest` from one to the next. */
function dotGrid(count: number, w: number, h: number, widest: number) {
  let pitch = 0;
  for (let rows = 1; h / rows > pitch; rows++) {
    const fitting = Math.min(w / Math.ceil(count / rows), h / rows, widest);
    pitch = Math.max(pitch, fitting);
  }
  const rows = Math.ceil(count / Math.floor(w / pitch + 1e-6));
  return { pitch, columns: Math.ceil(count / rows), h: rows * pitch };
}

/** In a cell 40 units wide. */
const CELL = 40;
const MARKS = {
  dot: 'm4 20a14 14 0 1 0 28 0a14 14 0 1 0-28 0Z',
  triangle: 'm18 6l14 26h-28Z',
};

/** A mark for each result. As in Japanese score tables, a win is white on any ground and a draw is a triangle. */
export function runShapes(
  run: Result[],
  room: Box,
  widest: number,
  { ink }: Paint,
): Shape[] {
  const { pitch, columns, h } = dotGrid(run.length, room.w, room.h, widest);
  const top = room.y + (room.h - h) / 2;
  const marks = (wanted: Result, mark: string, fill = 'none') => ({
    d: run
      .map((result, at) =>
        result === wanted
          ? `M${(at % columns) * CELL} ${Math.floor(at / columns) * CELL}${mark}`
          : '',
      )
      .join(''),
    fill,
    stroke: ink,
    strokeWidth: 3,
    transform: `translate(${room.x} ${top.toFixed(3)}) scale(${pitch / CELL})`,
  });
  return [
    marks('win', MARKS.dot, palette.white),
    marks('loss', MARKS.dot, ink === palette.white ? undefined : ink),
    marks('draw', MARKS.triangle),
  ].filter(({ d }) => d);
}

const STRIP = { widest: 4.6, mostInOneRow: 28, columnsToRows: 14 };

/** The run as a low band across a card. */
export function runStrip(run: Result[], paint: Paint): Block {
  const { widest, mostInOneRow, columnsToRows } = STRIP;
  const rows =
    run.length > mostInOneRow
      ? Math.ceil(Math.sqrt(run.length / columnsToRows))
      : 1;
  return {
    h: rows * Math.min(CONTENT_WIDTH / Math.ceil(run.length / rows), widest),
    draw: room => ({ shapes: runShapes(run, room, widest, paint) }),
  };
}

type Rate = { label: string; share: number; value: string };

const RATE_ROW = 9.5;

/** A bar for each win rate, the first in the club's colour. */
export const rateBars = (rates: Rate[], club: string, paint: Paint): Block => ({
  h: RATE_ROW * rates.length - 1.5,
  draw({ x, y, w }) {
    const rows = rates.map((rate, at) => ({
      ...rate,
      top: y + at * RATE_ROW,
      ink: at === 0 ? paint.ink : paint.faint,
      fill: at === 0 ? visibleOn(club, paint.ground, 3) : paint.faint,
    }));
    const length = w - 24;
    const bar = (top: number, share: number) =>
      rectPath(box(x, top + 5, length * share, 2.6));
    return {
      shapes: rows.flatMap(({ top, share, fill }) => [
        { d: bar(top, 1), fill: mixed(paint.ground, paint.ink, 0.14) },
        { d: bar(top, share), fill },
      ]),
      lines: rows.flatMap(({ top, label, value, ink }) => [
        ...words(label, box(x, top, length, 3.9), ink),
        ...words(value, box(x + w - 21, top + 1.4, 21, 6.6), ink, {
          face: 'score',
          align: 'right',
        }),
      ]),
    };
  },
});

/** More turns than this would run together. */
const MOST_LAPS = 8;
const STEPS_A_LAP = 120;

/** A globe, and a line that winds round it once for each lap. */
export function globeShapes(
  laps: number,
  room: Box,
  club: string,
  { ground, ink }: Paint,
): Shape[] {
  const { x, y } = centreOf(room);
  const outer = Math.min(room.w, room.h) / 2 - 2.8;
  const turns = Math.min(laps, MOST_LAPS + (laps % 1));
  const spread = turns > 1 ? Math.min(turns * 0.11, 0.36) * outer : 0;
  const inner = outer - spread;
  const r = inner - 4.5;
  const width = turns > 1 ? Math.min((0.6 * spread) / turns, 2.6) : 2.6;

  const along = (share: number) => {
    const angle = 2 * Math.PI * turns * share;
    const radius = inner + spread * share;
    return { x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) };
  };
  const steps = Math.ceil(turns * STEPS_A_LAP);
  const route = Array.from({ length: steps + 1 }, (_, at) => along(at / steps))
    .map(spot => `${spot.x.toFixed(2)} ${spot.y.toFixed(2)}`)
    .join('L');

  const meridian = (share: number) =>
    `M${x} ${y - r}a${r * share} ${r} 0 0 0 0 ${2 * r}a${r * share} ${r} 0 0 0 0 ${-2 * r}`;
  const parallel = (share: number) => {
    const half = r * Math.sqrt(1 - share ** 2);
    return `M${x - half} ${y + r * share}h${2 * half}`;
  };
  const grid = [
    `M${x} ${y - r}v${2 * r}`,
    ...[0.42, 0.78].map(meridian),
    ...[-0.72, -0.38, 0, 0.38, 0.72].map(parallel),
  ];
  const colour = visibleOn(club, ground, 3);
  return [
    { d: circlePath({ x, y }, r), fill: mixed(ground, ink, 0.17) },
    { d: grid.join(''), stroke: ground, strokeWidth: 0.45 },
    {
      d: circlePath({ x, y }, inner),
      stroke: mixed(ground, ink, 0.35),
      strokeWidth: 0.35,
      strokeDasharray: '0.8 1.2',
    },
    { d: `M${route}`, stroke: colour, strokeWidth: width },
    { d: circlePath(along(0), width / 2), fill: colour },
    {
      d: circlePath(along(1), 2.1),
      fill: palette.white,
      stroke: colour,
      strokeWidth: 1.1,
    },
  ];
}
