import { isEqual, sumBy } from 'es-toolkit';

import { counted, quote } from './findings';
import type { Content } from './load';

const KINDS = ['team', 'arena', 'game'] as const;
const MAX_LISTED = 20;

type Entry = Content[keyof Content][number];

/** For each kind, a line for each row. */
export type Changes = {
  kind: (typeof KINDS)[number];
  added: string[];
  changed: string[];
  removed: string[];
}[];

type Action = 'added' | 'changed' | 'removed';

export function findChanges(before: Content, after: Content): Changes {
  return KINDS.map(kind => {
    const rest = new Map<string, Entry>(
      before[`${kind}s`].map(row => [row.id, row]),
    );
    const added: string[] = [];
    const changed: string[] = [];
    for (const row of after[`${kind}s`]) {
      const old = rest.get(row.id);
      rest.delete(row.id);
      if (!old) added.push(describeRow(row));
      else if (!isEqual(old, row))
        changed.push(`${row.id}: ${describeFields(old, row)}`);
    }
    return {
      kind,
      added,
      changed,
      removed: [...rest.values()].map(describeRow),
    };
  });
}

export const countOf = (changes: Changes, ...actions: Action[]): number =>
  sumBy(changes, lines => sumBy(actions, action => lines[action].length));

/** Such as "1 team, 30 games". Empty if there are none. */
export const summarise = (changes: Changes, action: Action): string =>
  changes
    .filter(lines => lines[action].length > 0)
    .map(lines => counted(lines[action].length, lines.kind))
    .join(', ');

export const describeChanges = (changes: Changes): string[] =>
  (['added', 'changed', 'removed'] as const).flatMap(action => {
    const lines = changes.flatMap(each => each[action]);
    if (lines.length === 0) return [];
    // A season's new games need no list.
    const listed = action === 'added' && lines.length > MAX_LISTED ? [] : lines;
    return [`  ${action} ${summarise(changes, action)}`, ...listSome(listed)];
  });

export const listSome = (lines: string[]): string[] =>
  lines
    .slice(0, MAX_LISTED)
    .concat(
      lines.length > MAX_LISTED ? `and ${lines.length - MAX_LISTED} more` : [],
    )
    .map(line => `    ${line}`);

const describeRow = (row: Entry) =>
  'name' in row
    ? `${row.id}: ${quote(row.name)}`
    : `${row.id}: ${row.date} ${row.homeTeamId} v ${row.awayTeamId}`;

function describeFields(
  before: Record<string, unknown>,
  after: Record<string, unknown>,
) {
  const show = (value: unknown) =>
    typeof value === 'string' ? quote(value) : String(value ?? 'none');
  return Object.keys({ ...before, ...after })
    .filter(field => !isEqual(before[field], after[field]))
    .map(field =>
      Array.isArray(before[field] ?? after[field])
        ? field
        : `${field} ${show(before[field])} → ${show(after[field])}`,
    )
    .join(', ');
}
