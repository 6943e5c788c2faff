const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'woff', 'woff2', 'pfb');
// All checkouts share one cache directory, and a transformed DOM component holds its absolute path.
config.cacheVersion = __dirname;
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();
config.transformerPath = require.resolve('./scripts/metro-transformer.cjs');
// Terser, the default, would take over a quarter of the build time.
config.transformer.minifierPath = require.resolve('./scripts/metro-minifier.cjs');
// Skips a Babel pass that shortens the parameters of each module, as the minifier does anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
