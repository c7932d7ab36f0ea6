import { mapValues } from 'es-toolkit';

import { InputError, messageOf } from '../errors';
import { spreadsheetMoment } from './dates';

/** A zip archive, as .xlsx is, or the container of an .xls or of a workbook with a password. */
export const isWorkbook = (bytes: Buffer): boolean =>
  ['504b0304', 'd0cf11e0'].includes(bytes.toString('hex', 0, 4));

/** Each sheet's cells, as the text that a CSV file would hold. */
export async function readWorkbook(bytes: Buffer) {
  // Most installations have no workbook, and need not load the libraries.
  const readExcelFile: typeof import('read-excel-file/node').default = require('read-excel-file/node');
  try {
    const sheets = await readExcelFile(withErrorsAsText(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map(cells => cells.map(cellText)),
    }));
  } catch (error) {
    throw new InputError(
      `cannot be read as a workbook (${messageOf(error)}): save it as .xlsx with no password, or as CSV`,
    );
  }
}

/** read-excel-file reads a failed formula as an empty cell, which would pass as "unknown". */
function withErrorsAsText(workbook: Buffer): Buffer {
  const { unzipSync, zipSync }: typeof import('fflate') = require('fflate');
  const parts = unzipSync(workbook, {
    filter: ({ name }) => /\.(xml|rels)$/.test(name),
  });
  const retyped = mapValues(parts, xml =>
    Buffer.from(String(Buffer.from(xml)).replaceAll(' t="e"', ' t="str"')),
  );
  return Buffer.from(zipSync(retyped, { level: 0 }));
}

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const moment = spreadsheetMoment(value.getTime());
  // A time with no day is stored as a moment of the workbook's first day, in 1899 or 1904.
  return moment < '1905' ? moment.slice(-5) : moment.replace(' 00:00', '');
}
