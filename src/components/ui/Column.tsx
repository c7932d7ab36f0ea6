import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { MAX_COLUMN_WIDTH } from '@/style/tokens';

/** Keeps the app phone-wide in a wide window. */
export function Column({ children }: { children: ReactNode }) {
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.white,
  },
});
