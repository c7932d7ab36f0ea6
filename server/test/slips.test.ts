import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';

import { memoryStore } from '../blobs/memory';
import { MAX_REMOVALS } from '../content/guards';
import { loadContent } from '../content/load';
import { publishFolders } from '../content/publish';
import { nextSnapshot } from '../content/snapshot';
import { importGames } from '../import/run';
import {
  contentOf,
  folderOf,
  gamesCsv,
  getContent,
  serverWith,
  until,
  writeFiles,
} from './helpers';
import { runCommand, serveCommand } from './processes';
import { revoke, statusesOf, upload } from './uploads';

const scored = (homeScore: number) =>
  `g1,2024-11-03,,cna,akita,chiba,final,${homeScore},65`;
const SEASON = range(1, MAX_REMOVALS + 2).map(
  day => `s${day},2025-01-${day},,cna,akita,chiba,,,`,
);
const fileOf = (...rows: string[]) =>
  path.join(folderOf({ 'a.csv': gamesCsv(...rows) }), 'a.csv');
const healthOf = async (url: string) => (await fetch(`${url}/health`)).json();

function publisher(store = memoryStore()) {
  return async (folders: string[], options = {}) => {
    const logs = [];
    await publishFolders(store, folders, line => logs.push(line), options);
    return logs.join('\n');
  };
}

describe('a publication', () => {
  test('prints what it adds, changes and removes', async () => {
    const publish = publisher();
    const folder = contentOf(scored(72), SEASON[0]);
    await publish([folder]);
    writeFiles(folder, { 'games/games.csv': gamesCsv(scored(73), SEASON[1]) });
    expect((await publish([folder])).split('\n').slice(2)).toEqual([
      '  added 1 game',
      '    s2: 2025-01-02 akita v chiba',
      '  changed 1 game',
      '    g1: homeScore 72 → 73',
      '  removed 1 game',
      '    s1: 2025-01-01 akita v chiba',
    ]);
  });

  test('removes a whole season only with force, also from a store of version 1.0', async () => {
    const folder = contentOf(...SEASON);
    const released = nextSnapshot(
      null,
      (await loadContent([folder])).content,
      0,
    );
    const publish = publisher(
      memoryStore(
        new Map([
          ['snapshots/0000000001.json.gz', gzipSync(JSON.stringify(released))],
        ]),
      ),
    );
    fs.renameSync(
      path.join(folder, 'games/games.csv'),
      path.join(folder, 'games/games.ods'),
    );
    await expect(publish([folder])).rejects.toThrow(
      /would remove 21 games.*--force/s,
    );
    expect(await publish([folder], { force: true })).toContain(
      'removed 21 games',
    );
  });

  test('drops a folder only with force, but lets one move', async () => {
    const publish = publisher();
    const base = contentOf(scored(1));
    const [local, moved] = [1, 2].map(() =>
      folderOf({ 'games/fix.csv': gamesCsv(scored(72)) }),
    );
    await publish([base, local]);
    for (const folders of [[base], [base, folderOf()]]) {
      await expect(publish(folders)).rejects.toThrow(
        `${local} was published before`,
      );
    }
    expect(await publish([base, moved])).toContain('Unchanged');
    expect(await publish([base], { force: true })).toContain(
      'homeScore 72 → 1',
    );
  });

  test('at a start takes an edit, but not older folders', async () => {
    const publish = publisher();
    const folder = contentOf(scored(70));
    const start = () => publish([folder], { atStart: true });
    const edit = score =>
      writeFiles(folder, { 'games/games.csv': gamesCsv(scored(score)) });
    await start();
    edit(71);
    expect(await start()).toContain('70 → 71');

    edit(70);
    await expect(start()).rejects.toThrow('older than the published ones');
    edit(69);
    for (const name of ['.', ...fs.readdirSync(folder, { recursive: true })]) {
      fs.utimesSync(path.join(folder, name), 1, 1);
    }
    await expect(start()).rejects.toThrow('older than the published ones');
    expect(await publish([folder])).toContain('71 → 69');
  });

  test('points out a tied league game and one game under two ids', async () => {
    const output = await publisher()([
      contentOf(
        scored(65),
        'g2,2024-11-03,,,chiba,akita,,,',
        'draw,2024-11-03,,,jpn-m,jpn-w,,70,70',
      ),
    ]);
    expect(output.match(/row \d.*/g)).toEqual([
      'row 2, column homeScore: g1 is tied at 65, but a league game always has a winner',
      'row 3, column id: g1 and g2 have the same day and teams, so fans will see one game twice',
    ]);
  });
});

test('a restart with a folder missing says so, and serves what it served', async () => {
  const DATA_DIR = folderOf();
  const base = contentOf();
  const local = folderOf({ 'games/a.csv': gamesCsv(scored(72)) });
  const published = await runCommand(['content:publish'], {
    DATA_DIR,
    CONTENT_DIRS: `${base},${local}`,
  });
  const server = await serveCommand({ DATA_DIR, CONTENT_DIRS: base });
  expect(published.output).toContain(`Store: ${DATA_DIR}`);
  expect(published.output).toContain('This store is new');
  expect(server.output()).toContain(`Store: ${DATA_DIR}`);
  expect(server.output()).toContain(`${local} was published before`);
  expect((await getContent(server.url)).games).toMatchObject([
    { homeScore: 72 },
  ]);
});

test('six imports at once keep six rows', async () => {
  const options = {
    contentDirs: [contentOf()],
    into: path.join(folderOf(), 'new'),
  };
  await Promise.all(
    SEASON.slice(0, 6).map(row => importGames(fileOf(row), options)),
  );
  expect(
    (await loadContent([...options.contentDirs, options.into])).games.size,
  ).toBe(6);
  expect(fs.readdirSync(options.into)).toEqual(['games']);
});

describe('a fixture with a score of 0,0', () => {
  const fixture = (date, score = ',') =>
    `g1,${date},,cna,akita,chiba,,${score}`;

  test('is refused on a future day, by an import and a publication', async () => {
    const row = fixture('2099-03-01', '0,0');
    const cause = 'row 2, column homeScore: 2099-03-01 is in the future';
    await expect(
      importGames(fileOf(row), {
        contentDirs: [contentOf()],
        into: folderOf(),
      }),
    ).rejects.toThrow(cause);
    await expect(publisher()([contentOf(row)])).rejects.toThrow(cause);
  });

  test.each(['2099-03-01', '2024-03-01'])(
    'on %s is mended by a corrected import',
    async date => {
      const into = contentOf(fixture(date, '0,0'));
      const report = await importGames(fileOf(fixture(date)), {
        contentDirs: [into],
        into,
      });
      expect(report.changed).toEqual(['g1: status "final" → "scheduled"']);
      expect((await loadContent([into])).content.games).toMatchObject([
        { status: 'scheduled', homeScore: null },
      ]);
    },
  );
});

test('an import points out a game that is known under another id', async () => {
  const { notes } = await importGames(
    fileOf(scored(72).replace('g1', 'again')),
    {
      contentDirs: [contentOf(scored(72))],
      into: folderOf(),
    },
  );
  expect(notes).toEqual([
    expect.stringContaining('g1 and again have the same day'),
  ]);
});

describe('snapshots', () => {
  test.each([1, 2])(
    'restored from %i publications ago take the next one',
    async lost => {
      const blobs = new Map();
      const server = await serverWith({
        store: memoryStore(blobs),
        timings: { pollMs: 60_000 },
      });
      const backup = new Map(blobs);
      for (const score of range(lost))
        await server.publish([contentOf(scored(score))]);
      const { cursor } = await getContent(server.url);

      blobs.clear();
      backup.forEach((bytes, key) => blobs.set(key, bytes));
      await server.publish([contentOf(scored(99))]);
      expect(await getContent(server.url, cursor)).toMatchObject({
        complete: true,
        games: [{ homeScore: 99 }],
      });
    },
  );

  test('that are cut short stop neither cards nor the next publication', async () => {
    const folder = contentOf(scored(72));
    const env = {
      DATA_DIR: folderOf({
        'snapshots/0000000001.json.gz': gzipSync('{"cursor":1}').subarray(
          0,
          15,
        ),
      }),
      CONTENT_DIRS: folder,
    };
    const { url, output } = await serveCommand(env, ['--no-publish']);
    expect(output()).not.toMatch(/^\s+at /m);
    expect((await healthOf(url)).contentProblem).toMatch(
      /0001.json.gz is damaged.*content:publish/,
    );
    expect((await fetch(`${url}/content`)).status).toBe(503);
    const card = await upload(url);
    expect(await revoke(url, card.shareId)).toBe(204);
    expect(await statusesOf(card.url)).toEqual([410, 410, 410]);

    expect((await runCommand(['content:publish'], env)).code).toBe(0);
    await until(async () => !(await healthOf(url)).contentProblem);
    expect((await getContent(url)).games).toHaveLength(1);
  });

  test('before a damaged one keep the cursors that phones hold', async () => {
    const blobs = new Map();
    const server = await serverWith({ store: memoryStore(blobs) });
    const { cursor } = await getContent(server.url);
    await server.publish([contentOf(scored(72))]);
    blobs.set('snapshots/0000000002.json.gz', Buffer.alloc(0));
    await server.refreshContent();
    expect((await getContent(server.url)).games).toHaveLength(1);

    await server.publish([contentOf(scored(73))]);
    expect(await getContent(server.url, cursor)).toMatchObject({
      complete: false,
      games: [{ homeScore: 73 }],
    });
  });
});
