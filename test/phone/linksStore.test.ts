import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { launchStores, settle, shareCard } from './stores';

let stores;
beforeEach(async () => {
  stores = await launchStores();
  await stores.saveRecord('a', aRecord());
});

const methods = () => network.requests.map(({ method }) => method);
const handles = () => [...stores.useLogbook.getState().links.keys()];
const busyFor = seconds => ({
  status: 429,
  headers: { 'retry-after': seconds },
});

test('an upload waits as long as a busy server asks, and is sent again', async () => {
  network.willReply(busyFor('1'));
  const start = performance.now();
  const { url } = await shareCard(stores, 'a');
  expect(performance.now() - start).toBeGreaterThan(990);
  expect(methods()).toEqual(['post', 'post']);
  expect([...network.publicCards.keys()]).toEqual([url]);
});

test.each([busyFor('15'), busyFor(undefined), { status: 413 }])(
  'an upload that gets %j fails at once, and leaves nothing to revoke',
  async reply => {
    network.willReply(reply);
    await expect(shareCard(stores, 'a')).rejects.toMatchObject({
      failure: 'refused',
    });
    await settle();
    expect([methods(), handles()]).toEqual([['post'], []]);
  },
);

test('the date of a card that hides it stays on the phone', async () => {
  const undated = {
    createLink: (card, image) => stores.createLink(card, image, false),
  };
  const { url, date } = await shareCard(undated, 'a');
  expect(date).toBe('2024-11-03');
  expect([...network.publicCards.get(url).keys()]).toEqual([
    'homeTeam',
    'awayTeam',
    'image',
  ]);
});

test('only the store that holds a card can confirm its revocation', async () => {
  const link = await shareCard(stores, 'a');
  const restoreStore = network.swapStore();
  expect(await stores.checkLink(link)).toBe('missing');
  expect(await stores.revokeLinks([link])).toBe(false);

  restoreStore();
  stores = await launchStores();
  expect(handles()).toEqual([link.id]);
  await stores.syncLinks();
  expect([handles(), network.publicCards.size]).toEqual([[], 0]);
});
