import { buildCatalog } from '@/rules/content/catalog';
import { keyOfGame } from '@/rules/records/records';

import { aMovedCard, filePathsOf, jpegNamed } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { fixtureContent, launchApp } from './app';
import { saveAndShow, savedRecords } from './editor';

async function launchWith(put) {
  const app = await launchApp();
  await app.contentLoaded();
  filePathsOf(put).forEach(path => phone.files.write(path, jpegNamed(path)));
  await require('@/stores/logbook').changeLogbook(() => ({ put }));
  return app;
}

test('a deleted record leaves no page behind, and Undo returns it whole', async () => {
  const record = aRecord({ memo: 'Overtime', photos: [aPhoto()] });
  const app = await launchWith({
    records: [record],
    cards: [aMovedCard('record')],
  });
  const before = app.logbook();
  await app.tapId('record-row-record');
  await app.tap(/^CNA Arena/);
  await app.tapId('record-row-record');
  await app.tap('Delete');
  await app.tap('Delete');
  await app.screen.findByText('Record deleted.');
  await app.tap('Back');
  await app.screen.findByText('No games yet');

  await app.tap('Undo');
  await app.screen.findByTestId('record-row-record');
  expect(app.logbook()).toEqual(before);
  const { localUri } = record.photos[0];
  expect(phone.files.read(localUri)).toEqual(jpegNamed(localUri));
});

test('a record of a game that has not been played says so, takes a photo and becomes a plan', async () => {
  const typedScore = { homeScore: 1, awayScore: 99, scoreTyped: true };
  const app = await launchWith({
    records: [
      ['t-upcoming', '2027-02-13'],
      ['t-postponed', '2024-12-07'],
      ['t-cancelled', '2024-12-08'],
    ].map(([id, gameDate]) =>
      aRecord({ ...typedScore, id, scheduleGameId: id, gameDate, memo: id }),
    ),
  });
  const row = id => app.screen.findByTestId(`record-row-${id}`);
  expect(await row('t-upcoming')).toHaveTextContent(/Not played yet$/);
  const stampsIn = async id =>
    app.within(await row(id)).queryAllByLabelText('Win');
  expect(await stampsIn('t-upcoming')).toHaveLength(0);
  expect(await stampsIn('t-postponed')).toHaveLength(1);
  expect(await row('t-postponed')).toHaveTextContent(/Postponed$/);
  expect(await row('t-cancelled')).toHaveTextContent(/Cancelled$/);

  await app.tapId('record-row-t-upcoming');
  phone.picker.willPick(jpegPhoto());
  await app.tapId('record-add-photo');
  await app.screen.findByText('Photo added.');
  expect(app.screen.getByText(/score that you typed/)).toBeOnTheScreen();
  await app.tap('Make it a plan');
  expect(await app.screen.findByTestId('plan-detail')).toHaveTextContent(
    /38 days to go/,
  );
  expect(savedRecords(app)).toHaveLength(2);
  expect(app.logbook().plans.get('t-upcoming').form).toMatchObject({
    memo: 't-upcoming',
    homeScore: '',
    photos: [{}],
  });
  expect(phone.files.documents()).toHaveLength(2);
});

test('a title outlives its withdrawn game and an edit, but not a change of day', async () => {
  const content = await fixtureContent;
  const game = content.games.find(({ id }) => id === 't-playoff');
  const app = await launchWith({ records: [aRecord(keyOfGame(game))] });
  await require('@/stores/logbook').updateFromContent();
  require('@/stores/content').useContent.setState({
    catalog: buildCatalog({ ...content, games: [] }),
  });

  await app.tapId('record-row-record');
  await app.tap('Edit');
  await app.type('field-memo', 'Overtime');
  expect(await saveAndShow(app)).toHaveTextContent(/Play-offs.*Overtime/);

  await app.tap('Edit');
  await app.type('field-date', '2025-01-10');
  expect(await saveAndShow(app)).not.toHaveTextContent(/Play-offs/);
});

test("a search puts the fan's own words first and says why, within the filters", async () => {
  const app = await launchWith({
    records: [
      aRecord({ id: 'friend', companions: ['ひろし'] }),
      aRecord({
        id: 'club',
        gameDate: '2025-11-01',
        scheduleGameId: null,
        homeTeamId: 'hiroshima-dragonflies',
        favouriteSide: 'home',
      }),
    ],
  });
  const reasons = () => app.screen.queryAllByTestId('match-reason');
  await app.type('search', 'ひろし');
  await app.screen.findByText('In your own words');
  expect(app.screen.getByText('With: ひろし')).toBeOnTheScreen();
  expect(reasons()).toHaveLength(2);

  await app.tapId('records-filter-result');
  await app.tap('Win', 'radio');
  expect(app.screen.getByTestId('match-reason')).toHaveTextContent(/広島/);
  await app.tapId('records-filter-season');
  await app.tap('2024-25', 'radio');
  expect(reasons()).toEqual([]);
  await app.tap('Clear the filters');
  await app.waitFor(() => expect(reasons()).toHaveLength(2));
});
