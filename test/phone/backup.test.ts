import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { arbitraryManifest } from '../arbitraryBackup';
import {
  aDraft,
  backupZip,
  filePathsOf,
  filesIn,
  jpegNamed,
  zipOf,
} from '../backups';
import { aPhoto, aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import {
  coverOf,
  FILE,
  fileBytes,
  IN_FILE,
  installed,
  ON_PHONE,
} from './backupExample';
import {
  aJob,
  everythingIn,
  exportZip,
  importZip,
  launchStores,
} from './stores';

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

test('a replace keeps drafts and link handles, and never writes over a file in use', async () => {
  const stores = await installed({
    ...ON_PHONE,
    records: [],
    drafts: [aDraft('both', [{ ...aPhoto({ id: 'both' }), id: 'another' }])],
  });
  await importZip(stores, FILE, 'replace');

  const { records, drafts, links, settings, files } = everythingIn(
    await launchStores(),
  );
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

test('settings changed after an import are not undone at the next launch', async () => {
  const stores = await installed();
  await importZip(stores, FILE);
  await stores.changeSettings({ favouriteTeamId: 'alvark-tokyo' });
  const { settings } = everythingIn(await launchStores());
  expect(settings.favouriteTeamId).toBe('alvark-tokyo');
});

test.each([
  ['gone', path => phone.files.remove(path)],
  ['empty', path => phone.files.write(path, '')],
])(
  'a photo file that is %s does not block an export, and an older backup brings it back',
  async (_name, lose) => {
    const stores = await installed(ON_PHONE);
    const whole = await exportZip(stores);
    const before = everythingIn(stores);
    lose('photos/own.jpg');
    const lacking = await exportZip(stores);
    await importZip(stores, whole);
    expect(everythingIn(await launchStores())).toEqual(before);

    const reinstalled = await installed();
    await importZip(reinstalled, lacking);
    const { 'photos/own.jpg': lost, ...files } = before.files;
    expect(everythingIn(reinstalled)).toEqual({ ...before, files });
  },
);

describe.each(['merge', 'replace'])(
  'in a %s, a photo that is cut short',
  mode => {
    const contents = { records: [aRecord({ photos: [aPhoto()] })] };
    const cutBy = (bytes: number) => path =>
      jpegNamed(path).subarray(0, -bytes);

    test.each([
      ['in the file replaces no whole one', jpegNamed, cutBy(20), jpegNamed],
      ['on the phone is restored', cutBy(20), jpegNamed, jpegNamed],
      ['in both stays as long as it can', cutBy(10), cutBy(20), cutBy(10)],
    ])('%s', async (_name, onPhone, inFile, kept) => {
      const stores = await installed(contents, onPhone);
      await importZip(stores, backupZip(contents, inFile), mode);
      expect(coverOf(await launchStores(), 'record')).toEqual(
        kept('photos/photo.jpg'),
      );
    });
  },
);

test('a lost photo returns even if this phone keeps it under another name', async () => {
  const photo = aPhoto({ id: 'both', localUri: 'photos/renamed.jpg' });
  const stores = await installed({
    records: [aRecord({ id: 'both', photos: [photo] })],
  });
  phone.files.remove(photo.localUri);
  await importZip(stores, FILE);
  expect(coverOf(stores, 'both')).toEqual(fileBytes('photos/both.jpg'));
  expect(phone.files.read(photo.thumbnailUri)).toEqual(
    jpegNamed(photo.thumbnailUri),
  );
});

test('an export has a version that the first release refuses, since it would drop plans and titles', async () => {
  const { 'logbook.json': json } = filesIn(await exportZip(await installed()));
  expect(JSON.parse(String(json)).version).toBe(2);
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
