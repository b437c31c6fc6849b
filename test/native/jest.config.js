module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // The suites run bundlers and compilers.
  testTimeout: 900_000,
};
