import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = {
  /** Draws the item in the middle (0), at the left (1) or at the right (2). */
  renderItem: (place: 0 | 1 | 2) => ReactNode;
};

/** Three things spread like a hand of cards. A screen reader gets only the middle one. */
export function Spread({ renderItem }: Props) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.side, styles.leftSide]}>
        <View style={[styles.item, styles.left]}>{renderItem(1)}</View>
      </View>
      <View style={[styles.item, styles.middle]}>{renderItem(0)}</View>
      <View aria-hidden style={styles.side}>
        <View style={[styles.item, styles.right]}>{renderItem(2)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'flex-start' },
  leftSide: { alignItems: 'flex-end' },
  // The thin light edge sets a dark card off from the dark ground.
  item: {
    boxShadow:
      '0px 0px 0px 1px rgba(255, 255, 255, 0.16), 0px 4px 18px rgba(0, 0, 0, 0.6)',
  },
  middle: { zIndex: 1 },
  left: {
    transform: [{ translateX: '50%' }, { rotate: '-8deg' }, { scale: 0.8 }],
  },
  right: {
    transform: [{ translateX: '-50%' }, { rotate: '8deg' }, { scale: 0.8 }],
  },
});
