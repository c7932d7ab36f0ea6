import fs from 'node:fs/promises';
import path from 'node:path';

import { formatCsv, type Table } from '../content/csv';
import { shortPath } from '../content/findings';
import { type GameCells, type GameColumn, GAMES } from '../content/games';
import type { Sourced } from '../content/load';
import { codeOf, InputError } from '../errors';
import { differences } from './merge';

type Sheet = Omit<Table<GameColumn>, 'rows'>;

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
      this.write(own, ownCells, game, differences(known.value, game));
      return;
    }
    const sheet = this.sheetOf(game.season);
    const cells: string[] = [];
    sheet.grid.push(cells);
    const filled = GAMES.columns.filter(column => game[column] !== '');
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
      throw new InputError(
        `Cannot write to ${shortPath(this.folder)} (${codeOf(error)}). Is it writable, with no file open in Excel?`,
      );
    }
  }

  private sheetOf(season: string): Sheet {
    const file = path.join(this.folder, 'games', `${season}.csv`);
    const sheet = this.sheets.get(file) ?? {
      file,
      grid: [[...GAMES.columns]],
      headerIndex: 0,
      positions: new Map(GAMES.columns.map((column, at) => [column, at])),
    };
    this.sheets.set(file, sheet);
    return sheet;
  }

  private write(
    sheet: Sheet,
    cells: string[],
    game: GameCells,
    columns: GameColumn[],
  ) {
    const header = sheet.grid[sheet.headerIndex] ?? [];
    for (const column of columns) {
      const position = sheet.positions.get(column) ?? header.push(column) - 1;
      sheet.positions.set(column, position);
      cells[position] = game[column];
      this.edited.add(sheet);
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
