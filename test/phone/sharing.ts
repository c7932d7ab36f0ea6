import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { launchApp, type App } from './app';

export async function launchWith(put) {
  const app = await launchApp();
  await app.contentLoaded();
  await app.act(() =>
    require('@/stores/logbook').changeLogbook(() => ({ put })),
  );
  return app;
}

/** Taps a dialog's button and waits until that dialog has gone, as a fan has to. */
export async function answer(app: App, choice: string) {
  const dialog = await app.screen.findByTestId('dialog');
  await app.tap(choice);
  await app.waitFor(() =>
    expect(app.screen.queryByTestId('dialog') === dialog).toBe(false),
  );
}

/** Answers the confirmation, which shows once the card has been captured. */
export async function confirmLink(app: App, choice = 'Create link') {
  await app.screen.findByText(
    'This card becomes public to anyone with the link',
  );
  await answer(app, choice);
}

export async function linkShown(app: App): Promise<string> {
  return (await app.screen.findByTestId('link-url')).props.children;
}

export const publicUrls = () => [...network.publicCards.keys()];

/** The record whose card was last captured. */
export const lastCaptured = () =>
  (phone.captures.taken.at(-1).props.children as { props }).props.record;
