import { dequal } from 'dequal/lite';

import { MAIN_PARTS } from '@/type/card';
import type { GameRecord, Logbook } from '@/type/logbook';

import { framedPhotos } from './crop';
import { designOf, STANDARD_DESIGN } from './layouts';

/**
 * Changes with an edit that shows on the card, and not with the memo or companions. Links
 * store it, so what is still standard is left out: a new default must not read as an edit.
 */
export function snapshotOf(record: GameRecord, cards: Logbook['cards']) {
  const design = designOf(cards, record.id);
  const { layout, crop, otherLayouts: _unseen, ...rest } = design;
  const [firstPhoto, ...morePhotos] = framedPhotos(record.photos, design).map(
    ({ photo }) => photo.id,
  );
  const isPlain =
    layout.length === MAIN_PARTS.length ||
    dequal(layout, STANDARD_DESIGN.layout);
  const standard: Record<string, unknown> = { ...STANDARD_DESIGN, title: '' };
  return JSON.stringify([
    record.gameDate,
    record.arenaId,
    record.homeTeamId,
    record.awayTeamId,
    record.homeScore,
    record.awayScore,
    record.favouriteSide,
    firstPhoto,
    isPlain
      ? layout
          .slice(0, MAIN_PARTS.length)
          .map(({ part, x, y, w, h, visible }) => ({
            part,
            x,
            y,
            w,
            h,
            visible,
          }))
      : layout,
    crop,
    ...morePhotos,
    ...Object.entries({ ...rest, title: record.title }).filter(
      ([field, value]) => !dequal(value, standard[field]),
    ),
  ]);
}
