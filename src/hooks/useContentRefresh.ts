import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { ApiError } from '@/api/client';
import { isRefreshDue } from '@/rules/content/contentUpdate';
import { downloadContent, loadContent, useContent } from '@/stores/content';
import { updateFromContent } from '@/stores/logbook';

import { useOnReturn } from './useOnReturn';

const refreshQuery = queryOptions({
  queryKey: ['content'],
  queryFn: async () => {
    await downloadContent();
    await updateFromContent();
    return null;
  },
  retry: false,
  networkMode: 'always',
});

/** For screens: pull to refresh, and how the last attempt went. */
export function useContentRefresh() {
  const { refetch, isFetching, error } = useQuery({
    ...refreshQuery,
    enabled: false,
  });
  const cause = error instanceof ApiError ? error.failure : 'storage';
  return {
    refresh: useCallback(() => refetch({ cancelRefetch: false }), [refetch]),
    refreshing: isFetching,
    failure: error ? cause : null,
  } as const;
}

/** Mounted once, after the first screen: loads the cache, then refreshes it when due. */
export function useFreshContent(): void {
  const client = useQueryClient();
  const refreshIfDue = useCallback(() => {
    const { status, cached } = useContent.getState();
    if (
      status !== 'loading' &&
      isRefreshDue(cached?.syncedAt ?? null, Date.now())
    ) {
      void client.prefetchQuery(refreshQuery);
    }
  }, [client]);

  useEffect(() => {
    void loadContent().then(() => {
      refreshIfDue();
      // The last run may have ended between caching content and applying it. A failure is retried at the next refresh.
      return updateFromContent().catch(() => {});
    });
  }, [refreshIfDue]);
  useOnReturn(refreshIfDue);
}
