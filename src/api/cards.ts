import {
  cardFieldsSchema,
  cardReplySchema,
  MUST_EXIST_HEADER,
  PAGE_PREFIX,
  SHARE_ID_HEADER,
  type CardFields,
  type CardReply,
} from '@contract/cards';

import { appendToForm, type TempFile } from '@/device/files/tempFiles';

import { request, statusOf } from './client';

const REVOKED = 204;
const MISSING = 404;
const REMOVED = 410;
/** The fan is waiting to share a link that is almost always good. */
const CHECK_MS = 3_000;
const PAGE_PATH = new RegExp(`${PAGE_PREFIX}\\w+$`);

/** `missing`: the server's store has never held the card, so it may be the wrong store. */
export type CardStatus = 'public' | 'removed' | 'missing';

export async function uploadCard(
  shareId: string,
  fields: CardFields,
  image: TempFile,
): Promise<CardReply> {
  const data = new FormData();
  // Parsing drops whatever else the object holds, so that only these fields leave the phone.
  for (const [name, text] of Object.entries(cardFieldsSchema.parse(fields))) {
    if (text !== undefined) {
      data.append(name, text);
    }
  }
  await appendToForm(data, 'image', image);
  const headers = { [SHARE_ID_HEADER]: shareId };
  return request(
    { method: 'post', url: '/cards', data, headers },
    cardReplySchema,
  );
}

/** `arrived` says that the server confirmed the upload, so only the store that took it can confirm this. */
export async function deleteCard(
  shareId: string,
  arrived: boolean,
): Promise<CardStatus> {
  const headers = arrived ? { [MUST_EXIST_HEADER]: 'true' } : {};
  // A Wi-Fi sign-in page answers 200, and has revoked nothing.
  const status = await statusOf(
    { method: 'delete', url: `/cards/${shareId}`, headers },
    [REVOKED, MISSING],
  );
  return status === REVOKED ? 'removed' : 'missing';
}

/** Asks our own server, whatever host the address names: it may come from any file. */
export async function cardStatus(address: string): Promise<CardStatus> {
  const [url] = PAGE_PATH.exec(address) ?? [];
  const status = url
    ? await statusOf({ method: 'head', url, timeout: CHECK_MS }, [
        200,
        MISSING,
        REMOVED,
      ])
    : MISSING;
  return status === REMOVED
    ? 'removed'
    : status === MISSING
      ? 'missing'
      : 'public';
}
