import path from 'node:path';

import { readSettings } from '../settings';
import { ROOT } from './helpers';

const PUBLIC_URL = 'https://example.com';

test('by default the server is private to the machine and trusts no proxy', () => {
  const settings = readSettings({ PORT: '', PUBLIC_URL: ' ' });
  expect(settings).toMatchObject({
    port: 8787,
    host: '127.0.0.1',
    publicUrl: null,
    dataDir: path.resolve('.data'),
    uploadsPerMinute: 600,
    uploadsPerDay: 3000,
    contact: null,
    resultsUrl: null,
    proxyHops: 0,
    s3: null,
  });
  expect(settings.contentDirs[0]).toBe(path.join(ROOT, 'content'));
});

test.each([
  [{ TRUST_PROXY: 'off' }, { proxyHops: 0 }],
  [{ TRUST_PROXY: 'true', PUBLIC_URL }, { proxyHops: 1 }],
  [{ UPLOADS_PER_MINUTE: '20' }, { uploadsPerDay: 3000 }],
  [{ UPLOADS_PER_MINUTE: '5000' }, { uploadsPerDay: 25_000 }],
  [{ OPERATOR_CONTACT: 'a@example.com' }, { contact: 'a@example.com' }],
  [{ TRUST_PROXY: '2', PUBLIC_URL }, { proxyHops: 2 }],
  [
    { PUBLIC_URL: 'https://example.com/' },
    { publicUrl: 'https://example.com' },
  ],
  [{ CONTENT_DIRS: '/a, /b,' }, { contentDirs: ['/a', '/b'] }],
])('reads %j', (environment, expected) => {
  expect(readSettings(environment)).toMatchObject(expected);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ UPLOADS_PER_MINUTE: '0' }, 'UPLOADS_PER_MINUTE must be'],
  [
    { PUBLIC_URL: 'example.com' },
    'PUBLIC_URL must be an http or https address',
  ],
  [{ PUBLIC_URL: 'https://example.com/?a=1' }, 'PUBLIC_URL must be'],
  [{ TRUST_PROXY: 'maybe' }, 'TRUST_PROXY must be on, off or'],
  [{ TRUST_PROXY: 'on' }, 'PUBLIC_URL must be set with TRUST_PROXY'],
  [
    { OPERATOR_CONTACT: 'data:text/html,x' },
    'OPERATOR_CONTACT must be an email',
  ],
  [{ S3_BUCKET: 'cards' }, 'S3_ENDPOINT must be set'],
  [
    { S3_BUCKET: 'cards', S3_ENDPOINT: 'http://127.0.0.1:1' },
    'S3_ACCESS_KEY_ID must be set',
  ],
])('refuses %j', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
