import { useEffect, useId, useLayoutEffect, useState } from 'react';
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
  const [retries, setRetries] = useState(0);
  // A busy app can get `onShow` together with the retry, and then keeps the modal that showed.
  const [shownAttempt, setShownAttempt] = useState<number>();
  useEffect(() => {
    if (Platform.OS === 'ios' && shownAttempt === undefined) {
      const timer = setTimeout(() => setRetries(retries + 1), retryMs);
      return () => clearTimeout(timer);
    }
  }, [retries, shownAttempt, retryMs]);
  const attempt = shownAttempt ?? retries;
  return { attempt, onShow: () => setShownAttempt(attempt) };
}
