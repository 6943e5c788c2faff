const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'woff', 'woff2', 'pfb');
// All checkouts share one cache directory, and a transformed DOM component holds its absolute path.
config.cacheVersion = __dirname;
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();
// Terser's compression takes a third of the build time, and saves only 3% after gzip.
config.transformer.minifierConfig.compress = false;

module.exports = config;
