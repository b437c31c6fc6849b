module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // The path alias in tsconfig.json.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: ['/node_modules/(?!nanoid)'],
  // The suites run bundlers and compilers.
  testTimeout: 900_000,
};
