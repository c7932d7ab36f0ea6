import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '@/utils/geometry';

type Props<Item> = {
  items: Item[];
  page: number;
  onPage: (page: number) => void;
  /** `size` is that of a page, and zero until the pager is laid out. */
  renderItem: (item: Item, at: number, size: Size) => ReactNode;
  testID: string;
};

/** Fills its parent with one item a page. One swipe turns one page. */
export function Pager<Item extends { id: string }>({
  items,
  page,
  onPage,
  renderItem,
  testID,
}: Props<Item>) {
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
    if (items[nearest] && nearest !== inView.current) {
      inView.current = nearest;
      onPage(nearest);
    }
  }

  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      tabIndex={0}
      horizontal
      pagingEnabled
      scrollEnabled={items.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={() => show(page, size.width)}
      onScroll={event => follow(event.nativeEvent.contentOffset.x)}
      style={StyleSheet.absoluteFill}>
      {items.map((item, at) => (
        <View key={item.id} style={size}>
          {renderItem(item, at, size)}
        </View>
      ))}
    </ScrollView>
  );
}
