import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function getDeviceName(): string {
  return Constants.deviceName || Platform.OS;
}

/** Returns the origin that served the web app. A phone app has none. */
export function getAppOrigin(): string | null {
  return null;
}
