import path from 'node:path';

/** `row` counts as a spreadsheet does: from 1, with blank rows. */
export type Place = { file: string; row?: number; column?: string };

export type Finding = Place & { cause: string };

/** Faults stop a publication or an import. Notes are only printed. */
export type Findings = { faults: Finding[]; notes: Finding[] };

export const noFindings = (): Findings => ({ faults: [], notes: [] });

/** The shorter of a file's absolute and relative paths. */
export function shortPath(file: string): string {
  if (!path.isAbsolute(file)) return file;
  const relative = path.relative(process.cwd(), file) || '.';
  return relative.length < file.length ? relative : file;
}

export function describePlace({ file, row, column }: Place): string {
  return [shortPath(file), row && `row ${row}`, column && `column ${column}`]
    .filter(Boolean)
    .join(', ');
}

export const describeFinding = (finding: Finding): string =>
  `${describePlace(finding)}: ${finding.cause}`;

export const describeNote = (note: Finding): string =>
  `Note: ${describeFinding(note)}`;

/** A cell's text for a message: short, on one line and with no terminal codes. */
export const quote = (text: string): string =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
