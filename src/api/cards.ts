import {
  cardFieldsSchema,
  cardReplySchema,
  PAGE_PREFIX,
  SHARE_ID_HEADER,
  type CardFields,
  type CardReply,
} from '@contract/cards';

import { appendToForm, type TempFile } from '@/device/files/tempFiles';

import { request, statusOf } from './client';

const REVOKED = 204;
const REMOVED = 410;
const PAGE_PATH = new RegExp(`${PAGE_PREFIX}\\w+$`);

export async function uploadCard(
  shareId: string,
  fields: CardFields,
  image: TempFile,
): Promise<CardReply> {
  const data = new FormData();
  // Parsing drops whatever else the object holds, so that only these fields leave the phone.
  for (const [name, text] of Object.entries(cardFieldsSchema.parse(fields))) {
    data.append(name, text);
  }
  await appendToForm(data, 'image', image);
  const headers = { [SHARE_ID_HEADER]: shareId };
  return request(
    { method: 'post', url: '/cards', data, headers },
    cardReplySchema,
  );
}

export async function deleteCard(shareId: string): Promise<void> {
  // A Wi-Fi sign-in page answers 200, and has revoked nothing.
  await statusOf({ method: 'delete', url: `/cards/${shareId}` }, [REVOKED]);
}

/** Asks our own server, whatever host the address names: it may come from any file. */
export async function isCardRemoved(address: string): Promise<boolean> {
  const [url] = PAGE_PATH.exec(address) ?? [];
  return (
    url !== undefined &&
    (await statusOf({ method: 'head', url }, [200, 404, REMOVED])) === REMOVED
  );
}
