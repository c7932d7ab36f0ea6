import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

import { memoryStore } from '../blobs/memory';
import { MAX_UPLOADS_AT_ONCE } from '../cards/routes';
import { getContent, serverWith, until } from './helpers';
import { revoke, statusesOf, upload } from './uploads';

const failure = code =>
  Promise.reject(
    Object.assign(new Error(`${code} at 10.1.2.3 /secret/path`), { code }),
  );

const FILE_PART_START =
  '--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';

/** An upload of unstated length that has begun and is not finished. */
function openUpload(url) {
  const request = http.request(`${url}/cards`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
  });
  request.on('error', () => {}).write(FILE_PART_START);
  return request;
}

test('an unreachable store gives 503 and a quiet log, while content keeps serving', async () => {
  const working = memoryStore();
  const store = { ...working };
  const { url, logs, refreshContent } = await serverWith({ store });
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
    status: 'ok',
    cursor: content.cursor,
    storeReachable: false,
  });
  expect(logs).toContain('DELETE /cards/:shareId failed (ECONNREFUSED)');
  expect(logs.join()).not.toMatch(
    /10\.1\.2\.3|127\.0\.0\.1|secret|[0-9a-f]{32}/,
  );

  Object.assign(store, working);
  await refreshContent();
  expect((await health()).storeReachable).toBe(true);
  expect(await statusesOf(card.url)).toEqual([200, 200, 200]);
});

test('a full disk refuses uploads with 507, and a card can still be revoked', async () => {
  const blobs = new Map();
  const store = memoryStore(blobs);
  let room = Infinity;
  const { url } = await serverWith({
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

test('only so many uploads are held at once, and abandoned ones free their places', async () => {
  const { url } = await serverWith({ uploadsPerMinute: 100_000 });
  const probe = async () =>
    (await fetch(`${url}/cards`, { method: 'POST' })).status;
  const fill = async () => {
    const held = Array.from({ length: MAX_UPLOADS_AT_ONCE }, () =>
      openUpload(url),
    );
    await until(async () => (await probe()) === 429);
    return held;
  };
  const held = await fill();
  expect(await upload(url)).toEqual({
    status: 429,
    error: expect.stringContaining('busy'),
  });
  expect((await getContent(url)).complete).toBe(true);
  held.forEach(request => request.destroy());
  await until(async () => (await probe()) !== 429);
  const again = await Promise.all(Array.from({ length: 8 }, () => upload(url)));
  expect(again.map(reply => reply.status)).toEqual(Array(8).fill(201));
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
