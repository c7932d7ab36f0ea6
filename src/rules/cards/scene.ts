import type { Design } from '@/type/card';

import { cardSize, centreOf, onCard, rotated } from './box';
import { clubGround } from './colours';
import type { CardFacts } from './facts';
import { drawnLayout } from './layouts';
import { PARTS } from './parts';
import {
  groundOnCard,
  madeReadable,
  mainGround,
  type GroundAt,
  type PhotoArea,
} from './readability';
import { THEMES } from './themes';

/** Everything that a card draws, bottom first, in hundredths of its width. */
export function sceneOf(facts: CardFacts, design: Design) {
  const theme = THEMES[design.theme];
  const layout = drawnLayout(design, facts.stamp !== null);
  const themeProps = {
    size: design.size,
    club: clubGround(facts[facts.lead].colour),
    gameNumber: facts.gameNumber,
    hasCaption: layout.some(({ part }) => part === 'caption'),
  };
  const backdrop = theme.backdrop?.(themeProps) ?? { colour: null };
  // Known only to the parts that lie above it.
  let photo: PhotoArea | undefined;

  const parts = layout.map(placement => {
    const { part, turn, align } = placement;
    const frame = onCard(placement, cardSize(design.size));
    const room = { ...frame, x: 0, y: 0 };
    const groundAt: GroundAt = ({ x, y }) =>
      groundOnCard(
        rotated({ x: frame.x + x, y: frame.y + y }, turn, centreOf(frame)),
        backdrop,
        photo,
      );
    const ground = mainGround(room, groundAt);
    const { shades = [], ...drawing } = madeReadable(
      PARTS[part].draw({ facts, design, theme, room, align, ground }),
      groundAt,
    );
    // A part's shades lie one layer lower, so that they dim no other part's writing.
    const layer = photo ? 4 : 2;
    if (part === 'photo') {
      const overlay = theme.photoOverlay?.(themeProps, frame.h) ?? {};
      photo = { frame, turn, overlay };
    }
    const spoken = PARTS[part].spoken(facts, design);
    return { placement, frame, ground, drawing, shades, layer, spoken };
  });
  return { backdrop, parts, photoOverlay: photo?.overlay ?? {} };
}

export type Scene = ReturnType<typeof sceneOf>;
export type ScenePart = Scene['parts'][number];
