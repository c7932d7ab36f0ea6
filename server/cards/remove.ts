import { PAGE_PREFIX } from '../../contract/cards';
import type { BlobStore } from '../blobs/store';
import { InputError } from '../errors';
import { findCard, revokeCard } from './cardRepository';

/** The operator's way to take a card down, given the address of its page or of either picture. */
export async function removeCardAt(
  store: BlobStore,
  url: string,
): Promise<string> {
  const [, slug] = new RegExp(`${PAGE_PREFIX}(\\w+)`).exec(url) ?? [];
  if (!slug) {
    throw new InputError(
      `A card's address holds ${PAGE_PREFIX}; this does not.`,
    );
  }
  const card = await findCard(store, slug);
  if (card === 'unknown') {
    throw new InputError(
      "No such card. Check the address, and that DATA_DIR or the S3_ settings are the server's.",
    );
  }
  // Repeated for a removed card too, in case that removal was cut short.
  await revokeCard(store, slug);
  if (card === 'removed') return 'This card was already removed.';
  const teams = JSON.stringify(`${card.homeTeam} v ${card.awayTeam}`);
  return `Removed the card of ${teams}${card.date ? `, ${card.date}` : ''}.`;
}
