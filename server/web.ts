import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { PAGE_PREFIX } from '../contract/cards';
import { Refusal } from './errors';

/** The bundler puts a hash of the content in the name, so such a file never changes. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.[^/\\]+$/;

export const hasBrowserApp = (webDir: string): boolean =>
  existsSync(path.join(webDir, 'index.html'));

/** Serves the built browser app, and answers each of its routes with its one page. */
export async function webRoutes(
  app: FastifyInstance,
  { webDir }: { webDir: string },
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, file) {
      reply.headers({
        'x-content-type-options': 'nosniff',
        'cache-control': HASHED.test(file)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      });
    },
  });

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const [pathname = ''] = url.split('?');
    const isFile =
      path.extname(pathname) !== '' && !headers.accept?.includes('text/html');
    const isPage = ['GET', 'HEAD'].includes(method) && !isFile;
    if (!isPage || pathname.startsWith(PAGE_PREFIX)) {
      throw new Refusal(404, 'nothing is at this address');
    }
    if (!hasBrowserApp(webDir)) {
      throw new Refusal(404, 'nothing is here: the browser app is not built');
    }
    return reply.sendFile('index.html');
  });
}
