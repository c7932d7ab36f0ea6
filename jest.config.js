const path = require('node:path');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@rnmapbox',
  '@dr.pogodin',
  '@svg-maps',
  'lucide-react-native',
  'supercluster',
  'kdbush',
];

const onNode = (displayName, folders) => ({
  displayName,
  testEnvironment: 'node',
  transformIgnorePatterns: [
    '/node_modules/(?!content-disposition/|iconv-lite/|@svg-maps/|supercluster/|kdbush/)',
  ],
  testMatch: folders.map(folder => `<rootDir>/${folder}/**/*.test.ts`),
});

/** The whole app, over fakes that behave as that platform's native libraries do. */
const onPhone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  clearMocks: true,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [path.join(__dirname, 'test/setup.ts')],
  transform: {
    '/node_modules/.+\\.(m?js|jsx|tsx?)$': [
      '<rootDir>/test/libraryTransformer.js',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // The first launch in a run also compiles the whole app.
  testTimeout: 300_000,
  // By default two cores get one worker. Each launch reloads the app, so workers grow.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1GB',
  projects: [
    onNode('rules', ['src', 'contract']),
    onNode('server', ['server']),
    onNode('build', ['scripts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
