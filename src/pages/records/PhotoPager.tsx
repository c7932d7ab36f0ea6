import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

type Props = {
  photos: Photo[];
  page: number;
  onPage: (page: number) => void;
  renderPhoto: (photo: Photo, at: number) => ReactNode;
  testID: string;
};

/** Fills its parent with one photo a page, and a dot for each. */
export function PhotoPager({
  photos,
  page,
  onPage,
  renderPhoto,
  testID,
}: Props) {
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const inView = useRef(0);

  function show(wanted: number, width: number) {
    inView.current = wanted;
    scroller.current?.scrollTo({ x: wanted * width, animated: false });
  }

  // A page that a swipe reported is already on its way into place.
  useEffect(() => {
    if (page !== inView.current) {
      show(page, size.width);
    }
  }, [page, size.width]);

  function follow(offset: number) {
    const nearest = Math.round(offset / size.width);
    if (photos[nearest] && nearest !== inView.current) {
      inView.current = nearest;
      onPage(nearest);
    }
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        testID={testID}
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        onContentSizeChange={() => show(page, size.width)}
        onScroll={event => follow(event.nativeEvent.contentOffset.x)}
        style={StyleSheet.absoluteFill}>
        {photos.map((photo, at) => (
          <View key={photo.id} style={size}>
            {renderPhoto(photo, at)}
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map(({ id }, at) => (
            <View key={id} style={[styles.dot, at === page && styles.lit]} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  lit: { backgroundColor: palette.white },
});
