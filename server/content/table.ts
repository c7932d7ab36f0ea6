import { isNotNil, maxBy } from 'es-toolkit';

import { InputError } from '../errors';
import { fold } from './cells';
import { DELIMITERS, parseCsv } from './csv';
import { type Findings, quote } from './findings';
import { Row } from './row';
import { decode } from './text';
import { isWorkbook, readWorkbook } from './workbook';

export type Layout<Column extends string> = {
  columns: readonly Column[];
  required: readonly Column[];
  /** A column's other headers, matched in the form that `headerKey` gives. */
  headers?: Partial<Record<Column, RegExp>>;
  /** Kept for editors, and not published. */
  unpublished?: readonly string[];
  /** Why an unknown column cannot just be ignored, if it cannot. */
  refuseUnknown?(header: string, found: Column[]): string | undefined;
};

export type Table<Column extends string> = {
  /** With the sheet's name, for a workbook of several. */
  file: string;
  inWorkbook: boolean;
  /** Every cell of the file, titles and blank rows included. */
  grid: string[][];
  headerIndex: number;
  positions: Map<Column, number>;
  rows: Row<Column>[];
};

/** The file holds no table of the wanted kind. */
export class NoHeaderError extends InputError {}

const MAX_TITLE_ROWS = 20;

/** What a wrong encoding, a failed formula or a narrow column leaves in a cell. */
const DAMAGE =
  /\ufffd|(?![\t\n])\p{Cc}|^#(N\/A|(NAME|REF|VALUE|NUM|NULL|SPILL|CALC|DIV\/0|ERROR)[?!]|#{3,})$/u;

/** Shift_JIS saves a character that it lacks as an ASCII question mark, which Japanese seldom has. */
const LOST_CHARACTER = /\?[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;

const headerKey = (cell: string) => fold(cell).replace(/[_\-・()]/g, '');

const cleanCell = (cell: string) =>
  cell &&
  cell.trim().replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n').normalize();

const isBlankOrFootnote = (cell: string) => cell === '' || cell.startsWith('※');

/** The one table of a text file, or those of a workbook's sheets. */
export async function readTables<Column extends string>(
  file: string,
  bytes: Buffer,
  layout: Layout<Column>,
  findings: Findings,
  encoding?: string,
): Promise<Table<Column>[]> {
  if (bytes.length === 0)
    throw new InputError('is empty, so it has no header row');
  if (!isWorkbook(bytes)) {
    return [readCsvTable(file, decode(bytes, encoding), layout, findings)];
  }
  const sheets = (await readWorkbook(bytes)).map(({ name, grid }, _, all) => ({
    file: all.length > 1 ? `${file}, sheet ${quote(name)}` : file,
    grid,
    ...findHeader(grid, layout),
  }));
  checkHeader(
    maxBy(sheets, ({ found }) => found.length),
    layout,
  );
  return sheets.flatMap(sheet => {
    const missing = missingColumns(sheet.found, layout);
    if (!missing)
      return toTable({ ...sheet, inWorkbook: true }, layout, findings);
    if (sheet.grid.length > 0) {
      const cause = `is not read: it lacks the column ${missing}`;
      findings.notes.push({ file: sheet.file, cause });
    }
    return [];
  });
}

/** The delimiter is the one that gives the most known columns. */
function readCsvTable<Column extends string>(
  file: string,
  text: string,
  layout: Layout<Column>,
  findings: Findings,
): Table<Column> {
  const header = maxBy(
    DELIMITERS.map(delimiter => ({
      delimiter,
      ...findHeader(parseCsv(text, delimiter, MAX_TITLE_ROWS + 1), layout),
    })),
    ({ found }) => found.length,
  );
  checkHeader(header, layout);
  const { delimiter, headerIndex } = header;
  const grid = parseCsv(text, delimiter);
  if (isCutOff(text, grid.slice(headerIndex))) {
    const cause = 'has too few cells: the file seems to be cut off';
    findings.faults.push({ file, row: grid.length, cause });
  }
  const width = grid[headerIndex]?.length ?? 0;
  const aligned = grid.map((cells, index) => {
    if (index <= headerIndex || !cells.slice(width).some(cleanCell))
      return cells;
    const cause = `has ${cells.length} cells but the header has ${width}: put quotes around a cell that holds ${quote(delimiter)}`;
    findings.faults.push({ file, row: index + 1, cause });
    return [];
  });
  const sheet = { file, inWorkbook: false, grid: aligned, headerIndex };
  return toTable(sheet, layout, findings);
}

/** A half-copied file could otherwise publish 6 for a score of 65. */
function isCutOff(text: string, [header = [], ...rows]: string[][]): boolean {
  const short = rows.filter(
    row => row.some(Boolean) && row.length < header.length,
  );
  return rows.length > 1 && short[0] === rows.at(-1) && !/[\r\n]$/.test(text);
}

function toTable<Column extends string>(
  sheet: Omit<Table<Column>, 'positions' | 'rows'>,
  layout: Layout<Column>,
  findings: Findings,
): Table<Column> {
  const { file, inWorkbook, headerIndex } = sheet;
  const grid = sheet.grid.map(cells => cells.map(cleanCell));
  const positions = readHeader({ file, grid, headerIndex }, layout, findings);
  const rows = grid.flatMap((cells, index) => {
    if (index <= headerIndex || cells.every(isBlankOrFootnote)) return [];
    const textOf = (column: Column) => cells[positions.get(column) ?? -1] ?? '';
    const row = new Row({ file, row: index + 1 }, textOf, findings.faults);
    for (const column of positions.keys()) {
      const text = textOf(column);
      if (text === '') continue;
      const damage = DAMAGE.exec(text)?.[0];
      if (damage) row.fault(column, `holds ${quote(damage)}: type it again`);
      if (LOST_CHARACTER.test(text)) {
        const cause =
          'a "?" may stand for a character that Shift_JIS lacks: type it again, and save as "CSV UTF-8"';
        findings.notes.push({ ...row.place, column, cause });
      }
    }
    return row;
  });
  return { file, inWorkbook, grid, headerIndex, positions, rows };
}

function readHeader<Column extends string>(
  {
    file,
    grid,
    headerIndex,
  }: Pick<Table<Column>, 'file' | 'grid' | 'headerIndex'>,
  layout: Layout<Column>,
  { faults, notes }: Findings,
): Map<Column, number> {
  const place = { file, row: headerIndex + 1 };
  const positions = new Map<Column, number>();
  const unknown: string[] = [];
  const cells = grid[headerIndex] ?? [];
  const columns = columnsOf(cells, layout);
  cells.forEach((cell, position) => {
    const column = columns[position];
    if (!column) {
      unknown.push(cell);
    } else if (positions.has(column)) {
      faults.push({ ...place, column, cause: 'appears twice' });
    } else {
      positions.set(column, position);
    }
  });
  const unpublished = ['', ...(layout.unpublished ?? [])].map(headerKey);
  for (const cell of new Set(unknown)) {
    if (unpublished.includes(headerKey(cell))) continue;
    const refusal = layout.refuseUnknown?.(headerKey(cell), [
      ...positions.keys(),
    ]);
    const cause = `the column ${quote(cell)} ${refusal ?? 'is not known and was ignored'}`;
    (refusal ? faults : notes).push({ ...place, cause });
  }
  return positions;
}

/** The column that each cell heads. Beside `arena`, a column 会場 is the operator's own. */
function columnsOf<Column extends string>(
  cells: string[],
  { columns, headers }: Layout<Column>,
) {
  const keys = cells.map(headerKey);
  return keys.map(key =>
    columns.find(column =>
      keys.includes(column.toLowerCase())
        ? key === column.toLowerCase()
        : headers?.[column]?.test(key),
    ),
  );
}

type Header<Column> = { headerIndex: number; found: Column[] };

/** The header is the row with the most known columns. */
function findHeader<Column extends string>(
  grid: string[][],
  layout: Layout<Column>,
): Header<Column> {
  const candidates = grid
    .slice(0, MAX_TITLE_ROWS + 1)
    .map((cells, headerIndex) => ({
      headerIndex,
      found: columnsOf(cells, layout).filter(isNotNil),
    }));
  return (
    maxBy(candidates, ({ found }) => found.length) ?? {
      headerIndex: 0,
      found: [],
    }
  );
}

const missingColumns = <Column extends string>(
  found: Column[],
  { required }: Layout<Column>,
) => required.filter(column => !found.includes(column)).join(', ');

function checkHeader<Column extends string>(
  header: Header<Column> | undefined,
  layout: Layout<Column>,
): asserts header {
  const missing = missingColumns(header?.found ?? [], layout);
  if (!header?.found.length) {
    throw new NoHeaderError(
      `has no header row: it needs the columns ${missing}, separated by commas, tabs or semicolons`,
    );
  }
  if (missing) {
    throw new InputError(
      `the header in row ${header.headerIndex + 1} lacks the column ${missing}`,
    );
  }
}
