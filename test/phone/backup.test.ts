import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { arbitraryManifest } from '../arbitraryBackup';
import {
  aDraft,
  aLiveLink,
  aMovedCard,
  backupFiles,
  backupZip,
  filePathsOf,
  filesIn,
  jpegNamed,
  VERSION_1_EXPORT,
  withByteChanged,
  zipOf,
} from '../backups';
import { aPhoto, aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import {
  aJob,
  everythingIn,
  exportZip,
  importZip,
  launchStores,
  launchSubscribed,
  type Stores,
} from './stores';
import { simulateOnPhone } from './subscription';

const withPhoto = (id: string, fields = {}) =>
  aRecord({ id, photos: [aPhoto({ id })], ...fields });

const ON_PHONE = {
  records: [withPhoto('both'), withPhoto('own')],
  drafts: [aDraft('draft', [aPhoto({ id: 'draft' })])],
  links: [aLiveLink('1', 'own')],
  settings: { language: 'en' as const },
};

const IN_FILE = {
  records: [
    withPhoto('both', { memo: 'newer', updatedAt: '2025-01-01T00:00:00.000Z' }),
    withPhoto('new', { gameDate: '2024-11-02', scheduleGameId: 't-saturday' }),
  ],
  cards: [aMovedCard('new')],
  links: [aLiveLink('2', 'new')],
  settings: { favouriteTeamId: 'chiba-jets' },
};

/** Under the same names as the phone's photos, but with other bytes. */
const fileBytes = (path: string) => jpegNamed(`in the file: ${path}`);
const FILE = backupZip(IN_FILE, fileBytes);

/** A subscriber's new install, holding these contents. It has never been online. */
async function installed(contents = {}, bytesAt = jpegNamed) {
  phone.deleteApp();
  const stores = await launchSubscribed();
  await fill(stores, contents, bytesAt);
  return stores;
}

async function fill(stores: Stores, { settings = {}, ...put }, bytesAt) {
  filePathsOf(put).forEach(path => phone.files.write(path, bytesAt(path)));
  await stores.changeLogbook(() => ({ put }));
  await stores.changeSettings(settings);
}

const coverOf = (stores: Stores, id: string) =>
  phone.files.read(
    stores.useLogbook.getState().records.get(id).photos[0].localUri,
  );

test('for any logbook, import(export(x)) is x, and merging it again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryManifest, async contents => {
      const used = new Set(filePathsOf(contents));
      const first = await installed(contents);
      const before = everythingIn(first);
      expect(Object.keys(before.files)).toHaveLength(used.size);
      const zip = await exportZip(first);
      const second = await installed();
      await importZip(second, zip);
      expect(everythingIn(second)).toEqual(before);
      await importZip(second, zip);
      expect(everythingIn(second)).toEqual(before);
      expect(phone.files.temporary()).toEqual([]);
    }),
    { seed: 10, numRuns: 10 },
  );
});

test('100 records with five photos each, and a manifest of 9 MB, make the round trip', async () => {
  const records = Array.from({ length: 1400 }, (_, at) =>
    aRecord({
      id: `r${at}`,
      memo: '観'.repeat(2000),
      photos: [...(at < 100 ? '12345' : '')].map(digit =>
        aPhoto({ id: `${at}-${digit}` }),
      ),
    }),
  );
  const noise = randomBytes(10_000);
  const bytesAt = (path: string) => Buffer.concat([jpegNamed(path), noise]);
  const shares: number[] = [];
  const zip = await exportZip(
    await installed({ records }, bytesAt),
    aJob(share => shares.push(share)),
  );
  expect(shares[500]).toBeCloseTo(0.5);
  expect(filesIn(zip)['logbook.json'].length).toBeGreaterThan(8 * 1024 * 1024);

  const stores = await installed();
  await importZip(stores, zip);
  expect([...stores.useLogbook.getState().records.values()]).toEqual(records);
  const wrong = filePathsOf({ records }).filter(
    path => !phone.files.read(path)?.equals(bytesAt(path)),
  );
  expect(wrong).toEqual([]);
});

test('an export of version 1 restores whole', async () => {
  const zip = readFileSync(VERSION_1_EXPORT);
  const { 'logbook.json': json, ...photos } = filesIn(zip);
  const { format, version, exportedAt, missingFiles, settings, ...tables } =
    JSON.parse(json.toString());
  const stores = await installed();
  await importZip(stores, zip);

  expect(version).toBe(1);
  expect(stores.useSettings.getState()).toMatchObject(settings);
  for (const [name, rows] of Object.entries<object[]>(tables)) {
    expect(rows).not.toEqual([]);
    const table = stores.useLogbook.getState()[name];
    expect([...table.values()]).toMatchObject(rows);
  }
  for (const [name, bytes] of Object.entries(photos)) {
    expect(phone.files.read(`photos/${name}`)).toEqual(bytes);
  }
});

test('a replace keeps drafts and link handles, and never writes over a file in use', async () => {
  const stores = await installed({
    ...ON_PHONE,
    drafts: [aDraft('both', [aPhoto({ id: 'both' })])],
  });
  await importZip(stores, FILE, 'replace');

  const { records, drafts, links, settings, files } = everythingIn(stores);
  expect(Object.keys(records)).toEqual(['both', 'new']);
  expect(Object.keys(drafts)).toEqual(['both']);
  expect(Object.keys(links)).toHaveLength(2);
  expect(settings).toMatchObject({ ...IN_FILE.settings, language: null });
  expect(coverOf(stores, 'both')).toEqual(fileBytes('photos/both.jpg'));
  expect(phone.files.read('photos/both.jpg')).toEqual(
    jpegNamed('photos/both.jpg'),
  );
  expect(Object.keys(files)).toHaveLength(6);
});

describe.each(['merge', 'replace'])('a %s', mode => {
  test.each(['failWrite', 'killAtWrite'])(
    'is all or nothing under %s, whichever write it is',
    async mishap => {
      const outcomes = new Set();
      let stores = await installed(ON_PHONE);
      for (let nth = 1, reached = true; reached; nth++) {
        const before = everythingIn(stores);
        phone.files[mishap](nth);
        const succeeded = await importZip(stores, FILE, mode).then(
          () => true,
          () => false,
        );
        reached = phone.files.hasFailed();
        outcomes.add(`${reached} ${succeeded}`);
        const shown = everythingIn(stores);
        const next = await launchStores();
        const after = everythingIn(next);

        // A killed app could not delete its files.
        const files = mishap === 'failWrite' ? shown.files : after.files;
        expect({ ...shown, files }).toEqual(after);
        if (succeeded) {
          expect(after.records.both.memo).toBe('newer');
          expect(after.settings.favouriteTeamId).toBe('chiba-jets');
          expect(coverOf(next, 'both')).toEqual(fileBytes('photos/both.jpg'));
          expect(Object.keys(after.files)).toHaveLength(
            mode === 'merge' ? 8 : 6,
          );
          stores = await installed(ON_PHONE);
        } else {
          expect(after).toEqual(before);
          stores = next;
        }
      }
      expect([...outcomes]).toEqual(['true false', 'true true', 'false true']);
    },
  );
});

test('settings changed after an import are not undone at the next launch', async () => {
  const stores = await installed();
  await importZip(stores, FILE);
  await stores.changeSettings({ favouriteTeamId: 'alvark-tokyo' });
  const { settings } = everythingIn(await launchStores());
  expect(settings.favouriteTeamId).toBe('alvark-tokyo');
});

test("the launch's sweep spares the photos of an import that is under way", async () => {
  const stores = await installed();
  const sweeps: Promise<void>[] = [];
  const job = aJob(() => sweeps.push(stores.tidyPhotos()));
  await importZip(stores, FILE, 'merge', job);
  await Promise.all(sweeps);
  expect(phone.files.documents()).toEqual(filePathsOf(IN_FILE).sort());
});

test('a cancel at any point of an export or import leaves no trace', async () => {
  const stores = await installed(ON_PHONE);
  const before = everythingIn(stores);
  const cancelledAt = (nth: number) => {
    const control = new AbortController();
    const onProgress = () => --nth === 0 && control.abort();
    return { signal: control.signal, onProgress };
  };
  for (let nth = 1; nth <= 7; nth++) {
    await expect(exportZip(stores, cancelledAt(nth))).rejects.toThrow(
      'cancelled',
    );
    await expect(
      importZip(stores, FILE, 'replace', cancelledAt(nth)),
    ).rejects.toThrow('cancelled');
    expect(everythingIn(stores)).toEqual(before);
    expect(phone.files.temporary()).toEqual([]);
  }
  expect(stores.useSettings.getState().lastExportAt).toBeNull();
});

test('an export that fills the disk is never offered as a backup', async () => {
  const stores = await installed(ON_PHONE);
  for (const nth of [1, 2]) {
    phone.files.failWrite(nth);
    await expect(exportZip(stores)).rejects.toThrow(/ENOENT|ENOSPC|open zip/);
    expect(phone.files.temporary()).toEqual([]);
  }
  expect(phone.documents.saved).toEqual([]);
});

test('a lost photo does not block an export, and an older backup brings it back', async () => {
  const stores = await installed(ON_PHONE);
  const whole = await exportZip(stores);
  const before = everythingIn(stores);
  phone.files.remove('photos/own.jpg');
  const lacking = await exportZip(stores);
  await importZip(stores, whole);
  expect(everythingIn(stores)).toEqual(before);

  const reinstalled = await installed();
  await importZip(reinstalled, lacking);
  const { 'photos/own.jpg': lost, ...files } = before.files;
  expect(everythingIn(reinstalled)).toEqual({ ...before, files });
});

test('a bad file is refused with its cause, and changes nothing', async () => {
  const stores = await installed(ON_PHONE);
  const before = everythingIn(stores);
  const files = backupFiles(IN_FILE);
  const { 'new.jpg': photo, ...lacking } = files;
  for (const [refusal, zip] of [
    ['notZip', Buffer.alloc(0)],
    ['notZip', photo],
    ['damaged', FILE.subarray(0, -30)],
    ['damaged', withByteChanged(FILE, 'new-thumb.jpg')],
    ['foreign', zipOf({ 'new.jpg': photo })],
    ['unsafePath: ../x.jpg', zipOf({ ...files, '../x.jpg': photo })],
    ['missingPhoto: new.jpg', zipOf(lacking)],
    ['newerVersion', backupZip({ version: 2 })],
    ['notUtf8', zipOf({ 'logbook.json': Buffer.from([0x8f, 0x9f]) })],
  ] as const) {
    await expect(importZip(stores, zip, 'replace')).rejects.toThrow(refusal);
    expect(everythingIn(stores)).toEqual(before);
    expect(phone.files.temporary()).toEqual([]);
  }
  const huge = { size: 2 ** 36, fetch: jest.fn() };
  await expect(stores.openBackup(huge, aJob())).rejects.toThrow('tooLarge');
  expect(huge.fetch).not.toHaveBeenCalled();
});

test.each([
  ['macOS', '観戦帳/', '__MACOSX/観戦帳/._logbook.json'],
  ['Windows', 'backup (1)\\', 'backup (1)\\Thumbs.db'],
])('an export zipped again on %s imports', async (_system, folder, extra) => {
  const first = await installed(ON_PHONE);
  const before = everythingIn(first);
  const moved = Object.entries(filesIn(await exportZip(first))).map(
    ([name, bytes]) => [folder + name, bytes],
  );
  const stores = await installed();
  await importZip(
    stores,
    zipOf({ [extra]: Buffer.from('?'), ...Object.fromEntries(moved) }),
  );
  expect(everythingIn(stores)).toEqual(before);
});

test('restored records take the results that were published since', async () => {
  const stores = await installed();
  network.publish(await contentOf());
  await stores.downloadContent();
  const unscored = aRecord({ homeScore: null, awayScore: null });
  await importZip(stores, backupZip({ records: [unscored] }));
  expect(everythingIn(stores).records.record).toEqual(aRecord());
});

test('no file grants a subscription, and without one nothing goes in or out', async () => {
  const stores = await installed();
  const entitlement = stores.useSubscription.getState().entitlement;
  const forged = { isSubscriber: true, entitlement };
  await importZip(stores, backupZip({ ...forged, settings: forged as object }));
  await simulateOnPhone('lapse');

  const lapsed = await launchStores();
  expect(lapsed.useSettings.getState()).not.toHaveProperty('isSubscriber');
  await expect(importZip(lapsed, FILE)).rejects.toThrow('subscription');
  await expect(exportZip(lapsed)).rejects.toThrow('subscription');
});
