const pushGateway = require('./plugins/pushGateway');

/** Libraries that are published as ES modules or with JSX, which Jest must therefore transform. */
const UNTRANSPILED = [
  ...[
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
  ],
  ...['@shopify/flash-list', '@reduxjs', 'react-redux', 'immer', 'react-error-boundary'],
  ...['d3-', 'internmap', '@noble', '@hookform'],
];

module.exports = {
  // With an empty cache, the first test also waits for React Native to be compiled.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      [pushGateway.alias]: pushGateway.path,
      // Metro takes this from its source. In the compiled copy Babel finds no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns: ['<rootDir>/(dist|data|\\.cache)/'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  })),
};
