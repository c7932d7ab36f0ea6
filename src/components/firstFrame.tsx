import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '@/type/icon';

// A page opens with its words and fields. What is slow to mount follows a frame later, while a phone is still sliding it in.

const Drawn = createContext(true);

export function FirstFrame({ children }: { children: ReactNode }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setDrawn(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return <Drawn value={drawn}>{children}</Drawn>;
}

export const usePageDrawn = (): boolean => use(Drawn);

export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return usePageDrawn() ? children : null;
}

type LateIconProps = {
  icon: Icon;
  size: number;
  color: string;
  strokeWidth?: number;
};

/** Holds its place meanwhile, so that nothing moves. */
export function LateIcon({ icon: Glyph, ...look }: LateIconProps) {
  return usePageDrawn() ? (
    <Glyph {...look} />
  ) : (
    <View style={[styles.place, { width: look.size, height: look.size }]} />
  );
}

// A browser drops a tap whose target is removed under the finger.
const styles = StyleSheet.create({ place: { pointerEvents: 'none' } });
