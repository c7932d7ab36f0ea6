import { useReducer } from 'react';

import { todayInJapan } from '@/utils/dates';

import { useOnReturn } from './useOnReturn';

/** The day in Japan, read again when the fan comes back to the app. */
export function useToday(): string {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useOnReturn(render);
  return todayInJapan();
}
