import type { Link } from '@/type/link';
import type { Logbook } from '@/type/logbook';
import { compareText, groupBy, memoized } from '@/utils/collections';

type Links = Logbook['links'];

/** Public, and meant to be. */
export type LiveLink = Link & { url: string };

export const isLive = (link: Link): link is LiveLink =>
  link.url !== null && !link.revoking;

/** Those that wait for a revocation come first, then the newest. An upload that gave no address is settled unseen. */
export const listedLinks = memoized((links: Links): Link[] =>
  [...links.values()]
    .filter(({ url }) => url !== null)
    .sort(
      (first, second) =>
        Number(second.revoking) - Number(first.revoking) ||
        compareText(second.sharedAt, first.sharedAt),
    ),
);

const liveLinksByRecord = memoized((links: Links) =>
  groupBy(listedLinks(links).filter(isLive), link => link.recordId),
);

/** Newest first. A record has several only after an import. */
export const liveLinksOf = (links: Links, recordId: string): LiveLink[] =>
  liveLinksByRecord(links).get(recordId) ?? [];
