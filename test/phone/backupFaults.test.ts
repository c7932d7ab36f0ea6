import { asRefusal } from '../../src/rules/backup/backupError';
import {
  backupFiles,
  backupZip,
  filePathsOf,
  jpegNamed,
  withByteChanged,
  withBzip2Stated,
  zipOf,
} from '../backups';
import { aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { isIos } from '../fakes/state';
import { coverOf, FILE, IN_FILE, installed, ON_PHONE } from './backupExample';
import {
  aJob,
  everythingIn,
  exportZip,
  importZip,
  launchStores,
} from './stores';
import { simulateOnPhone } from './subscription';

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

        // A killed app could not delete its files, and replaced ones wait for an Undo.
        const isTidy = mishap === 'failWrite' && !succeeded;
        const files = isTidy ? shown.files : after.files;
        expect({ ...shown, files }).toEqual(after);
        if (succeeded) {
          expect(after.records.both.memo).toBe('newer');
          expect(after.settings.favouriteTeamId).toBe('chiba-jets');
          expect(coverOf(next, 'both')).toEqual(jpegNamed('photos/both.jpg'));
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

test('a change that takes several statements is undone whole when a later one fails', async () => {
  const stores = await installed(ON_PHONE);
  const before = everythingIn(stores);
  const records = Array.from({ length: 250 }, (_, at) =>
    aRecord({ id: `many-${at}` }),
  );
  const earlier = phone.database.statements.length;

  phone.files.failWrite(2);
  await expect(
    stores.changeLogbook(() => ({ put: { records } })),
  ).rejects.toThrow('disk is full');

  const insert = expect.stringContaining('INTO records');
  expect(phone.database.statements.slice(earlier)).toEqual([
    'BEGIN',
    insert,
    insert,
    'ROLLBACK',
  ]);
  expect(everythingIn(stores)).toEqual(before);
  expect(everythingIn(await launchStores())).toEqual(before);
});

test('a zip with an unknown compression is refused, by name where the system tells', async () => {
  const stores = await installed(ON_PHONE);
  const before = everythingIn(stores);
  await expect(
    importZip(stores, withBzip2Stated(FILE, 'logbook.json'), 'merge'),
  ).rejects.toMatchObject({ reason: isIos ? 'damaged' : 'compression' });
  expect(everythingIn(stores)).toEqual(before);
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
    expect(await exportZip(stores).catch(asRefusal)).toMatchObject({
      reason: 'storage',
    });
    expect(phone.files.temporary()).toEqual([]);
  }
  expect(phone.documents.saved).toEqual([]);
});

test('an import on a full phone blames the storage, not the file', async () => {
  const stores = await installed();
  phone.files.fillDisk();
  expect(await importZip(stores, FILE).catch(asRefusal)).toMatchObject({
    reason: 'storage',
  });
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
    ['badPhoto: both.jpg', zipOf({ ...files, 'both.jpg': Buffer.alloc(0) })],
    [
      'badPhoto: new-thumb.jpg',
      zipOf({ ...files, 'new-thumb.jpg': Buffer.alloc(900, 'text') }),
    ],
    ['newerVersion', backupZip({ version: 3 })],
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
