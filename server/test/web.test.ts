import { gzipSync } from 'node:zlib';

import { folderOf, getRaw, serverWith } from './helpers';

const BUNDLE = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const PAGE = '<!doctype html><title>app</title>';

let url;
beforeAll(async () => {
  const webDir = folderOf({
    'index.html': PAGE,
    [BUNDLE]: 'run()',
    [`${BUNDLE}.gz`]: gzipSync('run()'),
    '.env': 'SECRET',
  });
  ({ url } = await serverWith({ webDir }));
});

test.each([
  '/',
  '/records/abc',
  '/records/new?game=a.b',
  '/schedule?month=2024-11',
  '/map/',
])('%s answers with the app, which is never cached unchecked', async route => {
  const { status, headers, body } = await getRaw(url + route);
  expect([status, headers['cache-control'], String(body)]).toEqual([
    200,
    'no-cache',
    PAGE,
  ]);
});

test('a hashed file is sent compressed and cached for good', async () => {
  const { headers } = await getRaw(`${url}/${BUNDLE}`, {
    'accept-encoding': 'br, gzip',
  });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('a missing file, a listing of cards and a hidden file are not served', async () => {
  for (const route of ['/_expo/old.js', '/c/', '/c/a/b']) {
    expect((await getRaw(url + route)).status).toBe(404);
  }
  expect(String((await getRaw(`${url}/.env`)).body)).not.toContain('SECRET');
  expect((await fetch(`${url}/records`, { method: 'POST' })).status).toBe(404);
});

test('without a built app, a page says so', async () => {
  const bare = await serverWith({ webDir: `${folderOf()}/missing` });
  const { status, body } = await getRaw(`${bare.url}/records`);
  expect([status, JSON.parse(String(body)).error]).toEqual([
    404,
    expect.stringContaining('not built'),
  ]);
});
