import { compact } from 'es-toolkit/array/compact';
import type { TFunction } from 'i18next';

import { box, type Box } from '@/rules/cards/box';
import { fitFigure } from '@/rules/cards/text';
import type { Photo } from '@/type/logbook';
import type { SummarySize } from '@/type/stats';

import { spreadOut } from './recap';
import { runStrip } from './recapCharts';
import type { RecapFacts } from './recapFacts';
import {
  courtLines,
  figureGrid,
  paintsOf,
  slant,
  stacked,
  words,
  type Block,
  type Paint,
  type SummaryScene,
} from './summaryLayout';

const HEIGHTS = {
  story: { lead: 27, figure: 10.5 },
  feed: { lead: 21, figure: 8.5 },
};
const PHOTO_GAP = 1.2;

/** Fills a room with photos, in rows of cells that are nearly square. With none, it holds one court. */
export function photoGrid(photos: Photo[], room: Box, colour: string) {
  const count = Math.max(photos.length, 1);
  const rows = Math.max(Math.round(Math.sqrt((count * room.h) / room.w)), 1);
  const down = (room.h + PHOTO_GAP) / rows;
  const startOf = (row: number) => Math.floor((row * count) / rows);
  return Array.from({ length: rows }, (_, row) => {
    const length = startOf(row + 1) - startOf(row);
    const across = (room.w + PHOTO_GAP) / length;
    return Array.from({ length }, (_cell, at) => ({
      photo: photos[startOf(row) + at],
      colour,
      box: box(
        room.x + at * across,
        room.y + row * down,
        across - PHOTO_GAP,
        down - PHOTO_GAP,
      ),
    }));
  }).flat();
}

const heading = (
  { period, title, clubName }: RecapFacts,
  ink: string,
): Block => ({
  h: 15.5,
  draw: ({ x, y, w }) => ({
    lines: [
      ...words(period, box(x, y, 44, 9.5), ink, { face: 'score' }),
      ...words(title, box(x, y + 10.7, w, 4.8), ink),
      ...words(clubName, box(x + 48, y + 0.5, w - 48, 8.5), ink, {
        align: 'right',
        most: 3.4,
      }),
    ],
  }),
});

/** The first of games, record and win rate in large numerals, and the rest beside it. */
function leadFigures(facts: RecapFacts, h: number, { ink }: Paint): Block {
  const { games, record, winRate } = facts.figures;
  const [lead, second, third] = compact([games, record, winRate]);
  if (!lead) {
    return false;
  }
  const right = { colour: ink, align: 'right' } as const;
  const beside = ({ x, y, w }: Box) =>
    second
      ? [
          ...fitFigure(second.value, '', box(x, y + h - 17.5, w, 11), right),
          ...words(
            third ? `${third.caption} ${third.value}` : second.caption,
            box(x, y + h - 5.4, w, 4.1),
            ink,
            right,
          ),
        ]
      : [];
  return {
    h,
    draw: room => ({
      lines: [
        ...fitFigure(
          lead.value,
          lead.unit || lead.caption,
          { ...room, w: second ? 53 : room.w },
          { colour: ink, unitScale: 0.19 },
        ),
        ...beside({ ...room, x: room.x + 56, w: room.w - 56 }),
      ],
    }),
  };
}

function lesserFigures({ figures }: RecapFacts, t: TFunction) {
  const { distance, arenas, firstVisits, streak, luck } = figures;
  const count = firstVisits ? firstVisits.names.length : 0;
  const caption =
    count === 0
      ? t('stats.recap.visited')
      : arenas && count < arenas.count
        ? t('stats.recap.ofThemNew', { count })
        : t(count > 1 ? 'stats.recap.allNew' : 'stats.recap.onlyNew');
  return compact([
    distance,
    arenas ? { ...arenas, caption } : firstVisits,
    streak,
    luck,
    arenas && arenas.prefectures.length > 1 && arenas.prefectureCount,
  ]).slice(0, 4);
}

/** The first card of a recap, which has a little of everything. */
export function coverScene(
  facts: RecapFacts,
  size: SummarySize,
  t: TFunction,
): SummaryScene {
  const { run, photos } = facts.figures;
  const { club, plain } = paintsOf(facts.colour);
  const { middle, shapes, lines } = stacked(
    size,
    [
      heading(facts, club.ink),
      leadFigures(facts, HEIGHTS[size].lead, club),
      run && runStrip(run, club),
    ],
    figureGrid(lesserFigures(facts, t), HEIGHTS[size].figure, plain),
  );
  const rise = Math.min(middle.h - 4, 30);
  const edge = middle.y + (middle.h + rise) / 2;
  const across = Math.min(Math.round(middle.w / middle.h), 4);
  return {
    size,
    ground: plain.ground,
    shapes: [
      slant(edge, edge - rise, club),
      ...courtLines(size, club, plain),
      ...shapes,
    ],
    lines,
    pictures: photoGrid(spreadOut(photos || [], across), middle, facts.colour),
  };
}
