import sharp from 'sharp';

import { cardReplySchema } from '../../contract/cards';
import { memoryStore } from '../blobs/memory';
import { getRaw, serverWith } from './helpers';
import {
  bytesAt,
  newShareId,
  picture,
  revoke,
  statusesOf,
  upload,
} from './uploads';

const blobs = new Map<string, Buffer>();
let server;
beforeAll(async () => {
  server = await serverWith({ store: memoryStore(blobs) });
});

const textAt = async url => (await fetch(url)).text();
const storedKeysOf = cardUrl =>
  [...blobs.keys()].filter(key => key.endsWith(cardUrl.slice(-32)));

test('8: a link opens a page with the card, both clubs, the date and preview tags', async () => {
  const created = await upload(server.url);
  expect(created.status).toBe(201);
  const { url } = cardReplySchema.parse(created);
  const { headers, body } = await getRaw(url, { host: 'elsewhere.example' });
  const page = String(body);
  for (const part of [
    `<img src="${url}/card.jpg"`,
    '2024年11月3日',
    '3 November 2024',
    'unofficial',
    '<meta name="robots" content="noindex',
    '<meta property="og:title" content="秋田ノーザンハピネッツ vs Chiba Jets">',
    `<meta property="og:image" content="${url}/preview.jpg">`,
    '<meta name="twitter:card" content="summary_large_image">',
  ]) {
    expect(page).toContain(part);
  }
  expect(page).not.toMatch(/<script|elsewhere/);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['set-cookie']).toBeUndefined();
});

test('9: a revoked card says "card removed", its pictures are gone, and no cache may keep it', async () => {
  const { shareId, url } = await upload(server.url);
  for (const part of ['', '/card.jpg', '/preview.jpg']) {
    expect((await getRaw(url + part)).headers['cache-control']).toBe(
      'no-store',
    );
  }
  expect([
    await revoke(server.url, shareId),
    await revoke(server.url, shareId),
  ]).toEqual([204, 204]);
  expect(await statusesOf(url)).toEqual([410, 410, 410]);
  // How the app asks after a link from a backup.
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(410);
  expect(await textAt(url)).toContain('card removed');
  expect(await textAt(url)).not.toContain('Chiba');
  expect(storedKeysOf(url).map(key => blobs.get(key).length)).toEqual([0]);
});

test('nothing that a viewer, the store or the log holds revokes a card', async () => {
  const { shareId, url } = await upload(server.url);
  const everything = [
    url,
    await textAt(url),
    ...server.logs,
    ...[...blobs].flat(),
  ].join();
  expect(everything).not.toContain(shareId);
  const slug = url.split('/').at(-1);
  expect(await revoke(server.url, slug)).toBe(400);
  expect(await revoke(server.url, slug + slug)).toBe(204);
  expect((await fetch(url, { method: 'DELETE' })).status).toBe(404);
  expect(await statusesOf(url)).toEqual([200, 200, 200]);
  for (const other of ['0'.repeat(32), '..%2Fsnapshots', shareId]) {
    expect(await statusesOf(`${server.url}/c/${other}`)).toEqual([
      404, 404, 404,
    ]);
  }
});

test('markup in a team name stays text', async () => {
  const { url } = await upload(server.url, {
    homeTeam: '"><script>alert(1)</script> & $&',
  });
  const page = await textAt(url);
  expect(page).not.toContain('<script');
  expect(page).toContain(
    '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; &amp; $&amp;',
  );
});

test('links use PUBLIC_URL', async () => {
  const { url } = await serverWith({ publicUrl: 'https://cards.example' });
  expect((await upload(url)).url).toMatch(
    /^https:\/\/cards\.example\/c\/[0-9a-f]{32}$/,
  );
});

test('the picture is upright, and nothing but its pixels is kept', async () => {
  const photo = await picture(300, 200)
    .withExif({ IFD0: { Artist: 'a private name' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const image = Buffer.concat([photo, Buffer.from('private trailer')]);
  const { url } = await upload(server.url, { image, memo: 'private memo' });
  const metadata = await sharp(await bytesAt(`${url}/card.jpg`)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 200, height: 300 });
  expect(metadata.exif).toBeUndefined();
  expect(blobs.get(storedKeysOf(url)[0]).includes('private')).toBe(false);
});

test.each([1350, 1920, 1080])(
  'a 1080×%i card keeps its size, and its preview holds all of it and no other colour',
  async height => {
    const image = await picture(1080, height, '#00f').png().toBuffer();
    const { url } = await upload(server.url, { image });
    expect(
      await sharp(await bytesAt(`${url}/card.jpg`)).metadata(),
    ).toMatchObject({ width: 1080, height });

    const preview = await bytesAt(`${url}/preview.jpg`);
    expect(await sharp(preview).metadata()).toMatchObject({
      width: 1200,
      height: 630,
    });
    const [red, green, blue] = (await sharp(preview).stats()).channels;
    expect(Math.max(red.max, green.max)).toBeLessThan(30);
    expect(blue.min).toBeGreaterThan(120);
    const { info } = await sharp(preview)
      .trim({ threshold: 50 })
      .toBuffer({ resolveWithObject: true });
    expect(info.height).toBe(630);
    expect(info.width / info.height).toBeCloseTo(1080 / height, 1);
  },
);

test('the page of a card that was sent without a date has none', async () => {
  const { url } = await upload(server.url, { date: null });
  const page = await textAt(url);
  expect(page).toContain('og:description" content="観戦カード / Game card"');
  expect(page).not.toMatch(/<time|年|undefined|Invalid/);
});

test.each([
  ['help@example.com', 'href="mailto:help@example.com?body=http%3A%2F%2F127'],
  ['https://example.com/?a="&b', 'href="https://example.com/?a=&quot;&amp;b"'],
])('the page offers %s as the way to report a card', async (contact, link) => {
  const page = await textAt(
    (await upload((await serverWith({ contact })).url)).url,
  );
  expect(page).toContain('Report this card');
  expect(page).toContain(link);
  expect(await textAt((await upload(server.url)).url)).not.toContain('Report');
});

test('a page reads only the start of its card, even with the longest names', async () => {
  const store = memoryStore();
  const get = jest.spyOn(store, 'get');
  const name = '\u0001'.repeat(100);
  const { url } = await upload((await serverWith({ store })).url, {
    homeTeam: name,
    awayTeam: name,
  });
  get.mockClear();
  expect(await textAt(url)).toContain(`${name} vs ${name}`);
  expect(get.mock.calls.filter(([key]) => key.startsWith('cards/'))).toEqual([
    [expect.any(String), 4096],
  ]);
});

test('a picture at the pixel limit is taken, and stored at the size of a card', async () => {
  const image = await picture(5000, 5000).jpeg().toBuffer();
  const { url } = await upload(server.url, { image });
  expect(
    await sharp(await bytesAt(`${url}/card.jpg`)).metadata(),
  ).toMatchObject({ width: 1080, height: 1080 });
});

test('transparency becomes dark, under white type, and grey and 16-bit pictures are taken', async () => {
  const clear = () =>
    sharp({
      create: { width: 8, height: 8, channels: 4, background: '#fff0' },
    });
  const white = () => picture(8, 8, '#fff');
  for (const [source, level] of [
    [clear(), 29],
    [clear().toColourspace('b-w'), 29],
    [white().toColourspace('b-w'), 255],
    [white().toColourspace('rgb16'), 255],
    [picture(1, 1900, '#fff'), 255],
    [picture(4000, 1, '#fff'), 255],
  ]) {
    const { url } = await upload(server.url, {
      image: await source.png().toBuffer(),
    });
    const [red] = await sharp(await bytesAt(`${url}/card.jpg`))
      .raw()
      .toBuffer();
    expect(red).toBeCloseTo(level, -1);
  }
});

describe('a shareId that the sender chose', () => {
  test('keeps the first card when the upload is repeated', async () => {
    const headers = { 'x-share-id': newShareId() };
    const first = await upload(server.url, {}, headers);
    expect(first.shareId).toBe(headers['x-share-id']);
    expect(await upload(server.url, { homeTeam: 'Another' }, headers)).toEqual(
      first,
    );
    expect(await textAt(first.url)).not.toContain('Another');
  });

  test('stays revoked when the upload arrives late', async () => {
    const shareId = newShareId();
    expect(await revoke(server.url, shareId)).toBe(204);
    const before = blobs.size;
    expect(
      await upload(server.url, {}, { 'x-share-id': shareId }),
    ).toMatchObject({ status: 410 });
    expect(blobs.size).toBe(before);
  });

  test('stays revoked when the revocation overtakes the write', async () => {
    const shareId = newShareId();
    const kept = new Map();
    const store = memoryStore(kept);
    const racing = await serverWith({
      store: {
        ...store,
        async create(key, bytes) {
          if (key.startsWith('cards/')) await revoke(racing.url, shareId);
          return store.create(key, bytes);
        },
      },
    });
    expect(
      await upload(racing.url, {}, { 'x-share-id': shareId }),
    ).toMatchObject({ status: 410 });
    expect([...kept.keys()].filter(key => key.startsWith('cards/'))).toEqual(
      [],
    );
  });

  test('must be too long to guess', async () => {
    expect(await upload(server.url, {}, { 'x-share-id': 'abc' })).toMatchObject(
      { status: 400 },
    );
  });
});

test('each refusal has its status and names its cause, and stores nothing', async () => {
  const jpeg = await picture(1080, 1350).jpeg().toBuffer();
  const before = blobs.size;
  for (const [parts, status, cause] of [
    [{ image: null }, 400, '"image" is missing'],
    [{ homeTeam: null }, 400, 'homeTeam must be'],
    [{ awayTeam: ' ' }, 400, 'awayTeam must be'],
    [{ homeTeam: 'あ'.repeat(101) }, 400, '1 to 100 characters'],
    [{ homeTeam: `a${' '.repeat(5_000)}b` }, 400, '1 to 100 characters'],
    [{ date: '2024-02-30' }, 400, 'date must be a real day'],
    [{ photo: jpeg }, 400, 'too many parts'],
    [{ image: null, photo: jpeg }, 400, 'the only file part'],
    [{ image: jpeg.subarray(0, jpeg.length / 2) }, 400, 'damaged'],
    [{ image: Buffer.alloc(0) }, 415, 'JPEG or PNG'],
    [
      { image: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') },
      415,
      'JPEG or PNG',
    ],
    [{ image: await picture().webp().toBuffer() }, 415, 'JPEG or PNG'],
    [{ image: Buffer.alloc(8 * 2 ** 20 + 1) }, 413, 'larger than 8 MB'],
    [{ image: Buffer.alloc(12 * 2 ** 20) }, 413, 'larger than 8 MB'],
    [
      { image: await picture(5001, 5000).jpeg().toBuffer() },
      413,
      '25 megapixels',
    ],
  ]) {
    expect(await upload(server.url, parts)).toEqual({
      status,
      error: expect.stringContaining(cause),
    });
  }
  for (const [type, status, cause] of [
    ['application/json', 415, 'multipart/form-data'],
    ['image/jpeg', 415, 'multipart/form-data'],
    ['multipart/form-data', 400, 'malformed'],
    ['multipart/form-data; boundary=x', 400, 'malformed'],
  ]) {
    const reply = await fetch(`${server.url}/cards`, {
      method: 'POST',
      headers: { 'content-type': type },
      body: 'x'.repeat(5_000),
    });
    expect([reply.status, (await reply.json()).error]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
  expect(blobs.size).toBe(before);
  expect(
    (await upload(server.url, { homeTeam: 'あ'.repeat(100) })).status,
  ).toBe(201);
});

test.each([
  [0, ['10.0.0.1', '10.0.0.2', '10.0.0.3'], [201, 201, 429]],
  [1, ['10.0.0.1', '10.0.0.1', '10.0.0.2'], [201, 201, 201]],
  [
    1,
    ['10.0.0.7, 10.0.0.1', '10.0.0.8, 10.0.0.1', '10.0.0.9, 10.0.0.1'],
    [201, 201, 429],
  ],
])(
  'behind %i proxies, uploads forwarded for %j get %j',
  async (proxyHops, senders, expected) => {
    const { url } = await serverWith({ uploadsPerMinute: 2, proxyHops });
    const replies = [];
    for (const sender of senders)
      replies.push(await upload(url, {}, { 'x-forwarded-for': sender }));
    expect(replies.map(reply => reply.status)).toEqual(expected);
    expect(await revoke(url, replies[0].shareId)).toBe(204);
  },
);
