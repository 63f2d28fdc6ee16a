const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Expo caches the absolute path of a DOM component, and Metro shares one cache among all checkouts.
config.cacheVersion = __dirname;

module.exports = config;
