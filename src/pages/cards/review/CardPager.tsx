import { memo, useCallback, useMemo, useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { RecordCard } from '@/components/cards/RecordCard';
import { cardSize, scaleToFit } from '@/rules/cards/box';
import { useLogbook } from '@/stores/logbook';
import { shadow, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

const SIDE_MARGIN = 28;
const NEIGHBOUR_SCALE = 0.9;
/** A flick carries on for this long at its speed. */
const FLICK_SECONDS = 0.2;
const SLIDE = { type: 'timing', duration: 260 } as const;

/** The carousel counts the centred card in it, so this draws one on each side. */
const WINDOW = 2;

type Props = {
  ref: Ref<CarouselRef>;
  records: GameRecord[];
  /** Follows the card nearest the centre, also during a swipe: that is the one to share. */
  onCentre: (index: number) => void;
};

const idOf = (id: string) => id;

export const CardPager = memo(function Pager({
  ref,
  records,
  onCentre,
}: Props) {
  const [area, setArea] = useState<LayoutRectangle>();
  const ids = useMemo(() => records.map(record => record.id), [records]);
  const follow = useCallback(
    (progress: number) => onCentre(Math.round(progress)),
    [onCentre],
  );

  function carousel({ width, height }: LayoutRectangle) {
    const room = { w: width - 2 * SIDE_MARGIN, h: height - 2 * space.sm };
    const cardWidth = Math.floor(scaleToFit(cardSize('feed', 1), room));
    return (
      <Carousel
        ref={ref}
        testID="review-carousel"
        data={ids}
        keyExtractor={idOf}
        renderWindowSize={WINDOW}
        // The default mode springs back from a long drag if the finger rests before lifting.
        snapMode="nearest"
        snapMomentum={FLICK_SECONDS}
        overscrollEnabled={false}
        animation={SLIDE}
        layout={{
          type: 'parallax',
          scale: 1,
          adjacentScale: NEIGHBOUR_SCALE,
          offset: width - cardWidth,
        }}
        onProgressChange={follow}
        renderItem={({ item }) => (
          <Slide id={item} width={cardWidth} maxHeight={room.h} />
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
});

function Slide({
  id,
  ...size
}: {
  id: string;
  width: number;
  maxHeight: number;
}) {
  const record = useLogbook(({ records }) => records.get(id));
  return (
    <View style={styles.slide}>
      <View style={styles.card}>
        {record && <RecordCard record={record} {...size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { boxShadow: shadow.paper },
});
