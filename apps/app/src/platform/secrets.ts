import type { SecretStorage } from '@craftsman/domain/services/secret-storage';
import * as SecureStore from 'expo-secure-store';

/** A sign-in names one device, so a device backup must not carry it to another. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecretStorage(key: string): SecretStorage {
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) =>
      value === null
        ? SecureStore.deleteItemAsync(key, OPTIONS)
        : SecureStore.setItemAsync(key, value, OPTIONS),
    onExternalChange: () => undefined,
  };
}
