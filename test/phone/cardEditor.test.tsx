import {
  reset,
  restyled,
  toggled,
  withCaption,
} from '../../src/rules/cards/design';
import { STANDARD_DESIGN } from '../../src/rules/cards/layouts';
import { aPhoto, aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { fixtureContent, launchApp, type App } from './app';
import { launchStores } from './stores';
import { simulateOnPhone, subscribeOnPhone } from './subscription';

const poster = restyled(STANDARD_DESIGN, { theme: 'club', size: 'story' });

async function storesWithRecord() {
  const stores = await launchStores();
  await stores.saveRecord(
    'record',
    aRecord({ memo: '秘密', companions: ['ゆうき'] }),
  );
  return {
    ...stores,
    layoutOf: id => stores.useLogbook.getState().cards.get(id)?.layout,
  };
}

/** The desk is laid out so that the card is 320 by 400, at 16, 12. */
async function openEditor() {
  const app = await launchApp();
  await app.contentLoaded();
  await app.tapId('record-row-record');
  await app.tap('Make card');
  app.fireEvent(await app.screen.findByTestId('card-desk'), 'layout', {
    nativeEvent: { layout: { width: 352, height: 446 } },
  });
  await app.screen.findByTestId('card-canvas');
  return app;
}

const gestureHandlers = (app: App) =>
  app.screen.getByTestId('card-desk').find(({ props }) => props.gesture).props
    .gesture.handlers;

const storedPart = async (name: string) => {
  const { cards } = await require('@/stores/logbook').settledLogbook();
  return cards.get('record')?.layout.find(({ part }) => part === name);
};

const shownParts = (app: App) =>
  app.screen
    .getAllByTestId(/^card-part-/)
    .map(({ props }) => props.testID.slice(10));

describe('the card store', () => {
  it('refuses paid changes without a subscription, but keeps, switches and resets a lapsed card', async () => {
    const stores = await storesWithRecord();
    await expect(stores.saveDesign('record', poster)).rejects.toThrow(
      'subscription',
    );
    await expect(stores.setNewCardDesign(poster)).rejects.toThrow(
      'subscription',
    );
    expect(stores.layoutOf('record')).toBeUndefined();

    await subscribeOnPhone();
    await stores.saveDesign('record', poster);
    await expect(
      stores.saveDesign('record', { ...poster, caption: 'あ'.repeat(41) }),
    ).rejects.toThrow('at most 40 characters');

    await simulateOnPhone('lapse');
    const withoutMap = toggled(poster, 'map');
    await stores.saveDesign('record', withoutMap);
    expect(stores.layoutOf('record')).toEqual(withoutMap.layout);
    await stores.saveDesign('record', reset(withoutMap));
    expect(stores.layoutOf('record')).toEqual(poster.layout);
  });

  it('gives new cards the whole design, but not one game’s caption or framing', async () => {
    const stores = await storesWithRecord();
    await subscribeOnPhone();
    const design = {
      ...withCaption(poster, '最高'),
      photoCount: 3,
      milestone: 'streak',
    };
    await stores.setNewCardDesign({
      ...design,
      crop: { photoId: 'a', x: 0, y: 0, zoom: 2 },
    });
    await stores.saveRecord('later', aRecord());
    expect(stores.useLogbook.getState().cards.get('later')).toMatchObject({
      ...design,
      caption: '',
    });
  });

  it('gives the chosen layout only to records added later, while subscribed', async () => {
    const stores = await storesWithRecord();
    await subscribeOnPhone();
    await stores.setNewCardDesign(poster);
    await stores.saveRecord('record', aRecord({ memo: 'edited' }));
    await stores.saveRecord('later', aRecord());
    await stores.setNewCardDesign(restyled(poster, { theme: 'ticket' }));
    await simulateOnPhone('lapse');
    await stores.saveRecord('lapsed', aRecord());
    expect(['record', 'later', 'lapsed'].map(stores.layoutOf)).toEqual([
      undefined,
      poster.layout,
      undefined,
    ]);
  });

  it('gives the chosen layout to games recorded in bulk, and takes it back with them', async () => {
    const stores = await storesWithRecord();
    network.publish(await fixtureContent);
    await stores.downloadContent();
    await subscribeOnPhone();
    await stores.setNewCardDesign(poster);
    const { created } = await stores.recordGames({
      gameIds: ['t-saga', 't-home'],
      arenas: new Map(),
      favouriteTeamId: null,
      today: '2027-01-06',
    });
    expect(created.map(({ id }) => stores.layoutOf(id))).toEqual([
      poster.layout,
      poster.layout,
    ]);

    await stores.undoRecordGames(created);
    expect(stores.useLogbook.getState().cards.size).toBe(0);
  });
});

describe('the card editor', () => {
  it('follows touches on the UI thread, takes screen-reader actions, and shows a failed save', async () => {
    await storesWithRecord();
    await subscribeOnPhone();
    const app = await openEditor();
    const canvas = app.within(app.screen.getByTestId('card-canvas'));
    expect(
      canvas.queryByText(/秘密|ゆうき/, { includeHiddenElements: true }),
    ).toBeNull();

    const { onTouchesDown, onTouchesMove, onFinalize } = gestureHandlers(app);

    // The system may end a gesture with no touch-up.
    phone.haptics.length = 0;
    const touch = (x, y) => ({ changedTouches: [{ id: 7, x, y }] });
    await app.act(async () => {
      onTouchesDown(touch(277, 344));
      onTouchesMove(touch(178, 150));
      onTouchesMove(touch(177, 150));
      onFinalize();
    });
    await app.waitFor(async () =>
      expect((await storedPart('map'))?.x).toBeCloseTo(0.365),
    );
    expect(phone.haptics).toEqual(['impactLight']);

    const act = actionName =>
      app.fireEvent(
        app.screen.getByTestId('card-part-map'),
        'accessibilityAction',
        {
          nativeEvent: { actionName },
        },
      );
    act('right');
    act('backward');
    expect(shownParts(app)).toEqual([
      'map',
      'photo',
      'score',
      'venue',
      'date',
      'stamp',
      'milestone',
    ]);
    expect((await storedPart('map')).x).toBeCloseTo(0.375);

    act('turnRight');
    expect((await storedPart('map')).turn).toBe(3);

    phone.files.fillDisk();
    await app.tap('Date', 'switch');
    await app.screen.findByText(require('i18next').t('errors.storageFull'));
    await app.waitFor(() => expect(shownParts(app)).toContain('date'));
  });

  it('lets a free fan frame the photo, write a caption and copy a post', async () => {
    const stores = await storesWithRecord();
    await stores.changeLogbook(() => ({
      put: { records: [aRecord({ photos: [aPhoto()] })] },
    }));
    const app = await openEditor();
    const stored = async () =>
      (await require('@/stores/logbook').settledLogbook()).cards.get('record');

    await app.tapId('card-photo');
    await app.tap('Make larger');
    expect((await stored()).crop.zoom).toBeGreaterThan(1);

    await app.tapId('card-words');
    await app.tap('Game 1 of my season', 'radio');
    await app.type('card-caption', 'あ');
    await app.type('card-caption', 'あ'.repeat(41));
    await app.screen.findByText('Only the first 40 characters go on the card.');
    expect(await stored()).toMatchObject({
      caption: 'あ'.repeat(40),
      milestone: 'season',
    });
    // The whole sentence is one step.
    await app.tap('Undo');
    expect(await stored()).toMatchObject({ caption: '', milestone: 'season' });
    expect(app.screen.getByTestId('card-caption').props.defaultValue).toBe('');

    await app.tapId('card-post');
    app.fireEvent.changeText(
      await app.screen.findByLabelText('Hashtags'),
      'jets',
    );
    await app.tap('Copy text');
    await app.screen.findByText('Copied. Paste it into your post.');
    expect(phone.clipboard).toMatch(
      /^Akita Northern Happinets 81-77 Chiba Jets\n@ .+\n#jets$/u,
    );
    expect(require('@/stores/settings').useSettings.getState().hashtags).toBe(
      'jets',
    );

    await app.tapId('card-themes');
    await app.tapId('card-theme-ticket');
    await app.screen.findByTestId('paywall');
    expect((await stored()).theme).toBe('paper');
  });
});
