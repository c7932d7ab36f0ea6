import { box, cardSize } from '@/rules/cards/box';
import { groundBeside, inkOn, NIGHT } from '@/rules/cards/colours';
import { circlePath } from '@/rules/cards/drawing';
import { fitText } from '@/rules/cards/text';
import { mixed } from '@/style/contrast';

import {
  centreCircle,
  column,
  heightOf,
  shownRows,
  stampAt,
  type Theme,
} from './theme';

const STOCK = '#fffdf6';
const HEADER = 10;
const CORNER = 3;

/** The ticket's top, its perforation and its bottom, and the score's height. */
const MEASURES = {
  feed: { top: 5, tear: 92, bottom: 120, score: 23 },
  story: { top: 21.8, tear: 127, bottom: 156, score: 24 },
  square: { top: 4, tear: 71, bottom: 96, score: 17 },
};

/** A ticket, numbered with the fan's count of games, with the date and the arena on its stub. */
export const ticket: Theme = {
  handwritten: ['caption'],
  hasHeadings: true,

  backdrop({ size, club, gameNumber }) {
    const { top, tear, bottom } = MEASURES[size];
    const colour =
      groundBeside(club) === NIGHT
        ? mixed(NIGHT, club, 0.04)
        : mixed('#dcdad3', club, 0.06);
    const title = box(12, top, 76, HEADER);
    const print = { face: 'figure', most: 4.8, colour: inkOn(club) } as const;
    const serial = `No.${`${gameNumber}`.padStart(3, '0')}`;
    return {
      colour,
      panels: [
        { ...box(7, top, 86, 2 * HEADER), colour: club, radius: CORNER },
        { ...box(7, top + HEADER, 86, 2 * HEADER), colour: STOCK },
        {
          ...box(7, top + HEADER, 86, bottom - top - HEADER),
          colour: STOCK,
          radius: CORNER,
        },
      ],
      shapes: [
        ...(size === 'story' ? [0, cardSize(size).h] : []).map(y =>
          centreCircle(y, colour),
        ),
        {
          d: `M11.6 ${tear}H89`,
          stroke: '#b9b5a8',
          strokeWidth: 0.35,
          strokeDasharray: '1.2 1.4',
        },
        ...[7, 93].map(x => ({
          d: circlePath({ x, y: tear }, CORNER),
          fill: colour,
        })),
      ],
      lines: [
        ...fitText('GAME TICKET', title, { ...print, tracking: 0.16 }),
        ...fitText(serial, title, { ...print, align: 'right' }),
      ],
    };
  },

  plan(size, shows) {
    const { top, tear, bottom, score } = MEASURES[size];
    const stub = box(12, tear + 1.5, 76, bottom - tear - 3);
    const rows = shownRows(shows, ['date', 10], ['venue', 11]);
    const mapOnStub = shows('map') && shows('photo');
    // The score takes a stub that would be empty.
    const scoreOnStub = rows.length === 0 && !mapOnStub;
    const scoreTop = scoreOnStub
      ? stub.y + (stub.h - score) / 2
      : tear - score - 2.5;
    const captionBottom = shows('score') && !scoreOnStub ? scoreTop : tear - 2;
    const captionTop = captionBottom - (shows('caption') ? 8.5 : 0);
    // A hair wider than the ticket, so that rounding leaves no white edge.
    const picture = box(6.9, top + HEADER, 86.2, captionTop - 2 - top - HEADER);
    const tag = box(10, picture.y + 3, 80, 7);
    // Without a photo the map takes its room: under the tag, or beside it where that is too low.
    const isLow = !shows('photo') && picture.h <= 36;
    const mapTop = picture.y + (shows('milestone') && !isLow ? 11 : 2);
    const mapLeft = shows('milestone') && isLow ? 57 : 12;
    return {
      photo: picture,
      milestone: shows('photo') ? tag : { ...tag, x: 12, w: isLow ? 45 : 76 },
      caption: box(12, captionTop, 76, 8),
      score: shows('stamp')
        ? box(12, scoreTop, 52, score)
        : { ...box(12, scoreTop, 76, score), align: 'center' },
      stamp: stampAt(65, scoreTop + score * 0.6 - 6.25),
      map: mapOnStub
        ? { ...stub, x: 64, w: 25, align: 'right' }
        : {
            ...box(mapLeft, mapTop, 88 - mapLeft, captionTop - 1 - mapTop),
            align: 'center',
          },
      ...column(
        rows,
        {
          x: 12,
          y: stub.y + (stub.h - heightOf(rows, 1)) / 2,
          w: mapOnStub ? 52 : 76,
        },
        1,
      ),
    };
  },
};
