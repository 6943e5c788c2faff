import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0B4A8F';
const APP_ID = 'ch.craftsman.app';

/** react-native-image-crop-picker has no config plugin, so its permissions are declared here. */
function readPermissionTexts(catalogPath: string): Record<string, string> {
  const { permissions } = JSON.parse(readFileSync(catalogPath, 'utf8')) as {
    permissions: { camera: string; photos: string };
  };
  return {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
  };
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const catalogDirectory = join(projectRoot, '../../packages/i18n/locales');
  const languages = readdirSync(catalogDirectory).map((fileName) => basename(fileName, '.json'));
  const locales = Object.fromEntries(
    languages.map((language) => [
      language,
      { ios: readPermissionTexts(join(catalogDirectory, `${language}.json`)) },
    ]),
  );

  return {
    name: 'Craftsman',
    slug: 'craftsman',
    version: '0.1.0',
    scheme: 'craftsman',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    locales,
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        ...locales.en?.ios,
      },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/icon-foreground.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
      // The cloud backup stops at 25 MB, and would then restore outdated invoice numbers.
      allowBackup: false,
    },
    web: { bundler: 'metro', output: 'single' },
    plugins: [
      'expo-router',
      // With `supportsRTL`, iOS would reset the layout direction to the system's at every start.
      ['expo-localization', { supportedLocales: { ios: languages } }],
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
}
