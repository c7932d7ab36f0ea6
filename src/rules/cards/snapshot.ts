import { dequal } from 'dequal/lite';

import { MAIN_PARTS, type Design } from '@/type/card';
import type { GameRecord, Logbook } from '@/type/logbook';

import { framedPhotos } from './crop';
import type { CardFacts } from './facts';
import { designOf, STANDARD_DESIGN } from './layouts';
import { sceneOf } from './scene';

/** The record's side of a snapshot. What is still standard is left out, so that a new default does not read as an edit. */
function editsOf(record: GameRecord, design: Design) {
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

/** The counts and names, which change with other records and with the content. */
function wordsOf(facts: CardFacts, design: Design) {
  const { backdrop, parts } = sceneOf(facts, design);
  const hasMap = parts.some(({ placement }) => placement.part === 'map');
  return JSON.stringify([
    ...(backdrop.lines ?? []).map(({ text }) => text),
    ...parts.map(({ spoken }) => spoken),
    ...(hasMap ? [...facts.map.prefectures].sort() : []),
  ]);
}

/** Text that changes when the card's picture does, and not with the memo or companions. A link stores it. */
export function snapshotOf(
  record: GameRecord,
  cards: Logbook['cards'],
  facts: CardFacts,
): string {
  const design = designOf(cards, record.id);
  return `${editsOf(record, design)}\n${wordsOf(facts, design)}`;
}

/** Version 1.0 stored only the first line. */
export const isSameSnapshot = (stored: string | undefined, now: string) =>
  stored === now || stored === now.split('\n')[0];
