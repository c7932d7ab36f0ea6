import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A browser keeps a covered screen in the page. This keeps the keyboard and screen readers out of it. */
export function InertWhenCovered({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <View style={[styles.screen, inert && HIDDEN]} {...{ inert }}>
      {children}
    </View>
  );
}

/** Unlike `display: none`, this keeps scroll positions. */
const HIDDEN: object = { contentVisibility: 'hidden' };

const styles = StyleSheet.create({ screen: { flex: 1 } });
