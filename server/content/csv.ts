import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { InputError } from '../errors';

export const DELIMITERS = [',', '\t', ';'];

/** The apostrophe that keeps a spreadsheet from running a cell as a formula. */
const FORMULA_GUARD = /^\s*'(?=[=+\-@＝＋－＠\t\r])/;

/** With `firstRows` it only looks at the top, and does not fail on a wrong delimiter. */
export function parseCsv(text: string, delimiter: string, firstRows?: number) {
  try {
    const grid: string[][] = parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // Tab-separated files are often written with no quoting at all.
      relax_quotes: delimiter === '\t' || firstRows !== undefined,
      trim: delimiter !== '\t',
      to: firstRows,
      skip_records_with_error: firstRows !== undefined,
    });
    return grid.map(cells =>
      cells.map(cell => cell.replace(FORMULA_GUARD, '')),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new InputError(`row ${row} is not valid CSV: ${error.message}`);
  }
}

/** Excel reads UTF-8 only after a byte order mark. */
export const formatCsv = (grid: string[][]): string =>
  stringify(grid, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\n;\t]/,
  });
