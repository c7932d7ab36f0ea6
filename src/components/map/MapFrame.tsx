import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import type { Size } from '@/utils/geometry';

type Props = { testID: string; children: (size: Size) => ReactNode };

/** Fills its parent, and draws a map once it has a size to give it. */
export function MapFrame({ testID, children }: Props) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID={testID}
      style={styles.sea}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser gives a hidden tab no size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, overflow: 'hidden', backgroundColor: palette.sea },
});
