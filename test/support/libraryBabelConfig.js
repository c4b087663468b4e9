// Babel for node_modules under Jest, which runs them without the slow worklets plugin.
module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // As with Metro's inline requires, a module is loaded on first use. Most are never used.
      {lazyImportExportTransform: () => true},
    ],
  ],
};
