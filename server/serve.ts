import { setTimeout as sleep } from 'node:timers/promises';

import { startServer } from './app';
import { checkStore } from './blobs/check';
import { openStore } from './blobs/open';
import { type BlobStore, StoreError } from './blobs/store';
import { readLatest } from './content/editions';
import { publishFolders, type PublishOptions } from './content/publish';
import { contentIn } from './content/snapshot';
import { InputError } from './errors';
import { LICENCE_CAVEAT, PUBLIC_RESULTS_URL } from './results/dataSet';
import { followResults } from './results/follow';
import type { Settings } from './settings';
import { hasBrowserApp } from './web';

/** The first fan should find the schedule, but a silent data set must not keep cards offline. */
const FIRST_RESULTS_WAIT_MS = 15_000;

type Options = PublishOptions & { publish: boolean; results?: boolean };

export async function serve(
  settings: Settings,
  options: Options,
): Promise<void> {
  const store = openStore(settings);
  await checkStore(store);
  if (options.publish)
    await publishAtStart(store, settings.contentDirs, options);

  const resultsUrl =
    settings.resultsUrl ?? (options.results ? PUBLIC_RESULTS_URL : null);
  const results = resultsUrl
    ? await startResults(store, resultsUrl, settings.resultsPollSeconds)
    : null;

  const server = await startServer(settings, store, console.log, {}, () => ({
    results: results?.status(),
  }));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      results?.stop();
      server.close().then(() => process.exit());
    });
  }
  if (!results) await suggestResults(store);
  if (!settings.publicUrl && ['0.0.0.0', '::'].includes(settings.host)) {
    console.warn(
      'Set PUBLIC_URL, or card links will open only on this machine.',
    );
  }
  const served = hasBrowserApp(settings.webDir)
    ? 'the API and the browser app'
    : 'the API (the browser app is not built)';
  console.log(`Serving ${served} at ${server.url}`);
}

async function publishAtStart(
  store: BlobStore,
  folders: string[],
  options: PublishOptions,
) {
  try {
    await publishFolders(store, folders, console.log, {
      ...options,
      atStart: true,
    });
  } catch (error) {
    if (!(error instanceof InputError || error instanceof StoreError))
      throw error;
    console.error(error.message);
    console.error('Nothing was published; any earlier content stays in use.');
  }
}

async function startResults(
  store: BlobStore,
  url: string,
  pollSeconds: number,
) {
  console.log(`Following the league's schedule and results at ${url}`);
  console.log(LICENCE_CAVEAT);
  const results = followResults(store, url, pollSeconds * 1_000, console.log);
  await Promise.race([
    results.started,
    sleep(FIRST_RESULTS_WAIT_MS, null, { ref: false }),
  ]);
  return results;
}

async function suggestResults(store: BlobStore) {
  const { snapshot } = await readLatest(store);
  const script = process.env.npm_lifecycle_event ?? '';
  const starter = { start: 'npm start --', server: 'npm run server --' }[
    script
  ];
  const command = `${starter ?? 'arena-logbook serve'} --results`;
  // The project's own content holds the league's finals.
  const hasSchedule = contentIn(snapshot).games.some(
    game => game.competition === 'league' && game.stage !== 'final',
  );
  if (snapshot?.sources?.feed.length) {
    console.log(
      `This server is not following the league's results. To keep them current: ${command}`,
    );
  } else if (!hasSchedule) {
    console.log(
      `No league schedule is loaded. To download it and keep it current: ${command}`,
    );
  }
}
