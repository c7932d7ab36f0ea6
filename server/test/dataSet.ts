import { createHash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

/**
 * A stand-in for the data set, on loopback. Each of `files` is bytes, JSON to
 * be gzipped, or a status to fail with, and may be changed while it runs.
 */
export async function serveDataSet(files: Record<string, unknown>) {
  const statuses: number[] = [];
  const host = http.createServer(({ url = '', headers }, reply) => {
    const file = files[url.slice(1)] ?? 404;
    const bytes = Buffer.isBuffer(file) ? file : gzipSync(JSON.stringify(file));
    const etag = `"${createHash('sha256').update(bytes).digest('hex')}"`;
    const found = headers['if-none-match'] === etag ? 304 : 200;
    const status = typeof file === 'number' ? file : found;
    statuses.push(status);
    reply.writeHead(status, { etag }).end(bytes);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(host.address() as AddressInfo).port}`,
    files,
    statuses,
    close: () => host.close().closeAllConnections(),
  };
}

export const entry = (scheduleKey: string | number, more = {}) => ({
  scheduleKey,
  date: '2024-11-03',
  homeTeamName: '秋田ノーザンハピネッツ',
  awayTeamName: '千葉ジェッツ',
  venue: '秋田県｜CNA',
  ...more,
});

export const result = (
  key: string,
  homeScore: number,
  awayScore: number,
  more = {},
) => entry(key, { homeScore, awayScore, gameEndedFlg: true, ...more });
