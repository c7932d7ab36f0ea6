import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the fan comes back to the app. */
export function useOnReturn(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        run();
      }
    });
    return () => subscription.remove();
  }, []);
}
