const reactNative = require('@react-native/eslint-config/flat');

const folder = (...names) => `^(\\.{1,2}/)+(src/)?(${names.join('|')})(/|$)`;
const library = (...names) => `^(${names.join('|')})(/|$)`;

const STAND_INS = {
  regex: folder('dev', 'test'),
  message: 'Nothing that ships imports dev/ or test/.',
};
const REACT = {
  regex: library(
    'react',
    'react-dom',
    'react-redux',
    'react-native',
    '@react-navigation',
  ),
  message: 'This folder is free of React.',
};
const NODE = {regex: '^node:', message: 'This code runs on phones too.'};
const DEVICE_LIBRARIES = {
  regex: library(
    '@dr.pogodin/react-native-fs',
    '@mhpdev/react-native-speech',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-(ble-plx|get-random-values|html-to-pdf|keychain)',
    'react-native-(notify-kit|permissions|share|wear-connectivity)',
  ),
  message: 'Device libraries belong in src/platform/, behind a port.',
};
const ADAPTERS = {
  regex: folder('platform'),
  message: 'Only an entry point chooses adapters.',
};
const SERVER = {
  regex: folder('server'),
  message: 'App and server share domain/ only.',
};
const APP = {
  regex: folder('src', 'web', 'watch'),
  message: 'This folder knows nothing of the app.',
};
const SCREENS = {
  regex: folder('components', 'core', 'hooks', 'navigation', 'screens'),
  message: 'Services and adapters know nothing of screens or Redux.',
};
const STORE_AND_SERVICES = {
  regex: `${folder('core', 'hooks', 'services')}|\\.slice$|^react-redux$`,
  allowTypeImports: true,
  message: 'A view takes props. Wire it in a container or a hook.',
};

const RAW_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^(Figure|FieldLabel|Lettering)$/])' +
    ' > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message:
    'React Native renders strings, including whitespace, only inside <Text>.',
};
// These pass the type check because tsconfig.json also covers the web app and the server.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'window',
];

const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const IN_APP = [STAND_INS, NODE, SERVER, DEVICE_LIBRARIES, ADAPTERS];

// The preset's Flow rules predate ESLint 9, and nothing here is written in Flow.
const withoutFlow = reactNative.filter(config => !config.plugins?.['ft-flow']);

module.exports = [
  {ignores: ['android', 'ios', 'dist', 'test-results', 'playwright-report']},
  ...withoutFlow,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.tsx', 'watch/**/*.tsx'],
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-syntax': ['error', RAW_TEXT],
    },
  },
  {
    files: ['domain/**', 'src/**', 'watch/**'],
    ignores: ['**/*.web.*', 'src/platform/web/**'],
    rules: {'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES]},
  },

  // Who may import whom. For each file, the last entry that names it holds.
  forbid(
    ['index.js', 'web/**', 'watch/**'],
    STAND_INS,
    SERVER,
    DEVICE_LIBRARIES,
  ),
  forbid(['domain/**'], STAND_INS, REACT, NODE, DEVICE_LIBRARIES, SERVER, APP),
  forbid(['server/**'], STAND_INS, REACT, DEVICE_LIBRARIES, APP),
  forbid(['App.tsx', 'src/**'], ...IN_APP),
  forbid(['src/services/**'], ...IN_APP, REACT, SCREENS),
  forbid(['src/platform/**'], STAND_INS, NODE, SERVER, SCREENS),
  {
    ...forbid(
      ['src/components/**', 'src/screens/**/*.tsx'],
      ...IN_APP,
      STORE_AND_SERVICES,
    ),
    ignores: ['**/*Container.tsx'],
  },
];
