import { box, cardSize, safeArea } from '@/rules/cards/box';
import { palette } from '@/style/palette';

import {
  centreCircle,
  centredPlan,
  column,
  heightOf,
  shownRows,
  stampAt,
  type Plan,
  type Shows,
  type Theme,
} from './theme';

/** Version 1.0 stored these places, which leave the stamp no row of its own. */
function feedWithoutPhoto(shows: Shows): Plan {
  const plan = centredPlan('feed', part => part !== 'stamp' && shows(part), {
    milestone: 7,
    score: 30,
    stamp: 0,
    map: 55,
    caption: 9,
    venue: 10,
    date: 7,
    gap: 2,
    margin: 5,
  });
  const { map } = plan;
  const top = (plan.milestone ?? plan.score)?.y ?? 21;
  return {
    ...plan,
    stamp: map
      ? {
          ...stampAt(Math.min(map.x + map.w, 74), map.y + map.h * 0.42),
          w: 21,
          h: 11,
        }
      : stampAt(38, top - 16.5),
  };
}

/** An instant photo, with the game written on its lower margin. */
export const paper: Theme = {
  handwritten: ['venue', 'caption'],

  backdrop({ size, club }) {
    const { h } = cardSize(size);
    const foot = {
      panels: [{ ...box(0, h - 18, 100, 18), colour: club }],
      shapes: [centreCircle(h, club)],
    };
    return { colour: palette.paper, ...(size === 'story' && foot) };
  },

  plan(size, shows) {
    if (!shows('photo')) {
      return size === 'feed'
        ? feedWithoutPhoto(shows)
        : centredPlan(size, shows);
    }
    const safe = safeArea(size);
    const isSquare = size === 'square';
    const rows = shownRows(
      shows,
      ['score', { feed: 21, story: 23, square: 18 }[size]],
      ['venue', isSquare ? 7 : 8],
      ['date', isSquare ? 5 : 5.5],
    );
    const band = Math.max(heightOf(rows), shows('map') ? 30 : 0);
    const bottom = safe.y + safe.h - (size === 'story' ? 0 : 4);
    const top = bottom - band;
    const writingTop = top - (shows('caption') ? 9.5 : 0);
    const photoBottom = writingTop - (writingTop < bottom ? 2.5 : 1);
    return {
      // A story's top can hold no writing, so the photo has all of it.
      photo:
        size === 'story'
          ? box(0, 0, 100, photoBottom)
          : box(5, 5, 90, photoBottom - 5),
      milestone:
        size === 'story' ? box(5, safe.y + 1, 80, 7) : box(8, 8, 80, 7),
      stamp: stampAt(68.5, photoBottom - 16.5),
      caption: box(5, writingTop, 90, 8.5),
      map: {
        ...box(rows.length > 0 ? 68 : 36.5, top, 27, band),
        align: 'center',
      },
      ...column(rows, {
        x: 5,
        y: top + (band - heightOf(rows)) / 2,
        ...(shows('map') ? { w: 62 } : { w: 90, align: 'center' }),
      }),
    };
  },
};
