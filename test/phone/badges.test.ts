import { readFileSync } from 'node:fs';
import path from 'node:path';

import { aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { importZip, launchStores, launchSubscribed } from './stores';

const badgesIn = stores =>
  [...stores.useLogbook.getState().badges.keys()].sort();

test('badges are stored with the change that earns them, or not at all', async () => {
  const content = await contentOf();
  const hokkaido = content.arenas.filter(({ region }) => region === 'hokkaido');
  const records = hokkaido.map(({ id, name }) =>
    aRecord({ id, arenaId: `local:${name}`, scheduleGameId: null }),
  );
  let stores = await launchStores();
  const addAll = () => stores.changeLogbook(() => ({ put: { records } }));
  phone.files.failWrite(2);
  await expect(addAll()).rejects.toThrow();
  stores = await launchStores();
  expect(stores.useLogbook.getState().records.size).toBe(0);
  expect(badgesIn(stores)).toEqual([]);

  await addAll();
  expect(badgesIn(stores)).toEqual(['first-game']);

  // The first download links the typed names.
  network.publish(content);
  await stores.downloadContent();
  await stores.updateFromContent();
  expect(badgesIn(await launchStores())).toEqual([
    'first-game',
    'region-hokkaido',
  ]);

  stores = await launchStores();
  await stores.deleteRecords([hokkaido[0].id]);
  expect(badgesIn(await launchStores())).toEqual(['first-game']);
});

test('a badge is stored with the day of its game, also one that an export dates by its day of entry', async () => {
  network.setOnline(false);
  const stores = await launchSubscribed();
  const unlockedAt = id =>
    stores.useLogbook.getState().badges.get(id).unlockedAt;
  await stores.saveRecord(
    'own',
    aRecord({ gameDate: '2024-12-01', scheduleGameId: null }),
  );
  expect(unlockedAt('first-game')).toBe('2024-12-01T00:00:00.000Z');

  await importZip(
    stores,
    readFileSync(path.join(__dirname, '../released/export.zip')),
  );
  const { records } = stores.useLogbook.getState();
  const mistyped = [...records.values()].find(
    ({ gameDate }) => gameDate === '0224-11-03',
  );
  await stores.deleteRecords([mistyped.id]);
  expect(['first-game', 'region-tohoku'].map(unlockedAt)).toEqual(
    Array(2).fill('2024-11-03T00:00:00.000Z'),
  );
});
