import { useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the calling sheet as open, and gives its id. */
export function useOpenSheet(): string {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenSheets.setState(({ ids }) => ({
        ids: ids.filter(other => other !== id),
      }));
  }, [id]);
  return id;
}

/** Whether no sheet covers this one or, without an id, the app's own window. */
export const useIsOnTop = (sheetId: string | undefined): boolean =>
  useOpenSheets(({ ids }) => ids.at(-1) === sheetId);

/**
 * UIKit refuses to present a modal while a picker or another modal is closing, and React
 * Native neither reports that nor tries again. A modal keyed by `attempt` is mounted anew
 * until its `onShow` comes.
 */
export function usePresentation(retryMs: number) {
  const [attempt, setAttempt] = useState(0);
  const shown = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'ios') {
      const retry = () => shown.current || setAttempt(attempt + 1);
      const timer = setTimeout(retry, retryMs);
      return () => clearTimeout(timer);
    }
  }, [attempt, retryMs]);
  const onShow = () => {
    shown.current = true;
  };
  return { attempt, onShow };
}
