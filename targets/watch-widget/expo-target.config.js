const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'RondelComplication',
  displayName: 'Rondel',
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  colors: { $accent: '#9CD374', $widgetBackground: '#0F1410' },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
