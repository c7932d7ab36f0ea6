import { randomBytes } from 'node:crypto';
import http from 'node:http';

import sharp from 'sharp';

export const newShareId = () => randomBytes(32).toString('hex');

export const picture = (width = 216, height = 270, background = '#c03020') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A valid upload, but for the parts given. `null` leaves a part out. */
async function cardForm(parts: Record<string, string | Buffer | null> = {}) {
  const form = new FormData();
  const all = {
    image: await picture().jpeg().toBuffer(),
    homeTeam: '秋田ノーザンハピネッツ',
    awayTeam: 'Chiba Jets',
    date: '2024-11-03',
    ...parts,
  };
  for (const [name, value] of Object.entries(all)) {
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([value]), 'card.jpg');
  }
  return form;
}

export async function upload(url: string, parts = {}, headers = {}) {
  const body = await cardForm(parts);
  const reply = await fetch(`${url}/cards`, { method: 'POST', body, headers });
  return { status: reply.status, ...(await reply.json()) };
}

export const FILE_PART_START =
  '--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';

/** An upload of unstated length that has begun and is not finished. */
export function openUpload(url) {
  const request = http.request(`${url}/cards`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
  });
  request.on('error', () => {}).write(FILE_PART_START);
  return request;
}

export const revoke = async (url: string, shareId: string, headers = {}) =>
  (await fetch(`${url}/cards/${shareId}`, { method: 'DELETE', headers }))
    .status;

export const bytesAt = async (url: string) =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

/** The statuses of a card's page and of both its pictures. */
export const statusesOf = (cardUrl: string) =>
  Promise.all(
    ['', '/card.jpg', '/preview.jpg'].map(async part => {
      const reply = await fetch(cardUrl + part);
      await reply.arrayBuffer();
      return reply.status;
    }),
  );
