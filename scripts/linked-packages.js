const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

async function askAutolinking(command, platform) {
  const { stdout } = await promisify(execFile)(
    'node_modules/.bin/expo-modules-autolinking',
    [command, '--json', '--platform', platform],
  );
  return JSON.parse(stdout);
}

/** The packages that the Podfile or Gradle would link, asked as they ask. */
exports.linkedPackages = async platform => {
  const [{ dependencies }, { modules }] = await Promise.all([
    askAutolinking('react-native-config', platform),
    askAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  return new Set([
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ]);
};
