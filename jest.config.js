const {availableParallelism} = require('node:os');
const {presets} = require('./babel.config');

const transformed = (...packages) => [
  `node_modules/(?!(${packages.join('|')}))`,
];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test'],
  setupFiles: ['<rootDir>/test/support/setupReactNative.ts'],
  transform: {
    // The worklets plugin is slow, and libraries run under Jest without it.
    '/node_modules/.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: false, presets},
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
