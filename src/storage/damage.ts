import { newId } from '@/device/system/ids';
import {
  applyChange,
  EMPTY_LOGBOOK,
  photosTouchedBy,
} from '@/rules/records/logbookChange';
import {
  photoPaths,
  type Damage,
  type Logbook,
  type LogbookChange,
  type TableName,
} from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import { readRow, upgradedDrafts, type StoredRow } from './reader';

const PHOTO_PATHS = /photos\/[\w-]+\.jpg/g;

export const damageTo = (source: string, text = ''): Damage => ({
  id: newId(),
  source,
  rowId: '',
  text,
  mended: false,
  files: text.match(PHOTO_PATHS) ?? [],
  foundAt: new Date().toISOString(),
  seen: false,
});

const byTable = <Item extends { table: TableName }, Value>(
  items: Item[],
  valueOf: (item: Item) => Value | undefined,
) =>
  Object.fromEntries(
    [...groupBy(items, ({ table }) => table)].map(([table, group]) => [
      table,
      group.flatMap(item => valueOf(item) ?? []),
    ]),
  );

/** The logbook that the rows hold, and the change that upgrades them on disk and sets the damaged ones aside. */
export function sortOutRows(rows: StoredRow[]): {
  logbook: Logbook;
  repair: LogbookChange;
} {
  const readings = rows.map(row => ({ ...row, ...readRow(row) }));
  const readable = applyChange(EMPTY_LOGBOOK, {
    put: byTable(readings, ({ value }) => value),
  });
  const damaged = readings.filter(reading => reading.damaged);
  const damage = damaged.map(({ table, id, body, value }): Damage => {
    const found = damageTo(table, body);
    // A record shares photos with its draft, and a cut-short text may no longer name them.
    const shared = photosTouchedBy(readable, {
      remove: { records: [id], drafts: [id], plans: [id] },
    });
    return {
      ...found,
      rowId: id,
      mended: value !== undefined,
      files: [...new Set([...found.files, ...shared.flatMap(photoPaths)])],
    };
  });
  const opened = applyChange(readable, { put: { damage } });
  const mended: LogbookChange['put'] = byTable(damaged, ({ value }) => value);
  const drafts = [...(mended.drafts ?? []), ...upgradedDrafts(opened)];
  return {
    logbook: applyChange(opened, { put: { drafts } }),
    repair: {
      remove: byTable(damaged, ({ id }) => id),
      put: { ...mended, drafts, damage },
    },
  };
}
