// These packages ship untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@hookform',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  // The first test of a file also pays for loading the app.
  testTimeout: 60_000,
  // Each screen test file loads the whole app, so a worker's heap otherwise grows past 1 GB.
  workerIdleMemoryLimit: '512MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
