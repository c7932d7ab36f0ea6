import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. A row's size can be reported after a
 * search has removed the row, and FlashList throws on such a report.
 */
export function ListCell({
  index,
  onLayout,
  ...view
}: ViewProps & { index: number }) {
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
