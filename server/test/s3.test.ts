import { once } from 'node:events';
import http from 'node:http';

import { checkStore } from '../blobs/check';
import { s3Store } from '../blobs/s3';
import { withStoreErrors } from '../blobs/store';
import { atEnd, serverWith } from './helpers';

/** A stand-in for the replies that Amazon documents and SeaweedFS does not give. */
async function bucketThat({
  conflicts = 0,
  conditional = true,
  mayList = true,
}) {
  const objects = new Map();
  const server = http.createServer(async (request, reply) => {
    const key = request.url.split('?')[0];
    const body = Buffer.concat(await request.toArray());
    const fail = (status, code) =>
      reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    if (request.method === 'GET') {
      if (objects.has(key)) return reply.end(objects.get(key));
      return mayList ? fail(404, 'NoSuchKey') : fail(403, 'AccessDenied');
    }
    if (request.method === 'DELETE') {
      objects.delete(key);
      return reply.writeHead(204).end();
    }
    if (conflicts-- > 0) return fail(409, 'ConditionalRequestConflict');
    if (conditional && request.headers['if-none-match'] && objects.has(key)) {
      return fail(412, 'PreconditionFailed');
    }
    objects.set(key, body);
    return reply.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => server.close().closeAllConnections());
  const store = s3Store({
    endpoint: `http://127.0.0.1:${server.address().port}`,
    bucket: 'logbook',
    region: 'us-east-1',
    accessKeyId: 'test',
    secretAccessKey: 'test',
  });
  return { objects, store: withStoreErrors(store) };
}

test('a write that conflicts is retried', async () => {
  const { store } = await bucketThat({ conflicts: 2 });
  expect(await store.create('a/b', Buffer.from('card'))).toBe(true);
  expect(String(await store.get('a/b'))).toBe('card');
});

test('a sound bucket passes the check, which leaves nothing in it', async () => {
  const { store, objects } = await bucketThat({});
  await checkStore(store);
  expect(objects.size).toBe(0);
});

test.each([
  [{ conditional: false }, 'ignores If-None-Match'],
  [{ mayList: false }, 's3:ListBucket'],
])('a bucket with %j fails the check', async (faults, cause) => {
  const { store } = await bucketThat(faults);
  await expect(checkStore(store)).rejects.toThrow(cause);
});

test('the server does not start on a store that replaces blobs', async () => {
  const { store } = await serverWith();
  await expect(
    serverWith({ store: { ...store, create: async () => true } }),
  ).rejects.toThrow('ignores If-None-Match');
});
