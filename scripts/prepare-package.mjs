// npm runs this for `npm pack` and for an install from a git URL, which both
// need the browser app, but also for every install in a checkout, which does not.
import { execFileSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

const {
  npm_command: command,
  npm_config_local_prefix: installingProject = '.',
  npm_execpath: npm,
} = process.env;

// Without the flag, npm links the command to a temporary clone that it then deletes.
if (
  process.env._PACOTE_NO_PREPARE_ &&
  process.env.npm_config_global === 'true' &&
  process.env.npm_config_install_links !== 'true'
) {
  console.error('Add --install-links to install globally from a git URL.');
  process.exit(1);
}

// Standard output is left to npm, which prints the tarball's name there.
const runNpm = (...args) =>
  execFileSync(
    process.execPath,
    [npm, ...args, '--prefix=.', '--global=false', '--dry-run=false'],
    { stdio: ['ignore', process.stderr, process.stderr] },
  );

if (
  ['pack', 'publish'].includes(command) ||
  realpathSync(installingProject) !== realpathSync('.')
) {
  if (!existsSync('node_modules/expo')) {
    runNpm('ci', '--include=dev', '--ignore-scripts');
  }
  runNpm('run', 'build:web');
}
