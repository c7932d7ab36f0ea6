import path from 'node:path';
import { parseArgs } from 'node:util';

import { openStore } from './blobs/open';
import { StoreError } from './blobs/store';
import { removeCardAt } from './cards/remove';
import { countContent, describeLoaded, loadContent } from './content/load';
import { publishFolders } from './content/publish';
import { checkEncoding } from './content/text';
import { codeOf, InputError, messageOf } from './errors';
import { describeImport, importGames } from './import/run';
import { LOCAL_CONTENT, readSettings, type Settings } from './settings';

const USAGE = `Usage: arena-logbook [COMMAND]

  serve [--no-publish]     Publish the content, then serve the API and the
                           browser app. This is the default command.
  content:check [DIR...]   Validate content folders together, in order.
  content:import SOURCE [--into DIR] [--dry-run]
                           Merge games from a file or URL into DIR/games
                           (by default ${LOCAL_CONTENT}/games).
  content:publish          Publish the content to the running servers.
  card:remove URL          Take down the card at this public address.

  --encoding NAME          Read files that are not UTF-8 as NAME, such as
                           shift_jis. For serve and the content commands.

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR,
CONTENT_DIRS, UPLOADS_PER_MINUTE, TRUST_PROXY and S3_*. See docs/server.md.`;

const readArguments = () =>
  parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      into: { type: 'string' },
      'dry-run': { type: 'boolean' },
      'no-publish': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });

type Options = ReturnType<typeof readArguments>['values'];

type Command = {
  /** The name of its one operand, if it needs one, or `many`. */
  operand?: 'SOURCE' | 'URL' | 'many';
  options: (keyof Options)[];
  run(settings: Settings, options: Options, operands: string[]): Promise<void>;
};

const COMMANDS: Record<string, Command> = {
  serve: {
    options: ['encoding', 'no-publish'],
    async run(settings, { encoding, 'no-publish': noPublish }) {
      // Fastify and sharp take longer to load than the other commands take to run.
      const { serve } = require('./serve') as typeof import('./serve');
      await serve(settings, { encoding, publish: !noPublish });
    },
  },

  'content:check': {
    operand: 'many',
    options: ['encoding'],
    async run({ contentDirs }, { encoding }, folders) {
      const paths = folders.length > 0 ? folders : contentDirs;
      const loaded = await loadContent(paths, encoding);
      console.log(describeLoaded(loaded).join('\n'));
      console.log(`No faults: ${countContent(loaded.content)}`);
    },
  },

  'content:import': {
    operand: 'SOURCE',
    options: ['encoding', 'into', 'dry-run'],
    async run({ contentDirs }, options, [source = '']) {
      const { encoding, into = LOCAL_CONTENT, 'dry-run': dryRun } = options;
      const report = await importGames(source, {
        into,
        contentDirs,
        encoding,
        dryRun,
      });
      console.log(describeImport(report, dryRun));
      if (report.skipped > 0) process.exitCode = 1;
      if (dryRun || report.files.length === 0) return;
      // Read again: the default list holds local-content once that exists.
      console.log(
        readSettings(process.env).contentDirs.includes(path.resolve(into))
          ? 'Run content:publish to serve it.'
          : `Add ${into} to CONTENT_DIRS, then run content:publish to serve it.`,
      );
    },
  },

  'content:publish': {
    options: ['encoding'],
    run: (settings, { encoding }) =>
      publishFolders(
        openStore(settings),
        settings.contentDirs,
        console.log,
        encoding,
      ),
  },

  'card:remove': {
    operand: 'URL',
    options: [],
    async run(settings, _options, [url = '']) {
      console.log(await removeCardAt(openStore(settings), url));
    },
  },
};

function misuse(problem: string): never {
  throw new InputError(`${problem}\n\n${USAGE}`);
}

async function main(): Promise<void> {
  const { values: options, positionals } = readArguments();
  if (options.help) return console.log(USAGE);
  const [name = 'serve', ...operands] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) misuse(`Unknown command "${name}".`);
  const { operand } = command;
  if (operand !== 'many' && operands.length !== (operand ? 1 : 0)) {
    misuse(`${name} takes ${operand ? `one ${operand}` : 'no operand'}.`);
  }
  const stray = Object.keys(options).find(
    given => !command.options.some(option => option === given),
  );
  if (stray) misuse(`${name} does not take --${stray}.`);
  checkEncoding(options.encoding);
  await command.run(readSettings(process.env), options, operands);
}

main().catch(error => {
  const expected =
    error instanceof InputError ||
    error instanceof StoreError ||
    codeOf(error).startsWith('ERR_PARSE_ARGS');
  console.error(expected ? messageOf(error) : error);
  process.exitCode = 1;
});
