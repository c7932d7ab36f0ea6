import { box, cardSize, safeArea } from '@/rules/cards/box';
import { groundBeside } from '@/rules/cards/colours';
import { LEAD_SHARE } from '@/rules/cards/scoreboard';

import { centreCircle, column, heightOf, shownRows, type Theme } from './theme';

/** Where the strip with the opponent starts, the score's height, and how far the photo's edge rises. */
const MEASURES = {
  feed: { strip: 102, score: 46, rise: 17 },
  story: { strip: 134, score: 48, rise: 18 },
  square: { strip: 79, score: 38, rise: 11 },
};

/** A match-day poster in the club's colour. The side that the fan cheered for leads, win or lose. */
export const club: Theme = {
  handwritten: ['caption'],
  leadsWithClub: true,

  backdrop({ size, club: colour }) {
    const { strip } = MEASURES[size];
    const { h } = cardSize(size);
    const ground = groundBeside(colour);
    return {
      colour,
      panels: [{ ...box(0, strip, 100, h - strip), colour: ground }],
      shapes:
        size === 'story'
          ? [centreCircle(0, colour), centreCircle(h, ground)]
          : [],
    };
  },

  wedge: ({ size, club: colour }, height) => ({
    rise: Math.min(MEASURES[size].rise / height, 0.3),
    colour,
  }),

  plan(size, shows) {
    const { strip, score, rise } = MEASURES[size];
    const safe = safeArea(size);
    const top = Math.max(safe.y + 1, 5);
    const scoreTop = strip - score * LEAD_SHARE;
    const upperBottom = shows('score') ? scoreTop : strip - 4;
    const footer = shows('score') ? scoreTop + score + 1 : strip + 6.5;
    const heading = shownRows(shows, ['milestone', 7], ['caption', 10]);
    const mapTop = top + heightOf(heading, 2) + 1;
    const mapIsLarge = !shows('photo') && upperBottom - mapTop >= 30;
    return {
      photo: box(0, 0, 100, shows('score') ? scoreTop + rise - 5.5 : strip - 3),
      score: box(5.5, scoreTop, 89, score),
      stamp: box(5.5, strip - score * 0.07 - 17, 22, 6.5),
      venue: box(5.5, footer, shows('date') ? 58 : 89, 7),
      date: {
        ...box(shows('venue') ? 64.5 : 5.5, footer + 0.8, 30, 5.4),
        align: shows('venue') ? 'right' : 'left',
      },
      map: mapIsLarge
        ? { ...box(15, mapTop, 70, upperBottom - mapTop), align: 'center' }
        : { ...box(72.5, top, 23, 26), align: 'right' },
      ...column(
        heading,
        { x: 5.5, y: top, w: shows('map') && !mapIsLarge ? 63 : 89 },
        2,
      ),
    };
  },
};
