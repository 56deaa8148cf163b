const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation.*',
  '@shopify',
  'nativewind',
  'gifted-charts-core',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'react-error-boundary',
  'standard-navigation',
];

const plugins = [require.resolve('./tests/support/importAsRequire')];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mocks.js'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform }, plugins }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  })),
};
