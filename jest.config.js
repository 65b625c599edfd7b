/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['**/tests/**/*.test.ts', '!**/*.native.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
      transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // jose ships only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
  ],
};
