import { contentOf, NOW } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { forgetApp } from './forgetApp';

export const fixtureContent = contentOf();

// react-native-modal uses it, and React Native warns of that on every launch.
const { warn } = console;
console.warn = (...parts) =>
  String(parts[0]).startsWith('InteractionManager') || warn(...parts);

// The app's timers are real, so a starved machine can reorder them.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

let running = null;

async function killApp() {
  await running?.cleanupAsync();
  running = null;
}

beforeEach(() => {
  // Only the date is faked, and it keeps running.
  jest.useFakeTimers({
    now: NOW,
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
});

afterEach(async () => {
  await killApp();
  jest.useRealTimers();
});

/**
 * Starts the whole app on the fake phone, with nothing left in memory from an
 * earlier launch. To reach an app module afterwards, `require` it.
 */
export async function launchApp() {
  if (running) {
    await killApp();
    phone.betweenLaunches();
  }
  if (!network.hasContent) {
    network.publish(await fixtureContent);
  }
  forgetApp();
  require('axios').defaults.adapter = require('../fakes/network').transport;
  const library = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  const { createElement } = require('react');
  const { AppState } = require('react-native');
  const listeners = new Set<(state: string) => void>();
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  library.configure({ asyncUtilTimeout: 30_000 });
  running = library;
  // The app's own reads, writes and timers run for real, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = library.render(createElement(require('../../App').default));
  const { fireEvent, waitFor, within, act } = library;

  const press = element =>
    act(async () => {
      fireEvent.press(element);
    });
  const setAppState = (state: string) =>
    act(async () => listeners.forEach(listener => listener(state)));
  const { useContent } = require('@/stores/content');

  return {
    screen,
    fireEvent,
    waitFor,
    within,
    act,
    /** Taps the last control with that label or text: the one on top. */
    async tap(name: string | RegExp, role = 'button') {
      await press((await screen.findAllByRole(role, { name })).at(-1));
    },
    tapId: async (testID: string | RegExp) =>
      press(await screen.findByTestId(testID)),
    type: async (testID: string, text: string) =>
      fireEvent.changeText(await screen.findByTestId(testID), text),
    leave: () => setAppState('background'),
    comeBack: () => setAppState('active'),
    contentLoaded: () =>
      waitFor(() => expect(useContent.getState().status).toBe('ready')),
    logbook: () => require('@/stores/logbook').useLogbook.getState(),
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;
