import '@expo/metro-runtime';
import './src/platform/polyfills';
import { createServices } from '@craftsman/api-client/create-services';
import { readLanguage } from './src/features/shell/localized-ui';
import { getAppOrigin, getDeviceName } from './src/platform/device-info';
import { createSecretStorage } from './src/platform/secrets';
import { startApp } from './src/start-app';

startApp(
  createServices({
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? getAppOrigin(),
    deviceName: getDeviceName(),
    sessionStorage: createSecretStorage('session'),
    getLanguage: readLanguage,
  }),
);
