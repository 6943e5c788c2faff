const esbuild = require('esbuild');
const { unstable_transformerPath } = require('expo/metro-config');

const expoTransformer = require(unstable_transformerPath);

/** These files are compiled for browsers and import nothing. Babel takes a minute for them. */
const PREBUILT_FILE = /pdfjs-dist[\\/]legacy[\\/]build[\\/]/;

async function transformPrebuiltFile(source) {
  const { code } = await esbuild.transform(source, {
    format: 'cjs',
    minify: true,
    legalComments: 'none',
    define: { 'import.meta.url': 'location.href' },
    banner: '__d(function(global,require,importDefault,importAll,module){"use strict";',
    footer: '});',
  });
  const data = { code, lineCount: code.split('\n').length, map: [], functionMap: null };
  return { dependencies: [], output: [{ type: 'js/module', data }] };
}

module.exports = {
  ...expoTransformer,
  transform: (config, projectRoot, filename, source, options) =>
    PREBUILT_FILE.test(filename)
      ? transformPrebuiltFile(source)
      : expoTransformer.transform(config, projectRoot, filename, source, options),
};
