import { filePathsOf, jpegNamed } from '../backups';
import { aPhoto, aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { launchApp } from './app';
import { subscribeOnPhone } from './subscription';

const records = ['a', 'b', 'c'].map(id =>
  aRecord({ id, memo: id, photos: [aPhoto({ id })] }),
);
const paths = filePathsOf({ records });

async function exporting() {
  const app = await launchApp();
  await app.contentLoaded();
  await subscribeOnPhone();
  await require('@/stores/logbook').changeLogbook(() => ({ put: { records } }));
  paths.forEach(path => phone.files.write(path, jpegNamed(path)));
  await app.tap('Settings', 'tab');
  return app;
}

const lastExport = () =>
  require('@/stores/settings').useSettings.getState().lastExportAt;

test('check 10: export, delete the app, subscribe offline and import', async () => {
  let app = await exporting();
  await app.tapId('export');
  phone.documents.willCancelSave();
  await app.tap('Save to Files');
  phone.documents.willFailSave();
  await app.tap('Save to Files');
  await app.screen.findByText(/couldn't be saved there/);
  expect(lastExport()).toBeNull();
  await app.tap('Save to Files');
  await app.tap('Done');
  expect(lastExport()).toMatch(/^2027-01-06/);
  const [{ name, bytes }] = phone.documents.saved;
  expect(name).toBe('arena-logbook-2027-01-06.zip');

  phone.deleteApp();
  network.setOnline(false);
  app = await launchApp();
  await app.tap('Settings', 'tab');
  await app.tapId('import');
  await app.tapId('subscribe');
  phone.documents.willPick(bytes.subarray(0, 3000));
  await app.tap('Choose a file');
  await app.screen.findByText(/damaged or incomplete/);
  phone.documents.willPick(bytes);
  await app.tap('Choose a file');
  await app.screen.findByText('3 records');
  expect(app.logbook().records.size).toBe(0);
  await app.tap('Restore');
  await app.tap('Done');

  expect([...app.logbook().records.values()]).toEqual(records);
  expect(paths.map(phone.files.read)).toEqual(paths.map(jpegNamed));
  await app.tap('Records', 'tab');
  expect(await app.screen.findByTestId('record-row-a')).toHaveTextContent(
    /Akita.*81.*Chiba/,
  );
});

test('an export names the photos that it lacks, and sending it to another app is not counted as a backup', async () => {
  const app = await exporting();
  phone.files.remove('photos/b.jpg');
  await app.tapId('export');
  await app.screen.findByText(/^1 photo was missing/);
  await app.tap('Send to another app');
  await app.screen.findByText(/can't tell whether the file arrived/);
  expect(app.screen.queryByText('Backup exported')).toBeNull();
  expect(lastExport()).toBeNull();
});

test('Settings counts the records that are newer than the last backup', async () => {
  const app = await exporting();
  const row = () => app.screen.getByTestId('export');
  expect(row()).toHaveTextContent(/No backup of your 3 records/);
  await app.tapId('export');
  await app.tap('Save to Files');
  await app.tap('Done');
  expect(row()).toHaveTextContent(/6 Jan 2027\s+No newer records/);
  jest.setSystemTime(Date.now() + 1000);
  await app.act(() => require('@/stores/records').saveRecord('a', aRecord()));
  expect(row()).toHaveTextContent(/1 record is newer/);
});

test('after damage, Records says so once, and Settings keeps what was set aside', async () => {
  await exporting();
  phone.storage.values.set('settings', '');
  phone.database.sqlite.exec(
    "UPDATE records SET body = substr(body, 1, 60) WHERE id = 'b'",
  );
  let app = await launchApp();
  expect(await app.screen.findByTestId('damage-notice')).toHaveTextContent(
    /settings were damaged.*1 saved item was damaged/s,
  );
  await app.screen.findByTestId('record-row-a');
  await app.tap('OK');

  app = await launchApp();
  await app.screen.findByTestId('record-row-a');
  expect(app.screen.queryByTestId('damage-notice')).toBeNull();
  await app.tap('Settings', 'tab');
  await app.tapId('damage');
  await app.screen.findByText('1 photo without a record');
  await app.tap('Save to photos');
  await app.screen.findAllByText('Saved to your photos');
  await app.tap('Copy what is left');
  expect(phone.clipboard).toMatch(/^{"id":"b"/);
});
