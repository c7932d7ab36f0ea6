import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { ApiError } from '@/api/client';
import { freshFor } from '@/rules/content/freshness';
import { downloadContent, loadContent, useContent } from '@/stores/content';
import { updateFromContent, useLogbook } from '@/stores/logbook';
import { logged } from '@/utils/logger';

const refreshQuery = queryOptions({
  queryKey: ['content'],
  queryFn: async () => {
    await downloadContent();
    await updateFromContent();
    return null;
  },
  // A refresh in the future means that the phone's clock was put back.
  staleTime: ({ state }) =>
    state.dataUpdatedAt > Date.now()
      ? -Infinity
      : freshFor(
          useLogbook.getState().records,
          useContent.getState().catalog,
          Date.now(),
        ),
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

/** Mounted once, after the first screen: loads the cache, then refreshes it whenever the app is opened with a stale one. */
export function useFreshContent(): void {
  const client = useQueryClient();
  const [loaded, setLoaded] = useState(false);
  useQuery({ ...refreshQuery, enabled: loaded, notifyOnChangeProps: [] });

  useEffect(() => {
    void loadContent().then(() => {
      const { cached } = useContent.getState();
      if (cached && !cached.outdated) {
        client.setQueryData(refreshQuery.queryKey, null, {
          updatedAt: cached.syncedAt,
        });
      }
      setLoaded(true);
      // The last run may have ended between caching content and applying it. A failure is retried at the next refresh.
      return updateFromContent().catch(logged('content.apply'));
    });
  }, [client]);
}
