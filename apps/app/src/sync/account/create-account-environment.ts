import type { Services } from '@craftsman/domain/services/services';
import { subscribeToConnectivity } from '../../platform/connectivity';
import { runExclusive } from '../../platform/locks';
import { readPreference, removePreferences, writePreference } from '../../platform/preferences';
import { startFileSync } from '../files/start-file-sync';
import { retryFileTransfers } from '../files/upload-queue';
import { startRecordSync } from '../records/start-record-sync';
import type { AccountEnvironment } from './create-account-controller';
import type { OpenStore } from './remove-pending-stores';

/** Combines `services` with this device's capabilities. */
export function createAccountEnvironment(
  services: Services,
  openStore: OpenStore,
): AccountEnvironment {
  return {
    auth: services.auth,
    preferences: { readPreference, writePreference, removePreferences },
    openStore,
    runExclusive,
    startSync(store, session) {
      const recordSync = startRecordSync(store, services.createSyncTransport(session));
      const fileSync = startFileSync(store, services.createFileStore(session));
      const unsubscribe = subscribeToConnectivity(
        () => void retryFileTransfers(store).catch(console.warn),
      );
      return async () => {
        unsubscribe();
        await Promise.all([recordSync.stop(), fileSync.stop()]);
      };
    },
  };
}
