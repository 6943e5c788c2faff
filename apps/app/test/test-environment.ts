import { randomUUID } from 'node:crypto';
import { TEST_TIME_MS } from '@craftsman/domain/test/record-builders';
import type { StoreEnvironment } from '../src/data/store/store';
import type { BlobStore } from '../src/platform/blob-store';
import { createLockManager } from '../src/platform/create-lock-manager';

export function createMemoryBlobStore(): BlobStore {
  const contents = new Map<string, Uint8Array>();
  return {
    write: async (fileId, bytes) => void contents.set(fileId, bytes),
    read: async (fileId) => contents.get(fileId),
    openUri: async (fileId) =>
      contents.has(fileId) ? { uri: `memory:${fileId}`, release: () => undefined } : undefined,
    remove: async (fileId) => void contents.delete(fileId),
    clear: async () => contents.clear(),
  };
}

/** The clock starts at `TEST_TIME_MS` and advances by one millisecond per reading. */
export function createTestEnvironment(overrides: Partial<StoreEnvironment> = {}): StoreEnvironment {
  let timeMs = TEST_TIME_MS;
  return {
    blobs: createMemoryBlobStore(),
    getTime: () => timeMs++,
    createId: randomUUID,
    runExclusive: createLockManager(),
    ...overrides,
  };
}
