import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { InputError } from '../errors';
import { fold } from './cells';
import { type Findings, quote } from './findings';
import { Row } from './row';

export type Layout<Column extends string> = {
  columns: readonly Column[];
  required: readonly Column[];
  /** Kept for editors, and not published. */
  unpublished?: readonly string[];
};

export type Table<Column extends string> = {
  file: string;
  /** Every cell of the file, titles and blank rows included. */
  grid: string[][];
  headerIndex: number;
  positions: Map<Column, number>;
  rows: Row<Column>[];
};

const DELIMITERS = [',', '\t', ';'];
const MAX_TITLE_ROWS = 20;

/** The apostrophe that keeps a spreadsheet from running a cell as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠\t\r])/;

/** What a wrong encoding or a failed formula leaves in a cell. */
const DAMAGE =
  /\ufffd|(?![\t\n])\p{Cc}|^#(N\/A|(NAME|REF|VALUE|NUM|DIV\/0|ERROR)[?!])$/u;

const headerKey = (cell: string) => fold(cell).replace(/[_-]/g, '');

export function readTable<Column extends string>(
  file: string,
  text: string,
  layout: Layout<Column>,
  { faults, notes }: Findings,
): Table<Column> {
  const { delimiter, headerIndex } = findHeader(text, layout);
  const grid = parseGrid(text, delimiter);
  const header = (grid[headerIndex] ?? []).map(headerKey);
  const headerPlace = { file, row: headerIndex + 1 };

  const positions = new Map<Column, number>();
  grid[headerIndex]?.forEach((cell, position) => {
    const matches = (name: string) => headerKey(name) === header[position];
    const column = layout.columns.find(matches);
    if (column && positions.has(column)) {
      faults.push({ ...headerPlace, column, cause: 'appears twice' });
    } else if (column) {
      positions.set(column, position);
    } else if (cell && !layout.unpublished?.some(matches)) {
      const cause = `the column ${quote(cell)} is not known and was ignored`;
      notes.push({ ...headerPlace, cause });
    }
  });

  const rows: Row<Column>[] = [];
  grid.forEach((cells, index) => {
    if (index <= headerIndex || cells.every(cell => cell === '')) return;
    const place = { file, row: index + 1 };
    if (cells.slice(header.length).some(Boolean)) {
      const cause = `has ${cells.length} cells but the header has ${header.length}: put quotes around a cell that holds ${quote(delimiter)}`;
      faults.push({ ...place, cause });
      return;
    }
    const textOf = (column: Column) => cells[positions.get(column) ?? -1] ?? '';
    const row = new Row(place, textOf, faults);
    for (const column of positions.keys()) {
      const [damage] = DAMAGE.exec(textOf(column)) ?? [];
      if (damage) row.fault(column, `holds ${quote(damage)}: type it again`);
    }
    rows.push(row);
  });
  if (isCutOff(text, grid.slice(headerIndex))) {
    const cause = 'has too few cells: the file seems to be cut off';
    faults.push({ file, row: grid.length, cause });
  }
  return { file, grid, headerIndex, positions, rows };
}

/** A half-copied file could otherwise publish 6 for a score of 65. */
function isCutOff(text: string, [header = [], ...rows]: string[][]): boolean {
  const short = rows.filter(row => row.some(Boolean) && row.length < header.length);
  return rows.length > 1 && short[0] === rows.at(-1) && !/[\r\n]$/.test(text);
}

/** The header is the row, and the delimiter the one, that gives the most known columns. */
function findHeader<Column extends string>(
  text: string,
  { columns, required }: Layout<Column>,
) {
  let best = { delimiter: ',', headerIndex: 0, found: [] as Column[] };
  for (const delimiter of DELIMITERS) {
    const top = parseGrid(text, delimiter, MAX_TITLE_ROWS + 1);
    top.forEach((cells, headerIndex) => {
      const keys = cells.map(headerKey);
      const found = columns.filter(column => keys.includes(headerKey(column)));
      if (found.length > best.found.length) {
        best = { delimiter, headerIndex, found };
      }
    });
  }
  const missing = required.filter(column => !best.found.includes(column));
  if (best.found.length === 0) {
    throw new InputError(
      `has no header row: it needs the columns ${missing.join(', ')}, separated by commas, tabs or semicolons`,
    );
  }
  if (missing.length > 0) {
    throw new InputError(
      `the header in row ${best.headerIndex + 1} lacks the column ${missing.join(', ')}`,
    );
  }
  return best;
}

function parseGrid(text: string, delimiter: string, firstRows?: number) {
  try {
    const grid: string[][] = parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // Tab-separated files are often written with no quoting at all.
      relax_quotes: delimiter === '\t' || firstRows !== undefined,
      trim: delimiter !== '\t',
      to: firstRows,
      // A look at the top with the wrong delimiter must not fail.
      skip_records_with_error: firstRows !== undefined,
    });
    return grid.map(cells => cells.map(cleanCell));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new InputError(`row ${row} is not valid CSV: ${error.message}`);
  }
}

const cleanCell = (cell: string) =>
  cell.trim().replace(FORMULA_GUARD, '').replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n').normalize();

/** Excel reads UTF-8 only after a byte order mark. */
export const formatCsv = (grid: string[][]): string =>
  stringify(grid, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\n;\t]/,
  });
