import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { diskStore } from '../blobs/disk';
import { contentOf, folderOf, getContent, ROOT, serverWith } from './helpers';
import { bytesAt, revoke, statusesOf } from './uploads';

const RELEASED = path.join(ROOT, 'test/released/server');
const replies = JSON.parse(
  fs.readFileSync(path.join(RELEASED, 'replies.json'), 'utf8'),
);

/** This version on a copy of the released store, with the content files that it was last given. */
function upgradedServer() {
  const folder = folderOf();
  fs.cpSync(path.join(RELEASED, 'store'), folder, { recursive: true });
  const games = [
    't-sunday,2024-11-03,14:05,cna,akita,chiba,final,81,77',
    't-home,2024-11-30,14:00,lala,chiba,akita,final,95,85',
  ];
  return serverWith({
    store: diskStore(folder),
    contentDirs: [contentOf(...games)],
  });
}

test("the released store's cards show, stay revoked and can be revoked", async () => {
  const { url } = await upgradedServer();
  const { live, revoked } = replies.cards;
  expect(await statusesOf(url + live.path)).toEqual([200, 200, 200]);
  expect(String(await bytesAt(url + live.path))).toContain('Chiba Jets');
  const image = await bytesAt(`${url}${live.path}/card.jpg`);
  expect(createHash('sha256').update(image).digest('hex')).toBe(live.sha256);
  expect(await statusesOf(url + revoked.path)).toEqual([410, 410, 410]);

  expect(await revoke(url, live.shareId)).toBe(204);
  expect(await statusesOf(url + live.path)).toEqual([410, 410, 410]);
});

test('its content is served with every field, and its cursors still give what changed', async () => {
  const { url } = await upgradedServer();
  const { teams, arenas, games } = replies.content;
  expect(await getContent(url)).toMatchObject({ teams, arenas, games });
  expect(await getContent(url, replies.since)).toMatchObject({
    games: replies.delta.games,
    removed: { games: ['t-withdrawn'] },
  });
});
