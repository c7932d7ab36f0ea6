import path from 'node:path';

import sharp from 'sharp';

import { slugOf } from '../cards/cardRepository';
import {
  contentOf,
  folderOf,
  gamesCsv,
  getContent,
  until,
  writeFiles,
} from './helpers';
import { runCommand, serveCommand } from './processes';
import { bytesAt, newShareId, statusesOf, upload } from './uploads';

const GAME = 'g1,2024-11-03,15:05,cna,akita,chiba,final,72,65';

test('an operator imports, publishes and removes a card while the server runs', async () => {
  const local = folderOf();
  const env = { DATA_DIR: folderOf(), CONTENT_DIRS: `${contentOf()},${local}` };
  const server = await serveCommand(env);
  expect(server.output()).toContain('4 teams, 3 arenas, 0 games');
  expect(server.output()).toMatch(
    /No league schedule.*arena-logbook serve --results/,
  );
  const { cursor } = await getContent(server.url);

  const source = path.join(folderOf({ 'new.csv': gamesCsv(GAME) }), 'new.csv');
  expect(
    await runCommand(['content:import', source, '--into', local], env),
  ).toEqual({
    code: 0,
    output: expect.stringContaining('1 added, 0 changed'),
  });
  expect((await runCommand(['content:publish'], env)).code).toBe(0);
  await until(async () => (await getContent(server.url)).cursor !== cursor);
  expect((await getContent(server.url, cursor)).games).toMatchObject([
    { id: 'g1' },
  ]);

  const card = await upload(server.url);
  expect(
    (await runCommand(['card:remove', card.url], { DATA_DIR: folderOf() }))
      .code,
  ).toBe(1);
  expect(
    (await runCommand(['card:remove', `${card.url}/card.jpg?a=1`], env)).code,
  ).toBe(0);
  expect(await statusesOf(card.url)).toEqual([410, 410, 410]);

  server.child.kill('SIGTERM');
  expect(await server.exited).toBe(0);
  expect(server.output()).not.toContain(card.shareId);
});

test('a kill during uploads loses no acknowledged card, and invalid content loses no snapshot', async () => {
  const content = contentOf(GAME);
  const env = { DATA_DIR: folderOf(), CONTENT_DIRS: content };
  const first = await serveCommand(env);
  const before = await getContent(first.url);

  const tried = [];
  const acknowledged = new Set();
  await Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (;;) {
        const shareId = newShareId();
        tried.push(shareId);
        const { status } = await upload(
          first.url,
          {},
          { 'x-share-id': shareId },
        );
        if (status !== 201) return;
        if (acknowledged.add(shareId).size === 12) first.child.kill('SIGKILL');
      }
    }),
  );
  expect(acknowledged.size).toBeGreaterThanOrEqual(12);

  writeFiles(content, {
    'games/games.csv': gamesCsv(GAME.replace('11-03', '11-31')),
  });
  const second = await serveCommand(env);
  expect(second.output()).toContain('row 2, column date');
  expect(await getContent(second.url)).toEqual(before);
  for (const shareId of tried) {
    const url = `${second.url}/c/${slugOf(shareId)}`;
    const statuses = await statusesOf(url);
    if (!acknowledged.has(shareId) && statuses.every(status => status === 404))
      continue;
    expect(statuses).toEqual([200, 200, 200]);
    expect(
      await sharp(await bytesAt(`${url}/preview.jpg`))
        .raw()
        .toBuffer(),
    ).toHaveLength(1200 * 630 * 3);
  }
});

test.each([
  [
    ['content:check', contentOf(GAME)],
    {},
    0,
    'No faults: 4 teams, 3 arenas, 1 games',
  ],
  [
    ['content:check', contentOf(GAME, GAME)],
    {},
    1,
    'row 3, column id: repeated id g1',
  ],
  [['content:check', '--encoding', 'klingon'], {}, 1, 'klingon'],
  [['content:publish', '--dry-run'], {}, 1, "unknown option '--dry-run'"],
  [['content:import'], {}, 1, "missing required argument 'source'"],
  [['content:chek'], {}, 1, "unknown command 'content:chek'"],
  [['serve'], { PORT: 'http' }, 1, 'PORT must be a whole number'],
  [['serve', '--no-publish'], {}, 1, 'No content has been published yet'],
])(
  'command %#: exits with its cause and no stack',
  async (args, env, code, message) => {
    const result = await runCommand(args, env);
    expect(result).toEqual({ code, output: expect.stringContaining(message) });
    expect(result.output).not.toMatch(/^\s+at /m);
  },
);
