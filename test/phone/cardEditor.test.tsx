import { namedLayout, STANDARD_DESIGN } from '../../src/rules/cards/layouts';
import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { fixtureContent, launchApp, type App } from './app';
import { launchStores } from './stores';
import { simulateOnPhone, subscribeOnPhone } from './subscription';

const poster = { layout: namedLayout('poster', []), crop: null };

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
    nativeEvent: { layout: { width: 352, height: 424 } },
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
  it('lets a free fan switch parts and nothing more, also after a lapse', async () => {
    const stores = await storesWithRecord();
    await expect(stores.saveDesign('record', poster)).rejects.toThrow(
      'subscription',
    );
    await expect(stores.setNewCardLayout(poster.layout)).rejects.toThrow(
      'subscription',
    );
    expect(stores.layoutOf('record')).toBeUndefined();

    await subscribeOnPhone();
    await stores.saveDesign('record', poster);
    await expect(
      stores.saveDesign('record', {
        layout: poster.layout.slice(1),
        crop: null,
      }),
    ).rejects.toThrow('exactly once');

    await simulateOnPhone('lapse');
    const layout = namedLayout('poster', ['map']);
    await stores.saveDesign('record', { layout, crop: null });
    await expect(stores.saveDesign('record', STANDARD_DESIGN)).rejects.toThrow(
      'subscription',
    );
    expect(stores.layoutOf('record')).toEqual(layout);
  });

  it('gives the chosen layout only to records added later, while subscribed', async () => {
    const stores = await storesWithRecord();
    await subscribeOnPhone();
    await stores.setNewCardLayout(poster.layout);
    await stores.saveRecord('record', aRecord({ memo: 'edited' }));
    await stores.saveRecord('later', aRecord());
    await stores.setNewCardLayout(namedLayout('journey', []));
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
    await stores.setNewCardLayout(poster.layout);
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

    // On a phone, calling anything but a worklet from the UI thread is a crash.
    const notWorklets = (name, value) => {
      if (
        typeof value !== 'function' ||
        /^(scheduleOnRN|playLightHaptic|on[A-Z]\w+)$/.test(name)
      ) {
        return value === undefined ? [name] : [];
      }
      return value.__workletHash
        ? Object.entries(value.__closure).flatMap(entry =>
            notWorklets(...entry),
          )
        : [name];
    };
    const { onTouchesDown, onTouchesMove, onTouchesUp, onFinalize } =
      gestureHandlers(app);
    expect(
      Object.entries({
        down: onTouchesDown,
        move: onTouchesMove,
        up: onTouchesUp,
        end: onFinalize,
        stamp: require('@/rules/cards/stamp').stampBox,
        picture: require('@/rules/cards/crop').pictureBox,
        fit: require('@/rules/cards/box').fittedIn,
      }).flatMap(entry => notWorklets(...entry)),
    ).toEqual([]);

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
    expect(shownParts(app)).toEqual(['map', 'photo', 'score', 'venue', 'date']);
    expect((await storedPart('map')).x).toBeCloseTo(0.375);

    phone.files.fillDisk();
    await app.tap('Date', 'switch');
    await app.screen.findByText(require('i18next').t('common.writeFailed'));
    await app.waitFor(() => expect(shownParts(app)).toContain('date'));
  });
});
