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
import { applyReply, findDanglingGame } from '@/rules/content/contentUpdate';
import { readContentCache, writeContentCache } from '@/storage/contentCache';
import type { CachedContent } from '@/type/content';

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
    const reply = await fetchContent(previous?.cursor);
    const content = applyReply(previous?.content ?? NO_CONTENT, reply);
    const dangling = content !== previous?.content && findDanglingGame(content);
    if (dangling) {
      throw new ApiError('malformed', `${dangling.id} names an unknown id.`);
    }
    const cached = { content, cursor: reply.cursor, syncedAt: Date.now() };
    await writeContentCache(cached, previous);
    show(cached);
  });
