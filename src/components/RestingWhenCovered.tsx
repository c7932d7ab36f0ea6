import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { LogbookUpdates, useLogbook } from '@/stores/logbook';

/** A browser keeps a covered screen in the page. This spares it the painting, and keeps scroll positions. */
const UNPAINTED: object = { contentVisibility: 'hidden' };

/** Keeps a covered screen from delaying the one on top, and a browser's keyboard out of it. */
export function RestingWhenCovered({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <LogbookUpdates value={useUpdatesUnless(inert)}>
      {Platform.OS === 'web' ? (
        <View style={[styles.screen, inert && UNPAINTED]} {...{ inert }}>
          {children}
        </View>
      ) : (
        children
      )}
    </LogbookUpdates>
  );
}

/** A covered screen hears of no write, and catches up before it is drawn again. */
function useUpdatesUnless(covered: boolean) {
  const [relay] = useState(() => createStore(useLogbook.getState));
  useLayoutEffect(() => {
    if (covered) {
      return;
    }
    const pass = () => relay.setState(useLogbook.getState(), true);
    pass();
    return useLogbook.subscribe(pass);
  }, [covered, relay]);
  return relay.subscribe;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
