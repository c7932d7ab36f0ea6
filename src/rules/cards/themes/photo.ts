import { box, cardSize, safeArea } from '@/rules/cards/box';
import { NIGHT } from '@/rules/cards/colours';
import { mixed } from '@/style/contrast';

import {
  centredPlan,
  column,
  heightOf,
  shownRows,
  stampAt,
  type Theme,
} from './theme';

/** The photo from edge to edge, with white type on it. */
export const photo: Theme = {
  handwritten: ['caption'],

  backdrop: ({ club }) => ({ colour: mixed(NIGHT, club, 0.07) }),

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
      milestone: box(5.5, top, 89, 7),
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
