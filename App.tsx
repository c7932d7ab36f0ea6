import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { Column } from '@/components/ui/Column';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { phoneLanguage } from '@/device/system/locale';
import { preparePage } from '@/device/system/page';
import { useFreshContent } from '@/hooks/useContentRefresh';
import { useLaunch } from '@/hooks/useLaunch';
import { useLinkSync } from '@/hooks/useLinkSync';
import { useSharedCopyCleanup } from '@/hooks/useSharedCopyCleanup';
import { startTranslations } from '@/i18n/start';
import { Router } from '@/router';
import { NewerDatabaseError } from '@/storage/migrations';
import { logError, logged } from '@/utils/logger';

preparePage();
startTranslations(phoneLanguage());

// Nothing is worth collecting: there are only a few queries, and none holds data.
const QUERY_DEFAULTS = { queries: { gcTime: Infinity } };

export default function App() {
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: QUERY_DEFAULTS,
        queryCache: new QueryCache({
          onError: (error, { queryKey }) => logError(`${queryKey[0]}`, error),
        }),
      }),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queries}>
          <StatusBar barStyle="dark-content" />
          <KeyboardProvider preload={false}>
            <Column>
              <ErrorBoundary
                FallbackComponent={BrokenScreen}
                onError={logged('render')}>
                <Launch />
              </ErrorBoundary>
            </Column>
          </KeyboardProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  return <ErrorScreen cause="screen" onRetry={resetErrorBoundary} />;
}

function Launch() {
  const { isSuccess, error, refetch } = useLaunch();
  if (error) {
    const cause = error instanceof NewerDatabaseError ? 'newerStore' : 'store';
    return (
      <ErrorScreen cause={cause} error={error} onRetry={() => refetch()} />
    );
  }
  return isSuccess ? <OpenLogbook /> : null;
}

function OpenLogbook() {
  useFreshContent();
  useLinkSync();
  useSharedCopyCleanup();
  return (
    <>
      <Router />
      <BadgeCelebration />
      <ToastHost />
      <ConfirmDialog />
    </>
  );
}
