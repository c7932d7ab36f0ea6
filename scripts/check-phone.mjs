// Every step of a phone build that needs no SDK: autolinking, codegen, and a release
// bundle compiled by Hermes. It then checks what went into each bundle.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { linkedPackages } from './linked-packages.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT = path.resolve('.cache/phone');

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ]
}/hermesc`;

const BROWSER_ONLY = [
  /^\/src\/.*\.web\.tsx?$/,
  /^\/src\/device\/web\//,
  /\/node_modules\/(react-dom|react-native-web|modern-screenshot|heic-to|idb-keyval|@fontsource|@zip\.js)\//,
];

const env = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://logbook.example',
};

async function run(command, ...args) {
  const options = { env, maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(command, args, options)).stdout;
}

const tool = (name, ...args) => run(`node_modules/.bin/${name}`, ...args);
const readJson = async file => JSON.parse(await readFile(file, 'utf8'));

function requireNone(what, names) {
  if (names.length > 0) {
    throw new Error(`${what}:\n  ${names.join('\n  ')}`);
  }
}

async function generateCode(platform, folder) {
  const output = path.join(folder, 'codegen');
  await tool(
    'react-native',
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    output,
  );
  const files = await readdir(output, { recursive: true });
  if (!files.some(file => /rnscreens/i.test(file))) {
    throw new Error(`Codegen for ${platform} did not see the app's libraries.`);
  }
}

/** With the options that Xcode and Gradle pass: Hermes needs no minifier. */
async function bundle(platform, folder) {
  const file = path.join(folder, 'main.jsbundle');
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'assets-dest': path.join(folder, 'assets'),
    'max-workers': Math.ceil(availableParallelism() / PLATFORMS.length),
  };
  await tool(
    'expo',
    'export:embed',
    ...Object.entries(options).flatMap(([name, value]) => [
      `--${name}`,
      String(value),
    ]),
  );
  // Optimising takes five times as long and accepts the same code.
  await run(HERMESC, '-O0', '-w', '-emit-binary', '-out', `${file}.hbc`, file);
  const { sources } = await readJson(`${file}.map`);
  return sources.map(source => source.replace(process.cwd(), ''));
}

async function check(platform) {
  const folder = path.join(OUTPUT, platform);
  await mkdir(folder, { recursive: true });
  const linked = await linkedPackages(platform);
  await generateCode(platform, folder);
  const sources = await bundle(platform, folder);

  const bundled = new Set(
    sources.flatMap(
      source =>
        /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
    ),
  );
  const { dependencies, devDependencies } = await readJson('package.json');
  const declared = Object.keys({ ...dependencies, ...devDependencies });
  const hasNativeCode = name =>
    name !== 'react-native' &&
    existsSync(`node_modules/${name}/android/build.gradle`);

  requireNone(
    `Native libraries in the ${platform} bundle that are not linked`,
    [...bundled].filter(name => hasNativeCode(name) && !linked.has(name)),
  );
  requireNone(
    `Native libraries linked on ${platform} that nothing imports`,
    declared.filter(name => linked.has(name) && !bundled.has(name)),
  );
  requireNone(
    `Browser-only code in the ${platform} bundle`,
    sources.filter(source =>
      BROWSER_ONLY.some(pattern => pattern.test(source)),
    ),
  );
  requireNone(
    `Fonts or browser assets in the ${platform} bundle`,
    (await readdir(folder, { recursive: true })).filter(file =>
      /\.(ttf|woff2|wasm)$/.test(file),
    ),
  );
  console.log(
    `${platform}: ${linked.size} native libraries, ${sources.length} modules compiled`,
  );
}

async function checkAll() {
  await rm(OUTPUT, { recursive: true, force: true });
  for (const { reason } of await Promise.allSettled(PLATFORMS.map(check))) {
    if (reason) {
      console.error([reason.message, reason.stdout].filter(Boolean).join('\n'));
      process.exitCode = 1;
    }
  }
}

checkAll();
