import type { AddressInfo } from 'node:net';

import Fastify, { type FastifyError } from 'fastify';

import type { HealthReply } from '../contract/health';
import { type BlobStore, StoreError } from './blobs/store';
import { cardRoutes } from './cards/routes';
import { followContent } from './content/live';
import { serveContent } from './content/routes';
import { codeOf, InputError, Refusal } from './errors';
import type { Settings } from './settings';
import { webRoutes } from './web';

export type RunningServer = {
  /** The bound address, such as `http://127.0.0.1:8787`. */
  url: string;
  /** Looks for newly published content now. */
  refreshContent(): Promise<void>;
  /** Stops listening, and lets the requests in progress finish. */
  close(): Promise<void>;
};

const TIMINGS = {
  /** For a request to arrive whole, and for a silent connection. */
  requestMs: 30_000,
  /** Between looks for newly published content. */
  pollMs: 2_000,
  /** For the requests in progress at shutdown. */
  shutdownMs: 8_000,
};

export type Timings = typeof TIMINGS;

/** Serves what the store holds. Requests are never logged: their paths and senders are private. */
export async function startServer(
  settings: Settings,
  store: BlobStore,
  log: (line: string) => void,
  timings?: Partial<Timings>,
): Promise<RunningServer> {
  const { requestMs, pollMs, shutdownMs } = { ...TIMINGS, ...timings };
  const content = await followContent(store, pollMs, log);
  const app = Fastify({
    trustProxy: (_address, hop) => hop < settings.proxyHops,
    requestTimeout: requestMs,
    connectionTimeout: requestMs,
    http: {
      headersTimeout: Math.ceil(requestMs / 3),
      connectionsCheckingInterval: Math.ceil(requestMs / 10),
    },
    bodyLimit: 1_024,
    routerOptions: { ignoreTrailingSlash: true },
  });
  let url = '';

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = statusOf(error);
    if (status >= 500) {
      const route = `${request.method} ${request.routeOptions.url}`;
      log(`${route} failed (${codeOf(error)})`);
    }
    const message = status === 500 ? 'internal error' : error.message;
    return reply.code(status).send({ error: message });
  });

  app.get('/health', (_request, reply) =>
    reply
      .header('cache-control', 'no-store')
      .send({ status: 'ok', ...content.status() } satisfies HealthReply),
  );
  serveContent(app, content);
  await app.register(cardRoutes, {
    store,
    uploadsPerMinute: settings.uploadsPerMinute,
    publicUrl: () => settings.publicUrl ?? url,
  });
  await app.register(webRoutes, { webDir: settings.webDir });

  const { host, port } = settings;
  await app.listen({ host, port }).catch(error => {
    content.stop();
    throw new InputError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the other program, or set PORT`
        : `Cannot listen on HOST ${host}, PORT ${port} (${codeOf(error)})`,
    );
  });
  url = urlOf(app.server.address() as AddressInfo);

  return {
    url,
    refreshContent: content.refresh,
    async close() {
      content.stop();
      const { server } = app;
      // A kept-alive connection would otherwise stay open after its last reply.
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const late = setTimeout(() => server.closeAllConnections(), shutdownMs);
      await app.close();
      clearInterval(idle);
      clearTimeout(late);
    },
  };
}

function statusOf(error: FastifyError | StoreError | Refusal): number {
  if (error instanceof StoreError) return error.full ? 507 : 503;
  return error.statusCode ?? 500;
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') {
    return `http://127.0.0.1:${port}`;
  }
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}
