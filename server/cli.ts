import path from 'node:path';

import { program } from 'commander';

import { checkStore } from './blobs/check';
import { describeStore, openStore } from './blobs/open';
import { StoreError } from './blobs/store';
import { removeCardAt } from './cards/remove';
import { MAX_REMOVALS } from './content/guards';
import { countContent } from './content/load';
import { checkFolders, describeSlips, publishFolders } from './content/publish';
import { checkEncoding } from './content/text';
import { InputError } from './errors';
import { describeImport, importGames } from './import/run';
import { LOCAL_CONTENT, readSettings } from './settings';

const FORCE_HELP = `publish even if that removes over ${MAX_REMOVALS} rows or drops a folder`;

const settings = () => readSettings(process.env);
const encoding = () => program.opts<{ encoding?: string }>().encoding;

program
  .name('arena-logbook')
  .description('Serves schedules and hosts shared cards for Arena Logbook.')
  .option(
    '--encoding <name>',
    'read files that are not UTF-8 as this, such as shift_jis, instead of detecting it',
    checkEncoding,
  )
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError(
    'Run arena-logbook --help for the commands and their options.',
  )
  .addHelpText(
    'afterAll',
    '\nSettings come from the environment, such as PORT, DATA_DIR, CONTENT_DIRS and\nRESULTS_URL. See docs/server.md.',
  )
  .hook('preAction', () => console.log(describeStore(settings())));

program
  .command('serve', { isDefault: true })
  .description(
    'publish the content, then serve the API and the browser app (the default)',
  )
  .option(
    '--results',
    "load the league's schedule and results, and keep following them",
  )
  .option('--no-publish', 'serve what the store holds, and read no folder')
  .option('--force', FORCE_HELP)
  // As the default command, it is also handed any mistyped one.
  .allowExcessArguments()
  .action(
    async (
      options: { publish: boolean; results?: boolean; force?: boolean },
      { args },
    ) => {
      if (args.length > 0) program.error(`error: unknown command '${args[0]}'`);
      // Fastify and sharp take longer to load than the other commands take to run.
      const { serve } = require('./serve') as typeof import('./serve');
      await serve(settings(), { ...options, encoding: encoding() });
    },
  );

program
  .command('content:check')
  .description('validate content folders together, in order')
  .argument('[dirs...]', 'by default, CONTENT_DIRS')
  .action(async (dirs: string[]) => {
    const paths = dirs.length > 0 ? dirs : settings().contentDirs;
    const loaded = await checkFolders(paths, console.log, encoding());
    describeSlips(loaded.content, loaded).forEach(line => console.log(line));
    console.log(`No faults: ${countContent(loaded.content)}`);
  });

program
  .command('content:import')
  .description('merge games into a content folder')
  .argument('<source>', 'a file or URL: CSV, .xlsx or a results feed')
  .option('--into <dir>', 'the folder whose games/ is written', LOCAL_CONTENT)
  .option('--dry-run', 'only show what would change')
  .action(
    async (
      source: string,
      { into, dryRun }: { into: string; dryRun?: boolean },
    ) => {
      const { contentDirs } = settings();
      const report = await importGames(source, {
        into,
        contentDirs,
        encoding: encoding(),
        dryRun,
      });
      console.log(describeImport(report, dryRun));
      if (report.skipped > 0) process.exitCode = 1;
      if (dryRun || report.files.length === 0) return;
      // Read again: the default list holds local-content once that exists.
      console.log(
        settings().contentDirs.includes(path.resolve(into))
          ? 'Run content:publish to serve it.'
          : `Add ${into} to CONTENT_DIRS, then run content:publish to serve it.`,
      );
    },
  );

program
  .command('content:publish')
  .description('publish the content to the running servers')
  .option('--force', FORCE_HELP)
  .action(async ({ force }: { force?: boolean }) => {
    const store = openStore(settings());
    await checkStore(store);
    await publishFolders(store, settings().contentDirs, console.log, {
      encoding: encoding(),
      force,
    });
  });

program
  .command('card:remove')
  .description('take down a shared card')
  .argument('<url>', "the card's public address")
  .action(async (url: string) => {
    console.log(await removeCardAt(openStore(settings()), url));
  });

program.parseAsync().catch(error => {
  const expected = error instanceof InputError || error instanceof StoreError;
  console.error(expected ? error.message : error);
  process.exitCode = 1;
});
