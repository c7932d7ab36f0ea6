import type { CardFields } from '@contract/cards';

import { deleteCard, isCardRemoved, uploadCard } from '@/api/cards';
import type { TempFile } from '@/device/files/tempFiles';
import { newSecret } from '@/device/system/ids';
import { liveLinksOf, type LiveLink } from '@/rules/cards/links';
import type { Link } from '@/type/link';

import { createInFlight } from './inFlight';
import { changeLogbook, useLogbook } from './logbook';

/** The ids of the links that are being uploaded or revoked at this moment. */
const [useLinksInFlight, inFlight] = createInFlight();
export { useLinksInFlight };

const toRevoke = (link: Link): Link => ({ ...link, revoking: true });

/**
 * Makes the image public, in place of the record's earlier link. The handle is stored
 * first, as one to revoke, and only the server's reply lifts that. So a lost reply or
 * a killed app cannot leave a card that nobody can take down.
 */
export async function createLink(
  card: CardFields & { recordId: string; snapshot: string },
  image: TempFile,
): Promise<LiveLink> {
  const pending: Link = {
    ...card,
    id: newSecret(),
    url: null,
    sharedAt: new Date().toISOString(),
    revoking: true,
  };
  try {
    return await inFlight(pending.id, async () => {
      await changeLogbook(() => ({ put: { links: [pending] } }));
      const { shareId, url } = await uploadCard(pending.id, card, image);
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
    });
  } finally {
    syncLinks();
  }
}

const noteRevoked = (id: string) =>
  changeLogbook(() => ({
    remove: { links: [id], uncheckedLinks: [id] },
    put: { revokedLinks: [{ id }] },
  }));

const sendRevocation = (id: string): Promise<boolean> =>
  inFlight(id, async () => {
    await deleteCard(id);
    await noteRevoked(id);
  }).then(
    () => true,
    () => false,
  );

/** Whether the server confirmed them all. The others stay stored, to be retried. */
export async function revokeLinks(links: Link[]): Promise<boolean> {
  const marked = changeLogbook(logbook => ({
    put: {
      links: links.filter(({ id }) => logbook.links.has(id)).map(toRevoke),
    },
  }));
  // A full phone must not keep a card public.
  await marked.catch(() => {});
  const confirmed = await Promise.all(
    links.map(({ id }) => sendRevocation(id)),
  );
  return confirmed.every(Boolean);
}

async function checkImportedLinks(): Promise<void> {
  for (const id of useLogbook.getState().uncheckedLinks.keys()) {
    const url = useLogbook.getState().links.get(id)?.url;
    if (url && (await isCardRemoved(url))) {
      await noteRevoked(id);
    } else {
      await changeLogbook(() => ({ remove: { uncheckedLinks: [id] } }));
    }
  }
}

/** Sends the unconfirmed revocations and asks after imported links. What fails waits for the next call. */
export function syncLinks(): void {
  checkImportedLinks().catch(() => {});
  const { ids } = useLinksInFlight.getState();
  for (const { id, revoking } of useLogbook.getState().links.values()) {
    if (revoking && !ids.includes(id)) {
      void sendRevocation(id);
    }
  }
}
