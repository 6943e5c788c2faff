import { Directory, File, Paths } from 'expo-file-system';
import type { BlobStore } from './blob-store';

export async function openBlobStore(name: string): Promise<BlobStore> {
  const directory = new Directory(Paths.document, `${name}-blobs`);
  directory.create({ idempotent: true });

  return {
    async write(fileId, bytes) {
      // The rename is atomic, so an interrupted write leaves no partial content under `fileId`.
      const temporaryFile = new File(directory, `${fileId}.partial`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(directory, fileId), { overwrite: true });
    },
    async read(fileId) {
      const file = new File(directory, fileId);
      return file.exists ? file.bytes() : undefined;
    },
    async openUri(fileId) {
      const file = new File(directory, fileId);
      return file.exists ? { uri: file.uri, release: () => undefined } : undefined;
    },
    async remove(fileId) {
      const file = new File(directory, fileId);
      if (file.exists) file.delete();
    },
    async clear() {
      for (const entry of directory.list()) entry.delete();
    },
  };
}
