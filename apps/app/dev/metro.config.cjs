const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.cacheVersion = appConfig.cacheVersion;

module.exports = config;
