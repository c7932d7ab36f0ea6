import type { AddressInfo } from 'node:net';

import Fastify, { type FastifyError } from 'fastify';

import type { HealthReply } from '../contract/health';
import { checkStore, createWriteProbe } from './blobs/check';
import { type BlobStore, StoreError } from './blobs/store';
import { sweepCancellations } from './cards/cardRepository';
import { cardRoutes } from './cards/routes';
import { watchSnapshots } from './content/live';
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
  /** Between the trial writes of `/health`, at least. */
  probeMs: 5_000,
  /** Between removals of expired markers. */
  sweepMs: 6 * 3_600_000,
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
  moreHealth: () => Partial<HealthReply> = () => ({}),
): Promise<RunningServer> {
  const { requestMs, pollMs, probeMs, sweepMs, shutdownMs } = {
    ...TIMINGS,
    ...timings,
  };
  await checkStore(store);
  const content = await watchSnapshots(store, pollMs, log);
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
      const cause = error instanceof Refusal ? error.message : codeOf(error);
      log(`${route} failed (${cause})`);
    }
    if (error instanceof Refusal && error.retryAfterSeconds) {
      reply.header('retry-after', error.retryAfterSeconds);
    }
    const message = status === 500 ? 'internal error' : error.message;
    return reply.code(status).send({ error: message });
  });

  const findStoreProblem = createWriteProbe(store, probeMs);
  // Always 200: a balancer that took this server out would stop content and revocation too.
  app.get('/health', async (_request, reply): Promise<HealthReply> => {
    reply.header('cache-control', 'no-store');
    const storeProblem = await findStoreProblem();
    const served = content.status();
    const works = served.cursor && served.storeReachable && !storeProblem;
    const status = works ? 'ok' : 'degraded';
    return { status, ...served, storeProblem, ...moreHealth() };
  });
  serveContent(app, content);
  await app.register(cardRoutes, {
    store,
    settings,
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

  const sweep = () =>
    sweepCancellations(store).catch(error =>
      log(`Cannot remove expired markers (${codeOf(error)})`),
    );
  void sweep();
  const sweeps = setInterval(sweep, sweepMs).unref();

  return {
    url,
    refreshContent: content.refresh,
    async close() {
      content.stop();
      clearInterval(sweeps);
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
