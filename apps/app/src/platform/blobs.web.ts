import { openDB, type DBSchema } from 'idb';
import type { BlobStore } from './blob-store';

/** An image that is still loading fails if its URL is revoked, so revocation is deferred. */
const REVOKE_DELAY_MS = 5_000;

/** An `img` detects raster formats by itself, and a URL of this type never opens as a page. */
const BLOB_TYPE = 'application/octet-stream';

/** `createObjectURL` blocks for a millisecond, which adds up in a grid of thumbnails. */
const MAX_DATA_URL_BYTES = 64_000;

interface BlobSchema extends DBSchema {
  blobs: { key: string; value: Blob };
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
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
        transaction.store.put(new Blob([bytes as BlobPart], { type: BLOB_TYPE }), fileId),
        transaction.done,
      ]);
    },
    async read(fileId) {
      const blob = await getBlob(fileId);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    async openUri(fileId) {
      const blob = await getBlob(fileId);
      if (!blob) return undefined;
      if (blob.size <= MAX_DATA_URL_BYTES) return { uri: await readAsDataUrl(blob), release() {} };
      const uri = URL.createObjectURL(blob);
      return {
        uri,
        release: () => void setTimeout(() => URL.revokeObjectURL(uri), REVOKE_DELAY_MS),
      };
    },
    remove: (fileId) => database.delete('blobs', fileId),
    clear: () => database.clear('blobs'),
  };
}
