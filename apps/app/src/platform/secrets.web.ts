import type { SecretStorage } from '@craftsman/domain/services/secret-storage';
import { readPreference, writePreference } from './preferences';

/** A browser has no keychain. The content security policy keeps other scripts from its storage. */
export function createSecretStorage(key: string): SecretStorage {
  return {
    read: async () => readPreference(key),
    write: async (value) => writePreference(key, value),
    onExternalChange(listener) {
      window.addEventListener('storage', (event) => {
        if (event.key === key) listener();
      });
    },
  };
}
