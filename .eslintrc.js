/** The folders of src/, top first. A folder imports only from its own row and those below. */
const LAYERS = [
  ['pages'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['api', 'storage', 'billing'],
  ['device'],
  ['rules'],
  ['utils'],
  ['type', 'style', 'i18n', 'assets'],
];

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-community/geolocation',
    '@react-native-documents/*',
    '@rnmapbox/*',
    'expo-crypto',
    'expo-image-manipulator',
    'expo-sqlite',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-zip-archive',
  ],
  message: 'Only src/device talks to a native library.',
};

const FRAMEWORKS = {
  group: ['react', 'react-native', 'react-native-*', 'zustand'],
  message: 'Rules and utilities are pure TypeScript.',
};

const BANNED_PATHS = [
  {
    name: 'react',
    importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
    message:
      'FlashList changes its layouts as it renders, and crashes if React abandons the render.',
  },
  {
    name: 'dayjs/plugin/timezone',
    message: 'It gives wrong dates on Hermes. Use @/utils/dates.',
  },
  {
    name: 'lucide-react-native',
    message: 'The root import adds 2 MB. Use lucide-react-native/icons/<name>.',
  },
];

const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(entry => ({ ...entry, message: 'Hermes does not have this.' }));

const BANNED_SYNTAX = [
  {
    selector:
      'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
    message: 'Pass the error to @/utils/logger or @/stores/reportFailure.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="ScrollView"]:not(:has(JSXAttribute[name.name=/^(horizontal|keyboardShouldPersistTaps)$/]))',
    message:
      'Set keyboardShouldPersistTaps="handled", or a phone spends the first tap on closing the keyboard, even in a Sheet rendered inside.',
  },
];

const TESTS = ['**/*.test.{js,ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const importRules = (folder, foldersAbove) => ({
  files: [`src/${folder}/**`],
  excludedFiles: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: BANNED_PATHS,
        patterns: [
          {
            group: [
              '../*',
              '@/router',
              ...foldersAbove.map(above => `@/${above}/*`),
            ],
            message: 'Imports use @/ and point down the list of layers.',
          },
          ...(folder === 'device' ? [] : [NATIVE_LIBRARIES]),
          ...(['rules', 'utils'].includes(folder) ? [FRAMEWORKS] : []),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'build/', 'android/', 'ios/', 'test-results/'],
  env: { es2022: true, node: true },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['App.tsx', 'src/**', 'contract/**'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
        'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
      },
    },
    { files: TESTS, env: { jest: true, browser: true } },
    ...LAYERS.flatMap((row, depth) =>
      row.map(folder => importRules(folder, LAYERS.slice(0, depth).flat())),
    ),
  ],
};
