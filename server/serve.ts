import { startServer } from './app';
import { openStore } from './blobs/open';
import { StoreError } from './blobs/store';
import { publishFolders } from './content/publish';
import { InputError } from './errors';
import type { Settings } from './settings';
import { hasBrowserApp } from './web';

export async function serve(
  settings: Settings,
  { encoding, publish }: { encoding?: string; publish: boolean },
): Promise<void> {
  const store = openStore(settings);
  if (publish) {
    await publishFolders(
      store,
      settings.contentDirs,
      console.log,
      encoding,
    ).catch(error => {
      if (!(error instanceof InputError || error instanceof StoreError)) {
        throw error;
      }
      console.error(error.message);
      console.error('Nothing was published; any earlier content stays in use.');
    });
  }

  const server = await startServer(settings, store, console.log);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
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
