import { box, cardSize, safeArea } from '@/rules/cards/box';
import { NIGHT } from '@/rules/cards/colours';
import { mixed } from '@/style/contrast';

import {
  centredPlan,
  column,
  heightOf,
  shownRows,
  stampAt,
  topShade,
  type Theme,
} from './theme';

/** The photo from edge to edge, darkened towards both ends so that white type can lie on it. */
export const photo: Theme = {
  handwritten: ['caption'],

  backdrop: ({ club }) => ({ colour: mixed(NIGHT, club, 0.07) }),

  photoOverlay({ size, hasCaption }) {
    const { y, h } = safeArea(size);
    const stops: [y: number, opacity: number][] = [
      ...topShade(y + 23, hasCaption).filter(([down]) => down < y + h - 60),
      ...(size === 'square' ? [] : [[y + h - 72, 0] as [number, number]]),
      [y + h - 59, 0.12],
      [y + h - 44, 0.52],
      [y + h, 0.84],
    ];
    return {
      gradient: stops.map(([down, opacity]) => ({
        offset: down / cardSize(size).h,
        opacity,
      })),
    };
  },

  plan(size, shows) {
    if (!shows('photo')) {
      return centredPlan(size, shows);
    }
    const safe = safeArea(size);
    const margin = size === 'story' ? 1 : 5;
    const top = safe.y + margin;
    const bottom = safe.y + safe.h - margin;
    const rows = shownRows(
      shows,
      ['score', size === 'square' ? 24 : 27],
      ['venue', 7.5],
      ['date', 5.5],
    );
    const w = shows('map') || shows('stamp') ? 63 : 89;
    return {
      photo: { x: 0, y: 0, ...cardSize(size) },
      milestone: box(5.5, top, 66, 7),
      caption: {
        ...box(5.5, top + (shows('milestone') ? 10 : 3), 89, 10),
        turn: -3,
      },
      map: { ...box(70.5, bottom - 28, 25, 28), align: 'right' },
      stamp: stampAt(70.5, bottom - (shows('map') ? 44 : 17)),
      ...column(rows, { x: 5.5, y: bottom - heightOf(rows), w }),
    };
  },
};
