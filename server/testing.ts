import path from 'node:path';

import { type RunningServer, startServer, type Timings } from './app';
import { memoryStore } from './blobs/memory';
import { type BlobStore, withStoreErrors } from './blobs/store';
import { publishFolders } from './content/publish';
import { readSettings, type Settings } from './settings';

export type TestServer = RunningServer & {
  store: BlobStore;
  /** Every line that the server has logged. */
  logs: string[];
  /** Publishes these folders in place of the last ones, and resolves once they are being served. */
  publish(contentDirs: string[]): Promise<void>;
};

type Options = Partial<Settings> & {
  store?: BlobStore;
  timings?: Partial<Timings>;
};

/**
 * The real server on a free loopback port, with a memory store. It publishes
 * `contentDirs` (by default only the project's `content`) and ignores the environment.
 */
export async function startTestServer({
  store: givenStore = memoryStore(),
  timings,
  ...overrides
}: Options = {}): Promise<TestServer> {
  const settings = {
    ...readSettings({ PORT: '0', UPLOADS_PER_MINUTE: '1000' }),
    contentDirs: [path.join(__dirname, '../content')],
    ...overrides,
  };
  const store = withStoreErrors(givenStore);
  const logs: string[] = [];
  const log = (line: string) => logs.push(line);
  await publishFolders(store, settings.contentDirs, log);
  const server = await startServer(settings, store, log, timings);
  return {
    ...server,
    store,
    logs,
    async publish(contentDirs) {
      await publishFolders(store, contentDirs, log, { force: true });
      await server.refreshContent();
    },
  };
}
