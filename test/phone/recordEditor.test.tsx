import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { launchApp } from './app';

async function typeName(app, field, name) {
  await app.tapId(field);
  app.fireEvent.changeText(app.screen.getAllByTestId('search').at(-1), name);
  await app.tapId('use-typed-name');
}

test('check 1: a new install saves a manual record offline', async () => {
  network.setOnline(false);
  let app = await launchApp();
  await app.tap('Add manually');
  await app.type('field-date', '2024/11/3');
  await typeName(app, 'field-arena', '市民体育館');
  await typeName(app, 'field-home', '北高校');
  await typeName(app, 'field-away', '南高校');
  await app.tap('Save');
  await app.screen.findByTestId('record-detail');
  expect(phone.haptics).toEqual(['notificationSuccess']);

  app = await launchApp();
  expect(await app.screen.findByTestId(/^record-row-/)).toHaveTextContent(
    '2024.11.03 Sun北高校 vs 南高校市民体育館',
  );
  await app.tapId(/^record-row-/);
  await app.tap('Delete');
  await app.tap('Delete');
  await app.screen.findByText('No games yet');
});
