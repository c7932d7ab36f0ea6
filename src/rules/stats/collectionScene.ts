import type { TFunction } from 'i18next';

import type { Arena } from '@contract/content';

import { box, fittedIn, type Box } from '@/rules/cards/box';
import { mapShapes, MINI_MAP } from '@/rules/cards/miniMap';
import { fitFigure } from '@/rules/cards/text';
import { PREFECTURES } from '@/rules/content/prefectures';
import type { SummarySize } from '@/type/stats';

import {
  courtLines,
  paintsOf,
  stacked,
  words,
  type Paint,
  type SummaryScene,
} from './summaryLayout';

type Collection = {
  arenas: number;
  prefectures: string[];
  colour: string;
};

export const collectionOf = (visited: Arena[], colour: string): Collection => ({
  arenas: visited.length,
  prefectures: [...new Set(visited.flatMap(arena => arena.prefecture ?? []))],
  colour,
});

/** Japan with the visited prefectures in the club's colour, and the two counts in the sea below Tokyo. */
export function collectionMap(
  { arenas, prefectures, colour }: Collection,
  room: Box,
  { ground, ink, faint }: Paint,
  t: TFunction,
) {
  const map = fittedIn(MINI_MAP, room, 'center');
  const bottom = room.y + map.y + map.h;
  const tall = map.h * 0.16;
  return {
    shapes: mapShapes(room, { prefectures, colour, ground }),
    lines: [
      ...fitFigure(
        String(arenas),
        t('stats.units.arenas', { count: arenas }),
        box(53, bottom - 7 - tall, 40, tall),
        { colour: ink, align: 'right', unitScale: 3.4 / tall },
      ),
      ...fitFigure(
        `${prefectures.length} / ${PREFECTURES.length}`,
        t('stats.units.prefectures', { count: PREFECTURES.length }),
        box(53, bottom - 4.6, 40, 4.6),
        { colour: faint, align: 'right', face: 'figure', unitScale: 0.68 },
      ),
    ],
  };
}

export function collectionScene(
  collection: Collection,
  size: SummarySize,
  t: TFunction,
): SummaryScene {
  const { plain } = paintsOf(collection.colour);
  const { x, y, w, h } = stacked(size, [], []).middle;
  // The title lies over the empty sea, so the map may start just under it.
  const map = collectionMap(collection, box(3, y + 7, 94, h - 7), plain, t);
  return {
    size,
    ground: plain.ground,
    shapes: [...courtLines(size, plain, plain), ...map.shapes],
    lines: [
      ...words(t('stats.collection.heading'), box(x, y, w, 6), plain.ink),
      ...map.lines,
    ],
    pictures: [],
  };
}
