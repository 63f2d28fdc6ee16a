const { withPlugins } = require('expo/config-plugins');

/** Face ID for the lock, and the iCloud container for backups. */
module.exports = (config) =>
  withPlugins(config, [
    ['expo-local-authentication', { faceIDPermission: 'Rondel uses Face ID to unlock the app.' }],
    'react-native-cloud-storage',
  ]);
