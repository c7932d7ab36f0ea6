import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Props<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

/** A long list that a search or a filter can change under the fan's hands. */
export function List<Row>(props: Props<Row>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A row's size can be reported after a search has removed the row, and FlashList throws on such a report. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const shown = useRef<number>(null);
  useLayoutEffect(() => {
    shown.current = index;
    return () => {
      shown.current = null;
    };
  }, [index]);
  return (
    <View
      {...view}
      onLayout={event => shown.current === index && onLayout?.(event)}
    />
  );
}
