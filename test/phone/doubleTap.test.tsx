import { backupZip } from '../backups';
import { aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { launchApp, type App } from './app';
import { subscribeOnPhone } from './subscription';

const control = async (app: App, name: string | RegExp, role = 'button') =>
  (await app.screen.findAllByRole(role, { name })).at(-1);

/** A finger lifts from `element` at that time, by default always at the same place. */
const touch = (app: App, element, timestamp: number, pageY = 700) =>
  app.act(async () => {
    app.fireEvent.press(element, {
      nativeEvent: { pageX: 200, pageY, timestamp },
    });
  });

async function launchWithContent() {
  const app = await launchApp();
  await app.contentLoaded();
  return app;
}

test('the second tap on "Replace everything" neither confirms nor dismisses', async () => {
  const app = await launchWithContent();
  await subscribeOnPhone();
  await require('@/stores/logbook').changeLogbook(() => ({
    put: { records: [aRecord({ id: 'mine' })] },
  }));
  await app.tap('Settings', 'tab');
  await app.tapId('import');
  phone.documents.willPick(backupZip({ records: [aRecord({ id: 'other' })] }));
  await app.tap('Choose a file');

  await touch(app, await control(app, 'Replace everything'), 0);
  await touch(app, await control(app, 'Replace'), 120, 710);
  const { TouchableWithoutFeedback } = require('react-native');
  await touch(app, app.screen.UNSAFE_getByType(TouchableWithoutFeedback), 250);
  // Only a dialog's first answer counts.
  await touch(app, await control(app, 'Cancel'), 1000);
  await app.waitFor(() =>
    expect(app.screen.queryAllByTestId('dialog').length).toBe(0),
  );
  expect([...app.logbook().records.keys()]).toEqual(['mine']);

  await touch(app, await control(app, 'Replace everything'), 2000);
  const confirm = await control(app, 'Replace');
  await touch(app, app.screen.UNSAFE_getByType(TouchableWithoutFeedback), 2120);
  await touch(app, confirm, 2500);
  await app.waitFor(() =>
    expect([...app.logbook().records.keys()]).toEqual(['other']),
  );
});

test('quick ticks all count, and the second tap on "Record 2 games" does not undo it', async () => {
  const app = await launchWithContent();
  await app.tap('Schedule', 'tab');
  await app.tap('Finished', 'radio');
  await app.tap('Search games');
  await app.type('search', 'akita');
  await app.tap('Select');
  const tick = async (id: string) =>
    app
      .within(await app.screen.findByTestId(`game-row-${id}`))
      .getByRole('checkbox');
  for (const time of [0, 120, 240]) {
    await touch(app, await tick('t-sunday'), time, 300);
    expect((await tick('t-sunday')).props.accessibilityState.checked).toBe(
      time !== 120,
    );
  }
  await touch(app, await tick('t-saturday'), 360, 350);

  await touch(app, await control(app, 'Record 2 games'), 1000);
  await touch(app, await control(app, 'Undo'), 1250);
  await require('@/stores/logbook').changeLogbook(() => ({}));
  expect(app.logbook().records.size).toBe(2);

  // A screen reader's press has no place, and always counts.
  await app.tap('Undo');
  await app.waitFor(() => expect(app.logbook().records.size).toBe(0));
});

test('the second tap on a game in the pick sheet does not save the record', async () => {
  const app = await launchWithContent();
  await app.tap('Add a record');
  await app.type('field-date', '2024-11-03');
  await app.tap('Pick from schedule');
  const sheet = app.within(await app.screen.findByTestId('schedule-picker'));
  const row = await sheet.findByTestId('game-row-t-sunday');
  await touch(app, app.within(row).getAllByRole('button')[0], 0);
  await touch(app, await control(app, 'Save'), 180);
  await require('@/stores/logbook').changeLogbook(() => ({}));
  expect(app.logbook().records.size).toBe(0);

  await touch(app, await control(app, 'Save'), 1000);
  await app.waitFor(() => expect(app.logbook().records.size).toBe(1));
});

test('the second tap on a locked feature does not switch the plan', async () => {
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await touch(app, await app.screen.findByTestId('import'), 0);
  const monthly = await control(app, /Monthly/, 'radio');
  await touch(app, monthly, 200);
  expect(monthly).not.toBeChecked();
  await touch(app, monthly, 1000);
  expect(monthly).toBeChecked();
});
