import type { Store, StoreReader } from '../../data/store/store';

const SYNC_ENABLED_KEY = 'account/syncEnabled';

export async function isSyncEnabled(store: StoreReader): Promise<boolean> {
  return (await store.getLocal<boolean>(SYNC_ENABLED_KEY)) ?? true;
}

export function setSyncEnabled(store: Store, isEnabled: boolean): Promise<void> {
  return store.setLocal(SYNC_ENABLED_KEY, isEnabled);
}

/** The subscription ends when `store` closes. */
export function subscribeToSyncSetting(store: Store, listener: () => void): void {
  store.subscribe((changes) => {
    if (changes.some((change) => change.id === SYNC_ENABLED_KEY)) listener();
  });
}
