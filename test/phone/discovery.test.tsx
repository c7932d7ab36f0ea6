import { Platform } from 'react-native';

import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { launchApp } from './app';
import { subscribeOnPhone } from './subscription';

const AKITA = { lat: 39.72564, lon: 140.08769 };
const SAGA = { lat: 33.275, lon: 130.29278 };

const northOf = ({ lat, lon }, km: number) => ({
  lat: lat + km / 111.195,
  lon,
});

const photographSunday = (extra = {}) =>
  phone.library.add({
    takenAt: '2024-11-03T15:00:00+09:00',
    location: AKITA,
    ...extra,
  });

async function search(records = []) {
  const app = await launchApp();
  await app.contentLoaded();
  await require('@/stores/logbook').changeLogbook(() => ({ put: { records } }));
  await app.tap('Find games in photos');
  await app.tap('Search my photos');
  return app;
}

test('1.9 km matches and 2.1 km does not; confirming makes a draft and the list stays', async () => {
  const libraryUri = photographSunday({ location: northOf(AKITA, 1.9) });
  for (let shot = 0; shot < 120; shot++) {
    photographSunday({ location: northOf(AKITA, 30) });
  }
  phone.library.add({
    takenAt: '2024-11-02T15:00:00+09:00',
    location: northOf(AKITA, 2.1),
  });
  phone.library.add({ takenAt: '2024-10-31T23:30:00Z', location: SAGA });
  phone.library.add({ takenAt: '2024-10-29T15:00:00+09:00', location: SAGA });

  let app = await search();
  await app.screen.findByText('2 games found');
  expect(phone.library.locationReads).toBe(123);
  expect(app.screen.getByRole('heading', { name: '2024' })).toBeTruthy();
  expect(app.screen.getByTestId('find-t-early')).toHaveTextContent(
    /^2024.11.01/,
  );

  const confirm = () =>
    app.fireEvent.press(
      app.within(app.screen.getByTestId('find-t-sunday')).getByRole('button'),
    );
  phone.database.failNext(/INTO drafts/);
  confirm();
  await app.screen.findByText(/^Couldn't save/);
  expect(phone.files.documents()).toEqual([]);

  confirm();
  await app.screen.findByText('Open draft');
  expect(app.screen.getAllByTestId(/^find-/)).toHaveLength(2);
  expect(app.logbook().records.size).toBe(0);
  expect(phone.files.temporary()).toEqual([]);

  phone.library.empty();
  app = await launchApp();
  await app.tapId(/^draft-row-/);
  await app.tap('Save');
  await app.screen.findByTestId('record-detail');
  const [record] = app.logbook().records.values();
  expect(record).toMatchObject({
    scheduleGameId: 't-sunday',
    homeScore: 81,
    photos: [{ libraryUri, takenAt: '2024-11-03T15:00:00' }],
  });
  expect(phone.files.read(record.photos[0].localUri)).toBeDefined();
});

test('one tap saves every confirmed game, and Undo makes them drafts again', async () => {
  photographSunday();
  phone.library.add({ takenAt: '2024-10-31T23:30:00Z', location: SAGA });
  const app = await search();
  await app.screen.findByText('2 games found');
  await app.tap('I was there');
  await app.screen.findByText('Save 1 confirmed game');
  await app.tap('I was there');
  await app.tap('Save 2 confirmed games');
  await app.screen.findByText('2 games saved to your logbook.');
  expect(app.screen.getAllByText('Recorded')).toHaveLength(2);
  expect(app.logbook().drafts.size).toBe(0);

  await app.tap('Undo');
  await app.screen.findByText('Save 2 confirmed games');
  expect(app.logbook().records.size).toBe(0);
  expect(phone.files.documents()).toHaveLength(4);
});

test('a recorded game offers its photo, and a second photo needs the subscription', async () => {
  const removed = photographSunday();
  phone.library.add({ takenAt: '2024-11-02T15:00:00+09:00', location: AKITA });
  const app = await search([
    aRecord(),
    aRecord({ id: 'full', scheduleGameId: 't-saturday', photos: [aPhoto()] }),
  ]);
  await app.screen.findByText('2 games found');
  const photosOf = id => app.logbook().records.get(id).photos;

  await app.tap('Add to record');
  await app.screen.findByTestId('paywall');
  await app.tap('Close');
  expect(photosOf('full')).toHaveLength(1);

  await app.act(subscribeOnPhone);
  await app.tap('Add to record');
  await app.screen.findByText('Recorded');
  expect(photosOf('full')).toHaveLength(2);

  phone.library.remove(removed);
  await app.tap('Add to record');
  await app.screen.findByText(/^Couldn't copy this photo/);
  expect(photosOf('record')).toEqual([]);
});

test('denied and limited access are explained, and a change in the settings is noticed', async () => {
  photographSunday({ selected: false });
  phone.permissions.willAnswer('photos', 'refused');
  const app = await search();
  await app.screen.findByText('No access to your photos');

  phone.permissions.set('photos', 'limited');
  await app.comeBack();
  await app.screen.findByText(/^Only the photos that you selected/);
  expect(app.screen.queryByTestId(/^find-/)).toBeNull();

  photographSunday();
  await app.tap('Select more photos');
  await app.screen.findByText('1 photo');

  phone.permissions.set('photos', 'granted');
  await app.comeBack();
  await app.screen.findByText('2 photos');
  expect(app.screen.queryByText(/^Only the photos/)).toBeNull();
});

test('locations that the system hides are named as the cause, not "no games found"', async () => {
  // Some phones give 0/0 even with the permission.
  photographSunday({ location: { lat: 0, lon: 0 } });
  phone.permissions.willAnswer('photoLocation', 'refused');
  const app = await search();
  if (Platform.OS === 'android') {
    await app.screen.findByText('Photo locations are hidden');
    expect(phone.library.locationReads).toBe(0);
    phone.permissions.set('photoLocation', 'granted');
    await app.comeBack();
  }
  await app.screen.findByText("Your photos can't be matched");
  expect(
    app.screen.getByText(/^1 photo from a game day has no location/),
  ).toBeTruthy();
  expect(app.screen.queryByText('No games found')).toBeNull();
});

test('a search shows its progress and can be cancelled', async () => {
  const app = await launchApp();
  const { CameraRoll } = require('@react-native-camera-roll/camera-roll');
  const { getPhotos } = CameraRoll;
  let answer;
  const asked = jest.spyOn(CameraRoll, 'getPhotos');
  asked.mockImplementationOnce(query =>
    new Promise(resolve => (answer = resolve)).then(() => getPhotos(query)),
  );
  await app.tap('Look in my photos');
  await app.tap('Search my photos');
  await app.screen.findByLabelText('Searching game days…');
  await app.tap('Cancel');
  await app.act(async () => answer());
  expect(app.screen.getByText('Search stopped')).toBeTruthy();
  expect(asked).toHaveBeenCalledTimes(1);

  asked.mockRejectedValueOnce(new Error('Could not get media'));
  await app.tap('Search again');
  await app.screen.findByText(/^Your photos couldn't be read/);
});

if (Platform.OS === 'android') {
  test.each([
    [28, ['READ_EXTERNAL_STORAGE']],
    [32, ['READ_EXTERNAL_STORAGE', 'ACCESS_MEDIA_LOCATION']],
    [33, ['READ_MEDIA_IMAGES', 'ACCESS_MEDIA_LOCATION']],
    [
      34,
      [
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'ACCESS_MEDIA_LOCATION',
      ],
    ],
  ])('API %i asks for its own permissions', async (api, names) => {
    phone.system.androidApi = api;
    const { requestLibraryAccess } = require('@/device/photos/photoLibrary');
    expect(await requestLibraryAccess()).toBe('full');
    expect(phone.permissions.requested).toEqual(
      names.map(name => `android.permission.${name}`),
    );
  });
}
