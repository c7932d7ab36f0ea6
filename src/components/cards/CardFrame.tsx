import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSize, clamp } from '@/rules/cards/box';
import type { Drawing } from '@/rules/cards/drawing';
import type { CardSize } from '@/type/card';

import { Artwork } from './Artwork';
import { Checkerboard } from './Checkerboard';

type Props = {
  size: CardSize;
  width: number;
  /** Null is transparent. */
  colour: string | null;
  /** Makes the card one picture to a screen reader. */
  label?: string;
  testID?: string;
  children: ReactNode;
};

/** Platforms round font sizes and baselines, so a small card is drawn larger and scaled down. */
const drawnWidth = (width: number) =>
  Math.max(width, clamp(2 * width, 200, 360));

const Frame = createContext({ size: 'feed' as CardSize, unit: 1 });

/** Set while a card's image is made. A photo calls it as it starts to load, and calls the answer once it shows. */
export const Capture = createContext<(() => () => void) | null>(null);

/** The points in one hundredth of the card's width. */
export const useCardUnit = (): number => use(Frame).unit;

/** The surface of any card. What lies inside measures in hundredths of its width. */
export function CardFrame({
  size,
  width,
  colour,
  label,
  testID,
  children,
}: Props) {
  const shown = cardSize(size, width);
  const drawn = cardSize(size, drawnWidth(width));
  return (
    <View
      testID={testID}
      {...(label !== undefined && {
        accessible: true,
        role: 'img',
        'aria-label': label,
      })}
      style={[styles.clipped, { width: shown.w, height: shown.h }]}>
      {colour === null && !use(Capture) && <Checkerboard />}
      <View
        style={[
          styles.surface,
          colour !== null && { backgroundColor: colour },
          { width: drawn.w, height: drawn.h },
          drawn.w > width && { transform: [{ scale: width / drawn.w }] },
        ]}>
        <Frame value={{ size, unit: drawn.w / 100 }}>{children}</Frame>
      </View>
    </View>
  );
}

/** Shapes and lines of text, placed on the whole card. */
export function CardDrawing(drawing: Drawing) {
  const { size, unit } = use(Frame);
  return <Artwork drawing={drawing} size={cardSize(size)} unit={unit} />;
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  surface: { position: 'absolute', transformOrigin: 'top left' },
});
