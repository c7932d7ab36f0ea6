import { dequal } from 'dequal/lite';

import type { Design } from '@/type/card';

export type History = { past: Design[]; present: Design; future: Design[] };

export const historyFrom = (present: Design): History => ({
  past: [],
  present,
  future: [],
});

/** An edit that changes nothing is no step. */
export const edited = (history: History, design: Design): History =>
  dequal(design, history.present)
    ? history
    : { past: [...history.past, history.present], present: design, future: [] };

/** Changes the latest step, so that a typed sentence is undone as one. */
export const amended = (history: History, design: Design): History =>
  dequal(design, history.present)
    ? history
    : { ...history, present: design, future: [] };

export function undone(history: History): History {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous
    ? {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
      }
    : history;
}

export function redone(history: History): History {
  const [next, ...future] = history.future;
  return next
    ? { past: [...history.past, history.present], present: next, future }
    : history;
}
