const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'dev/screenshots/**'];

/** From top to bottom. A directory imports only from its own layer and the layers below it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/theme'],
  ['src/actions'],
  ['src/state'],
  ['audio', 'recording', 'export', 'archive', 'storage', 'sync', 'billing', 'lyrics'].map(
    (n) => `src/${n}`,
  ),
  ['src/domain', 'src/services'],
  ['common'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index + 1).flat(), 'src/device', 'modules', 'server'],
    message: 'Imports point one way: see "Layers" in docs/architecture.md.',
  })),
  {
    target: 'src/device',
    from: LAYERS.slice(0, 5).flat(),
    message: 'A device service does not depend on screens, actions or state.',
  },
  {
    target: ['index.ts', 'app', 'src', 'common', 'modules', 'plugins', 'server'],
    from: ['dev', 'test'],
    message: 'Production code does not import from dev/ or test/.',
  },
];

const IO_LIBRARIES = {
  group: [
    '@react-native-async-storage/async-storage',
    'axios',
    'expo-audio',
    'expo-clipboard',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'react-native-audio-api',
    'react-native-nitro-modules',
  ],
  message: 'Only src/device/ imports I/O libraries. Use an interface from src/services/.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-native', 'react-native-*', 'expo-router'],
  message: 'This directory is free of React.',
};

const MISSING_IN_HERMES = 'Hermes does not have it, so it would crash on the phone.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/generated/',
    '{,dev/}{ios,android}/',
    'build/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{app,src,common}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Blob', 'Buffer', 'crypto', 'DecompressionStream', 'WebAssembly'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        { name: '__DEV__', message: 'The dev entry point hands stand-ins in.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'throwIfAborted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
      ],
    },
  },
  {
    files: ['{app,src}/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [IO_LIBRARIES] }] },
  },
  {
    files: ['src/actions', 'src/state', ...LAYERS[5], 'src/domain', 'common'].map((d) => `${d}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [IO_LIBRARIES, UI_LIBRARIES] }] },
  },
]);
