import { z } from 'zod';

import {
  cardFieldsSchema,
  cardReplySchema,
  SHARE_ID_HEADER,
  type CardFields,
  type CardReply,
} from '@contract/cards';

import { appendToForm, type TempFile } from '@/device/tempFiles';

import { request } from './client';

const REVOKED = 204;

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
  await request(
    {
      method: 'delete',
      url: `/cards/${shareId}`,
      // A Wi-Fi sign-in page answers 200, and has revoked nothing.
      validateStatus: status => status === REVOKED,
    },
    z.unknown(),
  );
}
