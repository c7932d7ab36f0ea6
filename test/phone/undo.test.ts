import { formOf } from '../../src/rules/records/recordForm';
import { aDraft, aLiveLink, aMovedCard, backupZip } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { FILE, installed, ON_PHONE } from './backupExample';
import { everythingIn, importZip, launchStores } from './stores';

const photos = [aPhoto({ id: 'a' }), aPhoto({ id: 'b' })];
const RECORD = aRecord({ photos, memo: '逆転' });
const LOGBOOK = {
  records: [RECORD],
  drafts: [
    {
      ...aDraft('record', [...photos, aPhoto({ id: 'c' })]),
      base: formOf(RECORD),
    },
  ],
  cards: [aMovedCard('record')],
  links: [aLiveLink('1', 'record')],
};

test.each([
  ['record', stores => stores.deleteRecords(['record'])],
  ['draft', stores => stores.deleteDraft('record')],
])('a deleted %s returns whole with Undo', async (_name, remove) => {
  const stores = await installed(LOGBOOK);
  const before = everythingIn(stores);
  const undo = await remove(stores);
  expect(everythingIn(stores).drafts).toEqual({});
  await stores.releasePhotos(LOGBOOK.drafts[0].form.photos);

  phone.database.failNext();
  await expect(undo()).rejects.toThrow();
  await Promise.all([undo(), undo()]);
  expect(everythingIn(stores)).toEqual(before);
  expect(everythingIn(await launchStores())).toEqual(before);
});

test('without Undo, the next launch deletes its photos', async () => {
  await (await installed(LOGBOOK)).deleteRecords(['record']);
  await launchStores();
  expect(phone.files.documents()).toEqual([]);
});

test('the next launch deletes a photo that an editor added and never stored', async () => {
  const stores = await installed();
  const keep = () =>
    require('@/storage/photoFiles').keepPhoto({
      uri: phone.files.writeTemporary('picked.jpg', jpegPhoto()),
      libraryUri: null,
    });
  const saved = await keep();
  await keep();
  await stores.saveRecord('a', aRecord({ photos: [saved] }));
  await stores.tidyPhotos();
  expect(phone.files.documents()).toHaveLength(4);
  await launchStores();
  expect(phone.files.documents()).toEqual([saved.thumbnailUri, saved.localUri]);
});

test('Undo does not overwrite what the fan has saved since', async () => {
  const stores = await installed(LOGBOOK);
  const undo = await stores.deleteRecords(['record']);
  await stores.saveRecord('record', aRecord({ memo: 'later' }));
  await undo();
  expect(everythingIn(stores).records.record.memo).toBe('later');
});

test('a deleted draft returns even if its record has been edited since', async () => {
  const stores = await installed(LOGBOOK);
  const undo = await stores.deleteDraft('record');
  await stores.amendRecord('record', record => ({ ...record, memo: 'later' }));
  await undo();
  expect(everythingIn(stores)).toMatchObject({
    records: { record: { memo: 'later' } },
    drafts: { record: LOGBOOK.drafts[0] },
  });
});

test('Undo after Replace brings back the records, photos and settings, and keeps every link handle', async () => {
  const stores = await installed({ ...ON_PHONE, cards: [aMovedCard('own')] });
  const before = everythingIn(stores);
  const undo = await importZip(stores, FILE, 'replace');
  const { links, records } = everythingIn(stores);
  expect(Object.keys(records)).toEqual(['both', 'new']);
  await undo();
  expect(everythingIn(stores)).toEqual({ ...before, links });
  expect(everythingIn(await launchStores())).toEqual({ ...before, links });
});

async function afterBatch() {
  const stores = await installed();
  network.publish(await contentOf());
  await stores.downloadContent();
  const batch = await stores.recordGames({
    gameIds: ['t-saturday', 't-sunday'],
    arenas: new Map(),
    favouriteTeamId: null,
    today: '2027-01-06',
  });
  return { stores, batch };
}

test.each([
  ['photo', { records: [aRecord({ photos })] }],
  ['memo', { records: [aRecord({ memo: '逆転' })] }],
])(
  "a batch's Undo leaves a record to which a merge has brought an older %s",
  async (_name, contents) => {
    const { stores, batch } = await afterBatch();
    await importZip(stores, backupZip(contents));
    await stores.undoRecordGames(batch.created);
    expect(Object.values(everythingIn(stores).records)).toMatchObject([
      { scheduleGameId: 't-sunday' },
    ]);
  },
);

test("adding stamps is no edit, so a batch's Undo still removes its records", async () => {
  const { stores, batch } = await afterBatch();
  await new Promise(resolve => setTimeout(resolve, 2));
  await stores.cheerFor('chiba-jets');
  expect(Object.values(everythingIn(stores).records)).toEqual(
    batch.created.map(record => ({ ...record, favouriteSide: 'away' })),
  );
  expect(await stores.undoRecordGames(batch.created)).toBe(0);
  expect(everythingIn(stores).records).toEqual({});
});

test('saving a record as it was is no edit', async () => {
  const stores = await installed(LOGBOOK);
  const [record] = LOGBOOK.records;
  await stores.saveRecord(record.id, record);
  expect(everythingIn(stores).records).toEqual({ record });
  expect(everythingIn(stores).drafts).toEqual({});
});
