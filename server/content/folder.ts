import fs from 'node:fs/promises';
import path from 'node:path';

import { InputError } from '../errors';
import { ARENA_NAMES, ARENAS } from './arenas';
import { type Layout, readTable, type Table } from './csv';
import type { Findings } from './findings';
import { GAMES } from './games';
import { FORMER_NAMES, TEAMS } from './teams';
import { decode, readBytes, unreadable } from './text';

export type Folder = Awaited<ReturnType<typeof readFolder>>;

const TOP_FILES = ['teams.csv', 'team-names.csv', 'arenas.csv', 'arena-names.csv'];
const SPREADSHEET = /\.(csv|tsv|txt|xlsx?|ods|numbers)$/i;
/** Hidden files, and the lock files of Excel and LibreOffice. */
const NOT_CONTENT = /^(\.|~\$)/;

/** Runs a step that reads `file`. If it is refused as a whole, that is one fault. */
export async function orFault<T>(
  file: string,
  findings: Findings,
  step: () => Promise<T[]>,
): Promise<T[]> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    findings.faults.push({ file, cause: error.message });
    return [];
  }
}

/** The tables of one content folder, with their cells not yet checked. */
export async function readFolder(
  folder: string,
  encoding: string | undefined,
  findings: Findings,
) {
  const namesIn = (parent: string) =>
    orFault(parent, findings, async () => {
      const names = await fs.readdir(parent).catch(unreadable);
      return names.filter(name => !NOT_CONTENT.test(name)).sort();
    });
  const top = await namesIn(folder);
  const inGames = top.includes('games')
    ? await namesIn(path.join(folder, 'games'))
    : [];
  const names = [...top, ...inGames.map(name => `games/${name}`)];
  const gameFiles = names.filter(name => /^games\/.*\.csv$/i.test(name));

  const isRead = (name: string) =>
    TOP_FILES.includes(name) || gameFiles.includes(name);
  for (const name of names.filter(n => SPREADSHEET.test(n) && !isRead(n))) {
    // With nothing else to read, the wrong folder was probably named.
    findings[names.some(isRead) ? 'notes' : 'faults'].push({
      file: path.join(folder, name),
      cause: `is not read: a content folder holds ${TOP_FILES.join(', ')} and games/*.csv`,
    });
  }

  async function tables<Column extends string>(
    layout: Layout<Column>,
    wanted: string[],
  ) {
    const found: Table<Column>[] = [];
    for (const name of wanted.filter(each => names.includes(each))) {
      const file = path.join(folder, name);
      const read = async () => {
        const text = decode(await readBytes(file), encoding);
        return [readTable(file, text, layout, findings)];
      };
      found.push(...(await orFault(file, findings, read)));
    }
    return found;
  }

  return {
    path: folder,
    teams: await tables(TEAMS, ['teams.csv']),
    formerNames: await tables(FORMER_NAMES, ['team-names.csv']),
    arenas: await tables(ARENAS, ['arenas.csv']),
    arenaNames: await tables(ARENA_NAMES, ['arena-names.csv']),
    games: await tables(GAMES, gameFiles),
  };
}
