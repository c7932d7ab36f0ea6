import { aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { launchStores } from './stores';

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
