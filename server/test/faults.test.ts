import { once } from 'node:events';
import net from 'node:net';

import { memoryStore } from '../blobs/memory';
import { getContent, serverWith } from './helpers';
import {
  FILE_PART_START,
  openUpload,
  revoke,
  statusesOf,
  upload,
} from './uploads';

const failure = code =>
  Promise.reject(
    Object.assign(new Error(`${code} at 10.1.2.3 /secret/path`), { code }),
  );

test('an unreachable store gives 503 and a quiet log, while content keeps serving', async () => {
  const working = memoryStore();
  const store = { ...working };
  const { url, logs, refreshContent } = await serverWith({
    store,
    timings: { probeMs: 0 },
  });
  const card = await upload(url);
  const content = await getContent(url);
  const health = async () => (await fetch(`${url}/health`)).json();

  for (const method of Object.keys(store))
    store[method] = () => failure('ECONNREFUSED');
  await refreshContent();
  expect(await upload(url)).toEqual({
    status: 503,
    error: "The server's storage is unavailable (ECONNREFUSED)",
  });
  expect(await revoke(url, card.shareId)).toBe(503);
  expect(await statusesOf(card.url)).toEqual([503, 503, 503]);
  expect(await getContent(url)).toEqual(content);
  expect(await health()).toEqual({
    status: 'degraded',
    storeProblem: "The server's storage is unavailable (ECONNREFUSED)",
    cursor: content.cursor,
    storeReachable: false,
  });
  expect(logs).toContain('DELETE /cards/:shareId failed (ECONNREFUSED)');
  expect(logs.join()).not.toMatch(
    /10\.1\.2\.3|127\.0\.0\.1|secret|[0-9a-f]{32}/,
  );

  Object.assign(store, working);
  await refreshContent();
  expect(await health()).toEqual({
    status: 'ok',
    cursor: content.cursor,
    storeReachable: true,
  });
  expect(await statusesOf(card.url)).toEqual([200, 200, 200]);
});

test('a full disk refuses uploads with 507, shows in /health, and a card can still be revoked', async () => {
  const blobs = new Map();
  const store = memoryStore(blobs);
  let room = Infinity;
  const { url } = await serverWith({
    timings: { probeMs: 0 },
    store: {
      ...store,
      create: (key, bytes) =>
        blobs.size < room ? store.create(key, bytes) : failure('ENOSPC'),
    },
  });
  const card = await upload(url);
  room = blobs.size;
  expect(await upload(url)).toEqual({
    status: 507,
    error: "The server's storage is full (ENOSPC)",
  });
  expect(await (await fetch(`${url}/health`)).json()).toMatchObject({
    status: 'degraded',
    storeReachable: true,
    storeProblem: "The server's storage is full (ENOSPC)",
  });
  expect(await statusesOf(card.url)).toEqual([200, 200, 200]);
  expect(await revoke(url, card.shareId)).toBe(204);
  expect(await statusesOf(card.url)).toEqual([410, 410, 410]);
});

test.each([
  ['headers', 'GET /content HTTP/1.1\r\nx-slow: '],
  [
    'a body',
    `POST /cards HTTP/1.1\r\nhost: a\r\ncontent-length: 99999\r\ncontent-type: multipart/form-data; boundary=x\r\n\r\n${FILE_PART_START}`,
  ],
])('a client that trickles %s is cut off', async (_what, start) => {
  const { url } = await serverWith({ timings: { requestMs: 600 } });
  const socket = net.connect(Number(new URL(url).port), '127.0.0.1');
  let reply = '';
  socket.on('error', () => {}).on('data', data => (reply += data));
  socket.write(start);
  const trickle = setInterval(() => socket.write('a'), 50);
  await new Promise(resolve => socket.on('close', resolve));
  clearInterval(trickle);
  expect(reply).toMatch(/^(HTTP\/1.1 408|$)/);
});

test('an endless upload is refused as soon as it passes the limit', async () => {
  const { url } = await serverWith();
  const request = openUpload(url);
  request.write(Buffer.alloc(9 * 2 ** 20));
  const [reply] = await once(request, 'response');
  request.destroy();
  expect(reply.statusCode).toBe(413);
});

test('shutting down lets an upload in progress finish', async () => {
  const store = memoryStore();
  let closed;
  const server = await serverWith({
    store: {
      ...store,
      async create(key, bytes) {
        if (key.startsWith('cards/')) {
          closed = server.close();
          await new Promise(resolve => setTimeout(resolve, 200));
        }
        return store.create(key, bytes);
      },
    },
  });
  expect((await upload(server.url)).status).toBe(201);
  await closed;
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
});
