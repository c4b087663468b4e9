// Prints `react-native config`, cut down to the native libraries that the watch app uses.
// android/wear/settings.gradle links what it lists.
const {loadConfig} = require('@react-native-community/cli');

const LIBRARIES = [
  '@sayem314/react-native-keep-awake',
  'react-native-svg',
  'react-native-wear-connectivity',
];

const config = loadConfig({selectedPlatform: 'android'});
const dependencies = Object.fromEntries(
  LIBRARIES.map(name => [name, config.dependencies[name]]),
);
console.log(JSON.stringify({...config, dependencies}));
