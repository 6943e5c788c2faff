const path = require('node:path');

// babel-preset-expo is a dependency of expo, and npm does not hoist it.
const expoDirectory = path.dirname(require.resolve('expo/package.json'));
const babelPreset = require.resolve('babel-preset-expo', { paths: [expoDirectory] });

/** Packages that ship ES modules or untranspiled source. Each entry matches as a name prefix. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  'lucide',
  '@?ark',
  'uuid',
  'ibantools',
  'mingo',
  '@exodus',
  'fast-png',
  'iobuffer',
  'fflate',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/native-module-mocks.ts'],
    // A global is slow to read in Jest's sandbox, and the sample photos are drawn pixel by pixel.
    sandboxInjectedGlobals: ['Math'],
    transform: {
      // React Native itself is written in Flow, and only Babel hoists a test's `jest.mock` calls.
      '(node_modules/@?react-native(-community)?|test/native)/(?!.*node_modules).*\\.(js|tsx?)$': [
        'babel-jest',
        {
          presets: [babelPreset],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
      '\\.(m?js|jsx|tsx?)$': ['<rootDir>/test/native/esbuild-transformer.cjs', { platform }],
      '\\.(png|xml|ttf|woff2?|wasm)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/plugin/',
      '/babel-preset/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
