import fs from 'node:fs/promises';
import path from 'node:path';

import { difference, uniqBy } from 'es-toolkit';

import { InputError } from '../errors';
import { ARENA_NAMES, ARENAS } from './arenas';
import type { Findings } from './findings';
import { GAMES } from './games';
import { type Layout, NoHeaderError, readTables, type Table } from './table';
import { FORMER_NAMES, TEAMS } from './teams';
import { readBytes, whyUnreadable } from './text';

export type Folder = Awaited<ReturnType<typeof readFolder>>;

const TOP_FILES = ['teams', 'team-names', 'arenas', 'arena-names'];
/** Of two files that differ only in this ending, the first is read: it is usually an export of the other. */
const ENDINGS = ['.csv', '.tsv', '.txt', '.xlsx'];
const SPREADSHEET = /\.(csv|tsv|txt|xls[xm]?|ods|numbers)$/i;
/** Hidden files, and the lock files of Excel and LibreOffice. */
const NOT_CONTENT = /^(\.|~\$)/;

const stemOf = (name: string) => name.replace(/\.\w+$/, '');

/** The tables of one content folder, with their cells not yet checked. */
export async function readFolder(
  folder: string,
  encoding: string | undefined,
  findings: Findings,
) {
  async function namesIn(parent: string) {
    try {
      const names = await fs.readdir(parent);
      return names.filter(name => !NOT_CONTENT.test(name)).sort();
    } catch (error) {
      findings.faults.push({ file: parent, cause: whyUnreadable(error) });
      return [];
    }
  }
  const top = await namesIn(folder);
  const inGames = top.includes('games')
    ? await namesIn(path.join(folder, 'games'))
    : [];
  const names = [...top, ...inGames.map(name => `games/${name}`)];
  const read = uniqBy(
    ENDINGS.flatMap(ending =>
      names.filter(name => name.toLowerCase().endsWith(ending)),
    ),
    stemOf,
  )
    .filter(
      name => name.startsWith('games/') || TOP_FILES.includes(stemOf(name)),
    )
    .sort();

  for (const name of difference(names, read).filter(n => SPREADSHEET.test(n))) {
    const twin = read.find(other => stemOf(other) === stemOf(name));
    // With nothing else to read, the wrong folder was probably named.
    findings[read.length > 0 ? 'notes' : 'faults'].push({
      file: path.join(folder, name),
      cause: twin
        ? `is not read, because ${twin} is: delete the one that you do not keep up`
        : `is not read: a content folder holds ${TOP_FILES.join(', ')} and games/*, as ${ENDINGS.join(' or ')}`,
    });
  }

  async function tables<Column extends string>(
    layout: Layout<Column>,
    prefix: string,
  ) {
    const found: Table<Column>[] = [];
    for (const name of read.filter(each => each.startsWith(prefix))) {
      const file = path.join(folder, name);
      try {
        found.push(
          ...(await readTables(
            file,
            await readBytes(file),
            layout,
            findings,
            encoding,
          )),
        );
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        const mayBeNotes =
          error instanceof NoHeaderError && /\.(txt|xlsx)$/i.test(name);
        findings[mayBeNotes ? 'notes' : 'faults'].push({
          file,
          cause: error.message,
        });
      }
    }
    return found;
  }

  // A folder's own time tells of a deleted file. One that cannot be read is already a fault.
  const stats = await Promise.allSettled(
    ['.', 'games', ...read].map(name => fs.stat(path.join(folder, name))),
  );

  return {
    path: folder,
    isEmpty: read.length === 0,
    editedAt: Math.max(
      ...stats.map(stat =>
        stat.status === 'fulfilled' ? stat.value.mtimeMs : 0,
      ),
    ),
    teams: await tables(TEAMS, 'teams.'),
    formerNames: await tables(FORMER_NAMES, 'team-names.'),
    arenas: await tables(ARENAS, 'arenas.'),
    arenaNames: await tables(ARENA_NAMES, 'arena-names.'),
    games: await tables(GAMES, 'games/'),
  };
}
