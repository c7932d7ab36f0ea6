import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { replySince, type Snapshot } from './snapshot';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

/** One reply, ready to send. */
export type Answer = { etag: string; gzip: Buffer; br: Buffer };

export type Answers = {
  cursor: string;
  /** A time that is not one of this store's cursors gets all of the content. */
  since(cursor: string | null): Promise<Answer>;
};

/** Compresses the replies that nearly everyone needs now, and older deltas once, when first asked for. */
export async function prepareAnswers(snapshot: Snapshot): Promise<Answers> {
  const cursors = new Set([...snapshot.earlier, snapshot.cursor]);
  const ready = new Map<string | null, Promise<Answer>>();

  function since(cursor: string | null) {
    const known = cursor !== null && cursors.has(cursor) ? cursor : null;
    const answer = ready.get(known) ?? compress(replySince(snapshot, known));
    ready.set(known, answer);
    return answer;
  }

  await Promise.all([null, ...[...cursors].slice(-2)].map(since));
  return { cursor: snapshot.cursor, since };
}

async function compress(reply: unknown): Promise<Answer> {
  const json = Buffer.from(JSON.stringify(reply));
  const hash = createHash('sha256').update(json).digest('base64url');
  const [gzipped, br] = await Promise.all([
    gzip(json, { level: 9, memLevel: 9 }),
    // The two higher qualities would add seconds to every start.
    brotli(json, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } }),
  ]);
  return { etag: `W/"${hash.slice(0, 22)}"`, gzip: gzipped, br };
}
