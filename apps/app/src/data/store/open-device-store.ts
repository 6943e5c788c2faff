import { randomUUID } from 'expo-crypto';
import { openBlobStore } from '../../platform/blobs';
import { runExclusive } from '../../platform/locks';
import { getStorageOptions } from '../../platform/storage';
import { openStore } from './open-store';
import type { Store } from './store';

/** Opens the database and the blob store called `name` on this device's durable storage. */
export async function openDeviceStore(name: string): Promise<Store> {
  const blobs = await openBlobStore(name);
  return openStore(
    { name, ...getStorageOptions() },
    { blobs, runExclusive, createId: randomUUID, getTime: () => Date.now() },
  );
}
