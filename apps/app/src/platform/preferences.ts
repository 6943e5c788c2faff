import { Storage } from 'expo-sqlite/kv-store';

/** Small device-wide values. Access is synchronous, so a write survives an immediate shutdown. */
export function readPreference(key: string): string | null {
  return Storage.getItemSync(key);
}

/** A `value` of `null` removes the preference. */
export function writePreference(key: string, value: string | null): void {
  if (value === null) Storage.removeItemSync(key);
  else Storage.setItemSync(key, value);
}

export function removePreferences(keyPrefix: string): void {
  for (const key of Storage.getAllKeysSync()) {
    if (key.startsWith(keyPrefix)) Storage.removeItemSync(key);
  }
}

/** Reports a change by another browser tab. A phone runs one instance of the app. */
export const subscribeToPreference: (key: string, listener: () => void) => () => void = () => () =>
  undefined;
