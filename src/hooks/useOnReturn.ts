import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

// Stale queries refetch on this, as they do on a browser's window focus.
focusManager.setEventListener(onFocus => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      onFocus();
    }
  });
  return () => subscription.remove();
});

/** Runs each time the fan comes back to the app. */
export function useOnReturn(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => focusManager.subscribe(() => run()), []);
}
