import { openDB, type DBSchema } from 'idb';
import type { BlobStore } from './blob-store';

/** An image that is still loading fails if its URL is revoked, so revocation is deferred. */
const REVOKE_DELAY_MS = 5_000;

interface BlobSchema extends DBSchema {
  blobs: { key: string; value: Blob };
}

export async function openBlobStore(name: string): Promise<BlobStore> {
  const database = await openDB<BlobSchema>(`${name}-blobs`, 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore('blobs'),
  });
  const getBlob = (fileId: string): Promise<Blob | undefined> => database.get('blobs', fileId);

  return {
    async write(fileId, bytes) {
      const transaction = database.transaction('blobs', 'readwrite', { durability: 'strict' });
      await Promise.all([
        transaction.store.put(new Blob([bytes as BlobPart]), fileId),
        transaction.done,
      ]);
    },
    async read(fileId) {
      const blob = await getBlob(fileId);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    async openUri(fileId, mime) {
      const blob = await getBlob(fileId);
      if (!blob) return undefined;
      const uri = URL.createObjectURL(new Blob([blob], { type: mime }));
      return {
        uri,
        release: () => void setTimeout(() => URL.revokeObjectURL(uri), REVOKE_DELAY_MS),
      };
    },
    remove: (fileId) => database.delete('blobs', fileId),
    clear: () => database.clear('blobs'),
  };
}
