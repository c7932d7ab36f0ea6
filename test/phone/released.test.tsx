import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formOf } from '../../src/rules/records/recordForm';
import { aDraft, backupZip, filesIn, VERSION_1_EXPORT } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { launchApp } from './app';
import { installed } from './backupExample';
import { openForm } from './model/belongings';
import {
  everythingIn,
  exportZip,
  importZip,
  launchStores,
  type Stores,
} from './stores';

const released = (name: string) => path.join(__dirname, '../released', name);

/** Puts the released app's files on the phone, and gives what they hold. */
function installReleased() {
  phone.database.replaceFile(readFileSync(released('device/logbook.db')));
  const values = JSON.parse(
    readFileSync(released('device/async-storage.json'), 'utf8'),
  );
  phone.storage.values = new Map(Object.entries(values));
  const photos = readdirSync(released('device/photos')).map(
    name => [name, readFileSync(released(`device/photos/${name}`))] as const,
  );
  photos.forEach(([name, bytes]) => phone.files.write(`photos/${name}`, bytes));
  const column = (sql: string) =>
    phone.database.sqlite.prepare(sql).pluck().all();
  const tables = column(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  ).map(name => [
    name,
    Array.from(column(`SELECT body FROM ${name}`), body => JSON.parse(body)),
  ]);
  return {
    tables: Object.fromEntries(tables),
    settings: JSON.parse(values.settings),
    photos: Object.fromEntries(photos),
  };
}

/** Matches a value that has all of this one, in order. Later versions add fields, and parts to layouts. */
function expectKept(actual, stored) {
  if (stored === null || typeof stored !== 'object') {
    return expect(actual).toBe(stored);
  }
  const kept = stored[0]?.part
    ? actual.filter(({ part }) => stored.some(old => old.part === part))
    : actual;
  expect(kept.length).toBe(stored.length);
  Object.keys(stored).forEach(key => expectKept(kept[key], stored[key]));
}

function expectWhole(stores: Stores, { tables, settings, photos }) {
  const logbook = stores.useLogbook.getState();
  expect([...logbook.damage.values()]).toEqual([]);
  expectKept(stores.useSettings.getState(), settings);
  // The release dated a badge by its day of entry, which is not kept.
  const badges = tables.badges.map(({ id, arenaIds }) => ({ id, arenaIds }));
  for (const [name, rows] of Object.entries({ ...tables, badges })) {
    expectKept([...logbook[name].values()], rows);
  }
  for (const [name, bytes] of Object.entries(photos)) {
    expect(phone.files.read(`photos/${name}`)).toEqual(bytes);
  }
}

test("the released app's device opens whole, offline, at every launch", async () => {
  const stored = installReleased();
  network.setOnline(false);
  expect(stored.tables.records).toHaveLength(5);
  expectWhole(await launchStores(), stored);

  const stores = await launchStores();
  expectWhole(stores, stored);
  expect(stores.isSubscriber()).toBe(true);
  expect(stores.useContent.getState().catalog.games.size).toBe(14);
  expect(await stores.findOrphanFiles()).toEqual([]);
});

test('all of it survives an export by this version, with the records that the editor now refuses', async () => {
  installReleased();
  network.setOnline(false);
  const upgraded = await launchStores();
  await upgraded.updateFromContent();
  const before = everythingIn(upgraded);
  const zip = await exportZip(upgraded);
  const stores = await installed();
  await importZip(stores, zip);
  expect(everythingIn(stores)).toEqual(before);
});

describe('an unsaved edit, which the release stored without a base,', () => {
  const record = aRecord({ memo: 'Grate game', photos: [aPhoto()] });
  const edit = { memo: 'Great game', photos: [aPhoto({ id: 'better' })] };
  const contents = {
    records: [record],
    drafts: [{ ...aDraft(record.id), form: { ...formOf(record), ...edit } }],
  };

  test('opens as it was left, also after a merge of its own export', async () => {
    await installed(contents);
    const stores = await launchStores();
    expect(openForm(stores, record.id).form).toMatchObject(edit);
    await importZip(stores, backupZip(contents));
    expect(openForm(await launchStores(), record.id).form).toMatchObject(edit);
  });

  test('removes nothing from a record that an import may have added to', async () => {
    await importZip(await installed(), backupZip(contents));
    expect(openForm(await launchStores(), record.id).form.memo).toBe(
      'Grate game\n\nGreat game',
    );
  });
});

test('its records and its moved card show, and its badges take the day of their game', async () => {
  const { tables } = installReleased();
  const app = await launchApp();
  await app.tapId(`record-row-${tables.cards[0].id}`);
  await app.screen.findByText(/初めての秋田遠征/);
  await app.tap('Make card');
  expect(await app.screen.findByTestId('card-editor')).toBeTruthy();
  expect(app.logbook().badges.get('region-tohoku').unlockedAt).toBe(
    '2024-11-03T00:00:00.000Z',
  );
});

test.each([released('export.zip'), VERSION_1_EXPORT])(
  'export %# of version 1 restores whole',
  async file => {
    const zip = readFileSync(file);
    const { 'logbook.json': json, ...photos } = filesIn(zip);
    const { format, version, exportedAt, missingFiles, settings, ...tables } =
      JSON.parse(json.toString());
    network.setOnline(false);
    const stores = await installed();
    await importZip(stores, zip);

    expect(version).toBe(1);
    expect(Object.values(tables)).not.toContainEqual([]);
    expectWhole(stores, { tables, settings, photos });
  },
);
