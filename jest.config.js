const { availableParallelism } = require('node:os');

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/tests/**/*.test.ts', '!**/*.native.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // jose ships only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};

const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/tests/**/*.native.test.ts?(x)'],
  setupFiles: ['<rootDir>/tests/native/support/setUpPhone.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      // The preset's own caller, and a plugin for the `import()` of lazy screens.
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['dynamic-import-node'] },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@gorhom/|@shopify/|standard-navigation/)',
    '/node_modules/@react-native/babel-preset/',
  ],
});

/** @type {import('jest').Config} */
module.exports = {
  // Each worker's servers hold connections, of which PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 3),
  testTimeout: 60_000,
  projects: [node, phone('ios'), phone('android')],
};
