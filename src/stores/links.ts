import { create } from 'zustand';

import {
  cardStatus,
  deleteCard,
  uploadCard,
  type CardStatus,
} from '@/api/cards';
import { wasTurnedAway } from '@/api/client';
import type { TempFile } from '@/device/files/tempFiles';
import { newSecret } from '@/device/system/ids';
import { isLive, liveLinksOf, type LiveLink } from '@/rules/cards/links';
import type { Link } from '@/type/link';
import { logged } from '@/utils/logger';

import { createInFlight } from './inFlight';
import { changeLogbook, useLogbook } from './logbook';

/** The ids of the links that are being uploaded or revoked at this moment. */
const [useLinksInFlight, inFlight] = createInFlight();
export { useLinksInFlight };

/** By link id, the cards that the server last said were not public. */
export const useCardStatuses = create<
  Record<string, Exclude<CardStatus, 'public'> | undefined>
>(() => ({}));

const toRevoke = (link: Link): Link => ({ ...link, revoking: true });

/** Gives up the only way to revoke this link's card. */
export const forgetLink = (id: string): Promise<void> =>
  changeLogbook(() => ({ remove: { links: [id], uncheckedLinks: [id] } }));

/**
 * Makes the image public, in place of the record's earlier link. The handle is stored
 * first, as one to revoke, and only the server's reply lifts that. So a lost reply or
 * a killed app cannot leave a card that nobody can take down.
 */
export async function createLink(
  card: Omit<Link, 'id' | 'url' | 'sharedAt' | 'revoking'>,
  image: TempFile,
  showsDate = true,
): Promise<LiveLink> {
  const pending: Link = {
    ...card,
    id: newSecret(),
    url: null,
    sharedAt: new Date().toISOString(),
    revoking: true,
  };
  const fields = { ...card, date: showsDate ? card.date : undefined };
  const created = await inFlight(pending.id, async () => {
    await changeLogbook(() => ({ put: { links: [pending] } }));
    const { shareId, url } = await uploadCard(pending.id, fields, image).catch(
      async error => {
        if (wasTurnedAway(error)) {
          await forgetLink(pending.id);
        }
        throw error;
      },
    );
    const link = { ...pending, id: shareId, url, revoking: false };
    await changeLogbook(({ links, records }) => ({
      remove: { links: [pending.id] },
      put: {
        links: records.has(card.recordId)
          ? [...liveLinksOf(links, card.recordId).map(toRevoke), link]
          : [toRevoke(link)],
      },
    }));
    return link;
  }).catch(error => {
    void syncLinks();
    throw error;
  });
  // Awaited, so that the caller can tell the fan if the earlier card is still there.
  await syncLinks();
  return created;
}

/** Only `removed` lets the handle go: a card that is missing may be back with the server's usual store. */
async function noteStatus(id: string, status: CardStatus): Promise<void> {
  useCardStatuses.setState({ [id]: status === 'public' ? undefined : status });
  if (status === 'removed') {
    await changeLogbook(() => ({
      remove: { links: [id], uncheckedLinks: [id] },
      put: { revokedLinks: [{ id }] },
    })).catch(logged('links.noteRemoved'));
  }
}

const sendRevocation = ({ id, url }: Link): Promise<void> =>
  inFlight(id, async () => {
    useCardStatuses.setState({ [id]: undefined });
    await noteStatus(id, await deleteCard(id, url !== null));
  }).catch(logged('links.revoke'));

/** Whether they are all gone. The others stay stored, to be retried. */
export async function revokeLinks(links: Link[]): Promise<boolean> {
  const marked = changeLogbook(logbook => ({
    put: {
      links: links.filter(({ id }) => logbook.links.has(id)).map(toRevoke),
    },
  }));
  // A full phone must not keep a card public.
  await marked.catch(logged('links.mark'));
  await Promise.all(links.map(sendRevocation));
  return links.every(({ id }) => !useLogbook.getState().links.has(id));
}

/** Asks the server whether the card is still public. Undefined if it gives no answer. */
export async function checkLink({
  id,
  url,
}: LiveLink): Promise<CardStatus | undefined> {
  const status = await cardStatus(url).catch(logged('links.check'));
  if (status) {
    await noteStatus(id, status);
  }
  return status;
}

async function checkImportedLinks(): Promise<void> {
  for (const id of useLogbook.getState().uncheckedLinks.keys()) {
    const link = useLogbook.getState().links.get(id);
    if (link && isLive(link) && !(await checkLink(link))) {
      return;
    }
    await changeLogbook(() => ({ remove: { uncheckedLinks: [id] } }));
  }
}

/** Sends the unconfirmed revocations and checks imported links. What fails waits for the next call. */
export async function syncLinks(): Promise<void> {
  checkImportedLinks().catch(logged('links.checkImported'));
  const { ids } = useLinksInFlight.getState();
  const waiting = [...useLogbook.getState().links.values()].filter(
    ({ id, revoking }) => revoking && !ids.includes(id),
  );
  await Promise.all(waiting.map(sendRevocation));
}
