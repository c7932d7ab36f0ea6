import type { GestureResponderEvent } from 'react-native';

// What only a browser's page needs. page.web.ts describes each.

export function preparePage(): void {}

export const coverIfReplaced: (
  tap: GestureResponderEvent,
  radius: number,
  ms: number,
) => void = () => {};
