import fs from 'node:fs/promises';
import path from 'node:path';

import { union } from 'es-toolkit';
import { lock } from 'proper-lockfile';

import { formatCsv } from '../content/csv';
import { shortPath } from '../content/findings';
import {
  GAME_FIELDS,
  type GameCells,
  type GameColumn,
  type GameField,
} from '../content/games';
import type { Sourced } from '../content/load';
import type { Table } from '../content/table';
import { codeOf, InputError } from '../errors';
import { differences } from './merge';

type Sheet = Omit<Table<GameColumn>, 'rows'>;

const LOCK_WAIT_SECONDS = 120;

/** Each is written whole: a time may stand in the date's cell, and both scores in one. */
const PAIRS: GameField[][] = [
  ['date', 'time'],
  ['homeScore', 'awayScore'],
];

const cannotWrite = (folder: string, error: unknown) =>
  new InputError(
    codeOf(error) === 'ELOCKED'
      ? `Another import has held ${shortPath(folder)} for ${LOCK_WAIT_SECONDS} seconds. Try again when it has ended.`
      : `Cannot write to ${shortPath(folder)} (${codeOf(error)}). Is it writable, with no file open in Excel?`,
  );

/** Waits for any other import into the folder, and resolves to the function that lets the next one in. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    await fs.mkdir(folder, { recursive: true });
    return await lock(folder, {
      lockfilePath: path.join(folder, '.import.lock'),
      stale: 30_000,
      retries: { retries: LOCK_WAIT_SECONDS * 10, factor: 1, minTimeout: 100 },
    });
  } catch (error) {
    throw cannotWrite(folder, error);
  }
}

/**
 * Edits the games files of one folder. Only the cells that change are touched,
 * so an operator's titles, own columns and spelling of names all stay.
 */
export class GameFiles {
  private readonly sheets: Map<string, Sheet>;
  private readonly edited = new Set<Sheet>();

  constructor(
    private readonly folder: string,
    tables: Sheet[],
  ) {
    this.sheets = new Map(tables.map(table => [table.file, table]));
  }

  /** Changes the known row if it is in this folder. Otherwise adds one to the file of the game's season. */
  put(game: GameCells, known?: Sourced<GameCells>): void {
    const own = known && this.sheets.get(known.place.file);
    const ownCells = known && own?.grid[known.place.row - 1];
    if (known && own && ownCells) {
      const changed = differences(known.value, game);
      const paired = PAIRS.filter(pair =>
        pair.some(field => changed.includes(field)),
      ).flat();
      this.write(
        own,
        ownCells,
        game,
        union(
          changed,
          paired.filter(field => game[field] !== ''),
        ),
      );
      return;
    }
    const sheet = this.sheetOf(game.season);
    const cells: string[] = [];
    sheet.grid.push(cells);
    const filled = GAME_FIELDS.filter(column => game[column] !== '');
    this.write(sheet, cells, game, filled);
  }

  get editedFiles(): string[] {
    return [...this.edited].map(sheet => sheet.file);
  }

  /** Every file is written in full before any replaces its original. */
  async save(): Promise<void> {
    const draftOf = (file: string) =>
      path.join(path.dirname(file), `.${path.basename(file)}.${process.pid}`);
    try {
      for (const sheet of this.edited) {
        await fs.mkdir(path.dirname(sheet.file), { recursive: true });
        await fs.writeFile(draftOf(sheet.file), format(sheet), { flush: true });
      }
      for (const file of this.editedFiles) await fs.rename(draftOf(file), file);
    } catch (error) {
      await Promise.allSettled(this.editedFiles.map(f => fs.rm(draftOf(f))));
      throw cannotWrite(this.folder, error);
    }
  }

  private sheetOf(season: string): Sheet {
    const stem = path.join(this.folder, 'games', season);
    // 2024-25.csv would be read in place of a 2024-25.xlsx.
    const isTaken = [...this.sheets.keys()].some(
      other => other.startsWith(`${stem}.`) && other !== `${stem}.csv`,
    );
    const file = isTaken ? `${stem}-imported.csv` : `${stem}.csv`;
    const sheet = this.sheets.get(file) ?? {
      file,
      inWorkbook: false,
      grid: [[...GAME_FIELDS]],
      headerIndex: 0,
      positions: new Map<GameColumn, number>(
        GAME_FIELDS.map((column, at) => [column, at]),
      ),
    };
    this.sheets.set(file, sheet);
    return sheet;
  }

  private write(
    sheet: Sheet,
    cells: string[],
    game: GameCells,
    columns: GameField[],
  ) {
    const header = sheet.grid[sheet.headerIndex] ?? [];
    for (const column of columns) {
      const position = sheet.positions.get(column) ?? header.push(column) - 1;
      sheet.positions.set(column, position);
      cells[position] = game[column];
      this.edited.add(sheet);
    }
    const bothScores = sheet.positions.get('score');
    if (bothScores !== undefined && columns.includes('homeScore')) {
      cells[bothScores] =
        game.homeScore && `${game.homeScore}-${game.awayScore}`;
    }
  }
}

function format({ grid, headerIndex }: Sheet): string {
  const width = grid[headerIndex]?.length ?? 0;
  return formatCsv(
    grid.map(cells =>
      Array.from(
        { length: Math.max(width, cells.length) },
        (_, position) => cells[position] ?? '',
      ),
    ),
  );
}
