// In Jest, an app module loads on first use, so a UI test does not pay for the screens that it never opens.
// Test code stays eager, because it registers hooks while it loads.
const LAZY_IMPORTS = { exclude: './test', presets: [['babel-preset-expo', { lazyImports: () => true }]] };

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_IMPORTS] : [],
});
