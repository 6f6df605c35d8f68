// Libraries that ship ES modules or Flow, which Jest cannot load as they are.
const compiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
  // Reanimated crashes on import without it.
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${compiled.join('|')}))`],
  // React Native loads its parts on first use, so with a cold cache a test also waits for Babel.
  testTimeout: 120_000,
};
