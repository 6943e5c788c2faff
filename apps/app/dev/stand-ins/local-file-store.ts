import type { FileStore } from '@craftsman/domain/services/file-store';
import { ServiceError } from '@craftsman/domain/services/service-error';
import { openBlobStore } from '../../src/platform/blobs';

/** Keeps uploads in a blob store of its own on the device. */
export function createLocalFileStore(): FileStore {
  const blobsPromise = openBlobStore('craftsman-uploads');
  const readContent = async (fileId: string): Promise<Uint8Array | undefined> =>
    (await blobsPromise).read(fileId);
  return {
    async listMissing(fileIds) {
      const contents = await Promise.all(fileIds.map(readContent));
      return fileIds.filter((fileId, index) => !contents[index]);
    },
    put: async (fileId, bytes) => (await blobsPromise).write(fileId, bytes),
    async get(fileId) {
      const bytes = await readContent(fileId);
      if (!bytes) throw new ServiceError('refused');
      return bytes;
    },
  };
}
