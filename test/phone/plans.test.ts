import { backupZip, jpegNamed } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { contentOf } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { aPlan } from '../plans';
import { importZip, launchStores, launchSubscribed } from './stores';
import { simulateOnPhone } from './subscription';

const content = contentOf();
const photos = [aPhoto({ id: 'ticket' }), aPhoto({ id: 'seat' })];
const typed = { memo: 'Gate 3', companions: ['Mum'], photos };

async function launchWithPlan() {
  network.publish(await content);
  const stores = {
    ...(await launchSubscribed()),
    ...require('@/stores/plans'),
  };
  await stores.downloadContent();
  photos.forEach(({ localUri }) =>
    phone.files.write(localUri, jpegNamed(localUri)),
  );
  const game = stores.useContent.getState().catalog.games.get('t-sunday');
  await stores.savePlan('plan', aPlan(game, typed).form);
  return stores;
}

const rowsOf = (stores, table) => [
  ...stores.useLogbook.getState()[table].values(),
];

const recordInBatch = stores =>
  stores.recordGames({
    gameIds: ['t-sunday'],
    arenas: new Map(),
    favouriteTeamId: null,
    today: '2027-01-06',
  });

test('a plan outlives a launch with its photos, and counts as no visit', async () => {
  await launchWithPlan();
  const stores = await launchStores();
  expect(rowsOf(stores, 'plans')).toMatchObject([{ form: typed }]);
  expect(phone.files.documents()).toHaveLength(2);
  expect([...rowsOf(stores, 'records'), ...rowsOf(stores, 'badges')]).toEqual(
    [],
  );
});

test.each([
  ['a batch', recordInBatch],
  [
    'a typed record, after a lapse',
    async stores => {
      await simulateOnPhone('lapse');
      await stores.saveRecord('typed', aRecord({ scheduleGameId: null }));
    },
  ],
  ['a merge', stores => importZip(stores, backupZip({ records: [aRecord()] }))],
])('%s ends the plan and keeps what was typed', async (_, recordGame) => {
  await recordGame(await launchWithPlan());
  const stores = await launchStores();
  expect(rowsOf(stores, 'records')).toMatchObject([typed]);
  expect(rowsOf(stores, 'plans')).toEqual([]);
  expect(phone.files.documents()).toHaveLength(2);
});

test.each([
  ['removing', stores => stores.removePlan('plan')],
  ['recording', stores => stores.saveRecordWithUndo('record', aRecord())],
  [
    'a batch',
    async stores => {
      const { created } = await recordInBatch(stores);
      return () => stores.undoRecordGames(created);
    },
  ],
])('Undo after %s gives the plan back', async (_, endPlan) => {
  const stores = await launchWithPlan();
  const before = stores.useLogbook.getState();
  const undo = await endPlan(stores);
  expect(rowsOf(stores, 'plans')).toEqual([]);
  await undo();
  expect(stores.useLogbook.getState()).toEqual(before);
  expect(phone.files.documents()).toHaveLength(2);
});

test("a score typed in a plan is kept once the game's day has come, and not before", async () => {
  const stores = await launchWithPlan();
  const [{ form }] = rowsOf(stores, 'plans');
  const scored = {
    ...form,
    homeScore: '40',
    awayScore: '38',
    scoreTyped: true,
  };
  await stores.savePlan('plan', scored);
  expect(rowsOf(stores, 'plans')).toMatchObject([{ form: scored }]);
  await stores.savePlan('plan', { ...scored, gameDate: '2999-01-01' });
  expect(rowsOf(stores, 'plans')).toMatchObject([{ form: { homeScore: '' } }]);
});
