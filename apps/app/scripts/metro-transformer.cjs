const { createHash } = require('node:crypto');
const esbuild = require('esbuild');
const { unstable_transformerPath } = require('expo/metro-config');

const expoTransformer = require(unstable_transformerPath);

/** These files are compiled for browsers and import nothing. Babel takes a minute for them. */
const PREBUILT_FILE = /pdfjs-dist[\\/]legacy[\\/]build[\\/]/;
/** What Expo's Babel preset replaces with a value for iOS or for Android. */
const PLATFORM_REFERENCE = /Platform|EXPO_OS/;

const resultsByKey = new Map();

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

/** iOS and Android share the key of a module that does not refer to the platform. */
function getResultKey(filename, source, options) {
  const isPhoneModule = options.type === 'module' && ['ios', 'android'].includes(options.platform);
  const platform = isPhoneModule && !PLATFORM_REFERENCE.test(source) ? 'phone' : options.platform;
  const description = JSON.stringify({ ...options, platform, filename });
  return createHash('sha256').update(description).update(source).digest('hex');
}

/** An export requests most files once per platform and DOM component, and transforms them once. */
async function transformFile(config, projectRoot, filename, source, options) {
  if (PREBUILT_FILE.test(filename)) return transformPrebuiltFile(source);
  const runBabel = () => expoTransformer.transform(config, projectRoot, filename, source, options);
  if (options.dev) return runBabel();

  const key = getResultKey(filename, source, options);
  if (!resultsByKey.has(key)) resultsByKey.set(key, runBabel());
  return structuredClone(await resultsByKey.get(key));
}

module.exports = { ...expoTransformer, transform: transformFile };
