import { execFileSync } from 'node:child_process';

import { releaseProblem } from './build-settings';

const SERVER = { EXPO_PUBLIC_SERVER_URL: 'https://logbook.example' };

test.each([
  undefined,
  '',
  'logbook.example',
  'http://logbook.example',
  'https://',
  'https://localhost:8787',
  'https://127.0.0.1',
  'https://[::1]/',
  'https://logbook.example ',
  'https://logbook.example/?a=1',
  'https://user:password@logbook.example',
])('a release may not use the server %p', address => {
  expect(releaseProblem({ EXPO_PUBLIC_SERVER_URL: address })).toMatch(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test.each([
  SERVER,
  { EXPO_PUBLIC_SERVER_URL: 'https://example.jp:8443/logbook/' },
  {
    ...SERVER,
    EXPO_PUBLIC_MAPBOX_TOKEN: '',
    EXPO_PUBLIC_PHOTO_DISCOVERY: 'off',
  },
  { ...SERVER, EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example' },
])('a release may use %j', settings => {
  expect(releaseProblem(settings)).toBeNull();
});

test('a secret map token is refused without being printed', () => {
  const problem = releaseProblem({
    ...SERVER,
    EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.hidden',
  });
  expect(problem).toMatch('public token');
  expect(problem).not.toMatch('hidden');
});

test('a mistyped switch does not leave discovery on', () => {
  expect(
    releaseProblem({ ...SERVER, EXPO_PUBLIC_PHOTO_DISCOVERY: 'false' }),
  ).toMatch('"on" or "off"');
});

const node = (args: string[], settings = {}) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...settings },
  });

test('Gradle reads the settings one to a line', () => {
  const output = node(['scripts/build-settings.js'], {
    ...SERVER,
    EXPO_PUBLIC_PHOTO_DISCOVERY: 'off',
  });
  expect(output.split('\n')).toContain('EXPO_PUBLIC_PHOTO_DISCOVERY=off');
});

test('with no server set, the bundler refuses only phone releases', () => {
  const output = node([
    '--eval',
    `const { resolveRequest } = require('./metro.config').resolver;
    for (const platform of ['ios', 'android', 'web']) for (const dev of [true, false]) {
      try { resolveRequest({ dev, resolveRequest() {} }, './App', platform); }
      catch (error) { console.log(platform, dev, error.message.split(':')[0]); }
    }`,
  ]);
  expect(output).toBe(
    'ios false Cannot build a release\nandroid false Cannot build a release\n',
  );
});
