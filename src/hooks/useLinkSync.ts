import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { syncLinks, useCardStatuses } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';

import { useOnReturn } from './useOnReturn';

const FIRST_RETRY_MS = 3_000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Mounted once: brings the links in step with the server at launch and on each
 * return, and keeps trying while a revocation has had no answer.
 */
export function useLinkSync(): void {
  useEffect(() => {
    void syncLinks();
    return onlineManager.subscribe(online => online && syncLinks());
  }, []);
  useOnReturn(syncLinks);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unanswered = () =>
      [...useLogbook.getState().links.values()].some(
        ({ id, revoking }) => revoking && !useCardStatuses.getState()[id],
      );
    function retryIn(wait: number) {
      timer = unanswered()
        ? setTimeout(() => {
            void syncLinks();
            retryIn(Math.min(2 * wait, LONGEST_RETRY_MS));
          }, wait)
        : undefined;
    }
    retryIn(FIRST_RETRY_MS);
    // A subscription, since a hook here would render the whole app.
    const unsubscribe = useLogbook.subscribe(
      () => timer ?? retryIn(FIRST_RETRY_MS),
    );
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}
