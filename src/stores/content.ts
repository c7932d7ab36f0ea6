import pLimit from 'p-limit';
import { create } from 'zustand';

import { ApiError } from '@/api/client';
import { fetchContent } from '@/api/content';
import {
  buildCatalog,
  EMPTY_CATALOG,
  NO_CONTENT,
  type Catalog,
} from '@/rules/content/catalog';
import { applyUpdate, losesTheSchedule } from '@/rules/content/contentUpdate';
import { readContentCache, writeContentCache } from '@/storage/contentCache';
import type { CachedContent } from '@/type/content';
import { logError } from '@/utils/logger';

type ContentState = {
  /** `missing` until the first download succeeds. */
  status: 'loading' | 'missing' | 'ready';
  catalog: Catalog;
  cached: CachedContent | null;
};

export const useContent = create<ContentState>(() => ({
  status: 'loading',
  catalog: EMPTY_CATALOG,
  cached: null,
}));

function show(cached: CachedContent): void {
  useContent.setState(before => ({
    status: 'ready',
    cached,
    catalog:
      cached.content === before.cached?.content
        ? before.catalog
        : buildCatalog(cached.content),
  }));
}

const inTurn = pLimit(1);

export const loadContent = (): Promise<void> =>
  inTurn(async () => {
    const cached = await readContentCache();
    if (cached) {
      show(cached);
    } else {
      useContent.setState({ status: 'missing' });
    }
  });

/** Fetches what changed. Any failure leaves the cache and the screen as they were. */
export const downloadContent = (): Promise<void> =>
  inTurn(async () => {
    const previous = useContent.getState().cached;
    const update = await fetchContent(previous?.cursor ?? undefined);
    if (previous && losesTheSchedule(previous, update, Date.now())) {
      throw new ApiError('incomplete');
    }
    const { content, whole } = applyUpdate(
      previous?.content ?? NO_CONTENT,
      update,
    );
    if (!whole) {
      logError('content.download', new Error('Some rows could not be used.'));
    }
    const cursor = whole ? update.cursor : null;
    const cached = { content, cursor, syncedAt: Date.now() };
    await writeContentCache(cached);
    show(cached);
  });
