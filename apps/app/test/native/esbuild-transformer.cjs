const { basename, extname } = require('node:path');
const { transformSync } = require('esbuild');

/** Converts a module to CommonJS in a fraction of Babel's time. Only own code gets a source map. */
module.exports = {
  process: (source, path, { transformerConfig: { platform } }) =>
    transformSync(source, {
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[extname(path)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      ...(!path.includes('node_modules') && { sourcemap: true, sourcefile: basename(path) }),
    }),
};
