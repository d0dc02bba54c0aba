module.exports = {
  preset: 'jest-expo',
  setupFiles: ['<rootDir>/dev/testing/setupJest.js'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/watch/', '/dist/'],
  // The first test of a file that renders the navigator transforms React Native on a cold cache.
  testTimeout: 120_000,
};
