/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo has no native module for expo-audio, which throws at import without one.
jest.mock('expo-audio', () => ({}));
// Tests provoke handled errors on purpose, and `reportError` logs each one as a warning.
console.warn = jest.fn();
