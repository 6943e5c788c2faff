import { toBase64 } from '@exodus/bytes/base64.js';
import { openDB, type DBSchema, type IDBPTransaction } from 'idb';
import type { BlobStore } from './blob-store';

/** An image that is still loading fails if its URL is revoked, so revocation is deferred. */
const REVOKE_DELAY_MS = 5_000;

/** An `img` detects raster formats by itself, and a URL of this type never opens as a page. */
const BLOB_TYPE = 'application/octet-stream';

/**
 * Content up to this size, such as a thumbnail, is stored as bytes and shown by a data URL. A `Blob`
 * is a file of its own, which takes a second read, and `createObjectURL` blocks for a millisecond.
 */
const MAX_INLINE_BYTES = 60_000;

type StoredContent = Blob | Uint8Array;

interface BlobSchema extends DBSchema {
  blobs: { key: string; value: StoredContent };
}

function createStoredContent(bytes: Uint8Array): StoredContent {
  // IndexedDB would store the whole buffer of a view, so the bytes are copied.
  if (bytes.length <= MAX_INLINE_BYTES) return new Uint8Array(bytes);
  return new Blob([bytes as BlobPart], { type: BLOB_TYPE });
}

export async function openBlobStore(name: string): Promise<BlobStore> {
  const database = await openDB<BlobSchema>(`${name}-blobs`, 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore('blobs'),
  });
  let readTransaction: IDBPTransaction<BlobSchema, ['blobs']> | undefined;

  /** Calls in the same microtask share one transaction, as those of a grid's thumbnails do. */
  function getContent(fileId: string): Promise<StoredContent | undefined> {
    readTransaction ??= database.transaction('blobs');
    queueMicrotask(() => (readTransaction = undefined));
    return readTransaction.store.get(fileId);
  }

  return {
    async write(fileId, bytes) {
      const transaction = database.transaction('blobs', 'readwrite', { durability: 'strict' });
      await Promise.all([
        transaction.store.put(createStoredContent(bytes), fileId),
        transaction.done,
      ]);
    },
    async read(fileId) {
      const content = await getContent(fileId);
      return content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : content;
    },
    async openUri(fileId) {
      const content = await getContent(fileId);
      if (!content) return undefined;
      if (content instanceof Uint8Array)
        return { uri: `data:${BLOB_TYPE};base64,${toBase64(content)}`, release() {} };
      const uri = URL.createObjectURL(content);
      return {
        uri,
        release: () => void setTimeout(() => URL.revokeObjectURL(uri), REVOKE_DELAY_MS),
      };
    },
    remove: (fileId) => database.delete('blobs', fileId),
    clear: () => database.clear('blobs'),
  };
}
