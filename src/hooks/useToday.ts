import { useEffect, useReducer } from 'react';

import { addDays, JAPAN_AHEAD_MS, todayInJapan } from '@/utils/dates';

import { useOnReturn } from './useOnReturn';

/** The day in Japan, read again at its midnight and when the fan comes back to the app. */
export function useToday(): string {
  const [readings, readAgain] = useReducer((count: number) => count + 1, 0);
  const today = todayInJapan();
  useOnReturn(readAgain);
  // A timer stands still while the app is suspended, so each reading sets it anew.
  useEffect(() => {
    const midnight = Date.parse(addDays(today, 1)) - JAPAN_AHEAD_MS;
    const timer = setTimeout(readAgain, midnight - Date.now());
    return () => clearTimeout(timer);
  }, [today, readings]);
  return today;
}
