module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/watch/', '/dist/'],
  // The first test of a file that renders the navigator transforms React Native on a cold cache.
  testTimeout: 120_000,
};
