import { fromBase64 } from '@exodus/bytes/base64.js';

/** A web view receives text only, and a plan of 50 MB is too large for one message. */
export const CHUNK_SIZE_BYTES = 4 * 1024 * 1024;

/** `key` is the file name of an asset, or a key from `exposeBytes`. */
export type ReadChunk = (
  key: string,
  offset: number,
) => Promise<{ base64: string; totalSizeBytes: number }>;

/** Runs in the web view, and collects content from the native side. */
export async function readChunks(readChunk: ReadChunk, key: string): Promise<Uint8Array> {
  const { base64, totalSizeBytes } = await readChunk(key, 0);
  const bytes = new Uint8Array(totalSizeBytes);
  bytes.set(fromBase64(base64));
  for (let offset = CHUNK_SIZE_BYTES; offset < totalSizeBytes; offset += CHUNK_SIZE_BYTES) {
    bytes.set(fromBase64((await readChunk(key, offset)).base64), offset);
  }
  return bytes;
}
