import type { Store, StoreReader } from '../store/store';

const DEVICE_PREFIX_KEY = 'devicePrefix';

export async function getDevicePrefix(store: StoreReader): Promise<string> {
  return (await store.getLocal<string>(DEVICE_PREFIX_KEY)) ?? '';
}

export function setDevicePrefix(store: Store, devicePrefix: string): Promise<void> {
  return store.setLocal(DEVICE_PREFIX_KEY, devicePrefix);
}
