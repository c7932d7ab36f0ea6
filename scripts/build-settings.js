// The EXPO_PUBLIC_ settings that are compiled into the app. Run by Gradle, it prints them.
const path = require('node:path');

/** As sorted `NAME=value` lines. */
function publicSettings() {
  return Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join('\n');
}

const THE_PHONE_ITSELF = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\]|0\.0\.0\.0)$/;

/** Why a release for a phone must not be built with these settings, if there is a reason. */
function releaseProblem({
  EXPO_PUBLIC_SERVER_URL: server = '',
  EXPO_PUBLIC_MAPBOX_TOKEN: token,
  EXPO_PUBLIC_PHOTO_DISCOVERY: discovery,
}) {
  const isPlainHttps =
    /^https:\/\/[^\s?#@]+$/.test(server) && URL.canParse(server);
  if (!isPlainHttps || THE_PHONE_ITSELF.test(new URL(server).hostname)) {
    return `EXPO_PUBLIC_SERVER_URL must be the server's public https:// address, but it is ${server ? `"${server}"` : 'not set'}.`;
  }
  if (token && !token.startsWith('pk.')) {
    return 'EXPO_PUBLIC_MAPBOX_TOKEN must be a public token (pk.…), since anyone can read it out of the app.';
  }
  if (discovery && !['on', 'off'].includes(discovery)) {
    return `EXPO_PUBLIC_PHOTO_DISCOVERY must be "on" or "off", but it is "${discovery}".`;
  }
  return null;
}

module.exports = { publicSettings, releaseProblem };

if (require.main === module) {
  // The loader that Expo's bundler uses, so that both read the same .env files.
  const loader = require.resolve('@expo/env', {
    paths: [require.resolve('expo/package.json')],
  });
  require(loader).loadProjectEnv(path.dirname(__dirname), {
    mode: 'production',
    silent: true,
  });
  console.log(publicSettings());
}
