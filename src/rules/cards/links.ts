import type { Link } from '@/type/link';
import type { GameRecord, Logbook } from '@/type/logbook';
import { compareText, groupBy, memoized } from '@/utils/collections';

import { shownPhoto } from './crop';
import { designOf } from './layouts';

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

/** Changes with an edit that shows on the card, and not with the memo or companions. */
export function snapshotOf(record: GameRecord, cards: Logbook['cards']) {
  const { layout, crop } = designOf(cards, record.id);
  return JSON.stringify([
    record.gameDate,
    record.arenaId,
    record.homeTeamId,
    record.awayTeamId,
    record.homeScore,
    record.awayScore,
    record.favouriteSide,
    shownPhoto(record.photos, crop)?.id,
    layout,
    crop,
  ]);
}
