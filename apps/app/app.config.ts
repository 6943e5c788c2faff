import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0B4A8F';
const APP_ID = 'ch.craftsman.app';

const config: ExpoConfig = {
  name: 'Craftsman',
  slug: 'craftsman',
  version: '0.1.0',
  scheme: 'craftsman',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // react-native-image-crop-picker has no config plugin, so its permissions are declared here.
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSCameraUsageDescription:
        'Craftsman uses the camera to photograph your work and your receipts.',
      NSPhotoLibraryUsageDescription:
        'Craftsman adds the photos that you choose to your projects and receipts.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    permissions: ['android.permission.CAMERA'],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportsRTL: true }],
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
