/** Packages that need Expo's Babel preset. A name also matches as a prefix. */
const reactNativePackages = [
  '@react-native',
  'react-native',
  '@expo',
  'expo',
  'standard-navigation',
  '@shopify/flash-list',
];
const esModulePackages = ['@audio', 'mediabunny', 'nanoid', 'uuid'];

/** Reading a global is slow in Jest's sandbox, and React and generated audio do so in loops. */
const injectedGlobals = [
  'Array',
  'Error',
  'Float32Array',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Uint8Array',
];

function createPlatformProject(platform, testMatch) {
  // With `engine`, Expo's preset applies only the plugins that it applies for the phone.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    sandboxInjectedGlobals: injectedGlobals,
    transform: {
      [`/node_modules/(${esModulePackages.join('|')})/`]: '<rootDir>/test/commonJsTransformer.js',
      '\\.[jt]sx?$': ['babel-jest', { caller, inputSourceMap: false }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...reactNativePackages, ...esModulePackages].join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const appTests = [
  '<rootDir>/{src,common,dev}/**/*.test.{ts,tsx}',
  '<rootDir>/test/{acceptance,contracts}/**/*.test.{ts,tsx}',
];
/** Recording, and the suites whose behaviour differs on Android. */
const androidTests = [
  '<rootDir>/src/device/**/*.test.{ts,tsx}',
  '<rootDir>/test/acceptance/{bubble,lyricsEditing,newIdea,recording}.test.tsx',
  '<rootDir>/test/acceptance/*.test.android.tsx',
];

const serverProject = {
  displayName: 'server',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/server/**/*.test.ts'],
  globalSetup: '<rootDir>/test/server/support/checkDatabase.ts',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  // The first render of the router transforms every screen.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: '100%',
  projects: [
    createPlatformProject('ios', appTests),
    createPlatformProject('android', androidTests),
    serverProject,
  ],
};
