import { compact } from 'es-toolkit/array/compact';
import type { TFunction } from 'i18next';

import { box, type Box } from '@/rules/cards/box';
import { fitFigure } from '@/rules/cards/text';
import type { SummarySize } from '@/type/stats';

import { collectionMap } from './collectionScene';
import { globeShapes, rateBars, runShapes } from './recapCharts';
import { coverScene, photoGrid } from './recapCover';
import type { RecapFacts } from './recapFacts';
import {
  courtLines,
  figureRow,
  labelled,
  paintsOf,
  slant,
  stacked,
  words,
  type Block,
  type SummaryScene,
} from './summaryLayout';

type PageProps = RecapFacts &
  ReturnType<typeof paintsOf> & { isStory: boolean; t: TFunction };

/** A card under its heading. The club's colour ends above its middle, behind it or below it. */
type Page = {
  top?: Block[];
  middle: (room: Box) => Partial<SummaryScene>;
  bottom?: Block[];
  edge: 'above' | 'behind' | 'below';
};

function results(props: PageProps): Page | false {
  const { figures, club, plain, isStory } = props;
  const { record, winRate, run, streak, luck } = figures;
  const rates = winRate && luck && luck.rates;
  const lesser = [...(record ? record.sides : []), streak, !rates && winRate];
  return (
    run && {
      top: [
        record &&
          figureRow([{ ...record, caption: '' }], isStory ? 23 : 18, club),
      ],
      middle: room => ({ shapes: runShapes(run, room, 17, club) }),
      bottom: [
        rates && rateBars(rates, club.ground, plain),
        figureRow(compact(lesser).slice(0, 3), isStory ? 9 : 8, plain),
      ],
      edge: 'below',
    }
  );
}

function travel({ figures, club, plain, t }: PageProps): Page | false {
  const { distance, arenas } = figures;
  if (!distance || distance.laps === 0) {
    return false;
  }
  const { value, unit, caption, laps, farthest } = distance;
  const total: Block = {
    h: 24.5,
    draw: ({ x, y, w }) => ({
      lines: [
        ...fitFigure(value, unit, box(x, y, w, 16), { colour: plain.ink }),
        ...words(caption, box(x, y + 18.5, w, 6), plain.ink),
      ],
    }),
  };
  return {
    middle: room => ({ shapes: globeShapes(laps, room, club.ground, plain) }),
    bottom: [
      total,
      arenas && labelled(t('stats.best.farthestTrip'), [farthest], plain),
    ],
    edge: 'above',
  };
}

function places(props: PageProps): Page | false {
  const { figures, colour, plain, isStory, t } = props;
  const { arenas, firstVisits } = figures;
  if (!arenas || arenas.prefectures.length === 0) {
    return false;
  }
  const { usual, prefectures, count } = arenas;
  const names = firstVisits ? firstVisits.names : [];
  const shown = names.slice(0, isStory ? 3 : 2);
  const more = names.length - shown.length;
  const listed = shown.map((name, at) =>
    more > 0 && at === shown.length - 1
      ? t('stats.recap.andMore', { name, more })
      : name,
  );
  return {
    middle: room =>
      collectionMap({ arenas: count, prefectures, colour }, room, plain, t),
    bottom: [
      firstVisits
        ? labelled(
            t('stats.recap.firstVisits', { count: names.length }),
            listed,
            plain,
          )
        : usual && labelled(t('stats.recap.usual', usual), [usual.name], plain),
    ],
    edge: 'above',
  };
}

function bestGame({ figures, colour, plain }: PageProps): Page | false {
  if (!figures.bestGame) {
    return false;
  }
  const { teams, photo, title, date, arena } = figures.bestGame;
  const rows = teams.map(({ name, score, lost }, at): Block => {
    const ink = lost ? plain.faint : plain.ink;
    const right = { colour: ink, align: 'right' } as const;
    return score === null
      ? {
          h: 8,
          draw: room => ({ lines: words(at ? `vs ${name}` : name, room, ink) }),
        }
      : {
          h: 13,
          draw: room => ({
            lines: [
              ...words(name, { ...room, w: 60 }, ink, { most: 5.4 }),
              ...fitFigure(String(score), '', room, right),
            ],
          }),
        };
  });
  const shown = figures.photos && photo ? [photo] : [];
  return {
    middle: room => ({ pictures: photoGrid(shown, room, colour) }),
    bottom: [...rows, labelled(date, compact([title, arena]), plain)],
    edge: 'behind',
  };
}

const album = ({ figures: { photos }, colour }: PageProps): Page | false =>
  photos &&
  photos.length > 1 && {
    middle: room => ({ pictures: photoGrid(photos, room, colour) }),
    edge: 'behind',
  };

const PAGES = { results, travel, places, bestGame, album };

/** How far the edge of the club's colour rises across a card, where it passes between blocks. */
const RISE = 10;

function sceneOf(
  { top = [], middle: drawMiddle, bottom = [], edge }: Page,
  title: string,
  { period, clubName, club, plain }: PageProps,
  size: SummarySize,
): SummaryScene {
  const heading: Block = {
    h: 13.5,
    draw: ({ x, y, w }) => ({
      lines: [
        ...words(period, box(x, y, 24, 5.2), club.ink, { face: 'score' }),
        ...words(clubName, box(x + 28, y, w - 28, 5.2), club.ink, {
          align: 'right',
          most: 3.4,
        }),
        ...words(title, box(x, y + 6.2, 60, 7.3), club.ink),
      ],
    }),
  };
  const { middle, shapes, lines } = stacked(
    size,
    [heading, ...top, edge === 'above' && { h: 2 }],
    [edge === 'below' && { h: RISE - 5 }, ...bottom],
  );
  const drawn = drawMiddle(middle);
  const rise = edge === 'behind' ? 30 : RISE;
  const level = {
    above: middle.y - 4.5,
    behind: middle.y + middle.h / 2,
    below: middle.y + middle.h + RISE / 2,
  }[edge];
  return {
    size,
    ground: plain.ground,
    shapes: [
      slant(level + rise / 2, level - rise / 2, club),
      ...courtLines(size, club, plain),
      ...shapes,
      ...(drawn.shapes ?? []),
    ],
    lines: [...lines, ...(drawn.lines ?? [])],
    pictures: drawn.pictures ?? [],
  };
}

export type RecapPage = {
  id: 'cover' | keyof typeof PAGES;
  scene: SummaryScene;
};

/** The cover, and each further card that has something to show. */
export function recapPages(
  facts: RecapFacts,
  size: SummarySize,
  t: TFunction,
): [RecapPage, ...RecapPage[]] {
  const isStory = size === 'story';
  const props = { ...facts, ...paintsOf(facts.colour), isStory, t };
  return [
    { id: 'cover', scene: coverScene(facts, size, t) },
    ...(Object.keys(PAGES) as (keyof typeof PAGES)[]).flatMap(id => {
      const page = PAGES[id](props);
      const title = t(`stats.recap.pages.${id}`);
      return page ? { id, scene: sceneOf(page, title, props, size) } : [];
    }),
  ];
}
