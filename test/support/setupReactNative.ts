import 'react-native-gesture-handler/jestSetup';

// The view libraries that have native code, replaced by the mocks that they ship.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in Jest, and a dropdown opens only once it knows where it stands.
require('react-native').View.prototype.measureInWindow = report =>
  report(20, 200, 350, 44);

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 15;
