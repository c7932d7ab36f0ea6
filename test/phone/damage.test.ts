import { aDraft, aLiveLink, filePathsOf, filesIn } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { FILE, installed, ON_PHONE } from './backupExample';
import {
  everythingIn,
  exportZip,
  importZip,
  launchStores,
  settle,
  shareCard,
  type Stores,
} from './stores';

const damageIn = (stores: Stores) => [
  ...stores.useLogbook.getState().damage.values(),
];

const rewrite = (table: string, id: string, expression: string) =>
  phone.database.sqlite
    .prepare(`UPDATE ${table} SET body = ${expression} WHERE id = ?`)
    .run(id);

const cutShort = (table: string, id: string) =>
  rewrite(table, id, 'substr(body, 1, 60)');

const manifestIn = (zip: Buffer) =>
  JSON.parse(String(filesIn(zip)['logbook.json']));

const manyRecords = (length: number) =>
  Array.from({ length }, (_, at) =>
    aRecord({
      id: `r${at}`,
      photos: at % 100 === 7 ? [aPhoto({ id: `p${at}` })] : [],
    }),
  );

describe('settings', () => {
  test.each(['', '{"language":"e', 'null', '[]'])(
    'stored as "%s" open as the defaults, and are reported once',
    async text => {
      await installed(ON_PHONE);
      phone.storage.values.set('settings', text);
      await launchStores();
      const stores = await launchStores();
      expect(stores.useLogbook.getState().records.size).toBe(2);
      expect(stores.useSettings.getState().language).toBeNull();
      expect(damageIn(stores)).toMatchObject([{ source: 'settings', text }]);
    },
  );

  test('do not go back to those of an import that was undone', async () => {
    const undo = await importZip(await installed(ON_PHONE), FILE, 'replace');
    await undo();
    phone.storage.values.set('settings', '');
    await launchStores();
    expect(
      everythingIn(await launchStores()).settings.favouriteTeamId,
    ).toBeNull();
  });

  test('lose only the field that is bad', async () => {
    await installed();
    phone.storage.values.set(
      'settings',
      '{"language":"en","home":{"lat":999}}',
    );
    const stores = await launchStores();
    expect(stores.useSettings.getState()).toMatchObject({
      language: 'en',
      home: null,
    });
  });
});

describe('a row', () => {
  test('that is cut short is kept aside with its photos, while 1,999 open and export', async () => {
    const records = manyRecords(2000);
    await installed({ records });
    cutShort('records', 'r7');
    await launchStores();
    const stores = await launchStores();

    expect(stores.useLogbook.getState().records.size).toBe(1999);
    expect(manifestIn(await exportZip(stores)).records).toHaveLength(1999);
    expect(damageIn(stores)).toMatchObject([
      {
        rowId: 'r7',
        mended: false,
        text: JSON.stringify(records[7]).slice(0, 60),
      },
    ]);
    expect(await stores.findOrphanFiles()).toEqual([
      'photos/p7-thumb.jpg',
      'photos/p7.jpg',
    ]);
  });

  test.each([
    ['$.createdAt', { createdAt: expect.any(String) }],
    ['$.favouriteSide', { favouriteSide: null }],
    ['$.photos[0].width', { photos: [aPhoto({ id: 'b' })] }],
  ])('with a bad %s opens and exports without it', async (field, mended) => {
    const record = aRecord({
      memo: '逆転',
      photos: [aPhoto({ id: 'a' }), aPhoto({ id: 'b' })],
    });
    await installed({ records: [record] });
    rewrite('records', 'record', `json_set(body, '${field}', 'bad')`);
    const stores = await launchStores();
    expect(damageIn(stores)).toMatchObject([{ mended: true }]);
    expect(phone.files.documents()).toHaveLength(4);

    const zip = await exportZip(stores);
    const other = await installed();
    await importZip(other, zip);
    expect(everythingIn(other).records.record).toEqual({
      ...record,
      ...mended,
    });
  });

  test('whose id has changed can still be deleted', async () => {
    await installed({ records: [aRecord()] });
    rewrite('records', 'record', "json_set(body, '$.id', 'recorX')");
    await (await launchStores()).deleteRecords(['recorX']);
    expect(everythingIn(await launchStores()).records).toEqual({});
  });

  test('is set aside by the next write if the disk was full at launch', async () => {
    await installed(ON_PHONE);
    cutShort('records', 'own');
    phone.database.failNext();
    const stores = await launchStores();
    expect(damageIn(stores)).toHaveLength(1);
    await stores.saveRecord('own', aRecord());

    const next = await launchStores();
    expect(damageIn(next)).toEqual(damageIn(stores));
    expect(everythingIn(next).records).toHaveProperty('own');
  });

  test('keeps the photo that it shares with a draft when the draft is discarded', async () => {
    const photos = [aPhoto()];
    await installed({
      records: [aRecord({ photos })],
      drafts: [aDraft('record', photos)],
    });
    cutShort('records', 'record');
    await (await launchStores()).deleteDraft('record');
    await launchStores();
    expect(phone.files.documents()).toHaveLength(2);
  });

  test('that the reader would not accept is never written', async () => {
    const stores = await installed();
    await expect(
      stores.saveRecord(
        'a',
        aRecord({ gameDate: '2024/11', scheduleGameId: null }),
      ),
    ).rejects.toThrow('gameDate');
    expect(everythingIn(await launchStores())).toMatchObject({
      records: {},
      damage: {},
    });
  });
});

describe('the database file', () => {
  test.each([
    ['emptied', () => Buffer.alloc(0)],
    ['overwritten', (file: Buffer) => Buffer.alloc(file.length, 'x')],
  ])(
    '%s: the app opens, no launch deletes a photo, and a backup brings the rest back',
    async (_name, spoil) => {
      const first = await installed(ON_PHONE);
      const before = everythingIn(first);
      const zip = await exportZip(first);
      phone.database.replaceFile(spoil(phone.database.sqlite.serialize()));

      await (await launchStores()).saveDraft(aDraft('later'));
      const stores = await launchStores();
      expect(everythingIn(stores).drafts).toHaveProperty('later');
      expect(damageIn(stores)).toMatchObject([{ source: 'database' }]);
      expect(await stores.findOrphanFiles()).toEqual(
        filePathsOf(ON_PHONE).sort(),
      );

      await importZip(stores, zip);
      expect(everythingIn(stores)).toMatchObject({ records: before.records });
      expect(everythingIn(stores).files).toEqual(before.files);
      expect(await stores.findOrphanFiles()).toEqual([]);
    },
  );

  test.each([
    [
      'a page of zeros',
      (file: Buffer) => {
        const page = Math.floor(file.indexOf('{"id":"r150"') / 4096) * 4096;
        return file.fill(0, page, page + 4096);
      },
    ],
    ['its end cut off', (file: Buffer) => file.subarray(0, -2 * 4096)],
  ])('with %s loses only the rows that were there', async (_name, spoil) => {
    await installed({
      records: manyRecords(300),
      links: [aLiveLink('1', 'r0')],
    });
    phone.database.replaceFile(spoil(phone.database.sqlite.serialize()));
    const { records, links } = (await launchStores()).useLogbook.getState();
    expect(records.size).toBeGreaterThanOrEqual(280);
    expect(records.size).toBeLessThan(300);
    expect(links.size).toBe(1);

    // Even without the note of which file took over.
    phone.storage.values.delete('database-file');
    const stores = await launchStores();
    expect(stores.useLogbook.getState().records).toEqual(records);
    expect(damageIn(stores)).toMatchObject([{ source: 'database' }]);
    expect(phone.files.documents()).toHaveLength(6);
  });

  test('that has silently lost its rows costs no photo', async () => {
    await installed(ON_PHONE);
    phone.database.sqlite.exec('DELETE FROM records; DROP TABLE drafts');
    await launchStores();
    expect(await (await launchStores()).findOrphanFiles()).toHaveLength(6);
  });

  test('is not given up for an error that may pass', async () => {
    const before = everythingIn(await installed(ON_PHONE));
    phone.database.failNext(/quick_check/);
    await expect(launchStores()).rejects.toThrow('I/O');
    expect(everythingIn(await launchStores())).toEqual(before);
  });
});

test('deleting the damaged data frees its photos, revokes its link and leaves the rest', async () => {
  const link = await shareCard(
    await installed({ records: ON_PHONE.records }),
    'both',
  );
  cutShort('records', 'own');
  cutShort('links', link.id);
  const stores = await launchStores();
  expect(network.publicCards.size).toBe(1);

  await stores.deleteDamage(await stores.findOrphanFiles());
  await settle();
  expect(damageIn(stores)).toEqual([]);
  expect(phone.files.documents()).toEqual([
    'photos/both-thumb.jpg',
    'photos/both.jpg',
  ]);
  expect(network.publicCards.size).toBe(0);
});
