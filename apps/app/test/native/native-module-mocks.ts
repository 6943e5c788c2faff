/** Replaces native modules only. The app's own phone files in `src/platform` run unchanged. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => {
  const openDriver = jest.requireActual('../sql-js-driver').createSqlJsDriverFactory();
  return {
    async openDatabaseAsync(databaseName) {
      const { execute, close } = await openDriver(databaseName);
      return { execAsync: execute, getAllAsync: execute, closeAsync: close };
    },
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: {
      getItemSync: (key) => values.get(key) ?? null,
      setItemSync: (key, value) => values.set(key, value),
      removeItemSync: (key) => values.delete(key),
    },
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which do not exist here.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
// The gesture library runs without it, and transpiling it would take longer than the tests.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({}));

// DOM components run in a web view, and assets are found by Metro. Neither exists under Jest.
jest.mock('../../src/platform/pdf/job-runner.dom', () => () => null);
jest.mock('../../src/platform/viewer/bridged-page-list.dom', () => () => null);
jest.mock('../../src/platform/pdf/find-asset', () => ({}));
