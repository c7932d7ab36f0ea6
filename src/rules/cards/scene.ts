import type { Design } from '@/type/card';
import type { Point } from '@/utils/geometry';

import {
  boundsOf,
  cardSize,
  centreOf,
  cornersOf,
  onCard,
  rotated,
  withinBox,
  type Box,
} from './box';
import { clubGround } from './colours';
import type { CardFacts } from './facts';
import { drawnLayout } from './layouts';
import { PARTS } from './parts';
import {
  groundOnCard,
  inked,
  mainGround,
  shadeBehind,
  type Beneath,
} from './readability';
import { lineBox } from './text';
import { THEMES } from './themes';

/** Everything that a card draws, bottom first, in hundredths of its width. */
export function sceneOf(facts: CardFacts, design: Design) {
  const theme = THEMES[design.theme];
  const themeProps = {
    size: design.size,
    club: clubGround(facts[facts.lead].colour),
    gameNumber: facts.gameNumber,
  };
  const backdrop = theme.backdrop?.(themeProps) ?? { colour: null };
  // Known only to the parts that lie above it.
  let photo: Beneath['photo'];
  const writingOnPhoto: Box[] = [];

  const parts = drawnLayout(design, facts.stamp !== null).map(placement => {
    const { part, turn, align } = placement;
    const frame = onCard(placement, cardSize(design.size));
    const room = { ...frame, x: 0, y: 0 };
    const beneath: Beneath = { backdrop, photo };
    const toCard = ({ x, y }: Point) =>
      rotated({ x: frame.x + x, y: frame.y + y }, turn, centreOf(frame));
    const groundAt = (spot: Point) => groundOnCard(toCard(spot), beneath);
    const ground = mainGround(room, groundAt);
    const props = { facts, design, theme, room, align, ground };
    const { shapes, lines = [] } = PARTS[part].draw(props);
    const written = lines.map(line => inked(line, groundAt));

    if (part === 'photo') {
      photo = { frame, turn, wedge: theme.wedge?.(themeProps, frame.h) };
    } else if (photo) {
      const under = photo;
      for (const { line } of written.filter(one => one.needsShade)) {
        const corners = cornersOf(lineBox(line)).map(corner =>
          withinBox(toCard(corner), under.frame, under.turn),
        );
        writingOnPhoto.push(boundsOf(corners));
      }
    }
    return {
      placement,
      frame,
      beneath,
      drawing: {
        shapes,
        outlines: written.flatMap(({ outline }) => outline),
        lines: written.map(({ line }) => line),
      },
      /** The lines before they took a colour from the ground. */
      plainLines: lines,
      spoken: PARTS[part].spoken(facts, design),
    };
  });
  const shade = photo ? shadeBehind(writingOnPhoto, photo.frame.h) : [];
  return { backdrop, parts, photoOverlay: { shade, wedge: photo?.wedge } };
}

export type Scene = ReturnType<typeof sceneOf>;
export type ScenePart = Scene['parts'][number];
