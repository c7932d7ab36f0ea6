import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { launchApp } from './app';
import { openGame, savedRecords } from './editor';

const TYPED = aRecord({
  scheduleGameId: null,
  homeScore: null,
  awayScore: null,
  memo: 'Front row',
});

const store = (app, ...records) =>
  app.act(() =>
    require('@/stores/logbook').changeLogbook(() => ({ put: { records } })),
  );
const draftForms = app =>
  [...app.logbook().drafts.values()].map(({ form }) => form);

async function launchWith(record) {
  const app = await launchApp();
  await app.contentLoaded();
  await store(app, record);
  return app;
}

async function editing(record) {
  const app = await launchWith(record);
  await app.tapId('record-row-record');
  await app.tap('Edit');
  return app;
}

async function addPhoto(app, options = {}) {
  phone.picker.willPick(jpegPhoto(options));
  await app.tapId('add-photo');
  await app.screen.findByTestId('form-photo');
}

async function leaveBy(app, ...labels) {
  for (const label of labels) {
    await app.tap(label);
  }
  await app.waitFor(() =>
    expect(app.screen.queryAllByTestId('record-editor').length).toBe(0),
  );
}

test('a record shows that its draft waits, and saving it keeps a link and a photo that came later', async () => {
  const app = await editing(TYPED);
  await app.type('field-memo', 'Overtime');
  await leaveBy(app, 'Back', 'Keep as a draft');
  await app.screen.findByText('An unsaved edit is waiting as a draft.');

  await store(app, { ...TYPED, photos: [aPhoto()] });
  await app.tap('Link to that game');
  await app.waitFor(() => expect(savedRecords(app)[0].homeScore).toBe(81));
  await leaveBy(app, 'Continue the draft', 'Save');
  expect(savedRecords(app)).toMatchObject([
    {
      scheduleGameId: 't-sunday',
      homeScore: 81,
      memo: 'Overtime',
      photos: [aPhoto()],
    },
  ]);
  expect(draftForms(app)).toEqual([]);
});

test('when later photos make too many, Save asks the fan to choose and the draft can still be kept', async () => {
  const app = await editing(aRecord());
  await addPhoto(app);
  await leaveBy(app, 'Back', 'Keep as a draft');
  const photos = [...'abcde'].map(id => aPhoto({ id }));
  await store(app, aRecord({ photos }));

  await app.tap('Edit');
  await app.tap('Save');
  await app.screen.findByText(/Remove 1 to save/);
  await app.type('field-memo', 'Later');
  await leaveBy(app, 'Back', 'Keep as a draft');
  await app.tap('Edit');
  expect(app.screen.getAllByTestId('form-photo')).toHaveLength(6);
  await leaveBy(app, 'Remove photo 1', 'Save');
  expect(savedRecords(app)).toMatchObject([{ photos, memo: 'Later' }]);
});

test('Discard in a reopened draft takes back only the new changes, and deleting the draft has Undo', async () => {
  const app = await launchApp();
  await app.tap('Add manually');
  await app.type('field-memo', 'A long story');
  await addPhoto(app);
  await leaveBy(app, 'Back', 'Keep as a draft');
  const kept = draftForms(app);

  await app.tapId(/^draft-row-/);
  await app.type('field-memo', 'A long storyy');
  await app.tap('Remove the photo');
  await app.waitFor(() => expect(draftForms(app)[0].photos).toEqual([]));
  await leaveBy(app, 'Back', 'Discard');
  expect(draftForms(app)).toEqual(kept);

  await app.tap('Discard the draft');
  await app.tap('Discard');
  await app.screen.findByText('Draft discarded.');
  expect(draftForms(app)).toEqual([]);
  await app.tap('Undo');
  await app.waitFor(() => expect(draftForms(app)).toEqual(kept));
  expect(phone.files.documents()).toContain(kept[0].photos[0].localUri);
});

test('"Open existing" takes along what was typed, and keeps a photo that has no room as a draft', async () => {
  const app = await launchWith({ ...TYPED, photos: [aPhoto()] });
  await openGame(app, '2024-11-03', 'akita-northern-happinets');
  await app.type('field-memo', 'Overtime');
  await addPhoto(app);
  await app.tap('Save');
  await app.tap('Open existing');
  await app.screen.findByText('Edit record');
  await app.screen.findByText(/no room for more photos/);
  await leaveBy(app, 'Save');
  expect(savedRecords(app)).toMatchObject([
    { id: 'record', memo: 'Front row\n\nOvertime', photos: [aPhoto()] },
  ]);
  await app.screen.findByText('A separate draft of this game is waiting.');
  expect(phone.files.documents()).toContain(
    draftForms(app)[0].photos[0].localUri,
  );
});

test('a photo from another day asks before it moves a saved manual record', async () => {
  const app = await editing(TYPED);
  await addPhoto(app, { takenAt: '2024:11:02 15:00:00' });
  await app.tap('Keep this game');
  await leaveBy(app, 'Save');
  expect(savedRecords(app)).toMatchObject([
    { gameDate: '2024-11-03', photos: [{ takenAt: '2024-11-02T15:00:00' }] },
  ]);
});
