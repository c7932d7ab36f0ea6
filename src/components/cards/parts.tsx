import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Stamp } from '@/components/records/Stamp';
import {
  cardSize,
  fittedIn,
  onCard,
  placementOf,
  type Box,
  type BoxSize,
} from '@/rules/cards/box';
import { handwritten } from '@/rules/cards/lettering';
import { MINI_MAP } from '@/rules/cards/miniMap';
import { scoreboard } from '@/rules/cards/scoreboard';
import { STAMP_SIDE } from '@/rules/cards/stamp';
import { palette } from '@/style/palette';
import type { CardPart, Layout, Placement } from '@/type/card';

import { MiniMap } from './MiniMap';
import type { CardFacts } from './useCardFacts';
import { Writing } from './Writing';

// What the parts look like. The finished card and the editor's canvas only position them.

export function boxStyle({ x, y, w, h }: Box) {
  'worklet';
  return {
    position: 'absolute',
    left: x,
    top: y,
    width: w,
    height: h,
  } as const;
}

export const paperStyle = (width: number): ViewStyle => ({
  width,
  height: cardSize(width).h,
  overflow: 'hidden',
  backgroundColor: palette.paper,
});

/** Writing lies on a slip of the card's own paper: unseen on the card, a readable label on the photo. */
export const frameStyle = (part: CardPart, width: number): ViewStyle =>
  part === 'photo'
    ? { overflow: 'hidden', backgroundColor: palette.divider }
    : { backgroundColor: palette.paper, borderRadius: width * 0.014 };

function drawingOf(placement: Placement, facts: CardFacts) {
  if (placement.part === 'map') {
    return {
      natural: MINI_MAP,
      draw: (scale: number) => <MiniMap {...facts.map} scale={scale} />,
    };
  }
  const room = onCard(placement, cardSize(100));
  const lettering =
    placement.part === 'score'
      ? scoreboard(facts.home, facts.away, room)
      : handwritten(placement.part === 'date' ? facts.date : facts.venue, room);
  return {
    natural: lettering,
    draw: (scale: number) => <Writing lettering={lettering} scale={scale} />,
  };
}

/** The content of a part other than the photo, and where it lies in the part's frame. */
export function writtenPart(
  placement: Placement,
  facts: CardFacts,
  card: BoxSize,
): { box: Box; content: ReactNode } {
  const { natural, draw } = drawingOf(placement, facts);
  const box = fittedIn(natural, onCard(placement, card));
  return { box, content: draw(box.w / natural.w) };
}

/** The stamp tells the result, so it goes when the score does. */
export function stampOf(layout: Layout, { result }: CardFacts, card: BoxSize) {
  return result && placementOf(layout, 'score').visible ? (
    <View aria-hidden>
      <Stamp result={result} size={STAMP_SIDE * card.w} />
    </View>
  ) : null;
}
