/** Packages that ship ES modules or untranspiled source. A name also matches as a prefix. */
const transformedPackages = [
  '@react-native',
  'react-native',
  '@expo',
  'expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@audio/',
  'mediabunny',
  'nanoid',
  'uuid',
];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    // Globals are slow in Jest's sandbox, and generated test audio calls Math for each sample.
    sandboxInjectedGlobals: ['Math'],
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const platformTests = [
  '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
  '<rootDir>/src/device/**/*.test.{ts,tsx}',
];
// These suites do not depend on the platform, so one project runs them.
const portableTests = [
  '<rootDir>/{src,common,dev}/**/*.test.{ts,tsx}',
  '<rootDir>/test/contracts/**/*.test.ts',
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
  projects: [
    createPlatformProject('ios', [...platformTests, ...portableTests]),
    createPlatformProject('android', platformTests),
    serverProject,
  ],
};
