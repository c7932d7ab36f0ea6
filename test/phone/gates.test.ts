import {
  reset,
  restyled,
  toggled,
  withCaption,
} from '../../src/rules/cards/design';
import { STANDARD_DESIGN } from '../../src/rules/cards/layouts';
import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { forgetApp } from './forgetApp';
import { simulateOnPhone, subscribeOnPhone } from './subscription';

// Actions and screens, reached without their buttons. e2e/subscription.spec.ts has the same table for the buttons.

const records = () => require('@/stores/records');
const subscription = () => require('@/stores/subscription');
const logbook = () => require('@/stores/logbook');

const photos = (ids: string) => [...ids].map(id => aPhoto({ id }));
const recordWith = (ids: string) => aRecord({ photos: photos(ids) });
const draftWith = held => ({
  id: 'draft',
  origin: 'editor',
  form: require('@/rules/records/recordForm').formOf(aRecord({ photos: held })),
});
function changeCard(change) {
  const { designOf } = require('@/rules/cards/layouts');
  const design = designOf(logbook().useLogbook.getState().cards, 'record');
  return require('@/stores/cards').saveDesign('record', change(design));
}
const job = () => ({ signal: new AbortController().signal, onProgress() {} });

/** Opens a screen directly, as an address does, and tells whether it shows its lock. */
async function openScreen(component, testID: string) {
  const { createElement } = require('react');
  const { NavigationContainer } = require('@react-navigation/native');
  const { renderAsync } = require('@testing-library/react-native/pure');
  const Stack =
    require('@react-navigation/native-stack').createNativeStackNavigator();
  const page = createElement(Stack.Screen, { name: 'Page', component });
  const screen = await renderAsync(
    createElement(
      NavigationContainer,
      null,
      createElement(Stack.Navigator, null, page),
    ),
  );
  const shown = ['locked', testID].filter(id => screen.queryByTestId(id));
  await screen.unmountAsync();
  expect(shown).toHaveLength(1);
  return shown[0];
}

beforeEach(async () => {
  forgetApp();
  require('@/i18n/start').startTranslations('en');
  await logbook().loadLogbook();
  await logbook().changeLogbook(() => ({
    put: { records: [recordWith('abc')] },
  }));
});

async function subscribeThen(simulation: string) {
  await subscribeOnPhone();
  await simulateOnPhone(simulation);
}

const STATES: [string, boolean, () => Promise<void>][] = [
  ['free', false, async () => {}],
  ['active', true, subscribeOnPhone],
  ['cancelled', true, () => subscribeThen('cancelRenewal')],
  ['lapsed', false, () => subscribeThen('lapse')],
  [
    'refused',
    false,
    () => simulateOnPhone('refuseNextPurchase').then(subscribeOnPhone),
  ],
  [
    'restored',
    true,
    () => subscribeThen('forget').then(subscription().restorePurchases),
  ],
];

const PAID = {
  'saving two photos': () => records().saveRecord('new', recordWith('xy')),
  'drafting two photos': () =>
    require('@/stores/drafts').saveDraft(draftWith(photos('xy'))),
  'adding to a record': () =>
    records().amendRecord('record', () => recordWith('abcd')),
  'restacking a card': () =>
    changeCard(design => ({ ...design, layout: [...design.layout].reverse() })),
  'planning with two photos': () =>
    require('@/stores/plans').savePlan('plan', draftWith(photos('pq')).form),
  ...Object.fromEntries(
    ['club', 'photo', 'ticket', 'sticker'].map(theme => [
      `the ${theme} theme`,
      () => changeCard(design => restyled(design, { theme })),
    ]),
  ),
  'the square size': () =>
    changeCard(design => restyled(design, { size: 'square' })),
  'a collage': () => changeCard(design => ({ ...design, photoCount: 3 })),
  'a design for new cards': () =>
    require('@/stores/cards').setNewCardDesign(STANDARD_DESIGN),
  stats: () => openScreen(require('@/pages/stats/Stats').Stats, 'stats'),
  'the games behind a figure': () =>
    openScreen(require('@/pages/stats/StatsGames').StatsGames, 'stats-games'),
  recap: () => openScreen(require('@/pages/stats/recap/Recap').Recap, 'recap'),
  review: () =>
    openScreen(
      require('@/pages/cards/review/CardReview').CardReview,
      'card-review',
    ),
  export: () => require('@/stores/backup').exportBackup(job()),
};

const FREE = {
  'the collection card': () =>
    openScreen(
      require('@/pages/stats/recap/CollectionCard').CollectionCard,
      'collection',
    ),
  'hiding a card’s part': () => changeCard(design => toggled(design, 'map')),
  'Paper as a story': () =>
    changeCard(design => restyled(design, { theme: 'paper', size: 'story' })),
  'a caption': () => changeCard(design => withCaption(design, 'What a game')),
  'resetting a card': () => changeCard(reset),
  'saving one photo': () => records().saveRecord('one', recordWith('z')),
  'reordering and trimming': () =>
    records().saveRecord('record', recordWith('ca')),
  'replacing all with one': () =>
    records().saveRecord('record', recordWith('w')),
};

async function outcomes(actions) {
  const found = {};
  for (const [name, action] of Object.entries(actions)) {
    found[name] = await action().then(
      result => (result === 'locked' ? 'locked' : 'allowed'),
      error =>
        error instanceof subscription().NotEntitledError ? 'locked' : error,
    );
  }
  return found;
}

const all = (actions, outcome: string) =>
  Object.fromEntries(Object.keys(actions).map(name => [name, outcome]));

test.each(STATES)(
  '%s: paid actions allowed is %s, and free ones always are',
  async (_state, entitled, reach) => {
    await reach();
    expect(await outcomes(PAID)).toEqual(
      all(PAID, entitled ? 'allowed' : 'locked'),
    );
    expect(await outcomes(FREE)).toEqual(all(FREE, 'allowed'));
  },
);

test('a sixth photo is refused even to a subscriber', async () => {
  await subscribeOnPhone();
  await expect(
    records().saveRecord('record', recordWith('abcdef')),
  ).rejects.toThrow('up to 5 photos');
});

test('photos added just before a lapse can be saved though no draft holds them yet', async () => {
  await subscribeOnPhone();
  phone.picker.willPick(jpegPhoto());
  const { files } = await require('@/device/photos/photoPicker').pickPhotos(1);
  const held = photos('x');
  held.push(await require('@/stores/photoLimit').keepFormPhoto(files[0], held));
  await simulateOnPhone('lapse');
  await records().saveRecord('new', aRecord({ photos: held }));
  expect(logbook().useLogbook.getState().records.get('new').photos).toEqual(
    held,
  );
});

test('a damaged entitlement opens as free, and Restore mends it', async () => {
  await subscribeOnPhone();
  phone.storage.values.set('entitlement', '{"plan":');
  forgetApp();
  await subscription().loadSubscription();
  expect(subscription().isSubscriber()).toBe(false);
  await subscription().restorePurchases();
  expect(subscription().isSubscriber()).toBe(true);
});
