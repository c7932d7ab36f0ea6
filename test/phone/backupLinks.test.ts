import { aLiveLink, backupZip } from '../backups';
import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import {
  everythingIn,
  exportZip,
  importZip,
  launchSubscribed,
  launchStores,
  settle,
  shareCard,
  type Stores,
} from './stores';

const listedIn = (stores: Stores) => [
  ...stores.useLogbook.getState().links.keys(),
];

/** An export of two links, one of which has been revoked since. */
async function exportThenRevoke() {
  const stores = await launchSubscribed();
  await stores.saveRecord('a', aRecord());
  await stores.saveRecord('b', aRecord());
  const revoked = await shareCard(stores, 'a');
  const kept = await shareCard(stores, 'b');
  const zip = await exportZip(stores);
  await stores.revokeLinks([revoked]);
  return { zip, revoked, kept };
}

test.each(['merge', 'replace'])(
  'a %s does not list a link that this phone has revoked, even offline',
  async mode => {
    const { zip, kept } = await exportThenRevoke();
    network.setOnline(false);
    const stores = await launchStores();
    await importZip(stores, zip, mode);
    expect(listedIn(stores)).toEqual([kept.id]);
  },
);

test('a new phone asks the server once about each imported link, when it can', async () => {
  const { zip, revoked, kept } = await exportThenRevoke();
  phone.deleteApp();
  network.setOnline(false);
  await importZip(await launchSubscribed(), zip);
  await settle();

  network.setOnline(true);
  const stores = await launchStores();
  const sync = async () => {
    stores.syncLinks();
    await settle();
  };
  network.willReply({ status: 503 });
  await sync();
  expect(listedIn(stores).sort()).toEqual([revoked.id, kept.id].sort());

  const asked = network.requests.length;
  await sync();
  await sync();
  expect(listedIn(stores)).toEqual([kept.id]);
  expect(network.requests).toHaveLength(asked + 2);
});

test("only the app's own server is asked, and a link that it does not know keeps its handle", async () => {
  const stores = await launchSubscribed();
  const link = { ...aLiveLink('1', 'a'), url: 'https://other.example/x/c/1' };
  await importZip(stores, backupZip({ links: [link] }));
  await settle();
  expect(network.requests).toMatchObject([{ method: 'head', url: '/c/1' }]);
  expect(listedIn(stores)).toEqual([link.id]);
});

test('a database of version 1 opens whole, and can note a revocation', async () => {
  const first = await launchSubscribed();
  await first.saveRecord('a', aRecord());
  const link = await shareCard(first, 'a');
  const before = everythingIn(first);
  const { sqlite } = phone.database;
  const tables = sqlite
    .prepare(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid",
    )
    .pluck()
    .all();
  for (const later of tables.slice(tables.indexOf('revokedLinks'))) {
    sqlite.exec(`DROP TABLE ${later}`);
  }
  sqlite.exec('PRAGMA user_version = 1');

  const stores = await launchStores();
  expect(everythingIn(stores)).toEqual(before);
  expect(await stores.revokeLinks([link])).toBe(true);
});
