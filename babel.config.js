// Jest loads the app anew for every test file. Lazy imports spare it the modules that a file never uses.
const lazyImportOverride = {
  exclude: './test',
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = function configureBabel(api) {
  return { presets: ['babel-preset-expo'], overrides: api.env('test') ? [lazyImportOverride] : [] };
};
