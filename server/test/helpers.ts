import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import { startTestServer } from '../testing';

export const ROOT = path.join(__dirname, '../..');

const cleanUps: (() => unknown)[] = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export const atEnd = (cleanUp: () => unknown) => cleanUps.push(cleanUp);

export function writeFiles(
  folder: string,
  files: Record<string, string | Buffer>,
) {
  for (const [name, bytes] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), bytes);
  }
}

/** A temporary folder that holds these files. */
export function folderOf(files: Record<string, string | Buffer> = {}) {
  const folder = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'arena-')),
  );
  atEnd(() => fs.rmSync(folder, { recursive: true, force: true }));
  writeFiles(folder, files);
  return folder;
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

const TEAMS_CSV = lines(
  'id,name,shortName,nameEn,league,colour,aliases',
  'akita,秋田ノーザンハピネッツ,秋田,Akita Northern Happinets,premier,#e40073,',
  'chiba,千葉ジェッツ,千葉J,Chiba Jets,premier,#d7000f,ジェッツ',
  'jpn-m,男子日本代表,日本,Japan (Men),national,#bc002d,日本代表',
  'jpn-w,女子日本代表,日本女子,Japan (Women),national,#bc002d,日本代表',
);

export const ARENAS_CSV = lines(
  'id,name,aliases,country,region,lat,lon,utcOffset',
  'cna,CNAアリーナ★あきた,秋田県｜CNA|秋田市立体育館,JP,tohoku,39.72,140.09,+09:00',
  'lala,LaLa arena TOKYO-BAY,,JP,kanto,35.68,139.99,+09:00',
  'berlin,Uber Arena,,DE,,52.5,13.44,+02:00',
);

export const GAME_HEADER =
  'id,date,time,arena,home,away,status,homeScore,awayScore';

export const gamesCsv = (...rows: string[]) => lines(GAME_HEADER, ...rows);

/** A content folder with four teams, three arenas and these games. */
export const contentOf = (...games: string[]) =>
  folderOf({
    'teams.csv': TEAMS_CSV,
    'arenas.csv': ARENAS_CSV,
    'games/games.csv': gamesCsv(...games),
  });

export async function serverWith(
  options: Parameters<typeof startTestServer>[0] = {},
) {
  const server = await startTestServer({
    contentDirs: [contentOf()],
    ...options,
  });
  atEnd(server.close);
  return server;
}

/** The reply's bytes as they were on the wire, which `fetch` would decompress. */
export function getRaw(url: string, headers = {}) {
  return new Promise<{
    status?: number;
    headers: http.IncomingHttpHeaders;
    body: Buffer;
  }>((resolve, reject) => {
    http
      .get(url, { headers, agent: false }, async reply => {
        const body = Buffer.concat(await reply.toArray());
        resolve({ status: reply.statusCode, headers: reply.headers, body });
      })
      .on('error', reject);
  });
}

export async function getContent(url: string, since?: string) {
  const query = since ? `?since=${encodeURIComponent(since)}` : '';
  return (await fetch(`${url}/content${query}`)).json();
}

export async function until(check: () => unknown, timeoutMs = 45_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${check}`);
    await new Promise(resolve => setTimeout(resolve, 25));
  }
}

const SHARED = path.join(ROOT, '../shared');

/** For tests on real league data, which is not in the repository. */
export function withSharedData(
  name: string,
  body: (shared: string) => Promise<void>,
) {
  if (fs.existsSync(path.join(SHARED, 'league-results'))) {
    test(name, () => body(SHARED));
  } else {
    process.stderr.write(`Skipped "${name}": ../shared is absent\n`);
    test.todo(name);
  }
}
