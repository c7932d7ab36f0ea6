import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startTestServer, type TestServer } from '../../server/testing';
import {
  FIXTURE_FOLDERS,
  NO_REAL_RESULTS,
  NOW,
  REAL_FOLDERS,
} from '../../test/content';

/** Starts the page's date at the fixtures' day, leaves its timers real, and counts haptics. */
export function prepareProfile(context: BrowserContext) {
  return context.addInitScript(`{
    const shift = ${NOW - Date.now()};
    const RealDate = Date;
    window.Date = class extends RealDate {
      constructor(...parts) {
        super(...(parts.length ? parts : [RealDate.now() + shift]));
      }
      static now() {
        return RealDate.now() + shift;
      }
    };
    window.haptics = 0;
    navigator.vibrate = () => ++window.haptics > 0;
  }`);
}

type Fixtures = {
  /** `test.use({ content: 'real' })` serves the league's results, or skips without them. */
  content: 'fixture' | 'real';
  server: TestServer;
  /** Opens another browser profile, with nothing stored. */
  newProfile: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  content: ['fixture', { option: true }],
  server: async ({ content }, provide) => {
    const contentDirs = content === 'real' ? REAL_FOLDERS : FIXTURE_FOLDERS;
    if (!contentDirs) {
      console.log(NO_REAL_RESULTS);
      base.skip(true, NO_REAL_RESULTS);
    }
    const server = await startTestServer({ contentDirs });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const crashes: Error[] = [];
    context.on('weberror', crash => crashes.push(crash.error()));
    await prepareProfile(context);
    await provide(context);
    expect(crashes).toEqual([]);
  },
  newProfile: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...options,
      });
      contexts.push(context);
      await prepareProfile(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
