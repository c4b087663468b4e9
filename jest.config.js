const {availableParallelism} = require('node:os');

const transformed = (...packages) => [
  `node_modules/(?!(${packages.join('|')}))`,
];

// In Jest's sandbox each read of a global calls into Node. These become local variables instead.
const sandboxInjectedGlobals = ['Array', 'Error', 'Math', 'Number', 'Object'];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test'],
  sandboxInjectedGlobals,
  setupFiles: ['<rootDir>/test/support/setupReactNative.ts'],
  transform: {
    '/node_modules/.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: require.resolve('./test/support/libraryBabelConfig')},
    ],
    // Jest cannot run `import()`, with which the screens are loaded.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  transformIgnorePatterns: transformed(
    '@react-native',
    '@react-navigation',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    'immer',
    'react-native',
    'react-redux',
    'toggle-switch-react-native',
  ),
});

module.exports = {
  // Jest's default is one worker on two cores. More than six could exhaust PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 6),
  // On a cold cache, the first test to open a screen waits for Babel.
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      sandboxInjectedGlobals,
      testMatch: [
        '<rootDir>/test/{domain,services,server,sync,dev}/**/*.test.ts',
      ],
      transformIgnorePatterns: transformed(
        '@react-native-async-storage',
        'jose',
      ),
    },
    phone('android'),
    phone('ios'),
  ],
};
