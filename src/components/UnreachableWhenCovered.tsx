import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser a covered screen stays in the page; this keeps the keyboard out of it. */
export function UnreachableWhenCovered({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return Platform.OS === 'web' ? (
    <View style={styles.screen} {...{ inert }}>
      {children}
    </View>
  ) : (
    children
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
