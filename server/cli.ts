import { parseArgs } from 'node:util';

import { openStore } from './blobs/open';
import { StoreError } from './blobs/store';
import { countContent, describeLoaded, loadContent } from './content/load';
import { publishFolders } from './content/publish';
import { serve } from './commands/serve';
import { codeOf, InputError, messageOf } from './errors';
import { readSettings } from './settings';

const USAGE = `Usage: arena-logbook [COMMAND]

  serve [--no-publish]      Publish the content, then serve the API and the
                            browser app. This is the default command.
  content:check [DIR...]    Validate content folders together, in order.
  content:publish           Publish the content to the running servers.

  --encoding NAME           Read files that are not UTF-8 as NAME, such as
                            shift_jis.

Settings come from the environment: see docs/server.md.`;

const OPTIONS = {
  encoding: { type: 'string' },
  'no-publish': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  const [command = 'serve', ...operands] = positionals;
  if (values.help) return console.log(USAGE);
  const { encoding } = values;
  const settings = readSettings(process.env);

  switch (command) {
    case 'serve':
      return serve(settings, { encoding, publish: !values['no-publish'] });
    case 'content:check': {
      const folders = operands.length > 0 ? operands : settings.contentDirs;
      const loaded = await loadContent(folders, encoding);
      console.log(describeLoaded(loaded).join('\n'));
      return console.log(`No faults: ${countContent(loaded.content)}`);
    }
    case 'content:publish':
      return publishFolders(
        openStore(settings),
        settings.contentDirs,
        console.log,
        encoding,
      );
    default:
      throw new InputError(`Unknown command "${command}".\n\n${USAGE}`);
  }
}

run(process.argv.slice(2)).catch(error => {
  const expected =
    error instanceof InputError ||
    error instanceof StoreError ||
    codeOf(error).startsWith('ERR_PARSE_ARGS');
  console.error(expected ? messageOf(error) : error);
  process.exitCode = 1;
});
