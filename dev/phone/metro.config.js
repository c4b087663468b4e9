const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {resolve} = require('node:path');

// A debug build asks Metro for `index`. With this folder as the root, that is the entry here.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '../..')],
});
