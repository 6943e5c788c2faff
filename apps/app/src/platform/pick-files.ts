import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile, PickOptions } from './picked-file';

export function createPickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    source: uri,
    async readBytes(start = 0, end = file.size) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
      } finally {
        handle.close();
      }
    },
  };
}

/** Resolves to an empty array if the user cancels. */
export async function pickFiles({ mimeTypes, multiple }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple });
  return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name));
}
