import { gunzipSync } from 'node:zlib';

import { readTable } from '../content/csv';
import { type Finding, noFindings } from '../content/findings';
import { orFault } from '../content/folder';
import { type GameCells, GAMES, readGame } from '../content/games';
import { type Loaded, readById, refuseFaults } from '../content/load';
import {
  decode,
  MAX_FILE_BYTES,
  readBytes,
  readLimited,
  tooLarge,
} from '../content/text';
import { codeOf, InputError } from '../errors';
import { looksLikeFeed, readFeed } from './feed';

const DOWNLOAD_SECONDS = 60;
const GZIP_SIGNATURE = '1f8b';

type Source = {
  games: GameCells[];
  /** Venues that were left blank, and teams whose games were skipped. */
  unmatched: Finding[];
  skipped: number;
  notes: Finding[];
};

/** Reads a games file or a results feed. Throws an `InputError` that lists every fault. */
export async function readSource(
  source: string,
  loaded: Loaded,
  encoding?: string,
): Promise<Source> {
  const isUrl = /^https?:\/\//i.test(source);
  // A query may hold a token, and messages end up in logs.
  const file = isUrl ? source.replace(/(?<=\/\/)[^/]*@|[?#].*/g, '') : source;
  const findings = noFindings();
  let isFeed = false;
  const rows = await orFault(file, findings, async () => {
    const bytes = await (isUrl ? download(source) : readBytes(source));
    const text = decode(unzipped(bytes), encoding);
    isFeed = looksLikeFeed(text);
    return isFeed
      ? readFeed(file, text, findings)
      : readTable(file, text, GAMES, findings).rows;
  });
  const { faults, notes } = findings;
  const read = readById(rows, row => readGame(row, loaded.find), faults);
  const games = [...read.values()].map(({ value }) => value);
  if (!isFeed) {
    refuseFaults(faults);
    return { games, unmatched: [], skipped: 0, notes };
  }

  // An operator can correct a name in their own file, but not in a feed.
  const isName = ({ column = '' }: Finding) =>
    ['arena', 'home', 'away'].includes(column);
  refuseFaults(faults.filter(fault => !isName(fault)));
  const playable = games.filter(
    ({ home, away }) => home && away && home !== away,
  );
  return {
    // The feed calls a final a playoff game, so a known stage is the better one.
    games: playable.map(game =>
      loaded.games.get(game.id)?.value.stage ? { ...game, stage: '' } : game,
    ),
    unmatched: faults,
    skipped: games.length - playable.length,
    notes,
  };
}

async function download(url: string): Promise<Buffer> {
  try {
    const signal = AbortSignal.timeout(DOWNLOAD_SECONDS * 1_000);
    const { ok, status, body } = await fetch(url, { signal });
    if (!ok || !body) throw new InputError(`answered with status ${status}`);
    return await readLimited(body);
  } catch (error) {
    if (error instanceof InputError) throw error;
    const { name, cause } = error as Error;
    throw new InputError(
      name === 'TimeoutError'
        ? `did not arrive within ${DOWNLOAD_SECONDS} seconds`
        : `cannot be downloaded (${codeOf(cause ?? error)})`,
    );
  }
}

function unzipped(bytes: Buffer): Buffer {
  if (bytes.toString('hex', 0, 2) !== GZIP_SIGNATURE) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    if (codeOf(error) === 'ERR_BUFFER_TOO_LARGE') throw tooLarge();
    throw new InputError('is a damaged or incomplete gzip file');
  }
}
