import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { atEnd, folderOf, ROOT, until } from './helpers';

/** Starts a program with only the given settings, and ends it with the test file. */
export function launch(
  program: string,
  args: string[],
  env = {},
  cwd = folderOf(),
) {
  const child = spawn(program, args, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code);
  atEnd(() => {
    child.kill('SIGKILL');
    return exited;
  });
  return { child, exited, output: () => output };
}

const launchCommand = (args: string[], env = {}, cwd?: string) =>
  launch(
    process.execPath,
    [path.join(ROOT, 'bin/arena-logbook.js'), ...args],
    env,
    cwd,
  );

export async function runCommand(args: string[], env = {}, cwd?: string) {
  const { exited, output } = launchCommand(args, env, cwd);
  return { code: await exited, output: output() };
}

export async function serveCommand(env = {}, args: string[] = []) {
  const server = launchCommand(['serve', ...args], {
    PORT: '0',
    UPLOADS_PER_MINUTE: '10000',
    ...env,
  });
  const address = () => /^Serving .* at (\S+)\n/m.exec(server.output())?.[1];
  await until(() => address() || server.child.exitCode !== null);
  const url = address();
  if (!url) throw new Error(server.output());
  return { ...server, url };
}
