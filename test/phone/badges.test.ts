import { readFileSync } from 'node:fs';
import path from 'node:path';

import { earnedOn, goalsOf } from '@/rules/map/badges';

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

test('a badge that was stored with its day of entry shows the day of its game, also after a merge', async () => {
  network.setOnline(false);
  const stores = await launchSubscribed();
  function firstGameDay() {
    const logbook = stores.useLogbook.getState();
    const [firstGame] = goalsOf(logbook, stores.useContent.getState().catalog);
    return earnedOn(firstGame, logbook);
  }
  await stores.saveRecord(
    'own',
    aRecord({ gameDate: '2024-12-01', scheduleGameId: null }),
  );
  expect(firstGameDay()).toBe('2024-12-01');

  await importZip(
    stores,
    readFileSync(path.join(__dirname, '../released/export.zip')),
  );
  const { records } = stores.useLogbook.getState();
  const mistyped = [...records.values()].find(
    ({ gameDate }) => gameDate === '0224-11-03',
  );
  await stores.deleteRecords([mistyped.id]);
  expect(firstGameDay()).toBe('2024-11-03');
});
