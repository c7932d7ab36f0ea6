import fc from 'fast-check';

import { createUploadMemory } from '../cards/uploadMemory';
import { readSettings } from '../settings';
import { serverWith } from './helpers';
import { openUpload, picture, upload } from './uploads';

const MB = 2 ** 20;

test('the default limits admit 300 uploads from one address in a minute', async () => {
  const { uploadsPerMinute, uploadsPerDay } = readSettings({});
  const { url } = await serverWith({ uploadsPerMinute, uploadsPerDay });
  // These count as uploads, and are not drawn. The benchmark sends real cards.
  for (let fan = 1; fan < 300; fan++) {
    expect((await fetch(`${url}/cards`, { method: 'POST' })).status).toBe(415);
  }
  expect((await upload(url)).status).toBe(201);
});

test.each([
  [{ uploadsPerMinute: 1 }, 'in a minute', 60],
  [{ uploadsPerDay: 1 }, 'in a day', 86_400],
])(
  'past %j, a refusal says how long to wait',
  async (limits, cause, seconds) => {
    const { url } = await serverWith(limits);
    await upload(url);
    const reply = await fetch(`${url}/cards`, { method: 'POST' });
    expect([reply.status, (await reply.json()).error]).toEqual([
      429,
      expect.stringContaining(cause),
    ]);
    expect(Number(reply.headers.get('retry-after'))).toBeCloseTo(seconds, -2);
  },
);

test('200 stalled uploads keep nobody out', async () => {
  const { url } = await serverWith();
  const stalled = Array.from({ length: 200 }, () => openUpload(url));
  await Promise.all(
    stalled.map(request => new Promise(sent => request.write('slow', sent))),
  );
  const { status } = await upload(url);
  stalled.forEach(request => request.destroy());
  expect(status).toBe(201);
});

test('stalled uploads that fill the memory are dropped, oldest first, and told to retry', async () => {
  const { url } = await serverWith();
  const bytes = Buffer.alloc(7.5 * MB);
  const stalled = [];
  const firstReply = new Promise(resolve => {
    stalled.push(openUpload(url).on('response', resolve));
  });
  while (stalled.length < 38) {
    await new Promise(sent => stalled.at(-1).write(bytes, sent));
    stalled.push(openUpload(url));
  }
  expect(await firstReply).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': '1' },
  });
  const { status } = await upload(url, {
    image: await picture(1080, 1920).png().toBuffer(),
  });
  stalled.forEach(request => request.destroy());
  expect(status).toBe(201);
});

test('whatever the order of events, uploads hold no more than the limit, and one that ends is whole', () => {
  const step = fc.tuple(
    fc.nat(5),
    fc.constantFrom('append', 'append', 'append', 'finish', 'release'),
    fc.nat(MB / 2),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 60 }),
      async steps => {
        const open = createUploadMemory(MB);
        const uploads = new Map();
        for (const [id, event, size] of steps) {
          if (!uploads.has(id)) {
            const buffer = open();
            buffer.dropped.catch(() => uploads.delete(id));
            uploads.set(id, { buffer, bytes: 0, whole: false });
          } else if (event === 'release') {
            uploads.get(id).buffer.release();
            uploads.delete(id);
          } else if (!uploads.get(id).whole) {
            const one = uploads.get(id);
            one.whole = event === 'finish';
            if (one.whole) {
              expect(one.buffer.finish().length).toBe(one.bytes);
            } else {
              one.bytes += size;
              one.buffer.append(Buffer.allocUnsafe(size));
            }
          }
          await null;
          expect(
            [...uploads.values()].reduce((sum, { bytes }) => sum + bytes, 0),
          ).toBeLessThanOrEqual(MB);
        }
        uploads.forEach(({ buffer }) => buffer.release());
        const last = open();
        last.append(Buffer.allocUnsafe(900_000));
        expect(last.finish().length).toBe(900_000);
      },
    ),
    { seed: 11, numRuns: 50 },
  );
});
