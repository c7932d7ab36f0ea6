import { futureResults } from '../content/checks';
import { type Finding, noFindings } from '../content/findings';
import { type GameCells, GAMES, readGame } from '../content/games';
import { type Loaded, readById, refuseFaults } from '../content/load';
import { readTables } from '../content/table';
import { readBytes, unzipped } from '../content/text';
import { InputError } from '../errors';
import { download } from './download';
import { looksLikeFeed, readFeed } from './feed';

export type Source = { file: string; bytes: Buffer };

type SourceGames = {
  games: GameCells[];
  /** Venues that were left blank, and teams whose games were skipped. */
  unmatched: Finding[];
  skipped: number;
  notes: Finding[];
};

/** Puts the file's name before a refusal of the whole file. */
async function named<T>(file: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof InputError
      ? new InputError(`${file}: ${error.message}`)
      : error;
  }
}

export function openSource(source: string): Promise<Source> {
  const isUrl = /^https?:\/\//i.test(source);
  // A query may hold a token, and messages end up in logs.
  const file = isUrl ? source.replace(/(?<=\/\/)[^/]*@|[?#].*/g, '') : source;
  return named(file, async () => ({
    file,
    bytes: unzipped(
      isUrl ? (await download(source)).bytes : await readBytes(source),
    ),
  }));
}

/** Reads a games file or a results feed. Throws an `InputError` that lists every fault. */
export async function readSource(
  { file, bytes }: Source,
  loaded: Loaded,
  encoding?: string,
): Promise<SourceGames> {
  async function fromSpreadsheet() {
    const findings = noFindings();
    const tables = await readTables(file, bytes, GAMES, findings, encoding);
    const rows = tables.flatMap(table => table.rows);
    const read = [
      ...readById(
        rows,
        row => readGame(row, loaded.find),
        findings.faults,
      ).values(),
    ];
    findings.faults.push(...futureResults(read));
    return {
      ...findings,
      games: read.map(({ value }) => value),
      unmatched: [],
      skipped: 0,
    };
  }

  function fromFeed() {
    const feed = readFeed(file, bytes, loaded.find, encoding);
    // The feed's rounds are only worked out, so a stated one is better.
    const hasRound = (id: string) =>
      !['', 'playoff'].includes(loaded.games.get(id)?.value.stage ?? '');
    const games = feed.games.map(game =>
      hasRound(game.id) ? { ...game, stage: '' } : game,
    );
    return { ...feed, games, notes: [] };
  }

  const { faults, ...read } = await named(file, async () =>
    looksLikeFeed(bytes, encoding) ? fromFeed() : fromSpreadsheet(),
  );
  refuseFaults(faults);
  return read;
}
