import { useState, type RefObject } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { cardSize, scaleToFit } from '@/rules/cards/box';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { CardButton } from './CardButton';
import { useOneCardSwipe } from './useOneCardSwipe';

const SIDE_MARGIN = 28;
const NEIGHBOUR_SCALE = 0.9;
// An ease-out can step backwards on its first frame, and at either end the carousel then cancels the turn.
const SLIDE = { type: 'timing', duration: 260 } as const;

/** The carousel counts the centred card in it, so this draws one on each side. */
const WINDOW = 2;

/** A swipe has begun by then, so it does not dim the card. */
const PRESS_DELAY_MS = 120;

type Props = {
  ref: RefObject<CarouselRef | null>;
  records: GameRecord[];
  index: number;
  /** Follows the card nearest the centre, also during a swipe: that is the one to share. */
  onCentre: (index: number) => void;
  onOpen: (record: GameRecord) => void;
};

const idOf = (record: GameRecord) => record.id;

export function CardPager({ ref, records, index, onCentre, onOpen }: Props) {
  const [area, setArea] = useState<LayoutRectangle>();
  const { isSwiping, carouselProps } = useOneCardSwipe(
    ref,
    onCentre,
    records.length,
  );

  function carousel({ width, height }: LayoutRectangle) {
    const room = { w: width - 2 * SIDE_MARGIN, h: height - 2 * space.sm };
    const cardWidth = Math.floor(scaleToFit(cardSize('feed', 1), room));
    return (
      <Carousel
        {...carouselProps}
        ref={ref}
        testID="review-carousel"
        data={records}
        defaultIndex={index}
        keyExtractor={idOf}
        renderWindowSize={WINDOW}
        overscrollEnabled={false}
        animation={SLIDE}
        layout={{
          type: 'parallax',
          scale: 1,
          adjacentScale: NEIGHBOUR_SCALE,
          offset: width - cardWidth,
        }}
        renderItem={({ item, index: at }) => (
          // Taking the touch ends the card's pressed look, which a browser would keep.
          <View
            onMoveShouldSetResponderCapture={isSwiping}
            style={styles.slide}>
            <CardButton
              testID={`review-card-${item.id}`}
              record={item}
              width={cardWidth}
              maxHeight={room.h}
              tabIndex={at === index ? 0 : -1}
              unstable_pressDelay={PRESS_DELAY_MS}
              onPress={() => isSwiping() || onOpen(item)}
            />
          </View>
        )}
        style={{ width, height }}
      />
    );
  }

  return (
    <View
      testID="review-pager"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={styles.area}>
      {area && area.height > 0 && carousel(area)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 5, overflow: 'hidden' },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
