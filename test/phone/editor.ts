import type { App } from './app';

/** Opens one of the editor's pickers, searches it and taps a result. */
export async function choose(
  app: App,
  field: string,
  text: string,
  option = 'use-typed-name',
) {
  await app.tapId(field);
  app.fireEvent.changeText(app.screen.getAllByTestId('search').at(-1), text);
  await app.tapId(option);
}

/** Opens the editor and accepts the one game that a day and home team leave. */
export async function openGame(app: App, day: string, homeTeamId: string) {
  await app.contentLoaded();
  await app.tap('Add a record');
  await app.type('field-date', day);
  await app.tapId('field-home');
  await app.tapId(`team-option-${homeTeamId}`);
  await app.tap('Yes');
}

export async function saveAndShow(app: App) {
  await app.tap('Save');
  return app.screen.findByTestId('record-detail');
}

export const savedRecords = (app: App) => [...app.logbook().records.values()];
