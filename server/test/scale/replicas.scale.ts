import { s3Store } from '../../blobs/s3';
import { contentOf, getContent, until } from '../helpers';
import { runCommand, serveCommand } from '../processes';
import { storeContract } from '../storeContract';
import { bytesAt, revoke, statusesOf, upload } from '../uploads';
import { startSeaweed } from './seaweed';

let settings;
let weed;
let env;
let one;
let two;

beforeAll(async () => {
  ({ settings, weed } = await startSeaweed());
  env = {
    S3_ENDPOINT: settings.endpoint,
    S3_BUCKET: settings.bucket,
    S3_ACCESS_KEY_ID: settings.accessKeyId,
    S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
    CONTENT_DIRS: contentOf(),
  };
  [one, two] = await Promise.all([serveCommand(env), serveCommand(env)]);
});

storeContract('S3', () => s3Store(settings));

test('replicas that start together, and then follow a publication, give the same cursor', async () => {
  const first = await getContent(one.url);
  expect(await getContent(two.url)).toEqual(first);

  const CONTENT_DIRS = contentOf('g1,2024-11-03,,cna,akita,chiba,final,72,65');
  expect(
    (await runCommand(['content:publish'], { ...env, CONTENT_DIRS })).code,
  ).toBe(0);
  for (const { url } of [one, two]) {
    await until(async () => (await getContent(url)).cursor !== first.cursor);
  }
  const delta = await getContent(one.url, first.cursor);
  expect(delta).toMatchObject({ complete: false, games: [{ id: 'g1' }] });
  expect(await getContent(two.url, first.cursor)).toEqual(delta);
});

test('a card created on one replica is seen and revoked on the other', async () => {
  const { shareId, url } = await upload(one.url);
  const onTwo = url.replace(one.url, two.url);
  expect(await statusesOf(onTwo)).toEqual([200, 200, 200]);
  expect(await bytesAt(`${onTwo}/card.jpg`)).toEqual(
    await bytesAt(`${url}/card.jpg`),
  );
  expect(await revoke(two.url, shareId)).toBe(204);
  expect(await statusesOf(url)).toEqual([410, 410, 410]);
  expect((await upload(one.url, {}, { 'x-share-id': shareId })).status).toBe(
    410,
  );
});

test('wrong credentials stop a replica with the cause, and without the secret', async () => {
  const result = await runCommand(['serve'], {
    ...env,
    PORT: '0',
    S3_SECRET_ACCESS_KEY: 'mistyped',
  });
  expect(result).toEqual({
    code: 1,
    output: expect.stringContaining('SignatureDoesNotMatch'),
  });
  expect(result.output).not.toContain('mistyped');
});

test.each([
  ['hangs', 'SIGSTOP'],
  ['is gone', 'SIGKILL'],
])(
  'while the store %s, uploads get 503 and content keeps serving',
  async (_state, signal) => {
    weed.child.kill(signal);
    expect(await upload(one.url)).toEqual({
      status: 503,
      error: expect.stringContaining('storage is unavailable'),
    });
    expect((await getContent(one.url)).teams).toHaveLength(4);
  },
);
