import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

import { isEntitled } from '@/rules/subscription/entitlement';
import {
  isSubscriber,
  recheckSubscription,
  useSubscription,
} from '@/stores/subscription';
import type { RootRoutes } from '@/type/navigation';
import type { Benefit } from '@/type/subscription';

export const PAYWALL_SLIDE_MS = 250;

let onPaywallClosed: (() => void) | null = null;

export const useIsSubscriber = (): boolean =>
  useSubscription(({ entitlement }) => isEntitled(entitlement, Date.now()));

/**
 * `gate(benefit)` is true at once for a subscriber. For anyone else it opens the
 * paywall, and tells after it has closed whether they subscribed.
 */
export function useGate(): (
  benefit: Benefit,
  subject?: Omit<NonNullable<RootRoutes['Paywall']>, 'benefit'>,
) => Promise<boolean> {
  const navigation = useNavigation();
  return useCallback(
    async (benefit, subject) => {
      if (isSubscriber()) {
        return true;
      }
      void recheckSubscription();
      Keyboard.dismiss();
      await new Promise<void>(resolve => {
        // An earlier caller would otherwise wait for ever.
        onPaywallClosed?.();
        onPaywallClosed = resolve;
        navigation.navigate('Paywall', { benefit, ...subject });
      });
      // iOS can drop a picker that opens while a screen slides away. A browser
      // must not wait: it opens a file chooser only just after a tap.
      if (Platform.OS === 'ios' && isSubscriber()) {
        await new Promise<void>(done => setTimeout(done, 2 * PAYWALL_SLIDE_MS));
      }
      return isSubscriber();
    },
    [navigation],
  );
}

/** For the paywall: answers the waiting gate however the screen is left. */
export function useAnswerGateOnClose(): void {
  useEffect(
    () => () => {
      onPaywallClosed?.();
      onPaywallClosed = null;
    },
    [],
  );
}
